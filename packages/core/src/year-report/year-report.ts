import { dequal } from 'dequal';
import { sumBy } from '../amounts';
import { investmentAllowance } from '../assets';
import type { Day } from '../dates';
import { looksPaid, unbookedMonths } from '../hours';
import type { Books, ClosingFigures, Situation } from '../records';
import {
  calculateTax,
  type DeductionLine,
  type Projection,
  projectProfit,
  type SituationSource,
  situationFor,
  situationSource,
  switchedOffCodes,
  type TableStanding,
  type TaxBasis,
  type TaxCalculation,
  type TaxTable,
  tableStanding,
  yearShare,
} from '../tax';
import { careOfYear } from './care';
import { completedMonths, elapsedMonthCount, type Reserve, reserveOf } from './forecast';
import { type Lines, linesOf } from './lines';
import {
  type CategoryRow,
  type ChildRow,
  categoryRows,
  childRows,
  type Figures,
  figuresOf,
  type MonthRow,
  monthRows,
} from './tables';

export interface ReportInput {
  readonly books: Books;
  readonly year: number;
  readonly table: TaxTable;
  readonly today: Day;
  /** Stands in for the forecast until a month is complete: see `wantsLastYear` and `fullYearProfitCents`. */
  readonly lastYearProfitCents?: number | undefined;
}

/** profit = income − costs − mileage − depreciation + disposal result − investment allowance */
interface Totals extends Figures {
  /** For the whole year, also while it is under way. */
  readonly depreciationCents: number;
  /** Gains less losses on assets that she sold or threw away. */
  readonly disposalResultCents: number;
  readonly investmentAllowanceCents: number;
  /** What the three above take off the profit together. */
  readonly assetsCents: number;
  readonly profitCents: number;
}

/** What the dashboard, the Tax screen and every export read, so that they cannot disagree. */
export interface YearReport extends Lines, TaxBasis {
  readonly year: number;
  readonly today: Day;
  readonly situation: Situation;
  readonly situationSource: SituationSource;
  readonly tableStanding: TableStanding;
  readonly isClosed: boolean;
  /** The figures with which she closed the year, if they are no longer the present ones. */
  readonly changedSinceClosing: ClosingFigures | undefined;
  /** Once the year is over: what its hours would still add to the income. */
  readonly unbookedCents: number;
  /** 12 for a year that is past or closed. */
  readonly elapsedMonths: number;
  /** No income, expense, trip, hours or asset. */
  readonly isEmpty: boolean;
  readonly totals: Totals;
  /** Always twelve. */
  readonly months: readonly MonthRow[];
  readonly incomeCategories: readonly CategoryRow[];
  readonly expenseCategories: readonly CategoryRow[];
  readonly children: readonly ChildRow[];
  readonly investmentAllowance: DeductionLine | undefined;
  /** On the profit booked so far, as if the year ended here. */
  readonly tax: TaxCalculation;
  readonly projection: Projection;
  /** On the projected full year; the same as `tax` for a past year. */
  readonly projectedTax: TaxCalculation;
  readonly reserve: Reserve;
}

function totalsOf(figures: Figures, { assets }: Lines, allowance: DeductionLine | undefined): Totals {
  const depreciationCents = sumBy(assets, (asset) => asset.depreciationCents);
  const disposalResultCents = sumBy(assets, ({ disposal }) => disposal?.resultCents ?? 0);
  const investmentAllowanceCents = allowance?.amountCents ?? 0;
  const assetsCents = depreciationCents + investmentAllowanceCents - disposalResultCents;
  const profitCents = figures.incomeCents - figures.costsCents - figures.mileageCents - assetsCents;
  return {
    ...figures,
    depreciationCents,
    disposalResultCents,
    investmentAllowanceCents,
    assetsCents,
    profitCents,
  };
}

type Booked = Pick<YearReport, 'totals' | 'months' | 'elapsedMonths'>;
type Forecast = Pick<YearReport, 'tax' | 'projection' | 'projectedTax' | 'reserve'>;

function forecastOf(
  input: ReportInput,
  { totals, months, elapsedMonths }: Booked,
  basis: TaxBasis,
): Forecast {
  const { books, year, lastYearProfitCents } = input;
  const profitSoFarCents = totals.profitCents;
  const projection = projectProfit({
    completedMonths: completedMonths(months, elapsedMonths),
    profitSoFarCents,
    assetDeductionCents: totals.assetsCents,
    expectedProfitCents: books.expectedProfit.find((each) => each.year === year)?.profitCents,
    lastYearProfitCents,
  });
  const projected = calculateTax(projection.profitCents, basis);
  const share = yearShare(profitSoFarCents, projection.profitCents, totals.assetsCents);
  const entries = books.reserveEntry.filter((entry) => entry.year === year);
  return {
    tax: calculateTax(profitSoFarCents, basis),
    projection,
    projectedTax: projected,
    reserve: reserveOf({ entries, projected, share, monthsToCome: 12 - elapsedMonths }),
  };
}

function unbookedCentsOf({ books, year, today }: ReportInput): number {
  return sumBy(unbookedMonths(books, year, today), (month) =>
    looksPaid(month, books) ? 0 : month.amountCents,
  );
}

export function closingFiguresOf({ profitCents, extraCents }: TaxCalculation): ClosingFigures {
  return { profitCents, taxCents: extraCents };
}

export function yearReport(input: ReportInput): YearReport {
  const { books, year, table, today } = input;
  const basis = { table, situation: situationFor(books, year), switchedOff: switchedOffCodes(books, year) };
  const lines = linesOf(books, year, table);
  const care = careOfYear(books.hourEntry, books.income, year);
  const allowance = investmentAllowance(lines.assets, basis);
  const closing = books.yearClosing.find((each) => each.year === year);
  const booked = {
    elapsedMonths: closing ? 12 : elapsedMonthCount(year, today),
    totals: totalsOf(figuresOf(lines, care.total), lines, allowance),
    months: monthRows(year, lines, care),
  };
  const forecast = forecastOf(input, booked, basis);
  const receivedCents = ({ income }: Lines['incomes'][number]): number => income.amountCents;
  return {
    year,
    today,
    ...basis,
    situationSource: situationSource(books, year),
    tableStanding: tableStanding(table, year),
    isClosed: closing !== undefined,
    changedSinceClosing: dequal(closing?.figures, closingFiguresOf(forecast.tax))
      ? undefined
      : closing?.figures,
    unbookedCents: booked.elapsedMonths === 12 ? unbookedCentsOf(input) : 0,
    isEmpty: care.byChild.size === 0 && Object.values(lines).every((list) => list.length === 0),
    ...lines,
    ...booked,
    incomeCategories: categoryRows(lines.incomes, receivedCents, receivedCents),
    expenseCategories: categoryRows(
      lines.expenses,
      ({ expense }) => expense.amountCents,
      (line) => line.deductibleCents,
    ),
    children: childRows(books.child, care),
    investmentAllowance: allowance,
    ...forecast,
  };
}

/** True when the forecast has nothing better to go on, so that last year is loaded only then. */
export function wantsLastYear({ projection, months, elapsedMonths }: YearReport): boolean {
  if (projection.source.type !== 'booked') return false;
  return !completedMonths(months, elapsedMonths).some(({ hasEarnings }) => hasEarnings);
}
