import * as z from 'zod';
import { typed } from '../fields';
import { timesOverlap } from '../hours';
import { type ScheduleSlot, scheduleSlot } from '../records';

function clash(one: ScheduleSlot, other: ScheduleSlot): boolean {
  const sameWeeks = one.weeks === other.weeks || one.weeks === 'every' || other.weeks === 'every';
  return one.weekday === other.weekday && sameWeeks && timesOverlap(one, other);
}

const slot = scheduleSlot
  .extend({ start: typed.time, end: typed.time })
  .refine(({ start, end }) => end > start, { path: ['end'], error: 'end-before-start' });

export const scheduleForm = z
  .object({ from: typed.day, slots: z.array(slot) })
  .superRefine(({ slots }, context) => {
    for (const [index, current] of slots.entries()) {
      if (slots.slice(0, index).some((earlier) => clash(earlier, current))) {
        context.addIssue({ code: 'custom', message: 'slot-overlap', path: ['slots', index, 'start'] });
      }
    }
  });
