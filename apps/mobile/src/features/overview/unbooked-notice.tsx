import { sumBy } from '@childminder/core/amounts';
import { overdueMonths } from '@childminder/core/hours';
import type { YearReport } from '@childminder/core/year-report';
import type { ReactNode } from 'react';
import { useBooks } from '@/data';
import { Notice, useFormat, useGo, useText } from '@/ui';
import { overviewScreenText } from './text';

/** Hours of finished months that are in no income would leave the accountant with too low a profit. */
export function UnbookedNotice({ report: { year, today } }: { readonly report: YearReport }): ReactNode {
  const t = useText(overviewScreenText);
  const format = useFormat();
  const go = useGo();
  const finished = overdueMonths(useBooks(year), year, today);
  if (finished.length === 0) return null;
  return (
    <Notice
      tone="warning"
      text={t.unbooked(format.cents(sumBy(finished, ({ amountCents }) => amountCents)))}
      action={{ label: t.book, onPress: () => go.to('IncomeFromHours', { year: String(year) }) }}
    />
  );
}
