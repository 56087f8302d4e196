import { aChild, anEntry } from '../../packages/core/src/hours/testing/care-records';
import type { Driver } from '../support/driver';
import { expect, scenario } from '../support/scenario';

const emma = aChild({ bureau: 'Roodkapje' });

async function typeTimes(app: Driver, start: string, end: string) {
  await app.see('Eindigt de volgende dag');
  await app.fill('Van', start);
  await app.fill('Tot', end);
}

scenario('check 2: 08:00–13:30 at €7.50 is 330 minutes and €41.25', {}, async (app) => {
  await app.tap('Uren', 'Kind toevoegen');
  await app.see('Geboortedatum');
  await app.fill('Naam', 'Emma');
  await app.fill('Geboortedatum', '4-5-2023');
  expect(await app.valueOf('Uurtarief')).toBe('7,50');
  await app.tap('Opslaan', 'Uren toevoegen');

  await typeTimes(app, '8', '13.30');
  await app.see('5 u 30 (330 min) € 41,25');
  await app.tap('Opslaan');
  await app.see('Maandag 15 juni Emma € 41,25 08:00–13:30 · 5 u 30 (330 min)');
});

scenario(
  'check 3: hours that overlap are refused, and she keeps what she typed',
  { records: [emma, anEntry('2026-06-15 09:00-12:00')] },
  async (app) => {
    await app.tap('Uren', 'Uren toevoegen');
    await typeTimes(app, '11:00', '14:00');
    await app.tap('Opslaan');
    await app.see('Dit overlapt met de uren van Emma op 15 jun, 09:00–12:00.');
    expect(await app.valueOf('Tot')).toBe('14:00');

    await app.fill('Van', '12:00');
    await app.tap('Opslaan');
    await app.see('Totaal € 37,50 5 u opvang');
  },
);

scenario(
  'check 4: four entries in March become one income and are locked',
  {
    now: '2026-04-01T10:00:00+02:00',
    records: [emma, ...['09', '16', '23', '30'].map((day) => anEntry(`2026-03-${day} 08:00-13:30`))],
  },
  async (app) => {
    await app.tap('Uren', 'Meer over uren', 'Uren als inkomsten boeken');
    await app.see('Maart 2026 Emma € 165,00 22 u opvang');
    await app.tap('Boek € 165,00');
    await app.see('Maandag 30 maart Emma € 41,25 08:00–13:30 · 5 u 30 (330 min) Vergrendeld');

    await app.tap('Emma');
    await app.see('als inkomsten geboekt en daarom vergrendeld');
    await app.seeNo('Opslaan');
    await app.until(async () => (await app.account.records('income')).length > 0, 'the income to sync');
    expect(await app.account.records('income')).toMatchObject([
      { amountCents: 16_500, counterparty: 'Roodkapje' },
    ]);
  },
);
