import { cleanText, dayReader, readCents, refuseFile } from '../import-tables';
import { type Details, isTagged, LINE_WIDTH, splitDetails } from './details';
import { accountKey, emptyStatement, isEuro, type Statement } from './transaction';

interface Field {
  readonly tag: string;
  readonly lineNumber: number;
  readonly lines: string[];
  /** Of a :61:, the lines of the :86: fields after it. */
  readonly details: string[];
}

const TAG = /^(?:.*\{4:)?\s*:(20|21|25|28C?|60[FM]|61|62[FM]|64|65|86):/;
const BALANCE = /^([CD])\d{6}([A-Z]{3})([\d,.]+)/;
const ENTRY = /^(\d\d)(\d\d)(\d\d)(?:(\d\d)(\d\d)| {4})?(R?[CD])[A-Z]?(\d[\d,.]*)[A-Z]/;
const NUMBERED_PIECES = /^\d{3}>\d\d/;
const BIC_OR_IBAN = /^(?:[A-Z]{6}2[A-Z\d]{1,4}|[A-Z]{2}\d\d[A-Z\d]{10,30}) *$/;

export function isMt940(text: string): boolean {
  const start = text.slice(0, 5000);
  return /(?:^|\{4:)\s*:20:/m.test(start) && /^\s*:25:/m.test(start);
}

function fieldsOf(text: string): Field[] {
  const lines = text.split('\n');
  const fields: Field[] = [];
  let open: string[] = [];
  for (const [index, line] of lines.entries()) {
    const [marker = '', tag = ''] = TAG.exec(line) ?? [];
    const entry = fields.at(-1)?.tag === '61' ? fields.at(-1) : undefined;
    // A time that wraps in a description can look like the tag :20: or :25:.
    const isText = entry && tag < '6' && !(tag === '20' && /^\s*:2[15]:/.test(lines[index + 1] ?? ''));
    const value = line.slice(marker.length);
    if (!tag || isText) open.push(line);
    else if (entry && tag === '86') {
      open = entry.details;
      open.push(value);
    } else {
      open = [value];
      fields.push({ tag, lineNumber: index + 1, lines: open, details: [] });
    }
  }
  return fields;
}

/** A full line wraps in the middle of a word, and ING counts the tag in the first. A short one ends a word. */
function unwrap(lines: readonly string[]): string {
  const tagged = isTagged(lines[0]?.trimStart() ?? '');
  const isFull = (line: string, index: number): boolean =>
    line.length === LINE_WIDTH || (index === 0 && line.length === LINE_WIDTH - ':86:'.length);
  const fit = (line: string, index: number): string => {
    if (!tagged) return line.trimEnd().padEnd(LINE_WIDTH);
    return isFull(line, index) ? line : line.trimEnd();
  };
  return lines.map(fit).join('').trimStart();
}

/** Triodos may cut its text into the numbered pieces >20 to >29, of which the first can be a BIC and an IBAN. */
function joinPieces(text: string): string {
  return Array.from(text.matchAll(/>2\d([^>]*)/g), ([, piece = '']) => piece)
    .filter((piece) => !BIC_OR_IBAN.test(piece))
    .join('');
}

function detailsOf({ lines, details }: Field): Details {
  if (NUMBERED_PIECES.test(details[0] ?? '')) return splitDetails(joinPieces(details.join('')));

  const found = splitDetails(unwrap(details));
  if (found.counterparty) return found;

  // ASN and SNS name the counterparty on the second line of the :61:, and again after its account in the :86:.
  const name = cleanText(lines[1] ?? '');
  const heading = cleanText(details[0] ?? '');
  if (!name || !heading.includes(` ${name}`)) return found;
  return {
    counterparty: heading.slice(heading.indexOf(` ${name}`) + 1),
    description: cleanText(unwrap(details.slice(1))),
  };
}

function entryOf(field: Field): { day: string; amountCents: number } {
  const line = field.lines[0] ?? '';
  const [, year, valueMonth, valueDay, month = valueMonth, day = valueDay, mark, amount = ''] =
    ENTRY.exec(line.trim()) ?? refuseFile('row-misshapen', field.lineNumber, `:61:${line}`);
  // The booking date has no year: it lies nearest to the value date.
  const bookingYear = 2000 + Number(year) + Math.round((Number(valueMonth) - Number(month)) / 12.5);
  const cents = readCents(amount, field.lineNumber);
  return {
    day: `${bookingYear}-${month}-${day}`,
    amountCents: mark === 'C' || mark === 'RD' ? cents : 0 - cents,
  };
}

function balanceOf({ tag, lines, lineNumber }: Field): { currency: string; cents: number } {
  const line = lines[0] ?? '';
  const [, mark, currency = '', amount = ''] =
    BALANCE.exec(line.trim()) ?? refuseFile('row-misshapen', lineNumber, `:${tag}:${line}`);
  return { currency, cents: readCents(amount, lineNumber) * (mark === 'C' ? 1 : -1) };
}

export function readMt940(text: string): Statement {
  const statement = emptyStatement('mt940');
  const readDay = dayReader('day-first');
  let account = '';
  let balance = { currency: '', cents: 0 };
  let unclosed: Field | undefined;

  for (const field of fieldsOf(text)) {
    if (field.tag === '25') account = accountKey(field.lines[0] ?? '');
    if (field.tag === '20' && unclosed) break;
    if (field.tag === '20' || field.tag === '61') unclosed = field;
    if (field.tag.startsWith('60')) balance = balanceOf(field);
    if (field.tag.startsWith('62')) {
      statement.balancesAgree &&= balanceOf(field).cents === balance.cents;
      unclosed = undefined;
    }
    if (field.tag !== '61') continue;

    const { day, amountCents } = entryOf(field);
    balance.cents += amountCents;
    if (!isEuro(balance.currency)) statement.otherCurrencies.push(balance.currency);
    else
      statement.transactions.push({
        date: readDay(day, field.lineNumber),
        amountCents,
        ...detailsOf(field),
        account,
      });
  }
  return unclosed ? refuseFile('file-damaged', unclosed.lineNumber) : statement;
}
