import {
  addDays,
  type Day,
  type DayRange,
  dayOf,
  type Month,
  monthOf,
  monthsOf,
  yearOf,
} from '@childminder/core/dates';

/** From a first of January up to and including today. */
export interface Period extends DayRange {
  readonly years: readonly number[];
  readonly months: readonly Month[];
}

/** Starts on the first of January that is nearest to so many years ago. */
export function periodUpTo(today: Day, yearCount: number): Period {
  const firstYear = yearOf(addDays(today, -Math.round((yearCount - 0.5) * 365)));
  const years = Array.from({ length: yearOf(today) - firstYear + 1 }, (_, index) => firstYear + index);
  const months = years.flatMap(monthsOf).filter((month) => month <= monthOf(today));
  return { from: dayOf(firstYear, 1, 1), to: today, years, months };
}
