import { addDays, yearOf, yearRange } from '@childminder/core/dates';
import type { Books, Kind } from '@childminder/core/records';
import { useRecords } from '@/data';
import { useToday } from '@/ui';

const RECENT_DAYS = 90;

/** This year's, and last year's too while this one is too young to show her habits. */
export function useRecentRecords<K extends Kind>(kind: K): Books[K] {
  const today = useToday();
  const { from } = yearRange(yearOf(addDays(today, -RECENT_DAYS)));
  return useRecords(kind, { from, to: yearRange(yearOf(today)).to });
}
