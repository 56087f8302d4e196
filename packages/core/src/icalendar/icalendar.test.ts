import fc from 'fast-check';
import ICAL from 'ical.js';
import { expect, test } from 'vitest';
import { agendaByDay } from '../calendar';
import { eventOn, noor } from '../calendar/testing/events';
import { type AnyRecord, booksOf } from '../records';
import { toICalendar } from './icalendar';

function octoberFile(records: AnyRecord[], nowMs = 0): string {
  const items = [...agendaByDay(booksOf(records), { from: '2026-10-01', to: '2026-10-31' }).values()].flat();
  return toICalendar(items, { language: 'nl', children: [noor] }, nowMs);
}

test('eight in the morning stays eight across the clock change', () => {
  expect(
    octoberFile([noor])
      .match(/^(DTSTART|DTEND|SUMMARY).*/gm)
      ?.slice(-6),
  ).toEqual([
    'DTSTART:20261020T060000Z',
    'DTEND:20261020T150000Z',
    'SUMMARY:Opvang Noor',
    'DTSTART:20261027T070000Z',
    'DTEND:20261027T160000Z',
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
    octoberFile([eventOn(date, { id: 'ggd', times: { start: '09:00', end: '10:00' } })], nowMs).match(
      /^UID:.+/m,
    )?.[0];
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
