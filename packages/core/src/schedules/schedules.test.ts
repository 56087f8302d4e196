import { describe, expect, test } from 'vitest';
import { weekRange } from '../dates';
import { type EntryDraft, makePossibleEntries } from '../hours';
import { aChild, aContract, aDraft, anEntry, booksWith } from '../hours/testing/care-records';
import type { AnyRecord, CalendarEvent, Child, ScheduleSlot } from '../records';
import {
  careDays,
  markCare,
  missedWeeks,
  openCare,
  plannedCare,
  scheduleForm,
  siblingCare,
  usualCare,
} from '.';
import { findGroupExcess } from './group-limits';

const monday: ScheduleSlot = { weekday: 1, weeks: 'every', start: '08:00', end: '17:00' };
const scheduled = (slots: ScheduleSlot[], fields: Partial<Child> = {}): Child =>
  aChild({ schedules: [{ from: '2026-01-01', slots }], ...fields });
const emma = scheduled([monday]);
const march = { from: '2026-03-01', to: '2026-03-31' };
const datesIn = (...records: AnyRecord[]): string[] =>
  plannedCare(booksWith(...records), march).map(({ date }) => date.slice(8));
const event = (fields: Partial<CalendarEvent>): CalendarEvent => ({
  id: 'event',
  kind: 'calendarEvent',
  type: 'holiday',
  title: '',
  date: '2026-03-09',
  endDate: '2026-03-16',
  ...fields,
});

describe('a schedule', () => {
  test('plans care while the child is in care', () => {
    expect(datesIn({ ...emma, startDate: '2026-03-09', endDate: '2026-03-23' })).toEqual(['09', '16', '23']);
  });

  test('follows the week numbers, so that weeks 53 and 1 are both odd', () => {
    const books = booksWith(scheduled([{ ...monday, weeks: 'odd' }]));
    const dates = plannedCare(books, { from: '2026-12-14', to: '2027-01-18' }).map(({ date }) => date);
    expect(dates).toEqual(['2026-12-14', '2026-12-28', '2027-01-04', '2027-01-18']);
  });

  test('offers a day again once its entry has moved, and confirming leaves that entry alone', () => {
    const day = { from: '2026-03-02', to: '2026-03-02' };
    const confirm = (...records: AnyRecord[]) =>
      makePossibleEntries(openCare(booksWith(emma, ...records), day), booksWith(emma, ...records));
    const moved = confirm().map((entry) => ({ ...entry, date: '2026-03-03' }));
    const again = confirm(...moved);
    expect(again).toMatchObject([{ date: '2026-03-02' }]);
    expect(again[0]?.id).not.toBe(moved[0]?.id);
    expect(confirm(...moved, ...again)).toEqual([]);
  });

  test('stays settled when she moves its entry to other hours of the day', () => {
    const day = { from: '2026-03-02', to: '2026-03-02' };
    const [entry] = makePossibleEntries(openCare(booksWith(emma), day), booksWith(emma));
    const evening = { ...entry, start: '20:00', end: '21:00' };
    expect(openCare(booksWith(emma, evening), day)).toEqual([]);
    expect(openCare(booksWith(emma, { ...evening, id: 'babysitting' }), day)).toHaveLength(1);
  });

  test('gives way to a later one', () => {
    const schedules = [
      { from: '2026-01-01', slots: [monday] },
      { from: '2026-03-20', slots: [{ ...monday, weekday: 2 }] },
    ];
    expect(datesIn(aChild({ schedules }))).toEqual(['02', '09', '16', '24', '31']);
  });

  test('is cleared by her holiday and by the child’s, not by another child’s', () => {
    expect(datesIn(emma, event({}))).toEqual(['02', '23', '30']);
    expect(datesIn(emma, event({ childId: 'emma' }))).toEqual(['02', '23', '30']);
    expect(datesIn(emma, event({ childId: 'noor' }))).toHaveLength(5);
  });

  test('is cleared on Easter Monday', () => {
    expect(plannedCare(booksWith(emma), weekRange('2026-04-06'))).toEqual([]);
  });

  test('gives way to a care event at the same time', () => {
    const longer = event({
      type: 'care',
      endDate: '2026-03-09',
      childId: 'emma',
      times: { start: '07:00', end: '19:00' },
    });
    expect(plannedCare(booksWith(emma, longer), weekRange('2026-03-09'))).toMatchObject([
      { eventId: 'event', start: '07:00' },
    ]);
  });

  test('may not have a child come twice at once', () => {
    const problems = (...slots: ScheduleSlot[]): unknown =>
      scheduleForm.safeParse({ from: '1-1-2027', slots }).error?.issues;
    expect(problems({ ...monday, weeks: 'odd' }, { ...monday, weeks: 'even' })).toBeUndefined();
    expect(problems(monday, { ...monday, weeks: 'even' })).toMatchObject([
      { path: ['slots', 1, 'start'], message: 'slot-overlap' },
    ]);
  });
});

