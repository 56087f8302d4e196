import fc from 'fast-check';
import { expect, test } from 'vitest';
import { LANGUAGES } from '../language';
import {
  formatCents,
  formatTypedCents,
  formatWholeEuros,
  parseCents,
  parseDecimal,
  percentOf,
  scale,
} from '.';

test.each([
  ['7,50', 750],
  ['7.50', 750],
  ['7,5', 750],
  ['€ 7,50', 750],
  ['1.234,56', 123456],
  ['1,234.56', 123456],
  ['1 234,56', 123456],
  ['1.234.567', 123456700],
  ['12,-', 1200],
  ['1.250,-', 125000],
  [',5', 50],
  ['7,', 700],
  ['-12,50', -1250],
  ['7 euro', 700],
])('%s is %i cents', (text, cents) => {
  expect(parseCents(text)).toEqual({ ok: true, value: cents });
});

test.each([
  ['7,505', 'number-too-precise'],
  ['30.000', 'number-too-precise'],
  ['1.2.3', 'number-invalid'],
  ['', 'number-invalid'],
  [',', 'number-invalid'],
  ['12 50', 'number-invalid'],
  ['12 euro 50', 'number-invalid'],
  ['12€50', 'number-invalid'],
  ['1e3', 'number-invalid'],
  ['9'.repeat(30), 'number-invalid'],
])('"%s" is refused as %s', (text, problem) => {
  expect(parseCents(text)).toEqual({ ok: false, problem });
});

test('a trailing zero is no extra precision', () => {
  expect(parseDecimal('12,50', 1)).toEqual({ ok: true, value: 125 });
  expect(parseDecimal('12,55', 1).ok).toBe(false);
});

test('every shown amount reads back the same', () => {
  fc.assert(
    fc.property(fc.integer({ min: -1e9, max: 1e9 }), fc.constantFrom(...LANGUAGES), (cents, language) => {
      expect(parseCents(formatTypedCents(cents, language))).toEqual({ ok: true, value: cents });
      expect(parseCents(formatCents(cents, language))).toEqual({ ok: true, value: cents });
    }),
  );
});

test('each language has its own notation', () => {
  expect(formatCents(123456, 'nl')).toBe('€\u00a01.234,56');
  expect(formatCents(123456, 'en')).toBe('€1,234.56');
  expect(formatWholeEuros(-49, 'en')).toBe('€0');
});

test('half a cent rounds away from zero', () => {
  expect(scale(69, 650, 60)).toBe(748);
  expect(scale(-69, 650, 60)).toBe(-748);
  expect(percentOf(413640, 6.398)).toBe(26465);
});
