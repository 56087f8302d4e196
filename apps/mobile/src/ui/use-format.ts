import { formatCents, formatKm, formatTypedCents, formatWholeEuros } from '@childminder/core/amounts';
import {
  type Day,
  formatDay,
  formatDayHeading,
  formatDuration,
  formatMonth,
  formatShortDay,
  type Month,
} from '@childminder/core/dates';
import type { Language, Translated } from '@childminder/core/language';
import { useText } from './use-text';

export interface Format {
  readonly language: Language;
  cents(cents: number): string;
  wholeEuros(cents: number): string;
  typedCents(cents: number | undefined): string;
  km(km: number): string;
  duration(minutes: number): string;
  day(day: Day): string;
  shortDay(day: Day): string;
  dayHeading(day: Day): string;
  month(month: Month): string;
}

function formatIn(language: Language): Format {
  return {
    language,
    cents: (cents) => formatCents(cents, language),
    wholeEuros: (cents) => formatWholeEuros(cents, language),
    typedCents: (cents) => formatTypedCents(cents, language),
    km: (km) => formatKm(km, language),
    duration: (minutes) => formatDuration(minutes, language),
    day: (day) => formatDay(day, language),
    shortDay: (day) => formatShortDay(day, language),
    dayHeading: (day) => formatDayHeading(day, language),
    month: (month) => formatMonth(month, language),
  };
}

const formats: Translated<Format> = { nl: formatIn('nl'), en: formatIn('en') };

export function useFormat(): Format {
  return useText(formats);
}
