import { DateTime } from 'luxon';
import { IN_AMSTERDAM } from './amsterdam-zone';
import { type Day, startOfDay, twoDigits } from './days';
import { MINUTE_MS } from './durations';

/** `HH:mm` on the Amsterdam wall clock. `24:00` is the end of the day. */
export type Time = string;

export function timeOf(hour: number, minute: number): Time {
  return `${twoDigits(hour)}:${twoDigits(minute)}`;
}

export function timeAt(epochMs: number): Time {
  const { hour, minute } = DateTime.fromMillis(epochMs, IN_AMSTERDAM);
  return timeOf(hour, minute);
}

export function epochMsOf(day: Day, time: Time): number {
  return startOfDay(day)
    .set({ hour: Number(time.slice(0, 2)), minute: Number(time.slice(3)) })
    .toMillis();
}

/** Real elapsed time, so an hour less or more on the two nights that the clocks change. */
export function minutesBetween(day: Day, start: Time, end: Time): number {
  return (epochMsOf(day, end) - epochMsOf(day, start)) / MINUTE_MS;
}
