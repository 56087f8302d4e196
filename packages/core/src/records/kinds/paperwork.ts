import * as z from 'zod';
import { stored } from '../../fields';
import { defineKind } from './define-kind';

const exportJob = defineKind('exportJob', {
  year: stored.year,
  createdAt: stored.instant,
  files: z.array(stored.line).max(20),
  /** `shared` means that the files were handed to another app, not that they arrived. */
  state: z.enum(['building', 'ready', 'shared', 'failed']),
});
export type ExportJob = z.infer<typeof exportJob>;

const billLine = z.object({
  type: z.enum(['fixed-hours', 'care', 'paid-absence', 'surcharge']),
  /** Absent on a surcharge. */
  hours: z.object({ minutes: z.int().min(0), rateCents: stored.hourlyRateCents }).optional(),
  amountCents: stored.cents,
});
export type BillLine = z.infer<typeof billLine>;

/** Holds all that it prints, so that it reads the same after her address or the hours have changed. */
const invoice = defineKind('invoice', {
  issuedOn: stored.day,
  dueOn: stored.day,
  /** Counts from 1 in each year of issue. */
  sequence: z.int().min(1),
  childId: stored.id,
  childName: stored.requiredLine,
  month: stored.month,
  from: z.object({
    name: stored.requiredLine,
    address: stored.note,
    iban: stored.line,
    chamberOfCommerceNumber: stored.line.optional(),
  }),
  to: z.object({ name: stored.requiredLine, address: stored.note }),
  lines: z.array(billLine).min(1).max(100),
  /** The earlier invoice for this child and month, which this one cancels. */
  replacesId: stored.id.optional(),
});
export type Invoice = z.infer<typeof invoice>;

export const paperworkKinds = { exportJob, invoice };
