import * as z from 'zod';
import { type DayRange, epochMsOf, type Time } from '../dates';
import { typed } from '../fields';
import { type PlanBooks, plannedCare } from './planned-care';

export const reminderForm = z.discriminatedUnion('enabled', [
  z.object({ enabled: z.literal(false) }),
  z.object({ enabled: z.literal(true), time: typed.time }),
]);
export type ReminderForm = z.infer<typeof reminderForm>;

/** That time on each day with planned care that is not booked yet. */
export function reminderMomentsMs(books: PlanBooks, range: DayRange, time: Time): number[] {
  const days = new Set(plannedCare(books, range).flatMap(({ date, entry }) => (entry ? [] : [date])));
  return [...days].map((day) => epochMsOf(day, time));
}
