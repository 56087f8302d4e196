import { strToU8, zipSync } from 'fflate';
import { hand } from '../../../../../e2e/support/phone/camera';
import { expect, scenario } from '../../../../../e2e/support/phone/scenario';
import { aPayment, camt053, ingCsv } from '../../../../../packages/core/src/bank/testing/bank-files';
import { aWorkbook } from '../../../../../packages/core/src/import-files/testing/workbook';

scenario('a ZIP with a Windows-1252 CSV and a CAMT.053 file is read on the phone', {}, async (app) => {
  const csv = Buffer.from(
    ingCsv([aPayment('2026-03-04', -1250, 'Crèchewinkel', 'Knutselspullen')]),
    'latin1',
  );
  const xml = strToU8(camt053([aPayment('2026-03-05', -800, 'Café Zoë')]));
  hand.picks = { name: 'bank.zip', bytes: zipSync({ 'a.csv': new Uint8Array(csv), 'b.xml': xml }) };

  await app.tap('Geld', 'Bankbestand inlezen', 'Bestand kiezen');
  await app.see('Café Zoë');
  await app.tap('Crèchewinkel', 'Speelgoed en knutselen', '1 betaling boeken');
  await app.until(async () => (await app.account.records('expense')).length > 0, 'the expense to sync');
  expect(await app.account.records('expense')).toMatchObject([
    { counterparty: 'Crèchewinkel', amountCents: 1250 },
  ]);
});

scenario(
  'a workbook too large to unzip without a Worker is read on the phone, past its cover',
  {},
  async (app) => {
    const notes = Array.from({ length: 3000 }, () => ['Lees dit eerst. '.repeat(12)]);
    const costs = [
      ['Datum', 'Bedrag'],
      [{ serialDay: 46085 }, 12.5],
    ];
    hand.picks = { name: 'kasboek.xlsx', bytes: aWorkbook({ Uitleg: notes, Kosten: costs }) };

    await app.tap('Geld', 'Meer over geld', 'Eigen spreadsheet inlezen', 'Bestand kiezen');
    await app.see('Nieuwe kosten: 1 € 12,50');
  },
);
