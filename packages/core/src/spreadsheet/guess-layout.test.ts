import { expect, test } from 'vitest';
import { readCsv } from '../import-files/csv';
import { guessLayout } from './guess-layout';

test.each([
  ['Datum;Prijs;Totaal', { date: 0, amount: 2 }],
  ['Datum;Bedrag ex;Totaal', { date: 0, amount: 2 }],
  ['Datum;Totaal uren;Bedrag', { date: 0, amount: 2 }],
  ['Datum;Prijs per uur;Te ontvangen', { date: 0, income: 2 }],
  ['Datum;Inkomsten incl. btw;Uitgaven incl. btw', { date: 0, income: 1, expense: 2 }],
  ['Datum;Inkomsten (€);Kosten zakelijk', { date: 0, income: 1, expense: 2 }],
  ['Vervaldatum;Factuurdatum;Bedrag', { date: 1, amount: 2 }],
])('the columns of %s', (headings, columns) => {
  expect(guessLayout(readCsv(`${headings}\n5-1-2026;10,00;20,00`)).columns).toEqual(columns);
});
