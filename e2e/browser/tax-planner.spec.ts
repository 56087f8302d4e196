import { makeTrip } from '@childminder/core/mileage';
import { tableFor } from '@childminder/core/tax';
import { anExpense, anIncome } from '../../packages/core/src/money/testing/bookings';
import { aSituation, FULL_TIME } from '../../packages/core/src/year-report/testing/reports';
import { profileFor } from '../support/account';
import { expect, test } from '../support/browser';

const fullTime = aSituation(2026, FULL_TIME);
const earned = (date: string, amountCents: number) => anIncome({ date, amountCents });

test('an even €40,000 advises €1,464.60 at the end of March, less what she records', async ({ open }) => {
  const quarter = [
    earned('2026-01-31', 333_333),
    earned('2026-02-28', 333_333),
    earned('2026-03-31', 333_334),
  ];
  const app = await open({ now: '2026-03-31T19:00:00+02:00', records: [fullTime, ...quarter] });
  await app.see('€ 1.465 Daarna ongeveer € 488 per maand', 'Geschatte belasting dit jaar: € 5.326');
  await app.tap('Nu opzijzetten');
  await app.see('Aanbevolen reservering € 1.464,60', 'Winst € 10.000,00', 'Van de volgende € 100 € 61');
  await app.tap('Hele jaar');
  await app.see('Belastbaar inkomen € 33.872,40', 'Geschatte belasting € 5.326');
  await app.expectAccessible();

  await app.tap('Noteer wat je opzijzet', 'Opslaan');
  await app.see('Je bent bij', 'Al opzijgezet € 1.465,00');
  await app.tap('Bekijk of wijzig', 'Noteer wat je opzijzet', 'Opgenomen', 'Opslaan');
  await app.see('Bedrag € Vul dit in');
  await app.fill('Bedrag', '465');
  await app.tap('Opslaan');
  await app.see('Opgenomen −€ 465,00');
  await app.tap('Terug');
  await app.see('Aanbevolen reservering € 464,60');
});

test('on 6 January the forecast rests on last year until she overrules it', async ({ open }) => {
  const records = [
    aSituation(2025, FULL_TIME),
    earned('2025-06-30', 4_000_000),
    earned('2026-01-05', 40_000),
  ];
  const app = await open({ now: '2026-01-06T10:00:00+01:00', records });
  await app.tap('Nu opzijzetten');
  await app.see('Verwachte winst € 40.000 Op basis van vorig jaar', 'Aanbevolen reservering € 58,58');

  await app.tap('Verwachte winst');
  await app.fill('Winst over heel 2026', '28000');
  await app.tap('Opslaan');
  await app.see('Verwachte winst € 28.000 Je eigen schatting', 'Aanbevolen reservering € 17,83');

  await app.tap('Verwachte winst');
  await app.fill('Winst over heel 2026', '');
  await app.tap('Opslaan');
  await app.see('Verwachte winst € 40.000');
});

test('Tax points to trips that were saved before the mileage rate rose', async ({ open }) => {
  const journey = { date: '2026-02-02', from: 'Thuis', to: 'Bos', purpose: '', km: 100, returnTrip: false };
  const app = await open({ records: [fullTime, makeTrip('trip', journey, 23)] });
  await app.tap('Nu opzijzetten');
  await app.see('Niet al je ritten zijn berekend met € 0,25 per kilometer', 'Kilometers −€ 23,00');
  await app.tap('Naar je kilometers');
  await app.see('100,0 km');
});

test('changing 2027 leaves 2026 alone', async ({ open }) => {
  const records = [fullTime, earned('2026-06-30', 3_000_000), anExpense({ amountCents: 200_000 })];
  const app = await open({ now: '2027-01-06T10:00:00+01:00', records });
  await app.tap('Nu opzijzetten');
  await app.see('Zelfstandigenaftrek');
  await app.tap('Je situatie', 'Overig werk', 'Opslaan');
  await app.see('Je situatie Overig werk');

  await app.tap('Belastingjaar', '2026');
  await app.see('Je situatie Ondernemer', 'Geschatte belasting € 1.135', 'Aanbevolen reservering € 1.248,20');
});

test('in January the dashboard says what last year still needs, until she has set it aside', async ({
  open,
}) => {
  const records = [fullTime, earned('2026-06-30', 3_000_000), anExpense({ amountCents: 200_000 })];
  const app = await open({ now: '2027-01-06T10:00:00+01:00', records });
  await app.tap('Zet nog € 1.248 opzij voor 2026', 'Noteer wat je opzijzet', 'Opslaan');
  await app.see('Al opzijgezet € 1.248,00');
  await app.tap('Terug', 'Ga naar 2027');
  await app.see('Nu opzijzetten voor 2027');
  await app.seeNo('Zet nog');
});

test('a year without a table is assumed, until the server has one, which is then kept', async ({ open }) => {
  const records = [profileFor(2090), earned('2090-03-01', 1_000_000)];
  const app = await open({ records, device: { serviceWorkers: 'block' } });
  await app.see(
    `aangenomen tarieven: voor 2090 is er geen tabel, dus rekenen we met die van ${tableFor(2090).year}`,
  );

  const brackets = [{ upToCents: null, ratePct: 40 }];
  const json = {
    year: 2090,
    version: '1',
    provisional: true,
    brackets,
    deductions: [],
    mileageRateCents: 30,
  };
  await app.page.route('**/tax-params/2090', (route) => route.fulfill({ json }));
  await app.goto('/tax');
  await app.see('de tarieven van 2090 zijn voorlopig', 'Geschatte belasting € 4.000');

  await app.page.route('**/tax-params/2090', (route) => route.abort());
  await app.goto('/tax');
  await app.see('Geschatte belasting € 4.000');
  expect(await app.text()).not.toContain('aangenomen');
});

test('a loss is called a loss', async ({ open }) => {
  const app = await open({ records: [fullTime, anExpense({ amountCents: 30_000 })] });
  await app.see('Over € 300 verlies betaal je geen belasting');
});
