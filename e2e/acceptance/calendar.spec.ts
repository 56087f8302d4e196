import { aChild } from '../../packages/core/src/hours/testing/care-records';
import { expect, scenario } from '../support/scenario';

const slots = [{ weekday: 2, weeks: 'every', start: '08:00', end: '17:00' }] as const;
const noor = aChild({ name: 'Noor', rateCents: 750, schedules: [{ from: '2026-06-15', slots: [...slots] }] });

scenario('an appointment shows on the dashboard among the tax dates and holidays', {}, async (app) => {
  await app.see('Binnenkort Laatste dag voor aangifte 2025 met uitstel');
  await app.tap('Voeg je eerste afspraak toe', 'Opslaan');
  await app.see('Omschrijving Vul dit in.');
  await app.fill('Omschrijving', 'GGD-inspectie');
  await app.fill('Datum', '16-6');
  await app.tap('Opslaan');

  await app.see(/GGD-inspectie Morgen · 09:00–10:00 Laatste dag .* Eerste kerstdag/);
  await app.tap('GGD-inspectie');
  await app.see('Dinsdag 16 juni GGD-inspectie 09:00–10:00');
  await app.tap('GGD-inspectie', 'Verwijderen');
  await app.see('Er staat niets gepland');
  await app.tap('Ongedaan maken');
  await app.see('Dinsdag 16 juni GGD-inspectie');
});

scenario('a care event becomes an hour entry once', { records: [noor] }, async (app) => {
  await app.tap('Agenda', 'Zet iets in je agenda', 'Opvang', 'Noor');
  await app.fill('Van', '8');
  await app.fill('Tot', '13.30');
  await app.tap('Opslaan', 'Boek uren: Opvang Noor');

  await app.see('Opvang Noor 08:00–13:30 · uren geboekt');
  await app.seeNo('Boek uren');
  await app.until(async () => (await app.account.records('hourEntry')).length > 0, 'the entry to sync');
  expect(await app.account.records('hourEntry')).toMatchObject([{ minutes: 330, amountCents: 4125 }]);
});

scenario('the schedule fills the calendar, and a holiday clears it', { records: [noor] }, async (app) => {
  await app.tap('Agenda', 'Dinsdag 23 juni');
  await app.see('Dinsdag 23 juni Opvang Noor 08:00–17:00');
  await app.tap('Zet iets in je agenda', 'Vakantie', 'Meerdere dagen');
  await app.fill('Laatste dag', '3-7');
  await app.tap('Opslaan', 'Dinsdag 30 juni');

  await app.see('Dinsdag 30 juni Vakantie Hele dag · t/m 3 jul');
  await app.seeNo('Opvang Noor');
  await app.tap('Volgende maand', 'Dinsdag 7 juli');
  await app.see('Dinsdag 7 juli Opvang Noor');
});
