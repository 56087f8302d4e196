import fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';
import { describe, expect, test } from 'vitest';
import { addDays } from '../dates';
import { aWorkbook } from '../import-files/testing/workbook';
import { describeFileProblem, MAX_IMPORT_BYTES } from '../import-tables';
import { splitDetails } from './details';
import { readBankFile } from './read-bank-file';
import { aPayment, camt053, ingCsv, mt940, triodosCsv } from './testing/bank-files';
import type { BankFile } from './transaction';

const bytesOf = (file: string | Uint8Array): Uint8Array => (typeof file === 'string' ? strToU8(file) : file);

async function read(file: string | Uint8Array): Promise<BankFile> {
  const result = await readBankFile(bytesOf(file));
  if (!result.ok) throw new Error(describeFileProblem(result.problem, 'en'));
  return result.value;
}

const words = fc
  .array(
    fc.constantFrom('Café', 'Zoë', 'H&M', '"groot"', 'a;b', '1,5', '<3', "d'r", ':20:', '-', 'Total', '€5'),
    { minLength: 1, maxLength: 20 },
  )
  .map((parts) => parts.join(' '));
const payments = fc.array(
  fc
    .tuple(fc.nat(900), fc.integer({ min: -500_000, max: 500_000 }).filter(Boolean), words, words)
    .map(([days, cents, name, message]) => aPayment(addDays('2025-01-01', days), cents, name, message)),
  { minLength: 1, maxLength: 8 },
);
const WRITERS = {
  ingCsv,
  ingCommaCsv: (rows: Parameters<typeof ingCsv>[0]) => ingCsv(rows, ','),
  triodosCsv,
  mt940,
  camt053,
};

describe.each(Object.entries(WRITERS))('%s', (_name, write) => {
  test('reads back whatever was written', () =>
    fc.assert(
      fc.asyncProperty(payments, async (transactions) => {
        expect(await read(`\ufeff${write(transactions)}`)).toEqual({ transactions, warnings: [] });
      }),
      { numRuns: 40 },
    ));

  test('with a piece cut out, gives transactions or a message, and never throws', () =>
    fc.assert(
      fc.asyncProperty(payments, fc.nat(), fc.nat(80), async (transactions, at, length) => {
        const text = write(transactions);
        const start = at % text.length;
        const result = await readBankFile(strToU8(text.slice(0, start) + text.slice(start + length)));
        if (result.ok)
          expect(result.value.transactions.every(({ amountCents }) => Number.isInteger(amountCents))).toBe(
            true,
          );
        else expect(describeFileProblem(result.problem, 'nl')).toMatch(/^.+\.$/);
      }),
      { numRuns: 60 },
    ));
});

const hema = aPayment('2026-03-04', -1250, 'Hema', 'Knutselspullen voor de crèche');
const bureau = aPayment('2026-03-25', 123_456, 'Roodkapje', 'Opvang van februari');
const ing = ingCsv([hema, bureau]);

describe('a file as people save it', () => {
  const excelSaved = ingCsv([hema, bureau], ',').replace(
    /^.+$/gm,
    (line) => `"${line.replaceAll('"', '""')}";;`,
  );

  test.each([
    ['in Windows-1252', Buffer.from(ing, 'latin1')],
    ['in UTF-16', Buffer.from(`\ufeff${ing}`, 'utf16le')],
    ['with old Mac line ends', ing.replaceAll('\r\n', '\r')],
    ['under a title', `sep=;\nAfschrift 2026, gedownload op 1 april\n\n${ing}`],
    ['above a total', `${ing};Totaal;;;;;1222,06;;\n;;;;\n`],
    [
      'with thousands marks and Dutch dates',
      ing.replace('1234,56', '1.234,56').replace(/202603(\d\d)/g, '$1-3-2026'),
    ],
    ['with American dates', ing.replace(/202603(\d\d)/g, '3/$1/2026')],
    ['in one column by Dutch Excel', excelSaved],
    ['zipped on a Mac', zipSync({ 'ing.csv': strToU8(ing), '__MACOSX/._ing.csv': new Uint8Array(9) })],
  ])('%s', async (_name, file) => {
    expect(await read(file)).toEqual({ transactions: [hema, bureau], warnings: [] });
  });

  test('as a workbook', async () => {
    const header = 'Rekeningnummer Muntsoort Transactiedatum Eindsaldo Transactiebedrag Omschrijving'.split(
      ' ',
    );
    const file = aWorkbook({
      Blad1: [header, [1234567, 'EUR', 20260304, 1.1, -12.5, '/NAME/Hema/REMI/Verf']],
    });
    expect((await read(file)).transactions).toEqual([aPayment('2026-03-04', -1250, 'Hema', 'Verf')]);
  });
});

