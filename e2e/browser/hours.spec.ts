import { aChild, anEntry } from '../../packages/core/src/hours/testing/care-records';
import { expect, test } from '../support/browser';

const emma = aChild();

test('a night over the clock change is two entries of real time, for two children at once', async ({
  open,
}) => {
  const app = await open({ records: [emma, aChild({ id: 'noor', name: 'Noor', rateCents: 600 })] });
  await app.tap('Uren', 'Uren toevoegen');
  await app.fill('Datum', '28-3');
  await app.fill('Van', '22:00');
  await app.fill('Tot', '04:00');
  await app.tap('Opslaan');
  await app.see('Het einde moet na het begin liggen.');

  await app.tap('Eindigt de volgende dag');
  await app.tap('Ook voor andere kinderen');
  await app.page.getByRole('checkbox', { name: 'Noor' }).click();
  await app.see('5 u (300 min) € 37,50', '5 u (300 min) € 30,00', 'gaat de klok een uur vooruit');
  await app.expectAccessible();
  await app.tap('Opslaan');
  await app.see(
    'Zaterdag 28 maart Emma € 15,00 22:00–24:00',
    'Zondag 29 maart Emma € 22,50 00:00–04:00 · 3 u',
  );
  await app.see('Totaal € 67,50');
  await app.expectAccessible();
});

test('week 52 is followed by 53 and 1, and last week is copied across New Year', async ({ open }) => {
  const records = [emma, anEntry('2026-12-21 08:00-12:00'), anEntry('2026-12-26 08:00-10:00')];
  const app = await open({ now: '2026-12-21T10:00:00+01:00', records });
  await app.tap('Uren');
  await app.see('Week 52');
  await app.tap('Volgende week');
  await app.see('Week 53 28 dec – 3 jan 2027');

  await app.tap('Vorige week kopiëren');
  await app.see('Je boekt 2 opvangmomenten, samen € 45,00.');
  await app.tap('Kopiëren');
  await app.see('Maandag 28 december Emma € 30,00 08:00–12:00', 'Zaterdag 2 januari Emma € 15,00');
  await app.tap('Vorige week kopiëren');
  await app.see('Er valt niets te kopiëren');
  await app.tap('Volgende week');
  await app.see('Week 1 4 jan');
});

test('the form proposes the day in Amsterdam and the times of last week', async ({ open }) => {
  const app = await open({
    now: '2026-12-31T23:30:00Z',
    records: [emma, anEntry('2026-12-18 09:15-14:45')],
    device: { timezoneId: 'America/Curacao' },
  });
  await app.tap('Uren', 'Uren toevoegen');
  await app.see('Eindigt de volgende dag');
  expect(await Promise.all(['Datum', 'Van', 'Tot'].map((label) => app.valueOf(label)))).toEqual([
    '01-01-2027',
    '09:15',
    '14:45',
  ]);
});

test('an entry is moved, deleted and brought back', async ({ open }) => {
  const app = await open({ records: [emma, anEntry('2026-06-15 08:00-12:00')] });
  await app.tap('Uren', 'Emma');
  await app.fill('Datum', '16-6');
  await app.tap('Opslaan');
  await app.see('Dinsdag 16 juni Emma € 30,00', 'Totaal € 30,00');
  await app.tap('Emma', 'Verwijderen');
  await app.see('Geen uren in deze week');
  await app.tap('Ongedaan maken');
  await app.see('Dinsdag 16 juni Emma € 30,00');
});

test('deleting the income unlocks its hours', async ({ open }) => {
  const app = await open({ records: [emma, anEntry('2026-06-15 08:00-12:00')] });
  await app.tap('Uren', 'Meer over uren', 'Uren als inkomsten boeken', 'Boek € 30,00');
  await app.see('Vergrendeld');
  await app.tap('Emma', 'Bekijk de inkomsten', 'Verwijderen');
  await app.see('Deze inkomsten verwijderen?');
  await app.tap('Verwijderen');
  await app.see('Uren wijzigen');
});
