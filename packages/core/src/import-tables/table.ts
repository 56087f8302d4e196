import { isFormulaError } from './formula-error';

export interface TableRow {
  /** As a spreadsheet numbers it. */
  readonly number: number;
  /** Trimmed. */
  readonly cells: readonly string[];
}

/** A CSV file or one sheet of a workbook, without its empty rows. */
export interface Table {
  readonly name?: string | undefined;
  readonly rows: readonly TableRow[];
}

/** Titles and export details above a table take no more rows than this. */
export const MAX_PREAMBLE_ROWS = 30;

export function cellAt({ cells }: TableRow, column: number | undefined): string {
  return column === undefined ? '' : (cells[column] ?? '');
}

/** For a name or a description, which she can do without: a failed formula leaves it empty. */
export function wordsAt(row: TableRow, column: number | undefined): string {
  const cell = cellAt(row, column);
  return isFormulaError(cell) ? '' : cell;
}

/** Whether it holds a date or an amount, or should have. Headings, units and notes do not. */
export const mayBeFigure = (cell: string): boolean => /\d/.test(cell) || isFormulaError(cell);

const TOTAL = /^(?:sub|eind|jaar|kwartaal|maand|week|grand )?-?tota(?:al|len|ls?)\b|\btotaal:?$/i;

/** `Totaal januari` or `Januari totaal`, but also `Total Zaandam`. */
export const namesTotal = (cell: string): boolean => TOTAL.test(cell);

/** A sum below a table or a month. The check on the date keeps a payment to Total, the filling station. */
export function isTotalRow(row: TableRow, dateColumn: number | undefined): boolean {
  const date = cellAt(row, dateColumn);
  return namesTotal(date) || (!mayBeFigure(date) && row.cells.some(namesTotal));
}
