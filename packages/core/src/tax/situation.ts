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

/** The year under which Setup files a copy of her answers, for earlier years that she enters afterwards. */
const BEFORE_SETUP = FIRST_YEAR;

/** The startersaftrek is given three times at most. */
const MAX_STARTER_YEARS = 3;

/** With the copy, earlier years need not follow a later one, which she may still change. */
export function firstSituations(year: number, answers: Omit<Situation, 'id' | 'kind' | 'year'>): Situation[] {
  const own: Situation = { ...answers, id: situationId(year), kind: 'situation', year };
  return [own, { ...own, id: situationId(BEFORE_SETUP), year: BEFORE_SETUP, mileageRateCents: undefined }];
}

/** Those that she gave for this year or an earlier one, oldest first. */
function statedUpTo(books: SituationBooks, year: number): Situation[] {
  const stated = books.situation.filter((each) => each.year > BEFORE_SETUP && each.year <= year);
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
  const latest = stated.at(-1) ?? books.situation.find((each) => each.year === BEFORE_SETUP);
  if (latest?.year === year) return latest;
  const answers = latest ?? SAFE_CIRCUMSTANCES;
  const starterSince = stated.find(({ isStarter }) => isStarter)?.year ?? year;
  const isStarter = answers.isStarter && year < starterSince + MAX_STARTER_YEARS;
  return { ...answers, isStarter, id: situationId(year), kind: 'situation', year };
}

export function mileageRateFor(situation: Situation, table: TaxTable): number {
  return situation.mileageRateCents ?? table.mileageRateCents;
}
