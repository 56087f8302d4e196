import { yearOf } from '@childminder/core/dates';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { useYear } from '@/data';
import { useViewYear } from '@/features/settings/year-switch';
import { appUpdate } from '@/platform/app-update';
import { Row, Section, useText, useToday } from '@/ui';
import { SyncRow } from './sync-row';
import { dashboardText } from './text';

export function WaitingCard(): ReactNode {
  const t = useText(dashboardText);
  const year = useYear();
  const thisYear = yearOf(useToday());
  const viewYear = useViewYear();
  const switchVersion = appUpdate.useSwitch();

  return (
    <Section title={t.waiting}>
      {year !== thisYear && (
        <Row
          icon={CalendarClock}
          title={t.newYear(thisYear)}
          subtitle={t.newYearHint(year)}
          onPress={() => viewYear(thisYear)}
        />
      )}
      {switchVersion && (
        <Row icon={RefreshCw} title={t.newVersion} subtitle={t.newVersionHint} onPress={switchVersion} />
      )}
      <SyncRow />
    </Section>
  );
}
