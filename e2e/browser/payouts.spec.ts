import { aChild, anEntry, bookAll, booksWith } from '../../packages/core/src/hours/testing/care-records';
import { anIncome } from '../../packages/core/src/money/testing/bookings';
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
