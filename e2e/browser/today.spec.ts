import type { Child } from '@childminder/core/records';
import { aChild, aContract, aSchedule } from '../../packages/core/src/hours/testing/care-records';
import { expect, test } from '../support/browser';

// The clock stands at Monday 15 June 2026, 10:00.
function fiveChildren(fields: Partial<Child> = {}): Child[] {
  return ['Emma', 'Noor', 'Sem', 'Lucas', 'Zoë'].map((name, index) =>
    aChild({
      id: `child-${index}`,
      name,
      parentName: index < 2 ? 'Sanne' : undefined,
      schedules: [aSchedule('2026-06-15', [1, 2, 4])],
      ...fields,
    }),
  );
}

test('a normal day with five children takes one tap from opening the app, and one to undo', async ({
  open,
}) => {
  const app = await open({ records: fiveChildren(), device: { viewport: { width: 360, height: 640 } } });
  await app.see('Emma 08:00–17:00', 'Zoë 08:00–17:00');
  await expect(app.page.getByRole('button', { name: 'Bevestig vandaag' })).toBeInViewport({ ratio: 1 });
  await app.expectAccessible();

  await app.tap('Bevestig vandaag');
  await expect
    .poll(() => app.account.records('hourEntry'))
    .toMatchObject(Array(5).fill({ date: '2026-06-15', amountCents: 6750 }));
  expect(app.taps).toBe(1);
  await app.seeNo('Bevestig vandaag');

  await app.tap('Ongedaan maken');
  await app.see('Bevestig vandaag');
  await expect.poll(() => app.account.records('hourEntry')).toEqual([]);
  await app.tap('Bevestig vandaag');
  await expect.poll(() => app.account.records('hourEntry')).toHaveLength(5);
});

test('arriving, being picked up, sick and absent take two taps each, also for siblings', async ({ open }) => {
  const app = await open({ records: fiveChildren({ contracts: [aContract({ paysSickDays: true })] }) });
  await app.tap('Emma', 'Nu gebracht, samen met Noor');
  await app.see(/Emma 10:0\d–17:00/, /Noor 10:0\d–17:00/);
  await app.tap('Sem', 'Nu opgehaald');
  await app.see(/Sem 08:00–10:0\d/);
  await app.tap('Lucas', 'Ziek');
  await app.see('Lucas Ziek');
  await app.tap('Zoë', 'Afwezig');
  await app.see('Zoë Afwezig');
  expect(app.taps).toBe(8);
  await app.seeNo('Bevestig vandaag');

  await app.tap('Uren');
  await app.see('Lucas € 67,50 08:00–17:00 · Ziek', 'Zoë € 0,00 08:00–17:00 · Afwezig');
});

test('a missed week is confirmed at once, also when it lies across New Year', async ({ open }) => {
  const records = fiveChildren({ schedules: [aSchedule('2026-12-28', [1, 4, 6])] });
  const app = await open({ now: '2027-01-04T09:00:00+01:00', records });
  await app.see('Week 53 15 opvangmomenten niet bevestigd');
  await app.tap('Bevestig week 53');
  await app.seeNo('Week 53');
  await expect.poll(async () => (await app.account.records('hourEntry')).length).toBe(15);
});

test('a missed week in which she did not work is settled at once too', async ({ open }) => {
  const app = await open({ records: fiveChildren({ schedules: [aSchedule('2026-06-08', [2])] }) });
  await app.tap('Week 24', 'Ik was die dagen vrij');
  await app.see('Emma € 0,00 08:00–17:00 · Zelf vrij', 'Totaal € 0,00 0 u opvang');
  await app.seeNo('Gepland');
});

test('two offline devices that confirm the same day book it once', async ({ open }) => {
  const one = await open({ records: fiveChildren() });
  const other = await open({ account: one.account });
  for (const app of [one, other]) {
    await app.setOnline(false);
    await app.tap('Bevestig vandaag');
    await app.see('5 opvangmomenten geboekt');
  }
  for (const app of [one, other]) {
    await app.setOnline(true);
    await expect(app.page.getByRole('button', { name: 'Alles is opgeslagen' })).toBeVisible();
  }
  expect(await one.account.records('hourEntry')).toHaveLength(5);
});

test('a group that is too large gets a warning, and is booked all the same', async ({ open }) => {
  const app = await open({ records: fiveChildren() });
  await app.see('Zoë');
  await app.seeNo('Volgens de wet');
  await app.tap('Meer', 'Kinderen', 'Groepsgrootte', 'Eigen kind toevoegen');
  await app.fill('Geboortedatum', '1-2-2024');
  await app.tap('Opslaan');
  await app.see('Geboren op 1 februari 2024');

  await app.goto('/');
  await app.see('Om 08:00 zijn er 6 kinderen jonger dan 4 jaar. Volgens de wet mogen dat er hooguit 5 zijn.');
  await app.tap('Bevestig vandaag');
  await app.see('5 opvangmomenten geboekt');
});
