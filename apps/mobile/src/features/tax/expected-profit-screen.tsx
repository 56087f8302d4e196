import { expectedProfitId } from '@childminder/core/records';
import { expectedProfitForm } from '@childminder/core/tax';
import type { ReactNode } from 'react';
import { useEditing, useYear } from '@/data';
import { AmountField, EntryForm, Notice, useFormat, useText } from '@/ui';
import { taxText } from './text';
import { useYearReport } from './use-year-report';

export function ExpectedProfitScreen(): ReactNode {
  const t = useText(taxText).forecast;
  const format = useFormat();
  const { year, totals } = useYearReport(useYear());
  const id = expectedProfitId(year);
  const { record, write } = useEditing('expectedProfit', id);

  return (
    <EntryForm
      title={t.formTitle}
      schema={expectedProfitForm}
      initialValues={{ profitCents: format.typedCents(record?.profitCents) }}
      onSave={({ profitCents }) =>
        write(
          profitCents === undefined
            ? { remove: [id] }
            : { save: [{ id, kind: 'expectedProfit', year, profitCents }] },
        )
      }
    >
      {/* The decimal keypad on iOS has no minus for a loss. */}
      <AmountField name="profitCents" label={t.field(year)} hint={t.fieldHint} inputMode="text" />
      {totals.profitCents > 0 && <Notice text={t.atLeast(format.wholeEuros(totals.profitCents))} />}
    </EntryForm>
  );
}
