import { daysBetween, monthNumberOf, yearOf } from '@childminder/core/dates';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import type { ReactNode } from 'react';
import { useRecords } from '@/data';
import { useViewYear } from '@/features/settings/year-switch';
import { useYearReport } from '@/features/tax/use-year-report';
import { Row, useGo, useText, useToday } from '@/ui';
import { closingText } from './text';

/** Filing opens on 1 March, when the bureaus' statements are in, and is due before 1 May. */
const FILING_MONTHS = [3, 4];

/** Time enough for her other devices to sync. Looking longer would load last year at every start. */
const DAYS_TO_WATCH_A_CLOSING = 60;

function CloseYearRow({ year }: { readonly year: number }): ReactNode {
  const t = useText(closingText);
  const go = useGo();
  const viewYear = useViewYear();
  const { isEmpty, isClosed, changedSinceClosing } = useYearReport(year);
  if (isClosed ? !changedSinceClosing : isEmpty) return null;

  const open = async (): Promise<void> => {
    await viewYear(year);
    go.to('YearClosing');
  };
  return isClosed ? (
    <Row icon={LockKeyhole} iconColor="warning" title={t.changed.waiting(year)} onPress={open} />
  ) : (
    <Row icon={LockKeyhole} title={t.waiting(year)} subtitle={t.waitingHint} onPress={open} />
  );
}

export function ClosingWaitingRows(): ReactNode {
  const today = useToday();
  const lastYear = yearOf(today) - 1;
  const closing = useRecords('yearClosing').find(({ year }) => year === lastYear);
  const isDue = closing
    ? daysBetween(closing.closedOn, today) <= DAYS_TO_WATCH_A_CLOSING
    : FILING_MONTHS.includes(monthNumberOf(today));
  return isDue && <CloseYearRow year={lastYear} />;
}
