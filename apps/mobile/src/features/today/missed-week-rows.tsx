import { weekNumberOf } from '@childminder/core/dates';
import { lookBackRange, type MissedWeek, missedWeeks } from '@childminder/core/schedules';
import type { ReactNode } from 'react';
import { hoursText } from '@/features/hours/text';
import { useBooksFor } from '@/features/hours/use-books-for';
import { useConfirmCare } from '@/features/hours/use-confirm-care';
import { useShowWeek } from '@/features/hours/week-in-view';
import { Button, Row, useGo, useText, useToday } from '@/ui';
import { todayText } from './text';

/** The button confirms the week as it was planned; the row opens it for a closer look. */
function MissedWeekRow({ from, to, openCount }: MissedWeek): ReactNode {
  const t = useText(todayText);
  const { week: weekName } = useText(hoursText);
  const go = useGo();
  const confirmCare = useConfirmCare();
  const showWeekOf = useShowWeek();
  const weekNumber = weekNumberOf(from);

  return (
    <Row
      title={weekName(weekNumber)}
      subtitle={t.missed(openCount)}
      onPress={() => {
        showWeekOf(from);
        go.to('Hours');
      }}
      action={
        <Button
          look="secondary"
          label={t.confirm}
          spokenLabel={t.confirmWeek(weekNumber)}
          onPress={() => confirmCare({ from, to })}
        />
      }
    />
  );
}

export function MissedWeekRows(): ReactNode {
  const today = useToday();
  const books = useBooksFor(lookBackRange(today));
  return missedWeeks(books, today).map((week) => <MissedWeekRow key={week.from} {...week} />);
}
