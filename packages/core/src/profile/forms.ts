import * as z from 'zod';
import { formatTypedCents } from '../amounts';
import { typedChamberNumber, typedIban, typedTaxNumber } from '../business-details';
import { stored, typed } from '../fields';
import type { Language } from '../language';
import type { Situation } from '../records';

const basics = {
  displayName: typed.text(),
  defaultRateCents: typed.cents(stored.hourlyRateCents),
  taxYear: stored.year,
  accountantEmail: typed.optional(typed.email),
};

export const setupForm = z.object(basics);
export type SetupBasics = z.infer<typeof setupForm>;

export const profileForm = z.object({
  ...basics,
  address: typed.optional(typed.text(stored.note)),
  iban: typed.optional(typedIban),
  taxNumber: typed.optional(typedTaxNumber),
  chamberOfCommerceNumber: typed.optional(typedChamberNumber),
});

const yearlyIncome = typed.optional(typed.cents(stored.cents)).transform((cents) => cents ?? 0);

export const situationForm = z.object({
  status: z.enum(['entrepreneur', 'other-work']),
  meetsHoursCriterion: z.boolean(),
  isStarter: z.boolean(),
  wagesCents: yearlyIncome,
  pensionCents: yearlyIncome,
  aowAge: z.boolean(),
  combinationCredit: z.boolean(),
  mileageRateCents: typed.optional(typed.cents(stored.mileageRateCents)),
});
export type SituationAnswers = z.infer<typeof situationForm>;

export function typedSituation(situation: Situation, language: Language): z.input<typeof situationForm> {
  return {
    ...situation,
    wagesCents: formatTypedCents(situation.wagesCents || undefined, language),
    pensionCents: formatTypedCents(situation.pensionCents || undefined, language),
    mileageRateCents: formatTypedCents(situation.mileageRateCents, language),
  };
}
