import { expenseFormValues, recurringCostForm } from '@childminder/core/money';
import type { ReactNode } from 'react';
import { useEditing } from '@/data';
import { AmountField, EntryForm, reportWrite, type ScreenProps, TextField, useLanguage, useText } from '@/ui';
import { GoneScreen } from '@/ui/gone-screen';
import { reportSave } from '@/ui/report-save';
import { BusinessShareField, PartyFields } from './booking-fields';
import { RepeatField } from './expense-fields';
import { bookingText, recurringText } from './text';

export function RecurringCostFormScreen({ route }: ScreenProps<'RecurringCostForm'>): ReactNode {
  const t = useText(recurringText);
  const labels = useText(bookingText);
  const language = useLanguage();
  const { record: cost, write } = useEditing('recurringCost', route.params?.id);
  if (!cost) return <GoneScreen title={t.title} />;

  return (
    <EntryForm
      title={t.title}
      initialValues={{
        ...expenseFormValues({ ...cost, kind: 'expense' }, language),
        everyMonths: cost.everyMonths,
      }}
      schema={recurringCostForm}
      onSave={async (fields) => {
        const result = await write({ save: [{ ...cost, ...fields }] });
        return reportSave(result, t.saved);
      }}
      onDelete={async () => reportWrite(await write({ remove: [cost.id] }), t.stopped)}
    >
      <AmountField name="amount" label={labels.amount} />
      <RepeatField intervals={[1, 3, 12]} />
      <PartyFields side="expense" isNew={false} />
      <TextField name="description" label={labels.description} />
      <BusinessShareField />
    </EntryForm>
  );
}
