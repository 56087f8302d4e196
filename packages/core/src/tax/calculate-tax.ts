import { percentOf, sumBy, totalCents } from '../amounts';
import { type Credits, creditsOn } from './credits';
import { type DeductionLine, deductionLines, type TaxBasis } from './deductions';

interface Assessment extends Credits {
  readonly profitCents: number;
  readonly deductions: readonly DeductionLine[];
  /** Negative in a loss year, when it offsets her other income. */
  readonly taxableProfitCents: number;
  /** Wages, pension and benefits. */
  readonly otherIncomeCents: number;
  readonly taxableIncomeCents: number;
  readonly taxBeforeCreditsCents: number;
  /** On all her income, before wage tax withheld and prepayments. */
  readonly incomeTaxCents: number;
  /** On the childminding alone. */
  readonly zvwCents: number;
  readonly totalCents: number;
}

export interface TaxCalculation extends Assessment {
  /** What she would owe anyway, and an employer or pension fund withholds. */
  readonly withoutChildmindingCents: number;
  /** What the childminding adds: the amount to reserve for. Negative when a loss earns tax back. */
  readonly extraCents: number;
}

function bracketTax(incomeCents: number, { table, situation }: TaxBasis): number {
  const brackets = (situation.aowAge && table.bracketsAowAge) || table.brackets;
  let taxCents = 0;
  let taxedCents = 0;
  for (const { upToCents, ratePct } of brackets) {
    const reachedCents = Math.min(incomeCents, upToCents ?? incomeCents);
    taxCents += percentOf(reachedCents - taxedCents, ratePct);
    taxedCents = reachedCents;
  }
  return taxCents;
}

/** Deductions save no tax at the top rate, so the part that falls in the top bracket is taxed back (art. 2.10). */
function rateCapAdjustment(
  incomeCents: number,
  deductions: readonly DeductionLine[],
  basis: TaxBasis,
): number {
  const cap = basis.table.deductionRateCap;
  if (!cap) return 0;
  const deductedCents = sumBy(deductions, ({ amountCents }) => Math.max(0, amountCents));
  const aboveCapCents = Math.max(0, incomeCents + deductedCents - cap.fromCents);
  return percentOf(Math.min(deductedCents, aboveCapCents), cap.adjustmentPct);
}

function zvwOn(taxableProfitCents: number, otherIncomeCents: number, { table: { zvw } }: TaxBasis): number {
  if (!zvw) return 0;
  return percentOf(
    Math.max(0, Math.min(taxableProfitCents, zvw.ceilingCents - otherIncomeCents)),
    zvw.ratePct,
  );
}

function assess(profitCents: number, deductions: readonly DeductionLine[], basis: TaxBasis): Assessment {
  const { wagesCents, pensionCents } = basis.situation;
  const taxableProfitCents = profitCents - totalCents(deductions);
  const otherIncomeCents = wagesCents + pensionCents;
  const taxableIncomeCents = Math.max(0, taxableProfitCents + otherIncomeCents);
  const taxBeforeCreditsCents =
    bracketTax(taxableIncomeCents, basis) + rateCapAdjustment(taxableIncomeCents, deductions, basis);
  const labourIncomeCents = Math.max(0, profitCents + wagesCents);
  const credits = creditsOn({ taxableIncomeCents, labourIncomeCents }, basis);
  const incomeTaxCents = Math.max(
    0,
    taxBeforeCreditsCents - sumBy<number>(Object.values(credits), (cents) => cents),
  );
  const zvwCents = zvwOn(taxableProfitCents, otherIncomeCents, basis);
  return {
    profitCents,
    deductions,
    taxableProfitCents,
    otherIncomeCents,
    taxableIncomeCents,
    taxBeforeCreditsCents,
    ...credits,
    incomeTaxCents,
    zvwCents,
    totalCents: incomeTaxCents + zvwCents,
  };
}

/** The tax on a full year's profit. docs/tax.md gives the steps. */
export function calculateTax(profitCents: number, basis: TaxBasis): TaxCalculation {
  const assessment = assess(profitCents, deductionLines(profitCents, basis), basis);
  const withoutChildmindingCents = assess(0, [], basis).totalCents;
  return {
    ...assessment,
    withoutChildmindingCents,
    extraCents: assessment.totalCents - withoutChildmindingCents,
  };
}
