import { sumBy } from '../amounts';
import { CARE_CATEGORY_ID } from '../categories';
import { daysBetween } from '../dates';
import { groupBy } from '../lists';
import { type Booking, partiesResemble, partyKey } from '../money';
import type { Expense, Income } from '../records';

/** A card payment can reach the bank a long weekend after the till receipt. */
const MAX_DAYS_APART = 3;
/** A bureau pays in the month after the care. */
const MAX_DAYS_TO_PAYOUT = 45;
/** How many earlier bookings of the same amount each is compared with, which keeps the search linear. */
const NEIGHBOURS = 4;

export interface Duplicate {
  /** The one that is probably too many. */
  readonly booking: Booking;
  readonly original: Booking;
  readonly reason: 'entered-twice' | 'payout-of-hours';
}

function couldBeOneParty(one: Booking, other: Booking): boolean {
  const [key, otherKey] = [partyKey(one.counterparty), partyKey(other.counterparty)];
  return key && otherKey ? partiesResemble(key, otherKey) : one.categoryId === other.categoryId;
}

function looksTheSame(earlier: Booking, later: Booking): boolean {
  // Two rows of a bank file are two payments, and the bank's wording says nothing about hers.
  if (earlier.bankRow && later.bankRow) return false;
  const [text, laterText] = [earlier, later].map(({ description, bankRow }) =>
    bankRow ? '' : description.toLowerCase(),
  );
  if (text && laterText && text !== laterText) return false;
  return daysBetween(earlier.date, later.date) <= MAX_DAYS_APART && couldBeOneParty(earlier, later);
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

/** A payout is the same money as the income made from its hours: one child's, or all of a payer's month. */
function payoutsOfHours(fromHours: readonly Income[], typed: readonly Income[]): Duplicate[] {
  const payerMonths = groupBy(
    fromHours,
    (income) => `${income.fromHours?.month} ${partyKey(income.counterparty)}`,
  );
  const candidates = [...fromHours.map((income) => [income]), ...payerMonths.values()];
  const byAmount = groupBy(candidates, (incomes) => sumBy(incomes, ({ amountCents }) => amountCents));

  return typed.flatMap((booking) => {
    if (booking.categoryId !== CARE_CATEGORY_ID) return [];
    const original = byAmount
      .get(booking.amountCents)
      ?.flat()
      .find((income) => {
        const days = daysBetween(income.date, booking.date);
        return days >= -MAX_DAYS_APART && days <= MAX_DAYS_TO_PAYOUT && couldBeOneParty(income, booking);
      });
    return original ? [{ booking, original, reason: 'payout-of-hours' as const }] : [];
  });
}

/** Pass both lists in order of date. */
export function probableDuplicates(incomes: readonly Income[], expenses: readonly Expense[]): Duplicate[] {
  const typed = incomes.filter(({ fromHours }) => !fromHours);
  const payouts = payoutsOfHours(
    incomes.filter(({ fromHours }) => fromHours),
    typed,
  );
  const payoutIds = new Set(payouts.map(({ booking }) => booking.id));
  return [
    ...payouts,
    ...enteredTwice(typed.filter(({ id }) => !payoutIds.has(id))),
    ...enteredTwice(expenses),
  ];
}
