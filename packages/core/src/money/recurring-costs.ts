import { addMonths, clampDay, type Day, daysBetween, monthOf, monthRange } from '../dates';
import { groupBy } from '../lists';
import { type Change, derivedId, type Expense, type RecurringCost } from '../records';
import { partiesResemble, partyKey } from './party';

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
  for (let month = monthOf(firstDate); ; month = addMonths(month, everyMonths)) {
    if (month < monthOf(day)) continue;
    const date = clampDay(month + firstDate.slice(7), monthRange(month));
    if (date > day) return date;
  }
}

function isSameCost({ cost, date }: DueCost, expense: Expense): boolean {
  const samePurpose =
    expense.categoryId === cost.categoryId ||
    partiesResemble(partyKey(expense.counterparty), partyKey(cost.counterparty));
  return samePurpose && Math.abs(daysBetween(date, expense.date)) <= DEBIT_SLACK_DAYS;
}

/** Oldest first. One that she has since typed in or imported from the bank is not due. */
export function dueCosts(
  costs: readonly RecurringCost[],
  expenses: readonly Expense[],
  today: Day,
): DueCost[] {
  const byAmount = groupBy(expenses, ({ amountCents }) => amountCents);
  const due: DueCost[] = [];
  for (const cost of costs) {
    const sameAmount = byAmount.get(cost.amountCents) ?? [];
    for (let date = nextDateOf(cost, cost.handledThrough); date <= today; date = nextDateOf(cost, date)) {
      if (!sameAmount.some((expense) => isSameCost({ cost, date }, expense))) due.push({ cost, date });
    }
  }
  return due.sort((a, b) => (a.date < b.date ? -1 : 1));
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
