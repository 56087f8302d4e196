import { type AgendaItem, itemTitle, upcomingItems } from '@childminder/core/calendar';
import { addDays, yearOf } from '@childminder/core/dates';
import { formatTimeSpan } from '@childminder/core/hours';
import { type ReactNode, useMemo } from 'react';
import { useKinds } from '@/data';
import { AddRow, Row, Section, useFormat, useGo, useText, useToday } from '@/ui';
import { lookOf } from './item-look';
import { calendarText } from './text';

const KINDS = ['calendarEvent', 'child'] as const;

/** The dashboard's next three calendar items. */
export function UpcomingCard(): ReactNode {
  const t = useText(calendarText);
  const format = useFormat();
  const go = useGo();
  const today = useToday();
  const { calendarEvent: thisYear, child: children } = useKinds(KINDS, yearOf(today));
  const nextYear = useKinds(KINDS, yearOf(today) + 1).calendarEvent;
  const items = useMemo(
    // An event across the new year is in both years' books.
    () => upcomingItems([...thisYear, ...nextYear.filter(({ date }) => yearOf(date) > yearOf(today))], today),
    [thisYear, nextYear, today],
  );

  const dayNames = new Map([
    [today, t.today],
    [addDays(today, 1), t.tomorrow],
  ]);
  const when = ({ date, times }: AgendaItem): string =>
    [dayNames.get(date) ?? format.dayHeading(date), times && formatTimeSpan(times)]
      .filter(Boolean)
      .join(' · ');

  return (
    <Section title={t.upcoming}>
      {items.map((item) => (
        <Row
          key={item.key}
          {...lookOf(item)}
          title={itemTitle(item, { language: format.language, children })}
          subtitle={when(item)}
          onPress={() => go.to('Calendar', { date: item.date })}
        />
      ))}
      {thisYear.length + nextYear.length === 0 && (
        <AddRow label={t.addFirst} onPress={() => go.to('EventForm')} />
      )}
    </Section>
  );
}
