import { sumBy } from '@childminder/core/amounts';
import type { Side } from '@childminder/core/categories';
import { capitalize, monthName, yearRange } from '@childminder/core/dates';
import { countedIncomes } from '@childminder/core/hours';
import { type Booking, groupByMonth } from '@childminder/core/money';
import { useNavigation } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import Wallet from 'lucide-react-native/icons/wallet';
import { type ReactNode, useMemo, useState } from 'react';
import { useKinds, useRecords, useYear, WhenLoaded } from '@/data';
import { categoriesText } from '@/features/categories/text';
import { useCategories } from '@/features/categories/use-categories';
import { UnbookedHoursRow } from '@/features/hours/unbooked-hours-row';
import { YearSwitch } from '@/features/settings/year-switch';
import {
  AddButton,
  Button,
  Columns,
  EmptyState,
  ListScreen,
  type ScreenProps,
  SectionIfAny,
  Segmented,
  useFormat,
  useGo,
  useText,
} from '@/ui';
import { optionsOf } from '@/ui/options-of';
import { BookingRow } from './booking-row';
import { MoneyFilters, NO_FILTER } from './money-filters';
import { MoneyMenu } from './money-menu';
import { moneyText } from './text';
import { useBookingTitle } from './use-booking-title';
import { MoneyWaitingRows } from './waiting-rows';

const INCOME_KINDS = ['income', 'hourEntry', 'movedEntry'] as const;

function useBookings(side: Side, year: number): readonly Booking[] {
  const books = useKinds(INCOME_KINDS, year);
  const incomes = useMemo(() => countedIncomes(books), [books]);
  const expenses = useRecords('expense', yearRange(year));
  return side === 'income' ? incomes : expenses;
}

function AddButtons({ side }: { readonly side: Side }): ReactNode {
  const t = useText(moneyText);
  const go = useGo();
  return (
    <Columns gap="sm" minWidth={150}>
      <Button
        look="secondary"
        label={t.bankFile}
        spokenLabel={t.bankImport}
        onPress={() => go.to('BankImport')}
      />
      <AddButton
        label={useText(categoriesText).sides[side]}
        spokenLabel={t.add[side]}
        onPress={() => go.to(side === 'income' ? 'IncomeForm' : 'ExpenseForm')}
      />
    </Columns>
  );
}

function BookingList({ side, year }: { readonly side: Side; readonly year: number }): ReactNode {
  const t = useText(moneyText);
  const sides = optionsOf(useText(categoriesText).sides);
  const format = useFormat();
  const go = useGo();
  const navigation = useNavigation();
  const categories = useCategories();
  const titleOf = useBookingTitle();
  const bookings = useBookings(side, year);
  const [filters, setFilters] = useState({ income: NO_FILTER, expense: NO_FILTER });
  const filter = filters[side];
  const setFilter = (chosen: typeof filter): void => setFilters({ ...filters, [side]: chosen });

  const shown = bookings.filter(
    (booking) =>
      booking.date.startsWith(filter.month) &&
      (!filter.categoryId || categories.of(booking).id === filter.categoryId),
  );
  const totalOf = (items: readonly Booking[]): string =>
    format.cents(sumBy(items, (item) => item.amountCents));
  const sections = groupByMonth(shown).map(({ month, items }) => ({
    key: month,
    title: capitalize(monthName(month, format.language)),
    aside: totalOf(items),
    items,
  }));

  return (
    <ListScreen
      title={t.title}
      actions={
        <>
          <YearSwitch />
          <MoneyMenu />
        </>
      }
      subject={side}
      sections={sections}
      renderItem={(booking) => (
        <BookingRow
          booking={booking}
          title={titleOf(booking)}
          categoryName={categories.of(booking).name[format.language]}
        />
      )}
      empty={
        bookings.length === 0 ? (
          <EmptyState
            icon={Wallet}
            title={t.empty[side](year)}
            text={t.emptyHint[side]}
            action={
              side === 'income' ? { label: t.fromHours, onPress: () => go.to('IncomeFromHours') } : undefined
            }
          />
        ) : (
          <EmptyState
            icon={SearchX}
            title={t.noMatch}
            action={{ label: t.showAll, onPress: () => setFilter(NO_FILTER) }}
          />
        )
      }
      footer={<AddButtons side={side} />}
    >
      <Segmented
        label={t.show}
        options={sides}
        value={side}
        onChange={(chosen) => navigation.setParams({ side: chosen } as never)}
      />
      <SectionIfAny>
        <WhenLoaded>{side === 'income' ? <UnbookedHoursRow /> : <MoneyWaitingRows />}</WhenLoaded>
      </SectionIfAny>
      {bookings.length > 0 && (
        <MoneyFilters bookings={bookings} total={totalOf(shown)} filter={filter} onChange={setFilter} />
      )}
    </ListScreen>
  );
}

export function MoneyScreen({ route }: ScreenProps<'Money'>): ReactNode {
  const year = useYear();
  return (
    <BookingList key={year} year={year} side={route.params?.side === 'expense' ? 'expense' : 'income'} />
  );
}
