import fc from 'fast-check';
import { expect, test } from 'vitest';
import { aChild } from '../hours/testing/care-records';
import { anExpense, anIncome } from '../money/testing/bookings';
import { type AnyRecord, booksOf } from '../records';
import { buildSearchIndex, type FindableKind, searchFor } from '.';

const KIND_NAMES = { expense: 'Kosten', income: 'Inkomsten' } as Record<FindableKind, string>;

function find(records: AnyRecord[], query: string): string[] {
  const parts = records.map((record) =>
    buildSearchIndex(booksOf([record]), booksOf(records), 'nl', KIND_NAMES),
  );
  return searchFor(query)(parts).map(({ id }) => id);
}

const RECORDS = [
  anExpense({
    id: 'bed',
    date: '2024-03-10',
    counterparty: 'HEMA',
    description: 'Crèchebed',
    amountCents: 123_450,
  }),
  anExpense({
    id: 'paint',
    date: '2026-05-12',
    counterparty: 'Hema',
    description: 'Vingerverf (6x)',
    amountCents: 1200,
  }),
  anIncome({ id: 'care', date: '2026-03-10', counterparty: 'Fam. Yıldız' }),
  aChild({ id: 'child', name: 'Şule Yıldız', placementNo: 'P-4471' }),
];

test.each([
  ['hema', ['paint', 'bed']],
  ['  CRECHE ', ['bed']],
  ['verf', ['paint']],
  ['yildiz', ['child', 'care']],
  ['hema maart', ['bed']],
  ['kosten 2026', ['paint']],
  ['€ 1.234,50', ['bed']],
  ['1234.5', ['bed']],
  ['12', ['paint']],
  ['10-3-2024', ['bed']],
  ['10 maart', ['care', 'bed']],
  ['hema 10/3', ['bed']],
  ['4471', ['child']],
  ['(6x', ['paint']],
  ['hema yildiz', []],
  ['', []],
])('"%s" finds %j', (query, ids) => {
  expect(find(RECORDS, query)).toEqual(ids);
});

test('a record is found by its own description, and no query throws', () => {
  fc.assert(
    fc.property(
      fc.stringMatching(/^[a-zé(*\\[.]{1,12}( [A-Z]{1,8})?$/),
      fc.string({ unit: 'grapheme' }),
      (description, anything) => {
        const records = [anExpense({ id: 'it', description })];
        expect(find(records, description)).toEqual(['it']);
        find(records, anything);
      },
    ),
  );
});
