import { parseCents } from '../amounts';
import { refuseFile } from './file-problem';

/** One line of plain text, with accents stored the same way whichever system wrote them. */
export function cleanText(text: string): string {
  // biome-ignore lint/suspicious/noControlCharactersInRegex: exports leave them in, and they are what is removed
  const line = text.replace(/[\s\x00-\x1f\x7f-\x9f]{2,}|[^\S ]|[\x00-\x1f\x7f-\x9f]/g, ' ').trim();
  return /[^ -~]/.test(line) ? line.normalize('NFC') : line;
}

/** A heading or keyword without its case, accents, spaces and punctuation: `Bedrag (EUR)` is `bedrageur`. */
export function keyword(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^a-z\d]/g, '');
}

/** Undoes the exponent that a spreadsheet gives a number. */
export function plainNumber(text: string): string {
  return /^[-+]?\d(?:[.,]\d+)?e[-+]?\d{1,2}$/i.test(text) ? String(Number(text.replace(',', '.'))) : text;
}

const MAX_AMOUNT_LENGTH = 40;
const ACCOUNTANTS_MINUS = /^\((.+)\)$|^(.*\d) ?[-−]$/;

export function parseCentsCell(cell: string): ReturnType<typeof parseCents> {
  const text = cell.length > MAX_AMOUNT_LENGTH ? '' : cell;
  return parseCents(plainNumber(text).replace(ACCOUNTANTS_MINUS, '-$1$2'));
}

export function readCents(cell: string, row: number): number {
  const cents = parseCentsCell(cell);
  if (cents.ok) return cents.value;
  return refuseFile(
    cents.problem === 'number-too-precise' ? 'amount-ambiguous' : 'amount-invalid',
    row,
    cell,
  );
}

const MONEY_IN =
  /^(?:bij|c|cr|credit|crdt|in|inkomst(?:en)?|inkomen|income|omzet|ontvangst(?:en)?|ontvangen|opbrengst(?:en)?|baten)$/;
const MONEY_OUT = /^(?:af|d|db|dr|deb[ei]t|dbit|uit|out|uitgaven?|kost(?:en)?|expenses?|costs?|lasten)$/;

/** Reads the words that banks and people use for money in and money out. */
export function sideNamedBy(cell: string): 'income' | 'expense' | undefined {
  const word = keyword(cell);
  if (MONEY_IN.test(word)) return 'income';
  return MONEY_OUT.test(word) ? 'expense' : undefined;
}
