import type { CalendarEvent, Child } from '../../records';

/** Comes on Tuesdays. */
export const noor: Child = {
  id: 'noor',
  kind: 'child',
  name: 'Noor',
  birthDate: '2024-05-01',
  rateCents: 750,
  startDate: '2025-01-01',
  schedules: [{ from: '2025-01-01', slots: [{ weekday: 2, weeks: 'every', start: '08:00', end: '17:00' }] }],
  archived: false,
};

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
