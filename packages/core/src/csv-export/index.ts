export * from './transaction-columns';
export * from './write-csv';
