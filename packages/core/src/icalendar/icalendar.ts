import ICAL from 'ical.js';
import { type AgendaItem, itemTitle, type Naming } from '../calendar';
import { addDays, type Day, epochMsOf } from '../dates';
import { derivedId } from '../records';

/** A property in jCal (RFC 7265): name, parameters, type and value. */
type Property = [string, object, string, string];

function instant(name: string, epochMs: number): Property {
  return [name, {}, 'date-time', new Date(epochMs).toISOString().replace(/\.\d+Z$/, 'Z')];
}

const wholeDay = (name: string, day: Day): Property => [name, {}, 'date', day];

/** The format has no way to write a control character. */
const text = (name: string, value: string): Property => [name, {}, 'text', value.replace(/\p{Cc}+/gu, ' ')];

/** An all-day event goes out once, for all its days. Anything with times goes out day by day. */
function asOneEvent(item: AgendaItem): { key: string; period: Property[] } {
  const { key, date, times } = item;
  if (times) {
    // In UTC, which every calendar reads right.
    const period = [
      instant('dtstart', epochMsOf(date, times.start)),
      instant('dtend', epochMsOf(date, times.end)),
    ];
    return { key, period };
  }
  const whole = item.source === 'event' ? item.event : { id: key, date, endDate: date };
  return {
    key: whole.id,
    period: [wholeDay('dtstart', whole.date), wholeDay('dtend', addDays(whole.endDate, 1))],
  };
}

/**
 * The text of an .ics file. Ids stay the same from one export to the next, so that importing again updates
 * her calendar. Public holidays are left out, since every calendar has them already.
 */
export function toICalendar(items: readonly AgendaItem[], naming: Naming, nowMs: number): string {
  const events = new Map<string, Property[]>();
  for (const item of items) {
    if (item.source === 'public-holiday') continue;
    const { key, period } = asOneEvent(item);
    events.set(key, [
      text('uid', derivedId('calendar-file', key)),
      instant('dtstamp', nowMs),
      ...period,
      text('summary', itemTitle(item, naming)),
    ]);
  }
  return ICAL.stringify([
    'vcalendar',
    [text('version', '2.0'), text('prodid', '-//Childminder Admin//NL')],
    [...events.values()].map((properties) => ['vevent', properties, []]),
  ]);
}
