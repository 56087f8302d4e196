import { sumBy } from '../amounts';
import { type Day, type DayRange, isWithin, minutesBetween } from '../dates';
import { clockChangeMinutes, isWorked, type TimeSpan, wallClockMinutes } from '../hours';
import { groupBy, sortedBy } from '../lists';
import type { Books, HourEntry, OtherWork } from '../records';

export type WorkBooks = Pick<Books, 'hourEntry' | 'otherWork'>;

export interface WorkDay {
  readonly date: Day;
  /** When at least one child was with her. */
  readonly careSpans: readonly TimeSpan[];
  readonly careMinutes: number;
  readonly otherWork: readonly OtherWork[];
  readonly otherMinutes: number;
}

function mergeSpans(entries: readonly HourEntry[]): TimeSpan[] {
  const merged: TimeSpan[] = [];
  for (const { start, end } of sortedBy(entries, (entry) => entry.start)) {
    const last = merged.at(-1);
    if (!last || start > last.end) merged.push({ start, end });
    else if (end > last.end) merged[merged.length - 1] = { start: last.start, end };
  }
  return merged;
}

/** Asking the time zone is slow for a whole year, and only matters when the clocks changed during the care. */
function realMinutes(date: Day, spans: readonly TimeSpan[], entries: readonly HourEntry[]): number {
  if (clockChangeMinutes(entries) === 0) return sumBy(spans, wallClockMinutes);
  return sumBy(spans, ({ start, end }) => minutesBetween(date, start, end));
}

/** Her own clock hours by day: children who are present together count once, and absences not at all. */
export function workLog(books: WorkBooks, range: DayRange): WorkDay[] {
  const care = groupBy(books.hourEntry.filter(isWorked), ({ date }) => date);
  const other = groupBy(
    sortedBy(books.otherWork, ({ id }) => id),
    ({ date }) => date,
  );
  const dates = [...new Set([...care.keys(), ...other.keys()])].filter((date) => isWithin(date, range));

  return dates.sort().map((date) => {
    const entries = care.get(date) ?? [];
    const careSpans = mergeSpans(entries);
    const otherWork = other.get(date) ?? [];
    return {
      date,
      careSpans,
      careMinutes: realMinutes(date, careSpans, entries),
      otherWork,
      otherMinutes: sumBy(otherWork, ({ minutes }) => minutes),
    };
  });
}
