import { weakMapMemoize } from 'reselect';
import { inForceOn, isInCareOn } from '../children';
import { type Day, type DayRange, daysIn, isWithin, weekdayOf, weekNumberOf, yearOf } from '../dates';
import { publicHolidays } from '../holidays';
import { type CareSpan, careEntryId, childDayKey, idForCare, timesOverlap } from '../hours';
import { groupBy, sortedBy } from '../lists';
import {
  type Absence,
  type Books,
  type CalendarEvent,
  type Child,
  derivedId,
  type HourEntry,
} from '../records';

export type PlanBooks = Pick<Books, 'child' | 'hourEntry' | 'calendarEvent'>;

/** Also a draft for `makeEntries`: its id is that of the entry it becomes, so it is booked only once. */
export interface PlannedCare extends CareSpan {
  readonly id: string;
  /** Set when it comes from a care event instead of the child's schedule. */
  readonly eventId?: string;
  /** Set when a holiday clears it. */
  readonly absence?: Absence;
  /** The entry that settles it, once there is one. */
  readonly entry?: HourEntry;
}

/** An id is a hash, which is worked out last and only for the care that is asked for. */
type Slot = Omit<PlannedCare, 'id' | 'entry'>;

function scheduledCareOn(children: readonly Child[], date: Day): Slot[] {
  const weekday = weekdayOf(date);
  const otherWeeks = weekNumberOf(date) % 2 === 0 ? 'odd' : 'even';
  return children
    .filter((child) => isInCareOn(child, date))
    .flatMap(({ id: childId, schedules }) =>
      (inForceOn(schedules, date)?.slots ?? [])
        .filter((slot) => slot.weekday === weekday && slot.weeks !== otherWeeks)
        .map(({ start, end }) => ({ childId, date, start, end })),
    );
}

function careOfEvent({ id, type, childId, times }: CalendarEvent, date: Day): Slot[] {
  if (type !== 'care' || !childId || !times) return [];
  return [{ eventId: id, childId, date, ...times }];
}

function isHolidayDuring(care: Slot, events: readonly CalendarEvent[] = []): boolean {
  return events.some(({ type, times }) => type === 'holiday' && (!times || timesOverlap(times, care)));
}

/** A care event is more specific than a schedule or a holiday, so it goes before both. */
function careOn(date: Day, books: PlanBooks, isPublicHoliday: boolean): Slot[] {
  const events = books.calendarEvent.filter((event) => event.date <= date && date <= event.endDate);
  const fromEvents = events.flatMap((event) => careOfEvent(event, date));
  const byChild = groupBy(
    events.filter(({ type }) => type === 'care' || type === 'holiday'),
    ({ childId }) => childId,
  );
  const scheduled = scheduledCareOn(books.child, date).flatMap((care): Slot[] => {
    const itsEvents = byChild.get(care.childId) ?? [];
    if (itsEvents.flatMap((event) => careOfEvent(event, date)).some((other) => timesOverlap(other, care)))
      return [];
    if (isPublicHoliday || isHolidayDuring(care, byChild.get(undefined)))
      return [{ ...care, absence: 'own-holiday' }];
    return [isHolidayDuring(care, itsEvents) ? { ...care, absence: 'absent' } : care];
  });
  return sortedBy([...fromEvents, ...scheduled], ({ start, childId }) => `${start} ${childId}`);
}

function publicDaysOff({ from, to }: DayRange): Set<Day> {
  const years = Array.from({ length: yearOf(to) - yearOf(from) + 1 }, (_, index) => yearOf(from) + index);
  return new Set(years.flatMap((year) => publicHolidays(year)).flatMap((it) => (it.dayOff ? [it.date] : [])));
}

interface Planning {
  /** All that schedules and care events plan, by date and time, including what a holiday clears. */
  readonly slots: readonly Slot[];
  entryDuring(slot: Slot): HourEntry | undefined;
  careIn(slot: Slot): PlannedCare;
}

function planning(books: PlanBooks, range: DayRange): Planning {
  const daysOff = publicDaysOff(range);
  const entries = books.hourEntry.filter(({ date }) => isWithin(date, range));
  const entriesByChildDay = groupBy(entries, childDayKey);
  const entryDuring = (slot: Slot): HourEntry | undefined =>
    entriesByChildDay.get(childDayKey(slot))?.find((entry) => timesOverlap(entry, slot));

  return {
    slots: daysIn(range).flatMap((date) => careOn(date, books, daysOff.has(date))),
    entryDuring,
    careIn(slot): PlannedCare {
      const entriesById = byId(books.hourEntry);
      const firstId = slot.eventId ? derivedId('care-event', slot.eventId, slot.date) : careEntryId(slot);
      const id = idForCare({ ...slot, id: firstId }, entriesById);
      const entry = entriesById.get(id) ?? entryDuring(slot);
      return { ...slot, id, ...(entry && { entry }) };
    },
  };
}

const byId = weakMapMemoize(
  (entries: readonly HourEntry[]): ReadonlyMap<string, HourEntry> =>
    new Map(entries.map((entry) => [entry.id, entry])),
);

/** The care that no entry settles yet, including what a holiday clears. */
export function unsettledCare(books: PlanBooks, range: DayRange): PlannedCare[] {
  const { slots, entryDuring, careIn } = planning(books, range);
  return slots
    .filter((slot) => !entryDuring(slot))
    .map(careIn)
    .filter(({ entry }) => !entry);
}

/** The care that is expected to take place. */
export function plannedCare(books: PlanBooks, range: DayRange): PlannedCare[] {
  const { slots, careIn } = planning(books, range);
  return slots.filter(({ absence }) => absence === undefined).map(careIn);
}
