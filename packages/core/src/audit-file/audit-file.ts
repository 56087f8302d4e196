import { XMLBuilder } from 'fast-xml-parser';
import { formatTypedCents, sumBy } from '../amounts';
import { monthNumberOf, monthRange, monthsOf, yearRange } from '../dates';
import type { YearReport } from '../year-report';
import { ACCOUNTS } from './accounts';
import { type Journal, journalsOf, openingBalanceOf, type Posting, type Transaction } from './journal';

// The schema fixes the order of the elements, which is the order of the keys here.

const NAMESPACE = 'http://www.odb.belastingdienst.nl/Belastingdienst/BCPP/1.1/structures/XmlauditfileXAF_4.0';

export interface AuditFileInput {
  readonly report: YearReport;
  readonly name: string;
  readonly taxNumber: string;
  readonly chamberOfCommerceNumber: string | undefined;
  readonly appVersion: string;
  /** Empty for a booking without a receipt. */
  readonly receiptNumbersOf: (bookingId: string) => string;
}

type PartyIds = ReadonlyMap<string | undefined, string>;

/** Without the characters that XML forbids, and cut to the schema's length. */
function xmlText(text: string, maxLength = 9999): string {
  const allowed = text.replace(/[\p{Cc}\p{Cs}\ufffe\uffff]/gu, ' ');
  return Array.from(allowed.trim()).slice(0, maxLength).join('');
}

const xmlAmount = (cents: number): string => formatTypedCents(cents, 'en');

function amountOf({ cents }: Posting): object {
  return { amnt: xmlAmount(Math.abs(cents)), amntTp: cents > 0 ? 'D' : 'C' };
}

function controlTotals(postings: readonly Posting[]): object {
  return {
    linesCount: postings.length,
    totalDebit: xmlAmount(sumBy(postings, ({ cents }) => Math.max(0, cents))),
    totalCredit: xmlAmount(sumBy(postings, ({ cents }) => Math.max(0, -cents))),
  };
}

function journalElement(journal: Journal, partyIds: PartyIds, input: AuditFileInput): object {
  const transactionElement = (transaction: Transaction, index: number): object => {
    const { date, description, counterparty, bookingId, postings } = transaction;
    const nr = `${journal.id}${index + 1}`;
    const docRef = xmlText((bookingId && input.receiptNumbersOf(bookingId)) || nr, 255);
    const trLine = postings.map((posting, line) => ({
      nr: line + 1,
      accID: ACCOUNTS[posting.account][0],
      docRef,
      effDate: date,
      desc: xmlText(posting.label ?? description),
      ...amountOf(posting),
      custSupID: partyIds.get(counterparty),
    }));
    return { nr, desc: xmlText(description), periodNumber: monthNumberOf(date), trDt: date, trLine };
  };
  const transaction = journal.transactions.map(transactionElement);
  return { jrnID: journal.id, desc: journal.name, jrnTp: journal.type, transaction };
}

function companyElement(input: AuditFileInput): object {
  const { report, name, taxNumber, chamberOfCommerceNumber } = input;
  const journals = journalsOf(report);
  const transactions = journals.flatMap((journal) => journal.transactions);
  const opening = openingBalanceOf(report);
  const parties = [...new Set(transactions.flatMap(({ counterparty }) => counterparty || []))];
  const partyIds = new Map(parties.map((party, index) => [party, `R${index + 1}`]));
  return {
    Commercenr: chamberOfCommerceNumber && xmlText(chamberOfCommerceNumber, 100),
    companyName: xmlText(name, 255),
    taxRegistrationCountry: 'NL',
    taxRegIdent: xmlText(taxNumber, 30),
    customersSuppliers: {
      customerSupplier: Array.from(partyIds, ([party, custSupID]) => ({
        custSupID,
        custSupName: xmlText(party, 50),
      })),
    },
    generalLedger: {
      ledgerAccount: Object.entries(ACCOUNTS).map(([RGScode, [accID, accDesc]]) => ({
        accID,
        accDesc,
        accTp: RGScode.startsWith('B') ? 'B' : 'P',
        RGScode,
      })),
    },
    periods: {
      period: monthsOf(report.year)
        .map(monthRange)
        .map(({ from, to }) => ({
          periodNumber: monthNumberOf(from),
          startDatePeriod: from,
          endDatePeriod: to,
        })),
    },
    openingBalance: {
      ...controlTotals(opening),
      obLine: opening.map((posting, line) => ({
        nr: line + 1,
        accID: ACCOUNTS[posting.account][0],
        ...amountOf(posting),
      })),
    },
    transactions: {
      ...controlTotals(transactions.flatMap(({ postings }) => postings)),
      journal: journals.map((journal) => journalElement(journal, partyIds, input)),
    },
  };
}

/** The year as an XML Auditfile Financieel 4.0. It is for Dutch accounting software, so always in Dutch. */
export function auditFile(input: AuditFileInput): string {
  const { year, today } = input.report;
  const header = {
    fiscalYear: year,
    startDate: yearRange(year).from,
    endDate: yearRange(year).to,
    curCode: 'EUR',
    dateCreated: today,
    softwareDesc: 'Childminder Admin',
    softwareVersion: input.appVersion,
  };
  return new XMLBuilder({ format: true, ignoreAttributes: false }).build({
    '?xml': { '@_version': '1.0', '@_encoding': 'UTF-8' },
    auditfile: { '@_xmlns': NAMESPACE, header, company: companyElement(input) },
  });
}
