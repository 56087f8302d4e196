// The names differ by program and language: #DIV/0! is #DEEL/0! in Dutch Excel, and LibreOffice also has Err:502.
const FORMULA_ERROR = /^(?:#[\p{L}_.]+(?:\/0)?[!?]|#N\/[AB]|#GETTING_DATA|(?:Err|Fout):\d{3})$/u;

/** What a spreadsheet shows, and saves, in place of the result of a formula that fails. */
export const isFormulaError = (cell: string): boolean => FORMULA_ERROR.test(cell);
