import { yearOf } from '@childminder/core/dates';
import { selectableYears } from '@childminder/core/profile';
import { type Option, useToday } from '@/ui';

export function useYearOptions(yearInView: number): Option<number>[] {
  return selectableYears(yearOf(useToday()), yearInView).map((year) => ({
    value: year,
    label: String(year),
  }));
}
