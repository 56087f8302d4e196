import type { AnyRecord } from '@childminder/core/records';
import { aChild, anEntry } from '../../packages/core/src/hours/testing/care-records';
import { anExpense, anIncome } from '../../packages/core/src/money/testing/bookings';
import { aSituation } from '../../packages/core/src/year-report/testing/reports';
import { profileFor } from '../support/account';
import { expect, test } from '../support/browser';

const NOW = '2027-03-02T10:00:00+01:00';
const emma = aChild({ bureau: 'De Zon', startDate: '2026-10-01', endDate: '2026-12-31' });
const fruit = { counterparty: 'Albert Heijn', description: 'Fruit', date: '2026-10-06' };

const records: AnyRecord[] = [
  profileFor(2026),
  aSituation(2026),
  emma,
  anIncome({ date: '2026-10-31', amountCents: 60_000, counterparty: 'De Zon' }),
  anEntry('2026-12-07 08:00-12:00', emma),
  anExpense(fruit),
  anExpense(fruit),
  { id: 'loose', kind: 'receipt', date: '2026-11-02', mimeType: 'image/png', sizeBytes: 1, amountCents: 399 },
];

test('the checklist finds what is open, and leads to each fix', async ({ open }) => {
  const app = await open({ now: NOW, records });
  await app.tap('Meer', 'Jaar afsluiten');
  await app.see(
    '6 punten',
    'Uren zonder inkomsten 1 Kosten zonder bon 2 Losse bonnen 1 Mogelijk dubbel geboekt 1 Maanden zonder inkomsten 1',
  );
  await app.expectAccessible();

  await app.tap('De Zon');
  await app.fill('Totaal over 2026', '630');
  await app.tap('Opslaan', 'De Zon');
  await app.see('Je boekte € 30,00 minder');
  await app.tap('Uren die nog geen inkomsten zijn', 'Boek € 30,00');
  await app.see('Klopt met je administratie');
  await app.tap('Terug');
  await app.see('4 punten', 'Uren zonder inkomsten Geen');

  await app.tap('Mogelijk dubbel geboekt', 'Albert Heijn', 'Verwijderen');
  await app.see('Deze kosten verwijderen?');
  await app.tap('Verwijderen');
  await app.see('In orde');

  await app.tap('Terug', 'Maanden zonder inkomsten', 'November 2026');
  expect(await app.valueOf('Datum')).toBe('30-11-2026');
  await app.fill('Bedrag', '100');
  await app.tap('Opslaan');
  await app.see('In orde');

  await app.tap('Terug', 'Kosten zonder bon', 'Albert Heijn');
  await app.see('Bon toevoegen');
  await app.tap('Terug');
  await app.see('Kosten die je aftrekt');
  await app.tap('Terug');
  await app.see('2 punten');
  await app.tap('Losse bonnen', 'Bon');
  await app.see('Hoort bij');
});

test('a closed year is locked until she reopens it', async ({ open }) => {
  const app = await open({ now: NOW, records });
  await app.tap('Sluit 2026 af', '2026 afsluiten', 'Afsluiten');
  await app.see('2026 Afgesloten Sinds 2 maart 2027');

  await app.goto('/tax');
  await app.tap('Noteer wat je opzijzet', 'Opslaan');
  await app.see('Je hebt genoeg opzijgezet');
  await app.tap('Je situatie', 'Ik ben ondernemer', 'Opslaan');
  await app.see('Dit jaar is afgesloten');

  await app.goto('/closing');
  await app.tap('2026 heropenen', 'Heropenen');
  await app.see('Na te kijken voor 2026');
  await app.goto('/tax');
  await app.tap('Je situatie', 'Ik ben ondernemer', 'Opslaan');
  await app.see('MKB-winstvrijstelling');
});

test('what is fine can be ticked off, and brought back', async ({ open }) => {
  const app = await open({ now: NOW, records });
  await app.tap('Sluit 2026 af', 'Mogelijk dubbel geboekt');
  await app.expectAccessible();
  await app.tap('Is goed');
  await app.see('In orde');
  await app.tap('Terug', 'Maanden zonder inkomsten', 'Is goed');
  await app.see('In orde');
  await app.tap('Terug');
  await app.see('4 punten');
  await app.tap('Kosten zonder bon', 'Alles afvinken', 'Terug');
  await app.see('3 punten');
  await app.tap('Toon afgevinkte punten weer');
  await app.see('6 punten');
});

test('search opens a jaaropgave of a year that is not in view', async ({ open }) => {
  const stated = {
    id: 'zon',
    kind: 'annualStatement',
    year: 2026,
    bureau: 'De Zon',
    amountCents: 60_000,
  } as const;
  const app = await open({
    now: NOW,
    records: [...records.filter(({ kind }) => kind !== 'profile'), stated],
  });
  await app.tap('Meer', 'Zoeken');
  await app.fill('Zoek in al je jaren', 'jaaropgave');
  await app.tap('De Zon');
  await app.see('Jaaropgave 2026', 'Klopt met je administratie');
});

test('a closed year that another device changed says so on the dashboard', async ({ open }) => {
  const figures = { profitCents: 60_000, taxCents: 2910 };
  const closing = {
    id: 'closed-2026',
    kind: 'yearClosing',
    year: 2026,
    closedOn: '2027-03-01',
    figures,
  } as const;
  const app = await open({ now: NOW, records: [...records, closing] });
  await app.tap('2026 is na het afsluiten veranderd');
  await app.see('De winst was € 600,00 en is nu € 575,00');
  await app.tap('De nieuwe cijfers kloppen');
  await app.seeNo('na het afsluiten veranderd');
  await app.see('2026 Afgesloten');
});

test('last year, entered after Setup, takes her answers and asks her to check them', async ({ open }) => {
  const app = await open({
    now: '2027-01-06T10:00:00+01:00',
    isNew: true,
    records: [anIncome({ amountCents: 1_000_000 })],
  });
  await app.fill('Je uurtarief', '7,50');
  await app.tap('Verder');
  await app.fill('Loon uit een baan', '35000');
  await app.tap('Aan de slag', 'Belastingjaar', '2026');
  await app.see('Geschatte belasting: € 4.616', 'Kijk je situatie in dit jaar nog na');
  await app.goto('/closing');
  await app.tap('Je situatie in 2026', 'Opslaan');
  await app.see('Na te kijken voor 2026');
  await app.seeNo('Je situatie in 2026');
});
