import { categoriesOf } from '@childminder/core/categories';
import type { Booking } from '@childminder/core/money';
import type { ReactNode } from 'react';
import { useRecords } from '@/data';
import { Row, useFormat, useGo } from '@/ui';

interface BookingRowProps {
  readonly booking: Booking;
  readonly remark?: string;
}

/** Opens the booking's form, where she can put it right. */
export function BookingRow({ booking, remark }: BookingRowProps): ReactNode {
  const format = useFormat();
  const go = useGo();
  const categories = useRecords('category');
  const { id, kind, date, description, counterparty, amountCents } = booking;
  return (
    <Row
      title={description || counterparty || categoriesOf(categories).of(booking).name[format.language]}
      subtitle={[format.shortDay(date), remark].filter(Boolean).join(' · ')}
      value={format.cents(amountCents)}
      onPress={() => go.to(kind === 'income' ? 'IncomeForm' : 'ExpenseForm', { id })}
    />
  );
}
