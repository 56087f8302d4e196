import assert from 'node:assert/strict';
import { sumBy } from '@childminder/core/amounts';
import { DAY_MS } from '@childminder/core/dates';
import { countedIncomes } from '@childminder/core/hours';
import { sortedBy } from '@childminder/core/lists';
import { aChild } from '../../../../../../packages/core/src/hours/testing/care-records';
import { seededChance } from '../../../../../../scripts/demo/chance';
import { aProfile } from '../records';
import { onlySingleYears } from '../test-device';
import { CHILD_ID, EDITS, takeOneOf } from './edits';
import { FAULTS } from './faults';
import type { Servers } from './servers';
import { type SimulatedDevice, World } from './world';

const STEPS = 80;
/** It joins late, and starts working before its first sync is through. */
const STEP_OF_THIRD_DEVICE = 20;
const MORNING_CENTS = 4125;

/** What a run came across, to show that the simulation reaches the hard cases. */
export interface Outcome {
  readonly openQuestions: readonly string[];
  readonly wasRestored: boolean;
}

async function onItsClock({ clockErrorMs }: SimulatedDevice, work: () => Promise<void>): Promise<void> {
  const trueNow = Date.now;
  Date.now = () => trueNow() + clockErrorMs;
  await work().finally(() => {
    Date.now = trueNow;
  });
}

async function comeToRest(world: World): Promise<void> {
  for (let round = 0; round < 3; round++) {
    for (const device of world.devices) {
      await world.connected(device, world.online);
      if (device.session.state.status === 'ready') continue;
      await world.signIn(device);
      await world.connected(device, world.online);
    }
  }
}

async function stateOf(device: SimulatedDevice): Promise<unknown> {
  const { expense, income, hourEntry, receipt } = await device.books();
  const questions = (await device.attention()).map(({ key, first, second }) => [
    key,
    first.record,
    second.record,
  ]);
  return {
    stored: sortedBy(await device.account.store.allRecords(), ({ id }) => id),
    inView: sortedBy([...expense, ...income, ...hourEntry, ...receipt], ({ id }) => id),
    questions: sortedBy(questions, ([key]) => String(key)),
    unsent: device.account.unsentCount,
  };
}

/** Each morning of care is worth the same, so the income may be no more than that for each day in it. */
async function checkMoney(world: World, device: SimulatedDevice): Promise<void> {
  const books = await device.books();
  const bookedIds = books.income.flatMap(({ fromHours }) => fromHours?.entries.map(({ id }) => id) ?? []);
  const bookedDays = new Set(bookedIds.map((id) => world.daysOfEntries.get(id)));
  const countedCents = sumBy(countedIncomes(books), ({ amountCents }) => amountCents);
  assert.equal(countedCents, bookedDays.size * MORNING_CENTS, 'Booked hours do not count exactly once.');
  for (const id of world.entryIds) assert(await device.find(id), `${id} is lost.`);
}

async function checkFiles(world: World, device: SimulatedDevice): Promise<void> {
  await world.connected(device, world.online, async () => {
    for (const [id, value] of world.receiptFiles) {
      assert(await device.find(id), `The receipt ${id} is lost.`);
      const file = await device.uploads.read(device.account.jobContext, id);
      assert.deepEqual(file, { ok: true, value }, `The file of ${id} is lost.`);
    }
  });
}

async function check(world: World): Promise<Outcome> {
  const fresh = await world.addDevice('a new device', 0);
  const onServer = await stateOf(fresh);
  for (const device of world.devices) {
    assert.deepEqual(await stateOf(device), onServer, `${device.name} and the server disagree.`);
  }
  for (const id of world.model.ids) world.model.check(id, await fresh.shown(id), world);
  await checkMoney(world, fresh);
  await checkFiles(world, fresh);
  return { openQuestions: (await fresh.attention()).map(({ type }) => type), wasRestored: world.wasRestored };
}

/** Three devices work on one new account amid faults. Throws, naming the seed, if a promise is broken. */
export async function simulate(servers: Servers, seed: number): Promise<Outcome> {
  const world = new World(servers, seededChance(seed));
  try {
    const first = await world.addDevice('A', 0);
    await first.save(aProfile(), aChild({ id: CHILD_ID }));
    await world.connected(first, world.online);
    await world.addDevice('B', DAY_MS);

    for (let step = 0; step < STEPS; step++) {
      if (step === STEP_OF_THIRD_DEVICE)
        await world.addDevice('C', -3 * DAY_MS, onlySingleYears(world.online));
      const device = world.chance.pick(world.devices);
      await onItsClock(device, () => takeOneOf([...EDITS, ...FAULTS], world, device));
    }
    await comeToRest(world);
    return await check(world);
  } catch (cause) {
    throw new Error(`Seed ${seed} failed: ${(cause as Error).message}\n${world.log.join('\n')}`, { cause });
  } finally {
    for (const { session } of world.devices) await session.close();
  }
}
