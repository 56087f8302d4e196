import { expect, test } from 'vitest';
import { anExpense, anIncome } from '../money/testing/bookings';
import { booksOf, type CategoryRecord } from '../records';
import { takeBack, traceOf } from '.';

const bankRow = { id: 'row', date: '2026-04-09', amountCents: 16_500, account: '', party: 'bureau' };

function aCategory(id: string): CategoryRecord {
  return { id, kind: 'category', name: id, side: 'expense', deductibility: 'full', archived: false };
}

test('what an import added goes, and an income that it marked as received is expected again', () => {
  const [hers, expected, added] = [anExpense(), anIncome({ expected: true }), anExpense({ bankRow })];
  const received = { ...expected, expected: undefined, bankRow };
  const trace = traceOf([added, received], booksOf([hers, expected]));

  const now = booksOf([hers, added, { ...received, description: 'Changed since' }]);
  expect(takeBack(trace, now)).toEqual({
    remove: [added.id],
    save: [{ ...expected, description: 'Changed since' }],
  });
});

test('a tied booking that she has deleted does not come back', () => {
  const hers = anExpense();
  const trace = traceOf([{ ...hers, bankRow }], booksOf([hers]));
  expect(takeBack(trace, booksOf([]))).toEqual({ remove: [], save: [] });
});

test('a new category stays when she has used it for a booking of her own', () => {
  const bookings = [anExpense({ categoryId: 'garden' }), anExpense({ categoryId: 'pets' })];
  const saved = [aCategory('garden'), aCategory('pets'), ...bookings];
  const now = booksOf([...saved, anExpense({ categoryId: 'garden' })]);
  expect(takeBack(traceOf(saved, booksOf([])), now).remove).toEqual([
    'pets',
    ...bookings.map(({ id }) => id),
  ]);
});
