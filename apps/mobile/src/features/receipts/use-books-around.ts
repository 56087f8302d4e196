import { addDays, type Day, yearOf } from '@childminder/core/dates';
import { LINK_RANGE_DAYS, type ReceiptBooks } from '@childminder/core/receipts';
import { booksOf } from '@childminder/core/records';
import { useEffect, useState } from 'react';
import { useStore } from '@/data';

const NO_BOOKS = booksOf([]);

/** Never suspends, so that a form can follow the date while she types it. */
export function useBooksAround(day: Day): ReceiptBooks {
  const store = useStore();
  const [books, setBooks] = useState(NO_BOOKS);
  const [firstYear, lastYear] = [
    yearOf(addDays(day, -LINK_RANGE_DAYS)),
    yearOf(addDays(day, LINK_RANGE_DAYS)),
  ];

  useEffect(() => {
    let isCurrent = true;
    void Promise.all([store.books(firstYear), store.books(lastYear)]).then((years) => {
      const records = years.flatMap(({ expense, income, receipt }) => [...expense, ...income, ...receipt]);
      if (isCurrent) setBooks(booksOf(new Set(records)));
    });
    return () => {
      isCurrent = false;
    };
  }, [store, firstYear, lastYear]);

  return books;
}
