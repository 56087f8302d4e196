import * as z from 'zod';
import { stored } from '../../fields';
import { defineKind } from './define-kind';

export const EVENT_TYPES = ['care', 'appointment', 'deadline', 'holiday'] as const;
export type EventType = (typeof EVENT_TYPES)[number];

export const calendarEvent = defineKind('calendarEvent', {
  type: z.enum(EVENT_TYPES),
  /** May be empty: the event then goes by its type and its child. */
  title: stored.line,
  date: stored.day,
  endDate: stored.day,
  /** They hold on each of its days. Absent on an all-day event. */
  times: z.object({ start: stored.time, end: stored.time }).optional(),
  /** On a holiday: whose it is. Without a child it is her own. */
  childId: stored.id.optional(),
});
export type CalendarEvent = z.infer<typeof calendarEvent>;
