import { weekNumberOf } from '@childminder/core/dates';
import { lookBackRange, missedWeeks } from '@childminder/core/schedules';
import { type ReactNode, useMemo } from 'react';
import { hoursText } from '@/features/hours/text';
import { useBooksFor } from '@/features/hours/use-books-for';
import { useConfirmCare } from '@/features/hours/use-confirm-care';
import { useWeekInView } from '@/features/hours/week-in-view';
import { Button, Row, useGo, useText, useToday } from '@/ui';
import { todayText } from './text';

/** The button confirms the week as it was planned; the row opens it for a closer look. */
export function MissedWeekRows(): ReactNode {
  const t = useText(todayText);
  const { week: weekName } = useText(hoursText);
  const go = useGo();
  const today = useToday();
  const books = useBooksFor(lookBackRange(today));
  const missed = useMemo(() => missedWeeks(books, today), [books, today]);
  const confirmCare = useConfirmCare(books);
  const [, showWeekOf] = useWeekInView();

  return missed.map(({ week, open }) => (
    <Row
      key={week.from}
      title={weekName(weekNumberOf(week.from))}
      subtitle={t.missed(open.length)}
      onPress={() => {
        showWeekOf(week.from);
        go.to('Hours');
      }}
      action={
        <Button
          look="secondary"
          label={t.confirm}
          spokenLabel={t.confirmWeek(weekNumberOf(week.from))}
          onPress={() => confirmCare(open)}
        />
      }
    />
  ));
}
