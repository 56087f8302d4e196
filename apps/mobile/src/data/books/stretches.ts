import { addDays, type DayRange, dayOf, yearRange } from '@childminder/core/dates';
import { FIRST_YEAR, LAST_YEAR } from '@childminder/core/fields';
import { STANDING } from '../storage/record-row';

/** This one and the seven that she must keep. */
const YEARS_KEPT = 8;
const QUARTERS_BACKWARDS = [10, 7, 4, 1];

/** Divides all living rows by their `day`: the standing ones, and then a quarter at a time. */
export function stretchesBackFrom(year: number): DayRange[] {
  const quarters = Array.from({ length: YEARS_KEPT }, (_, back) =>
    QUARTERS_BACKWARDS.map((month) => dayOf(year - back, month, 1)),
  ).flat();
  const ends = quarters.map((start) => addDays(start, -1));
  const filed = [...quarters, yearRange(FIRST_YEAR).from].map((from, index) => ({
    from,
    to: ends[index - 1] ?? yearRange(LAST_YEAR).to,
  }));
  return [{ from: STANDING, to: STANDING }, ...filed];
}
