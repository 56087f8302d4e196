import { csvAmount, type TransactionColumn, transactionCsvText, writeCsv } from '../csv-export';
import type { Language } from '../language';
import { sortedBy } from '../lists';
import { type Booking, signedCentsOf } from '../money';
import type { ExpenseLine, IncomeLine, YearReport } from '../year-report';

type Cells = Partial<Record<TransactionColumn, string | number | undefined>>;

function incomeCells({ income }: IncomeLine, language: Language): Cells {
  return {
    inProfit: csvAmount(income.amountCents),
    status: income.expected ? transactionCsvText[language].expected : undefined,
  };
}

function expenseCells({ expense, deductiblePct, deductibleCents }: ExpenseLine): Cells {
  const { businessSharePct, withoutVat, asset } = expense;
  return {
    businessSharePct,
    deductiblePct,
    inProfit: csvAmount(-deductibleCents),
    amountWithoutVat: csvAmount(withoutVat?.amountCents),
    vatPct: withoutVat?.vatPct,
    yearsOfUse: asset?.yearsOfUse,
    residual: csvAmount(asset?.residualCents),
    disposalDate: asset?.disposal?.date,
    disposalProceeds: csvAmount(asset?.disposal?.proceedsCents),
  };
}

/** Her incomes and expenses by date. Mileage and depreciation are no payments: the overview lists those. */
export function transactionsCsv(
  { incomes, expenses }: YearReport,
  receiptNumbersOf: (bookingId: string) => string,
  language: Language,
): string {
  const { headers, sides } = transactionCsvText[language];
  const sharedCells = (booking: Booking, { category }: IncomeLine | ExpenseLine): Cells => ({
    date: booking.date,
    side: sides[booking.kind],
    category: category.name[language],
    description: booking.description,
    counterparty: booking.counterparty,
    amount: csvAmount(signedCentsOf(booking)),
    receipt: receiptNumbersOf(booking.id),
  });
  const rows = [
    ...incomes.map((line) => ({ ...sharedCells(line.income, line), ...incomeCells(line, language) })),
    ...expenses.map((line) => ({ ...sharedCells(line.expense, line), ...expenseCells(line) })),
  ];
  const columns = Object.keys(headers) as TransactionColumn[];
  return writeCsv([
    Object.values(headers),
    ...sortedBy(rows, ({ date = '' }) => date).map((cells) =>
      columns.map((column) => String(cells[column] ?? '')),
    ),
  ]);
}
