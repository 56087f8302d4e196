import { weakMapMemoize } from 'reselect';
import { addDays, type Day, yearOf } from '../dates';
import { incomeFromHours, type UnbookedMonth, unbookedMonths } from '../hours';
import type { Language } from '../language';
import { groupBy, sortedBy } from '../lists';
import { type Change, derivedId, type Invoice, type Profile } from '../records';
import type { InvoiceDetails } from './invoice-form';
import type { Statement, StatementBooks } from './statement';

const PAYMENT_TERM_DAYS = 14;

/** `2027-001`. */
export function invoiceNumber({ issuedOn, sequence }: Invoice): string {
  return `${yearOf(issuedOn)}-${String(sequence).padStart(3, '0')}`;
}

/** Oldest first. */
export function inOrderOfIssue(invoices: readonly Invoice[]): Invoice[] {
  return sortedBy(
    sortedBy(invoices, ({ id }) => id),
    ({ issuedOn, sequence }) => yearOf(issuedOn) * 1e6 + sequence,
  );
}

// Each child's statement asks, so these are grouped once for each version of the records.
const byChildMonth = weakMapMemoize((invoices: readonly Invoice[]) =>
  groupBy(invoices, ({ childId, month }) => `${month} ${childId}`),
);
const byNumber = weakMapMemoize((invoices: readonly Invoice[]) => groupBy(invoices, invoiceNumber));

/** The month's invoices, oldest first. The last one stands, and replaces those before it. */
export function invoicesFor({ child, month }: Statement, invoices: readonly Invoice[]): Invoice[] {
  return inOrderOfIssue(byChildMonth(invoices).get(`${month} ${child.id}`) ?? []);
}

/** Two devices that are offline can both take the next number. The one to renumber is the same on each. */
export function hasTakenNumber(invoice: Invoice, invoices: readonly Invoice[]): boolean {
  return (byNumber(invoices).get(invoiceNumber(invoice)) ?? []).some(({ id }) => id < invoice.id);
}

function nextSequence(invoices: readonly Invoice[], today: Day): number {
  const thisYear = invoices.filter(({ issuedOn }) => yearOf(issuedOn) === yearOf(today));
  return thisYear.reduce((highest, { sequence }) => Math.max(highest, sequence), 0) + 1;
}

/** The statement's hours that are in no income yet. */
export function unbookedPartOf(
  { child, month }: Statement,
  books: StatementBooks,
  today: Day,
): UnbookedMonth | undefined {
  return unbookedMonths(books, yearOf(month), today).find(
    (unbooked) => unbooked.child.id === child.id && unbooked.month === month,
  );
}

export interface InvoiceOrder {
  readonly statement: Statement;
  readonly details: InvoiceDetails;
  readonly books: StatementBooks;
  readonly profile: Profile;
  readonly today: Day;
  readonly language: Language;
}

/** Also books the hours as income, unless she has their payment in her books, and keeps her own details for the next time. */
export function issueInvoice(order: InvoiceOrder): { invoice: Invoice; change: Change } {
  const { statement, details, books, profile, today, language } = order;
  const { child, month, lines } = statement;
  const { name, address, iban, chamberOfCommerceNumber } = details;
  const earlier = invoicesFor(statement, books.invoice);
  const invoice: Invoice = {
    id: derivedId('invoice', child.id, month, earlier.length),
    kind: 'invoice',
    issuedOn: today,
    dueOn: addDays(today, PAYMENT_TERM_DAYS),
    sequence: nextSequence(books.invoice, today),
    childId: child.id,
    childName: child.name,
    month,
    from: { name, address, iban, chamberOfCommerceNumber },
    to: { name: details.parentName, address: details.parentAddress },
    lines: [...lines],
    replacesId: earlier.at(-1)?.id,
  };
  const unbooked = details.booksHours && unbookedPartOf(statement, books, today);
  const incomes = unbooked ? [incomeFromHours(unbooked, language)] : [];
  const changedProfile = { ...profile, displayName: name, address, iban, chamberOfCommerceNumber };
  return { invoice, change: { save: [invoice, ...incomes, changedProfile] } };
}
