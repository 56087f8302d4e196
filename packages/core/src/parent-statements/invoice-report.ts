import { weakMapMemoize } from 'reselect';
import { formatCents, totalCents } from '../amounts';
import { formatIban } from '../business-details';
import { formatDay, formatMonth, yearOf } from '../dates';
import { defineText, type Language } from '../language';
import type { Invoice } from '../records';
import {
  facts,
  fileNameOf,
  type Html,
  note,
  onNewPage,
  paragraph,
  type Report,
  table,
} from '../report-layout';
import { billTable } from './bill-table';
import { inOrderOfIssue, invoiceNumber } from './invoices';

const text = defineText({
  nl: {
    title: (number: string): string => `Factuur ${number}`,
    allTitle: (year: number): string => `Facturen ${year}`,
    to: 'Aan',
    from: 'Van',
    number: 'Factuurnummer',
    issuedOn: 'Factuurdatum',
    replaces: 'Vervangt factuur',
    chamberNumber: 'KvK-nummer',
    care: (name: string, month: string): string => `Opvang van ${name} in ${month}`,
    pay: (amount: string, day: string, iban: string, number: string): string =>
      `Graag ${amount} uiterlijk ${day} overmaken naar ${iban}, onder vermelding van ${number}.`,
    exempt: 'Vrijgesteld van btw: kinderopvang in de zin van de Wet kinderopvang.',
  },
  en: {
    title: (number) => `Invoice ${number}`,
    allTitle: (year) => `Invoices ${year}`,
    to: 'To',
    from: 'From',
    number: 'Invoice number',
    issuedOn: 'Invoice date',
    replaces: 'Replaces invoice',
    chamberNumber: 'Chamber of Commerce number',
    care: (name, month) => `Childcare for ${name} in ${month}`,
    pay: (amount, day, iban, number) => `Please transfer ${amount} by ${day} to ${iban}, quoting ${number}.`,
    exempt: 'Exempt from VAT: childcare under the Dutch Childcare Act (Wet kinderopvang).',
  },
});

const byId = weakMapMemoize(
  (all: readonly Invoice[]) => new Map(all.map((invoice) => [invoice.id, invoice])),
);

function invoiceBlocks(invoice: Invoice, all: readonly Invoice[], language: Language): Html[] {
  const t = text[language];
  const { from, to, lines } = invoice;
  const number = invoiceNumber(invoice);
  const replaced = byId(all).get(invoice.replacesId ?? '');
  const amount = formatCents(totalCents(lines), language);
  const unbrokenIban = formatIban(from.iban).replaceAll(' ', '\u00a0');
  return [
    table({
      columns: [{ title: t.to }, { title: t.from }],
      rows: [[to, from].map(({ name, address }) => `${name}\n${address}`)],
    }),
    facts([
      [t.number, number],
      [t.issuedOn, formatDay(invoice.issuedOn, language)],
      [t.replaces, replaced && invoiceNumber(replaced)],
      [t.chamberNumber, from.chamberOfCommerceNumber],
    ]),
    ...billTable(t.care(invoice.childName, formatMonth(invoice.month, language)), lines, language),
    paragraph(t.pay(amount, formatDay(invoice.dueOn, language), unbrokenIban, number)),
    note(t.exempt),
  ];
}

export function invoiceReport(invoice: Invoice, all: readonly Invoice[], language: Language): Report {
  const title = text[language].title(invoiceNumber(invoice));
  return {
    language,
    title,
    subtitle: invoice.from.name,
    fileName: fileNameOf([title, invoice.childName], 'pdf'),
    blocks: invoiceBlocks(invoice, all, language),
  };
}

/** Those issued in a year, one to a page. Undefined when there are none. */
export function yearInvoicesReport(
  all: readonly Invoice[],
  year: number,
  language: Language,
): Report | undefined {
  const [first, ...rest] = inOrderOfIssue(all.filter(({ issuedOn }) => yearOf(issuedOn) === year));
  if (!first) return undefined;
  const title = text[language].allTitle(year);
  return {
    language,
    title,
    subtitle: first.from.name,
    fileName: fileNameOf([title], 'pdf'),
    blocks: [
      ...invoiceBlocks(first, all, language),
      ...rest.map((invoice) => onNewPage(invoiceBlocks(invoice, all, language))),
    ],
  };
}
