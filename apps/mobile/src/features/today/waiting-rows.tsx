import type { ReactNode } from 'react';
import { UnbookedHoursRow } from '@/features/hours/unbooked-hours-row';
import { HoursCriterionRow } from '@/features/hours-criterion/hours-criterion-row';
import { MissedWeekRows } from './missed-week-rows';

export function HoursWaitingRows(): ReactNode {
  return (
    <>
      <MissedWeekRows />
      <UnbookedHoursRow />
      <HoursCriterionRow onlyIfWrong />
    </>
  );
}
