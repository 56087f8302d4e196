import { sumBy } from '../amounts';
import { type Day, dayNumberOf, daysBetween, monthOf } from '../dates';
import { groupBy, groupByEach, sortedBy } from '../lists';
import {
  type Booking,
  MAX_SURE_INVOICE_DAYS,
  marksOf,
  marksSoughtBy,
  partyKey,
  signedCentsOf,
} from '../money';
import { type ByDay, byLabelAndDay, CARD_PAYMENT, type Delay, INVOICE, isWithin, PAYOUT } from './delays';
import type { BankRow } from './rows';

const ROUND_AMOUNT_CENTS = 500;
const MAX_INCOMES_TO_COMBINE = 8;

/** Bookings that one payment could settle together. */
interface Candidate {
  /** Of two that are as near, the lower is taken. */
  readonly position: number;
  readonly bookings: readonly Booking[];
  readonly cents: number;
  readonly date: Day;
  readonly parties: readonly string[];
  readonly isPayout: boolean;
}

export interface Match {
  readonly bookings: readonly Booking[];
  /** False when it could be chance: she is asked, and nothing is ticked. */
  readonly isSure: boolean;
}

/** One way to pair. A row and a candidate of one amount fit when they share a mark. */
interface Round {
  readonly marksOfCandidate: (candidate: Candidate) => string[];
  readonly marksOfRow: (row: BankRow) => string[];
  /** For all but payouts. */
  readonly delay: Delay;
  readonly isSure: (row: BankRow, candidate: Candidate) => boolean;
}

const BY_NAME: Round = {
  marksOfCandidate: ({ parties }) => parties.flatMap(marksOf),
  marksOfRow: ({ party }) => marksSoughtBy(party),
  delay: INVOICE,
  isSure: (row, { isPayout, date }) => isPayout || daysBetween(date, row.date) <= MAX_SURE_INVOICE_DAYS,
};

const BY_AMOUNT_ALONE: Round = {
  marksOfCandidate: () => [''],
  marksOfRow: () => [''],
  delay: CARD_PAYMENT,
  // A bureau pays under a name that she may not have noted, but a cost under another name may be a private one.
  isSure: ({ amountCents }, { isPayout, parties }) =>
    (isPayout || !parties.some(Boolean)) && amountCents % ROUND_AMOUNT_CENTS !== 0,
};

export const isAwaited = (booking: Booking): boolean =>
  booking.kind === 'income' && (booking.expected === true || booking.fromHours !== undefined);

/** A bureau pays a month for all its children at once, or for some of them. */
function combinations(incomes: readonly Booking[]): Booking[][] {
  if (incomes.length > MAX_INCOMES_TO_COMBINE) {
    return [[...incomes], ...groupBy(incomes, ({ counterparty }) => counterparty).values()];
  }
  let subsets: Booking[][] = [[]];
  for (const income of incomes) subsets = subsets.flatMap((subset) => [subset, [...subset, income]]);
  return subsets;
}

function candidatesFor(rows: readonly BankRow[], open: readonly Booking[]): Candidate[] {
  const amounts = new Set(rows.map(({ amountCents }) => amountCents));
  const months = [...groupBy(open.filter(isAwaited), ({ date }) => monthOf(date)).values()];
  const together = months.flatMap(combinations).filter((bookings) => bookings.length > 1);
  return [...open.map((booking) => [booking]), ...together]
    .map((bookings) => ({ bookings, cents: sumBy(bookings, signedCentsOf) }))
    .filter(({ cents }) => amounts.has(cents))
    .map(({ bookings, cents }, position) => ({
      position,
      bookings,
      cents,
      date: sortedBy(bookings, ({ date }) => date).at(-1)?.date ?? '',
      parties: bookings.map(({ counterparty }) => partyKey(counterparty)),
      isPayout: bookings.every(isAwaited),
    }));
}

/** A row, and where the candidates that fit it are. Each day's are a stack, with the lowest position on top. */
interface Search {
  readonly row: BankRow;
  readonly day: number;
  readonly places: readonly { readonly stacks: ByDay<Candidate>; readonly delay: Delay }[];
}

function searchesIn(round: Round, rows: readonly BankRow[], candidates: readonly Candidate[]): Search[] {
  const amounts = new Set(candidates.map(({ cents }) => cents));
  const kinds = [true, false].map((isPayout) => ({
    delay: isPayout ? PAYOUT : round.delay,
    filed: byLabelAndDay(candidates.filter((one) => one.isPayout === isPayout).reverse(), (one) =>
      round.marksOfCandidate(one).map((mark) => `${one.cents} ${mark}`),
    ),
  }));
  return rows
    .filter(({ amountCents }) => amounts.has(amountCents))
    .flatMap((row) => {
      const labels = round.marksOfRow(row).map((mark) => `${row.amountCents} ${mark}`);
      const places = kinds.flatMap(({ delay, filed }) =>
        labels.flatMap((label) => filed.get(label) ?? []).map((stacks) => ({ stacks, delay })),
      );
      return places.length > 0 ? [{ row, day: dayNumberOf(row.date), places }] : [];
    });
}

type IsFree = (candidate: Candidate) => boolean;

/** Drops what is settled, so that no other row has to look at it. */
function freeTop(stack: Candidate[] | undefined, isFree: IsFree): Candidate | undefined {
  let top = stack?.at(-1);
  for (; top && !isFree(top); top = stack?.at(-1)) stack?.pop();
  return top;
}

/** The first that is exactly this many days off the usual delay. */
function firstAt(distance: number, { day, places }: Search, isFree: IsFree): Candidate | undefined {
  let first: Candidate | undefined;
  for (const { stacks, delay } of places) {
    for (const days of [delay.usual - distance, delay.usual + distance]) {
      const top = isWithin(days, delay) ? freeTop(stacks.get(day - days), isFree) : undefined;
      if (top && (!first || top.position < first.position)) first = top;
    }
  }
  return first;
}

const reachOf = ({ least, usual, most }: Delay): number => Math.max(usual - least, most - usual);

/**
 * Pairs rows with bookings of exactly their amount: by name before by amount alone, then by the nearest date,
 * then in the order given. No booking and no row is used twice.
 */
export function matchRows(rows: readonly BankRow[], open: readonly Booking[]): Map<BankRow, Match> {
  const candidates = candidatesFor(rows, open);
  const matches = new Map<BankRow, Match>();
  const sharing = groupByEach(candidates, ({ bookings }) => bookings);
  const settled = new Set<Candidate>();
  const isFree: IsFree = (candidate) => !settled.has(candidate);

  for (const round of [BY_NAME, BY_AMOUNT_ALONE]) {
    const unmatched = rows.filter((row) => !matches.has(row));
    let waiting = searchesIn(round, unmatched, candidates.filter(isFree));
    for (let distance = 0; waiting.length > 0; distance++) {
      waiting = waiting.filter((search) => {
        const found = firstAt(distance, search, isFree);
        if (!found) return search.places.some(({ delay }) => distance < reachOf(delay));
        matches.set(search.row, { bookings: found.bookings, isSure: round.isSure(search.row, found) });
        for (const other of found.bookings.flatMap((booking) => sharing.get(booking) ?? []))
          settled.add(other);
        return false;
      });
    }
  }
  return matches;
}
