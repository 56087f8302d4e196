import { type FileProblem, refusalOf, type Table, withinPart } from '../import-tables';
import { accept, type Result } from '../result';
import { readCsv } from './csv';
import { type FilePart, openFile } from './open-file';

export function tableOf(part: FilePart): Table {
  return 'table' in part ? part.table : { ...readCsv(part.text), name: part.name };
}

/** The table of a CSV file, or each sheet of an XLSX workbook. */
export function readTables(bytes: Uint8Array): Promise<Result<Table[], FileProblem>> {
  return openFile(bytes)
    .then((parts) => accept(parts.map((part) => withinPart(part.name, () => tableOf(part)))))
    .catch(refusalOf);
}
