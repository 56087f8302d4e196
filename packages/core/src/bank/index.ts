export * from './read-bank-file';
export type { BankTransaction } from './transaction';
export * from './warning-text';
