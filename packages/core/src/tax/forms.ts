import * as z from 'zod';
import { stored, typed } from '../fields';
import { RESERVE_ENTRY_TYPES } from '../records';

export const reserveEntryForm = z.object({
  type: z.enum(RESERVE_ENTRY_TYPES),
  amountCents: typed.cents(),
  movedOn: typed.day,
  note: typed.optional(typed.text()),
});

/** An empty field hands the forecast back to the app. */
export const expectedProfitForm = z.object({ profitCents: typed.optional(typed.cents(stored.signedCents)) });
