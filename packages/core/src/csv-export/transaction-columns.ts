import { defineText } from '../language';

/** The headers of the transactions CSV, in column order, and the words that its cells can hold. */
export const transactionCsvText = defineText({
  nl: {
    headers: {
      date: 'Datum',
      side: 'Soort',
      category: 'Categorie',
      description: 'Omschrijving',
      counterparty: 'Relatie',
      amount: 'Bedrag',
      businessSharePct: 'Zakelijk %',
      deductiblePct: 'Aftrekbaar %',
      inProfit: 'Telt in de winst',
      receipt: 'Bon',
      status: 'Status',
      amountWithoutVat: 'Zonder btw',
      vatPct: 'Btw %',
      yearsOfUse: 'Afschrijving in jaren',
      residual: 'Restwaarde',
      disposalDate: 'Weggedaan op',
      disposalProceeds: 'Verkocht voor',
    },
    sides: { income: 'Inkomsten', expense: 'Kosten' },
    expected: 'Verwacht',
  },
  en: {
    headers: {
      date: 'Date',
      side: 'Type',
      category: 'Category',
      description: 'Description',
      counterparty: 'Counterparty',
      amount: 'Amount',
      businessSharePct: 'Business %',
      deductiblePct: 'Deductible %',
      inProfit: 'Counts in profit',
      receipt: 'Receipt',
      status: 'Status',
      amountWithoutVat: 'Without VAT',
      vatPct: 'VAT %',
      yearsOfUse: 'Depreciation in years',
      residual: 'Residual value',
      disposalDate: 'Disposed of on',
      disposalProceeds: 'Sold for',
    },
    sides: { income: 'Income', expense: 'Expense' },
    expected: 'Expected',
  },
});

export type TransactionColumn = keyof typeof transactionCsvText.nl.headers;
