import { yearOf } from '@childminder/core/dates';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { useYear, WhenLoaded } from '@/data';
import { AttentionWaitingRows } from '@/features/attention/waiting-rows';
import { ChatWaitingRows } from '@/features/chat/waiting-rows';
import { MoneyWaitingRows } from '@/features/money/waiting-rows';
import { ReceiptsWaitingRows } from '@/features/receipts/waiting-rows';
import { useViewYear } from '@/features/settings/year-switch';
import { TaxWaitingRows } from '@/features/tax/waiting-rows';
import { HoursWaitingRows } from '@/features/today/waiting-rows';
import { ClosingWaitingRows } from '@/features/year-closing/waiting-rows';
import { appUpdate } from '@/platform/app-update';
import { Row, SectionIfAny, useText, useToday } from '@/ui';
import { dashboardText } from './text';

export function WaitingCard(): ReactNode {
  const t = useText(dashboardText);
  const year = useYear();
  const thisYear = yearOf(useToday());
  const viewYear = useViewYear();
  const switchVersion = appUpdate.useSwitch();

  return (
    <SectionIfAny title={t.waiting}>
      <AttentionWaitingRows />
      <ChatWaitingRows />
      <WhenLoaded>
        <HoursWaitingRows />
        <MoneyWaitingRows />
        <ReceiptsWaitingRows />
        <TaxWaitingRows />
        <ClosingWaitingRows />
      </WhenLoaded>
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
    </SectionIfAny>
  );
}
