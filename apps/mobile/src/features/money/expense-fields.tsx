import { yearOf } from '@childminder/core/dates';
import { couldBeAsset, type ExpenseFormValues, typedAmountCents, VAT_RATES } from '@childminder/core/money';
import { useFormikContext } from 'formik';
import type { ReactNode } from 'react';
import { useCategories } from '@/features/categories/use-categories';
import { useTaxTable } from '@/features/tax/use-tax-table';
import { ChoiceField, Section, SwitchField, useFormat, useText, useToday } from '@/ui';
import { bookingText, recurringText } from './text';

export function VatFields(): ReactNode {
  const t = useText(bookingText);
  const format = useFormat();
  const { values } = useFormikContext<ExpenseFormValues>();
  const costCents = typedAmountCents(values);

  return (
    <>
      <Section>
        <SwitchField name="vatIncluded" label={t.vatIncluded} hint={t.vatHint} />
      </Section>
      {!values.vatIncluded && (
        <ChoiceField
          name="vatPct"
          label={t.vatRate}
          look="segments"
          hint={costCents ? t.costWithVat(format.cents(costCents)) : undefined}
          options={VAT_RATES.map((value) => ({ value, label: `${value}%` }))}
        />
      )}
    </>
  );
}

export function LastingField(): ReactNode {
  const t = useText(bookingText);
  const format = useFormat();
  const { values } = useFormikContext<ExpenseFormValues>();
  const table = useTaxTable(yearOf(useToday()));
  const category = useCategories().of({ kind: 'expense', categoryId: values.categoryId });
  if (!values.lasting && !couldBeAsset(typedAmountCents(values) ?? 0, category, table)) return null;

  const thresholdCents = table.depreciation?.investmentThresholdCents ?? 0;
  return (
    <Section>
      <SwitchField name="lasting" label={t.lasting} hint={t.lastingHint(format.wholeEuros(thresholdCents))} />
    </Section>
  );
}

export function RepeatField({
  intervals,
}: {
  readonly intervals: readonly ExpenseFormValues['everyMonths'][];
}): ReactNode {
  const { every } = useText(recurringText);
  const options = intervals.map((value) => ({ value, label: every[value] }));
  return (
    <ChoiceField name="everyMonths" label={useText(bookingText).repeat} look="segments" options={options} />
  );
}
