import type { Day } from '../dates';
import { keyword } from '../import-tables';

export interface BankTransaction {
  /** The booking date. */
  readonly date: Day;
  /** Money in is positive. */
  readonly amountCents: number;
  readonly counterparty: string;
  readonly description: string;
  /** The last digits of her own account, which every format spells alike. Empty if the file lacks it. */
  readonly account: string;
}

/** Worth telling her, but no reason to refuse the file. */
export type BankWarning =
  | { readonly code: 'balance-mismatch' }
  | {
      readonly code: 'not-completed' | 'other-currency' | 'repeated-rows' | 'unknown-files';
      readonly count: number;
    };

export interface BankFile {
  readonly transactions: BankTransaction[];
  readonly warnings: BankWarning[];
}

/** What a reader finds in one file. */
export interface Statement {
  readonly format: 'table' | 'mt940' | 'camt053';
  readonly transactions: BankTransaction[];
  balancesAgree: boolean;
  notCompleted: number;
  /** One for each row that was left out. */
  readonly otherCurrencies: string[];
}

export function emptyStatement(format: Statement['format']): Statement {
  return { format, transactions: [], balancesAgree: true, notCompleted: 0, otherCurrencies: [] };
}

const ACCOUNT_DIGITS = 7;

export function accountKey(account: string): string {
  const digits = account.replace(/^\s*[A-Z]{2}\d\d/i, '').replace(/\D/g, '');
  return digits ? digits.padStart(ACCOUNT_DIGITS, '0').slice(-ACCOUNT_DIGITS) : '';
}

export function isEuro(currency: string): boolean {
  return ['EUR', '', '€'].includes(currency) || ['eur', 'euro'].includes(keyword(currency));
}