describe('confirming', () => {
  test('books planned care once, under the same ids on every device', () => {
    const books = booksWith(emma);
    const open = openCare(books, march);
    const entries = makePossibleEntries(open, books);
    expect(entries.map(({ id }) => id)).toEqual(openCare(booksWith(emma), march).map(({ id }) => id));
    expect(entries).toHaveLength(5);

    const after = booksWith(emma, ...entries);
    expect(openCare(after, march)).toEqual([]);
    expect(makePossibleEntries(open, after)).toEqual([]);
  });

  test('is not needed for hours that she typed herself', () => {
    expect(openCare(booksWith(emma, anEntry('2026-03-02 09:00-12:00')), weekRange('2026-03-02'))).toEqual([]);
  });

  test('takes in a holiday only when the contract pays it', () => {
    const week = weekRange('2026-03-09');
    const paid = booksWith({ ...emma, contracts: [aContract({ paysOwnHolidays: true })] }, event({}));
    expect(openCare(booksWith(emma, event({})), week)).toEqual([]);
    expect(makePossibleEntries(openCare(paid, week), paid)).toMatchObject([
      { absence: 'own-holiday', amountCents: 6750 },
    ]);
  });

  test('finds the weeks that she missed, up to yesterday and not in a closed year', () => {
    const since = aChild({ schedules: [{ from: '2026-12-21', slots: [monday, { ...monday, weekday: 3 }] }] });
    const closing = { id: 'closed-2026', kind: 'yearClosing', year: 2026, closedOn: '2027-01-05' } as const;
    const missed = (...records: AnyRecord[]): unknown =>
      missedWeeks(booksWith(...records), '2027-01-06').map(({ from, to, openCount }) => [
        from,
        to,
        openCount,
      ]);
    expect(missed(since)).toEqual([
      ['2026-12-21', '2026-12-27', 2],
      ['2026-12-28', '2027-01-03', 2],
      ['2027-01-04', '2027-01-05', 1],
    ]);
    expect(missed(since, closing)).toEqual([['2027-01-04', '2027-01-05', 1]]);
  });

  test('marks arrival and pick-up only where time is left between them', () => {
    const care = aDraft('2026-03-02 08:00-17:00');
    expect(markCare(care, 'arrived', '08:12')).toMatchObject({ start: '08:12', end: '17:00' });
    expect(markCare(care, 'picked-up', '17:40')).toMatchObject({ start: '08:00', end: '17:40' });
    expect(markCare(care, 'arrived', '17:00')).toBeUndefined();
    expect(markCare(care, 'picked-up', '08:00')).toBeUndefined();
  });
});

describe('the group', () => {
  const day = '2026-03-02';
  const bornOn = (birthDates: string[]): Child[] =>
    birthDates.map((birthDate, index) => scheduled([monday], { id: `child-${index}`, birthDate }));
  const excessOf = (...records: AnyRecord[]): unknown =>
    careDays(booksWith(...records), { from: day, to: day })[0]?.excess;

  test.each([
    ['2025-03-03', 1, 2],
    ['2024-03-03', 2, 4],
    ['2022-03-03', 4, 5],
    ['2013-03-03', 13, 6],
  ])('of children born on %s, so under %i, holds %i', (birthDate, underAge, most) => {
    expect(excessOf(...bornOn(Array(most).fill(birthDate)))).toBeUndefined();
    expect(excessOf(...bornOn(Array(most + 1).fill(birthDate)))).toEqual({
      underAge,
      most,
      count: most + 1,
      from: '08:00',
    });
  });

  test('includes her own children until they turn eight', () => {
    const six = bornOn(Array(6).fill('2020-01-01'));
    expect(excessOf(...six, { id: 'own', kind: 'ownChild', birthDate: '2018-03-03' })).toMatchObject({
      count: 7,
    });
    expect(excessOf(...six, { id: 'own', kind: 'ownChild', birthDate: '2018-03-02' })).toBeUndefined();
  });

  test('is counted per moment, without the sick', () => {
    const babies = bornOn(Array(3).fill('2025-10-01'));
    const spans = ['08:00-12:00', '08:00-17:00', '12:00-17:00'].map((times, index) =>
      aDraft(`${day} ${times}`, { childId: `child-${index}` }),
    );
    expect(findGroupExcess(day, spans, booksWith(...babies))).toBeUndefined();
    expect(
      excessOf(...babies, anEntry(`${day} 08:00-17:00`, babies[0], { absence: 'sick' })),
    ).toBeUndefined();
  });
});

test('the usual care is what is planned, else that of a week ago, for a child without hours that day', () => {
  const noor = aChild({ id: 'noor', name: 'Noor' });
  const earlier = [anEntry('2026-03-02 09:00-15:00', noor), anEntry('2026-03-05 07:00-12:00', noor)];
  expect(usualCare(booksWith(emma, noor, ...earlier), '2026-03-09')).toMatchObject({
    childId: 'emma',
    start: '08:00',
  });
  const emmaDone = booksWith(emma, noor, ...earlier, anEntry('2026-03-09 08:00-17:00'));
  expect(usualCare(emmaDone, '2026-03-09')).toEqual({
    childId: 'noor',
    date: '2026-03-09',
    start: '09:00',
    end: '15:00',
  });
});

test('brothers and sisters are those with the same parent who are there at the same time', () => {
  const children = ['Sanne', 'sanne', 'Sanne', 'Joris'].map((parentName, index) =>
    aChild({ id: `child-${index}`, parentName }),
  );
  const care = (index: number, times: string): EntryDraft =>
    aDraft(`2026-03-02 ${times}`, { childId: `child-${index}` });
  const morning = care(0, '08:00-12:00');
  const day = [morning, care(1, '09:00-17:00'), care(2, '13:00-17:00'), care(3, '08:00-12:00')];
  expect(siblingCare(morning, day, children)).toEqual([day[1]]);
});
