import fc from 'fast-check';
import { expect, test } from 'vitest';
import { filingSheet, filingText } from '../filing-sheet';
import { anEntry } from '../hours/testing/care-records';
import { anExpense, anIncome } from '../money/testing/bookings';
import { type AnyRecord, booksOf, type Change } from '../records';
import { chooseDeduction } from '../tax';
import { arbitraryRecords } from '../year-report/testing/arbitrary-books';
import { aSituation, FULL_TIME, reportOf } from '../year-report/testing/reports';
import { acceptChangedFigures, closeYear, reopenYear } from './close-year';
import { closedYearAlteredBy } from './lock';

function applied(records: readonly AnyRecord[], { save = [], remove = [] }: Change): AnyRecord[] {
  const gone = new Set([...remove, ...save.map(({ id }) => id)]);
  return [...records.filter(({ id }) => !gone.has(id)), ...save];
}

const closed = (records: AnyRecord[]) => applied(records, closeYear(booksOf(records), reportOf(records)));

const refusal = (records: AnyRecord[], change: Change) =>
  closedYearAlteredBy(change, booksOf(records).yearClosing, (id) =>
    records.find((record) => record.id === id),
  );

const asset = { yearsOfUse: 5, residualCents: 0 };
const bike = anExpense({ date: '2025-04-01', amountCents: 300_000, asset });
const toys = anExpense();
const nextYears = anExpense({ date: '2027-01-02' });
const december = anIncome({ date: '2026-12-31', expected: true });
const records = closed([aSituation(2025, FULL_TIME), bike, toys, nextYears, december]);
const sold = (date: string) => ({ ...bike, asset: { ...asset, disposal: { date, proceedsCents: 1 } } });

test.each<[string, Change]>([
  ['a new cost', { save: [anExpense()] }],
  ['new hours', { save: [anEntry('2026-03-02 08:00-12:00')] }],
  ['a deletion', { remove: [toys.id] }],
  ['moving a cost out', { save: [{ ...toys, date: '2027-01-01' }] }],
  ['moving a cost in', { save: [{ ...nextYears, date: '2026-12-31' }] }],
  ['another situation', { save: [aSituation(2026)] }],
  ['a deduction switch', { save: [chooseDeduction(2026, 'SME', false)] }],
  ['changing an older asset', { save: [{ ...bike, amountCents: 1 }] }],
  ['selling an asset in it', { save: [sold('2026-06-01')] }],
  ['selling an asset before it', { save: [sold('2025-06-01')] }],
])('a closed year refuses %s', (_, change) => {
  expect(refusal(records, change)).toBe(2026);
  expect(refusal(applied(records, reopenYear(2026)), change)).toBeUndefined();
});

test.each<[string, Change]>([
  ['other years', { save: [aSituation(2027), anExpense({ date: '2025-12-31' })], remove: [nextYears.id] }],
  ['selling an asset later', { save: [{ ...sold('2027-06-01'), counterparty: undefined }] }],
  ['receiving December’s money', { save: [{ ...december, expected: false }] }],
  [
    'paying the tax',
    {
      save: [
        {
          id: 'paid',
          kind: 'reserveEntry',
          year: 2026,
          movedOn: '2026-12-01',
          type: 'prepaid-zvw',
          amountCents: 1,
        },
      ],
    },
  ],
  [
    'an export',
    {
      save: [
        {
          id: 'job',
          kind: 'exportJob',
          year: 2026,
          createdAt: '2027-02-01T00:00:00Z',
          files: [],
          state: 'ready',
        },
      ],
    },
  ],
  ['reopening', reopenYear(2026)],
])('a closed year allows %s', (_, change) => {
  expect(refusal(records, change)).toBeUndefined();
});

test('an earlier year’s situation and a category’s rule no longer reach a closed year', () => {
  const category = {
    id: 'toys',
    kind: 'category',
    side: 'expense',
    deductibility: 'none',
    archived: false,
  } as const;
  const changed = applied(records, { save: [aSituation(2025), category] });
  expect(reportOf(changed).tax).toEqual(reportOf(records).tax);
  expect(reportOf(applied(changed, reopenYear(2026))).totals.costsCents).toBe(0);
});

test('a change from a device that had not heard of the closing shows until she accepts it', () => {
  const synced = [...closed([anIncome({ amountCents: 1_200_000 })]), anExpense({ amountCents: 5000 })];
  const report = reportOf(synced);
  // €4,290.00 − 3,115.00 − 1,006.85 of income tax, and €582.00 of Zvw.
  expect(report.changedSinceClosing).toEqual({ profitCents: 1_200_000, taxCents: 75_015 });
  expect(filingSheet(report, 'nl').warnings).toEqual([filingText.nl.warnings.changed]);

  const accepting = booksOf(synced).yearClosing.map((closing) => acceptChangedFigures(closing, report));
  expect(accepting.map((change) => refusal(synced, change))).toEqual([undefined]);
  expect(reportOf(accepting.reduce(applied, synced))).toMatchObject({
    isClosed: true,
    changedSinceClosing: undefined,
  });
});

test('no change that is allowed alters the closed year’s tax', () => {
  fc.assert(
    fc.property(arbitraryRecords, arbitraryRecords, (own, others) => {
      let books = closed(own);
      const changes = [
        ...others.map((record) => ({ save: [record] })),
        ...own.map(({ id }) => ({ remove: [id] })),
      ];
      for (const change of changes) if (refusal(books, change) === undefined) books = applied(books, change);
      expect(reportOf(books).tax).toEqual(reportOf(own).tax);
      expect(reportOf(books).changedSinceClosing).toBeUndefined();
    }),
  );
});
