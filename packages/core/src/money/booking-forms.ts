import * as z from 'zod';
import { formatTypedCents, percentOf } from '../amounts';
import { formatTypedDay } from '../dates';
import { stored, typed } from '../fields';
import type { Language } from '../language';
import type { Expense, Income } from '../records';
import type { Booking } from './booking';

export const VAT_RATES = ['21', '9', '0'] as const;
const VAT_PCT = { '21': 21, '9': 9, '0': 0 } as const;

/** Childcare is exempt from VAT, so she reclaims none and it is part of the cost. */
export function withVatCents(amountCents: number, vatPct: number): number {
  return percentOf(amountCents, 100 + vatPct);
}

const bookingFields = {
  date: typed.day,
  amount: typed.cents(),
  categoryId: stored.id,
  counterparty: typed.optional(typed.text()),
  description: typed.text(),
};

export const incomeForm = z
  .object({ ...bookingFields, received: z.boolean() })
  .transform(({ amount, received, ...fields }) => ({
    ...fields,
    amountCents: amount,
    expected: received ? undefined : true,
  }));
export type IncomeFormValues = z.input<typeof incomeForm>;

export const expenseForm = z
  .object({
    ...bookingFields,
    vatIncluded: z.boolean(),
    vatPct: z.enum(VAT_RATES),
    businessSharePct: typed.wholePct,
  })
  .transform(({ amount, vatIncluded, vatPct, ...fields }, context) => {
    const withoutVat = vatIncluded ? undefined : { amountCents: amount, vatPct: VAT_PCT[vatPct] };
    const amountCents = withVatCents(amount, withoutVat?.vatPct ?? 0);
    if (amountCents > stored.MAX_AMOUNT_CENTS) {
      context.addIssue({ code: 'custom', path: ['amount'], message: 'amount-too-large' });
    }
    return { ...fields, amountCents, withoutVat };
  });
export type ExpenseFormValues = z.input<typeof expenseForm>;

function bookingValues(
  booking: Partial<Booking>,
  language: Language,
): Record<keyof typeof bookingFields, string> {
  return {
    date: formatTypedDay(booking.date),
    amount: formatTypedCents(booking.amountCents, language),
    categoryId: booking.categoryId ?? '',
    counterparty: booking.counterparty ?? '',
    description: booking.description ?? '',
  };
}

export function incomeFormValues(income: Partial<Income>, language: Language): IncomeFormValues {
  return { ...bookingValues(income, language), received: !income.expected };
}

export function expenseFormValues(expense: Partial<Expense>, language: Language): ExpenseFormValues {
  const { withoutVat, amountCents, businessSharePct = 100 } = expense;
  return {
    ...bookingValues({ ...expense, amountCents: withoutVat?.amountCents ?? amountCents }, language),
    vatIncluded: !withoutVat,
    vatPct: `${withoutVat?.vatPct ?? 21}`,
    businessSharePct: String(businessSharePct),
  };
}
