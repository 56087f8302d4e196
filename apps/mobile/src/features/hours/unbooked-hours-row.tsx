import { sumBy } from '@childminder/core/amounts';
import { addMonths, capitalize, monthName, monthOf, yearOf, yearRange } from '@childminder/core/dates';
import { overdueMonths } from '@childminder/core/hours';
import { isYearClosed } from '@childminder/core/records';
import Euro from 'lucide-react-native/icons/euro';
import { type ReactNode, useDeferredValue, useMemo } from 'react';
import { Row, useFormat, useGo, useText, useToday } from '@/ui';
import { hoursText } from './text';
import { useBooksFor } from './use-books-for';

/** Finished months that are not income yet. In January those are last year's. */
export function UnbookedHoursRow(): ReactNode {
  const t = useText(hoursText).income;
  const format = useFormat();
  const go = useGo();
  const today = useToday();
  const year = yearOf(addMonths(monthOf(today), -1));
  // Going through the year's hours can wait until the result of her tap is drawn.
  const books = useDeferredValue(useBooksFor(yearRange(year)));
  const due = useMemo(() => overdueMonths(books, year, today), [books, year, today]);
  if (due.length === 0 || isYearClosed(books.yearClosing, year)) return null;

  const months = [...new Set(due.map(({ month }) => monthName(month, format.language)))].join(', ');
  return (
    <Row
      icon={Euro}
      title={t.title}
      subtitle={`${capitalize(months)} ${year} · ${format.cents(sumBy(due, ({ amountCents }) => amountCents))}`}
      onPress={() => go.to('IncomeFromHours', { year: String(year) })}
    />
  );
}
