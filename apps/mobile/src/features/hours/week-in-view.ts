import { clampDay, type Day, type DayRange, weekRange, yearRange } from '@childminder/core/dates';
import { useMemo } from 'react';
import { create } from 'zustand';
import { useYear } from '@/data';
import { useToday } from '@/ui';

/** Her choice lapses overnight and with a switch of year, so the tab opens where she expects it. */
const useChoice = create<{ day?: Day; year?: number; chosenOn?: Day }>(() => ({}));

export function useWeekInView(): DayRange {
  const today = useToday();
  const year = useYear();
  const choice = useChoice();
  const chosen = choice.year === year && choice.chosenOn === today ? choice.day : undefined;
  const day = chosen ?? clampDay(today, yearRange(year));
  return useMemo(() => weekRange(day), [day]);
}

export function useShowWeek(): (day: Day) => void {
  const today = useToday();
  const year = useYear();
  return (day) => useChoice.setState({ day, year, chosenOn: today });
}
