import { weakMapMemoize } from 'reselect';
import { totalCents } from '../amounts';
import { CARE_CATEGORY_ID } from '../categories';
import { payerOf } from '../children';
import { type Month, monthsBetween } from '../dates';
import { groupBy, sortedBy } from '../lists';
import { partiesResemble, partyKey, resemblesAnyOf } from '../money';
import type { Books, Child, Income } from '../records';
import type { UnbookedMonth } from './income-from-hours';
import { type HoursIncome, incomesFromHours } from './locks';

// A payout that she types and the income made from its hours are the same money, whichever comes first.

export type PayoutBooks = Pick<Books, 'child' | 'income'>;
type Payout = Pick<Income, 'date' | 'amountCents' | 'categoryId' | 'counterparty' | 'fromHours'>;

/** A bureau pays in the month of the care or the next. */
function mayPayFor(month: Month, { categoryId, fromHours, date }: Payout): boolean {
  return categoryId === CARE_CATEGORY_ID && !fromHours && [0, 1].includes(monthsBetween(month, date));
}

const isPayerOf = weakMapMemoize((children: readonly Child[]) =>
  resemblesAnyOf(children.map((child) => partyKey(payerOf(child)))),
);

/** A bureau may pay under a name that she has not noted, so only the name of another payer rules it out. */
export function mayBeFrom(
  payer: string | undefined,
  payout: Pick<Income, 'counterparty'>,
  children: readonly Child[],
): boolean {
  const key = partyKey(payout.counterparty);
  return partiesResemble(partyKey(payer), key) || !isPayerOf(children)(key);
}

/** The care money that she typed or imported, and that may be for these hours. */
export function possiblePayouts({ month, child }: UnbookedMonth, books: PayoutBooks): Income[] {
  return books.income.filter(
    (income) => mayPayFor(month, income) && mayBeFrom(payerOf(child), income, books.child),
  );
}

/** Less than half is rather a small extra than the month's payment. */
export function looksPaid(unbooked: UnbookedMonth, books: PayoutBooks): boolean {
  return 2 * totalCents(possiblePayouts(unbooked, books)) >= unbooked.amountCents;
}

/** The incomes made from hours that this payout may be for, oldest first. */
export function possiblyPaidBy(payout: Payout, books: PayoutBooks): HoursIncome[] {
  const found = incomesFromHours(books.income).filter(
    ({ fromHours, counterparty }) =>
      mayPayFor(fromHours.month, payout) && mayBeFrom(counterparty, payout, books.child),
  );
  return sortedBy(found, ({ fromHours }) => fromHours.month);
}

/** Those that come to exactly the payout: one child's month, one payer's, or all of a month. */
export function exactlyPaidBy(payout: Payout, incomes: readonly HoursIncome[]): HoursIncome[] {
  const candidates = [...groupBy(incomes, ({ fromHours }) => fromHours.month).values()].flatMap((month) => [
    ...month.map((income) => [income]),
    ...groupBy(month, ({ counterparty }) => counterparty).values(),
    month,
  ]);
  return candidates.find((candidate) => totalCents(candidate) === payout.amountCents) ?? [];
}

/** The expected incomes that a new payout marks as received, instead of being added beside them. */
export function settledBy(payout: Payout, books: PayoutBooks): HoursIncome[] {
  return exactlyPaidBy(
    payout,
    possiblyPaidBy(payout, books).filter(({ expected }) => expected),
  );
}
