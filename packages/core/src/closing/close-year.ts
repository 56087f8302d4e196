import { categoriesOf } from '../categories';
import type { Day } from '../dates';
import { type Books, type Change, yearClosingId } from '../records';
import { situationFor } from '../tax';

/** Also fixes what the year borrows from outside itself: the year before's situation and the categories' rules. */
export function closeYear(books: Books, year: number, today: Day): Change {
  const categories = categoriesOf(books.category);
  const deductibility = Object.fromEntries(
    books.expense.map((expense) => [expense.categoryId, categories.of(expense).deductibility]),
  );
  return {
    save: [
      situationFor(books, year),
      { id: yearClosingId(year), kind: 'yearClosing', year, closedOn: today, deductibility },
    ],
  };
}

export function reopenYear(year: number): Change {
  return { remove: [yearClosingId(year)] };
}
