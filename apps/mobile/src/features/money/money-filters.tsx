import { capitalize, type Month, monthName, monthOf, monthsOf } from '@childminder/core/dates';
import type { Booking } from '@childminder/core/money';
import ListFilter from 'lucide-react-native/icons/list-filter';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useYear } from '@/data';
import { categoriesText } from '@/features/categories/text';
import { useCategories } from '@/features/categories/use-categories';
import { Box, Button, Chips, Heading, RadioList, Sheet, space, Text, useLanguage, useText } from '@/ui';
import { moneyText } from './text';

/** An empty value leaves everything in. */
export interface Filter {
  readonly month: Month;
  readonly categoryId: string;
}

export const NO_FILTER: Filter = { month: '', categoryId: '' };

interface FilterProps {
  readonly bookings: readonly Booking[];
  readonly filter: Filter;
  readonly onChange: (filter: Filter) => void;
}

/** Offers only the months and categories that have something in them. */
function FilterSheet({
  bookings,
  filter,
  onChange,
  onClose,
}: FilterProps & { readonly onClose: () => void }): ReactNode {
  const t = useText(moneyText);
  const { category } = useText(categoriesText);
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

  const choose = (change: Partial<Filter>): void => {
    onClose();
    onChange({ ...filter, ...change });
  };

  return (
    <Sheet title={t.filter} onClose={onClose}>
      <Heading variant="strong">{t.month}</Heading>
      <Chips
        label={t.month}
        options={[{ value: '', label: t.wholeYear }, ...monthOptions]}
        value={filter.month}
        onChange={(month) => choose({ month })}
      />
      <Heading variant="strong">{category}</Heading>
      <RadioList
        label={category}
        options={[{ value: '', label: t.allCategories }, ...categoryOptions]}
        value={filter.categoryId}
        onChange={(categoryId) => choose({ categoryId })}
      />
    </Sheet>
  );
}

/** One line: the total of what is shown, and the button that narrows it down. */
export function MoneyFilters({ total, ...props }: FilterProps & { readonly total: string }): ReactNode {
  const t = useText(moneyText);
  const language = useLanguage();
  const { month, categoryId } = props.filter;
  const category = useCategories().all.find(({ id }) => id === categoryId);
  const [open, setOpen] = useState(false);
  const chosen = [month && capitalize(monthName(month, language)), category?.name[language]]
    .filter(Boolean)
    .join(', ');

  return (
    <Box style={styles.line}>
      <Text variant="strong">{`${t.total} ${total}`}</Text>
      <Box style={styles.button}>
        <Button
          look={chosen ? 'secondary' : 'plain'}
          icon={ListFilter}
          label={chosen || t.filter}
          spokenLabel={chosen ? `${t.filter}: ${chosen}` : undefined}
          onPress={() => setOpen(true)}
        />
      </Box>
      {open && <FilterSheet {...props} onClose={() => setOpen(false)} />}
    </Box>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
    paddingLeft: space.xs,
    marginBottom: -space.md,
  },
  button: { flexShrink: 1 },
});
