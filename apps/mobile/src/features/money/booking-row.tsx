import { yearOf } from '@childminder/core/dates';
import type { Booking } from '@childminder/core/money';
import type { ReactNode } from 'react';
import { Row, useFormat, useGo, useText } from '@/ui';
import { moneyText } from './text';

interface BookingRowProps {
  readonly booking: Booking;
  readonly title: string;
  readonly categoryName: string;
}

export function BookingRow({ booking, title, categoryName }: BookingRowProps): ReactNode {
  const t = useText(moneyText);
  const format = useFormat();
  const go = useGo();
  const { id, kind, date, amountCents } = booking;
  const facts =
    kind === 'income'
      ? [booking.expected ? t.expected : t.received]
      : [
          booking.asset ? t.asset : categoryName,
          booking.businessSharePct < 100 && t.share(booking.businessSharePct),
        ];

  // The list holds one year, and without it "Opvang november, Noor" fits on a line.
  const shortTitle = kind === 'income' && booking.fromHours ? title.replace(` ${yearOf(date)},`, ',') : title;

  return (
    <Row
      title={shortTitle}
      subtitle={[format.shortDay(date), ...facts].filter((fact) => fact && fact !== title).join(' · ')}
      subtitleColor={kind === 'income' && booking.expected ? 'warning' : 'quiet'}
      value={format.cents(amountCents)}
      trailing={null}
      onPress={() => go.to(kind === 'income' ? 'IncomeForm' : 'ExpenseForm', { id })}
    />
  );
}
