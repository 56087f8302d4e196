import { sumBy } from '../amounts';
import type { Category } from '../categories';
import { findChild } from '../children';
import { type Month, monthOf, monthsOf } from '../dates';
import { groupBy, sortedBy } from '../lists';
import { mileageTotals } from '../mileage';
import type { Child } from '../records';
import { type CareFigures, careFiguresOf, type YearCare } from './care';
import type { Lines } from './lines';

export interface Figures extends CareFigures {
  readonly incomeCents: number;
  /** All that she paid, also what is private, not deductible or an asset. */
  readonly spentCents: number;
  /** The deductible part of her expenses. */
  readonly costsCents: number;
  readonly mileageCents: number;
  readonly km: number;
}

export interface MonthRow extends Figures {
  readonly month: Month;
  /** Income less costs and mileage. Depreciation and the investment allowance belong to the whole year. */
  readonly profitCents: number;
}

export interface CategoryRow {
  readonly category: Category;
  readonly count: number;
  /** Received or paid. */
  readonly amountCents: number;
  /** What counts for the profit. */
  readonly countedCents: number;
}

export interface ChildRow {
  readonly childId: string;
  /** Absent while the child's record has not arrived on this device. */
  readonly child: Child | undefined;
  readonly careMinutes: number;
  /** What the entries add to the bill. */
  readonly amountCents: number;
}

export function figuresOf(lines: Omit<Lines, 'assets'>, care: CareFigures): Figures {
  const mileage = mileageTotals(lines.trips);
  return {
    incomeCents: sumBy(lines.incomes, ({ income }) => income.amountCents),
    spentCents: sumBy(lines.expenses, ({ expense }) => expense.amountCents),
    costsCents: sumBy(lines.expenses, ({ deductibleCents }) => deductibleCents),
    mileageCents: mileage.deductibleCents,
    km: mileage.totalKm,
    ...care,
  };
}

export function monthRows(year: number, lines: Lines, care: YearCare): MonthRow[] {
  const incomes = groupBy(lines.incomes, ({ income }) => monthOf(income.date));
  const expenses = groupBy(lines.expenses, ({ expense }) => monthOf(expense.date));
  const trips = groupBy(lines.trips, ({ date }) => monthOf(date));
  return monthsOf(year).map((month) => {
    const figures = figuresOf(
      {
        incomes: incomes.get(month) ?? [],
        expenses: expenses.get(month) ?? [],
        trips: trips.get(month) ?? [],
      },
      care.byMonth.get(month) ?? careFiguresOf([]),
    );
    return {
      month,
      ...figures,
      profitCents: figures.incomeCents - figures.costsCents - figures.mileageCents,
    };
  });
}

/** The categories in use, largest first. */
export function categoryRows<Line extends { readonly category: Category }>(
  lines: readonly Line[],
  amountOf: (line: Line) => number,
  countedOf: (line: Line) => number,
): CategoryRow[] {
  const rows = Array.from(
    groupBy(lines, ({ category }) => category),
    ([category, group]) => ({
      category,
      count: group.length,
      amountCents: sumBy(group, amountOf),
      countedCents: sumBy(group, countedOf),
    }),
  );
  return sortedBy(rows, ({ amountCents }) => -amountCents);
}

/** The children with hours, by name. */
export function childRows(children: readonly Child[], care: YearCare): ChildRow[] {
  const rows = Array.from(care.byChild, ([childId, { careMinutes, careCents }]) => ({
    childId,
    child: findChild(children, childId),
    careMinutes,
    amountCents: careCents,
  }));
  return sortedBy(rows, ({ child, childId }) => `${child?.name.toLowerCase()} ${childId}`);
}
