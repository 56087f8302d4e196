import { CARE_CATEGORY_ID, SYSTEM_CATEGORIES } from '../categories';
import { type Day, monthsBetween } from '../dates';
import { mayBeFrom } from '../hours';
import { groupBy } from '../lists';
import { type Booking, mayBeOnePayment } from '../money';
import type { Child } from '../records';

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

/** Each of her bookings accounts for one row, so two real identical payments both stay. */
function pairUp(
  rows: readonly Booking[],
  unclaimed: Set<Booking>,
  isSame: (row: Booking, booking: Booking) => boolean,
): Map<Booking, Booking> {
  const keyOf = ({ kind, amountCents, date }: Booking, monthsOff = 0): string =>
    `${kind} ${amountCents} ${monthIndexOf(date) + monthsOff}`;
  const alike = groupBy(unclaimed, (booking) => keyOf(booking));
  const pairs = new Map<Booking, Booking>();
  for (const row of rows) {
    const original = [0, -1, 1]
      .flatMap((monthsOff) => alike.get(keyOf(row, monthsOff)) ?? [])
      .find((booking) => unclaimed.has(booking) && isSame(row, booking));
    if (original && unclaimed.delete(original)) pairs.set(row, original);
  }
  return pairs;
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
  const isOnItsDay = (row: Booking, booking: Booking): boolean =>
    row.date === booking.date && mayBeOnePayment(row, booking);
  for (const row of pairUp(absent(), unclaimed, isOnItsDay).keys()) present.add(row);

  const isSameCare = (row: Booking, income: Booking): boolean =>
    monthsInSheet(income).includes(monthIndexOf(row.date)) &&
    mayBeCareMoney(row) &&
    (mayBeFrom(income.counterparty, row, children) || mayBeFrom(row.counterparty, income, children));
  const originals = pairUp(
    absent(),
    unclaimed,
    (row, one) => mayBeOnePayment(row, one) || isSameCare(row, one),
  );

  // A payout for several children, or less a fee, has no booking of its own amount.
  const careByMonth = groupBy(
    [...unclaimed].flatMap((income) => monthsInSheet(income).map((month) => ({ month, income }))),
    ({ month }) => month,
  );
  for (const row of absent().filter((one) => one.kind === 'income' && !originals.has(one))) {
    const found = careByMonth.get(monthIndexOf(row.date))?.find(({ income }) => isSameCare(row, income));
    if (found) originals.set(row, found.income);
  }
  return { present, originals };
}
