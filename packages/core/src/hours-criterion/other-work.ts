import * as z from 'zod';
import { typed } from '../fields';
import { sortedBy } from '../lists';
import { type OtherWork, otherWork, type WorkActivity } from '../records';

const FIRST_GUESS_MINUTES: Record<WorkActivity, number> = {
  preparation: 30,
  cleaning: 30,
  shopping: 30,
  bookkeeping: 30,
  course: 120,
  intake: 60,
};

/** As long as it took her last time. */
export function usualMinutes(activity: WorkActivity, logged: readonly OtherWork[]): number {
  const same = logged.filter((work) => work.activity === activity);
  return sortedBy(same, ({ date }) => date).at(-1)?.minutes ?? FIRST_GUESS_MINUTES[activity];
}

export const otherWorkForm = z.object({
  date: typed.day,
  activity: otherWork.shape.activity,
  minutes: typed.number(2, z.number().int('duration-invalid')).pipe(otherWork.shape.minutes),
  note: typed.optional(typed.text()),
});
