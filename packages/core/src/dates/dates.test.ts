import fc from 'fast-check';
import { IANAZone } from 'luxon';
import { expect, test } from 'vitest';
import {
  addDays,
  dayAt,
  daysBetween,
  formatDay,
  formatTypedDay,
  minutesBetween,
  parseDay,
  parseTime,
  weekdayOf,
  weekNumberOf,
  weekRange,
} from '.';
import { IN_AMSTERDAM } from './amsterdam-zone';
import { startOfDay } from './days';

test('our zone agrees with Europe/Amsterdam around every clock change of 2015 to 2040', () => {
  const official = IANAZone.create('Europe/Amsterdam');
  for (let year = 2015; year <= 2040; year++) {
    for (const month of [2, 9]) {
      for (let day = 24; day <= 31; day++) {
        for (const ms of [Date.UTC(year, month, day, 0, 59), Date.UTC(year, month, day, 1)]) {
          expect(IN_AMSTERDAM.zone.offset(ms)).toBe(official.offset(ms));
        }
      }
    }
  }
});

test("half past eleven UTC on New Year's Eve is 1 January", () => {
  expect(dayAt(Date.parse('2026-12-31T23:30Z'))).toBe('2027-01-01');
});

test('minutes are real elapsed time on the nights that the clocks change', () => {
  expect(minutesBetween('2026-03-29', '01:00', '04:00')).toBe(120);
  expect(minutesBetween('2026-10-25', '01:00', '04:00')).toBe(240);
  expect(minutesBetween('2026-06-01', '22:00', '24:00')).toBe(120);
});

test('2026 has a week 53, followed by week 1', () => {
  expect(weekRange('2027-01-01')).toEqual({ from: '2026-12-28', to: '2027-01-03' });
  expect(['2026-12-27', '2027-01-03', '2027-01-04'].map(weekNumberOf)).toEqual([52, 53, 1]);
});

test.each([
  '6-3-2027',
  '06/03/27',
  '6.3.2027',
  '2027-03-06',
  '6 mrt 2027',
  '6 Maart',
  'March 6, 2027',
  '06032027',
  ' 6 3 ',
])('"%s" is 6 March 2027', (text) => expect(parseDay(text, 2027)).toEqual({ ok: true, value: '2027-03-06' }));

test.each(['31-2-2027', '6-13-2027', '6 foo 2027', '6-3', '', '6-3-202'])('"%s" is no date', (text) => {
  expect(parseDay(text).ok).toBe(false);
});

test('every shown day reads back the same', () => {
  fc.assert(
    fc.property(fc.nat(15_000), (offset) => {
      const day = addDays('2000-01-01', offset);
      for (const text of [formatTypedDay(day), formatDay(day, 'nl'), formatDay(day, 'en')]) {
        expect(parseDay(text)).toEqual({ ok: true, value: day });
      }
    }),
  );
});

test.each([
  ['8', '08:00'],
  ['830', '08:30'],
  ['8.30', '08:30'],
  ['0830', '08:30'],
  ['8u30', '08:30'],
  ['17:05 uur', '17:05'],
  ['24:00', '24:00'],
])('"%s" is %s', (text, time) => expect(parseTime(text)).toEqual({ ok: true, value: time }));

test.each(['24:01', '8:60', '8:3', 'acht', ''])('"%s" is no time', (text) => {
  expect(parseTime(text).ok).toBe(false);
});

test('counting days and weeks agrees with luxon', () => {
  fc.assert(
    fc.property(fc.integer({ min: -15_000, max: 15_000 }), (days) => {
      const expected = startOfDay('2026-03-29').plus({ days });
      const day = addDays('2026-03-29', days);
      expect([day, weekdayOf(day), weekNumberOf(day), daysBetween('2026-03-29', day)]).toEqual([
        expected.toISODate(),
        expected.weekday,
        expected.weekNumber,
        days,
      ]);
    }),
    { numRuns: 2000 },
  );
});
