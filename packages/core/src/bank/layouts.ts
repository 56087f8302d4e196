export type Field =
  | 'date'
  | 'amount'
  /** Says whether an unsigned amount comes in or goes out. */
  | 'direction'
  | 'fee'
  /** Says whether the payment went through. */
  | 'state'
  | 'currency'
  | 'account'
  | 'counterAccount'
  | 'counterparty'
  | 'balanceBefore'
  | 'balanceAfter';

interface Common {
  readonly bank: string;
  /** The description also holds labelled fields, or the name of a till. */
  readonly packedDescription?: true;
  /** The description stands between single quotes, which do not protect its commas. */
  readonly quotedDescription?: true;
}

/** Headings are matched as keywords, so case, accents and punctuation do not matter. `|` parts spellings, best first. */
export interface NamedLayout extends Common {
  readonly headings: Partial<Record<Field, string>> & { readonly date: string; readonly amount: string };
  readonly description: readonly string[];
}

/** For a file without headings. Columns count from 0. */
export interface PositionalLayout extends Common {
  readonly columns: Partial<Record<Field, number>> & { readonly date: number; readonly amount: number };
  readonly description: readonly number[];
  /** What tells a row of this layout from any other. */
  readonly shape: Readonly<Record<number, RegExp>>;
}

export const NAMED_LAYOUTS: readonly NamedLayout[] = [
  {
    bank: 'ING',
    headings: {
      date: 'Datum|Date',
      amount: 'Bedrag (EUR)|Amount (EUR)',
      direction: 'Af Bij|Debit/credit',
      account: 'Rekening|Account',
      counterAccount: 'Tegenrekening|Counterparty',
      counterparty: 'Naam / Omschrijving|Name / Description',
      balanceAfter: 'Saldo na mutatie|Resulting balance',
    },
    description: ['Mededelingen|Notifications'],
    packedDescription: true,
  },
  {
    bank: 'ING savings',
    headings: {
      date: 'Datum|Date',
      amount: 'Bedrag|Amount',
      direction: 'Af Bij|Debit/credit',
      currency: 'Valuta|Currency',
      account: 'Rekening|Account',
      counterAccount: 'Tegenrekening|Counterparty',
      counterparty: 'Omschrijving|Description',
      balanceAfter: 'Saldo na mutatie|Resulting balance',
    },
    description: ['Mededelingen|Notifications'],
  },
  {
    bank: 'Rabobank',
    headings: {
      date: 'Datum|Date',
      amount: 'Bedrag|Amount',
      currency: 'Munt|Ccy|Valuta',
      account: 'IBAN/BBAN',
      counterAccount: 'Tegenrekening IBAN/BBAN|Counterpty IBAN/BBAN|IBAN/BBAN tegenpartij',
      counterparty: 'Naam tegenpartij|Name Counterpty',
      balanceAfter: 'Saldo na trn|Bal After Bkng|Saldo na boeking',
    },
    description: [
      'Omschrijving-1|Description-1',
      'Omschrijving-2|Description-2',
      'Omschrijving-3|Description-3',
    ],
  },
  {
    bank: 'Rabobank credit card',
    headings: {
      date: 'Datum|Date',
      amount: 'Bedrag|Amount',
      currency: 'Munt|Ccy',
      account: 'Creditcard Nummer|Credit Card Number',
      counterAccount: 'Tegenrekening IBAN|Counterpty IBAN',
      counterparty: 'Omschrijving|Description',
    },
    description: [],
  },
  {
    bank: 'ABN AMRO workbook',
    headings: {
      date: 'Transactiedatum|transactiondate',
      amount: 'Transactiebedrag|amount',
      currency: 'Muntsoort|mutationcode',
      account: 'Rekeningnummer|accountNumber',
      balanceAfter: 'Eindsaldo|endsaldo',
    },
    description: ['Omschrijving|description'],
    packedDescription: true,
  },
  {
    bank: 'ASN, SNS and RegioBank',
    headings: {
      date: 'Datum',
      amount: 'Bedrag bij/af|Bedrag',
      currency: 'Valuta boeking|Valuta saldo',
      account: 'Je rekening',
      counterAccount: 'Van / naar',
      counterparty: 'Naam',
      balanceBefore: 'Saldo voor boeking',
    },
    description: ['Omschrijving'],
    packedDescription: true,
    quotedDescription: true,
  },
  {
    bank: 'Knab',
    headings: {
      date: 'Boekdatum|Transactiedatum',
      amount: 'Bedrag',
      direction: 'CreditDebet',
      currency: 'Valutacode',
      account: 'Rekeningnummer',
      counterAccount: 'Tegenrekeningnummer',
      counterparty: 'Tegenrekeninghouder',
    },
    description: ['Omschrijving'],
  },
  {
    bank: 'bunq',
    headings: {
      date: 'Datum|Date',
      amount: 'Bedrag|Amount',
      account: 'Rekening|Account',
      counterAccount: 'Tegenrekening|Tegenpartij|Counterparty',
      counterparty: 'Naam|Name',
    },
    description: ['Omschrijving|Description'],
  },
  {
    bank: 'Revolut',
    headings: {
      date: 'Datum voltooid|Completed Date',
      amount: 'Bedrag|Amount',
      fee: 'Kosten|Fee',
      state: 'Status|State',
      currency: 'Valuta|Currency',
      account: 'Product',
      counterparty: 'Beschrijving|Description',
      balanceAfter: 'Saldo|Balance',
    },
    description: ['Beschrijving|Description'],
  },
  {
    bank: 'Revolut Business',
    headings: {
      date: 'Date completed (UTC)',
      amount: 'Total amount',
      state: 'State',
      currency: 'Payment currency',
      account: 'Account',
      counterparty: 'Description',
      balanceAfter: 'Balance',
    },
    description: ['Reference'],
  },
];

