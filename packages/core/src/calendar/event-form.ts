import * as z from 'zod';
import { type Day, daysBetween, formatTypedDay } from '../dates';
import { typed } from '../fields';
import { type CalendarEvent, EVENT_TYPES, type EventType } from '../records';
import { MAX_EVENT_DAYS } from './limits';

export interface EventFormValues {
  readonly type: EventType;
  readonly title: string;
  /** Empty for none. */
  readonly childId: string;
  readonly date: string;
  readonly severalDays: boolean;
  readonly endDate: string;
  readonly allDay: boolean;
  readonly start: string;
  readonly end: string;
}

export type EventDetails = Omit<CalendarEvent, 'id' | 'kind'>;

/** Care is paid by the hour and a holiday clears whole days, so only the other types leave her the choice. */
export const mayBeAllDay = (type: EventType): boolean => type === 'appointment' || type === 'deadline';
export const mayHaveChild = (type: EventType): boolean => type === 'care' || type === 'holiday';

export function hasTimes({ type, allDay }: Pick<EventFormValues, 'type' | 'allDay'>): boolean {
  return mayBeAllDay(type) ? !allDay : type === 'care';
}

/** What she typed in a field that is now hidden must not stand in the way of saving. */
function withoutHiddenFields(values: EventFormValues): unknown {
  return {
    type: values.type,
    title: values.title,
    childId: mayHaveChild(values.type) ? values.childId || undefined : undefined,
    date: values.date,
    endDate: values.severalDays ? values.endDate : undefined,
    ...(hasTimes(values) && { start: values.start, end: values.end }),
  };
}

function problemsOf({ type, title, childId, date, endDate, times }: EventDetails): [string, string][] {
  const days = daysBetween(date, endDate) + 1;
  const problems: [string, string][] = [];
  if (type === 'care' && !childId) problems.push(['childId', 'required']);
  if (!mayHaveChild(type) && title === '') problems.push(['title', 'required']);
  if (days < 1) problems.push(['endDate', 'end-before-start']);
  else if (days > MAX_EVENT_DAYS) problems.push(['endDate', 'event-too-long']);
  if (times && times.end <= times.start) problems.push(['end', 'end-before-start']);
  return problems;
}

export const eventForm: z.ZodType<EventDetails, EventFormValues> = z
  .custom<EventFormValues>()
  .transform(withoutHiddenFields)
  .pipe(
    z.object({
      type: z.enum(EVENT_TYPES),
      title: typed.text(),
      childId: z.string().optional(),
      date: typed.day,
      endDate: typed.day.optional(),
      start: typed.time.optional(),
      end: typed.time.optional(),
    }),
  )
  .transform(({ start, end, childId, endDate, ...rest }, context): EventDetails => {
    const fields = {
      ...rest,
      endDate: endDate ?? rest.date,
      ...(childId && { childId }),
      ...(start && end && { times: { start, end } }),
    };
    for (const [field, message] of problemsOf(fields)) {
      context.addIssue({ code: 'custom', path: [field], message });
    }
    return fields;
  });

export function eventFormValues(event: EventDetails): EventFormValues {
  return {
    type: event.type,
    title: event.title,
    childId: event.childId ?? '',
    date: formatTypedDay(event.date),
    severalDays: event.endDate !== event.date,
    endDate: formatTypedDay(event.endDate),
    allDay: !event.times,
    start: event.times?.start ?? '09:00',
    end: event.times?.end ?? '10:00',
  };
}

export function newEventFormValues(date: Day): EventFormValues {
  return { ...eventFormValues({ type: 'appointment', title: '', date, endDate: date }), allDay: false };
}
