import type { Booking } from '../money';
import type { Books, CategoryRecord, Change } from '../records';

/** A booking that she had before, and that the import tied to its payment. */
interface Tie {
  readonly id: string;
  readonly wasExpected: boolean;
}

/** Enough to take an import back, however much later. */
export interface ImportTrace {
  readonly addedIds: readonly string[];
  readonly ties: readonly Tie[];
}

type MoneyBooks = Pick<Books, 'income' | 'expense' | 'category' | 'recurringCost'>;

/** `before` are her books of all years, without what the import saves. */
export function traceOf(saved: readonly (Booking | CategoryRecord)[], before: MoneyBooks): ImportTrace {
  const had = new Map([...before.income, ...before.expense].map((booking) => [booking.id, booking]));
  return {
    addedIds: saved.map(({ id }) => id).filter((id) => !had.has(id)),
    ties: saved.flatMap(({ id }) => {
      const booking = had.get(id);
      return booking ? [{ id, wasExpected: booking.kind === 'income' && booking.expected === true }] : [];
    }),
  };
}

/** Removes what the import added, except a category that she has used since, and unties what she had. */
export function takeBack({ addedIds, ties }: ImportTrace, books: MoneyBooks): Change {
  const added = new Set(addedIds);
  const kept = [...books.income, ...books.expense].filter(({ id }) => !added.has(id));
  const usedCategoryIds = new Set([...kept, ...books.recurringCost].map(({ categoryId }) => categoryId));
  const tiesById = new Map(ties.map((tie) => [tie.id, tie]));
  return {
    remove: addedIds.filter((id) => !usedCategoryIds.has(id)),
    save: kept.flatMap(({ bankRow: _, ...booking }) => {
      const tie = tiesById.get(booking.id);
      return tie ? [{ ...booking, ...(tie.wasExpected && { expected: true }) }] : [];
    }),
  };
}
