import ICAL from 'ical.js';
import { type AgendaItem, itemTitle, type Naming } from '../calendar';
import { addDays, type Day, epochMsOf } from '../dates';
import { type CalendarEvent, derivedId } from '../records';

/** A property in jCal (RFC 7265): name, parameters, type and value. */
type Property = [string, object, string, string];

type Period = Pick<CalendarEvent, 'date' | 'endDate'> & Pick<AgendaItem, 'times'>;

function instant(name: string, epochMs: number): Property {
  return [name, {}, 'date-time', new Date(epochMs).toISOString().replace(/\.\d+Z$/, 'Z')];
}

const wholeDay = (name: string, day: Day): Property => [name, {}, 'date', day];

/** The format has no way to write a control character. */
const text = (name: string, value: string): Property => [name, {}, 'text', value.replace(/\p{Cc}+/gu, ' ')];

/** Times go out in UTC, which every calendar reads right. An all-day event ends on the day after its last. */
function periodProperties({ date, endDate, times }: Period): Property[] {
  return times
    ? [instant('dtstart', epochMsOf(date, times.start)), instant('dtend', epochMsOf(endDate, times.end))]
    : [wholeDay('dtstart', date), wholeDay('dtend', addDays(endDate, 1))];
}

/**
 * The text of an .ics file. Ids stay the same from one export to the next, so that importing again updates
 * her calendar. Public holidays are left out, since every calendar has them already.
 */
export function toICalendar(items: readonly AgendaItem[], naming: Naming, nowMs: number): string {
  const events = new Map<string, Property[]>();
  for (const item of items) {
    if (item.source === 'public-holiday') continue;
    const [key, period] =
      item.source === 'event' ? [item.event.id, item.event] : [item.key, { ...item, endDate: item.date }];
    events.set(key, [
      text('uid', derivedId('calendar-file', key)),
      instant('dtstamp', nowMs),
      ...periodProperties(period),
      text('summary', itemTitle(item, naming)),
    ]);
  }
  return ICAL.stringify([
    'vcalendar',
    [text('version', '2.0'), text('prodid', '-//Childminder Admin//NL')],
    [...events.values()].map((properties) => ['vevent', properties, []]),
  ]);
}
