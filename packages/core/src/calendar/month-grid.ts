import { type Day, type DayRange, daysIn, type Month, monthRange, weekRange } from '../dates';

const DAYS_PER_WEEK = 7;

/** From the Monday of the month's first week to the Sunday of its last. */
export function gridRange(month: Month): DayRange {
  const { from, to } = monthRange(month);
  return { from: weekRange(from).from, to: weekRange(to).to };
}

export function gridWeeks(month: Month): Day[][] {
  const days = daysIn(gridRange(month));
  return Array.from({ length: days.length / DAYS_PER_WEEK }, (_, week) =>
    days.slice(week * DAYS_PER_WEEK, (week + 1) * DAYS_PER_WEEK),
  );
}
