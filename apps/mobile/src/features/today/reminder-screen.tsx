import { refuse } from '@childminder/core/result';
import { type ReminderForm, reminderForm } from '@childminder/core/schedules';
import { useFormikContext } from 'formik';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { useDeviceValue, useStore } from '@/data';
import { reminders } from '@/platform/reminders';
import {
  Button,
  EntryForm,
  Notice,
  type SaveOutcome,
  Screen,
  Section,
  SwitchField,
  TimeField,
  useText,
} from '@/ui';
import { reminderTime } from './reminder-schedule';
import { todayText } from './text';

const AFTER_PICK_UP = '18:30';

function ReminderFields(): ReactNode {
  const t = useText(todayText).reminder;
  const { values, status } = useFormikContext<{ enabled: boolean }>();
  return (
    <>
      <Section note={t.explanation}>
        <SwitchField name="enabled" label={t.enable} />
      </Section>
      {values.enabled && <TimeField name="time" label={t.time} />}
      {status === 'denied' && (
        <Button look="secondary" label={t.openSettings} onPress={() => Linking.openSettings()} />
      )}
    </>
  );
}

export function ReminderScreen(): ReactNode {
  const t = useText(todayText).reminder;
  const { device } = useStore();
  const time = useDeviceValue(reminderTime);

  const save = async (form: ReminderForm): Promise<SaveOutcome> => {
    if (form.enabled)
      return (await reminders.askPermission(t.title))
        ? device.set(reminderTime, form.time)
        : refuse('denied');
    await reminders.cancelAll();
    return device.remove(reminderTime);
  };

  return reminders.isSupported ? (
    <EntryForm
      title={t.title}
      initialValues={{ enabled: time !== undefined, time: time ?? AFTER_PICK_UP }}
      schema={reminderForm}
      problems={{ denied: t.denied }}
      onSave={save}
    >
      <ReminderFields />
    </EntryForm>
  ) : (
    <Screen title={t.title}>
      <Notice text={t.phoneOnly} />
    </Screen>
  );
}
