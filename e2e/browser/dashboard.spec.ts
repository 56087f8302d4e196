import { aChild, anEntry, bookAll, booksWith } from '../../packages/core/src/hours/testing/care-records';
import { anExpense, anIncome } from '../../packages/core/src/money/testing/bookings';
import { expect, test } from '../support/browser';

test('the dashboard charts the months of the year in her profile, and switching moves no record', async ({
  open,
}) => {
  const bookings = [
    anIncome({ date: '2026-03-31', amountCents: 120_000 }),
    anExpense({ date: '2026-03-10', amountCents: 20_000 }),
    anIncome({ date: '2025-12-31', amountCents: 50_000 }),
  ];
  const app = await open({ records: bookings });
  const chart = app.page.getByRole('img', { name: 'Per maand' });
  await app.see('Winst € 1.000,00');
  await app.seeNo('Voeg je eerste rit toe');
  await expect(chart).toHaveAccessibleName(/^Per maand\. maart: Inkomsten €\s1\.200, Kosten €\s200$/);

  await app.tap('Meer', 'Profiel', 'Belastingjaar', '2025');
  await app.fill('E-mail boekhouder (niet verplicht)', 'boekhouder@example.nl');
  await app.tap('Opslaan');
  await app.until(
    async () => (await app.account.records('profile'))[0].taxYear === 2025,
    'the profile to sync',
  );
  await app.goto('/');
  await app.see('Winst € 500,00');
  await expect(chart).toHaveAccessibleName(/^Per maand\. december: Inkomsten €\s500, Kosten €\s0$/);

  expect(await app.account.records('profile')).toMatchObject([{ accountantEmail: 'boekhouder@example.nl' }]);
  expect([...(await app.account.records('income')), ...(await app.account.records('expense'))]).toEqual(
    expect.arrayContaining(bookings),
  );
});

test('the dashboard is first drawn without loading the form schemas', async ({ open }) => {
  const incomesWithoutTheirHours = bookAll(booksWith(aChild(), anEntry('2026-03-02 09:00-12:00')));
  const app = await open({ records: [aChild(), ...incomesWithoutTheirHours] });
  await app.see('Aandacht nodig');
  // Zod leaves this global behind when it loads.
  await app.page.addInitScript(`new MutationObserver(() => {
    if (document.querySelector('[role=tablist]')) globalThis.hadSchemas ??= '__zod_globalRegistry' in globalThis;
  }).observe(document, { subtree: true, childList: true })`);
  await app.goto('/');
  await app.tap('Kosten toevoegen');
  await app.see('Bedrag');
  expect(await app.page.evaluate(`[hadSchemas, '__zod_globalRegistry' in globalThis]`)).toEqual([
    false,
    true,
  ]);
});
