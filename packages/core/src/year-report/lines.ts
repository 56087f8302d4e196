import { percentOf } from '../amounts';
import { type AssetYear, assetYear, deductiblePart, isDepreciated } from '../assets';
import { type Category, categoriesOf, DEDUCTIBLE_PCT } from '../categories';
import { type Day, isWithin, yearRange } from '../dates';
import { countedIncomes } from '../hours';
import type { Books, Expense, Income, Trip } from '../records';
import type { TaxTable } from '../tax';

export interface IncomeLine {
  /** With the amount that counts, which is less than the record's where two devices booked the same hours. */
  readonly income: Income;
  readonly category: Category;
}

export interface ExpenseLine {
  readonly expense: Expense;
  readonly category: Category;
  /** The amount times the business share. */
  readonly businessCents: number;
  /** 100, 80 or 0. */
  readonly deductiblePct: number;
  /** What it takes off the profit; 0 for an asset, which counts through its depreciation. */
  readonly deductibleCents: number;
  readonly isAsset: boolean;
}

/** Everything that counts in a year, by date. Each total in the report is a plain sum over these. */
export interface Lines {
  readonly incomes: readonly IncomeLine[];
  readonly expenses: readonly ExpenseLine[];
  readonly trips: readonly Trip[];
  /** Those she owned during the year, whenever she bought them. */
  readonly assets: readonly AssetYear[];
}

interface Dated {
  readonly id: string;
  readonly date: Day;
}

/** The id settles ties, so the order in which she entered things never shows. */
function byDate(one: Dated, other: Dated): number {
  if (one.date !== other.date) return one.date < other.date ? -1 : 1;
  return one.id < other.id ? -1 : 1;
}

export function linesOf(books: Books, year: number, table: TaxTable): Lines {
  const categories = categoriesOf(books.category);
  const closing = books.yearClosing.find((each) => each.year === year);
  const range = yearRange(year);
  const inYear = <Item extends Dated>(items: readonly Item[]): Item[] =>
    items.filter(({ date }) => isWithin(date, range)).sort(byDate);

  const deductiblePctOf = (expense: Expense): number => {
    const deductibility =
      closing?.deductibility?.[expense.categoryId] ?? categories.of(expense).deductibility;
    const tablePct = deductibility === 'limited' ? table.limitedCosts?.deductiblePct : undefined;
    return tablePct ?? DEDUCTIBLE_PCT[deductibility];
  };

  const expenseLine = (expense: Expense): ExpenseLine => {
    const { amountCents, businessSharePct } = expense;
    const deductiblePct = deductiblePctOf(expense);
    const isAsset = isDepreciated(expense, table);
    return {
      expense,
      category: categories.of(expense),
      businessCents: percentOf(amountCents, businessSharePct),
      deductiblePct,
      deductibleCents: isAsset ? 0 : deductiblePart(amountCents, businessSharePct, deductiblePct),
      isAsset,
    };
  };

  return {
    incomes: inYear(countedIncomes(books)).map((income) => ({ income, category: categories.of(income) })),
    expenses: inYear(books.expense).map(expenseLine),
    trips: inYear(books.trip),
    assets: books.expense
      .filter((expense) => isDepreciated(expense, table))
      .sort(byDate)
      .flatMap(
        (expense) => assetYear({ expense, deductiblePct: deductiblePctOf(expense) }, year, table) ?? [],
      )
      .filter(({ costCents }) => costCents > 0),
  };
}
