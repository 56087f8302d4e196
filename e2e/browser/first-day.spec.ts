import { expect, test } from '../support/browser';

test('a first day: her books, offline too, on a second browser and after a restart', async ({
  open,
  server,
}) => {
  const app = await open({ isNew: true, now: '2026-12-31T10:00:00+01:00' });
  await app.fill('Je uurtarief', '7,50');
  await app.tap('Verder', 'Aan de slag', 'Voeg je eerste kind toe');
  await app.fill('Naam', 'Emma');
  await app.fill('Geboortedatum', '4 mei 2023');
  await app.tap('Opslaan', 'Voeg je eerste uren toe');
  await app.fill('Van', '8');
  await app.fill('Tot', '13.30');
  await app.tap('Opslaan', 'Voeg je eerste inkomsten toe');
  await app.fill('Bedrag', '12200');
  await app.tap('Opslaan', 'Voeg je eerste kosten toe');
  await app.fill('Bedrag', '143,75');
  await app.tap('Opslaan', 'Voeg je eerste rit toe');
  await app.fill('Naar', 'Kinderboerderij');
  await app.fill('Enkele reis', '12,5');
  if (!(await app.page.getByRole('switch', { name: 'Heen en terug' }).isChecked()))
    await app.tap('Heen en terug');
  await app.tap('Opslaan');
  await app.see('Winst € 12.050,00');

  await app.setOnline(false);
  await app.page.reload();
  await app.tap('Kosten toevoegen');
  await app.fill('Bedrag', '50');
  await app.tap('Opslaan');
  // Other work of €12,000 costs €750 in income tax and Zvw in 2026.
  const figures = [
    'Opvanguren 5 u 30',
    'Kosten € 193,75',
    'Kilometers 25,0 km € 6,25 aftrek',
    'Winst € 12.000,00',
    '€ 750',
  ];
  await app.see(...figures);
  await expect(app.page.getByRole('button', { name: 'Wacht op versturen' })).toBeVisible();

  await app.setOnline(true);
  await expect(app.page.getByRole('button', { name: 'Alles is opgeslagen' })).toBeVisible();
  const sameDay = { account: app.account, now: '2026-12-31T11:00:00+01:00' };
  await (await open(sameDay)).see(...figures);

  await server.restart();
  await (await open(sameDay)).see(...figures);
});
