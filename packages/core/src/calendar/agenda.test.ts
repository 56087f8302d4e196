import { expect, test } from 'vitest';
import { monthRange, yearRange } from '../dates';
import { makeEntries } from '../hours';
import { type Books, booksOf, type HourEntry } from '../records';
import type { PlannedCare } from '../schedules';
import { type AgendaItem, agendaByDay, upcomingItems } from './agenda';
import { gridWeeks } from './month-grid';
import { eventOn, noor } from './testing/events';
import { itemTitle } from './titles';

const titles = (items: readonly AgendaItem[] = []): string[] =>
  items.map((item) => itemTitle(item, { language: 'nl', children: [noor] }));

test('a month’s grid holds weeks from Monday, with gaps for the days of other months', () => {
  const [firstWeek] = gridWeeks('2027-01');
  expect(firstWeek?.map((day) => day?.slice(8))).toEqual([...Array(4), '01', '02', '03']);
  expect(gridWeeks('2027-02')).toHaveLength(4);
  expect(gridWeeks('2026-03')).toHaveLength(6);
});

test('public holidays and tax deadlines show without any record', () => {
  const year = agendaByDay(booksOf([]), yearRange(2028));
  expect(titles(year.get('2028-01-01'))).toEqual(['Nieuwjaarsdag']);
  expect(titles(year.get('2028-02-29'))).toEqual(['Jaaropgave 2027 van je bureau moet binnen zijn']);
  expect(titles(year.get('2028-04-30'))).toEqual(['Laatste dag voor aangifte 2027 of om uitstel te vragen']);
});

test('a holiday shows on each of its days, and clears the schedule', () => {
  const holiday = eventOn('2026-07-30', { type: 'holiday', title: '', endDate: '2026-08-04' });
  const august = agendaByDay(booksOf([holiday, noor]), monthRange('2026-08'));
  expect(['01', '04', '05', '11'].map((day) => titles(august.get(`2026-08-${day}`)))).toEqual([
    ['Vakantie'],
    ['Vakantie'],
    [],
    ['Opvang Noor'],
  ]);
});

test('a day lists all-day items first, then the rest by time', () => {
  const date = '2026-06-09';
  const books = booksOf([
    noor,
    eventOn(date, { id: 'a', title: 'Cursus', times: { start: '19:00', end: '21:00' } }),
    eventOn(date, { id: 'z', title: 'VOG verlengen' }),
  ]);
  expect(titles(agendaByDay(books, monthRange('2026-06')).get(date))).toEqual([
    'VOG verlengen',
    'Opvang Noor',
    'Cursus',
  ]);
});

test('a care event becomes one hour entry, however often it is booked', () => {
  const date = '2026-06-10';
  const event = eventOn(date, { type: 'care', childId: noor.id, times: { start: '08:00', end: '13:30' } });
  const careIn = (books: Books): PlannedCare[] =>
    (agendaByDay(books, monthRange('2026-06')).get(date) ?? []).flatMap(({ care }) => care ?? []);
  const book = (books: Books): HourEntry[] => {
    const entries = makeEntries(careIn(books), books);
    return entries.ok ? entries.value : [];
  };

  const entries = book(booksOf([noor, event]));
  expect(entries).toMatchObject([{ minutes: 330, amountCents: 4125 }]);
  const afterwards = booksOf([noor, event, ...entries]);
  expect(careIn(afterwards).map(({ entry }) => entry)).toEqual(entries);
  expect(book(afterwards)).toEqual(entries);
});

test('the next three items hold a running event once, skip what is over and cross the new year', () => {
  const events = [
    eventOn('2026-12-27', { title: 'Voorbij' }),
    eventOn('2026-12-21', { title: 'Kerstvakantie', endDate: '2027-01-03' }),
    eventOn('2027-01-12'),
    eventOn('2027-01-13', { title: 'Vierde' }),
  ];
  const items = upcomingItems(events, '2026-12-28');
  expect(titles(items)).toEqual(['Kerstvakantie', 'Nieuwjaarsdag', 'GGD']);
  expect(items[0]?.date).toBe('2026-12-28');
});
