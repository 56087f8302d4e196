import { sumBy } from '@childminder/core/amounts';
import { type Day, yearOf } from '@childminder/core/dates';
import {
  type AnnualStatement,
  type AnyRecord,
  type Income,
  PROFILE_ID,
  type Profile,
  type ReserveEntry,
  type Situation,
  situationId,
} from '@childminder/core/records';
import { SAFE_CIRCUMSTANCES } from '../../packages/core/src/tax/situation';
import { type Chance, seededChance } from './chance';
import { BUREAU, generateChildren, rateCentsIn } from './children';
import { generateCosts, generatePurchases, generateTrips } from './costs';
import { generateEvents } from './events';
import { generateEntries, generateIncomes, generateOtherWork } from './hours';
import { type Period, periodUpTo } from './period';

const SET_ASIDE_PER_MONTH_CENTS = 17_500;
/** What one group of five children yields at most. */
const GROUP_RECORDS_PER_MONTH = 72;
const OTHER_RECORDS_PER_MONTH = 32;

export interface BooksOptions {
  readonly userId: string;
  /** The records run up to this day, whose own hours are not booked yet. */
  readonly today: Day;
  /** They start on the first of January nearest to so many years ago. */
  readonly years: number;
  /** A year holds about 1,100 records by itself. More children and purchases bring the total to this. */
  readonly recordCount?: number;
  readonly seed?: number;
}

function settingsOf(userId: string, period: Period): [Profile, Situation] {
  const [firstYear, thisYear] = [yearOf(period.from), yearOf(period.to)];
  return [
    {
      id: PROFILE_ID,
      kind: 'profile',
      userId,
      displayName: 'Marjan de Wit',
      taxYear: thisYear,
      defaultRateCents: rateCentsIn(thisYear),
      accountantEmail: 'boekhouder@example.nl',
      address: 'Voorbeeldlaan 12\n1234 AB Voorbeeldstad',
      createdAt: `${period.from}T09:00:00.000Z`,
    },
    {
      ...SAFE_CIRCUMSTANCES,
      id: situationId(firstYear),
      kind: 'situation',
      year: firstYear,
      status: 'entrepreneur',
      meetsHoursCriterion: true,
    },
  ];
}

function reserveEntriesOf(period: Period, chance: Chance): ReserveEntry[] {
  return period.months.slice(0, -1).map((month) => ({
    id: chance.id(),
    kind: 'reserveEntry',
    year: yearOf(month),
    movedOn: `${month}-28`,
    type: 'set-aside',
    amountCents: SET_ASIDE_PER_MONTH_CENTS,
  }));
}

/** The bureau sends one by the end of February. */
function annualStatementsOf(period: Period, incomes: readonly Income[], chance: Chance): AnnualStatement[] {
  const paidIn = (year: number): number =>
    sumBy(incomes, (it) => (it.counterparty === BUREAU && yearOf(it.date) === year ? it.amountCents : 0));
  return period.years
    .filter((year) => `${year + 1}-03` <= period.to)
    .map((year) => ({
      id: chance.id(),
      kind: 'annualStatement',
      year,
      bureau: BUREAU,
      amountCents: paidIn(year),
    }));
}

/** One invented childminder's records, made with core's own rules. The same options give the same records. */
export function generateBooks({
  userId,
  today,
  years,
  recordCount = 0,
  seed = 1,
}: BooksOptions): AnyRecord[] {
  const chance = seededChance(seed);
  const period = periodUpTo(today, years);
  const roomPerMonth = recordCount / period.months.length - OTHER_RECORDS_PER_MONTH;
  const child = generateChildren(
    period,
    Math.max(1, Math.floor(roomPerMonth / GROUP_RECORDS_PER_MONTH)),
    chance,
  );
  const calendarEvent = generateEvents(period, child, chance);
  const entries = generateEntries(period, { child, calendarEvent }, chance);
  const incomes = generateIncomes(period, child, entries);

  const records: AnyRecord[] = [
    ...settingsOf(userId, period),
    ...child,
    ...calendarEvent,
    ...entries,
    ...incomes,
    ...generateOtherWork(period, chance),
    ...generateCosts(period, chance),
    ...generateTrips(period, chance),
    ...reserveEntriesOf(period, chance),
    ...annualStatementsOf(period, incomes, chance),
  ];
  return records.concat(generatePurchases(period, Math.max(0, recordCount - records.length), chance));
}
