import Papa from 'papaparse';
import {
  MAX_IMPORT_CELLS,
  MAX_IMPORT_ROWS,
  MAX_ROW_LENGTH,
  refuseFile,
  type Table,
  type TableRow,
} from '../import-tables';
import { groupBy } from '../lists';

/** In order of preference: a comma is also the decimal mark. */
const DELIMITERS = ['\t', ';', ',', '|'];
const SAMPLE_LENGTH = 20_000;

/** The more rows that it splits alike the better. Papa's own guess is thrown by a title above the table. */
function delimiterFit(sample: string, delimiter: string): number {
  const { data } = Papa.parse<string[]>(sample, { delimiter, newline: '\n' });
  const byWidth = groupBy(data, (cells) => cells.length);
  return Math.max(0, ...[...byWidth].map(([width, rows]) => rows.length * Math.min(width - 1, 2)));
}

export function tableRows(grid: readonly (readonly string[])[]): TableRow[] {
  const rows = grid
    .map((cells, index) => ({ number: index + 1, cells: cells.map((cell) => cell.trim()) }))
    .filter(({ cells }) => cells.some(Boolean));
  return rows.length > MAX_IMPORT_ROWS ? refuseFile('too-many-rows') : rows;
}

/** Checked before parsing, which takes memory for each cell and more than linear time within a row of quotes. */
function refuseOversized(text: string, delimiter: string): void {
  const lines = text.split('\n', 2 * MAX_IMPORT_ROWS);
  const tooLong = lines.findIndex((line) => line.length > MAX_ROW_LENGTH);
  if (tooLong >= 0) refuseFile('row-too-long', tooLong + 1);

  let cells = 0;
  for (let at = text.indexOf(delimiter); at >= 0; at = text.indexOf(delimiter, at + 1)) {
    if (++cells > MAX_IMPORT_CELLS) refuseFile('too-many-cells');
  }
}

function split(text: string): string[][] {
  const fits = DELIMITERS.map((delimiter) => delimiterFit(text.slice(0, SAMPLE_LENGTH), delimiter));
  const delimiter = DELIMITERS[fits.indexOf(Math.max(...fits))] ?? ',';
  refuseOversized(text, delimiter);
  // Papa takes a quote after a space for text.
  const tight = text.replace(new RegExp(`([${delimiter}]) "(?!"[^${delimiter}\\n])`, 'g'), '$1"');
  const { data, errors, meta } = Papa.parse<string[]>(tight, {
    delimiter,
    newline: '\n',
    preview: 2 * MAX_IMPORT_ROWS,
  });
  if (meta.truncated) refuseFile('too-many-rows');

  // A stray quote within a text is harmless, unless it swallowed the rows after it.
  const broken = errors.find(
    ({ code, row = 0 }) => code === 'MissingQuotes' || data[row]?.some((cell) => cell.includes('\n')),
  );
  return broken ? refuseFile('file-damaged', (broken.row ?? 0) + 1) : data;
}

/** Dutch Excel puts each line of a comma-separated file in one cell, and saves it that way. */
export function unfoldSingleColumn(grid: string[][]): string[][] {
  const folded = grid.filter(
    ([first = '', ...rest]) => first.split(',', 3).length > 2 && !rest.some(Boolean),
  );
  if (folded.length <= grid.filter((cells) => cells.some(Boolean)).length / 2) return grid;
  return split(grid.map((cells) => cells.filter(Boolean).join(';')).join('\n'));
}

export function readCsv(text: string): Table {
  return { rows: tableRows(unfoldSingleColumn(split(text))) };
}
