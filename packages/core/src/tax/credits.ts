import { percentOf } from '../amounts';
import type { TaxBasis } from './deductions';
import type { PhasedOutCredit, TaxTable } from './table';

/** Her full entitlement to each credit, also where the tax is too low to use it. */
export interface Credits {
  readonly generalCreditCents: number;
  readonly labourCreditCents: number;
  readonly combinationCreditCents: number;
  readonly elderlyCreditCents: number;
}

interface Incomes {
  readonly taxableIncomeCents: number;
  /** Wages plus the profit before deductions. A pension is not labour income. */
  readonly labourIncomeCents: number;
}

type Variant<Group extends 'labourCredit' | 'combinationCredit'> = NonNullable<TaxTable[Group]>['standard'];

function phasedOut(credit: PhasedOutCredit | undefined, incomeCents: number): number {
  if (!credit) return 0;
  const lostCents = percentOf(Math.max(0, incomeCents - credit.phaseOutFromCents), credit.phaseOutPct);
  return Math.max(0, credit.maxCents - lostCents);
}

function labourCredit(credit: Variant<'labourCredit'> | undefined, incomeCents: number): number {
  const segment = credit?.segments.filter(({ fromCents }) => fromCents < incomeCents).at(-1);
  if (!segment) return 0;
  return Math.max(0, segment.baseCents + percentOf(incomeCents - segment.fromCents, segment.ratePct));
}

function combinationCredit(credit: Variant<'combinationCredit'> | undefined, incomeCents: number): number {
  if (!credit) return 0;
  return Math.min(
    credit.maxCents,
    percentOf(Math.max(0, incomeCents - credit.thresholdCents), credit.ratePct),
  );
}

export function creditsOn(incomes: Incomes, { table, situation }: TaxBasis): Credits {
  const { taxableIncomeCents, labourIncomeCents } = incomes;
  const variant = situation.aowAge ? 'aowAge' : 'standard';
  return {
    generalCreditCents: phasedOut(table.generalCredit?.[variant], taxableIncomeCents),
    labourCreditCents: labourCredit(table.labourCredit?.[variant], labourIncomeCents),
    combinationCreditCents: situation.combinationCredit
      ? combinationCredit(table.combinationCredit?.[variant], labourIncomeCents)
      : 0,
    elderlyCreditCents: situation.aowAge ? phasedOut(table.elderlyCredit, taxableIncomeCents) : 0,
  };
}
