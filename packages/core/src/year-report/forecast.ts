import { scale, sumBy } from '../amounts';
import { type Day, type Month, monthNumberOf, monthOf, monthRange, yearOf } from '../dates';
import { sortedBy } from '../lists';
import type { ReserveEntry } from '../records';
import {
  type CompletedMonth,
  type ReserveBalance,
  reserveBalance,
  reserveTarget,
  stillToReserve,
  type TaxCalculation,
  type YearShare,
} from '../tax';
import type { MonthRow } from './tables';

export interface Reserve extends ReserveBalance {
  /** Newest first. */
  readonly entries: readonly ReserveEntry[];
  /** What the profit so far calls for, margin included. */
  readonly targetCents: number;
  /** What to set aside now: the target less what is covered. */
  readonly recommendedCents: number;
  /** What the whole projected year calls for. */
  readonly yearTargetCents: number;
  /** What to add in each month still to come, once she has set aside the recommended amount. */
  readonly monthlyCents: number;
}

export interface ReserveMonth {
  readonly month: Month;
  readonly neededCents: number;
  /** Absent for the months to come. */
  readonly coveredCents: number | undefined;
}

/** A month is over on its last day. */
export function elapsedMonthCount(year: number, today: Day): number {
  if (year !== yearOf(today)) return year < yearOf(today) ? 12 : 0;
  return monthNumberOf(today) - (today === monthRange(monthOf(today)).to ? 0 : 1);
}

/** Less than half of what the hours are worth is rather a small extra than the month's income. */
function isBooked({ careMinutes, careCents, incomeCents }: MonthRow): boolean {
  return careMinutes === 0 || 2 * incomeCents > careCents;
}

/** The latest months wait while their hours are not income yet, since they would drag the pace down. */
function bookedMonths(months: readonly MonthRow[], elapsedCount: number): MonthRow[] {
  const elapsed = months.slice(0, elapsedCount);
  const last = elapsed.findLastIndex(isBooked);
  return elapsed.slice(0, last + 1);
}

/** All twelve once the year is over, whatever is still to be booked. */
export function completedMonths(months: readonly MonthRow[], elapsedCount: number): CompletedMonth[] {
  return (elapsedCount === 12 ? months : bookedMonths(months, elapsedCount)).map(
    ({ profitCents, incomeCents }) => ({ profitCents, hasEarnings: incomeCents > 0 }),
  );
}

interface Months {
  readonly months: readonly MonthRow[];
  readonly elapsedMonths: number;
}

/** What a year says about the next: twelve months at its pace since her first income, without its assets. */
export function fullYearProfitCents({ months, elapsedMonths }: Months): number | undefined {
  const booked = bookedMonths(months, elapsedMonths);
  const [first, second] = booked.filter(({ incomeCents }) => incomeCents > 0);
  if (!first) return undefined;
  // Income in one month only, and without hours, is a year's total that she entered afterwards.
  const worked = second || first.careMinutes > 0 ? booked.slice(booked.indexOf(first)) : months;
  return scale(
    sumBy(worked, ({ profitCents }) => profitCents),
    12,
    worked.length,
  );
}

interface ReserveInput {
  readonly entries: readonly ReserveEntry[];
  readonly projected: TaxCalculation;
  readonly share: YearShare;
  /** The months whose earnings are still to be booked. */
  readonly monthsToCome: number;
}

export function reserveOf({ entries, projected, share, monthsToCome }: ReserveInput): Reserve {
  const balance = reserveBalance(entries);
  const targetCents = reserveTarget(projected, share);
  const yearTargetCents = reserveTarget(projected, { ...share, earnedCents: share.wholeCents });
  const laterCents = stillToReserve(yearTargetCents, Math.max(targetCents, balance.coveredCents));
  return {
    ...balance,
    entries: sortedBy(entries, ({ movedOn, id }) => `${movedOn} ${id}`).reverse(),
    targetCents,
    recommendedCents: stillToReserve(targetCents, balance.coveredCents),
    yearTargetCents,
    monthlyCents: monthsToCome === 0 ? 0 : scale(laterCents, 1, monthsToCome),
  };
}

interface CourseInput {
  readonly months: readonly MonthRow[];
  readonly reserve: Reserve;
  readonly today: Day;
}

/** Needed against covered at the end of each month. The present month shows where she stands today. */
export function reserveCourse({ months, reserve, today }: CourseInput): ReserveMonth[] {
  const begunCount = months.filter(({ month }) => month <= monthOf(today)).length;
  const earnedCents = sumBy(months, ({ profitCents }) => profitCents);
  let runningCents = 0;
  return months.map(({ month, profitCents }, index) => {
    runningCents += profitCents;
    if (index >= begunCount) {
      const laterCents = scale(
        reserve.yearTargetCents - reserve.targetCents,
        index + 1 - begunCount,
        12 - begunCount,
      );
      return { month, neededCents: reserve.targetCents + laterCents, coveredCents: undefined };
    }
    if (index === begunCount - 1)
      return { month, neededCents: reserve.targetCents, coveredCents: reserve.coveredCents };
    const moved = reserve.entries.filter(({ movedOn }) => monthOf(movedOn) <= month);
    const shareCents = earnedCents > 0 ? scale(reserve.targetCents, runningCents, earnedCents) : 0;
    return {
      month,
      neededCents: Math.min(Math.max(0, shareCents), reserve.targetCents),
      coveredCents: reserveBalance(moved).coveredCents,
    };
  });
}
