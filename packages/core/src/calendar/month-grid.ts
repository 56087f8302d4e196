import { type Day, daysIn, type Month, monthOf, monthRange, weekRange } from '../dates';

const DAYS_PER_WEEK = 7;

/** Weeks from Monday to Sunday, in which the days of other months are gaps. */
export function gridWeeks(month: Month): (Day | undefined)[][] {
  const { from, to } = monthRange(month);
  const cells = daysIn({ from: weekRange(from).from, to: weekRange(to).to }).map((day) =>
    monthOf(day) === month ? day : undefined,
  );
  return Array.from({ length: cells.length / DAYS_PER_WEEK }, (_, week) =>
    cells.slice(week * DAYS_PER_WEEK, (week + 1) * DAYS_PER_WEEK),
  );
}
