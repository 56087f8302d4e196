import { anExpense, anIncome } from '../../packages/core/src/money/testing/bookings';
import { aSituation, FULL_TIME } from '../../packages/core/src/year-report/testing/reports';
import { scenario } from '../support/scenario';

const records = [
  aSituation(2026, FULL_TIME),
  anIncome({ amountCents: 3_000_000 }),
  anExpense({ amountCents: 200_000 }),
];

scenario(
  'check 8: Tax shows the profit, and each deduction with its amount and switch',
  { records },
  async (app) => {
    await app.tap('Nu opzijzetten');
    await app.see(
      'Winst € 28.000,00',
      'Zelfstandigenaftrek −€ 1.200,00',
      'MKB-winstvrijstelling −€ 3.403,60',
      'Belastbaar inkomen € 23.396,40',
      'Bijdrage Zvw € 1.135',
      'Geschatte belasting € 1.135',
      'Dit is indicatief',
    );

    await app.tap('Zelfstandigenaftrek');
    await app.see(
      'Zelfstandigenaftrek € 0,00',
      'MKB-winstvrijstelling −€ 3.556,00',
      'Geschatte belasting € 1.467',
    );
  },
);

scenario('check 9: without the hours criterion its deductions are not shown', { records }, async (app) => {
  await app.tap('Nu opzijzetten', 'Je situatie', 'Ik ben starter', 'Opslaan');
  await app.see('Zelfstandigenaftrek −€ 1.200,00', 'Startersaftrek −€ 2.123,00');

  await app.tap('Je situatie', 'Ik werk minstens', 'Opslaan');
  await app.see('MKB-winstvrijstelling −€ 3.556,00', 'Belastbaar inkomen € 24.444,00');
  await app.seeNo(/Zelfstandigenaftrek|Startersaftrek/);
});
