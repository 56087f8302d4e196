import { FIRST_YEAR } from '../fields';
import { sortedBy } from '../lists';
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

type SituationBooks = Pick<Books, 'situation'>;

/** Answers hold from their year on. So Setup files a copy of hers under the first year that there can be. */
const SINCE_ALWAYS = FIRST_YEAR;

/** It stands in for years before Setup that she enters afterwards, and is no year's own answers. */
export function isSetupCopy({ year }: Situation): boolean {
  return year === SINCE_ALWAYS;
}

/** The startersaftrek is given three times at most. */
const MAX_STARTER_YEARS = 3;

/** With the copy, earlier years need not follow a later one, which she may still change. */
export function firstSituations(year: number, answers: Omit<Situation, 'id' | 'kind' | 'year'>): Situation[] {
  const own: Situation = { ...answers, id: situationId(year), kind: 'situation', year };
  return [own, { ...own, id: situationId(SINCE_ALWAYS), year: SINCE_ALWAYS }];
}

/** Those that she gave for this year or an earlier one, oldest first. */
function statedUpTo(books: SituationBooks, year: number): Situation[] {
  const stated = books.situation.filter((each) => !isSetupCopy(each) && each.year <= year);
  return sortedBy(stated, (each) => each.year);
}

/** Where a year's answers come from. `guessed` ones are those of Setup, or else the safe ones. */
export type SituationSource = 'own' | 'inherited' | 'guessed';

export function situationSource(books: SituationBooks, year: number): SituationSource {
  const latest = statedUpTo(books, year).at(-1);
  if (!latest) return 'guessed';
  return latest.year === year ? 'own' : 'inherited';
}

/**
 * The year's own answers, or the latest before it; never a later year's. It carries the year's own id, so
 * saving it with changes leaves every earlier year alone.
 */
export function situationFor(books: SituationBooks, year: number): Situation {
  const stated = statedUpTo(books, year);
  const latest = stated.at(-1) ?? books.situation.find(isSetupCopy);
  if (latest?.year === year) return latest;
  // The statutory mileage rate changes from year to year, so her own is never handed on.
  const answers = { ...(latest ?? SAFE_CIRCUMSTANCES), mileageRateCents: undefined };
  const starterSince = stated.find(({ isStarter }) => isStarter)?.year ?? year;
  const isStarter = answers.isStarter && year < starterSince + MAX_STARTER_YEARS;
  return { ...answers, isStarter, id: situationId(year), kind: 'situation', year };
}

export function mileageRateFor(situation: Situation, table: TaxTable): number {
  return situation.mileageRateCents ?? table.mileageRateCents;
}
