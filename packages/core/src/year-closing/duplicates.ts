import { hoursPaidFinder } from '../hours';
import { groupBy } from '../lists';
import { type Booking, mayBeOnePayment } from '../money';
import type { Books, Income } from '../records';

/** How many earlier bookings of the same amount each is compared with, which keeps the search linear. */
const NEIGHBOURS = 4;

export interface Duplicate {
  /** The one that is probably too many. */
  readonly booking: Booking;
  readonly original: Booking;
  readonly reason: 'entered-twice' | 'payout-of-hours';
}

function looksTheSame(earlier: Booking, later: Booking): boolean {
  // The bank's wording says nothing about hers.
  const [text, laterText] = [earlier, later].map(({ description, bankRow }) =>
    bankRow ? '' : description.toLowerCase(),
  );
  if (text && laterText && text !== laterText) return false;
  const areNamed = Boolean(earlier.counterparty && later.counterparty);
  return (areNamed || earlier.categoryId === later.categoryId) && mayBeOnePayment(earlier, later);
}

function enteredTwice(bookings: readonly Booking[]): Duplicate[] {
  return [...groupBy(bookings, ({ amountCents }) => amountCents).values()].flatMap((sameAmount) =>
    sameAmount.flatMap((booking, index) => {
      const before = sameAmount.slice(Math.max(0, index - NEIGHBOURS), index);
      const original = before.find((earlier) => looksTheSame(earlier, booking));
      return original ? [{ booking, original, reason: 'entered-twice' as const }] : [];
    }),
  );
}

/** Pass the incomes and expenses in order of date. */
export function probableDuplicates(books: Pick<Books, 'child' | 'income' | 'expense'>): Duplicate[] {
  const payouts: Duplicate[] = [];
  const others: Income[] = [];
  const hoursPaidBy = hoursPaidFinder(books);
  for (const booking of books.income.filter((income) => !income.fromHours)) {
    const [original] = hoursPaidBy(booking);
    if (original) payouts.push({ booking, original, reason: 'payout-of-hours' });
    else others.push(booking);
  }
  return [...payouts, ...enteredTwice(others), ...enteredTwice(books.expense)];
}
