import { aChild, aSchedule } from '../../hours/testing/care-records';
import type { CalendarEvent } from '../../records';

/** Comes on Tuesdays. */
export const noor = aChild({ id: 'noor', name: 'Noor', schedules: [aSchedule('2025-01-01', [2])] });

export function eventOn(date: string, fields: Partial<CalendarEvent> = {}): CalendarEvent {
  return {
    id: date,
    kind: 'calendarEvent',
    type: 'appointment',
    title: 'GGD',
    date,
    endDate: date,
    ...fields,
  };
}
