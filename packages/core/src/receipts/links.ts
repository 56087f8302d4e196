import { groupBy } from '../lists';
import type { Booking } from '../money';
import type { Books, Receipt } from '../records';

type Bookings = Pick<Books, 'expense' | 'income'>;

export interface ReceiptLinks {
  /** Undefined for a receipt without a link, or whose booking was deleted. */
  bookingOf(receipt: Receipt): Booking | undefined;
  receiptsOf(bookingId: string): readonly Receipt[];
  readonly unlinked: readonly Receipt[];
}

/** Linking gives a receipt its booking's date, so one year's books hold both ends of a link. */
export function receiptLinks(books: Bookings & Pick<Books, 'receipt'>): ReceiptLinks {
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
  const dropped = before.filter((receipt) => !chosen.some(({ id }) => id === receipt.id));
  const moved = chosen.filter(({ linkedId, date }) => linkedId !== booking.id || date !== booking.date);
  return [...dropped.map(unlinkReceipt), ...moved.map((receipt) => linkReceipt(receipt, booking))];
}
