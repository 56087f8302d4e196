import { type AgendaItem, itemTitle } from '@childminder/core/calendar';
import type { Day } from '@childminder/core/dates';
import { formatTimeSpan, isWorked, makeEntries } from '@childminder/core/hours';
import type { PlannedCare } from '@childminder/core/schedules';
import type { ReactNode } from 'react';
import { useStore } from '@/data';
import type { HoursBooks } from '@/features/hours/use-books-for';
import { useCareWords } from '@/features/hours/use-care-words';
import {
  Block,
  Button,
  Row,
  reportWrite,
  Section,
  showToast,
  Text,
  useFormat,
  useGo,
  useText,
  useToday,
} from '@/ui';
import { lookOf } from './item-look';
import { calendarText } from './text';

function useBookCare(books: HoursBooks): (care: PlannedCare) => Promise<void> {
  const t = useText(calendarText);
  const format = useFormat();
  const store = useStore();

  return async (care) => {
    const entries = makeEntries([care], books);
    const entry = entries.ok ? entries.value[0] : undefined;
    if (!entry) return showToast(t.cannotBook);
    const done = t.bookedToast(format.duration(entry.minutes), format.cents(entry.amountCents));
    reportWrite(await store.write({ save: [entry] }), done);
  };
}

function useDetails(item: AgendaItem): string {
  const t = useText(calendarText);
  const format = useFormat();
  if (item.source === 'public-holiday') return t.publicHoliday;
  if (item.source === 'tax-deadline') return t.taxDeadline;

  const entry = item.care?.entry;
  const times = entry ?? item.times;
  const goesOn = item.source === 'event' && item.event.endDate > item.date;
  return [
    times ? formatTimeSpan(times) : t.allDay,
    goesOn && t.until(format.shortDay(item.event.endDate)),
    entry && (isWorked(entry) ? t.booked : t.bookedAbsent),
  ]
    .filter(Boolean)
    .join(' · ');
}

function ItemRow({ item, books }: { readonly item: AgendaItem; readonly books: HoursBooks }): ReactNode {
  const t = useText(calendarText);
  const { language } = useFormat();
  const go = useGo();
  const today = useToday();
  const book = useBookCare(books);
  const title = itemTitle(item, { language, children: books.child });
  const { care, date } = item;
  const entry = care?.entry;
  // Scheduled care that is still to come would put a button on every row.
  const bookable = care && !entry && (item.source === 'event' || date <= today);

  const openEvent = item.source === 'event' && ((): void => go.to('EventForm', { id: item.event.id, date }));
  const openEntry = entry && ((): void => go.to('HourForm', { id: entry.id }));
  return (
    <Row
      {...lookOf(item)}
      title={title}
      subtitle={useDetails(item)}
      onPress={openEvent || openEntry}
      action={
        bookable && (
          <Button look="plain" label={t.book} spokenLabel={t.bookFor(title)} onPress={() => book(care)} />
        )
      }
    />
  );
}

interface DayListProps {
  readonly day: Day;
  readonly items: readonly AgendaItem[];
  readonly books: HoursBooks;
}

export function DayList({ day, items, books }: DayListProps): ReactNode {
  const t = useText(calendarText);
  const care = useCareWords().inOrder(items.flatMap((item) => (item.care ? [{ ...item.care, item }] : [])));
  const appointmentsFirst = [...items.filter((item) => !item.care), ...care.map(({ item }) => item)];
  return (
    <Section title={useFormat().dayHeading(day)}>
      {appointmentsFirst.map((item) => (
        <ItemRow key={item.key} item={item} books={books} />
      ))}
      {items.length === 0 && (
        <Block>
          <Text color="quiet">{t.nothingPlanned}</Text>
        </Block>
      )}
    </Section>
  );
}
