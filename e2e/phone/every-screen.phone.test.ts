import { screen } from '@testing-library/react-native/pure';
import { screens } from '@/shell/screens';
import { shellText } from '@/shell/text';
import { isTab } from '@/ui';
import { generateBooks } from '../../scripts/demo/generate-books';
import { scenario } from '../support/phone/scenario';

const records = [
  ...generateBooks({ userId: 'seeded', today: '2026-06-15', years: 1 }),
  {
    id: '9d0e7f6b-5f0c-4c55-8c0e-6e7f2a3b4c5d',
    kind: 'annualStatement',
    year: 2026,
    bureau: 'De Linde',
    amountCents: 100_000,
  },
  {
    id: '5f0c1c0e-7f6b-4c55-9d0e-2a3b4c5d6e7f',
    kind: 'receipt',
    date: '2026-06-01',
    mimeType: 'image/jpeg',
    sizeBytes: 1,
  },
];
const lastId = (kind: string, having = 'id') => records.findLast((it) => it.kind === kind && it[having]).id;
const lastEntry = records.findLast(({ kind }) => kind === 'hourEntry');

/** A screen that is not named here opens without parameters. */
const QUERIES = {
  AnnualStatement: `id=${lastId('annualStatement')}`,
  AssetForm: `id=${lastId('expense', 'asset')}`,
  ChildContract: `id=${lastId('child')}`,
  ChildForm: `id=${lastId('child')}`,
  ChildSchedule: `id=${lastId('child')}`,
  EventForm: `id=${lastId('calendarEvent')}`,
  ExpenseForm: `id=${lastId('expense')}`,
  HourForm: `id=${lastId('hourEntry')}`,
  IncomeForm: `id=${lastId('income')}`,
  InvoiceForm: `childId=${lastEntry.childId}&month=${lastEntry.date.slice(0, 7)}`,
  Receipt: `id=${lastId('receipt')}`,
  RecurringCostForm: `id=${lastId('recurringCost')}`,
  TripForm: `id=${lastId('trip')}`,
};

const SIGNS_OF_A_FAULT = new RegExp(`${shellText.nl.crashHeading}|is verwijderd|niet meer$|undefined|NaN`);

const hasDrawn = (name: string) =>
  screen.UNSAFE_root.findAll(({ props }) => props.route?.name === name).some(
    (route) => route.findAll(({ props }) => props.role === 'main').length > 0,
  );

scenario('every screen opens from its link, with a year and a half of records', { records }, async (app) => {
  for (const { name, path } of screens) {
    await app.openLink(name in QUERIES ? `${path}?${QUERIES[name]}` : path);
    await app.until(() => hasDrawn(name), `the screen ${name}`);
    const text = await app.text();

    expect(`${name}: ${text}`).not.toMatch(SIGNS_OF_A_FAULT);
    if (!isTab(name)) await app.tap('Terug');
  }
});
