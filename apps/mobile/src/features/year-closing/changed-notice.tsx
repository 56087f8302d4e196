import { yearClosingId } from '@childminder/core/records';
import { acceptChangedFigures } from '@childminder/core/year-closing';
import type { YearReport } from '@childminder/core/year-report';
import type { ReactNode } from 'react';
import { useRecord, useStore } from '@/data';
import { Notice, reportWrite, useFormat, useText } from '@/ui';
import { closingText } from './text';

export function ChangedSinceClosingNotice({ report }: { readonly report: YearReport }): ReactNode {
  const t = useText(closingText).changed;
  const { cents, wholeEuros } = useFormat();
  const store = useStore();
  const { year, tax, changedSinceClosing: then } = report;
  const closing = useRecord('yearClosing', yearClosingId(year));
  if (!closing || !then) return null;

  const lines = [
    t.cause(year),
    t.profit(cents(then.profitCents), cents(tax.profitCents)),
    t.tax(wholeEuros(then.taxCents), wholeEuros(tax.extraCents)),
    t.advice,
  ];
  const accept = async (): Promise<boolean> =>
    reportWrite(await store.write(acceptChangedFigures(closing, report)));
  return <Notice tone="warning" text={lines.join(' ')} action={{ label: t.accept, onPress: accept }} />;
}
