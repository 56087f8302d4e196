import fc from 'fast-check';
import { expect, test } from 'vitest';
import { aChild, anEntry, bookAll, booksWith } from '../hours/testing/care-records';
import { makeTrip } from '../mileage';
import { anExpense, anIncome } from '../money/testing/bookings';
import { chooseDeduction } from '../tax';
import { arbitraryRecords } from '../year-report/testing/arbitrary-books';
import { aSituation, FULL_TIME, reportOf } from '../year-report/testing/reports';
import { type FilingSheet, filingSheet } from './filing-sheet';
import { filingText } from './text';

const books = [
  anIncome({ amountCents: 3_000_099 }),
  anExpense({ amountCents: 20_001 }),
  anExpense({ amountCents: 24_000, categoryId: 'phone', businessSharePct: 50 }),
  anExpense({ amountCents: 10_000, categoryId: 'entertaining' }),
  anExpense({ amountCents: 1540, categoryId: 'public-transport' }),
  anExpense({ amountCents: 333_333, date: '2026-07-01', asset: { yearsOfUse: 5, residualCents: 0 } }),
  makeTrip('trip', { date: '2026-02-02', from: 'a', to: 'b', purpose: '', km: 101, returnTrip: false }, 25),
];

const eurosOf = ({ sections }: FilingSheet) =>
  sections.flatMap(({ lines }) => lines.map(({ code, cents }) => [code, cents / 100]));

test('other work is grouped as its part of the return, rounded in her favour', () => {
  expect(eurosOf(filingSheet(reportOf(books), 'nl'))).toEqual([
    ['received', 30_000],
    ['total-revenue', 30_000],
    ['phone-internet', 120],
    ['depreciation', 333],
    ['public-transport', 16],
    ['own-transport', 26],
    ['other', 281],
    ['total-costs', 776],
    ['result', 29_224],
  ]);
});

test('an entrepreneur gets a profit-and-loss account with her assets', () => {
  const sheet = filingSheet(reportOf([...books, aSituation(2026, FULL_TIME)]), 'nl');
  expect(eurosOf(sheet).slice(2)).toEqual([
    ['depreciation', 333],
    ['transport', 41],
    ['selling', 80],
    ['other', 321],
    ['total-costs', 775],
    ['balance', 29_225],
    ['investment-allowance', -934],
    ['profit', 28_291],
    ['SELF', -1200],
    ['SME', -3441],
    ['taxable-profit', 23_650],
  ]);
  expect(sheet.assets).toMatchObject([
    { costCents: 333_300, depreciationCents: 33_300, closingCents: 300_000 },
  ]);
});

test('it warns against filing an unfinished year, a guessed situation or a what-if', () => {
  const { underWay, unstated, switchedOff } = filingText.nl.warnings;
  const stated = [aSituation(2026, FULL_TIME)];
  expect(filingSheet(reportOf(stated), 'nl').warnings).toEqual([]);
  expect(filingSheet(reportOf([], { today: '2026-12-30' }), 'nl').warnings).toEqual([underWay, unstated]);
  expect(filingSheet(reportOf([...stated, chooseDeduction(2026, 'SME', false)]), 'nl').warnings).toEqual([
    switchedOff,
  ]);
});

test('it warns that December’s hours are missing until they are income', () => {
  const records = [aSituation(2026), aChild(), anEntry('2026-12-07 08:00-12:00')];
  expect(filingSheet(reportOf(records), 'nl').warnings).toEqual([filingText.nl.warnings.unbooked]);
  const booked = reportOf([...records, ...bookAll(booksWith(...records))]);
  expect([booked.totals.incomeCents, filingSheet(booked, 'nl').warnings]).toEqual([3000, []]);
});

test('for any books it holds whole euros, and stays within a euro a line of the report', () => {
  fc.assert(
    fc.property(arbitraryRecords, (records) => {
      const report = reportOf(records);
      const sheet = filingSheet(report, 'en');
      const lines = eurosOf(sheet);
      expect(lines.filter(([, euros]) => !Number.isInteger(euros))).toEqual([]);
      expect(Math.abs(sheet.profitCents - report.totals.profitCents)).toBeLessThan(
        100 * (lines.length + report.assets.length),
      );
    }),
  );
});
