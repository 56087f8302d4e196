import * as z from 'zod';
import { stored } from '../../fields';
import { defineKind } from './define-kind';

export const calendarEvent = defineKind('calendarEvent', {
  type: z.enum(['care', 'appointment', 'deadline', 'holiday']),
  title: stored.line,
  date: stored.day,
  endDate: stored.day,
  /** Absent on an all-day event. */
  times: z.object({ start: stored.time, end: stored.time }).optional(),
  /** On a holiday: whose it is. Without a child it is her own. */
  childId: stored.id.optional(),
});
export type CalendarEvent = z.infer<typeof calendarEvent>;
