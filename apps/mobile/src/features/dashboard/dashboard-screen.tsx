import { type ReactNode, useDeferredValue } from 'react';
import { useRecords, useYear, WhenLoaded } from '@/data';
import { SyncIndicator } from '@/features/attention/sync-indicator';
import { UpcomingCard } from '@/features/calendar/upcoming-card';
import { YearSwitch } from '@/features/settings/year-switch';
import { ReserveCard } from '@/features/tax/reserve-card';
import { useYearReport } from '@/features/tax/use-year-report';
import { TodayCard } from '@/features/today/today-card';
import { useConfirmToday } from '@/features/today/use-care-today';
import { AddButton, Button, Screen, useGo, useText } from '@/ui';
import { FirstSteps } from './first-steps';
import { MonthsCard } from './months-card';
import { QuickAdd } from './quick-add';
import { dashboardText } from './text';
import { WaitingCard } from './waiting-card';
import { YearCard } from './year-card';

/** Answers, in this order: what to set aside, what is waiting, and how the year is going. */
export function DashboardScreen(): ReactNode {
  const t = useText(dashboardText);
  const go = useGo();
  const confirmToday = useConfirmToday();
  const { isEmpty } = useYearReport(useYear());
  const isNew = useRecords('child').length === 0 && isEmpty;
  // The last cards lie below the edge of the screen, and follow its first frame.
  const isPastFirstFrame = useDeferredValue(true, false);
  const begin = isNew && <AddButton label={t.firstSteps.begin} onPress={() => go.to('ChildForm')} />;

  return (
    <Screen
      title={t.title}
      footer={confirmToday ? <Button {...confirmToday} /> : begin}
      actions={
        <>
          <SyncIndicator />
          <YearSwitch />
        </>
      }
    >
      {isNew && <FirstSteps />}
      <ReserveCard />
      <QuickAdd />
      <TodayCard />
      <WaitingCard />
      <YearCard />
      {isPastFirstFrame && <MonthsCard />}
      <WhenLoaded>{isPastFirstFrame && <UpcomingCard />}</WhenLoaded>
    </Screen>
  );
}
