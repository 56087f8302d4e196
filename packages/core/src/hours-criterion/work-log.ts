import { sumBy } from '../amounts';
import { type Day, type DayRange, isWithin, minutesBetween } from '../dates';
import { isWorked, type TimeSpan } from '../hours';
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

type Stretch = Pick<HourEntry, 'start' | 'end' | 'minutes'>;

function mergeStretches(date: Day, entries: readonly HourEntry[]): Stretch[] {
  const merged: TimeSpan[] = [];
  for (const { start, end } of sortedBy(entries, (entry) => entry.start)) {
    const last = merged.at(-1);
    if (!last || start > last.end) merged.push({ start, end });
    else if (end > last.end) merged[merged.length - 1] = { start: last.start, end };
  }
  return merged.map((span) => ({ ...span, minutes: minutesBetween(date, span.start, span.end) }));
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
    const careSpans = mergeStretches(date, care.get(date) ?? []);
    const otherWork = other.get(date) ?? [];
    return {
      date,
      careSpans,
      careMinutes: sumBy(careSpans, ({ minutes }) => minutes),
      otherWork,
      otherMinutes: sumBy(otherWork, ({ minutes }) => minutes),
    };
  });
}
