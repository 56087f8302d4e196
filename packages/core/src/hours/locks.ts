import { weakMapMemoize } from 'reselect';
import { sortedBy } from '../lists';
import type { Income } from '../records';

export type HoursIncome = Income & Required<Pick<Income, 'fromHours'>>;

/** In the order in which they claim entries, the same on every device: money that came in goes first. */
export function incomesFromHours(incomes: readonly Income[]): HoursIncome[] {
  const fromHours = incomes.filter((income): income is HoursIncome => income.fromHours !== undefined);
  return sortedBy(fromHours, ({ expected, id }) => `${expected ? 1 : 0} ${id}`);
}

/** The income in which each entry is booked, by entry id. An entry that is in here is locked. */
export const invoicedIncomeIds = weakMapMemoize((incomes: readonly Income[]): ReadonlyMap<string, string> => {
  const incomeIds = new Map<string, string>();
  for (const income of incomesFromHours(incomes)) {
    for (const { id } of income.fromHours.entries) {
      if (!incomeIds.has(id)) incomeIds.set(id, income.id);
    }
  }
  return incomeIds;
});
