import { yearRange } from '@childminder/core/dates';
import { findDoubleBookings, findOverlaps, unbookedMonths } from '@childminder/core/hours';
import { booksOf, recordSchemas } from '@childminder/core/records';
import { plannedCare } from '@childminder/core/schedules';
import { expect, test } from 'vitest';
import { generateBooks } from './generate-books';

test.each(['2027-01-01', '2028-02-29', '2026-07-04', '2026-12-31'])(
  'one year up to %s is valid and tidy',
  (today) => {
    const records = generateBooks({ userId: 'demo', today, years: 1 });
    const books = booksOf(records);
    const year = Number(books.profile[0]?.createdAt.slice(0, 4));

    expect(records.filter((record) => !recordSchemas[record.kind].safeParse(record).success)).toEqual([]);
    expect(new Set(records.map(({ id }) => id)).size).toBe(records.length);
    expect([...books.expense, ...books.income, ...books.trip].filter(({ date }) => date > today)).toEqual([]);
    expect([...findOverlaps(books), ...findDoubleBookings(books.income)]).toEqual([]);
    expect(books.child.filter(({ archived }) => !archived)).toHaveLength(5);
    expect(plannedCare(books, yearRange(year)).filter(({ date, entry }) => date < today && !entry)).toEqual(
      [],
    );
    expect(unbookedMonths(books, year, today).filter(({ month }) => month < today.slice(0, 7))).toEqual([]);
  },
);

test('the same options give the same records, and as many as asked', () => {
  const options = { userId: 'demo', today: '2026-12-31', years: 1, recordCount: 3000 };
  const records = generateBooks(options);
  expect(records).toHaveLength(3000);
  expect(generateBooks(options)).toEqual(records);
});
