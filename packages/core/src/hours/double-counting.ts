import { sumBy } from '../amounts';
import { groupBy, sortedBy } from '../lists';
import type { Books, HourEntry, Income } from '../records';
import { incomesFromHours, invoicedIncomeIds } from './locks';
import { childDayKey, timesOverlap } from './time-span';

// One device refuses all of this, but two that are offline cannot see each other's work.

type HoursBooks = Pick<Books, 'hourEntry' | 'income'>;

export interface Overlap {
  readonly kept: HourEntry;
  /** Counts for nothing until she changes or deletes one of the two. */
  readonly extra: HourEntry;
}

export interface DoubleBooking {
  readonly kept: Income;
  readonly extra: Income;
  /** The part of `extra` that is not counted. */
  readonly doubleCents: number;
}

/** Entries of one child at the same time. A locked one is kept first, and then the longer one. */
export function findOverlaps(books: HoursBooks): Overlap[] {
  const locks = invoicedIncomeIds(books.income);
  const overlaps: Overlap[] = [];
  for (const sameDay of groupBy(books.hourEntry, childDayKey).values()) {
    if (sameDay.length === 1) continue;
    const counted: HourEntry[] = [];
    const ranked = sortedBy(sameDay, ({ id }) => id).sort(
      (one, other) => Number(locks.has(other.id)) - Number(locks.has(one.id)) || other.minutes - one.minutes,
    );
    for (const entry of ranked) {
      const kept = counted.find((other) => timesOverlap(entry, other));
      if (kept) overlaps.push({ kept, extra: entry });
      else counted.push(entry);
    }
  }
  return overlaps;
}

/** The entries that count: all but the extra one of each overlap. */
export function countedEntries(books: HoursBooks): HourEntry[] {
  const extraIds = new Set(findOverlaps(books).map(({ extra }) => extra.id));
  return books.hourEntry.filter(({ id }) => !extraIds.has(id));
}

/** Incomes with hours that are booked already: the same entry, or one that overlaps it. */
export function findDoubleBookings(books: HoursBooks): DoubleBooking[] {
  const incomes = incomesFromHours(books.income);
  const incomesById = new Map(incomes.map((income) => [income.id, income]));
  const bookedIn = invoicedIncomeIds(incomes);
  const keptEntryIds = new Map(findOverlaps(books).map(({ kept, extra }) => [extra.id, kept.id]));
  const ownerOf = (entryId: string): string => bookedIn.get(keptEntryIds.get(entryId) ?? entryId) ?? '';

  return incomes.flatMap((extra) => {
    const doubles = extra.fromHours.entries.filter(
      ({ id }) => keptEntryIds.has(id) || ownerOf(id) !== extra.id,
    );
    const kept = doubles[0] && incomesById.get(ownerOf(doubles[0].id));
    const listedCents = sumBy(doubles, ({ amountCents }) => amountCents);
    return kept ? [{ kept, extra, doubleCents: Math.min(extra.amountCents, listedCents) }] : [];
  });
}

/** The incomes with the amounts that count. One that only repeats another is left out. */
export function countedIncomes(books: HoursBooks): Income[] {
  const doubleCents = new Map(
    findDoubleBookings(books).map((double) => [double.extra.id, double.doubleCents]),
  );
  return books.income.flatMap((income) => {
    const cents = doubleCents.get(income.id);
    if (!cents) return [income];
    return cents < income.amountCents ? [{ ...income, amountCents: income.amountCents - cents }] : [];
  });
}
