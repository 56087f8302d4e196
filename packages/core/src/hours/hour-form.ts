import * as z from 'zod';
import { yearOf } from '../dates';
import { stored, typed } from '../fields';
import { ABSENCES, type Change, derivedId, type HourEntry, type MovedEntry } from '../records';
import { accept, type Result } from '../result';
import { type CareBooks, type EntryDraft, type EntryProblem, makeEntries } from './entries';
import { type CareSpan, childDayKey } from './time-span';

export const hourForm = z.object({
  childId: stored.id,
  /** Such as siblings, who get the same hours. */
  alsoChildIds: z.array(stored.id),
  date: typed.day,
  start: typed.time,
  end: typed.time,
  endsNextDay: z.boolean(),
  attendance: z.enum(['present', ...ABSENCES]),
  note: typed.optional(typed.text(stored.note)),
});
export type HourForm = z.infer<typeof hourForm>;

export interface HourFormIds {
  readonly newId: string;
  /** The entry or the planned care that the form was opened for. */
  readonly origin?: HourEntry | EntryDraft | undefined;
}

/**
 * An entry keeps its id when it moves, so an income that another device made of it meanwhile still locks it.
 * Another year's books cannot see that income: see `findMovedBookings`. Planned care lends its id only in its own place.
 */
function keepsId(origin: HourEntry | EntryDraft, care: CareSpan): boolean {
  return 'kind' in origin
    ? yearOf(origin.date) === yearOf(care.date)
    : childDayKey(origin) === childDayKey(care);
}

function traceOf({ id: entryId, date }: HourEntry): MovedEntry {
  return { id: derivedId('movedEntry', entryId), kind: 'movedEntry', entryId, date };
}

export function changeOfHourForm(
  { alsoChildIds, attendance, ...form }: HourForm,
  { newId, origin }: HourFormIds,
  books: CareBooks,
): Result<Change & { readonly entries: readonly HourEntry[] }, EntryProblem> {
  const stays = origin !== undefined && keepsId(origin, form);
  const draft = {
    ...form,
    id: stays ? origin.id : newId,
    absence: attendance === 'present' ? undefined : attendance,
  };
  const others = alsoChildIds
    .filter((childId) => childId !== form.childId)
    .map((childId) => ({ ...draft, childId, id: derivedId('together', newId, childId) }));

  const left = !stays && origin && 'kind' in origin ? [origin] : [];
  const remove = left.map(({ id }) => id);
  const entries = makeEntries([draft, ...others], books, remove);
  if (!entries.ok) return entries;
  return accept({ entries: entries.value, save: [...entries.value, ...left.map(traceOf)], remove });
}
