import { rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { photograph } from '../../apps/server/src/receipt-reading/testing/photograph';
import { aPdf } from '../../apps/server/src/uploads/testing/files';
import { anExpense } from '../../packages/core/src/money/testing/bookings';
import { chromiumOptions } from '../../scripts/chromium';
import { expect, test } from '../support/browser';
import { chooseFile, shownPicture } from '../support/receipts';

const RECEIPT = [
  'Kruidvat',
  'Winkelcentrum Noord 8',
  '',
  'Luiers maat 4\t11,99',
  'Billendoekjes\t2,49',
  '',
  'Totaal\t14,48',
  'Contant\t20,00',
  'Wisselgeld\t5,52',
  '',
  'Datum 12-06-2026 16:20',
  'Bedankt voor uw bezoek',
];
const SCENE = {
  font: 2,
  table: '#3b2a1c',
  inkGrey: 50,
  tiltDegrees: 4,
  quarterTurns: 0,
  zoomPct: 125,
  shadowPct: 30,
  blurTenths: 8,
} as const;
const WITH_CAMERA = { device: { permissions: ['camera'] } };

// Chromium's fake camera films this file.
const film = join(tmpdir(), `childminder-camera-${process.pid}.mjpeg`);
const { args = [], ...options } = chromiumOptions();
test.use({
  launchOptions: {
    ...options,
    args: [...args, `--use-file-for-fake-video-capture=${film}`, '--deny-permission-prompts'],
  },
});
test.beforeAll(async () => writeFileSync(film, await photograph(RECEIPT, SCENE)));
test.afterAll(() => rmSync(film));

test('check 6: a receipt taken offline is pending, survives a restart and is uploaded on reconnecting', async ({
  open,
}) => {
  const app = await open(WITH_CAMERA);
  await app.setOnline(false);
  await app.tap('Bon', 'Maak de foto');
  await app.see('Wacht op uploaden', 'De bon staat op dit apparaat');
  await app.page.reload();
  await app.see('Wacht op uploaden');
  await app.fill('Bedrag', '9,99');
  await app.fill('Datum', '01-06-2026');

  await app.setOnline(true);
  await app.see('Geüpload', 'Van de bon gelezen');
  // The proposal fills in only what she left open.
  expect([await app.valueOf('Bedrag'), await app.valueOf('Datum'), await app.valueOf('Winkel')]).toEqual([
    '9,99',
    '01-06-2026',
    'Kruidvat',
  ]);
});

test('check 7: without the camera she is offered the file picker and told about Settings', async ({
  open,
}) => {
  const app = await open();
  await app.tap('Bon');
  await app.see('De app mag je camera niet gebruiken. Sta dat toe bij de Instellingen');
  await app.expectAccessible();
  await chooseFile(app, await aPdf());
  await app.see('Geüpload');
});

test('a photographed receipt is a booked cost in three taps', async ({ open }) => {
  const earlier = anExpense({ counterparty: 'KRUIDVAT 7731', categoryId: 'toys', businessSharePct: 50 });
  const app = await open({ ...WITH_CAMERA, records: [earlier] });
  await app.tap('Bon', 'Maak de foto');
  await app.see('Van de bon gelezen', '50% als zakelijk');
  await app.expectAccessible();
  await app.tap('Boek als kosten');
  await app.see('€ 14,48 geboekt als kosten');
  expect(app.taps).toBe(3);

  await expect.poll(() => app.account.records('expense')).toHaveLength(2);
  const booked = (await app.account.records('expense')).find(({ id }) => id !== earlier.id);
  expect(booked).toMatchObject({
    date: '2026-06-12',
    amountCents: 1448,
    counterparty: 'Kruidvat',
    categoryId: 'toys',
    businessSharePct: 50,
  });
  expect(await app.account.records('receipt')).toMatchObject([{ linkedId: booked.id, date: '2026-06-12' }]);
});

test('the receipt of a cost that is booked already is linked to it, not booked twice', async ({ open }) => {
  const fromBank = anExpense({ counterparty: 'Kruidvat', amountCents: 1448, date: '2026-06-15' });
  const app = await open({ records: [fromBank] });
  await app.visit('/receipts/new');
  await chooseFile(app, await aPdf([RECEIPT]));
  await app.see('Dit bedrag staat al bij je kosten');
  await app.tap('Koppelen');

  await expect.poll(() => app.account.records('receipt')).toMatchObject([{ linkedId: fromBank.id }]);
  expect(await app.account.records('expense')).toHaveLength(1);
});

test('a cost takes a receipt in its form; deleting the cost asks, and leaves the receipt for another', async ({
  open,
}) => {
  const app = await open({ records: [anExpense({ counterparty: 'Etos', date: '2026-06-02' })] });
  await app.goto('/money/expense');
  await app.fill('Bedrag', '20');
  await app.fill('Winkel of leverancier', 'HEMA');
  await app.tap('Bon toevoegen');
  await chooseFile(app, await aPdf([RECEIPT], 'geheim'));
  await app.see('Deze PDF heeft een wachtwoord');
  await chooseFile(app, await aPdf());
  await app.see('Bon bekijken');
  await app.tap('Opslaan', 'Meer', 'Bonnen');
  await app.see('Juni 2026 HEMA € 20,00');

  await app.tap('HEMA');
  await app.see('Hoort bij HEMA');
  await app.tap('HEMA');
  await app.see('Nog een bon toevoegen');
  await app.tap('Verwijderen');
  await app.see('De bon blijft bewaard');
  await app.tap('Verwijderen');
  await app.see('Boek als kosten');
  await app.tap('Terug');
  await app.see('Nog niet geboekt HEMA € 20,00');

  await app.tap('Terug', 'Geld', 'Kosten', 'Etos', 'Bon toevoegen', 'HEMA', 'Opslaan');
  const [etos] = await app.account
    .records('expense')
    .then((all) => all.filter(({ counterparty }) => counterparty === 'Etos'));
  await expect
    .poll(() => app.account.records('receipt'))
    .toMatchObject([{ linkedId: etos.id, date: '2026-06-02' }]);
});

test('a second device fetches a PDF when she opens it, and then shows all pages offline, with zoom', async ({
  open,
}) => {
  const phone = await open();
  await phone.visit('/receipts/new');
  await chooseFile(phone, await aPdf([RECEIPT, ['Achterkant']]));
  await phone.see('Geüpload');
  await expect.poll(() => phone.account.records('receipt')).toHaveLength(1);

  const laptop = await open({ account: phone.account });
  await laptop.setOnline(false);
  await laptop.tap('Meer', 'Bonnen', /^Bon 15 juni/);
  await laptop.see('Deze bon staat nog niet op dit apparaat');
  await laptop.setOnline(true);
  await laptop.tap('Opnieuw proberen');
  await laptop.see('Bon bekijken');

  await laptop.setOnline(false);
  await laptop.page.reload();
  await laptop.tap('Bon bekijken');
  expect((await shownPicture(laptop, 2)).length).toBeGreaterThan(0);
  await laptop.expectAccessible();
  await laptop.tap('Inzoomen');
  await expect
    .poll(async () => (await laptop.page.getByLabel('Bon, pagina 1').boundingBox())?.width)
    .toBe(780);
});

test('search finds a cost of an earlier year, and shows her change when she comes back', async ({ open }) => {
  const app = await open({
    records: [anExpense({ date: '2024-03-10', counterparty: 'HEMA', description: 'Crèchebed' }), anExpense()],
  });
  await app.tap('Meer', 'Zoeken');
  await app.fill('Zoek in al je jaren', 'creche maart');
  await app.see('1 gevonden HEMA € 12,50 Kosten · 10 maart 2024');
  await app.expectAccessible();
  await app.tap('HEMA');
  await app.fill('Bedrag', '13');
  await app.tap('Opslaan');
  await app.see('1 gevonden HEMA € 13,00');
  await app.fill('Zoek in al je jaren', 'wieg');
  await app.see('Niets gevonden');
});

test('deleting a receipt can be undone, with its file', async ({ open }) => {
  const app = await open();
  await app.setOnline(false);
  await app.visit('/receipts/new');
  await chooseFile(app, await aPdf());
  await app.see('Wacht op uploaden');
  await app.tap('Verwijderen', 'Ongedaan maken', '1 bon is nog niet geboekt');
  await app.setOnline(true);
  await app.see('Bon bekijken Geüpload');
});
