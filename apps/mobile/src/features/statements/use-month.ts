import { addDays, clampDay, type Month, monthOf, yearRange } from '@childminder/core/dates';
import { stored } from '@childminder/core/fields';
import { useYear } from '@/data';
import { useToday } from '@/ui';

/** For this long into a month, she is still doing the paperwork of the one before. */
const DAYS_BEHIND = 20;

/** The month that an address names or else the one that she most likely wants, in the year in view. */
export function useMonth(named: string | undefined): Month {
  const today = useToday();
  const range = yearRange(useYear());
  const likely = addDays(clampDay(today, range), today > range.to ? 0 : -DAYS_BEHIND);
  return stored.month.safeParse(named).data ?? monthOf(likely);
}
