import * as z from 'zod';
import { stored } from '../../fields';
import { defineKind } from './define-kind';
import { category } from './money';

/** What the tax depends on besides her books. A year without one starts from the year before. */
const situation = defineKind('situation', {
  year: stored.year,
  status: z.enum(['entrepreneur', 'other-work']),
  meetsHoursCriterion: z.boolean(),
  isStarter: z.boolean(),
  wagesCents: stored.cents,
  pensionCents: stored.cents,
  aowAge: z.boolean(),
  combinationCredit: z.boolean(),
  /** Absent while she follows the year's table. */
  mileageRateCents: stored.mileageRateCents.optional(),
});
export type Situation = z.infer<typeof situation>;

const deductionChoice = defineKind('deductionChoice', {
  year: stored.year,
  code: stored.id,
  enabled: z.boolean(),
});
export type DeductionChoice = z.infer<typeof deductionChoice>;

/** Her own figure for the full year, which overrules the projection. */
const expectedProfit = defineKind('expectedProfit', {
  year: stored.year,
  profitCents: stored.signedCents,
});

export const RESERVE_ENTRY_TYPES = ['set-aside', 'taken-out', 'prepaid-income-tax', 'prepaid-zvw'] as const;

/** Counts for the tax `year`, which need not be the year in which she moved the money. */
const reserveEntry = defineKind('reserveEntry', {
  year: stored.year,
  movedOn: stored.day,
  type: z.enum(RESERVE_ENTRY_TYPES),
  amountCents: stored.positiveCents,
  note: stored.line.optional(),
});
export type ReserveEntry = z.infer<typeof reserveEntry>;

/** A bureau's jaaropgave. */
const annualStatement = defineKind('annualStatement', {
  year: stored.year,
  bureau: stored.requiredLine,
  amountCents: stored.cents,
  /** January to December, where the statement lists them. */
  monthsCents: z.array(stored.cents).length(12).optional(),
});
export type AnnualStatement = z.infer<typeof annualStatement>;

/** Something that the app would keep pointing out, and that she has said is fine. */
const acceptedFinding = defineKind('acceptedFinding', { year: stored.year, key: stored.line });
export type AcceptedFinding = z.infer<typeof acceptedFinding>;

const closingFigures = z.object({ profitCents: z.int(), taxCents: z.int() });
export type ClosingFigures = z.infer<typeof closingFigures>;

/** The year is locked for as long as this record exists. */
const yearClosing = defineKind('yearClosing', {
  year: stored.year,
  closedOn: stored.day,
  /** How each category in use counted then, so that changing a category later leaves this year alone. */
  deductibility: z.record(stored.id, category.shape.deductibility).optional(),
  /** As she saw them, since a device that has not heard of the closing can still change the year. */
  figures: closingFigures.optional(),
});
export type YearClosing = z.infer<typeof yearClosing>;

export const taxKinds = {
  situation,
  deductionChoice,
  expectedProfit,
  reserveEntry,
  annualStatement,
  acceptedFinding,
  yearClosing,
};
