import { weakMapMemoize } from 'reselect';
import { totalCents } from '../amounts';
import { isWithin, type Month, monthOf, yearRange } from '../dates';
import { careMinutes, countedEntries } from '../hours';
import { groupBy, mapValues } from '../lists';
import type { HourEntry, Income } from '../records';

export interface CareFigures {
  /** Hours of care given, per child: two children for one hour make two. */
  readonly careMinutes: number;
  /** What the hours add to the bill, whether or not they are income yet. */
  readonly careCents: number;
}

/** Months and children without entries are left out. */
export interface YearCare {
  readonly total: CareFigures;
  readonly byMonth: ReadonlyMap<Month, CareFigures>;
  readonly byChild: ReadonlyMap<string, CareFigures>;
}

export function careFiguresOf(entries: readonly HourEntry[]): CareFigures {
  return { careMinutes: careMinutes(entries), careCents: totalCents(entries) };
}

/** Most of a year's records are hours, which a new cost or trip need not add up again. */
export const careOfYear = weakMapMemoize(
  (hourEntry: readonly HourEntry[], income: readonly Income[], year: number): YearCare => {
    const range = yearRange(year);
    const entries = countedEntries({ hourEntry, income }).filter(({ date }) => isWithin(date, range));
    const per = <Key>(keyOf: (entry: HourEntry) => Key): Map<Key, CareFigures> =>
      mapValues(groupBy(entries, keyOf), careFiguresOf);
    return {
      total: careFiguresOf(entries),
      byMonth: per(({ date }) => monthOf(date)),
      byChild: per(({ childId }) => childId),
    };
  },
);
