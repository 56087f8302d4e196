import assert from 'node:assert/strict';
import type { Expense } from '@childminder/core/records';
import {
  afterEdit,
  afterServerRestore,
  livingRecord,
  type Plan,
  planChange,
  planChoice,
  planUndo,
  type Replica,
  recordWithRival,
  type ServerRecord,
  type Step,
  toPushed,
} from '@childminder/core/sync';
import { test } from 'vitest';
import { afterReceiving } from '../../../../../../packages/core/src/sync/replica';
import { type Chance, seededChance } from '../../../../../../scripts/demo/chance';
import { anExpense } from '../records';
import { FIELDS, Model, type Shown } from './model';

const ID = 'expense';
const RUNS = 10_000;
const STEPS = 50;

interface Device {
  readonly name: string;
  replica?: Replica;
  epoch: number;
  opened?: Expense;
}

function shownOn({ replica }: Device): Shown {
  const rivals = replica?.rivals?.map((rival) => recordWithRival(replica, rival) as Expense) ?? [];
  return { standing: livingRecord(replica) as Expense | undefined, rivals };
}

/** Core's rules alone, with no storage or network, which reaches far rarer orders than the full simulation. */
class Struggle {
  readonly model = new Model();
  readonly devices: Device[] = ['A', 'B', 'C'].map((name) => ({ name, epoch: 0 }));
  epoch = 0;
  private held: ServerRecord | undefined;
  private backup: ServerRecord | undefined;
  private count = 1;

  constructor(private readonly chance: Chance) {
    const first = this.chance.pick(this.devices);
    this.carryOut(first, planChange({ save: [anExpense(ID, { amountCents: 1, description: 'text 1' })] }));
    this.model.typed(first.name, ID, [1, 'text 1'], []);
    this.sync(first);
  }

  step(): void {
    const device = this.chance.pick(this.devices);
    const { standing } = shownOn(device);
    const roll = this.chance.between(1, 100);
    if (roll <= 20) this.sync(device);
    else if (roll <= 30) this.pull(device);
    else if (roll <= 40) this.push(device);
    else if (roll <= 55) this.choose(device);
    else if (roll <= 60) this.backUpOrRestore();
    else if (roll <= 70) this.openOrSaveForm(device);
    else if (standing && roll <= 80) this.remove(device);
    else if (standing) this.retype(device, standing);
  }

  sync(device: Device): void {
    do {
      this.push(device);
      this.pull(device);
    } while (device.replica?.unsent);
  }

  /** On its own, this is a sync that is cut off after one round. */
  private pull(device: Device): void {
    if (device.epoch !== this.epoch) device.replica &&= afterServerRestore(device.replica);
    device.epoch = this.epoch;
    if (this.held) device.replica = afterReceiving(device.replica, this.held);
  }

  /** On its own, this is a request whose reply gets lost. */
  private push({ replica, epoch }: Device): void {
    if (!replica?.unsent || epoch !== this.epoch || replica.revision !== (this.held?.revision ?? 0)) return;
    this.held = { ...toPushed(replica), revision: replica.revision + 1 };
  }

  private backUpOrRestore(): void {
    const { backup } = this;
    this.backup = backup ? undefined : this.held;
    this.held = backup ?? this.held;
    if (backup) this.epoch += 1;
  }

  private carryOut(device: Device, plan: Plan): readonly Step[] {
    const steps = plan.stepsFrom(new Map(device.replica && [[ID, device.replica]]));
    assert(steps.ok);
    for (const { to } of steps.value) device.replica = afterEdit(device.replica, to, device.name);
    return steps.value;
  }

  private carryOutAndMaybeUndo(device: Device, plan: Plan, undoInModel: () => void): void {
    const steps = this.carryOut(device, plan);
    if (!this.chance.happens(25)) return;
    this.push(device);
    this.carryOut(device, planUndo(steps));
    undoInModel();
  }

  private retype(device: Device, seen: Expense, writer = device.name): void {
    const field = this.chance.pick(FIELDS);
    const value = field === 'amountCents' ? ++this.count : `text ${++this.count}`;
    const plan = planChange({ save: [{ ...seen, [field]: value }], basedOn: [seen] });
    this.carryOutAndMaybeUndo(device, plan, this.model.typed(writer, ID, [value], [seen[field]]));
  }

  private openOrSaveForm(device: Device): void {
    const { opened } = device;
    device.opened = opened ? undefined : shownOn(device).standing;
    if (opened) this.retype(device, opened, `form ${this.count}`);
  }

  private remove(device: Device): void {
    const undoInModel = this.model.deleted(device.name, ID, shownOn(device));
    this.carryOutAndMaybeUndo(device, planChange({ remove: [ID] }), undoInModel);
  }

  private choose(device: Device): void {
    const { replica } = device;
    if (!replica?.rivals) return;
    const rival = this.chance.pick(replica.rivals);
    const [standing, other] = [shownOn(device).standing, recordWithRival(replica, rival) as Expense];
    const [winner, loser] = this.chance.happens(50) ? [standing, other] : [other, standing];
    this.carryOut(device, planChoice(rival, winner === other ? 'rival' : 'standing'));
    this.model.chose(device.name, ID, winner, loser);
  }
}

test('three devices that all work on one record agree with each other and the model', () => {
  const chance = seededChance(Number(process.env.SEED ?? 1));
  for (let run = 0; run < RUNS; run++) {
    const struggle = new Struggle(chance);
    const { devices, model } = struggle;
    for (let step = 0; step < STEPS; step++) struggle.step();
    for (const device of [...devices, ...devices]) struggle.sync(device);

    const [shown, ...others] = devices.map(shownOn) as [Shown, ...Shown[]];
    assert.deepEqual(others, [shown, shown]);
    model.check(ID, shown, { wasRestored: struggle.epoch > 0 });
  }
});
