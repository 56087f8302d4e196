import { strFromU8, strToU8, type Unzipped, zipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/universal';
import { scale, sumBy } from '../amounts';
import { MAX_IMPORT_CELLS, refuseFile, type Table } from '../import-tables';
import { tableRows, unfoldSingleColumn } from './csv';

function cellText(value: unknown): string {
  if (value instanceof Date) return Number.isNaN(value.getTime()) ? '?' : value.toISOString().slice(0, 10);
  if (typeof value !== 'number' || Number.isInteger(value)) return String(value ?? '');
  // A formula's result has more decimals than the cents that the sheet shows.
  return (scale(Math.round(value * 1e6), 1, 1e4) / 100).toFixed(2);
}

const ERROR_CELL_TYPE = /(<(?:\w+:)?c(?=\s)[^<>]*?\st=["'])e(?=["'])/g;
const FILLED_CELL = /<(?:\w+:)?c(\s[^<>]*[^<>/])>\s*<[^/]/g;
const ROW_NUMBER = /<(?:\w+:)?row(?=\s)[^<>]*?\sr=["'](\d+)/g;
const ADDRESS = /\sr=["']([A-Z]+)(\d+)/;

/** The library reads a failed formula as an empty cell. Marked as text, it gives its error, as in a CSV file. */
const withErrorsAsText = (xml: string): string => xml.replace(ERROR_CELL_TYPE, '$1str');

/** The library fills in every empty cell up to the last row and column, so one stray value can take all memory. */
function cellCountOf(xml: string): number {
  let [height, width] = [0, 0];
  for (const [, attributes = ''] of xml.matchAll(FILLED_CELL)) {
    const [, letters = '', row = 0] = ADDRESS.exec(attributes) ?? [];
    const column = [...letters].reduce((number, letter) => number * 26 + letter.charCodeAt(0) - 64, 0);
    [height, width] = [Math.max(height, Number(row)), Math.max(width, column)];
  }
  let lastRow = 0;
  for (const [, row] of xml.matchAll(ROW_NUMBER)) lastRow = Math.max(lastRow, Number(row));
  // Each row takes room, also an empty one.
  return Math.max(height * width, lastRow);
}

export async function readWorkbook(entries: Unzipped): Promise<Table[]> {
  const worksheets = Object.entries(entries)
    .filter(([name]) => /^xl\/worksheets\/[^/]+$/.test(name))
    .map(([name, content]) => ({ name, xml: strFromU8(content) }));
  if (sumBy(worksheets, ({ xml }) => cellCountOf(xml)) > MAX_IMPORT_CELLS) refuseFile('too-many-cells');
  const marked = { ...entries };
  for (const { name, xml } of worksheets) {
    const changed = withErrorsAsText(xml);
    if (changed.length !== xml.length) marked[name] = strToU8(changed);
  }
  // The library inflates a large entry in a Worker, which Hermes lacks, so it gets them uncompressed.
  const stored = zipSync(marked, { level: 0 }).buffer as ArrayBuffer;
  const sheets = await readXlsxFile(stored).catch(() => refuseFile('file-unreadable'));
  return sheets.map(({ sheet, data }) => ({
    name: sheet,
    rows: tableRows(unfoldSingleColumn(data.map((cells) => cells.map(cellText)))),
  }));
}