test('an ING row with Af and 12,50 is −1250 cents', async () => {
  expect(ing).toContain('"Af";"12,50"');
  expect((await read(ing)).transactions[0]?.amountCents).toBe(-1250);
});

test('overlapping files in a ZIP count once, and identical payments in one file both stay', async () => {
  const zip = zipSync({ 'a.xml': strToU8(camt053([hema, hema])), 'b.xml': strToU8(camt053([hema, bureau])) });
  expect(await read(zip)).toEqual({
    transactions: [hema, hema, bureau],
    warnings: [{ code: 'repeated-rows', count: 1 }],
  });
});

test('a ZIP with the same payment in two formats counts it once', async () => {
  const worded = { ...hema, counterparty: 'HEMA EV123', description: 'Pas 001' };
  const zip = zipSync({ 'a.csv': strToU8(ingCsv([hema])), 'a.sta': strToU8(mt940([worded, bureau])) });
  expect((await read(zip)).transactions).toEqual([hema, bureau]);
});

test('MT940 of Triodos: the numbered pieces make one text', async () => {
  const pieces =
    ':86:000>100000000000\n>20RABONL2U\n>21NL01RABO0123456789\n>22B SMIT OPVANG VAN FEB>23RUARI\n>311234567';
  const { transactions } = await read(mt940([bureau]).replace(/:86:.*/, pieces));
  expect(transactions).toMatchObject([{ description: 'B SMIT OPVANG VAN FEBRUARI' }]);
});

test('ASN: a heading row, a comma in a description and a till without a name', async () => {
  const header = 'Datum,Je rekening,Van / naar,Naam';
  const row =
    "02-01-2026,NL00ASNB0123456789,,,,,,EUR,500.00,EUR,-20.00,02-01-2026,02-01-2026,7903,BEA,1,,'Jumbo, Best >BEST 2.01.2026',3";
  expect((await read(`${header}\n${row}`)).transactions).toMatchObject([
    { amountCents: -2000, counterparty: 'Jumbo, Best' },
  ]);
});

test('CAMT.053: a batch counts once, and closing balances are checked', async () => {
  const balance = (code: string, euros: number): string =>
    `<Bal><Tp><CdOrPrtry><Cd>${code}</Cd></CdOrPrtry></Tp><Amt Ccy="EUR">${euros}</Amt><CdtDbtInd>CRDT</CdtDbtInd></Bal>`;
  const second =
    '<TxDtls><Amt Ccy="EUR">2.5</Amt><RltdPties><Cdtr><Pty><Nm>Hema</Nm></Pty></Cdtr></RltdPties></TxDtls>';
  const file = (closing: number): string =>
    camt053([hema])
      .replace('</Acct>', `$&${balance('PRCD', 20)}${balance('CLBD', closing)}`)
      .replace('</NtryDtls>', `${second}$&`);
  expect(await read(file(7.5))).toEqual({ transactions: [hema], warnings: [] });
  expect((await read(file(5))).warnings).toEqual([{ code: 'balance-mismatch' }]);
});

test('Revolut: the fee is taken off, and pending and foreign rows are left out', async () => {
  const { transactions, warnings } =
    await read(`Type,Product,Started Date,Completed Date,Description,Amount,Fee,Currency,State,Balance
ATM,Current,2025-12-31 23:00:00,2026-01-01 09:00:00,Cash,-50.00,1.25,EUR,COMPLETED,10
ATM,Current,2026-01-02 10:00:00,,Cash,-20.00,0.00,EUR,PENDING,
ATM,Current,2026-01-02 10:00:00,2026-01-02 10:00:00,Cash,-20.00,0.00,GBP,COMPLETED,5`);
  expect(transactions).toMatchObject([{ date: '2026-01-01', amountCents: -5125 }]);
  expect(warnings).toEqual([
    { code: 'not-completed', count: 1 },
    { code: 'other-currency', count: 1 },
  ]);
});

