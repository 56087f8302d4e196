import { activeChildren, findChild } from '../children';
import { addDays, type Day } from '../dates';
import { type CareSpan, END_OF_DAY, isWorked, START_OF_DAY, type TimeSpan } from '../hours';
import { sortedBy } from '../lists';
import type { Child, HourEntry } from '../records';
import { type PlanBooks, plannedCare } from './planned-care';

export const DEFAULT_TIMES: TimeSpan = { start: '08:00', end: '17:00' };

/** Latest first, but the same day a week earlier before all else. Halves of a night say little. */
function precedents(entries: readonly HourEntry[], date: Day): HourEntry[] {
  const weekBefore = addDays(date, -7);
  const byDay = entries.filter((it) => isWorked(it) && it.start !== START_OF_DAY && it.end !== END_OF_DAY);
  return sortedBy(byDay, (it) => `${it.date === weekBefore ? 1 : 0} ${it.date} ${it.start}`).reverse();
}

/** What she most likely wants to enter for this day, among these children. */
export function usualCare(
  books: PlanBooks,
  date: Day,
  among: readonly Child[] = activeChildren(books.child),
): CareSpan | undefined {
  const doneIds = new Set(books.hourEntry.flatMap((entry) => (entry.date === date ? [entry.childId] : [])));
  const waiting = among.filter(({ id }) => !doneIds.has(id));
  const candidates = waiting.length > 0 ? waiting : among;
  const isCandidate = ({ childId }: CareSpan): boolean => findChild(candidates, childId) !== undefined;

  const planned = plannedCare(books, { from: date, to: date }).find((it) => !it.entry && isCandidate(it));
  const like = planned ?? precedents(books.hourEntry, date).find(isCandidate);
  if (like) return { childId: like.childId, date, start: like.start, end: like.end };
  return candidates[0] && { childId: candidates[0].id, date, ...DEFAULT_TIMES };
}
