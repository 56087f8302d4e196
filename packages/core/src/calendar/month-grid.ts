import { type Day, daysIn, type Month, monthOf, monthRange, weekRange } from '../dates';
import { inGroupsOf } from '../lists';

const DAYS_PER_WEEK = 7;

/** Weeks from Monday to Sunday, in which the days of other months are gaps. */
export function gridWeeks(month: Month): (Day | undefined)[][] {
  const { from, to } = monthRange(month);
  const cells = daysIn({ from: weekRange(from).from, to: weekRange(to).to }).map((day) =>
    monthOf(day) === month ? day : undefined,
  );
  return inGroupsOf(cells, DAYS_PER_WEEK);
}
