import { spawnSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { sumBy } from '../amounts';
import { LANGUAGES, type Language } from '../language';
import { anExpense, anIncome } from '../money/testing/bookings';
import { overviewText } from '../overview-report';
import { aProfile } from '../profile/testing/profiles';
import { aReceipt } from '../receipts/testing/receipts';
import { type AnyRecord, booksOf, type Profile } from '../records';
import { reportBody } from '../report-layout/report';
import { arbitraryRecords } from '../year-report/testing/arbitrary-books';
import { reportOf } from '../year-report/testing/reports';
import { type YearFiles, yearFiles } from '.';
import {
  type AuditLine,
  auditCompany,
  type ControlTotals,
  centsIn,
  csvRows,
  tableRows,
} from './testing/read-back';

const REGISTERED = aProfile({ taxNumber: 'NL001234567B01', chamberOfCommerceNumber: '12345678' });

function filesOf(
  records: readonly AnyRecord[],
  language: Language = 'nl',
  profile: Profile = REGISTERED,
): YearFiles {
  return yearFiles({
    report: reportOf(records),
    books: booksOf(records),
    profile,
    language,
    appVersion: '1.0.0',
  });
}

const csvOf = ({ textFiles }: YearFiles): Record<string, string>[] =>
  csvRows([...textFiles()][0]?.content ?? '');
const xafOf = ({ textFiles }: YearFiles): string => [...textFiles()][1]?.content ?? '';
const debitCents = (lines: readonly AuditLine[]): number =>
  sumBy(lines, ({ amnt, amntTp }) => centsIn(amnt) * (amntTp === 'D' ? 1 : -1));

describe('for any books', () => {
  test('the overview prints the totals of the year report', () => {
    fc.assert(
      fc.property(arbitraryRecords, fc.constantFrom(...LANGUAGES), (records, language) => {
        const { totals, isEmpty } = reportOf(records);
        fc.pre(!isEmpty);
        const { overview } = filesOf(records, language);
        const t = overviewText[language];
        const result = tableRows(overview, t.result).map(([, amount]) => centsIn(amount));
        expect(result.pop()).toBe(totals.profitCents);
        expect(sumBy(result, (cents) => cents)).toBe(totals.profitCents);

        const months = tableRows(overview, t.perMonth).slice(0, -1);
        expect([2, 3, 4].map((column) => sumBy(months, (row) => centsIn(row[column])))).toEqual([
          totals.incomeCents,
          totals.costsCents,
          totals.mileageCents,
        ]);
        const lastColumnSum = (heading: string): number =>
          sumBy(tableRows(overview, heading).slice(0, -1), (row) => centsIn(row.at(-1)));
        expect([t.incomeByCategory, t.costsByCategory, t.tripLog].map(lastColumnSum)).toEqual([
          totals.incomeCents,
          totals.costsCents,
          totals.mileageCents,
        ]);
      }),
    );
  });

  test('the CSV adds up to the year report', () => {
    fc.assert(
      fc.property(arbitraryRecords, (records) => {
        const { totals } = reportOf(records);
        const rows = csvOf(filesOf(records));
        const sum = (column: string, side: string): number =>
          sumBy(rows, (row) => (row.Soort === side ? centsIn(row[column]) : 0));
        expect(sum('Bedrag', 'Inkomsten')).toBe(totals.incomeCents);
        expect(0 - sum('Bedrag', 'Kosten')).toBe(totals.spentCents);
        expect(sum('Telt in de winst', 'Inkomsten') + sum('Telt in de winst', 'Kosten')).toBe(
          totals.incomeCents - totals.costsCents,
        );
      }),
    );
  });

  test('the audit file balances, and gives the profit and the book value of the year report', () => {
    fc.assert(
      fc.property(arbitraryRecords, (records) => {
        const { totals, assets } = reportOf(records);
        const { generalLedger, openingBalance, transactions, customersSuppliers } = auditCompany(
          xafOf(filesOf(records)),
        );
        const booked = transactions.journal.flatMap(({ transaction = [] }) => transaction);
        const lines = booked.flatMap(({ trLine }) => trLine);
        const { obLine = [] } = openingBalance;

        for (const { trDt, trLine } of booked)
          expect([trDt.slice(0, 4), debitCents(trLine)]).toEqual(['2026', 0]);
        const expectTotals = (control: ControlTotals, counted: readonly AuditLine[]): void => {
          const debit = debitCents(counted.filter(({ amntTp }) => amntTp === 'D'));
          expect([
            Number(control.linesCount),
            centsIn(control.totalDebit),
            centsIn(control.totalCredit),
            debitCents(counted),
          ]).toEqual([counted.length, debit, debit, 0]);
        };
        expectTotals(transactions, lines);
        expectTotals(openingBalance, obLine);

        const codes = new Map(generalLedger.ledgerAccount.map(({ accID, RGScode }) => [accID, RGScode]));
        const partyIds = [
          undefined,
          ...(customersSuppliers.customerSupplier ?? []).map(({ custSupID }) => custSupID),
        ];
        expect(
          lines.filter(({ accID, custSupID }) => !codes.has(accID) || !partyIds.includes(custSupID)),
        ).toEqual([]);
        const balanceOf = (prefix: string): number =>
          debitCents([...obLine, ...lines].filter(({ accID }) => codes.get(accID)?.startsWith(prefix)));
        expect(0 - balanceOf('W')).toBe(totals.profitCents + totals.investmentAllowanceCents);
        expect(balanceOf('BMva')).toBe(sumBy(assets, ({ closingCents }) => closingCents));
      }),
    );
  });

  test('the order of entry changes no file', () => {
    const contentsOf = (records: readonly AnyRecord[]): object => {
      const files = filesOf(records);
      return { ...files, textFiles: [...files.textFiles()] };
    };
    fc.assert(
      fc.property(arbitraryRecords, (records) => {
        expect(contentsOf([...records].reverse())).toEqual(contentsOf(records));
      }),
    );
  });
});

test('a receipt has one number in the receipt book, the CSV and the audit file', () => {
  const bed = anExpense({ date: '2026-05-02', description: 'Bed' });
  const receipts = [
    aReceipt({ id: 'back', date: bed.date, linkedId: bed.id }),
    aReceipt({ id: 'front', date: bed.date, linkedId: bed.id }),
    aReceipt({ id: 'loose', date: '2026-01-03' }),
    aReceipt({ id: 'last-year', date: '2025-12-31' }),
  ];
  const files = filesOf([bed, anIncome(), ...receipts]);

  expect(files.receipts.map(({ number, receipt }) => `${number} ${receipt.id}`)).toEqual([
    'B001 loose',
    'B002 back',
    'B003 front',
  ]);
  expect(csvOf(files).map((row) => row.Bon)).toEqual(['', 'B002, B003']);
  expect(xafOf(files)).toContain('<docRef>B002, B003</docRef>');
});

test('the files and the headers follow her language', () => {
  const files = filesOf([anExpense({ date: '2026-01-01' })], 'en');
  expect([files.overview.fileName, ...[...files.textFiles()].map(({ name }) => name)]).toEqual([
    'Annual-overview-2026-Ayse-Dogan.pdf',
    'Transactions-2026-Ayse-Dogan.csv',
    'Audit-file-2026-Ayse-Dogan.xaf',
  ]);
  expect(csvOf(files)[0]).toMatchObject({
    Date: '2026-01-01',
    Type: 'Expense',
    Category: 'Toys and crafts',
    Amount: '-12,50',
  });
});

test('an empty year says "no records"', () => {
  expect(reportBody(filesOf([], 'en').overview)).toContain('No records: nothing was booked in 2026.');
});

test('without her tax number only the audit file is left out, and no number is invented', () => {
  const { textFiles } = filesOf([anIncome()], 'nl', aProfile());
  expect([...textFiles()].map(({ mimeType }) => mimeType)).toEqual(['text/csv']);
  const company = auditCompany(xafOf(filesOf([anIncome()], 'nl', aProfile({ taxNumber: '111222333' }))));
  expect([company.taxRegIdent, company.Commercenr]).toEqual(['111222333', undefined]);
});

const SAMPLES = new URL('../../../../../shared/samples/xaf/', import.meta.url).pathname;
const canValidate = existsSync(SAMPLES) && !spawnSync('xmllint', ['--version']).error;

describe.skipIf(!canValidate)('with the schema in ../shared/samples/xaf and xmllint', () => {
  function schemaErrors(xml: string): string {
    const schema = `${SAMPLES}XmlAuditfileFinancieel4.0.xsd`;
    const { status, stderr } = spawnSync('xmllint', ['--noout', '--schema', schema, '-'], {
      input: xml,
      encoding: 'utf8',
    });
    return status === 0 ? '' : stderr;
  }

  test('the audit file of any books validates', () => {
    expect(schemaErrors(xafOf(filesOf([])))).toBe('');
    fc.assert(
      fc.property(arbitraryRecords, (records) => {
        expect(schemaErrors(xafOf(filesOf(records)))).toBe('');
      }),
      { numRuns: 25 },
    );
  });

  test('control characters, markup and a long counterparty still validate', () => {
    const expense = anExpense({
      description: 'a\u0018 & <b> \ud83d \uffff',
      counterparty: `${'x'.repeat(49)}${'🧸'.repeat(15)}`,
    });
    const xml = xafOf(filesOf([expense]));
    expect(schemaErrors(xml)).toBe('');
    expect(xml).toContain('<desc>a  &amp; &lt;b&gt;</desc>');
    expect(auditCompany(xml).customersSuppliers.customerSupplier?.[0]?.custSupName).toBe(
      `${'x'.repeat(49)}🧸`,
    );
  });

  test('every account has the number and the type of its RGS code', () => {
    const chart: { code: string; number: string; accTp: string }[] = JSON.parse(
      readFileSync(`${SAMPLES}rgs-codes.json`, 'utf8'),
    );
    for (const { accID, accTp, RGScode } of auditCompany(xafOf(filesOf([]))).generalLedger.ledgerAccount) {
      expect(chart.find(({ code }) => code === RGScode)).toMatchObject({ number: accID, accTp });
    }
  });
});
