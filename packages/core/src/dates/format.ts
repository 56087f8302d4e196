import { formatNumber } from '../amounts';
import type { Language, Translated } from '../language';
import { type Day, dayOfMonthOf, type Month, monthNumberOf, twoDigits, weekdayOf, yearOf } from './days';

type Width = 'long' | 'short';
type Names = Translated<Record<Width, readonly string[]>>;

export const MONTH_NAMES: Names = {
  nl: {
    long: 'januari februari maart april mei juni juli augustus september oktober november december'.split(
      ' ',
    ),
    short: 'jan feb mrt apr mei jun jul aug sep okt nov dec'.split(' '),
  },
  en: {
    long: 'January February March April May June July August September October November December'.split(' '),
    short: 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' '),
  },
};

const WEEKDAY_NAMES: Names = {
  nl: {
    long: 'maandag dinsdag woensdag donderdag vrijdag zaterdag zondag'.split(' '),
    short: 'ma di wo do vr za zo'.split(' '),
  },
  en: {
    long: 'Monday Tuesday Wednesday Thursday Friday Saturday Sunday'.split(' '),
    short: 'Mon Tue Wed Thu Fri Sat Sun'.split(' '),
  },
};

export function monthName(dayOrMonth: Day | Month, language: Language, width: Width = 'long'): string {
  return MONTH_NAMES[language][width][monthNumberOf(dayOrMonth) - 1] ?? '';
}

export function weekdayName(weekday: number, language: Language, width: Width = 'long'): string {
  return WEEKDAY_NAMES[language][width][weekday - 1] ?? '';
}

/** Dutch months and weekdays have no capital, except where they open a line. */
export function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** maart 2026 */
export function formatMonth(month: Month, language: Language): string {
  return `${monthName(month, language)} ${yearOf(month)}`;
}

/** 6 jan */
export function formatShortDay(day: Day, language: Language): string {
  return `${dayOfMonthOf(day)} ${monthName(day, language, 'short')}`;
}

/** 6 januari 2027 */
export function formatDay(day: Day, language: Language): string {
  return `${dayOfMonthOf(day)} ${formatMonth(day, language)}`;
}

/** Woensdag 6 januari */
export function formatDayHeading(day: Day, language: Language): string {
  return `${capitalize(weekdayName(weekdayOf(day), language))} ${dayOfMonthOf(day)} ${monthName(day, language)}`;
}

/** 06-01-2027: the day comes first in both languages. */
export function formatTypedDay(day: Day | undefined): string {
  return day === undefined ? '' : day.split('-').reverse().join('-');
}

/** 5 u 30 */
export function formatDuration(minutes: number, language: Language): string {
  if (minutes > 0 && minutes < 60) return `${minutes}\u00a0min`;
  const hours = `${formatNumber(Math.floor(minutes / 60), 0, language)}\u00a0${language === 'nl' ? 'u' : 'h'}`;
  return minutes % 60 === 0 ? hours : `${hours}\u00a0${twoDigits(minutes % 60)}`;
}
