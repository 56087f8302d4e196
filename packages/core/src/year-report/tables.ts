import { sumBy, totalCents } from '../amounts';
import type { Category } from '../categories';
import { type Month, monthOf, monthsOf } from '../dates';
import { careMinutes } from '../hours';
import { groupBy, sortedBy } from '../lists';
import { mileageTotals } from '../mileage';
import type { Child, HourEntry } from '../records';
import type { Lines } from './lines';

export interface Figures {
  readonly incomeCents: number;
  /** All that she paid, also what is private, not deductible or an asset. */
  readonly spentCents: number;
  /** The deductible part of her expenses. */
  readonly costsCents: number;
  readonly mileageCents: number;
  readonly km: number;
  /** Hours of care given, per child: two children for one hour make two. */
  readonly careMinutes: number;
  /** What the hours add to the bill, whether or not they are income yet. */
  readonly careCents: number;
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

export function figuresOf(lines: Omit<Lines, 'assets'>, entries: readonly HourEntry[]): Figures {
  const mileage = mileageTotals(lines.trips);
  return {
    incomeCents: sumBy(lines.incomes, ({ income }) => income.amountCents),
    spentCents: sumBy(lines.expenses, ({ expense }) => expense.amountCents),
    costsCents: sumBy(lines.expenses, ({ deductibleCents }) => deductibleCents),
    mileageCents: mileage.deductibleCents,
    km: mileage.totalKm,
    careMinutes: careMinutes(entries),
    careCents: totalCents(entries),
  };
}

export function monthRows(year: number, lines: Lines, entries: readonly HourEntry[]): MonthRow[] {
  const incomes = groupBy(lines.incomes, ({ income }) => monthOf(income.date));
  const expenses = groupBy(lines.expenses, ({ expense }) => monthOf(expense.date));
  const trips = groupBy(lines.trips, ({ date }) => monthOf(date));
  const hours = groupBy(entries, ({ date }) => monthOf(date));
  return monthsOf(year).map((month) => {
    const figures = figuresOf(
      {
        incomes: incomes.get(month) ?? [],
        expenses: expenses.get(month) ?? [],
        trips: trips.get(month) ?? [],
      },
      hours.get(month) ?? [],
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
export function childRows(children: readonly Child[], entries: readonly HourEntry[]): ChildRow[] {
  const childrenById = new Map(children.map((child) => [child.id, child]));
  const rows = Array.from(
    groupBy(entries, ({ childId }) => childId),
    ([childId, group]) => ({
      childId,
      child: childrenById.get(childId),
      careMinutes: careMinutes(group),
      amountCents: totalCents(group),
    }),
  );
  return sortedBy(rows, ({ child, childId }) => `${child?.name.toLowerCase()} ${childId}`);
}