/** Heeded in any layout, or a table that resembles a bank's with signed amounts would be all income. */
export const DIRECTION_HEADINGS = 'Af Bij|Bij Af|Debet/Credit|Debit/Credit|Credit/Debet|Credit/Debit';

const CURRENCY = /^[a-z]{3}\.?$/i;
const HAS_DIGITS = /\d/;

export const POSITIONAL_LAYOUTS: readonly PositionalLayout[] = [
  {
    bank: 'ASN, SNS and RegioBank',
    shape: { 1: HAS_DIGITS, 7: CURRENCY, 9: CURRENCY, 11: HAS_DIGITS },
    columns: { date: 0, account: 1, counterparty: 3, balanceBefore: 8, currency: 9, amount: 10 },
    description: [17],
    packedDescription: true,
    quotedDescription: true,
  },
  {
    bank: 'ASN, SNS and RegioBank without the address',
    shape: { 1: HAS_DIGITS, 4: CURRENCY, 6: CURRENCY, 8: HAS_DIGITS },
    columns: { date: 0, account: 1, counterparty: 3, balanceBefore: 5, currency: 6, amount: 7 },
    description: [14],
    packedDescription: true,
    quotedDescription: true,
  },
  {
    bank: 'Rabobank before 2018',
    shape: { 1: CURRENCY, 2: HAS_DIGITS, 3: /^[cd]$/i },
    columns: { account: 0, currency: 1, direction: 3, amount: 4, counterparty: 6, date: 7 },
    description: [10, 11, 12, 13, 14, 15],
  },
  {
    bank: 'ABN AMRO',
    shape: { 0: HAS_DIGITS, 1: CURRENCY, 3: HAS_DIGITS, 4: HAS_DIGITS, 5: /^\d[\d\s.,/-]{7,}|^\d\.\d+e/i },
    columns: { account: 0, currency: 1, date: 2, balanceAfter: 4, amount: 6 },
    description: [7],
    packedDescription: true,
  },
  {
    bank: 'Triodos',
    shape: { 1: HAS_DIGITS, 3: /^(?:debet|debit|credit)\.?$/i },
    columns: { date: 0, account: 1, amount: 2, direction: 3, counterparty: 4, balanceAfter: 8 },
    description: [7],
    packedDescription: true,
  },
];
