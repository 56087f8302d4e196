import type { Side } from '@childminder/core/categories';
import { parseDay } from '@childminder/core/dates';
import {
  type Booking,
  type ExpenseFormValues,
  type IncomeFormValues,
  mayBeOnePayment,
  typedAmountCents,
} from '@childminder/core/money';
import { useFormikContext } from 'formik';
import type { ReactNode } from 'react';
import { useRecords } from '@/data';
import { Notice, useFormat, useText } from '@/ui';
import { bookingText } from './text';
import { useBookingTitle } from './use-booking-title';
import { useRecentRecords } from './use-recent-records';

/** On a new booking that she seems to have already, typed or from a file. */
export function SamePaymentNotice({ side, id }: { readonly side: Side; readonly id: string }): ReactNode {
  const t = useText(bookingText);
  const format = useFormat();
  const titleOf = useBookingTitle();
  const bookings: Booking[] = [...useRecords(side), ...useRecentRecords(side)];
  const { values } = useFormikContext<IncomeFormValues | ExpenseFormValues>();
  const date = parseDay(values.date);
  const amountCents = typedAmountCents(values);
  if (!date.ok || !amountCents) return null;

  const payment = { date: date.value, amountCents, counterparty: values.counterparty };
  // The payout field speaks for income from hours.
  const same = bookings.find(
    (other) => other.id !== id && !('fromHours' in other) && mayBeOnePayment(payment, other),
  );
  return (
    same && (
      <Notice
        tone="warning"
        text={t.samePayment(format.day(same.date), format.cents(amountCents), titleOf(same))}
      />
    )
  );
}
