import { CARE_CATEGORY_ID } from '@childminder/core/categories';
import { settledBy } from '@childminder/core/hours';
import { incomeForm, incomeFormValues } from '@childminder/core/money';
import type { WriteResult } from '@childminder/core/records';
import type { ReactNode } from 'react';
import type * as z from 'zod';
import { categoriesText } from '@/features/categories/text';
import { ReceiptField } from '@/features/receipts';
import {
  AmountField,
  Columns,
  DateField,
  EntryForm,
  MoreFields,
  Notice,
  type ScreenProps,
  Section,
  SwitchField,
  TextField,
  useLanguage,
  useText,
} from '@/ui';
import { GoneScreen } from '@/ui/gone-screen';
import { FutureDateNotice, PartyFields } from './booking-fields';
import { PayoutField, usePayoutBooks } from './payout-field';
import { SamePaymentNotice } from './same-payment-notice';
import { bookingText, moneyText } from './text';
import { useBookingForm } from './use-booking-form';

export function IncomeFormScreen({ route }: ScreenProps<'IncomeForm'>): ReactNode {
  const t = useText(bookingText);
  const { add, received } = useText(moneyText);
  const { sides } = useText(categoriesText);
  const language = useLanguage();
  const { record, id, prefill, receipts, save, remove } = useBookingForm('income', route.params);
  const books = usePayoutBooks();
  if (route.params?.id && !record) return <GoneScreen title={sides.income} />;

  const isFromHours = record?.fromHours !== undefined;
  const start = record ?? { ...prefill, categoryId: prefill.categoryId ?? CARE_CATEGORY_ID };

  const saveIncome = ({ paysForHours, ...fields }: z.output<typeof incomeForm>): Promise<WriteResult> => {
    const settled = paysForHours && !record ? settledBy(fields, books) : [];
    const [first, ...others] = settled.map((income) => ({ ...income, expected: fields.expected }));
    return save(first ?? { ...record, ...fields, id, kind: 'income' }, ...others);
  };

  return (
    <EntryForm
      title={record ? sides.income : add.income}
      initialValues={incomeFormValues(start, language)}
      schema={incomeForm}
      onSave={saveIncome}
      onDelete={remove}
    >
      {isFromHours && <Notice text={t.madeFromHours} />}
      <Columns minWidth={150}>
        <AmountField name="amount" label={t.amount} readOnly={isFromHours} />
        <DateField name="date" label={t.date} readOnly={isFromHours} />
      </Columns>
      {!isFromHours && <FutureDateNotice />}
      {!record && <PayoutField books={books} />}
      <Section>
        <SwitchField name="received" label={received} hint={t.receivedHint} />
      </Section>
      <PartyFields side="income" isNew={!record} />
      {!record && <SamePaymentNotice side="income" id={id} />}
      <MoreFields
        names={['description']}
        startOpen={Boolean(start.description) || receipts.chosen.length > 0}
      >
        <TextField name="description" label={t.description} />
        <ReceiptField field={receipts} />
      </MoreFields>
    </EntryForm>
  );
}
