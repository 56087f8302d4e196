import type { SituationAnswers } from '@childminder/core/profile';
import type { ReactNode } from 'react';
import { useTaxTable } from '@/features/tax/use-tax-table';
import { AmountField, ChoiceField, Section, SwitchField, useFormat, useFormField, useText } from '@/ui';
import { settingsText } from './text';

export function SituationFields({ year }: { readonly year: number }): ReactNode {
  const t = useText(settingsText);
  const format = useFormat();
  const { mileageRateCents } = useTaxTable(year);
  const status = useFormField<SituationAnswers['status']>('status').value;
  const statuses = [
    { value: 'other-work', label: t.otherWork, hint: t.otherWorkHint },
    { value: 'entrepreneur', label: t.entrepreneur, hint: t.entrepreneurHint },
  ];

  return (
    <>
      <ChoiceField name="status" label={t.status} look="list" options={statuses} />
      {status === 'entrepreneur' && (
        <Section>
          <SwitchField name="meetsHoursCriterion" label={t.hoursCriterion} hint={t.hoursCriterionHint} />
          <SwitchField name="isStarter" label={t.starter} hint={t.starterHint} />
        </Section>
      )}
      <Section>
        <SwitchField name="combinationCredit" label={t.youngChild} hint={t.youngChildHint} />
        <SwitchField name="aowAge" label={t.aowAge} hint={t.aowAgeHint} />
      </Section>
      <AmountField name="wagesCents" label={t.wages} hint={t.wagesHint} />
      <AmountField name="pensionCents" label={t.pension} hint={t.pensionHint} />
      <AmountField
        name="mileageRateCents"
        label={t.mileageRate}
        placeholder={format.typedCents(mileageRateCents)}
        hint={t.mileageRateHint(format.cents(mileageRateCents))}
      />
    </>
  );
}
