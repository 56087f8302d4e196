import * as z from 'zod';
import type { Day } from '../dates';
import { stored, typed } from '../fields';
import { type Child, child, type HourEntry, type RateChange } from '../records';
import { rateCentsOn, withPeriod } from './terms';

const optionalLine = typed.optional(typed.text());

export const childForm = z
  .object({
    name: typed.text(stored.requiredLine),
    birthDate: typed.day,
    rateCents: typed.cents(stored.hourlyRateCents),
    rateFrom: typed.day,
    rateChanges: child.shape.rateChanges,
    parentName: optionalLine,
    bureau: optionalLine,
    placementNo: optionalLine,
    startDate: typed.day,
    endDate: typed.optional(typed.day),
  })
  .refine(({ startDate, endDate }) => endDate === undefined || endDate >= startDate, {
    path: ['endDate'],
    error: 'end-before-start',
  });
export type ChildForm = z.infer<typeof childForm>;

export function newChild(id: string, { rateFrom, rateChanges, ...fields }: ChildForm): Child {
  return { id, kind: 'child', ...fields, archived: false };
}

interface RateContext {
  readonly today: Day;
  /** Of all years. */
  readonly entries: readonly HourEntry[];
}

/** The form shows today's rate. Another amount starts a new period, unless no care comes before it. */
export function editedChild(before: Child, form: ChildForm, { today, entries }: RateContext): Child {
  const { rateCents, rateFrom, ...fields } = form;
  const edited = { ...before, ...fields };
  if (rateCents === rateCentsOn(edited, today)) return edited;

  const hasEarlierHours = entries.some(({ childId, date }) => childId === before.id && date < rateFrom);
  if (rateFrom <= form.startDate && !hasEarlierHours) return { ...edited, rateCents, rateChanges: undefined };
  const change: RateChange = { from: rateFrom, rateCents };
  return { ...edited, rateChanges: withPeriod(edited.rateChanges, change) };
}
