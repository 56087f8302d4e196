import { aChild, anEntry, bookAll, booksWith } from '../../packages/core/src/hours/testing/care-records';
import { anExpense, anIncome } from '../../packages/core/src/money/testing/bookings';
import { expect, test } from '../support/browser';

const NOW = '2027-01-06T10:00:00+01:00';
const december = [aChild({ bureau: 'De Zon' }), anEntry('2026-12-07 08:00-12:00')];

test('hours whose payout she typed are not booked by default, and can be put away', async ({ open }) => {
  const payout = anIncome({ date: '2027-01-05', amountCents: 3000, counterparty: 'De Zon' });
  const app = await open({ now: NOW, records: [...december, payout] });
  await app.tap('Uren als inkomsten boeken');
  await app.see('al € 30,00 aan opvang', 'Kies een maand');
  await app.tap('Dat is de betaling van deze uren');
  await app.see('Geen uren meer te boeken in 2026');
  await app.tap('Terug');
  await app.see('Nu opzijzetten');
  await app.seeNo('Uren als inkomsten boeken');
});

test('typing December’s payout in January marks its income as received and adds nothing', async ({
  open,
}) => {
  const app = await open({ now: NOW, records: [...december, ...bookAll(booksWith(...december))] });
  await app.goto('/money/income');
  await app.fill('Bedrag', '29');
  await app.see('Is dit de betaling daarvan?');
  await app.fill('Bedrag', '30');
  await app.see('Dit is de betaling van geboekte uren Opvang december 2026, Emma');
  await app.tap('Opslaan');
  await app.see('Opgeslagen in 2026');
  const isReceived = async () => (await app.account.records('income')).some(({ expected }) => !expected);
  await app.until(isReceived, 'the server to hold a received income');
  expect(await app.account.records('income')).toMatchObject([{ date: '2026-12-07', amountCents: 3000 }]);
});

test('an invoice for hours whose payment she has booked adds no second income', async ({ open }) => {
  const paid = anIncome({ date: '2027-01-05', amountCents: 3000, counterparty: 'Jansen' });
  const records = [aChild({ parentName: 'Jansen' }), anEntry('2026-12-07 08:00-12:00'), paid];
  const app = await open({ now: NOW, records });
  await app.tap('Meer', 'Urenoverzichten en facturen', 'Factuur maken');
  await app.see('Je hebt al € 30,00 aan opvang geboekt');
  await app.fill('Adres van de ouders', 'Kerkstraat 2');
  await app.fill('Je naam', 'Anna');
  await app.fill('Je adres', 'Dorpsstraat 1');
  await app.fill('Je rekeningnummer (IBAN)', 'NL91 ABNA 0417 1643 00');
  await app.tap('Factuur maken');
  await app.until(
    async () => (await app.account.records('invoice')).length > 0,
    'the server to hold the invoice',
  );
  expect(await app.account.records('income')).toMatchObject([{ id: paid.id }]);
});

test('typing a cost that she has booked already says so', async ({ open }) => {
  const app = await open({ now: NOW, records: [anExpense({ date: '2027-01-04', counterparty: 'Hema' })] });
  await app.goto('/money/expense');
  await app.fill('Bedrag', '12,50');
  await app.see('Op 4 januari 2027 heb je al € 12,50 geboekt: Hema');
  await app.fill('Bedrag', '12,51');
  await app.seeNo('heb je al');
});
