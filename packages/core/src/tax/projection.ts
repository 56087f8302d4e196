import { scale, sumBy } from '../amounts';

const MONTHS_PER_YEAR = 12;

export interface CompletedMonth {
  /** Before depreciation and the investment allowance. */
  readonly profitCents: number;
  /** The first month with earnings is her start. What she spent before it is counted once, not repeated. */
  readonly hasEarnings: boolean;
}

export interface ProjectionInput {
  /** From January on. Twelve make a past year. */
  readonly completedMonths: readonly CompletedMonth[];
  readonly profitSoFarCents: number;
  /** What the year's assets take off the profit. It does not grow with the months. */
  readonly assetDeductionCents?: number;
  readonly expectedProfitCents?: number | undefined;
  /** Over twelve months, and before that year's assets. */
  readonly lastYearProfitCents?: number | undefined;
}

/** What a projection rests on. */
type ProjectionSource =
  | { readonly type: 'actual' | 'own-figure' | 'last-year' | 'booked' }
  | { readonly type: 'months'; readonly firstMonthNumber: number; readonly monthCount: number };

export interface Projection {
  readonly profitCents: number;
  readonly source: ProjectionSource;
}

function estimate(input: ProjectionInput): Projection | undefined {
  const { completedMonths, assetDeductionCents = 0, expectedProfitCents, lastYearProfitCents } = input;
  if (expectedProfitCents !== undefined)
    return { profitCents: expectedProfitCents, source: { type: 'own-figure' } };

  const start = completedMonths.findIndex(({ hasEarnings }) => hasEarnings);
  if (start === -1) {
    if (lastYearProfitCents === undefined) return undefined;
    return { profitCents: lastYearProfitCents - assetDeductionCents, source: { type: 'last-year' } };
  }

  const worked = completedMonths.slice(start);
  const beforeStartCents = sumBy(completedMonths.slice(0, start), (month) => month.profitCents);
  const workedCents = sumBy(worked, (month) => month.profitCents);
  return {
    profitCents:
      beforeStartCents + scale(workedCents, MONTHS_PER_YEAR - start, worked.length) - assetDeductionCents,
    source: { type: 'months', firstMonthNumber: start + 1, monthCount: worked.length },
  };
}

/** The profit of the whole year, which is never less than what is booked. */
export function projectProfit(input: ProjectionInput): Projection {
  const profitCents = input.profitSoFarCents;
  if (input.completedMonths.length === MONTHS_PER_YEAR) return { profitCents, source: { type: 'actual' } };
  const projection = estimate(input);
  return projection && projection.profitCents >= profitCents
    ? projection
    : { profitCents, source: { type: 'booked' } };
}
