import fc from 'fast-check';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { csvAmount, originalCsvText, writeCsv } from '.';

test('formulas are inert and a negative amount stays a number', () => {
  expect(writeCsv([['=1+1', '@juf', '-korting', '+31', '-1+1', csvAmount(-1250)]])).toBe(
    `\ufeff"'=1+1";"'@juf";"'-korting";"'+31";"'-1+1";-12,50\r\n`,
  );
});

test('Dutch Excel gets a byte order mark, semicolons, a decimal comma and one intact cell', () => {
  expect(writeCsv([['Crèchebed; "groot"', csvAmount(123_450), "'s-Hertogenbosch"]])).toBe(
    `\ufeff"Crèchebed; ""groot""";1234,50;'s-Hertogenbosch\r\n`,
  );
});

test('any text reads back as it was written', () => {
  const unit = fc.constantFrom(...'\'=+-@\t\r\n;" ,5aş');
  fc.assert(
    fc.property(fc.array(fc.string({ unit }), { minLength: 2 }), (cells) => {
      const { data } = Papa.parse<string[]>(writeCsv([cells]), { delimiter: ';', newline: '\r\n' });
      expect(data[0]?.map(originalCsvText)).toEqual(cells);
    }),
  );
});
