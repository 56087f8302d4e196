export { cleanText, keyword, parseCentsCell, plainNumber, readCents, sideNamedBy } from './cells';
export { type DayOrder, dayOrderOf, dayReader, parseDayCell } from './day-cells';
export {
  type FileProblem,
  FileRefusal,
  MAX_IMPORT_BYTES,
  MAX_IMPORT_CELLS,
  MAX_IMPORT_ROWS,
  MAX_ROW_LENGTH,
  refusalOf,
  refuseFile,
  unlessRefused,
  withinPart,
} from './file-problem';
export { isFormulaError } from './formula-error';
export { describeFileProblem } from './problem-text';
export {
  cellAt,
  isTotalRow,
  MAX_PREAMBLE_ROWS,
  mayBeFigure,
  namesTotal,
  type Table,
  type TableRow,
  wordsAt,
} from './table';