test.each([
  ['2601011231C5,', '2025-12-31', 500],
  ['2512310102D5,1', '2026-01-02', -510],
  ['260304RC5,', '2026-03-04', -500],
  ['260304RDR5,', '2026-03-04', 500],
])('MT940 :61:%s is booked on %s for %i cents', async (entry, date, amountCents) => {
  const { transactions, warnings } = await read(mt940([hema]).replace('2603040304D12,50', entry));
  expect(transactions).toMatchObject([{ date, amountCents }]);
  expect(warnings).toEqual([{ code: 'balance-mismatch' }]);
});

test.each([
  [
    'BEA, Apple Pay                   Action 1234,PAS123              NR:0ABC0D, 13.02.26/14:50',
    'Action 1234',
  ],
  [
    'SEPA Overboeking                 IBAN: NL01RABO0123456789        BIC: RABONL2U                    Naam: Gastouderbureau Roodkapje',
    'Gastouderbureau Roodkapje',
  ],
  ['/CNTP/NL01RABO0123456789/RABONL2U/B Smit///REMI/USTD//Maart/', 'B Smit'],
  ['HEMA - UTRECHT - TERMINAL 0AB12C - 04-03-2026 11:06 - PASNR. *1234', 'HEMA'],
  ['MAART REK: NL01RABO0123456789/NAAM: B SMIT', 'B SMIT'],
])('the counterparty in %s', (text, counterparty) => {
  expect(splitDetails(text).counterparty).toBe(counterparty);
});

test.each([
  ['an empty file', ' \n', { code: 'file-empty' }],
  ['a PDF', '%PDF-1.7', { code: 'file-is-pdf' }],
  ['her own list', 'Datum;Naam;Omschrijving;Bedrag\n1-1-2026;Hema;Verf;2,50', { code: 'not-a-bank-file' }],
  [
    'a missing sign column',
    ing.replace('Af Bij', 'Iets'),
    { code: 'column-missing', value: 'Af Bij / Debit/credit' },
  ],
  ['a day that does not exist', ing.replace('20260325', '20260231'), { code: 'date-invalid', row: 3 }],
  [
    'a day that reads two ways',
    ingCsv([hema]).replace('20260304', '04/03/2026'),
    { code: 'date-ambiguous', row: 2 },
  ],
  ['an amount that reads two ways', ing.replace('1234,56', '1.234'), { code: 'amount-ambiguous', row: 3 }],
  ['a failed formula', ing.replace('1234,56', '#WAARDE!'), { code: 'formula-error', row: 3 }],
  ['a shifted row', ing.replace('"12,50"', '12;50'), { code: 'row-misshapen', row: 2 }],
  [
    'a damaged first row without headings',
    triodosCsv([hema, bureau]).replace('Debet', '?'),
    { code: 'row-misshapen', row: 1 },
  ],
  ['a CSV that is cut short', ing.slice(0, -10), { code: 'file-damaged', row: 3 }],
  ['an MT940 that is cut short', mt940([hema]).slice(0, -40), { code: 'file-damaged' }],
  ['a CAMT.053 that is cut short', camt053([hema]).slice(0, -40), { code: 'file-damaged' }],
  [
    'XML entities',
    camt053([hema]).replace('?>', '?><!DOCTYPE a [<!ENTITY b "c">]>').replace('Hema', '&b;'),
    { code: 'file-damaged' },
  ],
  ['an account in dollars', camt053([hema]).replace('EUR', 'USD'), { code: 'not-in-euros', value: 'USD' }],
  [
    'a bad file in a ZIP',
    zipSync({ 'a.csv': strToU8(ing.replace('12,50', 'x')) }),
    { code: 'amount-invalid', part: 'a.csv', row: 2 },
  ],
  ['a damaged ZIP', zipSync({ 'a.csv': strToU8(ing) }).slice(0, 60), { code: 'file-unreadable' }],
  ['a file past the limit', new Uint8Array(MAX_IMPORT_BYTES + 1), { code: 'file-too-large' }],
])('refuses %s', async (_name, file, problem) => {
  expect(await readBankFile(bytesOf(file))).toMatchObject({ ok: false, problem });
});

test('a small ZIP that would unfold past the limit is refused unopened', async () => {
  const zip = zipSync({ 'a.csv': new Uint8Array(MAX_IMPORT_BYTES + 1) }, { level: 1 });
  expect(await readBankFile(zip)).toMatchObject({ problem: { code: 'file-too-large' } });
});
