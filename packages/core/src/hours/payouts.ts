import { weakMapMemoize } from 'reselect';
import { totalCents } from '../amounts';
import { CARE_CATEGORY_ID } from '../categories';
import { payerOf } from '../children';
import { addMonths, type Month, monthOf } from '../dates';
import { groupBy, mapValues } from '../lists';
import { nameLabels, nameLabelsSought, partiesResemble, partyKey, resemblesAnyOf } from '../money';
import type { Books, Child, Income } from '../records';
import { type Stock, stockOf } from '../stock';
import type { UnbookedMonth } from './income-from-hours';
import { type HoursIncome, incomesFromHours } from './locks';

// A payout that she types and the income made from its hours are the same money, whichever comes first.

export type PayoutBooks = Pick<Books, 'child' | 'income'>;
type Payout = Pick<Income, 'date' | 'amountCents' | 'categoryId' | 'counterparty' | 'fromHours'>;
type Named = Pick<Income, 'counterparty'>;

/** A bureau pays in the month of the care or the next. */
function monthsPaidBy({ categoryId, fromHours, date }: Payout): Month[] {
  return categoryId === CARE_CATEGORY_ID && !fromHours ? [addMonths(monthOf(date), -1), monthOf(date)] : [];
}

const isPayerOf = weakMapMemoize((children: readonly Child[]) =>
  resemblesAnyOf(children.map((child) => partyKey(payerOf(child)))),
);

/** A bureau may pay under a name that she has not noted, so only the name of another payer rules it out. */
export function mayBeFromAnyone(payout: Named, children: readonly Child[]): boolean {
  return !isPayerOf(children)(partyKey(payout.counterparty));
}

export function mayBeFrom(payer: string | undefined, payout: Named, children: readonly Child[]): boolean {
  return partiesResemble(partyKey(payer), partyKey(payout.counterparty)) || mayBeFromAnyone(payout, children);
}

/** What payers owe her, for a payout to look through. */
function debtStock<Debt extends Named>(
  debts: readonly Debt[],
  placeOf: (debt: Debt) => string,
  children: readonly Child[],
): Stock<Payout, Debt> {
  return stockOf<Payout, Debt>(debts, {
    fits: (payout, { counterparty }) => mayBeFrom(counterparty, payout, children),
    placesOf: (debt) => [placeOf(debt)],
    labelsOf: ({ counterparty }) => nameLabels(partyKey(counterparty)),
    labelsSoughtBy: (payout) =>
      nameLabelsSought(partyKey(payout.counterparty), mayBeFromAnyone(payout, children)),
  });
}

// Each child's month asks, so they are filed once for each version of the records.
const payoutStock = weakMapMemoize((incomes: readonly Income[], children: readonly Child[]) =>
  stockOf<Child, Income>(incomes, {
    fits: (child, payout) => mayBeFrom(payerOf(child), payout, children),
    placesOf: monthsPaidBy,
    labelsOf: (payout) => nameLabels(partyKey(payout.counterparty), mayBeFromAnyone(payout, children)),
    labelsSoughtBy: (child) => nameLabelsSought(partyKey(payerOf(child))),
  }),
);

/** All of them, or the first that together come to more. */
function untilAbove<Item extends Pick<Income, 'amountCents'>>(cents: number, items: Iterable<Item>): Item[] {
  const found: Item[] = [];
  let sumCents = 0;
  for (const item of items) {
    found.push(item);
    sumCents += item.amountCents;
    if (sumCents > cents) break;
  }
  return found;
}

/** The care money that she typed or imported, and that may be for any of these hours. */
export function possiblePayouts(unbooked: readonly UnbookedMonth[], books: PayoutBooks): Income[] {
  const debts = unbooked.map(({ month, child }) => ({ month, counterparty: payerOf(child) }));
  const byMonth = debtStock(debts, ({ month }) => month, books.child);
  return books.income.filter((income) => byMonth.find(income, monthsPaidBy(income)));
}

/** Less than half is rather a small extra than the month's payment. */
export function looksPaid({ child, month, amountCents }: UnbookedMonth, books: PayoutBooks): boolean {
  const payouts = payoutStock(books.income, books.child).filter(child, [month]);
  return 2 * totalCents(untilAbove(amountCents / 2, payouts)) >= amountCents;
}

/** The incomes made from hours that this payout may be for. */
export function possiblyPaidBy(payout: Payout, books: PayoutBooks): HoursIncome[] {
  const months = monthsPaidBy(payout);
  return incomesFromHours(books.income).filter(
    ({ fromHours, counterparty }) =>
      months.includes(fromHours.month) && mayBeFrom(counterparty, payout, books.child),
  );
}

/** Incomes of one payer and month. */
interface Bill extends Pick<Income, 'counterparty' | 'amountCents'> {
  readonly month: Month;
  readonly incomes: HoursIncome[];
}

function billOf(incomes: HoursIncome[]): Bill {
  const [{ counterparty, fromHours }] = incomes as [HoursIncome];
  return { counterparty, month: fromHours.month, amountCents: totalCents(incomes), incomes };
}

/** Finds the incomes that come to exactly a payout: one child's month, one payer's, or all that it may be for in a month. */
export function hoursPaidFinder(books: PayoutBooks): (payout: Payout) => HoursIncome[] {
  const incomes = incomesFromHours(books.income);
  const perChild = incomes.map((income) => billOf([income]));
  const byPayer = groupBy(incomes, (one) => JSON.stringify([one.fromHours.month, one.counterparty]));
  const perPayer = Array.from(byPayer.values(), billOf);
  const byAmount = debtStock(
    [...perChild, ...perPayer],
    (one) => `${one.month} ${one.amountCents}`,
    books.child,
  );
  const byMonth = debtStock(perPayer, ({ month }) => month, books.child);
  const monthsCents = mapValues(
    groupBy(perPayer, ({ month }) => month),
    totalCents,
  );

  return (payout) => {
    for (const month of monthsPaidBy(payout)) {
      const bill = byAmount.find(payout, [`${month} ${payout.amountCents}`]);
      if (bill) return bill.incomes;
      const leftCents = (monthsCents.get(month) ?? 0) - payout.amountCents;
      // Only the bills of other payers can be left over.
      if (leftCents < 0 || (leftCents > 0 && mayBeFromAnyone(payout, books.child))) continue;
      const all = untilAbove(payout.amountCents, byMonth.filter(payout, [month]));
      if (totalCents(all) === payout.amountCents) return incomesFromHours(all.flatMap((one) => one.incomes));
    }
    return [];
  };
}

/** The expected incomes that a new payout marks as received, instead of being added beside them. */
export function settledBy(payout: Payout, { child, income }: PayoutBooks): HoursIncome[] {
  return hoursPaidFinder({ child, income: income.filter(({ expected }) => expected) })(payout);
}
