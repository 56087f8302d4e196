import { areSiblings, findChild } from '../children';
import {
  addDays,
  clampDay,
  type Day,
  type DayRange,
  daysIn,
  isWithin,
  type Time,
  weekRange,
  yearOf,
} from '../dates';
import { childDayKey, type EntryDraft, isPaidByTheHour, isWorked, timesOverlap } from '../hours';
import { groupBy, sortedBy } from '../lists';
import { type Books, type Child, type HourEntry, isYearClosed } from '../records';
import { findGroupExcess, type GroupExcess } from './group-limits';
import { careIn, type PlanBooks, type PlannedCare, type Slot, unsettledSlots } from './planned-care';

/** How far the dashboard looks back for care that she never confirmed. The week view shows any week. */
const WEEKS_TO_LOOK_BACK = 8;

export type CareDayBooks = PlanBooks & Pick<Books, 'ownChild' | 'yearClosing'>;

export interface CareDay {
  readonly date: Day;
  /** By time. */
  readonly entries: readonly HourEntry[];
  /** Planned and not yet booked. Of what a holiday clears, only the paid part is here. */
  readonly open: readonly PlannedCare[];
  readonly excess: GroupExcess | undefined;
}

type OpenBooks = PlanBooks & Pick<Books, 'yearClosing'>;

function openSlots(books: OpenBooks, range: DayRange): Slot[] {
  return unsettledSlots(books, range).filter(({ childId, date, absence }) => {
    const child = findChild(books.child, childId);
    if (!child || isYearClosed(books.yearClosing, yearOf(date))) return false;
    return !absence || isPaidByTheHour(child, date, absence);
  });
}

/** The planned care that waits for her word. Nothing waits in a closed year. */
export function openCare(books: OpenBooks, range: DayRange): PlannedCare[] {
  return openSlots(books, range).map((slot) => careIn(slot, books));
}

export function careDays(books: CareDayBooks, range: DayRange): CareDay[] {
  const inRange = books.hourEntry.filter(({ date }) => isWithin(date, range));
  const entriesByDay = groupBy(
    sortedBy(inRange, (it) => it.start + childDayKey(it)),
    ({ date }) => date,
  );
  const openByDay = groupBy(openCare(books, range), ({ date }) => date);
  return daysIn(range).map((date) => {
    const entries = entriesByDay.get(date) ?? [];
    const open = openByDay.get(date) ?? [];
    const present = [...entries, ...open].filter(isWorked);
    return { date, entries, open, excess: findGroupExcess(date, present, books) };
  });
}

export function lookBackRange(today: Day): DayRange {
  return { from: addDays(weekRange(today).from, -7 * WEEKS_TO_LOOK_BACK), to: addDays(today, -1) };
}

/** From Monday to Sunday, or to yesterday. */
export interface MissedWeek extends DayRange {
  readonly openCount: number;
}

/** Oldest first. The present week is among them if an earlier day of it is open. */
export function missedWeeks(books: OpenBooks, today: Day): MissedWeek[] {
  const range = lookBackRange(today);
  const byMonday = groupBy(openSlots(books, range), ({ date }) => weekRange(date).from);
  return Array.from(byMonday, ([from, { length }]) => ({
    from,
    to: clampDay(weekRange(from).to, range),
    openCount: length,
  }));
}

export const QUICK_MARKS = ['arrived', 'picked-up', 'sick', 'absent'] as const;
export type QuickMark = (typeof QUICK_MARKS)[number];

/** Today's care, planned or booked, after her mark; undefined where the mark makes no sense at that time. */
export function markCare(care: EntryDraft, mark: QuickMark, now: Time): EntryDraft | undefined {
  switch (mark) {
    case 'arrived':
      return now < care.end ? { ...care, start: now, absence: undefined } : undefined;
    case 'picked-up':
      return now > care.start && !care.absence ? { ...care, end: now } : undefined;
    default:
      return care.absence === mark ? undefined : { ...care, absence: mark };
  }
}

/** The care of brothers and sisters who are there at the same time. */
export function siblingCare(
  care: EntryDraft,
  sameDay: readonly EntryDraft[],
  children: readonly Child[],
): EntryDraft[] {
  const child = findChild(children, care.childId);
  const siblingIds = new Set(
    children.flatMap((other) => (child && areSiblings(child, other) ? [other.id] : [])),
  );
  return sameDay.filter(
    (other) => siblingIds.has(other.childId) && isWorked(other) && timesOverlap(other, care),
  );
}
