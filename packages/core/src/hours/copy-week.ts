import { findChild, isInCareOn } from '../children';
import { addDays, type DayRange, isWithin } from '../dates';
import type { HourEntry } from '../records';
import { careEntryId, idForCare } from './care-ids';
import { countedEntries } from './double-counting';
import { type CareBooks, isWorked, makePossibleEntries } from './entries';

export interface WeekCopy {
  readonly entries: readonly HourEntry[];
  /** Left out because the child has hours then already, or no longer comes. */
  readonly skippedCount: number;
}

/** Last week's care at the same times on the clock, priced for its new day. The books must hold both weeks. */
export function copyLastWeek(week: DayRange, books: CareBooks): WeekCopy {
  const lastWeek = { from: addDays(week.from, -7), to: addDays(week.to, -7) };
  const originals = countedEntries(books).filter(
    (entry) => isWithin(entry.date, lastWeek) && isWorked(entry),
  );
  const entriesById = new Map(books.hourEntry.map((entry) => [entry.id, entry]));
  const drafts = originals.flatMap(({ childId, start, end, ...original }) => {
    const date = addDays(original.date, 7);
    const child = findChild(books.child, childId);
    if (!child || child.archived || !isInCareOn(child, date)) return [];
    const care = { id: careEntryId({ childId, date, start }), childId, date, start, end };
    return [{ ...care, id: idForCare(care, entriesById) }];
  });
  const entries = makePossibleEntries(drafts, books);
  return { entries, skippedCount: originals.length - entries.length };
}
