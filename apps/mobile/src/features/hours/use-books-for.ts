import { type DayRange, yearOf } from '@childminder/core/dates';
import { uniqueById } from '@childminder/core/lists';
import type { AnyRecord, Books } from '@childminder/core/records';
import { weakMapMemoize } from 'reselect';
import { type Store, useKinds } from '@/data';

const HOURS_KINDS = [
  'child',
  'ownChild',
  'hourEntry',
  'movedEntry',
  'calendarEvent',
  'income',
  'invoice',
  'acceptedFinding',
  'yearClosing',
  'situation',
  'profile',
] as const;

/** All that hours depend on. A cost, a trip or a receipt leaves these the same. */
export type HoursBooks = Pick<Books, (typeof HOURS_KINDS)[number]>;

/** Standing records are in both. */
const joinBooks = weakMapMemoize((one: HoursBooks, other: HoursBooks): HoursBooks => {
  if (one === other) return one;
  const joined = HOURS_KINDS.map((kind) => {
    const records: AnyRecord[] = [...one[kind], ...other[kind]];
    return [kind, uniqueById(records)];
  });
  return Object.fromEntries(joined);
});

/** Of both years, for a stretch that may run over one New Year, as week 53 does. */
export function useBooksFor({ from, to }: DayRange): HoursBooks {
  return joinBooks(useKinds(HOURS_KINDS, yearOf(from)), useKinds(HOURS_KINDS, yearOf(to)));
}

export async function loadBooksFor(store: Store, { from, to }: DayRange): Promise<HoursBooks> {
  return joinBooks(await store.books(yearOf(from)), await store.books(yearOf(to)));
}
