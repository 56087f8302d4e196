export * from './read-bank-file';
export type { BankFile, BankTransaction, BankWarning } from './transaction';
export * from './warning-text';
