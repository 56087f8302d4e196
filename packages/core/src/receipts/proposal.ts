import * as z from 'zod';
import { stored } from '../fields';

/** What a receipt seems to say; null for what cannot be read. */
export const proposal = z.object({
  date: stored.day.nullable(),
  totalCents: stored.positiveCents.nullable(),
  shop: stored.line.nullable(),
});
export type Proposal = z.infer<typeof proposal>;
