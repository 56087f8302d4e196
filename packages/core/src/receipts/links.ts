import { addDays, type Day, daysBetween, isWithin } from '../dates';
import { groupBy, sortedBy } from '../lists';
import { type Booking, mayBeOnePayment } from '../money';
import type { Books, Receipt } from '../records';

export type ReceiptBooks = Pick<Books, 'expense' | 'income' | 'receipt'>;

/** An invoice may be paid weeks after its date. */
export const LINK_RANGE_DAYS = 45;

export interface ReceiptLinks {
  /** Undefined for a receipt without a link, or whose booking was deleted. */
  bookingOf(receipt: Receipt): Booking | undefined;
  receiptsOf(bookingId: string): readonly Receipt[];
  readonly unlinked: readonly Receipt[];
}

/** Linking gives a receipt its booking's date, so one year's books hold both ends of a link. */
export function receiptLinks(books: ReceiptBooks): ReceiptLinks {
  const bookings = new Map<string, Booking>();
  for (const booking of [...books.expense, ...books.income]) bookings.set(booking.id, booking);
  const bookingOf = ({ linkedId }: Receipt): Booking | undefined => bookings.get(linkedId ?? '');

  const byBooking = groupBy(books.receipt, (receipt) => bookingOf(receipt)?.id);
  return {
    bookingOf,
    receiptsOf: (bookingId) => byBooking.get(bookingId) ?? [],
    unlinked: byBooking.get(undefined) ?? [],
  };
}

/** The receipt is filed under its booking's date, so that both always fall in the same year. */
export function linkReceipt(receipt: Receipt, booking: Booking): Receipt {
  return {
    ...receipt,
    linkedId: booking.id,
    date: booking.date,
    undated: undefined,
    shop: receipt.shop ?? booking.counterparty,
    amountCents: receipt.amountCents ?? booking.amountCents,
  };
}

export function unlinkReceipt({ linkedId: _, ...receipt }: Receipt): Receipt {
  return receipt;
}

/** The receipts to save along with a booking, given those it had and those she chose in its form. */
export function relinkReceipts(
  booking: Booking,
  before: readonly Receipt[],
  chosen: readonly Receipt[],
): Receipt[] {
  const chosenIds = new Set(chosen.map(({ id }) => id));
  const dropped = before.filter(({ id }) => !chosenIds.has(id));
  const moved = chosen.filter(({ linkedId, date }) => linkedId !== booking.id || date !== booking.date);
  return [...dropped.map(unlinkReceipt), ...moved.map((receipt) => linkReceipt(receipt, booking))];
}

export interface Purchase {
  readonly date: Day;
  readonly amountCents?: number | undefined;
  readonly shop?: string | undefined;
}

/** The bookings around a purchase: those of the same amount first, then the nearest in time. */
export function linkCandidates(books: ReceiptBooks, { date, amountCents }: Purchase): Booking[] {
  const range = { from: addDays(date, -LINK_RANGE_DAYS), to: addDays(date, LINK_RANGE_DAYS) };
  return sortedBy(
    [...books.expense, ...books.income].filter((booking) => isWithin(booking.date, range)),
    (booking) => Math.abs(daysBetween(date, booking.date)) - (booking.amountCents === amountCents ? 1000 : 0),
  );
}

/** The expense that is this purchase already, typed or from the bank, so that it is not booked twice. */
export function findSamePurchase(
  books: ReceiptBooks,
  { date, amountCents, shop }: Purchase,
): Booking | undefined {
  if (amountCents === undefined) return undefined;
  const alike = books.expense.filter((expense) =>
    mayBeOnePayment({ date, amountCents, counterparty: shop }, expense),
  );
  const linkedIds = new Set(books.receipt.map(({ linkedId }) => linkedId));
  // One that has its receipt is another purchase, unless she photographed that receipt twice.
  return linkCandidates({ ...books, expense: alike, income: [] }, { date }).find(
    (expense) => expense.date === date || !linkedIds.has(expense.id),
  );
}
