import { expect, test } from 'vitest';
import { booksOf } from '../records';
import { aSituation, FULL_TIME } from '../year-report/testing/reports';
import { firstSituations, mileageRateFor, situationFor, situationSource } from './situation';
import { tableFor } from './table-for';

test('a year starts from the year before, and never from a later one', () => {
  const books = booksOf([
    aSituation(2027, { wagesCents: 200 }),
    aSituation(2025, { status: 'entrepreneur', wagesCents: 100 }),
  ]);
  expect(situationFor(books, 2026)).toEqual(aSituation(2026, { status: 'entrepreneur', wagesCents: 100 }));
  expect(situationFor(books, 2028)).toEqual(aSituation(2028, { wagesCents: 200 }));
  expect(situationFor(books, 2024)).toEqual(aSituation(2024));
  expect([2024, 2025, 2026].map((year) => situationSource(books, year))).toEqual([
    'guessed',
    'own',
    'inherited',
  ]);
});

test('a year before Setup takes its answers but not its mileage rate, and later changes leave it alone', () => {
  const answers = { ...FULL_TIME, wagesCents: 3_500_000 };
  const records = firstSituations(2027, aSituation(2027, { ...answers, mileageRateCents: 30 }));
  const changed = records.map((record) => (record.year === 2027 ? aSituation(2027) : record));
  for (const books of [booksOf(records), booksOf(changed)]) {
    expect(situationFor(books, 2026)).toEqual(aSituation(2026, answers));
    expect(situationSource(books, 2026)).toBe('guessed');
  }
});

test('a mileage rate of her own holds for its year alone', () => {
  const books = booksOf([aSituation(2025, { mileageRateCents: 23 })]);
  expect([2025, 2026].map((year) => mileageRateFor(situationFor(books, year), tableFor(year)))).toEqual([
    23, 25,
  ]);
});

test('being a starter is handed on for three years, unless she says so again', () => {
  const starter = (year: number) => aSituation(year, { ...FULL_TIME, isStarter: true });
  const books = booksOf([starter(2023), starter(2024), starter(2027)]);
  expect([2025, 2026, 2027, 2028].map((year) => situationFor(books, year).isStarter)).toEqual([
    true,
    false,
    true,
    false,
  ]);
});
