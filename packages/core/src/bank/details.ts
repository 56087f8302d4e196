import { cleanText } from '../import-tables';

/** Banks pack the counterparty and the payer's message into one text, each in a way of its own. */
export interface Details {
  readonly counterparty: string;
  readonly description: string;
}

/** Longer than any bank writes. It bounds the work of the patterns below. */
const MAX_DETAILS_LENGTH = 1000;

export const LINE_WIDTH = 65;

const TAG =
  /\/(TRTP|IBAN|BBAN|BIC|NAME|REMI|EREF|MARF|CSID|CNTP|ORDP|BENM|ADDR|ISDT|PREF|RTRN|PURP|ULTC|ULTD|ULTB|ID|SVCL|NRTX|ACCW|CDTRREF|CDTRREFTP|EXCH|CHGS|OCMT)\//;
const LABEL =
  /(Naam|Name|Omschrijving|Description|IBAN|BIC|Betalingskenm(?:erk|\.)|Kenmerk|Reference|Machtiging(?: ID)?|Mandate ID|Incassant(?: ID)?|Creditor ID|ID debiteur|Valutadatum|Value date|Datum\/Tijd|Date\/time|\bVoor|\bREK): /i;

/** A till's name, as ABN AMRO (two ways), ASN and SNS, ING and Triodos write it; then ABN AMRO's old transfers. */
const NAME_IN_FREE_TEXT = [
  /^(?:BEA|GEA) NR:\S+ \S+\d\d[.:]\d\d (.+?) ?,PAS/i,
  /^(?:BEA|GEA|eCom), \w+(?: Pay)? (.+?)(?: ?,PAS| NR:)/i,
  /^([^>]{1,40}?) ?>.* \d{1,2}\.\d\d\.\d{4}/,
  /BETAALAUTOMAAT (.+?) \/ /,
  /^(.{1,40}?) - .{0,40}- TERMINAL /,
  /^(?:\d\d\.\d\d\.\d\d\.\d{3}|GIRO \d+) (.{1,32})/,
  /^(ABN AMRO Bank)/,
];

export const isTagged = (text: string): boolean => text.search(TAG) === 0;

/** The first value of each name. */
function fieldsOf(text: string, name: RegExp): Map<string, string> {
  const [lead = '', ...parts] = text.split(name);
  const fields = new Map([['', lead]]);
  for (let index = 0; index < parts.length; index += 2) {
    const key = parts[index]?.toLowerCase() ?? '';
    if (!fields.has(key)) fields.set(key, parts[index + 1] ?? '');
  }
  return fields;
}

function taggedDetails(text: string): Details {
  const fields = fieldsOf(text, TAG);
  // /CNTP/ holds account, BIC, name and town.
  const name = fields.get('name') ?? fields.get('cntp')?.split('/')[2] ?? '';
  const message = fields.get('remi')?.replace(/^(?:USTD\/\/|STRD\/(?:CUR|ISO)\/)/, '');
  const tidy = (value: string): string => cleanText(value).replace(/\/+$/, '').trim();
  const description = tidy(message ?? fields.get('trtp') ?? fields.get('eref') ?? '');
  return { counterparty: tidy(name) || nameInFreeText(description), description };
}

function nameInFreeText(text: string): string {
  for (const pattern of NAME_IN_FREE_TEXT) {
    const name = pattern.exec(text)?.[1];
    if (name) return name.trim();
  }
  return '';
}

/** ABN AMRO prints two columns of 32 characters with a space between them, also in the middle of a word. */
function joinColumns(text: string): string {
  if (!/^SEPA .{27} \S/.test(text)) return text;
  return text.replace(new RegExp(`(.{32}) (.{0,${LINE_WIDTH - 33}})`, 'g'), '$1$2');
}

function labelledDetails(text: string): Details {
  const fields = fieldsOf(joinColumns(text), LABEL);
  const field = (...names: string[]): string =>
    cleanText(names.map((name) => fields.get(name)).find(Boolean) ?? '');
  const whole = cleanText(text);
  const counterparty = field('naam', 'name');
  const beforeAccount = fields.has('rek') ? cleanText(text.slice(0, text.search(/\bREK: /i))) : whole;
  return {
    counterparty: counterparty || nameInFreeText(whole),
    description: field('omschrijving', 'description') || beforeAccount,
  };
}

export function splitDetails(text: string): Details {
  const details = text.slice(0, MAX_DETAILS_LENGTH);
  return isTagged(details) ? taggedDetails(details) : labelledDetails(details);
}
