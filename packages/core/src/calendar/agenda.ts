import { type Day, type DayRange, daysBetween, daysIn, isWithin, yearOf } from '../dates';
import { type PublicHoliday, publicHolidays } from '../holidays';
import type { TimeSpan } from '../hours';
import { groupBy, sortedBy } from '../lists';
import type { CalendarEvent } from '../records';
import { type PlanBooks, type PlannedCare, plannedCare } from '../schedules';
import { type TaxDeadline, taxDeadlines } from './tax-deadlines';

/** One line in a day's list. Only an event is a record of hers; the rest is worked out. */
export type AgendaItem = {
  readonly key: string;
  readonly date: Day;
  readonly times?: TimeSpan | undefined;
  /** Set on what can be booked as hours. */
  readonly care?: PlannedCare | undefined;
} & (
  | { readonly source: 'event'; readonly event: CalendarEvent }
  | { readonly source: 'schedule'; readonly care: PlannedCare }
  | { readonly source: 'public-holiday'; readonly holiday: PublicHoliday }
  | { readonly source: 'tax-deadline'; readonly deadline: TaxDeadline }
);

const UPCOMING_COUNT = 3;

function eventItem(event: CalendarEvent, date: Day, itsCare: readonly PlannedCare[] = []): AgendaItem {
  const key = date === event.date ? event.id : `${event.id} day ${daysBetween(event.date, date)}`;
  return {
    source: 'event',
    key,
    date,
    times: event.times,
    event,
    care: itsCare.find((care) => care.date === date),
  };
}

function fixedItems(year: number): AgendaItem[] {
  return [
    ...publicHolidays(year).map((holiday): AgendaItem => {
      return { source: 'public-holiday', key: `${holiday.code} ${year}`, date: holiday.date, holiday };
    }),
    ...taxDeadlines(year).map((deadline): AgendaItem => {
      return { source: 'tax-deadline', key: `${deadline.code} ${year}`, date: deadline.date, deadline };
    }),
  ];
}

/** By day; within a day, all-day items come first. The key makes the order the same on every device. */
function inOrder(items: readonly AgendaItem[]): AgendaItem[] {
  return sortedBy(items, ({ date, times, key }) => `${date} ${times?.start ?? '--:--'} ${key}`);
}

/** Each day's items, for a range within the year of the books. A day without any is absent. */
export function agendaByDay(books: PlanBooks, range: DayRange): ReadonlyMap<Day, readonly AgendaItem[]> {
  const days = daysIn(range);
  const careByEvent = groupBy(plannedCare(books, range), ({ eventId }) => eventId);

  const events = books.calendarEvent.flatMap((event) =>
    days
      .filter((day) => day >= event.date && day <= event.endDate)
      .map((day) => eventItem(event, day, careByEvent.get(event.id))),
  );
  const scheduled = (careByEvent.get(undefined) ?? []).map((care): AgendaItem => {
    return { source: 'schedule', key: care.id, date: care.date, times: care, care };
  });
  const fixed = fixedItems(yearOf(range.from)).filter(({ date }) => isWithin(date, range));

  return groupBy(inOrder([...fixed, ...events, ...scheduled]), ({ date }) => date);
}

/** The next three items, one that is under way included. The weekly schedule would crowd out all else. */
export function upcomingItems(events: readonly CalendarEvent[], today: Day): AgendaItem[] {
  const year = yearOf(today);
  return inOrder([
    ...[year, year + 1].flatMap(fixedItems).filter(({ date }) => date >= today),
    ...events
      .filter(({ endDate }) => endDate >= today)
      .map((event) => eventItem(event, event.date < today ? today : event.date)),
  ]).slice(0, UPCOMING_COUNT);
}
