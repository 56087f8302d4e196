import { weakMapMemoize } from 'reselect';
import * as z from 'zod';
import { yearOf } from '../dates';
import { stored, typed } from '../fields';
import { groupByEach } from '../lists';
import { category as categoryKind, type Expense, type YearClosing } from '../records';
import type { Categories } from './categories';
import type { Category, Side } from './category';

// Each row of a spreadsheet may ask.
const byName = weakMapMemoize(({ all }: Categories) =>
  groupByEach(all, ({ side, name }) => Object.values(name).map((one) => `${side} ${one.toLowerCase()}`)),
);

/** In either language, whatever the case. */
export function categoryNamed(categories: Categories, side: Side, name: string): Category | undefined {
  return byName(categories).get(`${side} ${name.toLowerCase()}`)?.[0];
}

export const categoryForm = z.object({
  name: typed.text(stored.requiredLine),
  side: categoryKind.shape.side,
  deductibility: categoryKind.shape.deductibility,
  offered: z.boolean(),
});
export type CategoryFormValues = z.input<typeof categoryForm>;

/** If so, changing what it deducts would alter a return that she has filed. */
export function isUsedInClosedYear(
  categoryId: string,
  expenses: readonly Expense[],
  closings: readonly YearClosing[],
): boolean {
  const isIn = ({ date, asset }: Expense, year: number): boolean =>
    asset ? yearOf(date) <= year : yearOf(date) === year;
  return expenses.some(
    (expense) => expense.categoryId === categoryId && closings.some(({ year }) => isIn(expense, year)),
  );
}
