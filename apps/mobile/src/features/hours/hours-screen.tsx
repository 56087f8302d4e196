import { addDays, isWithin, weekNumberOf, yearOf } from '@childminder/core/dates';
import { careDays } from '@childminder/core/schedules';
import { situationFor } from '@childminder/core/tax';
import { type ReactNode, useMemo } from 'react';
import { OtherWorkButton } from '@/features/hours-criterion/other-work-button';
import { AddButton, Button, Pager, Screen, Section, useFormat, useGo, useText, useToday } from '@/ui';
import { CopyWeekRow } from './copy-week-row';
import { HoursMenu } from './hours-menu';
import { NoChildrenScreen } from './no-children';
import { hoursText } from './text';
import { useBooksFor } from './use-books-for';
import { WeekDays } from './week-days';
import { useShowWeek, useWeekInView } from './week-in-view';

export function HoursScreen(): ReactNode {
  const t = useText(hoursText);
  const format = useFormat();
  const go = useGo();
  const today = useToday();
  const week = useWeekInView();
  const showWeekOf = useShowWeek();
  const books = useBooksFor(week);
  const days = useMemo(() => careDays(books, week), [books, week]);
  const isThisWeek = isWithin(today, week);
  const isEntrepreneur = situationFor(books, yearOf(today)).status === 'entrepreneur';
  if (books.child.length + books.hourEntry.length === 0) return <NoChildrenScreen title={t.title} />;

  return (
    <Screen
      title={t.title}
      actions={
        <>
          {isThisWeek ? (
            isEntrepreneur && <OtherWorkButton look="plain" />
          ) : (
            <Button look="plain" label={t.thisWeek} onPress={() => showWeekOf(today)} />
          )}
          <HoursMenu />
        </>
      }
      footer={
        <AddButton
          label={t.add}
          onPress={() => go.to('HourForm', { date: isThisWeek ? today : week.from })}
        />
      }
    >
      <Pager
        title={t.week(weekNumberOf(week.from))}
        subtitle={`${format.shortDay(week.from)} – ${format.shortDay(week.to)} ${yearOf(week.to)}`}
        previousLabel={t.previousWeek}
        nextLabel={t.nextWeek}
        onStep={(step) => showWeekOf(addDays(week.from, 7 * step))}
      />
      <WeekDays days={days} books={books} />
      <Section>
        <CopyWeekRow week={week} />
      </Section>
    </Screen>
  );
}
