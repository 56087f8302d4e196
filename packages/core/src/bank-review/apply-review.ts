import { MAX_LINE_LENGTH } from '../fields';
import type { Booking } from '../money';
import type { BankRowRef } from '../records';
import { closedYearAlteredBy } from '../year-closing';
import { businessRows, type Choice, type Choices, choiceFor, type ReviewItem, surplusCents } from './choice';
import { type BankRow, refOf } from './rows';
import type { ReviewContext } from './start-review';

/** Enough for years of a private account, and small enough to keep as one value. */
const MAX_PRIVATE_PARTIES = 5000;

export interface ReviewOutcome {
  readonly added: Booking[];
  /** Hers, now tied to their payment, and incomes made of the hours that a payout was for. */
  readonly matched: Booking[];
  readonly privateParties: string[];
}

function bookingOf(row: BankRow, bankRow: BankRowRef, categoryId: string, businessSharePct: number): Booking {
  const booking = {
    id: bankRow.id,
    date: row.date,
    amountCents: Math.abs(row.amountCents),
    categoryId,
    description: row.description.slice(0, MAX_LINE_LENGTH),
    ...(row.counterparty && { counterparty: row.counterparty.slice(0, MAX_LINE_LENGTH) }),
    bankRow,
  };
  return row.side === 'income'
    ? { ...booking, kind: 'income' }
    : { ...booking, kind: 'expense', businessSharePct };
}

function newBookings(item: ReviewItem, choice: Choice): Booking[] {
  const [payment] = item.rows;
  const [settled] = choice.matched;
  const surplus = surplusCents(item, choice);
  // The rest of a payment to a shop may be her own groceries, but the rest of a payout is always income.
  if (settled?.kind === 'income' && surplus > 0)
    return [{ ...bookingOf(payment, refOf(payment), settled.categoryId, 100), amountCents: surplus }];

  const { categoryId, businessSharePct } = choice;
  if (categoryId === undefined) return [];
  const rows = businessRows(item, choice);
  const always = rows.length === item.rows.length;
  return rows.map((row) => bookingOf(row, { ...refOf(row), always }, categoryId, businessSharePct));
}

/** A matched booking keeps its own date and amount: December's care stays December's income. */
function matchedBookings({ rows }: ReviewItem, { matched }: Choice, { books }: ReviewContext): Booking[] {
  return matched.flatMap((before) => {
    const after = {
      ...before,
      bankRow: refOf(rows[0]),
      ...(before.kind === 'income' && { expected: undefined }),
    };
    return closedYearAlteredBy({ save: [after] }, books.yearClosing, () => before) === undefined
      ? [after]
      : [];
  });
}

/** Nothing of a private row is in `added` or `matched`, which are all that syncs. */
export function applyReview(
  items: readonly ReviewItem[],
  choices: Choices,
  context: ReviewContext,
): ReviewOutcome {
  const privateParties = new Set(context.privateParties);
  for (const item of items.filter(({ standing }) => standing !== 'check' && standing !== 'matched')) {
    privateParties.delete(item.id);
    if (businessRows(item, choiceFor(item, choices)).length < item.rows.length) privateParties.add(item.id);
  }
  return {
    added: items.flatMap((item) => newBookings(item, choiceFor(item, choices))),
    matched: items.flatMap((item) => matchedBookings(item, choiceFor(item, choices), context)),
    privateParties: [...privateParties].slice(-MAX_PRIVATE_PARTIES),
  };
}
