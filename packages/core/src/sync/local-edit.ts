import { dequal } from 'dequal';
import { type AnyRecord, type Change, checkRecord } from '../records';
import { accept, type Result, refuse } from '../result';
import { differsIn, merge, withFields } from './merge';
import type { WireRecord } from './protocol';
import { fitsItsKind } from './readable';
import { type Content, contentOf, type Rival } from './version';

/** What one action does to one record. */
export interface Step {
  readonly from: Content;
  readonly to: Content;
}

export type Steps = Result<readonly Step[], 'record-invalid'>;

/** An action of hers, worked out against these records as they are stored at the moment of writing. */
export interface Plan {
  readonly ids: readonly string[];
  stepsFrom(stored: ReadonlyMap<string, Content>): Steps;
}

export function livingRecord(content: Content | undefined): AnyRecord | undefined {
  return content && !content.deleted ? (content.record as AnyRecord) : undefined;
}

function isSame(one: Content, other: Content): boolean {
  return (
    one.deleted === other.deleted && dequal(one.record, other.record) && dequal(one.rivals, other.rivals)
  );
}

function stepsBetween(from: Content, to: Content): Step[] {
  return isSame(from, to) ? [] : [{ from, to }];
}

/** A rival that says the same as the record leaves nothing to choose. */
function withoutIdleRivals({ record, deleted, rivals }: Content): Content {
  const open = rivals?.filter((rival) => deleted || differsIn(rival.fields, rival.record, record));
  return contentOf(record, deleted, open);
}

/** Repeats a step on a record that may have moved on since. */
function replay({ from, to }: Step, current: Content): Content {
  return withoutIdleRivals(isSame(current, from) ? to : merge(from, to, current));
}

function planSave(record: AnyRecord, current?: Content, opened?: AnyRecord): Steps {
  const checked = checkRecord(record, opened ?? current?.record);
  if (!checked.ok) return checked;
  const to = contentOf(checked.value, false, current?.rivals);
  if (!current) return accept([{ from: contentOf(checked.value, true), to }]);
  const from = opened ? contentOf(opened, false, current.rivals) : current;
  return accept(stepsBetween(current, replay({ from, to }, current)));
}

export function planChange({ save = [], remove = [], basedOn = [] }: Change): Plan {
  const openedById = new Map(basedOn.map((record) => [record.id, record]));
  const savedById = new Map(save.map((record) => [record.id, record]));
  const removedIds = [...new Set(remove)].filter((id) => !savedById.has(id));
  return {
    ids: [...savedById.keys(), ...removedIds],
    stepsFrom(stored): Steps {
      const steps: Step[] = [];
      for (const [id, record] of savedById) {
        const planned = planSave(record, stored.get(id), openedById.get(id));
        if (!planned.ok) return planned;
        steps.push(...planned.value);
      }
      for (const id of removedIds) {
        const from = stored.get(id);
        if (from && !from.deleted) steps.push({ from, to: contentOf(from.record, true) });
      }
      return accept(steps);
    },
  };
}

/** Takes back these steps and nothing else that has happened to their records. */
export function planUndo(steps: readonly Step[]): Plan {
  return {
    ids: steps.map(({ to }) => to.record.id),
    stepsFrom: (stored) =>
      accept(
        steps.flatMap(({ from, to }) => {
          const current = stored.get(to.record.id) ?? to;
          return stepsBetween(current, replay({ from: to, to: from }, current));
        }),
      ),
  };
}

/** One action of several plans, each for other records. */
export function planTogether(plans: readonly Plan[]): Plan {
  return {
    ids: plans.flatMap(({ ids }) => ids),
    stepsFrom(stored): Steps {
      const planned = plans.map((plan) => plan.stepsFrom(stored));
      return (
        planned.find(({ ok }) => !ok) ?? accept(planned.flatMap((steps) => (steps.ok ? steps.value : [])))
      );
    },
  };
}

/** Brings a deleted record back as it last was or, where nothing is left of it, as `remake` gives it. */
export function planPuttingBack(id: string, remake?: () => AnyRecord | undefined): Plan {
  return {
    ids: [id],
    stepsFrom(stored): Steps {
      const from = stored.get(id);
      const standIn = from ? undefined : remake?.();
      if (standIn) return planSave(standIn);
      if (from && !fitsItsKind(from.record)) return refuse('record-invalid');
      return accept(from ? stepsBetween(from, contentOf(from.record, false, from.rivals)) : []);
    },
  };
}

/** The record as it would be if she chose the rival. */
export function recordWithRival({ record, deleted }: Content, rival: Rival): WireRecord {
  return deleted ? rival.record : withFields(record, rival.fields, rival.record);
}

/** Settles a conflict, unless another device has already done so. */
export function planChoice(rival: Rival, choice: 'standing' | 'rival'): Plan {
  return {
    ids: [rival.record.id],
    stepsFrom(stored): Steps {
      const from = stored.get(rival.record.id);
      if (!from?.rivals?.some((open) => dequal(open, rival))) return accept([]);
      const rest = from.rivals.filter((open) => !dequal(open, rival));
      const to =
        choice === 'rival'
          ? withoutIdleRivals(contentOf(recordWithRival(from, rival), false, rest))
          : contentOf(from.record, from.deleted, rest);
      return accept([{ from, to }]);
    },
  };
}
