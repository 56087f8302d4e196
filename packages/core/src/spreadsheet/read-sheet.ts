import { parseDecimal } from '../amounts';
import type { Side } from '../categories';
import { originalCsvText, transactionCsvText } from '../csv-export';
import { MAX_LINE_LENGTH, stored } from '../fields';
import {
  cellAt,
  cleanText,
  dayReader,
  isTotalRow,
  keyword,
  mayBeFigure,
  namesTotal,
  readCents,
  refuseFile,
  sideNamedBy,
  type Table,
  type TableRow,
  wordsAt,
} from '../import-tables';
import { LANGUAGES } from '../language';
import type { Expense, Income } from '../records';
import { bodyOf, type Role, type SheetLayout } from './sheet-layout';

/** A booking that still lacks its id and the id of its category. */
export interface SheetEntry {
  readonly row: TableRow;
  readonly isRefund: boolean;
  /** It has a date, so it may also be all that she noted of that month. */
  readonly looksLikeTotal: boolean;
  readonly categoryName: string;
  readonly deductiblePct: string;
  readonly fields: Omit<Income, 'id' | 'categoryId'> | Omit<Expense, 'id' | 'categoryId'>;
}

interface Amount {
  readonly row: TableRow;
  readonly side: Side;
  readonly cents: number;
}

const NO_AMOUNT = /^[€\s]*[-–]?$/;
const BALANCE = /^(?:begin|eind|start|opening |closing )?(?:saldo|balance)\b/i;
const EXPECTED = LANGUAGES.map((language) => keyword(transactionCsvText[language].expected));
const OTHER_SIDE = { income: 'expense', expense: 'income' } as const;

function centsAt(row: TableRow, column: number | undefined): number {
  const cell = cellAt(row, column);
  const cents = NO_AMOUNT.test(cell) ? 0 : readCents(cell, row.number);
  return Math.abs(cents) > stored.MAX_AMOUNT_CENTS ? refuseFile('amount-too-large', row.number, cell) : cents;
}

function amountsIn(row: TableRow, { columns, amountsAre }: SheetLayout): Amount[] {
  if (columns.amount === undefined) {
    return (['income', 'expense'] as const).map((side) => ({
      row,
      side,
      cents: centsAt(row, columns[side]),
    }));
  }
  const cents = centsAt(row, columns.amount);
  if (cents === 0) return [];
  const word = cellAt(row, columns.side);
  const bySign = cents > 0 ? 'income' : 'expense';
  const side =
    columns.side === undefined ? (amountsAre === 'signed' ? bySign : amountsAre) : sideNamedBy(word);
  return [{ row, side: side ?? refuseFile('side-unknown', row.number, word), cents }];
}

/** Costs are written all with a minus or all without. One that differs is a refund, as is negative income. */
function withRefundsTurned(amounts: readonly Amount[]): (Amount & { isRefund: boolean })[] {
  const costs = amounts.filter(({ side }) => side === 'expense');
  const usualSign = {
    income: 1,
    expense: costs.filter(({ cents }) => cents < 0).length > costs.length / 2 ? -1 : 1,
  };
  return amounts.map(({ row, side, cents }) => {
    const isRefund = Math.sign(cents) !== usualSign[side];
    return { row, side: isRefund ? OTHER_SIDE[side] : side, cents: Math.abs(cents), isRefund };
  });
}

/** A workbook stores 50% as 0.5, and so 100% as 1. In our own CSV, 1 is 1%. */
function sharesAreFractions(rows: readonly TableRow[], { columns }: SheetLayout): boolean {
  const isFraction = (row: TableRow): boolean =>
    /^(?:0?[.,]\d+|[01](?:[.,]0+)?)?$/.test(cellAt(row, columns.businessSharePct));
  return columns.inProfit === undefined && rows.every(isFraction);
}

function shareReader(areFractions: boolean): (cell: string, row: number) => number {
  return (cell, row) => {
    if (/^(?:|ja|yes|x)$/i.test(cell)) return 100;
    if (/^(?:nee|no)$/i.test(cell)) return 0;
    const read = parseDecimal(cell.replace('%', ''), 2);
    const pct = read.ok ? Math.round(read.value / (areFractions ? 1 : 100)) : undefined;
    return stored.wholePct.safeParse(pct).data ?? refuseFile('value-invalid', row, cell);
  };
}

/** The columns that only our own CSV has. */
function ownExtras(row: TableRow, { columns, dayOrder }: SheetLayout): Pick<Expense, 'withoutVat' | 'asset'> {
  const at = (role: Role): string => cellAt(row, columns[role]);
  const cents = (role: Role): number => centsAt(row, columns[role]);
  const disposal = at('yearsOfUse') &&
    at('disposalDate') && {
      date: dayReader(dayOrder)(at('disposalDate'), row.number),
      proceedsCents: cents('disposalProceeds'),
    };
  return {
    ...(at('amountWithoutVat') && {
      withoutVat: { amountCents: cents('amountWithoutVat'), vatPct: Number(at('vatPct')) as 21 },
    }),
    ...(at('yearsOfUse') && {
      asset: {
        yearsOfUse: Number(at('yearsOfUse')),
        residualCents: cents('residual'),
        ...(disposal && { disposal }),
      },
    }),
  };
}

/** Throws a refusal for the first row that cannot be read. Totals and rows without an amount are passed over. */
export function readSheet(
  table: Table,
  layout: SheetLayout,
): { entries: SheetEntry[]; withoutAmountCount: number } {
  const { header, columns } = layout;
  const headings = header?.cells.join();
  const isHeaderAgain = (row: TableRow): boolean => headings === row.cells.join();
  const rows = bodyOf(table, header).filter(
    (row) => row.cells.some(mayBeFigure) && !isTotalRow(row, columns.date) && !isHeaderAgain(row),
  );
  const amounts = withRefundsTurned(
    rows.flatMap((row) => amountsIn(row, layout)).filter(({ cents }) => cents !== 0),
  );
  const readDay = dayReader(layout.dayOrder);
  const rowsWithAmount = [...new Set(amounts.map(({ row }) => row))];
  const readShare = shareReader(sharesAreFractions(rowsWithAmount, layout));

  const entries = amounts.map(({ row, side, cents, isRefund }): SheetEntry => {
    const text = (role: Role): string =>
      cleanText(originalCsvText(wordsAt(row, columns[role]))).slice(0, MAX_LINE_LENGTH);
    const common = {
      date: readDay(cellAt(row, columns.date), row.number),
      amountCents: cents,
      description: text('description'),
      ...(text('counterparty') && { counterparty: text('counterparty') }),
    };
    const fields: SheetEntry['fields'] =
      side === 'income'
        ? { ...common, kind: side, ...(EXPECTED.includes(keyword(text('status'))) && { expected: true }) }
        : {
            ...common,
            kind: side,
            businessSharePct: readShare(cleanText(cellAt(row, columns.businessSharePct)), row.number),
            ...ownExtras(row, layout),
          };
    const looksLikeTotal = row.cells.some((cell) => namesTotal(cell) || BALANCE.test(cell));
    return {
      row,
      fields,
      isRefund,
      looksLikeTotal,
      categoryName: text('category'),
      deductiblePct: text('deductiblePct'),
    };
  });
  return { entries, withoutAmountCount: rows.length - rowsWithAmount.length };
}
