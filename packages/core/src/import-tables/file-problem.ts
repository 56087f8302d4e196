import { accept, type Result, refuse } from '../result';
import { isFormulaError } from './formula-error';

export const MAX_IMPORT_MB = 50;
export const MAX_IMPORT_BYTES = MAX_IMPORT_MB * 1024 * 1024;
export const MAX_IMPORT_ROWS = 200_000;
/** Excel can save all its 16,384 columns as empty cells. */
export const MAX_ROW_LENGTH = 20_000;
export const MAX_IMPORT_CELLS = 6_000_000;

export type FileProblemCode =
  | 'file-empty'
  | 'file-too-large'
  | 'file-unreadable'
  | 'file-damaged'
  | 'file-is-pdf'
  | 'file-is-old-excel'
  | 'too-many-rows'
  | 'row-too-long'
  | 'too-many-cells'
  | 'not-a-bank-file'
  | 'no-bookings'
  | 'not-in-euros'
  | 'column-missing'
  | 'row-misshapen'
  | 'date-invalid'
  | 'date-ambiguous'
  | 'amount-invalid'
  | 'amount-ambiguous'
  | 'amount-too-large'
  | 'side-unknown'
  | 'value-invalid'
  | 'formula-error';

/** Why a file is refused. Nothing of it is imported. */
export interface FileProblem {
  readonly code: FileProblemCode;
  /** Counted from 1: the row of a table, the line of a text or the entry of a CAMT.053 file. */
  readonly row?: number | undefined;
  readonly value?: string | undefined;
  /** The file within a ZIP, or the sheet of a workbook. */
  readonly part?: string | undefined;
}

/** Ends the reading from deep inside a reader. It never leaves core: see `unlessRefused`. */
export class FileRefusal extends Error {
  readonly problem: FileProblem;

  constructor(problem: FileProblem) {
    super(problem.code);
    this.problem = problem;
  }
}

/** Where the value is a formula's error, that is the cause, whatever its column should have held. */
export function refuseFile(code: FileProblemCode, row?: number, value?: string): never {
  throw new FileRefusal({ code: isFormulaError(value ?? '') ? 'formula-error' : code, row, value });
}

export function refusalOf(error: unknown): Result<never, FileProblem> {
  if (error instanceof FileRefusal) return refuse(error.problem);
  throw error;
}

export function unlessRefused<Value>(read: () => Value): Result<Value, FileProblem> {
  try {
    return accept(read());
  } catch (error) {
    return refusalOf(error);
  }
}

/** Adds to a refusal where it happened. */
export function withinPart<Value>(part: string | undefined, read: () => Value): Value {
  const result = unlessRefused(read);
  if (result.ok) return result.value;
  throw new FileRefusal({ part, ...result.problem });
}
