import { depreciationPlan } from '@childminder/core/assets';
import { DEDUCTIBLE_PCT } from '@childminder/core/categories';
import { formatTypedDay, yearOf } from '@childminder/core/dates';
import { type AssetFormValues, assetForm, assetFormValues } from '@childminder/core/money';
import type { Expense } from '@childminder/core/records';
import { useFormikContext } from 'formik';
import type { ReactNode } from 'react';
import { useEditing } from '@/data';
import { useCategories } from '@/features/categories/use-categories';
import { useTaxTable } from '@/features/tax/use-tax-table';
import {
  AmountField,
  DateField,
  EntryForm,
  MoreFields,
  NumberField,
  Row,
  type SaveOutcome,
  type ScreenProps,
  Section,
  SwitchField,
  useFormat,
  useFormField,
  useText,
  useToday,
} from '@/ui';
import { GoneScreen } from '@/ui/gone-screen';
import { reportSave } from '@/ui/report-save';
import { assetText } from './text';
import { useBookingTitle } from './use-booking-title';

function DisposalFields(): ReactNode {
  const t = useText(assetText);
  const { value: disposed } = useFormField<boolean>('disposed');
  return (
    <>
      <Section>
        <SwitchField name="disposed" label={t.disposed} />
      </Section>
      {disposed && <DateField name="disposalDate" label={t.disposalDate} />}
      {disposed && <AmountField name="proceeds" label={t.proceeds} hint={t.proceedsHint} />}
    </>
  );
}

/** Follows what she types. */
function Plan({ expense }: { readonly expense: Expense }): ReactNode {
  const t = useText(assetText);
  const format = useFormat();
  const table = useTaxTable(yearOf(expense.date));
  const deductiblePct = DEDUCTIBLE_PCT[useCategories().of(expense).deductibility];
  const asset = assetForm(expense).safeParse(useFormikContext<AssetFormValues>().values).data;
  if (!asset) return null;

  return (
    <Section title={t.plan}>
      {depreciationPlan({ expense: { ...expense, asset }, deductiblePct }, table).map((held) => (
        <Row
          key={held.year}
          title={String(held.year)}
          subtitle={held.disposal && t.disposalResult(format.cents(held.disposal.resultCents))}
          value={format.cents(held.depreciationCents)}
        />
      ))}
    </Section>
  );
}

export function AssetFormScreen({ route }: ScreenProps<'AssetForm'>): ReactNode {
  const t = useText(assetText);
  const format = useFormat();
  const today = useToday();
  const titleOf = useBookingTitle();
  const { record: expense, write } = useEditing('expense', route.params?.id);
  if (!expense?.asset) return <GoneScreen title={t.title} />;

  const values = assetFormValues(expense.asset, format.language);
  const save = async (asset: Expense['asset']): Promise<SaveOutcome> => {
    const result = await write({ save: [{ ...expense, asset }] });
    return reportSave(result, t.saved);
  };

  return (
    <EntryForm
      title={expense.description || titleOf(expense)}
      initialValues={{ ...values, disposalDate: values.disposalDate || formatTypedDay(today) }}
      schema={assetForm(expense)}
      problems={t.problems}
      onSave={save}
    >
      <Section>
        <Row
          title={t.purchase}
          subtitle={format.day(expense.date)}
          value={format.cents(expense.amountCents)}
        />
      </Section>
      <DisposalFields />
      <Plan expense={expense} />
      <MoreFields names={['yearsOfUse', 'residual']}>
        <NumberField
          name="yearsOfUse"
          label={t.yearsOfUse}
          hint={t.yearsHint}
          inputMode="numeric"
          suffix={t.years}
        />
        <AmountField name="residual" label={t.residual} hint={t.residualHint} />
        <Section>
          <SwitchField name="isCarOrHome" label={t.isCarOrHome} hint={t.isCarOrHomeHint} />
        </Section>
      </MoreFields>
    </EntryForm>
  );
}
