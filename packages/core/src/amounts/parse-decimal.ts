import { accept, type Result, refuse } from '../result';

export type DecimalProblem = 'number-invalid' | 'number-too-precise';

const NOISE = /euro?|€|\s|'/gi;
/** Only thousands may be parted by a space. Without its gap, `12 50` or `12 euro 50` would be 1250. */
const GAP_BETWEEN_DIGITS = /\d(?![\s']\d{3}(?!\d))(?:euro?|€|\s|')+\d/i;
const DUTCH_WHOLE_EUROS = /[.,][-–=]+$/;
const PLAIN = /^(\d*)(?:[.,](\d*))?$/;
const GROUPED = [/^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*))?$/, /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d*))?$/];

/**
 * Reads a number with a decimal comma or point as an integer of its smallest unit: `7,5` with two
 * decimals is 750. A lone separator is always the decimal one, so `7,505` and `1.234` are refused
 * rather than guessed.
 */
export function parseDecimal(text: string, decimals: number): Result<number, DecimalProblem> {
  const signed = text.replace(NOISE, '').replace(DUTCH_WHOLE_EUROS, ',00');
  const digits = signed.replace(/^[-−–+]/, '');
  const match = PLAIN.exec(digits) ?? GROUPED.map((pattern) => pattern.exec(digits)).find(Boolean);
  if (!match || !/\d/.test(digits) || GAP_BETWEEN_DIGITS.test(text)) return refuse('number-invalid');

  const [, whole = '', fraction = ''] = match;
  const onlyPadded = fraction.length < 3 && !/[1-9]/.test(fraction.slice(decimals));
  if (fraction.length > decimals && !onlyPadded) return refuse('number-too-precise');

  const size = Number(whole.replace(/\D/g, '') + fraction.slice(0, decimals).padEnd(decimals, '0'));
  if (!Number.isSafeInteger(size)) return refuse('number-invalid');
  return accept(/^[-−–]/.test(signed) ? 0 - size : size);
}

export function parseCents(text: string): Result<number, DecimalProblem> {
  return parseDecimal(text, 2);
}
