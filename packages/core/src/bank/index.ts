export { readBankFile } from './read-bank-file';
export type { BankTransaction } from './transaction';
export { describeBankWarning } from './warning-text';
