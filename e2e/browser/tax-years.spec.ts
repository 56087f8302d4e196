import { monthsOf } from '@childminder/core/dates';
import { makeTrip } from '@childminder/core/mileage';
import type { AnyRecord } from '@childminder/core/records';
import { anExpense, anIncome } from '../../packages/core/src/money/testing/bookings';
import { test } from '../support/browser';
import type { BrowserDriver } from '../support/browser-driver';

// The expected figures do not come from the engine. They follow from the 2026 rates by the sums beside them.

const MONTHS = monthsOf(2026);

const paid = (month: string, euros: number) =>
  anIncome({ date: `${month}-25`, amountCents: euros * 100, counterparty: 'Gastouderbureau De Zon' });
const spent = (date: string, euros: number, fields = {}) =>
  anExpense({ date, amountCents: euros * 100, ...fields });
const drove = (date: string, km: number) =>
  makeTrip(`trip-${date}`, { date, from: 'Thuis', to: 'Speeltuin', purpose: '', km, returnTrip: true }, 25);

/** The rest of the year arrives from her other device, and she opens Tax in February. */
async function finishYear(app: BrowserDriver, kind: string, records: AnyRecord[]) {
  await app.until(async () => (await app.account.records(kind)).length > 0, `her ${kind} to sync`);
  await app.account.add(records);
  await app.page.clock.setSystemTime('2027-02-20T10:00:00+01:00');
  await app.goto('/tax');
}

async function closeAndOpenFilingSheet(app: BrowserDriver, statementTotal: string) {
  await app.goto('/closing');
  await app.tap('Jaaropgave invullen');
  await app.fill('Gastouderbureau', 'De Zon');
  await app.fill('Totaal over 2026', statementTotal);
  await app.tap('Opslaan');
  await app.see('De Zon Klopt met je administratie');
  await app.tap('2026 afsluiten', 'Afsluiten');
  await app.see('2026 Afgesloten');
  await app.tap('Aangifteblad');
}

test('a full-time entrepreneur with a cargo bike', async ({ open }) => {
  const month = (each: string) => [paid(each, 4000), spent(`${each}-10`, 200)];
  const app = await open({ now: '2026-03-31T19:00:00+02:00', records: MONTHS.slice(0, 3).flatMap(month) });
  await app.tap('Nu opzijzetten', 'Situatie invullen', 'Ik ben ondernemer', 'Ik werk minstens', 'Opslaan');
  await app.see('Verwachte winst € 45.600 Als het doorgaat zoals in januari t/m maart');
  await app.tap('Noteer wat je opzijzet');
  await app.fill('Bedrag', '2000');
  await app.tap('Opslaan');

  await finishYear(app, 'reserveEntry', [
    ...MONTHS.slice(3).flatMap(month),
    spent('2026-04-15', 4200, { description: 'Bakfiets', asset: { yearsOfUse: 5, residualCents: 84_000 } }),
    spent('2026-05-01', 600, { categoryId: 'phone', businessSharePct: 50 }),
    spent('2026-06-01', 300, { categoryId: 'insurance' }),
    spent('2026-12-18', 100, { categoryId: 'entertaining' }),
    drove('2026-09-09', 1000),
  ]);
  await app.see(
    'Aftrekbare kosten −€ 3.080,00', // 2,400 + 300 + 300 + 80
    'Afschrijving −€ 504,00', // (4,200 − 840) ÷ 5 × 9/12
    'Investeringsaftrek −€ 1.176,00', // 28% × 4,200
    'Winst € 42.740,00', // 48,000 − 3,080 − 500 − 504 − 1,176
    'Belastbaar inkomen € 36.264,42', // (42,740 − 1,200) × 87.3%
    'Inkomstenbelasting € 4.638', // 12,964.53 − 2,697.31 − 5,629.45
    'Geschatte belasting € 6.397', // plus 1,758.82 Zvw
    'Aanbevolen reservering € 5.036,25', // 6,396.59 × 1.10 − 2,000
  );

  await closeAndOpenFilingSheet(app, '48000');
  await app.see(
    'Winst uit onderneming 2026 € 42.740',
    'Netto-omzet € 48.000',
    'Afschrijvingen € 504 Auto- en transportkosten € 500 Verkoopkosten € 80 Andere kosten € 3.000 Totaal kosten € 4.084',
    'Investeringsaftrek (KIA) −€ 1.176',
    'Zelfstandigenaftrek −€ 1.200 MKB-winstvrijstelling −€ 5.276 Belastbare winst € 36.264',
    'Bakfiets',
    'Boekwaarde 31 december € 3.696',
  );
  await app.expectAccessible();
});

