import { scale } from '../amounts';
import { type Day, monthsBetween, yearOf } from '../dates';
import { LAST_YEAR } from '../fields';
import type { Expense } from '../records';
import type { TaxTable } from '../tax';

export type AssetExpense = Expense & { readonly asset: NonNullable<Expense['asset']> };

/** A purchase, and the percentage of it that her category lets her deduct. */
export interface Investment {
  readonly expense: AssetExpense;
  readonly deductiblePct: number;
}

/** One asset in one year. All amounts are the part that counts for the business. */
export interface AssetYear {
  readonly expense: AssetExpense;
  readonly costCents: number;
  readonly residualCents: number;
  /** The book value on 1 January; 0 in the year of purchase. */
  readonly openingCents: number;
  /** The cost in the year of purchase; 0 afterwards. */
  readonly boughtCents: number;
  readonly depreciationCents: number;
  /** Set in the year in which she sold it or threw it away. A negative result is a loss. */
  readonly disposal?: { readonly date: Day; readonly proceedsCents: number; readonly resultCents: number };
  /** The book value on 31 December. */
  readonly closingCents: number;
}

/** A purchase below the year's threshold is an ordinary cost, whatever she marked it as. */
export function isDepreciated(expense: Expense, table: TaxTable): expense is AssetExpense {
  return (
    expense.asset !== undefined && expense.amountCents >= (table.depreciation?.investmentThresholdCents ?? 0)
  );
}

/** The part of an amount that counts, rounded once. */
export function deductiblePart(cents: number, businessSharePct: number, deductiblePct: number): number {
  return scale(cents, businessSharePct * deductiblePct, 100 * 100);
}

/** The month of purchase and the month of disposal both count as months of use. */
function monthsOfUse({ date, asset }: AssetExpense, throughYear: number): number {
  const end =
    asset.disposal && yearOf(asset.disposal.date) <= throughYear ? asset.disposal.date : `${throughYear}-12`;
  return Math.max(0, monthsBetween(date, end) + 1);
}

/** Undefined for a year in which she does not own it. */
export function assetYear(
  { expense, deductiblePct }: Investment,
  year: number,
  table: TaxTable,
): AssetYear | undefined {
  const { yearsOfUse, disposal } = expense.asset;
  const purchaseYear = yearOf(expense.date);
  const disposalYear = disposal ? Math.max(purchaseYear, yearOf(disposal.date)) : Infinity;
  if (year < purchaseYear || year > disposalYear) return undefined;

  const part = (cents: number): number => deductiblePart(cents, expense.businessSharePct, deductiblePct);
  const costCents = part(expense.amountCents);
  const residualCents = Math.min(costCents, part(expense.asset.residualCents));
  // Rounding the running total instead of each year makes the years add up to the cent.
  const bookValueAfter = (throughYear: number): number => {
    const months = monthsOfUse(expense, throughYear);
    const evenCents = scale(costCents - residualCents, months, yearsOfUse * 12);
    const mostCents = scale(costCents, months * (table.depreciation?.maxPctPerYear ?? 100), 100 * 12);
    return Math.max(residualCents, costCents - Math.min(evenCents, mostCents));
  };

  const startCents = bookValueAfter(year - 1);
  const endCents = bookValueAfter(year);
  const held = {
    expense,
    costCents,
    residualCents,
    openingCents: year === purchaseYear ? 0 : startCents,
    boughtCents: year === purchaseYear ? costCents : 0,
    depreciationCents: startCents - endCents,
  };
  if (!disposal || year < disposalYear) return { ...held, closingCents: endCents };
  const proceedsCents = part(disposal.proceedsCents);
  return {
    ...held,
    closingCents: 0,
    disposal: { date: disposal.date, proceedsCents, resultCents: proceedsCents - endCents },
  };
}

/** Each year from the purchase until it is written down or gone, for showing her the plan. */
export function depreciationPlan(investment: Investment, table: TaxTable): (AssetYear & { year: number })[] {
  const plan: (AssetYear & { year: number })[] = [];
  for (let year = yearOf(investment.expense.date); year <= LAST_YEAR; year++) {
    const held = assetYear(investment, year, table);
    if (held && (held.boughtCents > 0 || held.depreciationCents > 0 || held.disposal))
      plan.push({ ...held, year });
  }
  return plan;
}
