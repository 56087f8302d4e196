import { eventOn, noor } from '../../packages/core/src/calendar/testing/events';
import { expect, test } from '../support/browser';
import { downloadBy } from '../support/downloads';

const records = [
  noor,
  eventOn('2026-12-30', { type: 'holiday', title: 'Oud en nieuw', endDate: '2027-01-05' }),
];

test('a holiday across the new year shows in both years, and the day survives a reload', async ({ open }) => {
  const app = await open({
    now: '2026-12-30T10:00:00+01:00',
    records,
    device: { timezoneId: 'Pacific/Auckland' },
  });
  await app.see('Binnenkort Oud en nieuw Vandaag Nieuwjaarsdag');
  await app.tap('Agenda');
  await app.see('Woensdag 30 december Oud en nieuw');
  await app.expectAccessible();

  await app.tap('Volgende maand', 'Dinsdag 5 januari');
  await app.page.reload();
  await app.see('Januari 2027', 'Dinsdag 5 januari Oud en nieuw Hele dag');
  await app.seeNo('Opvang Noor');
  await app.tap('Oud en nieuw');
  await app.see('Wie is er vrij?');
  await app.expectAccessible();
});

test('the calendar follows an event to its day, and the year leaves as an .ics file', async ({ open }) => {
  const app = await open({ records });
  await app.tap('Agenda', 'Zet iets in je agenda', 'Deadline', 'Hele dag');
  await app.fill('Omschrijving', 'VOG; nieuw, digitaal');
  await app.fill('Datum', '1 sep');
  await app.tap('Opslaan');
  await app.see('Dinsdag 1 september VOG; nieuw, digitaal Hele dag');

  const { name, bytes } = await downloadBy(app, () => app.tap('Zet 2026 in een andere agenda'));
  const file = Buffer.from(bytes).toString();
  expect(name).toBe('Agenda-2026.ics');
  expect(file).toContain('DTEND;VALUE=DATE:20260902\r\nSUMMARY:VOG\\; nieuw\\, digitaal\r\n');
  expect(file).toContain('SUMMARY:Opvang Noor');
});
