import { strFromU8, strToU8, type Unzipped, zipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/universal';
import { scale } from '../amounts';
import { refuseFile, type Table } from '../import-tables';
import { tableRows, unfoldSingleColumn } from './csv';

function cellText(value: unknown): string {
  if (value instanceof Date) return Number.isNaN(value.getTime()) ? '?' : value.toISOString().slice(0, 10);
  if (typeof value !== 'number' || Number.isInteger(value)) return String(value ?? '');
  // A formula's result has more decimals than the cents that the sheet shows.
  return (scale(Math.round(value * 1e6), 1, 1e4) / 100).toFixed(2);
}

const ERROR_CELL_TYPE = /(<(?:\w+:)?c(?=\s)[^<>]*?\st=["'])e(?=["'])/g;

/** The library reads a failed formula as an empty cell. Marked as text, it gives its error, as in a CSV file. */
function withErrorsAsText(name: string, content: Uint8Array): Uint8Array {
  if (!/^xl\/worksheets\/[^/]+$/.test(name)) return content;
  const xml = strFromU8(content);
  const marked = xml.replace(ERROR_CELL_TYPE, '$1str');
  return marked.length === xml.length ? content : strToU8(marked);
}

export async function readWorkbook(entries: Unzipped): Promise<Table[]> {
  const marked = Object.entries(entries).map(([name, content]) => [name, withErrorsAsText(name, content)]);
  // The library inflates a large entry in a Worker, which Hermes lacks, so it gets them uncompressed.
  const stored = zipSync(Object.fromEntries(marked), { level: 0 }).buffer as ArrayBuffer;
  const sheets = await readXlsxFile(stored).catch(() => refuseFile('file-unreadable'));
  return sheets.map(({ sheet, data }) => ({
    name: sheet,
    rows: tableRows(unfoldSingleColumn(data.map((cells) => cells.map(cellText)))),
  }));
}
