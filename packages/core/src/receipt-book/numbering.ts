import { yearOf } from '../dates';
import { groupBy, sortedBy } from '../lists';
import type { Booking } from '../money';
import { receiptLinks } from '../receipts';
import type { Books, Receipt } from '../records';

export interface NumberedReceipt {
  /** `B001`. The letter keeps a spreadsheet from reading it as a number. */
  readonly number: string;
  readonly receipt: Receipt;
  readonly booking: Booking | undefined;
}

export interface ReceiptNumbers {
  readonly receipts: readonly NumberedReceipt[];
  /** `B004, B005`, or empty for a booking without a receipt. */
  readonly numbersOf: (bookingId: string) => string;
}

/** By date, with the receipts of one booking together. The same books give the same numbers everywhere. */
export function numberReceipts(
  books: Pick<Books, 'receipt' | 'expense' | 'income'>,
  year: number,
): ReceiptNumbers {
  const { bookingOf } = receiptLinks(books);
  const ofYear = books.receipt.filter(({ date }) => yearOf(date) === year);
  const receipts = sortedBy(ofYear, ({ date, linkedId, id }) => `${date} ${linkedId} ${id}`).map(
    (receipt, index) => ({
      number: `B${String(index + 1).padStart(3, '0')}`,
      receipt,
      booking: bookingOf(receipt),
    }),
  );
  const byBooking = groupBy(receipts, ({ booking }) => booking?.id);
  return {
    receipts,
    numbersOf: (bookingId) => (byBooking.get(bookingId) ?? []).map(({ number }) => number).join(', '),
  };
}
