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
export type Slot = Omit<PlannedCare, 'id' | 'entry'>;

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
function careOn(
  children: readonly Child[],
  calendar: readonly CalendarEvent[],
  date: Day,
  isPublicHoliday: boolean,
): readonly Slot[] {
  const events = calendar.filter((event) => event.date <= date && date <= event.endDate);
  const fromEvents = events.flatMap((event) => careOfEvent(event, date));
  const byChild = groupBy(
    events.filter(({ type }) => type === 'care' || type === 'holiday'),
    ({ childId }) => childId,
  );
  const scheduled = scheduledCareOn(children, date).flatMap((care): Slot[] => {
    const itsEvents = byChild.get(care.childId) ?? [];
    if (itsEvents.flatMap((event) => careOfEvent(event, date)).some((other) => timesOverlap(other, care)))
      return [];
    if (isPublicHoliday || isHolidayDuring(care, byChild.get(undefined)))
      return [{ ...care, absence: 'own-holiday' }];
    return [isHolidayDuring(care, itsEvents) ? { ...care, absence: 'absent' } : care];
  });
  return sortedBy([...fromEvents, ...scheduled], ({ start, childId }) => `${start} ${childId}`);
}

/** Booking hours does not change what was planned. */
const knownCareOn = weakMapMemoize(careOn, { maxSize: 400 });

function publicDaysOff({ from, to }: DayRange): Set<Day> {
  const years = Array.from({ length: yearOf(to) - yearOf(from) + 1 }, (_, index) => yearOf(from) + index);
  return new Set(years.flatMap((year) => publicHolidays(year)).flatMap((it) => (it.dayOff ? [it.date] : [])));
}

/** All that schedules and care events plan, by date and time, including what a holiday clears. */
function slotsIn(books: PlanBooks, range: DayRange): Slot[] {
  const daysOff = publicDaysOff(range);
  return daysIn(range).flatMap((date) =>
    knownCareOn(books.child, books.calendarEvent, date, daysOff.has(date)),
  );
}

const byId = weakMapMemoize(
  (entries: readonly HourEntry[]): ReadonlyMap<string, HourEntry> =>
    new Map(entries.map((entry) => [entry.id, entry])),
);

export function careIn(slot: Slot, books: PlanBooks): PlannedCare {
  const id = slot.eventId ? derivedId('care-event', slot.eventId, slot.date) : careEntryId(slot);
  return { ...slot, id: idForCare({ ...slot, id }, byId(books.hourEntry)) };
}

/** The child's entries of that day, for slots within the range. */
function sameDayEntries(books: PlanBooks, range: DayRange): (slot: Slot) => readonly HourEntry[] {
  const byChildDay = groupBy(
    books.hourEntry.filter(({ date }) => isWithin(date, range)),
    childDayKey,
  );
  return (slot) => byChildDay.get(childDayKey(slot)) ?? [];
}

/** The planned care that no entry settles yet, including what a holiday clears. */
export function unsettledSlots(books: PlanBooks, range: DayRange): Slot[] {
  const entriesBeside = sameDayEntries(books, range);
  return slotsIn(books, range).filter((slot) => {
    const entries = entriesBeside(slot);
    if (entries.some((entry) => timesOverlap(entry, slot))) return false;
    // She may have moved its entry to other hours of the day.
    return entries.length === 0 || !byId(books.hourEntry).has(careIn(slot, books).id);
  });
}

/** The care that is expected to take place. */
export function plannedCare(books: PlanBooks, range: DayRange): PlannedCare[] {
  const entriesBeside = sameDayEntries(books, range);
  return slotsIn(books, range)
    .filter(({ absence }) => absence === undefined)
    .map((slot) => {
      const care = careIn(slot, books);
      const entry =
        byId(books.hourEntry).get(care.id) ?? entriesBeside(slot).find((it) => timesOverlap(it, slot));
      return entry ? { ...care, entry } : care;
    });
}
