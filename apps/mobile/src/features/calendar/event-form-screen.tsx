import {
  type EventDetails,
  eventForm,
  eventFormValues,
  newEventFormValues,
} from '@childminder/core/calendar';
import { clampDay, yearOf } from '@childminder/core/dates';
import { stored } from '@childminder/core/fields';
import type { CalendarEvent, WriteResult } from '@childminder/core/records';
import { plannedCare } from '@childminder/core/schedules';
import { type ReactNode, useRef, useState } from 'react';
import { useBooks, useEditing } from '@/data';
import { newId } from '@/platform/ids';
import { EntryForm, Notice, reportWrite, type ScreenProps, useGo, useText, useToday } from '@/ui';
import { GoneScreen } from '@/ui/gone-screen';
import { reportSave } from '@/ui/report-save';
import { EventFields } from './event-fields';
import { calendarText } from './text';

function BookedNotice({ event }: { readonly event: CalendarEvent }): ReactNode {
  const t = useText(calendarText).form;
  const care = plannedCare(useBooks(yearOf(event.date)), { from: event.date, to: event.endDate });
  return care.some(({ eventId, entry }) => eventId === event.id && entry) && <Notice text={t.hoursStay} />;
}

export function EventFormScreen({ route }: ScreenProps<'EventForm'>): ReactNode {
  const { form: t, problems } = useText(calendarText);
  const today = useToday();
  const go = useGo();
  const { record: event, write } = useEditing('calendarEvent', route.params?.id);
  const [id] = useState(() => event?.id ?? newId());
  const dayInView = stored.day.safeParse(route.params?.date).data;
  const dayToShow = useRef(dayInView);
  if (route.params?.id && !event) return <GoneScreen title={t.editTitle} />;

  const save = async (fields: EventDetails): Promise<WriteResult> => {
    // The calendar follows an event that she put on another day.
    dayToShow.current = dayInView && clampDay(dayInView, { from: fields.date, to: fields.endDate });
    return reportSave(await write({ save: [{ id, kind: 'calendarEvent', ...fields }] }), t.saved);
  };
  const leave = (): void => (dayToShow.current ? go.to('Calendar', { date: dayToShow.current }) : go.back());

  return (
    <EntryForm
      title={event ? t.editTitle : t.newTitle}
      initialValues={event ? eventFormValues(event) : newEventFormValues(dayInView ?? today)}
      schema={eventForm}
      problems={problems}
      onSave={save}
      onDone={leave}
      onDelete={event && (async () => reportWrite(await write({ remove: [id] }), t.deleted))}
    >
      {event?.type === 'care' && <BookedNotice event={event} />}
      <EventFields />
    </EntryForm>
  );
}
