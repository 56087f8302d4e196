import { proposedStart, withPeriod } from '@childminder/core/children';
import { capitalize, formatTypedDay, WEEKDAYS, weekdayName, weekNumberOf } from '@childminder/core/dates';
import { MAX_SLOTS_PER_DAY, type Schedule, type ScheduleSlot } from '@childminder/core/records';
import { DEFAULT_TIMES, scheduleForm } from '@childminder/core/schedules';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import {
  AddRow,
  Block,
  Button,
  ChoiceField,
  Columns,
  DateField,
  EntryForm,
  FieldFrame,
  type SaveOutcome,
  type ScreenProps,
  Section,
  SwitchRow,
  Text,
  TimeField,
  Toggles,
  useFormField,
  useLanguage,
  useText,
  useToday,
} from '@/ui';
import { GoneScreen } from '@/ui/gone-screen';
import { optionsOf } from '@/ui/options-of';
import { reportSave } from '@/ui/report-save';
import { childrenText } from './text';
import { useChildEditing } from './use-child-editing';

const AFTER_SCHOOL = { start: '15:00', end: '18:00' };

function DaySlots({
  weekday,
  alternates,
}: {
  readonly weekday: number;
  readonly alternates: boolean;
}): ReactNode {
  const t = useText(childrenText).schedule;
  const day = capitalize(weekdayName(weekday, useLanguage()));
  const { value: slots, setValue } = useFormField<ScheduleSlot[]>('slots');
  const indexes = slots.flatMap((slot, index) => (slot.weekday === weekday ? [index] : []));
  if (indexes.length === 0) return null;

  return (
    <View role="group" aria-label={day}>
      <Section title={day}>
        {indexes.map((index) => (
          <Block key={index}>
            <Columns minWidth={120}>
              <TimeField name={`slots.${index}.start`} label={t.start} />
              <TimeField name={`slots.${index}.end`} label={t.end} />
            </Columns>
            {alternates && (
              <ChoiceField
                name={`slots.${index}.weeks`}
                label={t.weeks}
                look="segments"
                options={optionsOf(t.weekChoices)}
              />
            )}
            {indexes.length > 1 && (
              <Button
                look="plain"
                label={t.removeTimes}
                onPress={() => setValue(slots.filter((_, other) => other !== index))}
              />
            )}
          </Block>
        ))}
        {indexes.length < MAX_SLOTS_PER_DAY && (
          <AddRow
            label={t.addTimes}
            onPress={() => setValue([...slots, { weekday, weeks: 'every', ...AFTER_SCHOOL }])}
          />
        )}
      </Section>
    </View>
  );
}

function ScheduleFields(): ReactNode {
  const t = useText(childrenText).schedule;
  const language = useLanguage();
  const today = useToday();
  const { value: slots, setValue } = useFormField<ScheduleSlot[]>('slots');
  const [alternates, setAlternates] = useState(slots.some(({ weeks }) => weeks !== 'every'));
  const comesOn = (weekday: number): boolean => slots.some((slot) => slot.weekday === weekday);

  const toggleDay = (weekday: number): void => {
    const { start, end } = slots.at(-1) ?? DEFAULT_TIMES;
    const others = slots.filter((slot) => slot.weekday !== weekday);
    setValue(comesOn(weekday) ? others : [...others, { weekday, weeks: 'every', start, end }]);
  };
  const toggleAlternates = (on: boolean): void => {
    setAlternates(on);
    if (!on) setValue(slots.map((slot) => ({ ...slot, weeks: 'every' })));
  };

  return (
    <>
      <Text color="quiet">{t.explanation}</Text>
      <FieldFrame name="slots" label={t.days}>
        <Toggles
          label={t.days}
          options={WEEKDAYS.map((value) => ({
            value,
            label: capitalize(weekdayName(value, language, 'short')),
          }))}
          isOn={comesOn}
          onToggle={toggleDay}
        />
      </FieldFrame>
      {slots.length > 0 && (
        <Section>
          <SwitchRow
            title={t.alternates}
            subtitle={t.thisWeek(weekNumberOf(today))}
            checked={alternates}
            onChange={toggleAlternates}
          />
        </Section>
      )}
      {WEEKDAYS.map((weekday) => (
        <DaySlots key={weekday} weekday={weekday} alternates={alternates} />
      ))}
      <DateField name="from" label={t.from} hint={t.fromHint} />
    </>
  );
}

export function ScheduleScreen({ route }: ScreenProps<'ChildSchedule'>): ReactNode {
  const t = useText(childrenText).schedule;
  const today = useToday();
  const { child, write } = useChildEditing(route.params?.id);
  if (!child) return <GoneScreen title={t.title} />;

  const slots = child.schedules?.at(-1)?.slots ?? [];
  const save = async (schedule: Schedule): Promise<SaveOutcome> =>
    reportSave(
      await write({ save: [{ ...child, schedules: withPeriod(child.schedules, schedule) }] }),
      t.saved,
    );

  return (
    <EntryForm
      title={t.titleFor(child.name)}
      initialValues={{ from: formatTypedDay(proposedStart(child.schedules, today)), slots }}
      schema={scheduleForm}
      problems={t.problems}
      onSave={save}
    >
      <ScheduleFields />
    </EntryForm>
  );
}
