import { addDays, type Time } from '@childminder/core/dates';
import { reminderMomentsMs } from '@childminder/core/schedules';
import { type ReactNode, useEffect, useMemo } from 'react';
import { type DataExtension, deviceValue, useDeviceValue, WhenLoaded } from '@/data';
import { useBooksFor } from '@/features/hours/use-books-for';
import { reminders } from '@/platform/reminders';
import { useText, useToday } from '@/ui';
import { todayText } from './text';

/** Well under the 64 notifications that iOS keeps. Opening the app renews them. */
const DAYS_AHEAD = 28;

/** Undefined while the reminder is off. */
export const reminderTime = deviceValue<Time | undefined>('reminder-time', undefined);

/** A reminder that is left holds none of her data, so failing to cancel it must not stop her signing out. */
export const reminderExtension: DataExtension = { clear: () => reminders.cancelAll().catch(console.warn) };

function ScheduleAt({ time }: { readonly time: Time }): null {
  const t = useText(todayText).reminder;
  const today = useToday();
  const range = useMemo(() => ({ from: today, to: addDays(today, DAYS_AHEAD) }), [today]);
  const { child, hourEntry, calendarEvent } = useBooksFor(range);

  useEffect(() => {
    const momentsMs = reminderMomentsMs({ child, hourEntry, calendarEvent }, range, time);
    reminders
      .replaceAll(momentsMs, { channel: t.title, title: t.messageTitle, body: t.messageBody })
      .catch(console.error);
  }, [child, hourEntry, calendarEvent, range, time, t]);
  return null;
}

/** Draws nothing. Keeps the phone's reminders in step with the days that she still has to confirm. */
export function ReminderSchedule(): ReactNode {
  const time = useDeviceValue(reminderTime);
  return (
    time && (
      <WhenLoaded>
        <ScheduleAt time={time} />
      </WhenLoaded>
    )
  );
}
