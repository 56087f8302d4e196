import { expect, test } from 'vitest';
import { type EventFormValues, eventForm, eventFormValues, newEventFormValues } from './event-form';

const filledIn: EventFormValues = { ...newEventFormValues('2026-06-09'), title: ' GGD ' };

test('an appointment is read as she types it, and reopening changes nothing', () => {
  const fields = eventForm.parse({ ...filledIn, start: '930', end: '10.15' });
  expect(fields).toEqual({
    type: 'appointment',
    title: 'GGD',
    date: '2026-06-09',
    endDate: '2026-06-09',
    times: { start: '09:30', end: '10:15' },
  });
  expect(eventForm.parse(eventFormValues(fields))).toEqual(fields);
});

test('hidden fields are neither checked nor saved', () => {
  const fields = eventForm.parse({ ...filledIn, allDay: true, start: 'x', endDate: 'x', childId: 'noor' });
  expect(fields).toEqual({ type: 'appointment', title: 'GGD', date: '2026-06-09', endDate: '2026-06-09' });
});

test('a holiday needs no title and takes whole days', () => {
  const holiday = { ...filledIn, type: 'holiday', title: '', severalDays: true, endDate: '21-6-2026' };
  expect(eventForm.parse(holiday)).toEqual({
    type: 'holiday',
    title: '',
    date: '2026-06-09',
    endDate: '2026-06-21',
  });
});

test.each<[Partial<EventFormValues>, string, string]>([
  [{ title: ' ' }, 'title', 'required'],
  [{ type: 'care' }, 'childId', 'required'],
  [{ end: '9:00' }, 'end', 'end-before-start'],
  [{ date: '31-2-2026' }, 'date', 'date-invalid'],
  [{ severalDays: true, endDate: '8-6-2026' }, 'endDate', 'end-before-start'],
  [{ severalDays: true, endDate: '9-6-2062' }, 'endDate', 'event-too-long'],
])('%o is refused at %s as %s', (typedValues, field, problem) => {
  const issues = eventForm.safeParse({ ...filledIn, ...typedValues }).error?.issues;
  expect(issues?.map(({ path, message }) => [path[0], message])).toEqual([[field, problem]]);
});
