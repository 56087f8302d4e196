import { capitalize, type Month, monthName, monthOf, monthsOf } from '@childminder/core/dates';
import type { Booking } from '@childminder/core/money';
import type { ReactNode } from 'react';
import { useYear } from '@/data';
import { categoriesText } from '@/features/categories/text';
import { useCategories } from '@/features/categories/use-categories';
import { Columns, Select, useLanguage, useText } from '@/ui';
import { moneyText } from './text';

/** An empty value leaves everything in. */
export interface Filter {
  readonly month: Month;
  readonly categoryId: string;
}

export const NO_FILTER: Filter = { month: '', categoryId: '' };

interface MoneyFiltersProps {
  readonly bookings: readonly Booking[];
  readonly filter: Filter;
  readonly onChange: (filter: Filter) => void;
}

/** Offers only the months and categories that have something in them. */
export function MoneyFilters({ bookings, filter, onChange }: MoneyFiltersProps): ReactNode {
  const t = useText(moneyText);
  const language = useLanguage();
  const categories = useCategories();
  const usedMonths = new Set([filter.month, ...bookings.map(({ date }) => monthOf(date))]);
  const usedIds = new Set([filter.categoryId, ...bookings.map((booking) => categories.of(booking).id)]);
  const monthOptions = monthsOf(useYear())
    .filter((month) => usedMonths.has(month))
    .map((month) => ({ value: month, label: capitalize(monthName(month, language)) }));
  const categoryOptions = categories.all
    .filter(({ id }) => usedIds.has(id))
    .map(({ id, name }) => ({ value: id, label: name[language] }));

  return (
    <Columns gap="sm">
      <Select
        label={t.month}
        options={[{ value: '', label: t.wholeYear }, ...monthOptions]}
        value={filter.month}
        onChange={(month) => onChange({ ...filter, month })}
      />
      <Select
        label={useText(categoriesText).category}
        options={[{ value: '', label: t.allCategories }, ...categoryOptions]}
        value={filter.categoryId}
        onChange={(categoryId) => onChange({ ...filter, categoryId })}
      />
    </Columns>
  );
}
