import { existsSync, readFileSync } from 'node:fs';
import { formatCents } from '../../packages/core/src/amounts';
import { aPayment, camt053, ingCsv } from '../../packages/core/src/bank/testing/bank-files';
import { aChild, anEntry } from '../../packages/core/src/hours/testing/care-records';
import { aWorkbook } from '../../packages/core/src/import-files/testing/workbook';
import { anExpense } from '../../packages/core/src/money/testing/bookings';
import { expect, test } from '../support/browser';
import type { BrowserDriver } from '../support/browser-driver';

async function chooseFile(app: BrowserDriver, content: string | Uint8Array) {
  await app.chooseFile('Bestand kiezen', content);
  app.taps = 0;
}

const monthOfPayments = (month: string) => [
  aPayment(`${month}-02`, -1995, 'Univé Schade N.V.', 'Aansprakelijkheid'),
  aPayment(`${month}-04`, -249, 'Kruidvat 7001 BEST'),
  aPayment(`${month}-04`, -249, 'Kruidvat 7001 BEST'),
  aPayment(`${month}-11`, -8000, 'Psycholoog Visser', 'Consult'),
];

test('a month’s bank file with known names is booked in two taps, offline, and private rows stay here', async ({
  open,
}) => {
  const hours = [aChild({ bureau: 'Roodkapje' }), anEntry('2026-04-09 08:00-13:30')];
  const app = await open({ records: [...hours, anExpense({ date: '2026-05-19', counterparty: 'Hema' })] });
  const sent: string[] = [];
  app.page.on('request', (request) => sent.push(request.postData() ?? ''));
  await app.setOnline(false);

  await app.tap('Geld', 'Bankbestand inlezen');
  await chooseFile(app, ingCsv(monthOfPayments('2026-04')));
  await app.see('Nieuwe namen', 'Klaar, niets boeken');
  await app.expectAccessible();
  await app.tap('Kruidvat', 'Luiers en doekjes', 'Univé', 'Verzekeringen', '3 betalingen boeken');
  await app.see('Nieuwe kosten: 3 € 24,93');
  await app.tap('Klaar', 'Bankbestand inlezen');

  const may = [
    ...monthOfPayments('2026-05'),
    aPayment('2026-05-08', 4125, 'GOB Roodkapje'),
    aPayment('2026-05-20', -1250, 'HEMA EV123'),
  ];
  await chooseFile(app, camt053([...monthOfPayments('2026-04'), ...may]));
  await app.see('3 regels staan al in je administratie', 'Hoort bij Opvang april 2026, Emma');
  await app.tap('5 betalingen boeken');
  await app.see('Nieuwe kosten: 3 € 24,93', 'Gekoppeld aan wat je al had: 2');
  await app.tap('Klaar');
  await app.see('Opvang april, Emma € 41,25 9 apr · Ontvangen');
  expect(app.taps).toBe(2);

  await app.setOnline(true);
  await expect.poll(() => app.account.records('expense')).toHaveLength(7);
  expect(await app.account.records('income')).toHaveLength(1);
  expect(sent.join()).toContain('Kruidvat');
  expect(sent.join()).not.toMatch(/visser|consult/i);
});

test('a bad bank file names its row, and a good one is undone as a whole, at once or later', async ({
  open,
}) => {
  const file = ingCsv(monthOfPayments('2026-04'));
  const app = await open();
  await app.tap('Geld', 'Bankbestand inlezen');
  await chooseFile(app, file.replace('20260411', '20260431'));
  await app.see('Regel 5: “20260431” is geen datum', 'Er is niets ingelezen.');

  await chooseFile(app, file);
  await app.tap('Kruidvat', 'Luiers en doekjes', '2 betalingen boeken');
  await expect.poll(() => app.account.records('expense')).toHaveLength(2);
  await app.tap('Alles ongedaan maken');
  await expect.poll(() => app.account.records('expense')).toEqual([]);

  await app.tap('2 betalingen boeken', 'Klaar', 'Kosten');
  await app.see('April € 4,98');

  const askToUndo = () => app.page.getByRole('button', { name: /2 boekingen/ }).click();
  await app.goto('/money/bank');
  await askToUndo();
  await app.tap('Alles ongedaan maken');
  await expect.poll(() => app.account.records('expense')).toEqual([]);
  await app.tap('Ongedaan maken');
  await expect.poll(() => app.account.records('expense')).toHaveLength(2);
  await askToUndo();
});

const SAMPLES = new URL('../../../shared/samples/bank/', import.meta.url);

test('real exports show the figures of their manifest', async ({ open }) => {
  test.skip(!existsSync(SAMPLES), 'needs ../shared');
  const app = await open();
  await app.tap('Geld');
  for (const { file, expected } of JSON.parse(readFileSync(new URL('manifest.json', SAMPLES), 'utf8'))) {
    await app.tap('Bankbestand inlezen');
    await chooseFile(app, readFileSync(new URL(file, SAMPLES)));
    await app.see(new RegExp(`\\b${expected.count} betaling`));
    if (expected.count > 0)
      await app.see(`betaling${expected.count === 1 ? '' : 'en'} ${formatCents(expected.sumCents, 'nl')}`);
    await app.tap('Terug');
  }
});

test('her workbook is previewed, she corrects a column, and a second import adds nothing', async ({
  open,
}) => {
  const workbook = aWorkbook({
    Blad1: [
      ['Mijn kosten'],
      ['Datum', 'Bij wie gekocht', 'Wat', 'Bedrag'],
      [{ serialDay: 46085 }, 'Hema', 'Verf', 12.5],
      [{ serialDay: 46086 }, 'Jumbo', 'Fruit', 7],
      ['Totaal', '', '', 19.5],
    ],
  });
  const app = await open();
  await app.tap('Geld', 'Kosten', 'Meer over geld', 'Eigen spreadsheet inlezen');
  await chooseFile(app, workbook);
  await app.see('Wat zijn deze bedragen?');
  await app.tap('Kosten', 'Kolommen', 'Naam', 'Bij wie gekocht', 'Kolommen');
  await app.see('Nieuwe kosten: 2 € 19,50 Hema, Verf € 12,50 4 maart 2026');
  await app.expectAccessible();
  await app.tap('2 regels inlezen', 'Klaar');
  await app.see('Maart € 19,50 Jumbo € 7,00');

  await app.tap('Meer over geld', 'Eigen spreadsheet inlezen');
  await chooseFile(app, workbook);
  await app.tap('Kosten');
  await app.see('2 regels staan al in je administratie');
});

test('a subtotal and a cost that she has already are left out of her sheet, unless she ticks them', async ({
  open,
}) => {
  const app = await open({ records: [anExpense({ date: '2026-03-06', counterparty: 'Hema' })] });
  await app.tap('Geld', 'Kosten', 'Meer over geld', 'Eigen spreadsheet inlezen');
  await chooseFile(
    app,
    'Datum;Winkel;Kosten\n4-3-2026;Hema;12,50\n5-3-2026;Jumbo;7\n31-3-2026;Totaal maart;19,50',
  );
  await app.see('Je hebt al: Hema, 6 maart 2026, € 12,50', 'Lijkt een optelling', '1 regel inlezen');
  await app.expectAccessible();
  await app.tap('Hema', '2 regels inlezen', 'Klaar');
  await app.see('Maart € 32,00');
});
