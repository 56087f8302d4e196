import { expect, scenario } from '../support/scenario';

scenario('check 1: a fresh account shows zeros and a way to add to each', { isNew: true }, async (app) => {
  await app.fill('Je uurtarief', '7,50');
  await app.tap('Verder', 'Aan de slag');

  await app.see(
    'Opvanguren 0 u Voeg je eerste kind toe',
    'Inkomsten € 0,00 Voeg je eerste inkomsten toe',
    'Kosten € 0,00 Voeg je eerste kosten toe',
    'Kilometers 0,0 km Voeg je eerste rit toe',
    'Winst € 0,00',
  );
});

scenario('from signing in, her first hours take three fields and six taps', { isNew: true }, async (app) => {
  await app.fill('Je uurtarief', '7,50');
  await app.tap('Verder', 'Aan de slag', 'Kind toevoegen');
  await app.see('Geboortedatum');
  await app.fill('Naam', 'Emma');
  await app.fill('Geboortedatum', '4-5-2023');
  await app.tap('Opslaan', 'Uren toevoegen');
  await app.see('Eindigt de volgende dag');
  await app.tap('Opslaan');
  await app.see('Opvanguren 9 u', 'Zodra je inkomsten boekt');
});

scenario(
  'Setup names a wrong value beside its field and keeps what she typed',
  { isNew: true },
  async (app) => {
    await app.fill('Je naam', 'Şule');
    await app.fill('Je uurtarief', '7,505');
    await app.tap('Verder');
    await app.see('Je uurtarief € Er staan te veel cijfers achter de komma');
    expect(await app.valueOf('Je uurtarief')).toBe('7,505');

    await app.fill('Je uurtarief', '€ 7.5');
    await app.tap('Verder', 'Ik ben ondernemer', 'Ik ben starter');
    await app.fill('Loon uit een baan', '12.500,-');
    await app.tap('Terug');
    expect(await app.valueOf('Je naam')).toBe('Şule');
    await app.tap('Verder', 'Aan de slag');

    await app.until(async () => (await app.account.records('profile')).length > 0, 'the profile to sync');
    expect(await app.account.records('profile')).toMatchObject([
      { displayName: 'Şule', defaultRateCents: 750, taxYear: 2026 },
    ]);
    expect(await app.account.records('situation')).toContainEqual(
      expect.objectContaining({ year: 2026, status: 'entrepreneur', isStarter: true, wagesCents: 1_250_000 }),
    );
  },
);
