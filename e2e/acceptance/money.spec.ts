import { aSituation } from '../../packages/core/src/year-report/testing/reports';
import { expect, scenario } from '../support/scenario';

scenario(
  'check 5: 12.5 km there and back at 23 cents is 25.0 km and €5.75',
  { records: [aSituation(2026, { mileageRateCents: 23 })] },
  async (app) => {
    await app.tap('Meer', 'Kilometers', 'Rit toevoegen');
    await app.see('Heen en terug');
    await app.fill('Naar', 'Kinderboerderij');
    await app.fill('Enkele reis', '12,5');
    await app.tap('Heen en terug', 'Opslaan');
    await app.see('Thuis – Kinderboerderij € 5,75 15 jun · 25,0 km');

    await app.see('Je rekent met € 0,23 per km. De Belastingdienst rekent dit jaar met € 0,25.');
    await app.tap('Reken met € 0,25');
    await app.see('Aftrekbaar in 2026 € 6,25');
    await app.seeNo('Je rekent met');
  },
);

scenario(
  'a shop gets the category that it had last time, and VAT is added when she leaves it out',
  {},
  async (app) => {
    await app.tap('Geld', 'Kosten', 'Kosten toevoegen');
    await app.see('Winkel of leverancier');
    await app.fill('Bedrag', '12,50');
    await app.fill('Winkel of leverancier', 'Hema');
    await app.tap('Categorie', 'Speelgoed en knutselen', 'Opslaan');
    await app.see('Hema € 12,50 15 jun · Speelgoed en knutselen');

    await app.tap('Kosten toevoegen', 'Meer gegevens', 'Bedrag is inclusief btw');
    await app.fill('Bedrag', '10');
    await app.fill('Winkel of leverancier', 'HEMA');
    await app.fill('Datum', '1-7-2026');
    await app.see('Deze datum ligt in de toekomst', 'Met btw is het € 12,10');
    await app.tap('Opslaan');
    await app.see('HEMA € 12,10 1 jul · Speelgoed en knutselen');
    await app.until(async () => (await app.account.records('expense')).length === 2, 'both to sync');
    expect(await app.account.records('expense')).toContainEqual(
      expect.objectContaining({ amountCents: 1210, withoutVat: { amountCents: 1000, vatPct: 21 } }),
    );
  },
);
