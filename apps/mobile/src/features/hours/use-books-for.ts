import { type DayRange, yearOf } from '@childminder/core/dates';
import { type AnyRecord, type Books, booksOf } from '@childminder/core/records';
import { useMemo } from 'react';
import { type Store, useBooks } from '@/data';

/** Standing records are in both. */
function joinBooks(one: Books, other: Books): Books {
  if (one === other) return one;
  const records = [one, other].flatMap((books) => Object.values<readonly AnyRecord[]>(books).flat());
  return booksOf(new Map(records.map((record) => [record.id, record])).values());
}

/** The books of both years, for a stretch that may run over one New Year, as week 53 does. */
export function useBooksFor({ from, to }: DayRange): Books {
  const first = useBooks(yearOf(from));
  const last = useBooks(yearOf(to));
  return useMemo(() => joinBooks(first, last), [first, last]);
}

export async function loadBooksFor(store: Store, { from, to }: DayRange): Promise<Books> {
  return joinBooks(await store.books(yearOf(from)), await store.books(yearOf(to)));
}
