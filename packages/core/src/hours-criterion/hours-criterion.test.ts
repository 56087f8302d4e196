import fc from 'fast-check';
import { expect, test } from 'vitest';
import { daysIn, timeOf, weekdayOf } from '../dates';
import { aChild, anEntry, booksWith } from '../hours/testing/care-records';
import type { HourEntry, OtherWork } from '../records';
import { reportBody } from '../report-layout/report';
import { disagreementWith, hoursCriterion, usualMinutes, workLogReport } from '.';

const noor = aChild({ id: 'noor' });
const cleaning: OtherWork = {
  id: 'work',
  kind: 'otherWork',
  date: '2026-03-02',
  activity: 'cleaning',
  minutes: 45,
  note: '<b>box</b>',
};

function tenHourDays(from: string, daysPerWeek: number): HourEntry[] {
  const days = daysIn({ from, to: '2026-12-31' }).filter((day) => weekdayOf(day) <= daysPerWeek);
  return days.map((day) => anEntry(`${day} 08:00-18:00`));
}

test('children who are present together count once, other work counts, and a sick child does not', () => {
  const sick = anEntry('2026-03-03 08:00-17:00', noor, { absence: 'sick' });
  const books = booksWith(
    anEntry('2026-03-02 08:00-13:00'),
    anEntry('2026-03-02 11:00-15:00', noor),
    sick,
    cleaning,
  );
  expect(hoursCriterion(books, 2026, '2026-03-31')).toMatchObject({
    careMinutes: 420,
    otherMinutes: 45,
    totalMinutes: 465,
  });
});

test('her hours are the hours of the day in which any child was there', () => {
  const span = fc.tuple(fc.nat(19), fc.integer({ min: 1, max: 5 }));
  fc.assert(
    fc.property(fc.array(span, { maxLength: 6 }), (spans) => {
      const entries = spans.map(([hour, length], index) =>
        anEntry(
          `2026-03-02 ${timeOf(hour, 0)}-${timeOf(hour + length, 0)}`,
          aChild({ id: `child-${index}` }),
        ),
      );
      const busyHours = new Set(
        spans.flatMap(([hour, length]) => Array.from({ length }, (_, offset) => hour + offset)),
      );
      expect(hoursCriterion(booksWith(...entries), 2026, '2026-12-31').careMinutes).toBe(busyHours.size * 60);
    }),
  );
});

test.each([
  ['2026-01-01', 3, '2026-01-06', 'too-early'],
  ['2026-01-01', 3, '2026-04-01', 'on-course'],
  ['2026-01-01', 3, '2026-11-01', 'met'],
  ['2026-01-01', 2, '2026-04-01', 'behind'],
  ['2026-01-01', 2, '2027-01-01', 'missed'],
  ['2026-08-01', 5, '2026-10-01', 'behind'],
  ['2026-05-01', 5, '2026-06-15', 'on-course'],
])('from %s on %i ten-hour days a week, she is on %s: %s', (from, daysPerWeek, today, outlook) => {
  expect(hoursCriterion(booksWith(...tenHourDays(from, daysPerWeek)), 2026, today).outlook).toBe(outlook);
});

test('she is told when her switch and her hours disagree, but not before they say anything', () => {
  const claims = { status: 'entrepreneur', meetsHoursCriterion: true } as const;
  const doesNot = { ...claims, meetsHoursCriterion: false };
  expect(disagreementWith({ ...claims, status: 'other-work' }, 'behind')).toBeUndefined();
  expect(disagreementWith(claims, 'behind')).toBe('claimed-but-short');
  expect(disagreementWith(doesNot, 'met')).toBe('reached-but-not-claimed');
  expect([
    disagreementWith(claims, 'too-early'),
    disagreementWith(claims, 'on-course'),
    disagreementWith(doesNot, 'missed'),
  ]).toEqual([undefined, undefined, undefined]);
});

test('other work is proposed at the length that it had last time', () => {
  expect([usualMinutes('cleaning', [cleaning]), usualMinutes('shopping', [cleaning])]).toEqual([45, 30]);
});

test('the printed log has each day with its times, and keeps her note as text', () => {
  const progress = hoursCriterion(booksWith(anEntry('2026-03-02 08:00-13:00'), cleaning), 2026, '2027-01-06');
  const body = reportBody(
    workLogReport(progress, { year: 2026, today: '2027-01-06', name: 'Els', language: 'nl' }),
  );
  expect(body).toContain('Opvang 08:00–13:00, Schoonmaken (&lt;b&gt;box&lt;/b&gt;)');
  expect(body).toContain('5\u00a0u\u00a045');
});

test('the hour that the clocks go back counts once, however many children sleep through it', () => {
  const night = booksWith(anEntry('2026-10-25 00:00-07:00'), anEntry('2026-10-25 00:00-08:00', noor));
  expect(hoursCriterion(night, 2026, '2026-12-31').careMinutes).toBe(9 * 60);
});
