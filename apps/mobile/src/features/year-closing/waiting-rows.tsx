import { monthNumberOf, yearOf } from '@childminder/core/dates';
import { yearClosingId } from '@childminder/core/records';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import type { ReactNode } from 'react';
import { useRecord } from '@/data';
import { useViewYear } from '@/features/settings/year-switch';
import { useYearReport } from '@/features/tax/use-year-report';
import { Row, useGo, useText, useToday } from '@/ui';
import { closingText } from './text';

/** Filing opens on 1 March, when the bureaus' statements are in, and is due before 1 May. */
const FILING_MONTHS = [3, 4];

function CloseYearRow({ year }: { readonly year: number }): ReactNode {
  const t = useText(closingText);
  const go = useGo();
  const viewYear = useViewYear();
  const { isEmpty } = useYearReport(year);
  if (isEmpty) return null;

  const open = async (): Promise<void> => {
    await viewYear(year);
    go.to('YearClosing');
  };
  return <Row icon={LockKeyhole} title={t.waiting(year)} subtitle={t.waitingHint} onPress={open} />;
}

export function ClosingWaitingRows(): ReactNode {
  const today = useToday();
  const lastYear = yearOf(today) - 1;
  const isClosed = useRecord('yearClosing', yearClosingId(lastYear)) !== undefined;
  return FILING_MONTHS.includes(monthNumberOf(today)) && !isClosed ? <CloseYearRow year={lastYear} /> : null;
}
