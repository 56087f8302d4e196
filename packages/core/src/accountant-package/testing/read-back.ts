import { XMLParser } from 'fast-xml-parser';
import Papa from 'papaparse';
import type { Report } from '../../report-layout';
import { reportBody } from '../../report-layout/report';

/** Of an amount that is printed with two decimals, in any notation. */
export function centsIn(printed = ''): number {
  return Number(printed.replace(/\D/g, '')) * (/[-−]/.test(printed) ? -1 : 1);
}

export function csvRows(csv: string): Record<string, string>[] {
  return Papa.parse<Record<string, string>>(csv, { header: true, delimiter: ';', skipEmptyLines: true }).data;
}

/** The cells of each row of the table under a heading. */
export function tableRows(report: Report, heading: string): string[][] {
  const table =
    reportBody(report)
      .split('<table')
      .find((markup) => markup.includes(`>${heading}</th>`)) ?? '';
  const rows = table.split('<tbody>')[1]?.split('</tr>').slice(0, -1) ?? [];
  return rows.map((row) => Array.from(row.matchAll(/<td[^>]*>(.*?)<\/td>/g), ([, cell = '']) => cell));
}

export interface AuditLine {
  readonly accID: string;
  readonly amnt: string;
  readonly amntTp: 'D' | 'C';
  readonly docRef?: string;
  readonly custSupID?: string;
}

export interface ControlTotals {
  readonly linesCount: string;
  readonly totalDebit: string;
  readonly totalCredit: string;
}

export interface AuditCompany {
  readonly Commercenr?: string;
  readonly taxRegIdent: string;
  readonly customersSuppliers: { customerSupplier?: { custSupID: string; custSupName: string }[] };
  readonly generalLedger: { ledgerAccount: { accID: string; accTp: 'B' | 'P'; RGScode: string }[] };
  readonly openingBalance: ControlTotals & { obLine?: AuditLine[] };
  readonly transactions: ControlTotals & {
    journal: { transaction?: { trDt: string; trLine: AuditLine[] }[] }[];
  };
}

const LISTS = ['customerSupplier', 'ledgerAccount', 'obLine', 'journal', 'transaction', 'trLine'];

export function auditCompany(xml: string): AuditCompany {
  return new XMLParser({ parseTagValue: false, isArray: (name) => LISTS.includes(name) }).parse(xml).auditfile
    .company;
}
