import { formatNumber } from '../amounts';
import { defineText, type Language } from '../language';
import { cleanText } from './cells';
import {
  type FileProblem,
  type FileProblemCode,
  MAX_IMPORT_CELLS,
  MAX_IMPORT_MB,
  MAX_IMPORT_ROWS,
  MAX_ROW_LENGTH,
} from './file-problem';

const MAX_QUOTED_LENGTH = 60;

type Words = { readonly row: string } & Record<FileProblemCode, (value: string) => string>;

const text = defineText<Words>({
  nl: {
    row: 'Regel',
    'file-empty': () => 'Het bestand is leeg. Download het opnieuw.',
    'file-too-large': () => `Het bestand is groter dan ${MAX_IMPORT_MB} MB. Kies een kortere periode.`,
    'file-unreadable': () => 'Het bestand is niet te openen. Het is beschadigd of heeft een wachtwoord.',
    'file-damaged': () => 'Het bestand is beschadigd of afgebroken. Download het opnieuw.',
    'row-too-long': () =>
      `Deze regel heeft meer dan ${formatNumber(MAX_ROW_LENGTH, 0, 'nl')} tekens. Is dit wel een tabel?`,
    'too-many-cells': () =>
      `Het bestand heeft meer dan ${formatNumber(MAX_IMPORT_CELLS, 0, 'nl')} cellen. Haal lege kolommen weg of kies een kortere periode.`,
    'file-is-pdf': () => 'Dit is een PDF. Download je transacties als CSV.',
    'file-is-old-excel': () =>
      'Dit is een oud Excel-bestand (.xls), of het heeft een wachtwoord. Sla het op als .xlsx of CSV, zonder wachtwoord.',
    'too-many-rows': () =>
      `Het bestand heeft meer dan ${formatNumber(MAX_IMPORT_ROWS, 0, 'nl')} regels. Kies een kortere periode.`,
    'not-a-bank-file': () =>
      'De kolommen van dit bestand zijn niet die van een bekende bank. Download je transacties als CSV, MT940 of CAMT.053.',
    'no-bookings': () => 'Er staan geen regels met een datum en een bedrag in dit bestand.',
    'not-in-euros': (value) => `De bedragen zijn in ${value}. Kies een rekening in euro’s.`,
    'column-missing': (value) => `De kolom ${value} ontbreekt.`,
    'row-misshapen': (value) => `De regel die begint met ${value} past niet in de kolommen.`,
    'date-invalid': (value) => `${value} is geen datum van deze eeuw, zoals 31-01-2027.`,
    'date-ambiguous': (value) =>
      `Bij ${value} is niet te zien wat de dag is en wat de maand. Download het bestand opnieuw en open het niet in Excel.`,
    'amount-invalid': (value) => `${value} is geen bedrag, zoals 12,50.`,
    'amount-ambiguous': (value) =>
      `Het bedrag ${value} is op twee manieren te lezen. Schrijf het met twee cijfers achter de komma.`,
    'amount-too-large': (value) => `Het bedrag ${value} is hoger dan €\u00a01.000.000.`,
    'side-unknown': (value) => `Aan ${value} is niet te zien of het geld erbij komt of eraf gaat.`,
    'value-invalid': (value) => `De waarde ${value} past niet in zijn kolom.`,
    'formula-error': (value) =>
      `Een formule geeft de fout ${value}. Herstel de formule of typ de waarde in de cel.`,
  },
  en: {
    row: 'Row',
    'file-empty': () => 'The file is empty. Download it again.',
    'file-too-large': () => `The file is larger than ${MAX_IMPORT_MB} MB. Choose a shorter period.`,
    'file-unreadable': () => 'The file cannot be opened. It is damaged or has a password.',
    'file-damaged': () => 'The file is damaged or cut short. Download it again.',
    'row-too-long': () =>
      `This row has more than ${formatNumber(MAX_ROW_LENGTH, 0, 'en')} characters. Is this a table?`,
    'too-many-cells': () =>
      `The file has more than ${formatNumber(MAX_IMPORT_CELLS, 0, 'en')} cells. Remove empty columns or choose a shorter period.`,
    'file-is-pdf': () => 'This is a PDF. Download your transactions as CSV.',
    'file-is-old-excel': () =>
      'This is an old Excel file (.xls), or it has a password. Save it as .xlsx or CSV, without a password.',
    'too-many-rows': () =>
      `The file has more than ${formatNumber(MAX_IMPORT_ROWS, 0, 'en')} rows. Choose a shorter period.`,
    'not-a-bank-file': () =>
      'The columns of this file are not those of a known bank. Download your transactions as CSV, MT940 or CAMT.053.',
    'no-bookings': () => 'This file has no rows with a date and an amount.',
    'not-in-euros': (value) => `The amounts are in ${value}. Choose an account in euros.`,
    'column-missing': (value) => `The column ${value} is missing.`,
    'row-misshapen': (value) => `The row that starts with ${value} does not fit the columns.`,
    'date-invalid': (value) => `${value} is not a date in this century, such as 31-01-2027.`,
    'date-ambiguous': (value) =>
      `In ${value} the day cannot be told from the month. Download the file again and do not open it in Excel.`,
    'amount-invalid': (value) => `${value} is not an amount, such as 12.50.`,
    'amount-ambiguous': (value) => `The amount ${value} can be read in two ways. Write it with two decimals.`,
    'amount-too-large': (value) => `The amount ${value} is more than €1,000,000.`,
    'side-unknown': (value) => `${value} does not say whether the money comes in or goes out.`,
    'value-invalid': (value) => `The value ${value} does not fit its column.`,
    'formula-error': (value) =>
      `A formula gives the error ${value}. Fix the formula or type the value into the cell.`,
  },
});

const emptyCell = defineText({ nl: '(leeg)', en: '(empty)' });

/** One line, such as `Regel 12: “31-02-2026” is geen datum…`. */
export function describeFileProblem(
  { code, row, value = '', part }: FileProblem,
  language: Language,
): string {
  const words = text[language];
  const shown = cleanText(value.slice(0, MAX_QUOTED_LENGTH));
  const place = [part && cleanText(part), row && `${words.row} ${row}`].filter(Boolean).join(', ');
  return (place && `${place}: `) + words[code](shown ? `“${shown}”` : emptyCell[language]);
}
