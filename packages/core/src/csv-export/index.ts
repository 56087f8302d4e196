export { type TransactionColumn, transactionCsvText } from './transaction-columns';
export { csvAmount, originalCsvText, writeCsv } from './write-csv';
