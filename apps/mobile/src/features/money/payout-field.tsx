import { type PayoutBooks, possiblyPaidBy, settledBy } from '@childminder/core/hours';
import { uniqueById } from '@childminder/core/lists';
import { type IncomeFormValues, incomeForm } from '@childminder/core/money';
import { useFormikContext } from 'formik';
import type { ReactNode } from 'react';
import { useRecords } from '@/data';
import { Notice, Section, SwitchField, useText } from '@/ui';
import { bookingText } from './text';
import { useRecentRecords } from './use-recent-records';

/** With last year's while this one is young: December is paid in January. */
export function usePayoutBooks(): PayoutBooks {
  const incomes = [...useRecords('income'), ...useRecentRecords('income')];
  return { child: useRecords('child'), income: uniqueById(incomes) };
}

/** On a new income that may be the payment for hours that are income already. */
export function PayoutField({ books }: { readonly books: PayoutBooks }): ReactNode {
  const t = useText(bookingText).payout;
  const payout = incomeForm.safeParse(useFormikContext<IncomeFormValues>().values).data;
  if (!payout || possiblyPaidBy(payout, books).length === 0) return null;

  const settled = settledBy(payout, books);
  if (settled.length === 0) return <Notice tone="warning" text={t.maybe} />;
  return (
    <Section>
      <SwitchField
        name="paysForHours"
        label={t.label}
        hint={t.hint(settled.map(({ description }) => description).join('; '))}
      />
    </Section>
  );
}
