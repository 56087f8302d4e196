import { dayAt, formatDay, formatShortDay, timeAt, yearOf } from '../dates';
import type { Language } from '../language';

/** Amsterdam time, with as much of the date as differs from today: `14:05` or `6 jan, 14:05`. */
export function formatMoment(instant: string, nowMs: number, language: Language): string {
  const epochMs = Date.parse(instant);
  const [day, today] = [dayAt(epochMs), dayAt(nowMs)];
  if (day === today) return timeAt(epochMs);
  const format = yearOf(day) === yearOf(today) ? formatShortDay : formatDay;
  return `${format(day, language)}, ${timeAt(epochMs)}`;
}
