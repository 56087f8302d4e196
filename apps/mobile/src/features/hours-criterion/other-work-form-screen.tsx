import { formatTypedDay } from '@childminder/core/dates';
import { activityText, otherWorkForm } from '@childminder/core/hours-criterion';
import { WORK_ACTIVITIES } from '@childminder/core/records';
import type { ReactNode } from 'react';
import { useEditing } from '@/data';
import { newId } from '@/platform/ids';
import {
  ChoiceField,
  DateField,
  EntryForm,
  NumberField,
  reportWrite,
  type ScreenProps,
  TextField,
  useFormat,
  useText,
  useToday,
} from '@/ui';
import { GoneScreen } from '@/ui/gone-screen';
import { optionsOf } from '@/ui/options-of';
import { reportSave } from '@/ui/report-save';
import { criterionText } from './text';

export function OtherWorkFormScreen({ route }: ScreenProps<'OtherWorkForm'>): ReactNode {
  const t = useText(criterionText);
  const names = useText(activityText);
  const format = useFormat();
  const today = useToday();
  const { record: work, write } = useEditing('otherWork', route.params?.id);
  if (route.params?.id && !work) return <GoneScreen title={t.otherWork} />;

  return (
    <EntryForm
      title={t.otherWork}
      initialValues={{
        activity: work?.activity ?? WORK_ACTIVITIES[0],
        minutes: String(work?.minutes ?? ''),
        date: formatTypedDay(work?.date ?? today),
        note: work?.note ?? '',
      }}
      schema={otherWorkForm}
      problems={t.problems}
      onSave={async (form) =>
        reportSave(
          await write({ save: [{ id: work?.id ?? newId(), kind: 'otherWork', ...form }] }),
          t.logged(names[form.activity], format.duration(form.minutes)),
        )
      }
      onDelete={work && (async () => reportWrite(await write({ remove: [work.id] }), t.removed))}
    >
      <ChoiceField name="activity" label={t.form.activity} options={optionsOf(names)} />
      <NumberField name="minutes" label={t.form.minutes} inputMode="numeric" />
      <DateField name="date" label={t.form.date} />
      <TextField name="note" label={t.form.note} />
    </EntryForm>
  );
}
