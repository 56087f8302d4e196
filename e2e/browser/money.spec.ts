import { addDays } from '../../packages/core/src/dates';
import { aChild, anEntry, bookAll, booksWith } from '../../packages/core/src/hours/testing/care-records';
import { makeTrip } from '../../packages/core/src/mileage';
import { repeatExpense } from '../../packages/core/src/money/recurring-costs';
import { anExpense, anIncome } from '../../packages/core/src/money/testing/bookings';
import { expect, test } from '../support/browser';

for (const timezoneId of ['America/Curacao', 'Pacific/Auckland']) {
  test(`in ${timezoneId}, half past midnight in Amsterdam is 1 January`, async ({ open }) => {
    const app = await open({ now: '2027-01-01T00:30:00+01:00', device: { timezoneId } });
    await app.tap('Geld', 'Kosten', 'Kosten toevoegen');
    expect(await app.valueOf('Datum')).toBe('01-01-2027');
    await app.fill('Bedrag', '5');
    await app.tap('Opslaan');
    await app.see('2027', 'Januari € 5,00 Overige kosten € 5,00 1 jan');
    await expect.poll(() => app.account.records('expense')).toMatchObject([{ date: '2027-01-01' }]);
  });
}

test('amounts are read as she types them, and reopening and saving changes nothing', async ({ open }) => {
  const app = await open();
  await app.tap('Geld', 'Kosten');
  for (const typed of ['7,50', '7.50', '7,5', '€ 7,50', '1.234,56']) {
    await app.tap('Kosten toevoegen');
    await app.fill('Bedrag', '7,505');
    await app.tap('Opslaan');
    await app.see('te veel cijfers achter de komma');
    expect(await app.valueOf('Bedrag')).toBe('7,505');
    await app.fill('Bedrag', typed);
    await app.tap('Opslaan');
    await app.see('Kosten opgeslagen');
  }
  await app.tap('Overige kosten € 1.234,56');
  expect(await app.valueOf('Bedrag')).toBe('1234,56');
  await app.expectAccessible();
  await app.tap('Opslaan');
  await app.see('Juni € 1.264,56');
  const savedCents = async () =>
    (await app.account.records('expense')).map(({ amountCents }) => amountCents).sort();
  await expect.poll(savedCents).toEqual([123_456, 750, 750, 750, 750]);
});

test('the list filters by month and by category, also by one of her own', async ({ open }) => {
  const app = await open({
    records: [
      anExpense({ counterparty: 'Hema' }),
      anExpense({ counterparty: 'Welkoop', date: '2026-04-02', amountCents: 800 }),
    ],
  });
  await app.tap('Meer', 'Categorieën', 'Categorie toevoegen');
  await app.fill('Naam', 'Konijn');
  await app.tap('80% aftrekbaar', 'Opslaan');
  await app.see('Categorie opgeslagen');
  await app.tap('Terug', 'Geld', 'Kosten', 'Welkoop', 'Categorie', 'Konijn', 'Opslaan');
  await app.see('Totaal € 20,50');
  await app.expectAccessible();

  await app.tap('Filter', 'Konijn');
  await app.see('April € 8,00 Welkoop');
  await app.seeNo('Hema');
  await app.tap('Filter', 'Maart');
  await app.see('Niets gevonden');
  await app.tap('Toon alles');
  await app.see('Hema');
});

test('deleting an expense asks first, keeps its receipt and can be undone', async ({ open }) => {
  const expense = anExpense({ counterparty: 'Hema' });
  const receipt = {
    id: crypto.randomUUID(),
    kind: 'receipt',
    date: expense.date,
    mimeType: 'image/jpeg',
    sizeBytes: 9,
    linkedId: expense.id,
  } as const;
  const app = await open({ records: [expense, receipt] });
  await app.tap('Geld', 'Kosten', 'Hema', 'Verwijderen');
  await app.see('De bon blijft bewaard');
  await app.tap('Verwijderen');
  await expect.poll(() => app.account.records('expense')).toEqual([]);
  expect(await app.account.records('receipt')).toHaveLength(1);
  await app.tap('Ongedaan maken');
  await app.see('Hema € 12,50');
});

