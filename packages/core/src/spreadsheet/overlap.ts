import { CARE_CATEGORY_ID, SYSTEM_CATEGORIES } from '../categories';
import { type Day, monthsBetween } from '../dates';
import { mayBeFrom, mayBeFromAnyone } from '../hours';
import { type Booking, mayBeOnePayment, partyKey } from '../money';
import type { Child } from '../records';
import { pairUp, type Rule } from './pair-up';

const monthIndexOf = (day: Day): number => monthsBetween('2000-01', day);

/** Her sheet may have a category of her own for each child or bureau. */
function mayBeCareMoney({ kind, categoryId }: Booking): boolean {
  const isOwn = !SYSTEM_CATEGORIES.some(({ id }) => id === categoryId);
  return kind === 'income' && (categoryId === CARE_CATEGORY_ID || isOwn);
}

/** The months in which her sheet may have this money: care is paid in its own month or the next. */
function monthsInSheet(income: Booking): number[] {
  const month = monthIndexOf(income.date);
  if (income.kind === 'income' && income.fromHours) return [month, month + 1];
  return income.bankRow && mayBeCareMoney(income) ? [month - 1, month] : [];
}

const isNameless = ({ counterparty }: Booking): boolean => !partyKey(counterparty);
const dayPlaces = ({ kind, amountCents, date }: Booking): string[] => [`${kind} ${amountCents} ${date}`];
const monthPlace = ({ kind, amountCents, date }: Booking, monthsOff: number): string =>
  `${kind} ${amountCents} ${monthIndexOf(date) + monthsOff}`;

const ON_ITS_DAY: Rule = {
  isSame: mayBeOnePayment,
  placesOfBooking: dayPlaces,
  placesOfRow: dayPlaces,
  fitsOtherNames: isNameless,
  likenessOf: (booking) => `${booking.date} ${booking.bankRow?.date} ${isNameless(booking)}`,
};

/** A payout for several children, or less a fee, has no booking of its own amount. */
function sameCareRule(children: readonly Child[]): Rule {
  const fitsOtherNames = (one: Booking): boolean => one.kind === 'income' && mayBeFromAnyone(one, children);
  return {
    isSame: (row, income) =>
      monthsInSheet(income).includes(monthIndexOf(row.date)) &&
      mayBeCareMoney(row) &&
      (mayBeFrom(income.counterparty, row, children) || mayBeFrom(row.counterparty, income, children)),
    placesOfBooking: (income) => monthsInSheet(income).map(String),
    placesOfRow: (row) => (mayBeCareMoney(row) ? [String(monthIndexOf(row.date))] : []),
    fitsOtherNames,
    likenessOf: (booking) => `${monthsInSheet(booking)} ${fitsOtherNames(booking)}`,
  };
}

function sameAmountRule(sameCare: Rule): Rule {
  return {
    isSame: (row, booking) => mayBeOnePayment(row, booking) || sameCare.isSame(row, booking),
    placesOfBooking: (booking) => [monthPlace(booking, 0)],
    placesOfRow: (row) => [0, -1, 1].map((monthsOff) => monthPlace(row, monthsOff)),
    fitsOtherNames: (one) => isNameless(one) || sameCare.fitsOtherNames(one),
    likenessOf: (booking) => `${ON_ITS_DAY.likenessOf(booking)} ${sameCare.likenessOf(booking)}`,
  };
}

interface Overlap {
  /** Rows that she has on that very day. */
  readonly present: ReadonlySet<Booking>;
  /** For other rows, the booking that may be the same money. */
  readonly originals: ReadonlyMap<Booking, Booking>;
}

/** What a sheet's rows have in common with her bookings. */
export function overlapOf(
  rows: readonly Booking[],
  bookings: readonly Booking[],
  children: readonly Child[],
): Overlap {
  const byId = new Map(bookings.map((booking) => [booking.id, booking]));
  const present = new Set(rows.filter(({ id }) => byId.delete(id)));
  const unclaimed = new Set(byId.values());
  const absent = (): Booking[] => rows.filter((row) => !present.has(row));
  for (const [row, booking] of pairUp(absent(), [...unclaimed], ON_ITS_DAY, 'take')) {
    present.add(row);
    unclaimed.delete(booking);
  }

  const sameCare = sameCareRule(children);
  const sameAmounts = pairUp(absent(), [...unclaimed], sameAmountRule(sameCare), 'take');
  for (const booking of sameAmounts.values()) unclaimed.delete(booking);
  const rest = absent().filter((row) => !sameAmounts.has(row));
  return { present, originals: new Map([...sameAmounts, ...pairUp(rest, [...unclaimed], sameCare, 'find')]) };
}
