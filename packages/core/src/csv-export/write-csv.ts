import Papa from 'papaparse';
import { formatTypedCents } from '../amounts';

const BYTE_ORDER_MARK = '\ufeff';

// Text that a spreadsheet would run gets an apostrophe before it. So does such text that already has
// one, which lets `originalCsvText` undo it exactly. A negative amount stays a number.
const FORMULA = /^(?!-\d+(,\d+)?$)'*[=+\-@\t\r]/;
const INERT_FORMULA = /^'+[=+\-@\t\r]/;

/** As Dutch Excel opens it by double click: UTF-8 with a byte order mark, semicolons, no `sep=` line. */
export function writeCsv(rows: readonly (readonly string[])[]): string {
  const lines = Papa.unparse(rows as string[][], {
    delimiter: ';',
    newline: '\r\n',
    escapeFormulae: FORMULA,
  });
  return `${BYTE_ORDER_MARK}${lines}\r\n`;
}

/** `-1234,50` in either language, since the notation must suit the spreadsheet and not the reader. */
export function csvAmount(cents: number | undefined): string {
  return formatTypedCents(cents, 'nl');
}

/** The text of a cell as it was before `writeCsv` made it inert. */
export function originalCsvText(cell: string): string {
  return INERT_FORMULA.test(cell) ? cell.slice(1) : cell;
}
