import fc from 'fast-check';
import { strToU8 } from 'fflate';
import { expect, test } from 'vitest';
import { transactionsCsv } from '../accountant-package/transactions-csv';
import { aChild, anEntry, bookAll } from '../hours/testing/care-records';
import { readTables } from '../import-files';
import { aWorkbook } from '../import-files/testing/workbook';
import { describeFileProblem, type Table } from '../import-tables';
import { LANGUAGES } from '../language';
import type { Booking } from '../money';
import { anExpense, anIncome } from '../money/testing/bookings';
import { type AnyRecord, booksOf } from '../records';
import { arbitraryRecords } from '../year-report/testing/arbitrary-books';
import { reportOf } from '../year-report/testing/reports';
import { guessLayout, isDayOrderInDoubt } from './guess-layout';
import { planSheetImport, type SheetPlan, type SheetRecords, sheetRecords } from './plan-import';
import { type SheetLayout, withColumn } from './sheet-layout';

async function tableIn(file: string | Uint8Array): Promise<Table> {
  const tables = await readTables(typeof file === 'string' ? strToU8(file) : file);
  if (!tables.ok || !tables.value[0]) throw new Error('No table');
  return tables.value[0];
}

async function planOf(
  file: string | Uint8Array,
  answers: Partial<SheetLayout> = {},
  records: AnyRecord[] = [],
): Promise<SheetPlan & SheetRecords> {
  const table = await tableIn(file);
  const plan = planSheetImport(table, { ...guessLayout(table), ...answers }, booksOf(records));
  if (!plan.ok) throw new Error(describeFileProblem(plan.problem, 'en'));
  return { ...plan.value, ...sheetRecords(plan.value, new Set()) };
}

const figures = ({ bookings }: SheetPlan): string[] =>
  bookings.map(({ date, kind, amountCents }) => `${date} ${kind} ${amountCents}`);

test.each([
  ['signed amounts', 'Datum;Omschrijving;Bedrag\n4-3-2026;Verf;-12,50\n25-3-2026;Opvang;1.234,56'],
  [
    'two columns, a title and a total',
    'Kasboek 2026\n\nDatum;Wat;Inkomsten;Uitgaven;Saldo\nMaart\nwo 4 mrt 2026;Verf;€ -;€ 12,50;1\n25-03-26;Opvang;€ 1.234,56;;2\nTotaal;;1234,56;12,50',
  ],
  ['a column that says which', 'Date,Kind,Amount\n2026-03-04,cost,12.5\n2026-03-25,income,"1,234.56"'],
  ['no headings', '1;04-03-2026;Verf;(12,50)\n2;25-03-2026;Opvang;1234,56'],
  ['headings of her own', 'Wanneer;Waarvoor;Hoeveel\n4.3.2026;Verf;12,50-\n25.3.2026;Opvang;1234,56'],
  [
    'amounts without and with VAT',
    'Datum;Bedrag excl. btw;Btw;Bedrag incl. btw\n4-3-2026;-10,33;-2,17;-12,50\n25-3-2026;1234,56;0;1234,56',
  ],
  [
    'a workbook with dates and formulas',
    aWorkbook({
      Blad1: [
        ['Datum', 'Bedrag'],
        [{ serialDay: 46085 }, -12.499999999],
        [46106, 1234.5601],
      ],
    }),
  ],
])('guesses %s', async (_name, file) => {
  expect(figures(await planOf(file))).toEqual(['2026-03-04 expense 1250', '2026-03-25 income 123456']);
});

test('amounts without a sign wait for her answer, unless the sheet is named after them', async () => {
  const rows = [
    ['Datum', 'Bedrag'],
    ['4-3-2026', 5],
  ];
  expect(guessLayout(await tableIn(aWorkbook({ Blad1: rows }))).amountsAre).toBeUndefined();
  expect(guessLayout(await tableIn(aWorkbook({ 'Kosten 2026': rows }))).amountsAre).toBe('expense');
});

test('a minus in a list of costs is a refund', async () => {
  const plan = await planOf('Datum;Bedrag\n1-3-2026;5\n2-3-2026;6\n3-3-2026;-5', { amountsAre: 'expense' });
  expect(plan.bookings[2]).toMatchObject({ kind: 'income', amountCents: 500, categoryId: 'other' });
});

