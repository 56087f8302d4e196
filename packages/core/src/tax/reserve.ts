import { scale, sumBy } from '../amounts';
import type { ReserveEntry } from '../records';
import type { TaxCalculation } from './calculate-tax';

export const RESERVE_MARGIN_PCT = 10;

/** How far the year's profit has come. */
export interface YearShare {
  readonly earnedCents: number;
  readonly wholeCents: number;
}

/**
 * Both profits have had the whole year's depreciation and investment allowance taken off. Those belong to
 * all months alike, so they are put back, or the first months would seem to have earned nothing.
 */
export function yearShare(profitSoFarCents: number, projectedCents: number, assetsCents = 0): YearShare {
  const putBackCents = Math.max(0, assetsCents);
  const wholeCents = projectedCents + putBackCents;
  return { earnedCents: Math.min(Math.max(0, profitSoFarCents + putBackCents), wholeCents), wholeCents };
}

/** The part of the projected year's tax that belongs to this share of it, plus the margin. */
export function reserveTarget(projected: TaxCalculation, { earnedCents, wholeCents }: YearShare): number {
  const withMargin = Math.max(0, projected.extraCents) * (100 + RESERVE_MARGIN_PCT);
  return wholeCents > 0 ? scale(withMargin, earnedCents, wholeCents * 100) : 0;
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
