import { agendaByDay } from '@childminder/core/calendar';
import {
  addMonths,
  capitalize,
  clampDay,
  type Day,
  monthOf,
  monthRange,
  yearOf,
  yearRange,
} from '@childminder/core/dates';
import { stored } from '@childminder/core/fields';
import { CommonActions, useNavigation } from '@react-navigation/native';
import { type ReactNode, useMemo } from 'react';
import { useYear } from '@/data';
import { useBooksFor } from '@/features/hours/use-books-for';
import {
  AddButton,
  Button,
  Pager,
  Screen,
  type ScreenProps,
  Section,
  useFormat,
  useGo,
  useText,
  useToday,
} from '@/ui';
import { DayList } from './day-list';
import { ExportRow } from './export-row';
import { MonthGrid } from './month-grid';
import { calendarText } from './text';

export function CalendarScreen({ route }: ScreenProps<'Calendar'>): ReactNode {
  const t = useText(calendarText);
  const format = useFormat();
  const go = useGo();
  const navigation = useNavigation();
  const today = useToday();
  const yearInView = useYear();
  // The day lives in the address, so that a reload and the dashboard's links land on it.
  const day = stored.day.safeParse(route.params?.date).data ?? clampDay(today, yearRange(yearInView));
  const month = monthOf(day);
  const books = useBooksFor(monthRange(month));
  const agenda = useMemo(() => agendaByDay(books, monthRange(month)), [books, month]);

  const select = (date: Day): void => navigation.dispatch(CommonActions.setParams({ date }));
  const stepMonth = (step: number): void => {
    const next = addMonths(month, step);
    select(next === monthOf(today) ? today : monthRange(next).from);
  };

  return (
    <Screen
      title={t.title}
      actions={day !== today && <Button look="plain" label={t.today} onPress={() => select(today)} />}
      footer={<AddButton label={t.add} onPress={() => go.to('EventForm', { date: day })} />}
    >
      <Section>
        <Pager
          title={capitalize(format.month(month))}
          previousLabel={t.previousMonth}
          nextLabel={t.nextMonth}
          onStep={stepMonth}
        />
        <MonthGrid agenda={agenda} selected={day} onSelect={select} />
      </Section>
      <DayList day={day} items={agenda.get(day) ?? []} books={books} />
      <ExportRow year={yearOf(day)} books={books} />
    </Screen>
  );
}
