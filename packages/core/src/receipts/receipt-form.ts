import * as z from 'zod';
import { formatTypedCents } from '../amounts';
import { OTHER_CATEGORY_ID } from '../categories';
import { formatTypedDay } from '../dates';
import { stored, typed } from '../fields';
import type { Language } from '../language';
import type { Booking } from '../money';
import { derivedId, type Expense, type Receipt } from '../records';
import { linkReceipt, unlinkReceipt } from './links';
import type { Proposal } from './proposal';

export const receiptForm = z.object({
  date: typed.day,
  amount: typed.optional(typed.cents()),
  shop: typed.optional(typed.text()),
  categoryId: stored.id,
});
export type ReceiptFormValues = z.input<typeof receiptForm>;
export type ReceiptDetails = z.output<typeof receiptForm>;

/** What saving does: book a cost, only keep the receipt, or link it to a booking that exists. */
export type ReceiptTarget = 'new-expense' | 'nothing' | Booking;

export function receiptFormValues(receipt: Receipt, language: Language): ReceiptFormValues {
  return {
    date: formatTypedDay(receipt.date),
    amount: formatTypedCents(receipt.amountCents, language),
    shop: receipt.shop ?? '',
    categoryId: OTHER_CATEGORY_ID.expense,
  };
}

/** What a proposal adds to the form: nothing that she has typed, now or earlier. */
export function proposedValues(
  { date, totalCents, shop }: Proposal,
  form: { readonly receipt: Receipt; readonly values: ReceiptFormValues; readonly language: Language },
): Partial<ReceiptFormValues> {
  const { receipt, values, language } = form;
  const isDateOpen = receipt.undated && values.date === formatTypedDay(receipt.date);
  return {
    ...(date && isDateOpen && { date: formatTypedDay(date) }),
    ...(totalCents && !values.amount && { amount: formatTypedCents(totalCents, language) }),
    ...(shop && !values.shop && { shop }),
  };
}

export function withDetails(receipt: Receipt, { date, amount, shop }: ReceiptDetails): Receipt {
  const undated = (receipt.undated && date === receipt.date) || undefined;
  return { ...unlinkReceipt(receipt), date, undated, amountCents: amount, shop };
}

/**
 * The expense and its linked receipt. Two devices that book the same receipt arrive at the same id, and so at
 * one expense. An id is skipped while an expense that she unlinked from this receipt still has it.
 */
export async function bookReceipt(
  receipt: Receipt,
  cost: Pick<Expense, 'amountCents' | 'categoryId' | 'businessSharePct'>,
  isTaken: (id: string) => Promise<boolean>,
): Promise<[Expense, Receipt]> {
  let id = derivedId('expense-of', receipt.id);
  while (await isTaken(id)) id = derivedId('expense-of', id);
  const expense: Expense = {
    id,
    kind: 'expense',
    date: receipt.date,
    counterparty: receipt.shop,
    description: '',
    ...cost,
  };
  return [expense, linkReceipt(receipt, expense)];
}
