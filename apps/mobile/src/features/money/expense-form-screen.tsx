import { OTHER_CATEGORY_ID } from '@childminder/core/categories';
import { expenseForm, expenseFormValues, expenseRecords, isCostOf, partyKey } from '@childminder/core/money';
import type { Expense } from '@childminder/core/records';
import type { ReactNode } from 'react';
import { useRecords } from '@/data';
import { categoriesText } from '@/features/categories/text';
import { ReceiptField } from '@/features/receipts';
import {
  AmountField,
  Columns,
  DateField,
  EntryForm,
  MoreFields,
  type ScreenProps,
  TextField,
  useLanguage,
  useText,
} from '@/ui';
import { GoneScreen } from '@/ui/gone-screen';
import { BusinessShareField, FutureDateNotice, PartyFields, useHabits } from './booking-fields';
import { LastingField, RepeatField, VatFields } from './expense-fields';
import { SamePaymentNotice } from './same-payment-notice';
import { bookingText, moneyText } from './text';
import { useBookingForm } from './use-booking-form';

export function ExpenseFormScreen({ route }: ScreenProps<'ExpenseForm'>): ReactNode {
  const t = useText(bookingText);
  const { add } = useText(moneyText);
  const { sides } = useText(categoriesText);
  const language = useLanguage();
  const { record, id, prefill, receipts, save, remove } = useBookingForm('expense', route.params);
  const habit = useHabits('expense').get(partyKey(prefill.counterparty));
  const repeatsAlready = useRecords('recurringCost').some((cost) => record && isCostOf(cost, record));
  if (route.params?.id && !record) return <GoneScreen title={sides.expense} />;

  const start: Partial<Expense> = record ?? {
    ...prefill,
    categoryId: prefill.categoryId ?? habit?.categoryId ?? OTHER_CATEGORY_ID.expense,
    businessSharePct: habit?.businessSharePct,
  };
  const values = expenseFormValues(start, language);

  return (
    <EntryForm
      title={record ? sides.expense : add.expense}
      initialValues={values}
      schema={expenseForm}
      onSave={(fields) => save(...expenseRecords(record ?? { id }, fields))}
      onDelete={remove}
    >
      <Columns minWidth={150}>
        <AmountField name="amount" label={t.amount} />
        <DateField name="date" label={t.date} />
      </Columns>
      <FutureDateNotice />
      <PartyFields side="expense" isNew={!record} />
      {!record && <SamePaymentNotice side="expense" id={id} />}
      <LastingField />
      <ReceiptField field={receipts} />
      <MoreFields
        names={['description', 'businessSharePct']}
        startOpen={values.description !== '' || !values.vatIncluded || values.businessSharePct !== '100'}
      >
        <TextField name="description" label={t.description} />
        <BusinessShareField />
        <VatFields />
        {!repeatsAlready && <RepeatField intervals={[0, 1, 3, 12]} />}
      </MoreFields>
    </EntryForm>
  );
}
