import { sumBy } from '../amounts';
import { CARE_CATEGORY_ID } from '../categories';
import { type Day, daysBetween, monthOf } from '../dates';
import { groupBy, sortedBy } from '../lists';
import {
  type Booking,
  MAX_SURE_INVOICE_DAYS,
  partiesResemble,
  partyKey,
  signedCentsOf,
  tellingWords,
} from '../money';
import type { BankRow } from './rows';

/** How many days after the date in her books the bank may show the money. */
interface Delay {
  readonly least: number;
  readonly usual: number;
  readonly most: number;
}

const CARD_PAYMENT: Delay = { least: -4, usual: 0, most: 5 };
const INVOICE: Delay = { least: -7, usual: 0, most: 45 };
/** Fixed hours may be paid ahead, and actual hours once the parent has approved them. */
const PAYOUT: Delay = { least: -45, usual: 10, most: 100 };

const ROUND_AMOUNT_CENTS = 500;
const MAX_INCOMES_TO_COMBINE = 8;

/** Bookings that one payment could settle together. */
interface Candidate {
  readonly bookings: readonly Booking[];
  readonly date: Day;
  readonly parties: readonly string[];
  readonly isPayout: boolean;
}

interface Match {
  readonly bookings: readonly Booking[];
  /** False when it could be chance: she is asked, and nothing is ticked. */
  readonly isSure: boolean;
}

export interface Matcher {
  readonly matches: ReadonlyMap<BankRow, Match>;
  /** The expected incomes and the care money that this row could be, if nothing settled them; the likeliest first. */
  readonly incomesAround: (row: BankRow) => Booking[];
  /** Unsettled costs of that name in those days, for another amount: a price rose, or she booked a part. */
  readonly costsAround: (row: BankRow) => Booking[];
}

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

function candidatesByAmount(open: readonly Booking[]): Map<number, Candidate[]> {
  const parties = new Map(open.map((booking) => [booking, partyKey(booking.counterparty)]));
  const months = [...groupBy(open.filter(isAwaited), ({ date }) => monthOf(date)).values()];
  const together = months.flatMap(combinations).filter((bookings) => bookings.length > 1);
  const candidates = [...open.map((booking) => [booking]), ...together].map((bookings) => ({
    bookings,
    date: sortedBy(bookings, ({ date }) => date).at(-1)?.date ?? '',
    parties: bookings.map((booking) => parties.get(booking) ?? ''),
    isPayout: bookings.every(isAwaited),
  }));
  return groupBy(candidates, ({ bookings }) => sumBy(bookings, signedCentsOf));
}

function byTellingWord(bookings: readonly Booking[]): Map<string, Booking[]> {
  const pairs = bookings.flatMap((booking) =>
    tellingWords(partyKey(booking.counterparty)).map((word) => ({ word, booking })),
  );
  const groups = groupBy(pairs, ({ word }) => word);
  return new Map([...groups].map(([word, group]) => [word, group.map(({ booking }) => booking)]));
}

const isWithin = (days: number, { least, most }: Delay): boolean => days >= least && days <= most;

/** Lower ranks are served first: by name before by amount alone, then by the nearest date. */
function judge(
  row: BankRow,
  candidate: Candidate,
  days: number,
): { rank: number; isSure: boolean } | undefined {
  if (!isWithin(days, candidate.isPayout ? PAYOUT : INVOICE)) return undefined;
  const isNamed = candidate.parties.some((party) => partiesResemble(party, row.party));
  if (!isNamed && !candidate.isPayout && !isWithin(days, CARD_PAYMENT)) return undefined;

  const distance = Math.abs(days - (candidate.isPayout ? PAYOUT : INVOICE).usual);
  // A bureau pays under a name that she may not have noted, but a cost under another name may be a private one.
  const isNameless = candidate.isPayout || !candidate.parties.some(Boolean);
  const isSure = isNamed
    ? candidate.isPayout || days <= MAX_SURE_INVOICE_DAYS
    : isNameless && row.amountCents % ROUND_AMOUNT_CENTS !== 0;
  return { rank: (isNamed ? 0 : 1000) + distance, isSure };
}

/** Pairs rows with bookings of exactly their amount. No booking and no row is used twice. */
export function matchRows(rows: readonly BankRow[], open: readonly Booking[]): Matcher {
  const byAmount = candidatesByAmount(open);
  const pairs = rows.flatMap((row) =>
    (byAmount.get(row.amountCents) ?? []).flatMap((candidate) => {
      const verdict = judge(row, candidate, daysBetween(candidate.date, row.date));
      return verdict ? [{ ...verdict, row, bookings: candidate.bookings }] : [];
    }),
  );

  const matches = new Map<BankRow, Match>();
  const settled = new Set<Booking>();
  for (const { row, bookings, isSure } of sortedBy(pairs, ({ rank }) => rank)) {
    if (matches.has(row) || bookings.some((booking) => settled.has(booking))) continue;
    matches.set(row, { bookings, isSure });
    for (const booking of bookings) settled.add(booking);
  }

  const incomes = open.filter(
    (booking) => (isAwaited(booking) || booking.categoryId === CARE_CATEGORY_ID) && !settled.has(booking),
  );
  const incomesAround = (row: BankRow): Booking[] =>
    sortedBy(
      incomes.filter((income) =>
        isWithin(daysBetween(income.date, row.date), isAwaited(income) ? PAYOUT : INVOICE),
      ),
      ({ date }) => Math.abs(daysBetween(date, row.date) - PAYOUT.usual),
    );
  const costsByWord = byTellingWord(
    open.filter((booking) => booking.kind === 'expense' && !settled.has(booking)),
  );
  const costsAround = (row: BankRow): Booking[] => {
    const named = tellingWords(row.party).flatMap((word) => costsByWord.get(word) ?? []);
    return [...new Set(named.filter(({ date }) => isWithin(daysBetween(date, row.date), CARD_PAYMENT)))];
  };
  return { matches, incomesAround, costsAround };
}
