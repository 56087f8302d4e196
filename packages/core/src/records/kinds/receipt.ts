import * as z from 'zod';
import { stored } from '../../fields';
import { defineKind } from './define-kind';

export const MAX_RECEIPT_BYTES = 15 * 1024 * 1024;

/** The file itself, and how its upload stands, belong to the device. */
export const receipt = defineKind('receipt', {
  date: stored.day,
  /** True while `date` is only the day on which she added it. */
  undated: z.boolean().optional(),
  mimeType: z.enum(['image/jpeg', 'image/png', 'application/pdf']),
  sizeBytes: z.int().min(1).max(MAX_RECEIPT_BYTES),
  amountCents: stored.positiveCents.optional(),
  shop: stored.line.optional(),
  /** An expense or an income. Stored on this side only; a link to a deleted record counts as none. */
  linkedId: stored.id.optional(),
});
export type Receipt = z.infer<typeof receipt>;
