import { addDays, dayOf, yearOf } from '@childminder/core/dates';
import { type DueCost, dueCosts } from '@childminder/core/money';
import { isYearClosed } from '@childminder/core/records';
import { useDeferredValue, useMemo } from 'react';
import { useRecords } from '@/data';
import { useToday } from '@/ui';

export function useDueCosts(): DueCost[] {
  const today = useToday();
  const costs = useRecords('recurringCost');
  const closings = useRecords('yearClosing');
  // Last year is loaded only while a series still has to be settled there.
  const [earliest = today] = costs.map(({ handledThrough }) => addDays(handledThrough, 1)).sort();
  const firstYear = Math.min(yearOf(today), Math.max(yearOf(earliest), yearOf(today) - 1));
  // Going through the year's costs can wait until the result of her tap is drawn.
  const expenses = useDeferredValue(
    useRecords('expense', { from: dayOf(firstYear, 1, 1), to: dayOf(yearOf(today), 12, 31) }),
  );

  return useMemo(() => {
    const isOpen = (year: number): boolean => year >= firstYear && !isYearClosed(closings, year);
    return dueCosts(costs, expenses, today).filter(({ date }) => isOpen(yearOf(date)));
  }, [costs, expenses, closings, today, firstYear]);
}
