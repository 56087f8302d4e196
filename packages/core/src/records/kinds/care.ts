import * as z from 'zod';
import { stored } from '../../fields';
import { defineKind } from './define-kind';

export const MAX_ENTRY_MINUTES = 24 * 60;
export const MAX_FIXED_MONTHLY_MINUTES = 31 * MAX_ENTRY_MINUTES;
const MAX_PERIODS = 200;
export const MAX_SLOTS_PER_DAY = 4;

const rateChange = z.object({ from: stored.day, rateCents: stored.hourlyRateCents });
export type RateChange = z.infer<typeof rateChange>;

export const scheduleSlot = z.object({
  /** Monday is 1. */
  weekday: z.int().min(1).max(7),
  /** By ISO week number. */
  weeks: z.enum(['every', 'odd', 'even']),
  start: stored.time,
  end: stored.time,
});
export type ScheduleSlot = z.infer<typeof scheduleSlot>;

const schedule = z.object({ from: stored.day, slots: z.array(scheduleSlot).max(7 * MAX_SLOTS_PER_DAY) });
export type Schedule = z.infer<typeof schedule>;

const contract = z.object({
  /** The first day of a month. */
  from: stored.day,
  /** Absent when the actual hours are paid. */
  fixedMonthlyMinutes: z.int().min(1).max(MAX_FIXED_MONTHLY_MINUTES).optional(),
  paysSickDays: z.boolean(),
  /** The child's holidays and other days off. */
  paysDaysOff: z.boolean(),
  paysOwnHolidays: z.boolean(),
  /** On top of the rate, for care outside her opening hours. */
  surcharge: z
    .object({
      centsPerHour: stored.hourlyRateCents,
      opensAt: stored.time,
      closesAt: stored.time,
      allWeekend: z.boolean(),
    })
    .optional(),
});
export type Contract = z.infer<typeof contract>;

/** Rate changes, schedules and contracts each hold from their `from` until the next one in the list. */
export const child = defineKind('child', {
  name: stored.requiredLine,
  birthDate: stored.day,
  parentName: stored.line.optional(),
  placementNo: stored.line.optional(),
  /** The bureau that pays for this child; absent when she bills the parents herself. */
  bureau: stored.line.optional(),
  /** The rate before the first rate change. */
  rateCents: stored.hourlyRateCents,
  rateChanges: z.array(rateChange).max(MAX_PERIODS).optional(),
  schedules: z.array(schedule).max(MAX_PERIODS).optional(),
  contracts: z.array(contract).max(MAX_PERIODS).optional(),
  startDate: stored.day,
  endDate: stored.day.optional(),
  archived: z.boolean(),
});
export type Child = z.infer<typeof child>;

export const ABSENCES = ['sick', 'absent', 'own-holiday'] as const;
export type Absence = (typeof ABSENCES)[number];

const hourEntry = defineKind('hourEntry', {
  childId: stored.id,
  date: stored.day,
  start: stored.time,
  end: stored.time,
  minutes: z.int().min(1, 'end-before-start').max(MAX_ENTRY_MINUTES, 'entry-too-long'),
  rateCents: stored.hourlyRateCents,
  /** What it adds to the bill: nothing for an unpaid absence, and only the surcharge under fixed hours. */
  amountCents: stored.cents,
  /** The part of the amount that is for care outside her opening hours. */
  surchargeCents: stored.cents.optional(),
  /** Set when the care did not take place. Such hours may be paid, but she did not work them. */
  absence: z.enum(ABSENCES).optional(),
  note: stored.note.optional(),
});
export type HourEntry = z.infer<typeof hourEntry>;

/** What an entry leaves behind in a year when she moves it to another, where it gets a new id. */
const movedEntry = defineKind('movedEntry', { entryId: stored.id, date: stored.day });
export type MovedEntry = z.infer<typeof movedEntry>;

/** An entry, or a month's fixed hours, as an income lists it. */
export const billedLine = z.object({
  id: stored.id,
  amountCents: stored.cents,
  /** As it was booked, since another device may have changed or deleted the entry meanwhile. */
  span: hourEntry.pick({ date: true, start: true, end: true }).optional(),
});
export type BilledLine = z.infer<typeof billedLine>;

export const WORK_ACTIVITIES = [
  'preparation',
  'cleaning',
  'shopping',
  'bookkeeping',
  'course',
  'intake',
] as const;
export type WorkActivity = (typeof WORK_ACTIVITIES)[number];

/** Work without children present, which counts for the hours criterion. */
export const otherWork = defineKind('otherWork', {
  date: stored.day,
  activity: z.enum(WORK_ACTIVITIES),
  minutes: z.int().min(1, 'duration-invalid').max(MAX_ENTRY_MINUTES, 'duration-invalid'),
  note: stored.line.optional(),
});
export type OtherWork = z.infer<typeof otherWork>;

/** One of her own children, who count for the group limits. */
const ownChild = defineKind('ownChild', { birthDate: stored.day });

export const careKinds = { child, hourEntry, movedEntry, otherWork, ownChild };
