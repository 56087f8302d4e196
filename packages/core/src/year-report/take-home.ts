import { scale } from '../amounts';
import { calculateTax, yearShare } from '../tax';
import type { YearReport } from './year-report';

const HUNDRED_EUROS = 10_000;

/** What is left of €100 more profit, at the profit that she is heading for. */
export function keptOfNextHundredCents(report: YearReport): number {
  const { profitCents, extraCents } = report.projectedTax;
  return HUNDRED_EUROS - (calculateTax(profitCents + HUNDRED_EUROS, report).extraCents - extraCents);
}

/** What she has earned after costs and tax for each of her own clock hours, once there is something to keep. */
export function keptPerHourCents(
  { totals, projectedTax }: YearReport,
  workedMinutes: number,
): number | undefined {
  const { earnedCents, wholeCents } = yearShare(
    totals.profitCents,
    projectedTax.profitCents,
    totals.assetsCents,
  );
  // The investment allowance lowers the profit without costing her anything.
  const keptCents =
    projectedTax.profitCents + totals.investmentAllowanceCents - Math.max(0, projectedTax.extraCents);
  if (workedMinutes === 0 || earnedCents <= 0 || keptCents <= 0) return undefined;
  return scale(scale(keptCents, earnedCents, wholeCents), 60, workedMinutes);
}
