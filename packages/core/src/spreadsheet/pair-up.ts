import { weakMapMemoize } from 'reselect';
import { groupByEach } from '../lists';
import { type Booking, marksOf, marksSoughtBy, partyKey } from '../money';
import { type Stock, stockOf } from '../stock';

/** When a row and a booking are the same money, and where to look for such a booking. */
export interface Rule {
  readonly isSame: (row: Booking, booking: Booking) => boolean;
  readonly placesOfBooking: (booking: Booking) => string[];
  /** In order of preference. */
  readonly placesOfRow: (row: Booking) => string[];
  /** Whether it can be the same as one whose name it does not resemble. */
  readonly fitsOtherNames: (one: Booking) => boolean;
}

// No mark of a name has a space.
const ALL = ' all';
const FITS_OTHER_NAMES = ' other names';

/** All that a rule looks at. */
function likenessOf(booking: Booking): string {
  const { kind, date, amountCents, counterparty, categoryId, bankRow } = booking;
  const isFromHours = kind === 'income' && booking.fromHours !== undefined;
  return JSON.stringify([kind, date, amountCents, counterparty, categoryId, bankRow?.date, isFromHours]);
}

/** With `take`, each of her bookings accounts for one row, so two real identical payments both stay. */
export function pairUp(
  rows: readonly Booking[],
  bookings: readonly Booking[],
  rule: Rule,
  use: keyof Stock<Booking>,
): Map<Booking, Booking> {
  const labelsOf = (booking: Booking): string[] => [
    ALL,
    ...(rule.fitsOtherNames(booking) ? [FITS_OTHER_NAMES] : marksOf(partyKey(booking.counterparty))),
  ];
  const labelsSoughtBy = (row: Booking): string[] =>
    rule.fitsOtherNames(row) ? [ALL] : [FITS_OTHER_NAMES, ...marksSoughtBy(partyKey(row.counterparty))];
  const byPlace = groupByEach(bookings, rule.placesOfBooking);
  const stockFrom = weakMapMemoize((there: Booking[]) => stockOf(there, { likenessOf, labelsOf }));

  const pairs = new Map<Booking, Booking>();
  for (const row of rows) {
    for (const place of rule.placesOfRow(row)) {
      const there = pairs.has(row) ? undefined : byPlace.get(place);
      const found =
        there && stockFrom(there)[use](labelsSoughtBy(row), (booking) => rule.isSame(row, booking));
      if (found) pairs.set(row, found);
    }
  }
  return pairs;
}
