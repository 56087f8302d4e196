import { categoriesOf } from '../categories';
import { type Books, type Change, type YearClosing, yearClosingId } from '../records';
import { closingFiguresOf, type YearReport } from '../year-report';

/** Also fixes what the year borrows from outside itself: the year before's situation and the categories' rules. */
export function closeYear(books: Books, report: YearReport): Change {
  const { year, today, situation } = report;
  const categories = categoriesOf(books.category);
  const deductibility = Object.fromEntries(
    books.expense.map((expense) => [expense.categoryId, categories.of(expense).deductibility]),
  );
  const figures = closingFiguresOf(report.tax);
  return {
    save: [
      situation,
      { id: yearClosingId(year), kind: 'yearClosing', year, closedOn: today, deductibility, figures },
    ],
  };
}

/** She has seen that the figures changed after closing, and takes them as they are. */
export function acceptChangedFigures(closing: YearClosing, report: YearReport): Change {
  return { save: [{ ...closing, figures: closingFiguresOf(report.tax) }] };
}

export function reopenYear(year: number): Change {
  return { remove: [yearClosingId(year)] };
}
