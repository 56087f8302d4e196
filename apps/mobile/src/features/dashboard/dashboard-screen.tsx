import type { ReactNode } from 'react';
import { UpcomingCard } from '@/features/calendar/upcoming-card';
import { YearSwitch } from '@/features/settings/year-switch';
import { ReserveCard } from '@/features/tax/reserve-card';
import { Screen, useText } from '@/ui';
import { QuickAdd } from './quick-add';
import { dashboardText } from './text';
import { WaitingCard } from './waiting-card';
import { YearCard } from './year-card';

/** Answers, in this order: what to set aside, what is waiting, and how the year is going. */
export function DashboardScreen(): ReactNode {
  return (
    <Screen title={useText(dashboardText).title} actions={<YearSwitch />}>
      <ReserveCard />
      <QuickAdd />
      <WaitingCard />
      <YearCard />
      <UpcomingCard />
    </Screen>
  );
}
