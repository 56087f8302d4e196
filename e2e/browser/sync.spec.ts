import { aChild, anEntry, bookAll, booksWith } from '../../packages/core/src/hours/testing/care-records';
import { anExpense } from '../../packages/core/src/money/testing/bookings';
import { expect, test } from '../support/browser';
import { BrowserDriver } from '../support/browser-driver';

const records = [anExpense({ id: 'hema', counterparty: 'Hema', description: 'Verf', amountCents: 1000 })];

async function change(app: BrowserDriver, label: string, text: string): Promise<void> {
  await app.tap('Geld', 'Kosten', 'Hema');
  await app.fill(label, text);
  await app.tap('Opslaan');
  await app.see('Kosten opgeslagen');
}

async function anotherTab(app: BrowserDriver): Promise<BrowserDriver> {
  const tab = new BrowserDriver(app.account, await app.page.context().newPage());
  await tab.goto('/');
  return tab;
}

test('two amounts for one expense reach both browsers, and one tap settles it for both', async ({ open }) => {
  const phone = await open({ records });
  const laptop = await open({ account: phone.account });
  await laptop.setOnline(false);
  await change(phone, 'Bedrag', '12');
  await change(laptop, 'Bedrag', '15');
  await laptop.tap('Overzicht', 'Wacht op versturen');
  await expect.poll(() => phone.account.records('expense')).toMatchObject([{ amountCents: 1200 }]);

  await laptop.setOnline(true);
  await laptop.see('Telt nu mee Bedrag € 12,00', 'Andere versie Bedrag € 15,00');
  await laptop.expectAccessible();
  await phone.tap('Overzicht', 'Aandacht nodig', 'Deze houden: Andere versie');
  await laptop.see('Alles is opgeslagen');
  await laptop.tap('Terug', 'Geld', 'Kosten');
  await laptop.see('Hema € 15,00');
});

test('hours that an income lists but that are gone come back with one tap', async ({ open }) => {
  const entry = anEntry('2026-03-02 09:00-12:00');
  const app = await open({ records: [aChild(), ...bookAll(booksWith(aChild(), entry))] });
  await app.tap('Aandacht nodig');
  await app.see('Uren in deze inkomsten zijn op een andere plek verwijderd.');
  await app.tap('Uren terugzetten');
  await expect.poll(() => app.account.records('hourEntry')).toMatchObject([entry]);
  await app.see('Alles is opgeslagen');
});

test('two tabs share their books offline, and an open form keeps what the other tab saved', async ({
  open,
}) => {
  const one = await open({ records });
  const other = await anotherTab(one);
  await other.tap('Geld', 'Kosten', 'Hema');
  await other.fill('Omschrijving', 'Slabbetjes');
  await one.setOnline(false);
  await change(one, 'Bedrag', '12');
  await other.tap('Opslaan');
  for (const tab of [one, other]) await tab.see('Hema € 12,00');
  await one.tap('Hema');
  expect(await one.valueOf('Omschrijving')).toBe('Slabbetjes');

  await one.setOnline(true);
  await expect
    .poll(() => one.account.records('expense'))
    .toMatchObject([{ amountCents: 1200, description: 'Slabbetjes' }]);
  await other.tap('Overzicht', 'Alles is opgeslagen');
});

test('signing out in one tab signs the other out too', async ({ open }) => {
  const one = await open({ records });
  const other = await anotherTab(one);
  await other.see('Uren Geld Agenda');
  await one.tap('Meer', 'Uitloggen');
  await one.see('Uitloggen?');
  await one.tap('Uitloggen');
  await other.see('Stuur mij een code');
  await expect.poll(() => other.storedRowCount()).toBe(0);
});

test('a browser that is out of space says so, and goes on once there is room', async ({ open }) => {
  const app = await open({ records, signedOut: true });
  const devTools = await app.page.context().newCDPSession(app.page);
  const origin = app.account.server.url;
  // Chromium looks at the quota only now and then, so it is lowered before the database opens.
  await devTools.send('Storage.overrideQuotaForOrigin', { origin, quotaSize: 1 });
  await app.signIn();
  await app.see('Je apparaat is vol');

  await devTools.send('Storage.overrideQuotaForOrigin', { origin });
  await app.tap('Opnieuw proberen', 'Geld', 'Kosten');
  await app.see('Hema € 10,00');
});

test('a new device shows the year in view first, and a search waits for the older years', async ({
  open,
}) => {
  const old = anExpense({ id: 'old', date: '2019-05-01', counterparty: 'Blokker' });
  const app = await open({ records: [...records, old], signedOut: true });
  await app.page
    .context()
    .route('**/sync', (route) =>
      route.request().postDataJSON().year === undefined ? route.abort() : route.continue(),
    );
  await app.signIn();
  await app.tap('Geld', 'Kosten');
  await app.see('Hema € 10,00');
  await app.tap('Meer', 'Zoeken');
  await app.see('Opnieuw proberen');

  await app.page.context().unrouteAll();
  await app.tap('Opnieuw proberen');
  await app.fill('Zoek in al je jaren', 'Blokker');
  await app.see('1 gevonden Blokker');
});

test('a record from a newer app is left out, and she is asked to update', async ({ open }) => {
  const app = await open({ records });
  await app.page.context().route('**/sync', async (route) => {
    const reply = await (await route.fetch()).text();
    await route.fulfill({ contentType: 'application/json', body: reply.replace('image/jpeg', 'image/heic') });
  });
  await app.account.add([
    { id: 'new', kind: 'receipt', date: '2026-03-02', mimeType: 'image/jpeg', sizeBytes: 1 },
  ]);
  await change(app, 'Bedrag', '12');
  await app.tap('Overzicht', 'Aandacht nodig');
  await app.see('Werk de app bij');
  expect(await app.account.records('expense')).toMatchObject([{ amountCents: 1200 }]);
});

test('an address opens a record of a year that is not in view', async ({ open }) => {
  const app = await open({ records: [anExpense({ id: 'old', date: '2023-05-01', amountCents: 4321 })] });
  await app.goto('/money/expense?id=old');
  expect(await app.valueOf('Bedrag')).toBe('43,21');
});
