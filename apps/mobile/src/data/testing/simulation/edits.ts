import assert from 'node:assert/strict';
import { incomeFromHours, makeEntries, unbookedMonths } from '@childminder/core/hours';
import type { Change, Expense } from '@childminder/core/records';
import { anImage } from '../../../../../server/src/uploads/testing/files';
import { anExpense } from '../records';
import { FIELDS } from './model';
import { type SimulatedDevice, type World, YEAR } from './world';

export type Step = (world: World, device: SimulatedDevice) => Promise<void>;

export const CHILD_ID = 'emma';
/** Few, so that devices often enter the same morning. */
const CARE_DAYS = { from: `${YEAR}-03-02`, to: `${YEAR}-03-06` };

/** Sometimes she undoes it, after a sync whose reply may be lost. */
async function writeAndMaybeUndo(
  [world, device]: Parameters<Step>,
  change: Change,
  tellModel: () => () => void,
): Promise<void> {
  const undo = await device.write(change);
  const undoInModel = tellModel();
  world.log.push(`  ${JSON.stringify(change)}`);
  if (!world.chance.happens(15) || device.isSyncing) return;
  await world.connected(device, world.losingReplies);
  assert((await undo()).ok);
  world.log.push('  undone');
  undoInModel();
}

async function anyExpense(...[world, device]: Parameters<Step>): Promise<Expense | undefined> {
  const { expense } = await device.books();
  return expense.length > 0
    ? world.chance.pick([...expense].sort((a, b) => a.id.localeCompare(b.id)))
    : undefined;
}

function retype(world: World, device: SimulatedDevice, seen: Expense): Promise<void> {
  const field = world.chance.pick(FIELDS);
  const value = field === 'amountCents' ? world.nextNumber() : `text ${world.nextNumber()}`;
  return writeAndMaybeUndo([world, device], { save: [{ ...seen, [field]: value }], basedOn: [seen] }, () =>
    world.model.typed(device.name, seen.id, [value], [seen[field]]),
  );
}

const addExpense: Step = async (world, device) => {
  const number = world.nextNumber();
  const expense = anExpense(`expense-${number}`, { amountCents: number, description: `text ${number}` });
  await device.save(expense);
  world.log.push(`  ${expense.id}`);
  world.model.typed(device.name, expense.id, [expense.amountCents, expense.description], []);
};

const editExpense: Step = async (world, device) => {
  const expense = await anyExpense(world, device);
  if (expense) await retype(world, device, expense);
};

const openOrSaveForm: Step = async (world, device) => {
  const { opened } = device;
  device.opened = opened ? undefined : await anyExpense(world, device);
  // What she does in a form that was left open may clash with what she did elsewhere on the same device.
  if (opened) world.model.typed(`${device.name}'s form`, opened.id, [], []);
  if (opened) await retype(world, device, opened);
};

const deleteExpense: Step = async (world, device) => {
  const expense = await anyExpense(world, device);
  if (!expense) return;
  const shown = await device.shown(expense.id);
  await writeAndMaybeUndo([world, device], { remove: [expense.id] }, () =>
    world.model.deleted(device.name, expense.id, shown),
  );
};

const addHours: Step = async (world, device) => {
  const id = `entry-${world.nextNumber()}`;
  const draft = { id, childId: CHILD_ID, date: world.chance.dayIn(CARE_DAYS), start: '08:00', end: '13:30' };
  const made = makeEntries([draft], await device.books());
  if (!made.ok) return;
  await device.save(...made.value);
  world.log.push(`  ${id} on ${draft.date}`);
  world.entryIds.add(id);
  world.daysOfEntries.set(id, draft.date);
};

const createIncome: Step = async (world, device) => {
  const months = unbookedMonths(await device.books(), YEAR, `${YEAR}-12-31`);
  const incomes = months.map((month) => incomeFromHours(month, 'nl'));
  await device.save(...incomes);
  world.log.push(
    `  ${JSON.stringify(incomes.map(({ fromHours }) => fromHours?.entries.map(({ id }) => id)))}`,
  );
};

const addReceipt: Step = async (world, device) => {
  const bytes = new Uint8Array(
    await anImage(8, 8 + world.nextNumber())
      .jpeg()
      .toBuffer(),
  );
  const file = { mimeType: 'image/jpeg', sizeBytes: bytes.length } as const;
  const receipt = { id: world.chance.id(), kind: 'receipt', date: CARE_DAYS.from, ...file } as const;
  assert((await device.uploads.addReceipt(device.account.jobContext, receipt, bytes)).ok);
  if (!device.isSyncing) await device.account.store.queue.finished();
  world.receiptFiles.set(receipt.id, bytes);
};

const settle: Step = async (world, device) => {
  const items = (await device.attention()).sort((a, b) => a.key.localeCompare(b.key));
  if (items.length === 0) return;
  const { first, second, subject, key } = world.chance.pick(items);
  const [winner, loser] = world.chance.happens(50) ? [first, second] : [second, first];
  if (!winner.choose) return;
  assert((await device.account.carryOut(winner.choose)).ok);
  world.log.push(`  ${key}: ${JSON.stringify(winner.record)}`);
  if (subject.kind === 'hourEntry') world.entryIds.delete(loser.record?.id ?? '');
  if (subject.kind === 'expense') {
    world.model.chose(device.name, subject.id, winner.record as Expense, loser.record as Expense);
  }
};

/** With how often each happens. */
export const EDITS: readonly (readonly [Step, number])[] = [
  [addExpense, 3],
  [editExpense, 14],
  [openOrSaveForm, 4],
  [deleteExpense, 2],
  [addHours, 5],
  [createIncome, 3],
  [addReceipt, 1],
  [settle, 5],
];

export function takeOneOf(steps: typeof EDITS, world: World, device: SimulatedDevice): Promise<void> {
  const step = world.chance.pick(steps.flatMap(([step, weight]) => Array<Step>(weight).fill(step)));
  world.log.push(`${device.name}: ${step.name}`);
  return step(world, device);
}
