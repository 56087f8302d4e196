import * as z from 'zod';
import { stored } from '../../fields';
import { billedLine } from './care';
import { defineKind } from './define-kind';

const MAX_ENTRIES_PER_MONTH = 500;
export const MAX_YEARS_OF_USE = 50;

const purpose = {
  categoryId: stored.id,
  description: stored.line,
  counterparty: stored.line.optional(),
};

/** What the bank said, kept apart from the booking so that the row is still recognised after she edits it. */
const bankRow = z.object({
  id: stored.id,
  date: stored.day,
  amountCents: stored.signedCents,
  /** The last digits of her own account, or empty. */
  account: stored.line,
  /** See `partyKey`. */
  party: stored.line,
  /** She booked every payment to this party, so the next import proposes the same. */
  always: z.boolean().optional(),
});
export type BankRowRef = z.infer<typeof bankRow>;

const booking = { date: stored.day, ...purpose, bankRow: bankRow.optional() };

const income = defineKind('income', {
  ...booking,
  amountCents: stored.positiveCents,
  /** True until the money has come in. It counts for the tax either way. */
  expected: z.boolean().optional(),
  /** Set on an income made from hours. The entries that it lists are locked. */
  fromHours: z
    .object({
      childId: stored.id,
      month: stored.month,
      entries: z.array(billedLine).max(MAX_ENTRIES_PER_MONTH),
    })
    .optional(),
});
export type Income = z.infer<typeof income>;

const expense = defineKind('expense', {
  ...booking,
  /** Always including VAT: childcare is exempt, so she reclaims none. */
  amountCents: stored.positiveCents,
  /** What she typed, when she gave the amount without VAT. */
  withoutVat: z.object({ amountCents: stored.positiveCents, vatPct: z.literal([21, 9, 0]) }).optional(),
  businessSharePct: stored.wholePct,
  /** Set on a lasting purchase, which is depreciated instead of deducted at once. */
  asset: z
    .object({
      yearsOfUse: z.int().min(1).max(MAX_YEARS_OF_USE),
      residualCents: stored.cents,
      /** These give no investment allowance. */
      isCarOrHome: z.boolean().optional(),
      disposal: z.object({ date: stored.day, proceedsCents: stored.cents }).optional(),
    })
    .optional(),
});
export type Expense = z.infer<typeof expense>;

/** A cost that comes back. Each time, she confirms it before it becomes an expense. */
export const recurringCost = defineKind('recurringCost', {
  ...purpose,
  amountCents: stored.positiveCents,
  businessSharePct: stored.wholePct,
  everyMonths: z.literal([1, 3, 12]),
  /** The later ones fall on this day of the month, or on the last day of a shorter month. */
  firstDate: stored.day,
  /** Up to this day, each was booked or skipped. */
  handledThrough: stored.day,
});
export type RecurringCost = z.infer<typeof recurringCost>;

/** One of her own, or her changes to the system category with the same id. */
export const category = defineKind('category', {
  /** Absent on a system category, whose name follows her language. */
  name: stored.requiredLine.optional(),
  side: z.enum(['income', 'expense']),
  deductibility: z.enum(['full', 'limited', 'none']),
  archived: z.boolean(),
});
export type CategoryRecord = z.infer<typeof category>;

export const trip = defineKind('trip', {
  date: stored.day,
  from: stored.requiredLine,
  to: stored.requiredLine,
  purpose: stored.line,
  km: z.number().min(0.1, 'km-out-of-range').max(2000, 'km-out-of-range'),
  returnTrip: z.boolean(),
  totalKm: z.number().min(0.1).max(4000),
  rateCents: stored.mileageRateCents,
  deductibleCents: stored.cents,
});
export type Trip = z.infer<typeof trip>;

export const moneyKinds = { income, expense, recurringCost, category, trip };