test('slashes that read two ways are asked about', async () => {
  const file = 'Datum;Bedrag\n01/02/2026;-5';
  const table = await tableIn(file);
  expect(isDayOrderInDoubt(table, guessLayout(table))).toBe(true);
  expect(figures(await planOf(file, { dayOrder: 'month-first' }))).toEqual(['2026-01-02 expense 500']);
});

test('her categories become ours where the name fits, and her own otherwise', async () => {
  const plan = await planOf(
    'Datum;Soort;Kosten;Zakelijk\n1-3-2026;huur.;5;0,25\n2-3-2026;Konijn;6;1\n3-3-2026;konijn;7;',
  );
  const [rabbit] = plan.newCategories;
  expect(plan.newCategories).toMatchObject([{ name: 'Konijn' }]);
  expect(plan.bookings).toMatchObject([
    { categoryId: 'housing', businessSharePct: 25 },
    { categoryId: rabbit?.id, businessSharePct: 100 },
    { categoryId: rabbit?.id, businessSharePct: 100 },
  ]);
});

test('what she already has is left out, once for each booking', async () => {
  const file = 'Datum;Winkel;Kosten\n10-3-2026;Hema;12,50\n10-3-2026;Hema;12,50\n10-3-2026;Action;12,50';
  const plan = await planOf(file, {}, [anExpense({ counterparty: 'HEMA EV123' })]);
  expect(plan).toMatchObject({
    presentCount: 1,
    bookings: [{ counterparty: 'Hema' }, { counterparty: 'Action' }],
  });
  expect((await planOf(file, {}, (await planOf(file)).bookings)).bookings).toEqual([]);
});

test.each(['Totaal januari', 'Januari totaal', 'Subtotaal', 'Maandtotaal:', 'Total Q1', 'Eindsaldo'])(
  'a dated row “%s” counts only if she ticks it',
  async (label) => {
    const plan = await planOf(`Datum;Wat;Kosten\n4-1-2026;Verf;5\n9-1-2026;Lijm;7\n31-1-2026;${label};12`);
    expect(figures(plan)).toEqual(['2026-01-04 expense 500', '2026-01-09 expense 700']);
    expect(plan.doubts).toMatchObject([{ reason: 'total', booking: { amountCents: 1200 } }]);
    expect(sheetRecords(plan, new Set([plan.doubts[0].booking.id])).bookings).toHaveLength(3);
  },
);

const fromBank = (date: string, amountCents: number, counterparty: string) => ({
  date,
  amountCents,
  counterparty,
  bankRow: { id: date, date, amountCents, account: '', party: '' },
});
const [emma, noor] = [aChild({ bureau: 'Roodkapje' }), aChild({ id: 'noor', parentName: 'Jansen' })];
const fromHours = bookAll(booksOf([emma, anEntry('2026-03-02 08:00-12:00')]));
const payout = anIncome(fromBank('2026-04-08', 7125, 'GOB Roodkapje'));

test.each<[string, string, Booking[], boolean]>([
  [
    'a card payment two days on',
    '10-3-2026;Hema;;12,50',
    [anExpense(fromBank('2026-03-12', 1250, 'HEMA 12'))],
    true,
  ],
  [
    'an invoice paid next month',
    '20-3-2026;Heutink;;80',
    [anExpense(fromBank('2026-04-03', 8000, 'Heutink BV'))],
    true,
  ],
  ['next month’s premium', '1-3-2026;Univé;;20', [anExpense(fromBank('2026-04-01', 2000, 'Univé'))], false],
  ['last week’s groceries', '17-3-2026;Hema;;12,50', [anExpense({ counterparty: 'Hema' })], false],
  ['the income from its hours', '8-4-2026;Roodkapje;30;', fromHours, true],
  ['those hours, less a fee', '8-4-2026;Roodkapje;27,50;', fromHours, true],
  ['the hours of another payer', '8-4-2026;Jansen;30;', fromHours, false],
  ['the hours of a later month', '20-2-2026;Roodkapje;30;', fromHours, false],
  ['the bank’s payout for all children', '31-3-2026;Emma;30;', [payout], true],
])('whether a row is in doubt beside %s', async (_name, row, bookings, isInDoubt) => {
  const plan = await planOf(`Datum;Naam;Inkomsten;Kosten\n${row}`, {}, [emma, noor, ...bookings]);
  expect(plan.doubts).toMatchObject(isInDoubt ? [{ original: bookings[0] }] : []);
  expect(plan.bookings).toHaveLength(isInDoubt ? 0 : 1);
});

