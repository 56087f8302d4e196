import { DateTime } from 'luxon';
import { IN_AMSTERDAM } from './amsterdam-zone';
import { DAY_MS } from './durations';

/** `YYYY-MM-DD` in Amsterdam, whatever the device's zone. Days sort and compare as text. */
export type Day = string;

/** `YYYY-MM`. */
export type Month = string;

/** Both ends count. */
export interface DayRange {
  readonly from: Day;
  readonly to: Day;
}

export function twoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

export function dayOf(year: number, month: number, dayOfMonth: number): Day {
  return `${year}-${twoDigits(month)}-${twoDigits(dayOfMonth)}`;
}

export const yearOf = (dayOrMonth: Day | Month): number => Number(dayOrMonth.slice(0, 4));
export const monthOf = (day: Day): Month => day.slice(0, 7);
export const monthNumberOf = (dayOrMonth: Day | Month): number => Number(dayOrMonth.slice(5, 7));
export const dayOfMonthOf = (day: Day): number => Number(day.slice(8, 10));

export function startOfDay(day: Day): DateTime {
  return DateTime.fromObject(
    { year: yearOf(day), month: monthNumberOf(day), day: dayOfMonthOf(day) },
    IN_AMSTERDAM,
  );
}

// Counting days and months needs no time zone, and through luxon it would be most of the time that a week's plan takes.
export function dayNumberOf(day: Day): number {
  return Date.UTC(yearOf(day), monthNumberOf(day) - 1, dayOfMonthOf(day)) / DAY_MS;
}

export function dayAt(epochMs: number): Day {
  const { year, month, day } = DateTime.fromMillis(epochMs, IN_AMSTERDAM);
  return dayOf(year, month, day);
}

export function addDays(day: Day, days: number): Day {
  const date = new Date((dayNumberOf(day) + days) * DAY_MS);
  return dayOf(date.getUTCFullYear(), date.getUTCMonth() + 1, date.getUTCDate());
}

export function addMonths(month: Month, months: number): Month {
  const first = new Date(Date.UTC(yearOf(month), monthNumberOf(month) - 1 + months));
  return monthOf(dayOf(first.getUTCFullYear(), first.getUTCMonth() + 1, 1));
}

/** In calendar months, whatever the days: from 31 January to 1 February is one. */
export function monthsBetween(from: Day | Month, to: Day | Month): number {
  return (yearOf(to) - yearOf(from)) * 12 + monthNumberOf(to) - monthNumberOf(from);
}

export function daysBetween(from: Day, to: Day): number {
  return dayNumberOf(to) - dayNumberOf(from);
}

export const WEEKDAYS: readonly number[] = [1, 2, 3, 4, 5, 6, 7];

/** Monday is 1 and Sunday 7. */
export function weekdayOf(day: Day): number {
  return new Date(dayNumberOf(day) * DAY_MS).getUTCDay() || 7;
}

/** A week belongs to the year of its Thursday. */
export function weekNumberOf(day: Day): number {
  const thursday = addDays(day, 4 - weekdayOf(day));
  return Math.floor(daysBetween(dayOf(yearOf(thursday), 1, 1), thursday) / 7) + 1;
}

export function weekRange(day: Day): DayRange {
  const from = addDays(day, 1 - weekdayOf(day));
  return { from, to: addDays(from, 6) };
}

export function monthRange(month: Month): DayRange {
  return { from: `${month}-01`, to: addDays(`${addMonths(month, 1)}-01`, -1) };
}

export function yearRange(year: number): DayRange {
  return { from: dayOf(year, 1, 1), to: dayOf(year, 12, 31) };
}

export function monthsOf(year: number): Month[] {
  return Array.from({ length: 12 }, (_, index) => `${year}-${twoDigits(index + 1)}`);
}

export function daysIn({ from, to }: DayRange): Day[] {
  return Array.from({ length: daysBetween(from, to) + 1 }, (_, index) => addDays(from, index));
}

export function isWithin(day: Day, { from, to }: DayRange): boolean {
  return day >= from && day <= to;
}

/** The day of the range that is nearest to `day`. */
export function clampDay(day: Day, { from, to }: DayRange): Day {
  if (day < from) return from;
  return day > to ? to : day;
}
