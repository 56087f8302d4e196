import { areSiblings, findChild } from '../children';
import { addDays, type Day, type DayRange, daysIn, isWithin, type Time, weekRange, yearOf } from '../dates';
import { childDayKey, type EntryDraft, isPaidByTheHour, isWorked, timesOverlap } from '../hours';
import { groupBy, sortedBy } from '../lists';
import { type Books, type Child, type HourEntry, isYearClosed } from '../records';
import { findGroupExcess, type GroupExcess } from './group-limits';
import { type PlanBooks, type PlannedCare, unsettledCare } from './planned-care';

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

function isOpen(care: PlannedCare, children: readonly Child[]): boolean {
  const child = findChild(children, care.childId);
  return child !== undefined && (!care.absence || isPaidByTheHour(child, care.date, care.absence));
}

/** The planned care that waits for her word. Nothing waits in a closed year. */
export function openCare(books: PlanBooks & Pick<Books, 'yearClosing'>, range: DayRange): PlannedCare[] {
  return unsettledCare(books, range).filter(
    (care) => isOpen(care, books.child) && !isYearClosed(books.yearClosing, yearOf(care.date)),
  );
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

export interface MissedWeek {
  readonly week: DayRange;
  readonly open: readonly PlannedCare[];
}

/** Oldest first. The present week is among them if an earlier day of it is open. */
export function missedWeeks(books: CareDayBooks, today: Day): MissedWeek[] {
  const weeks: { week: DayRange; open: PlannedCare[] }[] = [];
  for (const care of openCare(books, lookBackRange(today))) {
    const last = weeks.at(-1);
    if (last && care.date <= last.week.to) last.open.push(care);
    else weeks.push({ week: weekRange(care.date), open: [care] });
  }
  return weeks;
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
