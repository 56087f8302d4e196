import type { Day } from '@childminder/core/dates';
import { type CareDay, careDays } from '@childminder/core/schedules';
import { weakMapMemoize } from 'reselect';
import type { HoursBooks } from '@/features/hours/use-books-for';
import { useBooksFor } from '@/features/hours/use-books-for';
import { useConfirmCare } from '@/features/hours/use-confirm-care';
import { type Action, useText, useToday } from '@/ui';
import { todayText } from './text';

const careDayOf = weakMapMemoize((books: HoursBooks, day: Day) => careDays(books, { from: day, to: day })[0]);

/** Whichever year is in view. */
export function useCareToday(): { books: HoursBooks; day: CareDay | undefined } {
  const today = useToday();
  const books = useBooksFor({ from: today, to: today });
  return { books, day: careDayOf(books, today) };
}

/** The dashboard's main action, for as long as some of today's care is not booked. */
export function useConfirmToday(): Action | undefined {
  const t = useText(todayText);
  const today = useToday();
  const isOpen = Boolean(useCareToday().day?.open.length);
  const confirmCare = useConfirmCare();
  return isOpen ? { label: t.confirmDay, onPress: () => confirmCare({ from: today, to: today }) } : undefined;
}
