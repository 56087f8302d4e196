import { type Booking, nameLabels, nameLabelsSought, partyKey } from '../money';
import { stockOf } from '../stock';

/** When a row and a booking are the same money, and where to look for such a booking. */
export interface Rule {
  readonly isSame: (row: Booking, booking: Booking) => boolean;
  readonly placesOfBooking: (booking: Booking) => string[];
  /** In order of preference. */
  readonly placesOfRow: (row: Booking) => string[];
  /** Whether it can be the same as one whose name it does not resemble. */
  readonly fitsOtherNames: (one: Booking) => boolean;
  /** All that `isSame` looks at in a booking, besides its place and whom its name resembles. */
  readonly likenessOf: (booking: Booking) => string;
}

/** With `take`, each of her bookings accounts for one row, so two real identical payments both stay. */
export function pairUp(
  rows: readonly Booking[],
  bookings: readonly Booking[],
  rule: Rule,
  use: 'find' | 'take',
): Map<Booking, Booking> {
  const stock = stockOf(bookings, {
    fits: rule.isSame,
    placesOf: rule.placesOfBooking,
    labelsOf: (booking) => nameLabels(partyKey(booking.counterparty), rule.fitsOtherNames(booking)),
    labelsSoughtBy: (row) => nameLabelsSought(partyKey(row.counterparty), rule.fitsOtherNames(row)),
    likenessOf: rule.likenessOf,
  });

  const pairs = new Map<Booking, Booking>();
  for (const row of rows) {
    for (const place of rule.placesOfRow(row)) {
      const found = !pairs.has(row) && stock[use](row, [place]);
      if (found) pairs.set(row, found);
    }
  }
  return pairs;
}
