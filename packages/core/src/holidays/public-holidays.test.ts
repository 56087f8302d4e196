import fc from 'fast-check';
import { expect, test } from 'vitest';
import { type Day, isWithin, weekdayOf } from '../dates';
import { type PublicHoliday, publicHolidays } from './public-holidays';

function dateOf(year: number, code: PublicHoliday['code']): Day {
  return publicHolidays(year).find((holiday) => holiday.code === code)?.date ?? '';
}

test.each(['2008-03-23', '2024-03-31', '2025-04-20', '2026-04-05', '2027-03-28', '2038-04-25', '2049-04-18'])(
  'Easter falls on %s',
  (easter) => expect(dateOf(Number(easter.slice(0, 4)), 'easter-sunday')).toBe(easter),
);

test('Ascension and Whitsun follow Easter', () => {
  expect(dateOf(2026, 'ascension')).toBe('2026-05-14');
  expect(dateOf(2026, 'whit-monday')).toBe('2026-05-25');
});

test('King’s Day moves from a Sunday to the Saturday before', () => {
  expect(dateOf(2025, 'kings-day')).toBe('2025-04-26');
  expect(dateOf(2026, 'kings-day')).toBe('2026-04-27');
});

test('Good Friday is a working day, and Liberation Day is off once in five years', () => {
  const workingDays = (year: number): string[] =>
    publicHolidays(year).flatMap(({ code, dayOff }) => (dayOff ? [] : [code]));
  expect(workingDays(2025)).toEqual(['good-friday']);
  expect(workingDays(2026)).toEqual(['good-friday', 'liberation-day']);
});

test('Easter is always a Sunday from 22 March to 25 April', () => {
  fc.assert(
    fc.property(fc.integer({ min: 2000, max: 2099 }), (year) => {
      const easter = dateOf(year, 'easter-sunday');
      expect(weekdayOf(easter)).toBe(7);
      expect(isWithin(easter, { from: `${year}-03-22`, to: `${year}-04-25` })).toBe(true);
    }),
  );
});
