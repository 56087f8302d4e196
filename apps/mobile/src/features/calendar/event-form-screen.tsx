import { eventForm, eventFormValues, newEventFormValues } from '@childminder/core/calendar';
import { yearOf } from '@childminder/core/dates';
import { stored } from '@childminder/core/fields';
import type { CalendarEvent } from '@childminder/core/records';
import { plannedCare } from '@childminder/core/schedules';
import { type ReactNode, useState } from 'react';
import { useBooks, useEditing } from '@/data';
import { newId } from '@/platform/ids';
import { EntryForm, Notice, reportWrite, type ScreenProps, useText, useToday } from '@/ui';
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
  const { record: event, write } = useEditing('calendarEvent', route.params?.id);
  const [id] = useState(() => event?.id ?? newId());
  const proposedDay = stored.day.safeParse(route.params?.date).data ?? today;

  return (
    <EntryForm
      title={event ? t.editTitle : t.newTitle}
      initialValues={event ? eventFormValues(event) : newEventFormValues(proposedDay)}
      schema={eventForm}
      problems={problems}
      onSave={async (fields) => {
        const result = await write({ save: [{ id, kind: 'calendarEvent', ...fields }] });
        if (result.ok) reportWrite(result, t.saved);
        return result;
      }}
      onDelete={event && (async () => reportWrite(await write({ remove: [id] }), t.deleted))}
    >
      {event?.type === 'care' && <BookedNotice event={event} />}
      <EventFields />
    </EntryForm>
  );
}
