import { expect, test } from 'vitest';
import { formatIban, typedChamberNumber, typedIban, typedTaxNumber } from '.';

test.each([
  [typedTaxNumber, 'nl 0012.34.567.b01', 'NL001234567B01'],
  [typedTaxNumber, '1112.22.333', '111222333'],
  [typedChamberNumber, ' 1234 5678', '12345678'],
  [typedIban, 'nl91 abna 0417 1643 00', 'NL91ABNA0417164300'],
])('a number is stored without its separators (%#)', (field, typed, stored) => {
  expect(field.parse(typed)).toBe(stored);
});

test.each([
  [typedTaxNumber, '111222334', 'tax-number-invalid'],
  [typedTaxNumber, 'onbekend', 'tax-number-invalid'],
  [typedChamberNumber, '1234567', 'chamber-number-invalid'],
  [typedIban, 'NL91ABNA0417164030', 'iban-invalid'],
  [typedIban, ' ', 'required'],
])('a mistyped number is refused with the reason (%#)', (field, typed, problem) => {
  expect(field.safeParse(typed).error?.issues.map(({ message }) => message)).toEqual([problem]);
});

test('an IBAN prints in groups of four', () => {
  expect(formatIban('NL91ABNA0417164300')).toBe('NL91 ABNA 0417 1643 00');
});
