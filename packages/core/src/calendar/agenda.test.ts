import { expect, test } from 'vitest';
import { monthRange, yearRange } from '../dates';
import { type AgendaItem, agendaByDay, upcomingItems } from './agenda';
import { gridRange, gridWeeks } from './month-grid';
import { eventOn, noor } from './testing/events';
import { itemTitle } from './titles';

const titles = (items: readonly AgendaItem[] = []): string[] =>
  items.map((item) => itemTitle(item, { language: 'nl', children: [noor] }));

test('a month’s grid holds whole weeks from Monday, across the new year', () => {
  const weeks = gridWeeks('2027-01');
  expect(weeks.map((week) => week[0])).toEqual([
    '2026-12-28',
    '2027-01-04',
    '2027-01-11',
    '2027-01-18',
    '2027-01-25',
  ]);
  expect(gridWeeks('2027-02')).toHaveLength(4);
  expect(gridWeeks('2026-03')).toHaveLength(6);
});

test('public holidays and tax deadlines show without any record', () => {
  expect(titles(agendaByDay(gridRange('2026-12'), [], []).get('2027-01-01'))).toEqual(['Nieuwjaarsdag']);
  const year = agendaByDay(yearRange(2028), [], []);
  expect(titles(year.get('2028-02-29'))).toEqual(['Jaaropgave 2027 van je bureau moet binnen zijn']);
  expect(titles(year.get('2028-04-30'))).toEqual(['Laatste dag voor aangifte 2027 of om uitstel te vragen']);
});

test('an event of several days shows on each of them that is in view', () => {
  const holiday = eventOn('2026-07-30', { type: 'holiday', title: '', endDate: '2026-08-02' });
  const august = agendaByDay(monthRange('2026-08'), [holiday], []);
  expect([...august.keys()]).toEqual(['2026-08-01', '2026-08-02', '2026-08-31']);
  expect(titles(august.get('2026-08-02'))).toEqual(['Vakantie']);
});

test('a night’s event is split at midnight', () => {
  const night = eventOn('2026-06-05', { endDate: '2026-06-06', times: { start: '19:00', end: '08:00' } });
  expect(
    [...agendaByDay(monthRange('2026-06'), [night], []).values()].flat().map(({ times }) => times),
  ).toEqual([
    { start: '19:00', end: '24:00' },
    { start: '00:00', end: '08:00' },
  ]);
});

test('a day lists all-day items first, then the rest by time', () => {
  const date = '2026-06-09';
  const events = [
    eventOn(date, { id: 'a', title: 'Cursus', times: { start: '19:00', end: '21:00' } }),
    eventOn(date, { id: 'z', title: 'VOG verlengen' }),
  ];
  const planned = [{ childId: noor.id, date, start: '08:00', end: '17:00' }];
  expect(titles(agendaByDay(monthRange('2026-06'), events, planned).get(date))).toEqual([
    'VOG verlengen',
    'Opvang Noor',
    'Cursus',
  ]);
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
