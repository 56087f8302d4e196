import type { AnyRecord } from '@childminder/core/records';
import { generateBooks } from '../../scripts/demo/generate-books';

/** A year and a half of her work, with at least one record for every screen that needs one. */
export const fullRecords: AnyRecord[] = [
  ...generateBooks({ userId: 'seeded', today: '2026-06-15', years: 1 }),
  {
    id: '9d0e7f6b-5f0c-4c55-8c0e-6e7f2a3b4c5d',
    kind: 'annualStatement',
    year: 2026,
    bureau: 'De Linde',
    amountCents: 100_000,
  },
  {
    id: '5f0c1c0e-7f6b-4c55-9d0e-2a3b4c5d6e7f',
    kind: 'receipt',
    date: '2026-06-01',
    mimeType: 'image/jpeg',
    sizeBytes: 1,
  },
];
const lastId = (kind: string, having = 'id'): string | undefined =>
  fullRecords.findLast((it: Record<string, unknown>) => it.kind === kind && it[having] && !it.archived)?.id;
const lastEntry = fullRecords.findLast((it) => it.kind === 'hourEntry');

/** A screen that is not named here opens without parameters. */
const QUERIES: Record<string, string> = {
  AnnualStatement: `id=${lastId('annualStatement')}`,
  AssetForm: `id=${lastId('expense', 'asset')}`,
  ChildContract: `id=${lastId('child')}`,
  ChildForm: `id=${lastId('child')}`,
  ChildSchedule: `id=${lastId('child')}`,
  EventForm: `id=${lastId('calendarEvent')}`,
  ExpenseForm: `id=${lastId('expense')}`,
  HourForm: `id=${lastId('hourEntry')}`,
  IncomeForm: `id=${lastId('income')}`,
  InvoiceForm: `childId=${lastEntry?.childId}&month=${lastEntry?.date.slice(0, 7)}`,
  Receipt: `id=${lastId('receipt')}`,
  RecurringCostForm: `id=${lastId('recurringCost')}`,
  TripForm: `id=${lastId('trip')}`,
};

/** The link that opens this screen on one of `fullRecords`. */
export function linkWithRecord({ name, path }: { name: string; path: string }): string {
  return name in QUERIES ? `${path}?${QUERIES[name]}` : path;
}
