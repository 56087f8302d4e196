import { scale, sumBy } from '../amounts';
import type { ReserveEntry } from '../records';
import type { TaxCalculation } from './calculate-tax';

export const RESERVE_MARGIN_PCT = 10;

/** The part of the projected year's tax that belongs to the profit made so far, plus the margin. */
export function reserveTarget(projected: TaxCalculation, profitSoFarCents: number): number {
  if (projected.profitCents <= 0) return 0;
  const earnedCents = Math.min(Math.max(0, profitSoFarCents), projected.profitCents);
  const withMargin = Math.max(0, projected.extraCents) * (100 + RESERVE_MARGIN_PCT);
  return scale(withMargin, earnedCents, projected.profitCents * 100);
}

export function stillToReserve(targetCents: number, coveredCents: number): number {
  return Math.max(0, targetCents - coveredCents);
}

export interface ReserveBalance {
  /** Set aside, less what she took out again. */
  readonly reservedCents: number;
  /** Paid on provisional assessments for income tax and Zvw. */
  readonly prepaidCents: number;
  readonly coveredCents: number;
}

export function reserveBalance(entries: readonly ReserveEntry[]): ReserveBalance {
  const total = (type: ReserveEntry['type']): number =>
    sumBy(entries, (entry) => (entry.type === type ? entry.amountCents : 0));
  // Taking out more than she recorded empties the pot; it does not make a debt.
  const reservedCents = Math.max(0, total('set-aside') - total('taken-out'));
  const prepaidCents = total('prepaid-income-tax') + total('prepaid-zvw');
  return { reservedCents, prepaidCents, coveredCents: reservedCents + prepaidCents };
}
