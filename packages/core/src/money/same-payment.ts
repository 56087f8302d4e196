import { daysBetween } from '../dates';
import type { Booking } from './booking';
import { partiesResemble, partyKey } from './party';

/** A card payment can reach the bank a long weekend after the till receipt. */
const MAX_CARD_PAYMENT_DAYS = 4;
/** Later than this, the bank's row may as well be next month's payment of the same amount. */
export const MAX_SURE_INVOICE_DAYS = 21;

type Payment = Pick<Booking, 'date' | 'amountCents' | 'counterparty' | 'bankRow'>;

function isPaidLaterByBank(noted: Payment, { bankRow }: Payment): boolean {
  const days = bankRow ? daysBetween(noted.date, bankRow.date) : -1;
  return days >= 0 && days <= MAX_SURE_INVOICE_DAYS;
}

/** Whether two of the same side could be one payment that reached her books in two ways. */
export function mayBeOnePayment(one: Payment, other: Payment): boolean {
  // Two rows of a bank file are two payments.
  if (one.amountCents !== other.amountCents || (one.bankRow && other.bankRow)) return false;
  const isNear = Math.abs(daysBetween(one.date, other.date)) <= MAX_CARD_PAYMENT_DAYS;
  if (!isNear && !isPaidLaterByBank(one, other) && !isPaidLaterByBank(other, one)) return false;
  const [key, otherKey] = [partyKey(one.counterparty), partyKey(other.counterparty)];
  return key && otherKey ? partiesResemble(key, otherKey) : isNear;
}
