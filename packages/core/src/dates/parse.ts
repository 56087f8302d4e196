import { LANGUAGES } from '../language';
import { accept, type Result, refuse } from '../result';
import { type Day, dayOf, startOfDay } from './days';
import { MONTH_NAMES } from './format';
import { type Time, timeOf } from './times';

const YEAR_FIRST = /^(?<year>\d{4})[-/. ](?<month>\d{1,2})[-/. ](?<day>\d{1,2})$/;
const DAY_FIRST =
  /^(?<day>\d{1,2})[-/., ]+(?<month>\d{1,2}|[a-z]{3,9})(?:[-/., ']+(?<year>\d{4}|\d{2}))?\.?$/;
const MONTH_NAME_FIRST = /^(?<month>[a-z]{3,9})\.? (?<day>\d{1,2})(?:,? (?<year>\d{4}))?$/;
const DIGITS_ONLY = /^(?<day>\d{2})(?<month>\d{2})(?<year>\d{4}|\d{2})$/;
const CLOCK = /^(\d{1,2})(?: ?[:.,uh ]? ?(\d{2}))? ?(?:uur|u|h)?$/;

function monthNumber(text: string): number {
  if (/^\d/.test(text)) return Number(text);
  const indexes = LANGUAGES.flatMap((language) => Object.values(MONTH_NAMES[language])).map((names) =>
    names.findIndex((name) => name.toLowerCase().startsWith(text)),
  );
  return Math.max(...indexes) + 1;
}

/** Reads `6-1-2027`, `06/01/27`, `6 jan 2027` or `2027-01-06`; without a year only if one is given. */
export function parseDay(text: string, defaultYear?: number): Result<Day, 'date-invalid'> {
  const cleaned = text.trim().toLowerCase();
  const parts = (
    YEAR_FIRST.exec(cleaned) ??
    DAY_FIRST.exec(cleaned) ??
    MONTH_NAME_FIRST.exec(cleaned) ??
    DIGITS_ONLY.exec(cleaned)
  )?.groups;
  const year = parts?.year ? Number(parts.year.padStart(4, '20')) : defaultYear;
  if (!parts?.month || year === undefined || year < 1000) return refuse('date-invalid');

  const day = dayOf(year, monthNumber(parts.month), Number(parts.day));
  return startOfDay(day).isValid ? accept(day) : refuse('date-invalid');
}

/** Reads `8`, `830`, `8.30`, `08:30` or `8u30`. */
export function parseTime(text: string): Result<Time, 'time-invalid'> {
  const match = CLOCK.exec(text.trim().toLowerCase());
  if (!match) return refuse('time-invalid');

  const minute = Number(match[2] ?? 0);
  const time = timeOf(Number(match[1]), minute);
  return minute < 60 && time <= '24:00' ? accept(time) : refuse('time-invalid');
}
