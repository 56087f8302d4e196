import * as z from 'zod';
import { stored } from '../fields';

const cents = z.int().min(0);
const pct = z.number().min(0).max(100);
const signedPct = z.number().min(-100).max(100);

function isAscending(values: readonly number[]): boolean {
  return values.every((value, index) => value > (values[index - 1] ?? -1));
}

/** Rates include the national insurance premiums. `upToCents` is inclusive, and null in the top bracket. */
const brackets = z
  .array(z.object({ upToCents: cents.nullable(), ratePct: pct }))
  .refine(
    (list) => list.at(-1)?.upToCents === null && isAscending(list.map((each) => each.upToCents ?? Infinity)),
    'brackets must ascend and end in one without a limit',
  );

/** A fixed amount, or a percentage of what the deductions before it have left of the profit. */
const deduction = z.object({
  code: stored.id,
  name: z.string().optional(),
  amountCents: cents.nullish(),
  pct: pct.nullish(),
  requiresHoursCriterion: z.boolean(),
  starterOnly: z.boolean(),
  entrepreneurOnly: z.boolean().optional(),
  /** The part of the amount that is left at AOW age. */
  aowAgePct: pct.optional(),
  /** It cannot create a loss, except for a starter. */
  limitedToProfit: z.boolean().optional(),
});

const phasedOutCredit = z.object({ maxCents: cents, phaseOutFromCents: cents, phaseOutPct: pct });

const labourCredit = z.object({
  segments: z
    .array(z.object({ fromCents: cents, baseCents: cents, ratePct: signedPct }))
    .refine((list) => isAscending(list.map((each) => each.fromCents)), 'segments must ascend'),
});

const combinationCredit = z.object({ thresholdCents: cents, ratePct: pct, maxCents: cents });

const investmentBands = z
  .array(
    z.union([
      z.object({ aboveCents: cents, pctOfTotal: pct }),
      z.object({ aboveCents: cents, baseCents: cents, ratePct: signedPct }),
    ]),
  )
  .refine((list) => isAscending(list.map((each) => each.aboveCents)), 'bands must ascend');

/** One year's figures. The first five fields make a table; a rule whose group is absent does not apply. */
export const taxTableSchema = z.object({
  year: stored.year,
  version: z.string(),
  brackets,
  deductions: z.array(deduction),
  mileageRateCents: stored.mileageRateCents,
  /** The figures follow a bill, not yet the law. */
  provisional: z.boolean().optional(),
  bracketsAowAge: brackets.optional(),
  deductionRateCap: z.object({ adjustmentPct: pct, fromCents: cents }).optional(),
  generalCredit: z.object({ standard: phasedOutCredit, aowAge: phasedOutCredit }).optional(),
  labourCredit: z.object({ standard: labourCredit, aowAge: labourCredit }).optional(),
  combinationCredit: z.object({ standard: combinationCredit, aowAge: combinationCredit }).optional(),
  elderlyCredit: phasedOutCredit.optional(),
  zvw: z.object({ ratePct: pct, ceilingCents: cents }).optional(),
  investmentAllowance: z.object({ minPerAssetCents: cents, bands: investmentBands }).optional(),
  depreciation: z.object({ investmentThresholdCents: cents, maxPctPerYear: pct }).optional(),
  limitedCosts: z.object({ deductiblePct: pct }).optional(),
  childcareAllowance: z.object({ maxHourlyRateCents: cents, maxHoursPerChildPerMonth: z.int() }).optional(),
  sources: z
    .array(z.object({ covers: z.array(z.string()), url: z.string(), note: z.string().optional() }))
    .optional(),
});

export type TaxTable = z.infer<typeof taxTableSchema>;
export type Deduction = z.infer<typeof deduction>;
export type PhasedOutCredit = z.infer<typeof phasedOutCredit>;