test('a cell that cannot be read stops the import and is named', async () => {
  await expect(planOf('Datum;Kosten\n1-3-2026;5\n\n2-3-2026;ca. 5')).rejects.toThrow(
    'Row 4: “ca. 5” is not an amount',
  );
});

test.each(['#DIV/0!', '#N/A', '#NAME?', '#NULL!', '#NUM!', '#REF!', '#VALUE!'])(
  'a workbook with %s for an amount is refused for that formula',
  async (error) => {
    const file = aWorkbook({
      Blad1: [
        ['Datum', 'Kosten'],
        ['1-3-2026', 5],
        ['2-3-2026', { error }],
      ],
    });
    await expect(planOf(file)).rejects.toThrow(`Row 3: A formula gives the error “${error}”.`);
  },
);

test.each([
  ['an amount', 'Datum;Kosten\n1-3-2026;5\n2-3-2026;#DEEL/0!', 3, '#DEEL/0!'],
  ['a date', 'Datum;Kosten\n1-3-2026;5\nErr:502;6', 3, 'Err:502'],
  ['a share', 'Datum;Kosten;Zakelijk\n1-3-2026;5;#WAARDE!', 2, '#WAARDE!'],
  ['both date and amount', 'Datum;Kosten\n1-3-2026;5\n#VERW!;#VERW!', 3, '#VERW!'],
  ['the date of a payment to Total', 'Datum;Winkel;Kosten\n1-3-2026;Hema;5\n#N/B;Total;6', 3, '#N/B'],
  ['the first amount under no headings', '1-3-2026;Verf;#NAAM?\n2-3-2026;Lijm;-5,00', 1, '#NAAM?'],
])('a failed formula for %s in a CSV file is named', async (_name, file, row, error) => {
  await expect(planOf(file)).rejects.toThrow(`Row ${row}: A formula gives the error “${error}”.`);
});

test('a failed formula in a total, a name or a column that is not read stops nothing', async () => {
  const failed = { error: '#N/A' };
  const file = aWorkbook({
    Blad1: [
      ['Datum', 'Winkel', 'Soort', 'Kosten', 'Saldo'],
      ['1-3-2026', failed, failed, 5, failed],
      ['Totaal', '', '', failed],
    ],
  });
  const { bookings, newCategories } = await planOf(file);
  expect(bookings.map(({ amountCents, counterparty }) => [amountCents, counterparty])).toEqual([
    [500, undefined],
  ]);
  expect(newCategories).toEqual([]);
});

test('correcting a column frees it of its other role', async () => {
  const layout = guessLayout(await tableIn('Datum;Inkomsten;Kosten\n1-3-2026;5;6'));
  expect(withColumn(layout, 'amount', 2).columns).toEqual({ date: 0, amount: 2 });
});

function essence(records: AnyRecord[]): string[] {
  const { incomes, expenses } = reportOf(records);
  return transactionsCsv({ ...reportOf([]), incomes, expenses }, () => '', 'nl')
    .split('\r\n')
    .sort();
}

test.each(LANGUAGES)('our own CSV in %s keeps every field', async (language) => {
  const bookings: Booking[] = [
    anIncome({ description: '=1+1', counterparty: '@juf', expected: true }),
    anExpense({
      description: 'Crèchebed; "groot"',
      amountCents: 121_000,
      businessSharePct: 1,
      withoutVat: { amountCents: 100_000, vatPct: 21 },
      asset: { yearsOfUse: 8, residualCents: 100, disposal: { date: '2026-12-01', proceedsCents: 5000 } },
    }),
  ];
  const plan = await planOf(transactionsCsv(reportOf(bookings), () => '', language));
  expect(plan.bookings).toEqual(
    bookings.reverse().map((booking) => ({ ...booking, id: expect.any(String) })),
  );
});

test('any year’s CSV reads back to the same CSV', () =>
  fc.assert(
    fc.asyncProperty(arbitraryRecords, fc.constantFrom(...LANGUAGES), async (records, language) => {
      const report = reportOf(records);
      fc.pre(report.incomes.length + report.expenses.length > 0);
      const { bookings, newCategories } = await planOf(transactionsCsv(report, () => '', language));
      expect(essence([...bookings, ...newCategories])).toEqual(essence(records));
    }),
    { numRuns: 30 },
  ));
