import { addDays, addMonths, clampDay, type Day, daysIn, monthOf, monthRange, monthsBetween } from '../dates';
import { sortedBy } from '../lists';
import { type Change, derivedId, type Expense, type RecurringCost } from '../records';
import { type Stock, stockOf } from '../stock';
import { marksOf, marksSoughtBy, partiesResemble, partyKey } from './party';

/** A direct debit shifts by a few days around weekends and holidays. */
const DEBIT_SLACK_DAYS = 7;

export interface DueCost {
  readonly cost: RecurringCost;
  readonly date: Day;
}

/** The expense is the first of the series. */
export function repeatExpense(expense: Expense, everyMonths: RecurringCost['everyMonths']): RecurringCost {
  const { categoryId, description, counterparty, amountCents, businessSharePct, date } = expense;
  return {
    id: derivedId('recurringCost', expense.id),
    kind: 'recurringCost',
    categoryId,
    description,
    counterparty,
    amountCents,
    businessSharePct,
    everyMonths,
    firstDate: date,
    handledThrough: date,
  };
}

/** The first day of the series after `day`. */
export function nextDateOf({ firstDate, everyMonths }: RecurringCost, day: Day): Day {
  const monthsPassed = Math.max(0, monthsBetween(firstDate, day));
  for (let months = monthsPassed - (monthsPassed % everyMonths); ; months += everyMonths) {
    const month = addMonths(monthOf(firstDate), months);
    const date = clampDay(month + firstDate.slice(7), monthRange(month));
    if (date > day) return date;
  }
}

/** Two of amount, category and counterparty are enough, since prices rise and banks spell names otherwise. */
export function isCostOf(cost: RecurringCost, expense: Expense): boolean {
  const isSameAmount = expense.amountCents === cost.amountCents;
  if (isSameAmount === (expense.categoryId === cost.categoryId)) return isSameAmount;
  return partiesResemble(partyKey(expense.counterparty), partyKey(cost.counterparty));
}

function datesToHandle(cost: RecurringCost, today: Day): DueCost[] {
  const found: DueCost[] = [];
  for (let date = nextDateOf(cost, cost.handledThrough); date <= today; date = nextDateOf(cost, date)) {
    found.push({ cost, date });
  }
  return found;
}

// `isCostOf` needs the amount or the category, and then either the name or the other of the two.
type Cost = Pick<Expense, 'amountCents' | 'categoryId'>;
const placesOn = (day: Day, cost: Cost): string[] => [
  `${day} ${cost.amountCents}`,
  `${day} in ${cost.categoryId}`,
];
const labelOfBoth = ({ amountCents, categoryId }: Cost): string => `${amountCents} ${categoryId}`;

function expenseStock(expenses: readonly Expense[]): Stock<RecurringCost, Expense> {
  return stockOf(expenses, {
    fits: isCostOf,
    placesOf: (expense) => placesOn(expense.date, expense),
    labelsOf: (expense) => [labelOfBoth(expense), ...marksOf(partyKey(expense.counterparty))],
    labelsSoughtBy: (cost) => [labelOfBoth(cost), ...marksSoughtBy(partyKey(cost.counterparty))],
  });
}

/** Oldest first. One that she has since typed in or imported from the bank is not due. */
export function dueCosts(
  costs: readonly RecurringCost[],
  expenses: readonly Expense[],
  today: Day,
): DueCost[] {
  const open = sortedBy(
    costs.flatMap((cost) => datesToHandle(cost, today)),
    ({ date }) => date,
  );
  if (!open[0]) return [];
  const earliest = addDays(open[0].date, -DEBIT_SLACK_DAYS);
  const booked = expenseStock(expenses.filter(({ date }) => date >= earliest));
  return open.filter(({ cost, date }) => {
    const around = { from: addDays(date, -DEBIT_SLACK_DAYS), to: addDays(date, DEBIT_SLACK_DAYS) };
    return !booked.find(
      cost,
      daysIn(around).flatMap((day) => placesOn(day, cost)),
    );
  });
}

function expenseOf({ cost, date }: DueCost): Expense {
  const { categoryId, description, counterparty, amountCents, businessSharePct } = cost;
  // Derived, so that confirming on two devices books it once.
  const id = derivedId(cost.id, date);
  return { id, kind: 'expense', date, categoryId, description, counterparty, amountCents, businessSharePct };
}

/** Books the chosen ones and skips the rest of `due`. */
export function settleDueCosts(due: readonly DueCost[], chosen: readonly DueCost[]): Change {
  const handled = new Map(due.map(({ cost, date }) => [cost.id, { ...cost, handledThrough: date }]));
  return { save: [...chosen.map(expenseOf), ...handled.values()] };
}
