import * as z from 'zod';
import { sumBy } from '../amounts';
import { defineText } from '../language';

/** As people copy them from a letter: with spaces, dots or dashes, in either case. */
function typedNumber(isValid: (compact: string) => boolean, problem: string): z.ZodType<string, string> {
  return z
    .string()
    .transform((typed) => typed.replace(/[\s.-]/g, '').toUpperCase())
    .pipe(z.string().min(1, { error: 'required', abort: true }).refine(isValid, problem));
}

function passesElevenTest(digits: string): boolean {
  const weights = [9, 8, 7, 6, 5, 4, 3, 2, -1];
  const padded = digits.padStart(weights.length, '0');
  return sumBy(weights.entries(), ([index, weight]) => weight * Number(padded[index])) % 11 === 0;
}

function isTaxNumber(number: string): boolean {
  return /^(NL)?\d{9}B\d\d$/.test(number) || (/^\d{8,9}$/.test(number) && passesElevenTest(number));
}

function isIban(iban: string): boolean {
  if (!/^[A-Z]{2}\d\d[A-Z\d]{11,30}$/.test(iban)) return false;
  const digits = [...iban.slice(4), ...iban.slice(0, 4)].map((sign) => Number.parseInt(sign, 36)).join('');
  return [...digits].reduce((rest, digit) => (rest * 10 + Number(digit)) % 97, 0) === 1;
}

/** A VAT number, or the citizen service number (BSN) of someone who has none. */
export const typedTaxNumber = typedNumber(isTaxNumber, 'tax-number-invalid');
export const typedChamberNumber = typedNumber((number) => /^\d{8}$/.test(number), 'chamber-number-invalid');
export const typedIban = typedNumber(isIban, 'iban-invalid');

/** In groups of four, as it is printed. */
export function formatIban(iban: string): string {
  return iban.replace(/.{4}(?=.)/g, '$& ');
}

export const businessProblemText = defineText({
  nl: {
    'tax-number-invalid': 'Vul je btw-nummer in, zoals NL001234567B01, of anders je BSN van 9 cijfers.',
    'chamber-number-invalid': 'Een KvK-nummer heeft 8 cijfers.',
    'iban-invalid': 'Dit rekeningnummer klopt niet. Kijk of er een cijfer mist of is omgedraaid.',
  },
  en: {
    'tax-number-invalid': 'Enter your VAT number, such as NL001234567B01, or else your 9-digit BSN.',
    'chamber-number-invalid': 'A Chamber of Commerce number has 8 digits.',
    'iban-invalid': 'This account number is not right. Check for a missing or swapped digit.',
  },
});
