import * as z from 'zod';
import { sumBy } from '../amounts';
import { stored } from '../fields';
import { accept, type Result, refuse } from '../result';
import { calculateTax, type TaxCalculation } from './calculate-tax';
import { projectProfit } from './projection';
import { reserveTarget, stillToReserve, yearShare } from './reserve';
import { bundledTable, tableFor } from './table-for';
import { BUNDLED_TABLES } from './tables';

const signedCents = z.int().min(-stored.MAX_AMOUNT_CENTS).max(stored.MAX_AMOUNT_CENTS);
const cents = signedCents.min(0).default(0);
const flag = z.boolean().default(false);

// Strict, because a misspelt field would otherwise give a plausible but wrong answer.
const caseInput = z
  .strictObject({
    year: z.int().refine(bundledTable, {
      error: ({ input }) =>
        `no tax table for ${input}, only for ${BUNDLED_TABLES.map(({ year }) => year).join(', ')}`,
    }),
    profitCents: signedCents.optional(),
    completedMonthsCents: z.array(signedCents).max(12).optional(),
    reservedCents: cents,
    status: z.enum(['entrepreneur', 'other-work']),
    meetsHoursCriterion: flag,
    isStarter: flag,
    wagesCents: cents,
    pensionCents: cents,
    aowAge: flag,
    combinationCredit: flag,
  })
  .refine(
    (input) => (input.profitCents === undefined) !== (input.completedMonthsCents === undefined),
    'give either profitCents or completedMonthsCents',
  );

const casesFile = z.object({ cases: z.array(z.object({ input: caseInput })) });

const OUTPUT_FIELDS = [
  'taxableIncomeCents',
  'taxBeforeCreditsCents',
  'generalCreditCents',
  'labourCreditCents',
  'combinationCreditCents',
  'elderlyCreditCents',
  'incomeTaxCents',
  'zvwCents',
  'totalCents',
  'extraCents',
] as const;

export type InspectedTax = Readonly<Record<string, number>>;

function outputOf(calculation: TaxCalculation): InspectedTax {
  return Object.fromEntries(OUTPUT_FIELDS.map((field) => [field, calculation[field]]));
}

function inspectCase(input: z.infer<typeof caseInput>): InspectedTax {
  const { year, profitCents = 0, completedMonthsCents, reservedCents, ...situation } = input;
  const basis = { table: tableFor(year), situation };
  if (!completedMonthsCents) return outputOf(calculateTax(profitCents, basis));

  const completedMonths = completedMonthsCents.map((profit) => ({
    profitCents: profit,
    hasEarnings: profit !== 0,
  }));
  const profitSoFarCents = sumBy(completedMonths, (month) => month.profitCents);
  const projected = calculateTax(projectProfit({ completedMonths, profitSoFarCents }).profitCents, basis);
  const targetCents = reserveTarget(projected, yearShare(profitSoFarCents, projected.profitCents));
  return {
    ...outputOf(projected),
    projectedProfitCents: projected.profitCents,
    recommendedReserveCents: stillToReserve(targetCents, reservedCents),
  };
}

/** Works out `{"cases": [{"input": …}]}`. A refusal is one line that names the field. */
export function inspectTax(file: unknown): Result<InspectedTax[]> {
  const parsed = casesFile.safeParse(file);
  if (parsed.success) return accept(parsed.data.cases.map(({ input }) => inspectCase(input)));
  const [issue] = parsed.error.issues;
  return refuse(`${z.core.toDotPath(issue?.path ?? []) || 'file'}: ${issue?.message}`);
}
