import { aChild, anEntry } from '../../packages/core/src/hours/testing/care-records';
import { expect, test } from '../support/browser';

const emma = aChild();

test('a child with hours is archived instead of deleted, and one without is deleted', async ({ open }) => {
  const noor = aChild({ id: 'noor', name: 'Noor' });
  const app = await open({ records: [emma, noor, anEntry('2024-03-04 08:00-12:00')] });
  await app.tap('Meer', 'Kinderen', 'Emma', 'Verwijderen');
  await app.see('Emma heeft uren en kan daarom niet worden verwijderd');
  await app.tap('Archiveren');
  await app.see('Emma Gearchiveerd');
  await app.expectAccessible();

  await app.tap('Noor', 'Verwijderen');
  await app.see('Noor is verwijderd');
  await expect.poll(() => app.account.records('child')).toMatchObject([{ name: 'Emma', archived: true }]);
});

test('a new rate leaves earlier hours alone', async ({ open }) => {
  const records = [emma, anEntry('2026-06-15 08:00-12:00'), anEntry('2026-06-17 08:00-12:00')];
  const app = await open({ records });
  await app.tap('Uren', 'Meer over uren', 'Kinderen en roosters', 'Emma');
  await app.fill('Uurtarief', '8');
  await app.fill('Nieuw tarief geldt vanaf', '16-6');
  await app.expectAccessible();
  await app.tap('Opslaan');
  await app.see('Emma is opgeslagen');
  await app.tap('Terug');
  await app.see('Maandag 15 juni Emma € 30,00', 'Woensdag 17 juni Emma € 32,00');
});

test('a schedule with odd and even weeks fills the weeks, and outlives saving the child', async ({
  open,
}) => {
  const app = await open({ records: [emma] });
  await app.tap('Uren', 'Meer over uren', 'Kinderen en roosters', 'Emma', 'Weekrooster', 'Di');
  await app.fill('Tot', '7');
  await app.tap('Opslaan');
  await app.see('Het einde moet na het begin liggen.');
  await app.fill('Tot', '15');
  await app.tap('Do', 'Even en oneven weken verschillen', 'Even');
  await app.expectAccessible();
  await app.tap('Opslaan');
  await app.see('Weekrooster di, do');
  await app.fill('Naam', 'Emmy');
  await app.tap('Opslaan');
  await app.see('Emmy is opgeslagen');

  await app.tap('Terug');
  await app.see('Week 25', 'Donderdag 18 juni Emmy 08:00–15:00 Gepland');
  await app.seeNo('Dinsdag');
  await app.tap('Volgende week');
  await app.see('Dinsdag 23 juni Emmy 08:00–15:00 Gepland');
});

test('fixed monthly hours are paid as one amount, with the surcharge on top', async ({ open }) => {
  const app = await open({
    records: [emma, anEntry('2026-06-15 08:00-20:00'), anEntry('2026-06-16 08:00-12:00')],
  });
  await app.tap(
    'Uren',
    'Meer over uren',
    'Kinderen en roosters',
    'Emma',
    'Contract',
    'Vaste uren per maand',
    'Toeslag buiten',
  );
  await app.fill('Uren per maand', '100');
  await app.fill('Toeslag per uur', '2,50');
  await app.expectAccessible();
  await app.tap('Opslaan');
  await app.see('Contract Vaste uren per maand');

  await app.goto('/hours');
  await app.see('Maandag 15 juni Emma € 5,00', 'Dinsdag 16 juni Emma Vaste uren');
  await app.tap('Meer over uren', 'Uren als inkomsten boeken');
  await app.see('Emma € 755,00 100 u vaste uren');
});
