import * as z from 'zod';
import { yearOf } from '../dates';
import { stored, typed } from '../fields';
import { category as categoryKind, type Expense, type YearClosing } from '../records';
import type { Categories } from './categories';
import type { Category, Side } from './category';

/** In either language, whatever the case. */
export function categoryNamed(categories: Categories, side: Side, name: string): Category | undefined {
  const wanted = name.toLowerCase();
  return categories.all.find(
    (category) =>
      category.side === side && Object.values(category.name).some((one) => one.toLowerCase() === wanted),
  );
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
