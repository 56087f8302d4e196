import { type Day, type DayRange, daysIn, isWithin, type Time, yearOf } from '../dates';
import { type PublicHoliday, publicHolidays } from '../holidays';
import type { CalendarEvent } from '../records';
import { type TaxDeadline, taxDeadlines } from './tax-deadlines';

export interface Times {
  readonly start: Time;
  readonly end: Time;
}

interface PlannedCare extends Times {
  readonly childId: string;
  readonly date: Day;
}

/** One line in a day's list. Only an event is a record of hers; the rest is worked out. */
export type AgendaItem = { readonly key: string; readonly date: Day; readonly times?: Times | undefined } & (
  | { readonly source: 'event'; readonly event: CalendarEvent }
  | { readonly source: 'schedule'; readonly childId: string }
  | { readonly source: 'public-holiday'; readonly holiday: PublicHoliday }
  | { readonly source: 'tax-deadline'; readonly deadline: TaxDeadline }
);

const UPCOMING_COUNT = 3;

/** The part of a timed event that falls on one of its days. */
export function timesOn({ date, endDate, times }: CalendarEvent, day: Day): Times | undefined {
  if (!times) return undefined;
  return { start: day === date ? times.start : '00:00', end: day === endDate ? times.end : '24:00' };
}

function eventItem(event: CalendarEvent, date: Day): AgendaItem {
  return { source: 'event', key: `${event.id} ${date}`, date, times: timesOn(event, date), event };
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
function inOrder(items: AgendaItem[]): AgendaItem[] {
  const placeOf = ({ date, times, key }: AgendaItem): string => `${date} ${times?.start ?? '--:--'} ${key}`;
  return items.sort((a, b) => (placeOf(a) < placeOf(b) ? -1 : 1));
}

export function overlaps({ date, endDate }: CalendarEvent, { from, to }: DayRange): boolean {
  return date <= to && endDate >= from;
}

function eventItems(events: readonly CalendarEvent[], range: DayRange): AgendaItem[] {
  const days = daysIn(range);
  return events
    .filter((event) => overlaps(event, range))
    .flatMap((event) =>
      days.filter((day) => day >= event.date && day <= event.endDate).map((day) => eventItem(event, day)),
    );
}

/** Each day's items, for a range of at most a year. A day without any is absent. */
export function agendaByDay(
  range: DayRange,
  events: readonly CalendarEvent[],
  plannedCare: readonly PlannedCare[],
): ReadonlyMap<Day, readonly AgendaItem[]> {
  const items = [
    ...[...new Set([yearOf(range.from), yearOf(range.to)])].flatMap(fixedItems),
    ...eventItems(events, range),
    ...plannedCare.map(({ childId, date, start, end }): AgendaItem => {
      return { source: 'schedule', key: `${childId} ${date} ${start}`, date, times: { start, end }, childId };
    }),
  ].filter(({ date }) => isWithin(date, range));

  const byDay = new Map<Day, AgendaItem[]>();
  for (const item of inOrder(items)) {
    const earlier = byDay.get(item.date);
    if (earlier) earlier.push(item);
    else byDay.set(item.date, [item]);
  }
  return byDay;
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
