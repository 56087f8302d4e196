import { type Month, monthOf } from '../dates';
import { groupBy } from '../lists';
import type { Expense, Income } from '../records';

export type Booking = Income | Expense;

/** Money in is positive. */
export function signedCentsOf({ kind, amountCents }: Pick<Booking, 'kind' | 'amountCents'>): number {
  return kind === 'income' ? amountCents : -amountCents;
}

/** Ids break a tie, so that every device shows the same order. */
export function newestFirst(a: { date: string; id: string }, b: { date: string; id: string }): number {
  if (a.date !== b.date) return a.date < b.date ? 1 : -1;
  return a.id < b.id ? -1 : 1;
}

/** Newest first, within the groups too. */
export function groupByMonth<Item extends { date: string; id: string }>(
  items: readonly Item[],
): { month: Month; items: Item[] }[] {
  return [...groupBy([...items].sort(newestFirst), ({ date }) => monthOf(date))].map(([month, inMonth]) => ({
    month,
    items: inMonth,
  }));
}
