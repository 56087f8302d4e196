import type { Day, Time } from '../dates';

export const START_OF_DAY = '00:00';
export const END_OF_DAY = '24:00';

export interface TimeSpan {
  readonly start: Time;
  readonly end: Time;
}

/** A child's care, given or planned, within one day. */
export interface CareSpan extends TimeSpan {
  readonly childId: string;
  readonly date: Day;
}

/** One may start at the minute that the other ends. */
export function timesOverlap(one: TimeSpan, other: TimeSpan): boolean {
  return one.start < other.end && other.start < one.end;
}

/** Its length as the clock shows it, which is the real one on all but two days of the year. */
export function wallClockMinutes({ start, end }: TimeSpan): number {
  const minuteOfDay = (time: Time): number => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
  return minuteOfDay(end) - minuteOfDay(start);
}

export function childDayKey({ childId, date }: Pick<CareSpan, 'childId' | 'date'>): string {
  return `${date} ${childId}`;
}

export function formatTimeSpan({ start, end }: TimeSpan): string {
  return `${start}–${end}`;
}