test('a small childminding income beside a job', async ({ open }) => {
  const month = (each: string) => [paid(each, 900), spent(`${each}-10`, 50)];
  const app = await open({ now: '2026-06-30T19:00:00+02:00', records: MONTHS.slice(0, 6).flatMap(month) });
  await app.tap('Nu opzijzetten', 'Situatie invullen');
  await app.fill('Loon uit een baan', '35000');
  await app.tap('Opslaan', 'Noteer wat je opzijzet', 'Inkomstenbelasting betaald');
  await app.fill('Bedrag', '1500');
  await app.tap('Opslaan');

  await finishYear(app, 'reserveEntry', [
    ...MONTHS.slice(6).flatMap(month),
    spent('2026-07-01', 180, { categoryId: 'phone' }),
    spent('2026-08-01', 12.5, { categoryId: 'public-transport' }),
    drove('2026-09-09', 15),
  ]);
  await app.see(
    'Winst € 10.000,00', // 10,800 − 600 − 180 − 12.50 − 7.50
    'Belastbaar inkomen € 45.000,00',
    'Inkomstenbelasting € 8.386', // 16,198.22 − 2,138.41 − 5,673.52
    'Bijdrage Zvw € 485',
    'Belasting over je andere inkomen −€ 4.256', // 12,512.50 − 2,778.21 − 5,478.52
    'Geschatte belasting € 4.616',
    'Aanbevolen reservering € 3.577,07', // 4,615.52 × 1.10 − 1,500
  );
  await app.seeNo(/Zelfstandigenaftrek|MKB/);

  await closeAndOpenFilingSheet(app, '10800');
  await app.see(
    'Inkomsten uit de opvang € 10.800',
    'Telefoon en internet € 180 Openbaar vervoer € 13 Eigen vervoer € 8 Andere kosten € 600 Totaal kosten € 801',
    'Resultaat uit overig werk € 9.999',
    'Al betaald op voorlopige aanslagen Inkomstenbelasting € 1.500',
  );
});

test('a starter who leaves her job and begins in August', async ({ open }) => {
  const month = (each: string) => [paid(each, 3500), spent(`${each}-10`, 80)];
  const records = [
    spent('2026-07-06', 600, { categoryId: 'training' }),
    ...MONTHS.slice(7, 9).flatMap(month),
  ];
  const app = await open({ now: '2026-10-02T19:00:00+02:00', records });
  await app.tap(
    'Nu opzijzetten',
    'Situatie invullen',
    'Ik ben ondernemer',
    'Ik werk minstens',
    'Ik ben starter',
  );
  await app.fill('Loon uit een baan', '14000');
  await app.tap('Opslaan');
  await app.see(
    'Verwachte winst € 16.500 Als het doorgaat zoals in augustus t/m september', // 5 × 3,420 − 600
    'Aanbevolen reservering € 377,18', // 906.69 × 6,240/16,500 × 1.10
    '€ 377 Daarna ongeveer € 207 per maand', // (997.36 − 377.18) ÷ 3
  );

  await finishYear(app, 'situation', MONTHS.slice(9).flatMap(month));
  await app.see(
    'Winst € 16.500,00',
    'Belastbaar inkomen € 25.503,52', // (16,500 − 1,200 − 2,123) × 87.3% + 14,000
    'Inkomstenbelasting € 612', // 9,117.51 − 3,115 − 5,390.77
    'Geschatte belasting € 907', // 611.74 + 557.92 Zvw − 262.97 on her wages alone
    'Aanbevolen reservering € 997,36',
  );

  await closeAndOpenFilingSheet(app, '17500');
  await app.see(
    'Winst voor ondernemersaftrek € 16.500',
    'Zelfstandigenaftrek −€ 1.200 Startersaftrek −€ 2.123 MKB-winstvrijstelling −€ 1.674 Belastbare winst € 11.503',
  );
});
