import { type Books, type Situation, situationId } from '../records';
import type { TaxTable } from './table';

/** The answers that the calculation needs, apart from the record that holds them. */
export type Circumstances = Omit<Situation, 'id' | 'kind' | 'year' | 'mileageRateCents'>;

/** Other work earns no deductions, so these answers normally set the most aside. */
export const SAFE_CIRCUMSTANCES: Circumstances = {
  status: 'other-work',
  meetsHoursCriterion: false,
  isStarter: false,
  wagesCents: 0,
  pensionCents: 0,
  aowAge: false,
  combinationCredit: false,
};

/** The record that a year follows: its own, or the latest before it. Never a later year's. */
export function statedSituation(books: Pick<Books, 'situation'>, year: number): Situation | undefined {
  let latest: Situation | undefined;
  for (const situation of books.situation) {
    if (situation.year <= year && situation.year > (latest?.year ?? 0)) latest = situation;
  }
  return latest;
}

/** Carries the year's own id, so saving it with changes leaves every earlier year alone. */
export function situationFor(books: Pick<Books, 'situation'>, year: number): Situation {
  return {
    ...(statedSituation(books, year) ?? SAFE_CIRCUMSTANCES),
    id: situationId(year),
    kind: 'situation',
    year,
  };
}

export function mileageRateFor(situation: Situation, table: TaxTable): number {
  return situation.mileageRateCents ?? table.mileageRateCents;
}
