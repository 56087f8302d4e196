import { totalCents } from '../amounts';
import type { Side } from '../categories';
import type { Booking } from '../money';
import type { BankRow } from './rows';

/** In the order of the screen: what needs her first. */
export const STANDINGS = ['check', 'new', 'sometimes', 'business', 'matched', 'private'] as const;
type Standing = (typeof STANDINGS)[number];

export interface Choice {
  /** Without a category, and without a match, the rows are private. */
  readonly categoryId: string | undefined;
  readonly businessSharePct: number;
  /** Private although the counterparty has a category. */
  readonly privateRows: ReadonlySet<BankRow>;
  /** What the payment settles. This goes before the category. */
  readonly matched: readonly Booking[];
}

/** One counterparty's payments in one direction, or one payment that may be in her books already. */
export interface ReviewItem {
  readonly id: string;
  readonly standing: Standing;
  readonly side: Side;
  readonly rows: readonly [BankRow, ...BankRow[]];
  /** What the payment may settle, listed only when she opens it. */
  readonly candidates: () => Booking[];
  readonly proposal: Choice;
}

/** What she changed, by item id. */
export type Choices = ReadonlyMap<string, Choice>;

export const PRIVATE: Choice = {
  categoryId: undefined,
  businessSharePct: 100,
  privateRows: new Set(),
  matched: [],
};

export function choiceFor(item: ReviewItem, choices: Choices): Choice {
  return choices.get(item.id) ?? item.proposal;
}

/** The rows that become new bookings. */
export function businessRows({ rows }: ReviewItem, { categoryId, privateRows, matched }: Choice): BankRow[] {
  return categoryId === undefined || matched.length > 0 ? [] : rows.filter((row) => !privateRows.has(row));
}

/** Choosing a category for payments that are all private means them all. */
export function withCategory(item: ReviewItem, choice: Choice, categoryId: string | undefined): Choice {
  const privateRows = choice.privateRows.size === item.rows.length ? PRIVATE.privateRows : choice.privateRows;
  return { ...choice, categoryId, privateRows, matched: [] };
}

/** How much more was paid than the matched bookings come to; negative if less. */
export function surplusCents({ rows }: ReviewItem, { matched }: Choice): number {
  return matched.length === 0 ? 0 : Math.abs(rows[0].amountCents) - totalCents(matched);
}

/** A booking is settled by one payment, so ticking it here takes it from any other. */
export function choose(items: readonly ReviewItem[], choices: Choices, id: string, choice: Choice): Choices {
  const next = new Map(choices);
  const ticked = new Set(choice.matched);
  for (const other of ticked.size > 0 ? items : []) {
    const theirs = choiceFor(other, choices);
    const matched = theirs.matched.filter((booking) => !ticked.has(booking));
    if (matched.length < theirs.matched.length) next.set(other.id, { ...theirs, matched });
  }
  return next.set(id, choice);
}
