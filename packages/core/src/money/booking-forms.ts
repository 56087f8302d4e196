import * as z from 'zod';
import { formatTypedCents, percentOf } from '../amounts';
import { formatTypedDay } from '../dates';
import { stored, typed } from '../fields';
import type { Language } from '../language';
import { type Expense, type Income, type RecurringCost, recurringCost } from '../records';
import type { Booking } from './booking';
import { repeatExpense } from './recurring-costs';

export const VAT_RATES = ['21', '9', '0'] as const;
const VAT_PCT = { '21': 21, '9': 9, '0': 0 } as const;

/** Childcare is exempt from VAT, so she reclaims none and it is part of the cost. */
function withVatCents(amountCents: number, vatPct: number): number {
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
  .object({ ...bookingFields, received: z.boolean(), paysForHours: z.boolean() })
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
    lasting: z.boolean(),
    /** 0 for a cost that does not come back. */
    everyMonths: z.literal([0, 1, 3, 12]),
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

/** What it comes to as typed so far, with any VAT; undefined while the amount cannot be read. */
export function typedAmountCents(values: IncomeFormValues | ExpenseFormValues): number | undefined {
  const cents = bookingFields.amount.safeParse(values.amount).data;
  return cents && withVatCents(cents, 'vatPct' in values && !values.vatIncluded ? VAT_PCT[values.vatPct] : 0);
}

/** Five years is the fastest that the law allows. */
export const USUAL_ASSET = { yearsOfUse: 5, residualCents: 0 };

/** The expense, and the series that it starts. What the form does not show is kept from `before`. */
export function expenseRecords(
  before: Pick<Expense, 'id'> & Partial<Expense>,
  { lasting, everyMonths, ...fields }: z.output<typeof expenseForm>,
): [Expense, ...RecurringCost[]] {
  const asset = lasting ? (before.asset ?? USUAL_ASSET) : undefined;
  const expense: Expense = { ...before, ...fields, kind: 'expense', asset };
  return everyMonths === 0 ? [expense] : [expense, repeatExpense(expense, everyMonths)];
}

export const recurringCostForm = z
  .object({
    ...bookingFields,
    businessSharePct: typed.wholePct,
    everyMonths: recurringCost.shape.everyMonths,
  })
  .omit({ date: true })
  .transform(({ amount, ...fields }) => ({ ...fields, amountCents: amount }));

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
  return { ...bookingValues(income, language), received: !income.expected, paysForHours: true };
}

export function expenseFormValues(expense: Partial<Expense>, language: Language): ExpenseFormValues {
  const { withoutVat, amountCents, businessSharePct = 100 } = expense;
  return {
    ...bookingValues({ ...expense, amountCents: withoutVat?.amountCents ?? amountCents }, language),
    vatIncluded: !withoutVat,
    vatPct: `${withoutVat?.vatPct ?? 21}`,
    businessSharePct: String(businessSharePct),
    lasting: expense.asset !== undefined,
    everyMonths: 0,
  };
}
