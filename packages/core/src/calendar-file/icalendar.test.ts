import fc from 'fast-check';
import ICAL from 'ical.js';
import { expect, test } from 'vitest';
import { agendaByDay } from '../calendar';
import { eventOn, noor } from '../calendar/testing/events';
import { monthRange } from '../dates';
import type { CalendarEvent } from '../records';
import { toICalendar } from './icalendar';

function octoberFile(events: CalendarEvent[], plannedDays: string[] = [], nowMs = 0): string {
  const planned = plannedDays.map((date) => ({ childId: noor.id, date, start: '08:00', end: '24:00' }));
  const items = [...agendaByDay(monthRange('2026-10'), events, planned).values()].flat();
  return toICalendar(items, { language: 'nl', children: [noor] }, nowMs);
}

test('eight in the morning stays eight across the clock change', () => {
  expect(octoberFile([], ['2026-10-23', '2026-10-26']).match(/^(DTSTART|DTEND|SUMMARY).*/gm)).toEqual([
    'DTSTART:20261023T060000Z',
    'DTEND:20261023T220000Z',
    'SUMMARY:Opvang Noor',
    'DTSTART:20261026T070000Z',
    'DTEND:20261026T230000Z',
    'SUMMARY:Opvang Noor',
  ]);
});

test('a holiday is one event that includes its last day', () => {
  const file = octoberFile([eventOn('2026-10-17', { type: 'holiday', endDate: '2026-10-25' })]);
  expect(file.match(/^DT(START|END).*/gm)).toEqual([
    'DTSTART;VALUE=DATE:20261017',
    'DTEND;VALUE=DATE:20261026',
  ]);
});

test('an event keeps its id when she moves it and exports again', () => {
  const idOn = (date: string, nowMs: number): string | undefined =>
    octoberFile([eventOn(date, { id: 'ggd' })], [], nowMs).match(/^UID:.+/m)?.[0];
  expect(idOn('2026-10-02', 1000)).toMatch(/^UID:/);
  expect(idOn('2026-10-09', 2000)).toBe(idOn('2026-10-02', 1000));
});

test('any title stays one title', () => {
  const pieces = fc.constantFrom(
    '\r\nEND:VEVENT',
    ';',
    ',',
    '\\',
    'crèche',
    '👶',
    'Şule',
    ' ',
    'x'.repeat(30),
  );
  fc.assert(
    fc.property(fc.array(pieces, { minLength: 1 }), (parts) => {
      const title = `a${parts.join('')}z`;
      const calendar = ICAL.Component.fromString(octoberFile([eventOn('2026-10-02', { title })]));
      const summaries = calendar.getAllSubcomponents().map((event) => event.getFirstPropertyValue('summary'));
      expect(summaries).toEqual([title.replaceAll('\r\n', ' ')]);
    }),
  );
});
