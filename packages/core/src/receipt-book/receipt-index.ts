import { formatCents } from '../amounts';
import { formatDay, formatTypedDay } from '../dates';
import { defineText, type Language } from '../language';
import { figureColumn, fileNameOf, note, paragraph, type Report, table } from '../report-layout';
import type { NumberedReceipt } from './numbering';

/** Why a receipt's pages are not in the book. */
export type Gap = 'missing' | 'unreadable';

export const receiptBookText = defineText({
  nl: {
    title: (year: number): string => `Bonnenboek ${year}`,
    index: 'Inhoud',
    columns: {
      number: 'Bon',
      date: 'Datum',
      what: 'Relatie en omschrijving',
      amount: 'Bedrag',
      page: 'Pagina',
    },
    noRecords: 'Geen gegevens: er zijn in dit jaar geen bonnen bewaard.',
    unlinked: 'Niet gekoppeld aan een boeking',
    income: 'Inkomsten',
    numbersNote: 'Dezelfde bonnummers staan in de transactielijst (CSV) en in het auditbestand.',
    gapsNote: (numbers: string): string => `Van deze bonnen ontbreekt het bestand: ${numbers}.`,
    sheet: (sheet: number, sheets: number): string => `blad ${sheet} van ${sheets}`,
    gaps: {
      missing: 'Het bestand van deze bon ontbreekt.',
      unreadable: 'Het bestand van deze bon kon niet worden geopend.',
    } satisfies Record<Gap, string>,
  },
  en: {
    title: (year) => `Receipt book ${year}`,
    index: 'Index',
    columns: {
      number: 'Receipt',
      date: 'Date',
      what: 'Counterparty and description',
      amount: 'Amount',
      page: 'Page',
    },
    noRecords: 'No records: no receipts were kept in this year.',
    unlinked: 'Not linked to a booking',
    income: 'Income',
    numbersNote: 'The same receipt numbers are in the list of transactions (CSV) and in the audit file.',
    gapsNote: (numbers) => `The files of these receipts are missing: ${numbers}.`,
    sheet: (sheet, sheets) => `sheet ${sheet} of ${sheets}`,
    gaps: {
      missing: 'The file of this receipt is missing.',
      unreadable: 'The file of this receipt could not be opened.',
    },
  },
});

export interface PlacedReceipt extends NumberedReceipt {
  /** How many pages of receipts come before it. */
  readonly pageOffset: number;
  readonly gap: Gap | undefined;
}

function amountOf({ receipt, booking }: NumberedReceipt, language: Language): string {
  const cents = receipt.amountCents ?? booking?.amountCents;
  return cents === undefined ? '' : formatCents(cents, language);
}

/** Above the receipt's pages. It holds none of her own text, since it is set in a font with few letters. */
export function receiptCaption(numbered: NumberedReceipt, language: Language): string[] {
  return [formatDay(numbered.receipt.date, language), amountOf(numbered, language)].filter(Boolean);
}

function describe({ booking }: NumberedReceipt, language: Language): string {
  const t = receiptBookText[language];
  if (!booking) return t.unlinked;
  return [booking.kind === 'income' && t.income, booking.counterparty, booking.description]
    .filter(Boolean)
    .join(' · ');
}

export interface BookCover {
  readonly year: number;
  readonly name: string;
  readonly language: Language;
}

/** The first pages of the receipt book. The receipts follow after `indexPages`. */
export function receiptIndex(
  cover: BookCover,
  receipts: readonly PlacedReceipt[],
  indexPages: number,
): Report {
  const { year, name, language } = cover;
  const t = receiptBookText[language];
  const gaps = receipts.filter(({ gap }) => gap).map(({ number }) => number);
  const index = table({
    heading: t.index,
    columns: [
      { title: t.columns.number, widthPct: 9 },
      { title: t.columns.date, widthPct: 13 },
      { title: t.columns.what },
      figureColumn(t.columns.amount, 15),
      figureColumn(t.columns.page, 9),
    ],
    rows: receipts.map((placed) => [
      placed.number,
      formatTypedDay(placed.receipt.date),
      describe(placed, language),
      amountOf(placed, language),
      String(indexPages + placed.pageOffset + 1),
    ]),
  });
  const opening = gaps.length > 0 ? [paragraph(t.gapsNote(gaps.join(', ')))] : [];
  return {
    language,
    title: t.title(year),
    subtitle: name,
    fileName: fileNameOf([t.title(year), name], 'pdf'),
    blocks: receipts.length === 0 ? [paragraph(t.noRecords)] : [...opening, note(t.numbersNote), index],
  };
}