test('income from hours keeps its amount, and goes from expected to received', async ({ open }) => {
  const hours = [aChild(), anEntry('2026-03-09 08:00-13:30')];
  const app = await open({ records: [...hours, ...bookAll(booksWith(...hours))] });
  await app.tap('Geld');
  await app.see('€ 41,25 9 mrt · Verwacht');
  await app.tap('Opvang maart, Emma');
  await expect(app.field('Bedrag')).not.toBeEditable();
  await expect(app.field('Datum')).not.toBeEditable();
  await app.tap('Ontvangen', 'Opslaan');
  await app.see('€ 41,25 9 mrt · Ontvangen');
});

test('a purchase of €450 is offered as an asset, which she later sells', async ({ open }) => {
  const app = await open();
  await app.tap('Geld', 'Kosten', 'Kosten toevoegen');
  await app.fill('Winkel of leverancier', 'Bolderkar');
  await app.fill('Bedrag', '449,99');
  await app.seeNo('Gaat langer dan een jaar mee');
  await app.fill('Bedrag', '450');
  await app.tap('Gaat langer dan een jaar mee', 'Opslaan');
  await app.see('15 jun · Investering');

  await app.tap('Meer over geld', 'Investeringen');
  await app.see('Afschrijving in 2026 € 52,50');
  await app.tap('Bolderkar', 'Verkocht of weggedaan');
  await app.fill('Verkocht voor', '400');
  await app.see('2026 € 7,50 Boekwinst of boekverlies: −€ 42,50');
  await app.tap('Opslaan');
  await app.see('Weggedaan op 15 juni 2026');
});

test('recurring costs wait for her, and one can be skipped', async ({ open }) => {
  const first = anExpense({ counterparty: 'Univé', categoryId: 'insurance', date: '2026-04-01' });
  const app = await open({ records: [first, repeatExpense(first, 1)] });
  await app.tap('Geld', 'Kosten', '2 vaste kostenposten om te boeken', 'Univé € 12,50 1 mei', '1 boeken');
  await app.see('Elke maand, volgende op 1 jul');
  await app.seeNo('Om te boeken');
  const dates = async () => (await app.account.records('expense')).map(({ date }) => date).sort();
  await expect.poll(dates).toEqual(['2026-04-01', '2026-06-01']);
});

test('a favourite trip is one tap, and trips at an old rate can be recalculated', async ({ open }) => {
  const journey = { from: 'Thuis', to: 'School', purpose: '', km: 5, returnTrip: true };
  const app = await open({
    records: ['2026-06-01', '2026-06-02'].map((date) => makeTrip(date, { ...journey, date }, 23)),
  });
  await app.tap('Meer', 'Kilometers', 'Vandaag toevoegen: Thuis – School');
  await app.see('Aftrekbaar in 2026 € 7,10 30,0 km', '2 ritten zijn opgeslagen met een ander tarief');
  await app.expectAccessible();
  await app.tap('Opnieuw berekenen');
  await app.see('Aftrekbaar in 2026 € 7,50');

  await app.tap('Rit toevoegen', 'School', 'Opslaan');
  await app.see('Aftrekbaar in 2026 € 10,00 40,0 km');
});

test('a long list is drawn as she scrolls, down to its last row, and keeps its place behind a form', async ({
  open,
}) => {
  const records = Array.from({ length: 150 }, (_, day) =>
    anExpense({ id: `cost-${day}`, date: addDays('2026-01-01', day), counterparty: `Winkel ${day}.` }),
  );
  const incomes = records.map(({ id, date }) => anIncome({ id: `not-${id}`, date }));
  const app = await open({ records: [...records, ...incomes] });
  await app.tap('Geld', 'Kosten');
  await app.see('Winkel 149.');
  await app.seeNo('Winkel 100.');

  const oldest = app.page.getByRole('button', { name: 'Winkel 0.' });
  await app.page.getByRole('button', { name: 'Winkel 149.' }).hover();
  await expect(async () => {
    await app.page.mouse.wheel(0, 3000);
    await expect(oldest).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [0] });

  await app.tap('Winkel 0.', 'Opslaan');
  await app.see('Kosten opgeslagen');
  await expect(oldest).toBeInViewport();

  await app.tap('Overzicht', 'Inkomsten');
  await expect(app.page.getByRole('radio', { name: 'Inkomsten' })).toBeInViewport();
});
