import type { Language, Translated } from '../language';
import { scale } from './arithmetic';

// Written out because Hermes has only part of Intl, and every platform must print the same.
const NOTATION: Translated<{ decimal: string; group: string; euro: string }> = {
  nl: { decimal: ',', group: '.', euro: '€\u00a0' },
  en: { decimal: '.', group: ',', euro: '€' },
};

export function formatNumber(value: number, decimals: number, language: Language): string {
  const { decimal, group } = NOTATION[language];
  const [whole = '', fraction] = value.toFixed(decimals).split('.');
  const grouped = whole.replace(/\B(?=(\d{3})+$)/g, group);
  return fraction === undefined ? grouped : grouped + decimal + fraction;
}

function withEuroSign(euros: number, decimals: number, language: Language): string {
  return (euros < 0 ? '−' : '') + NOTATION[language].euro + formatNumber(Math.abs(euros), decimals, language);
}

export function formatCents(cents: number, language: Language): string {
  return withEuroSign(cents / 100, 2, language);
}

/** For estimates, which would feign precision with cents. */
export function formatWholeEuros(cents: number, language: Language): string {
  return withEuroSign(scale(cents, 1, 100), 0, language);
}

export function formatKm(km: number, language: Language): string {
  return `${formatNumber(km, 1, language)}\u00a0km`;
}

/** A number as it stands in a field: no grouping, so that it always reads back the same. */
export function formatTypedNumber(value: number, decimals: number, language: Language): string {
  return value.toFixed(decimals).replace('.', NOTATION[language].decimal);
}

export function formatTypedCents(cents: number | undefined, language: Language): string {
  return cents === undefined ? '' : formatTypedNumber(cents / 100, 2, language);
}
