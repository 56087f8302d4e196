import { expect, test } from 'vitest';
import { anEntry } from '../hours/testing/care-records';
import { booksOf } from '../records';
import { careOfYear } from './care';
import { reportOf } from './testing/reports';

const december = anEntry('2026-12-28 08:00-12:00');
const january = anEntry('2027-01-04 08:00-09:00');

test('remembered sums of hours follow the year asked for and each new entry', () => {
  const { hourEntry, income } = booksOf([december, january]);
  expect(careOfYear(hourEntry, income, 2026).total.careMinutes).toBe(240);
  expect(careOfYear(hourEntry, income, 2027).total.careMinutes).toBe(60);

  const withOneMore = [...hourEntry, anEntry('2026-12-29 08:00-10:00')];
  expect(careOfYear(withOneMore, income, 2026).byMonth.get('2026-12')?.careMinutes).toBe(360);
});

test('a year is not empty once it has hours of its own', () => {
  expect(reportOf([january]).isEmpty).toBe(true);
  expect(reportOf([december]).isEmpty).toBe(false);
});
