import { weakMapMemoize } from 'reselect';
import { sumBy, totalCents } from '../amounts';
import { groupBy, sortedBy } from '../lists';
import type { BilledLine, Books, HourEntry, Income, MovedEntry } from '../records';
import { incomesFromHours, invoicedIncomeIds } from './locks';
import { childDayKey, timesOverlap } from './time-span';

// One device refuses all of this, but two that are offline cannot see each other's work.
// Every report and list asks, so the two searches run once for each version of the records.

type HoursBooks = Pick<Books, 'hourEntry' | 'income'>;
type IncomeBooks = HoursBooks & Pick<Books, 'movedEntry'>;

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

const overlapsAmong = weakMapMemoize(
  (entries: readonly HourEntry[], incomes: readonly Income[]): readonly Overlap[] => {
    const locks = invoicedIncomeIds(incomes);
    const overlaps: Overlap[] = [];
    for (const sameDay of groupBy(entries, childDayKey).values()) {
      if (sameDay.length === 1) continue;
      const counted: HourEntry[] = [];
      const ranked = sortedBy(sameDay, ({ id }) => id).sort(
        (one, other) =>
          Number(locks.has(other.id)) - Number(locks.has(one.id)) || other.minutes - one.minutes,
      );
      for (const entry of ranked) {
        const kept = counted.find((other) => timesOverlap(entry, other));
        if (kept) overlaps.push({ kept, extra: entry });
        else counted.push(entry);
      }
    }
    return overlaps;
  },
);

/** Entries of one child at the same time. A locked one is kept first, and then the longer one. */
export function findOverlaps(books: HoursBooks): readonly Overlap[] {
  return overlapsAmong(books.hourEntry, books.income);
}

/** The entries that count: all but the extra one of each overlap. */
export function countedEntries(books: HoursBooks): readonly HourEntry[] {
  const extraIds = new Set(findOverlaps(books).map(({ extra }) => extra.id));
  return extraIds.size === 0 ? books.hourEntry : books.hourEntry.filter(({ id }) => !extraIds.has(id));
}

interface Claim {
  readonly line: BilledLine;
  readonly income: Income;
}

function sameTime({ span }: BilledLine, { span: other }: BilledLine): boolean {
  return span !== undefined && other !== undefined && timesOverlap(span, other);
}

/** Incomes with hours that an earlier one has claimed: the same entry, or the same child at the same time. */
export const findDoubleBookings = weakMapMemoize((incomes: readonly Income[]): readonly DoubleBooking[] => {
  const claimsById = new Map<string, Claim>();
  const claimsByChildDay = new Map<string, Claim[]>();

  return incomesFromHours(incomes).flatMap((income) => {
    const { childId, month, entries } = income.fromHours;
    const doubles = entries.flatMap((line): Claim[] => {
      const key = childDayKey({ childId, date: line.span?.date ?? month });
      const sameDay = claimsByChildDay.get(key) ?? [];
      const earlier = claimsById.get(line.id) ?? sameDay.find((claim) => sameTime(claim.line, line));
      if (earlier) return [{ line, income: earlier.income }];
      claimsById.set(line.id, { line, income });
      claimsByChildDay.set(key, [...sameDay, { line, income }]);
      return [];
    });
    const doubleCents = Math.min(
      income.amountCents,
      sumBy(doubles, ({ line }) => line.amountCents),
    );
    return doubles[0] ? [{ kept: doubles[0].income, extra: income, doubleCents }] : [];
  });
});

export interface MovedBooking {
  readonly booked: Income;
  /** Without the moved hours. Absent when nothing is left. */
  readonly corrected: Income | undefined;
  readonly moves: readonly MovedEntry[];
}

/** Incomes with hours that have gone to another year, where they wait to be booked. */
export function findMovedBookings(books: IncomeBooks): MovedBooking[] {
  const movesByEntry = new Map(books.movedEntry.map((move) => [move.entryId, move]));
  if (movesByEntry.size === 0) return [];
  // She may have put the entry back, or confirmed its planned care again.
  for (const { id } of books.hourEntry) movesByEntry.delete(id);

  return incomesFromHours(books.income).flatMap((booked) => {
    const lines = booked.fromHours.entries;
    const moves = lines.flatMap(({ id }) => movesByEntry.get(id) ?? []);
    if (moves.length === 0) return [];
    const entries = lines.filter(({ id }) => !movesByEntry.has(id));
    const amountCents = totalCents(entries);
    const corrected = { ...booked, amountCents, fromHours: { ...booked.fromHours, entries } };
    return [{ booked, corrected: amountCents > 0 ? corrected : undefined, moves }];
  });
}

/** The incomes with the amounts that count. One that only repeats hours of elsewhere is left out. */
export function countedIncomes(books: IncomeBooks): Income[] {
  const moved = new Map(findMovedBookings(books).map((found) => [found.booked, found.corrected]));
  const incomes =
    moved.size === 0
      ? books.income
      : books.income.flatMap((income) => (moved.has(income) ? (moved.get(income) ?? []) : income));
  const doubleCents = new Map(
    findDoubleBookings(incomes).map((double) => [double.extra.id, double.doubleCents]),
  );
  return incomes.flatMap((income) => {
    const cents = doubleCents.get(income.id);
    if (!cents) return [income];
    return cents < income.amountCents ? [{ ...income, amountCents: income.amountCents - cents }] : [];
  });
}
