import * as z from 'zod';
import { stored } from '../../fields';
import { defineKind } from './define-kind';

export const child = defineKind('child', {
  name: stored.requiredLine,
  birthDate: stored.day,
  parentName: stored.line.optional(),
  placementNo: stored.line.optional(),
  /** The bureau that pays for this child; absent when she bills the parents herself. */
  bureau: stored.line.optional(),
  rateCents: stored.hourlyRateCents,
  startDate: stored.day,
  endDate: stored.day.optional(),
  archived: z.boolean(),
});
export type Child = z.infer<typeof child>;

export const hourEntry = defineKind('hourEntry', {
  childId: stored.id,
  date: stored.day,
  start: stored.time,
  end: stored.time,
  minutes: z
    .int()
    .min(1, 'end-before-start')
    .max(24 * 60),
  rateCents: stored.hourlyRateCents,
  amountCents: stored.cents,
  note: stored.note.optional(),
});
export type HourEntry = z.infer<typeof hourEntry>;

export const careKinds = { child, hourEntry };
