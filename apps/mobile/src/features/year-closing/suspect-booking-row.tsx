import type { Booking } from '@childminder/core/money';
import type { ReactNode } from 'react';
import { useBookingTitle } from '@/features/money/use-booking-title';
import { Row, useFormat, useGo } from '@/ui';

interface SuspectBookingRowProps {
  readonly booking: Booking;
  readonly remark?: string;
  readonly action?: ReactNode;
}

/** Opens the booking's form, where she can put it right. */
export function SuspectBookingRow({ booking, remark, action }: SuspectBookingRowProps): ReactNode {
  const format = useFormat();
  const go = useGo();
  const titleOf = useBookingTitle();
  const { id, kind, date, amountCents } = booking;
  return (
    <Row
      title={titleOf(booking)}
      subtitle={[format.shortDay(date), remark].filter(Boolean).join(' · ')}
      value={format.cents(amountCents)}
      action={action}
      onPress={() => go.to(kind === 'income' ? 'IncomeForm' : 'ExpenseForm', { id })}
    />
  );
}
