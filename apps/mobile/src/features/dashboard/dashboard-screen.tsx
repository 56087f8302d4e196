import { type ReactNode, Suspense } from 'react';
import { SyncIndicator } from '@/features/attention/sync-indicator';
import { UpcomingCard } from '@/features/calendar/upcoming-card';
import { YearSwitch } from '@/features/settings/year-switch';
import { ReserveCard } from '@/features/tax/reserve-card';
import { TodayCard } from '@/features/today/today-card';
import { useConfirmToday } from '@/features/today/use-care-today';
import { Button, Screen, useText } from '@/ui';
import { QuickAdd } from './quick-add';
import { dashboardText } from './text';
import { WaitingCard } from './waiting-card';
import { YearCard } from './year-card';

/** Answers, in this order: what to set aside, what is waiting, and how the year is going. */
export function DashboardScreen(): ReactNode {
  const confirmToday = useConfirmToday();
  return (
    <Screen
      title={useText(dashboardText).title}
      footer={confirmToday && <Button {...confirmToday} />}
      actions={
        <>
          <SyncIndicator />
          <YearSwitch />
        </>
      }
    >
      <ReserveCard />
      <QuickAdd />
      <TodayCard />
      <WaitingCard />
      <YearCard />
      <Suspense>
        <UpcomingCard />
      </Suspense>
    </Screen>
  );
}
