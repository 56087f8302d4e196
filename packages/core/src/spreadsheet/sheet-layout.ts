import type { Side } from '../categories';
import type { TransactionColumn } from '../csv-export';
import type { DayOrder, Table, TableRow } from '../import-tables';

/** `income` and `expense` are columns of amounts that stand side by side. */
export type Role = TransactionColumn | Side;

/** What she can point at. The other roles occur only in our own CSV. */
export const CHOOSABLE_ROLES = [
  'date',
  'amount',
  'income',
  'expense',
  'side',
  'counterparty',
  'description',
  'category',
  'businessSharePct',
] as const satisfies readonly Role[];

export interface SheetLayout {
  /** Absent when the sheet has no headings. */
  readonly header: TableRow | undefined;
  readonly columns: Partial<Record<Role, number>>;
  /** What the amounts are where no column says so. Absent while only she can tell. */
  readonly amountsAre: Side | 'signed' | undefined;
  readonly dayOrder: DayOrder;
}

export function bodyOf({ rows }: Table, header: TableRow | undefined): TableRow[] {
  return rows.filter(({ number }) => number > (header?.number ?? 0));
}

export const MAX_COLUMNS = 100;

export function columnCountOf(rows: readonly TableRow[]): number {
  const widest = rows.reduce((width, { cells }) => Math.max(width, cells.findLastIndex(Boolean) + 1), 0);
  return Math.min(MAX_COLUMNS, widest);
}

export function hasDateAndAmount({ columns }: SheetLayout): boolean {
  return columns.date !== undefined && (columns.amount ?? columns.income ?? columns.expense) !== undefined;
}

export function needsAmountsAre({ columns }: SheetLayout): boolean {
  return columns.amount !== undefined && columns.side === undefined;
}

/** A column has one role, and one column of amounts rules out two side by side. */
export function withColumn(layout: SheetLayout, role: Role, column: number | undefined): SheetLayout {
  const rivals: Partial<Record<Role, Role[]>> = {
    amount: ['income', 'expense'],
    income: ['amount'],
    expense: ['amount'],
  };
  const dropped = [role, ...(column === undefined ? [] : (rivals[role] ?? []))];
  const kept = Object.entries(layout.columns).filter(
    ([other, at]) => at !== column && !dropped.includes(other as Role),
  );
  return { ...layout, columns: Object.fromEntries(column === undefined ? kept : [...kept, [role, column]]) };
}
