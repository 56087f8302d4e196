import {
  type EventFormValues,
  eventTypeNames,
  hasTimes,
  mayBeAllDay,
  mayHaveChild,
} from '@childminder/core/calendar';
import { activeChildren } from '@childminder/core/children';
import { useFormikContext } from 'formik';
import { type ReactNode, useEffect } from 'react';
import { useRecords } from '@/data';
import {
  ChoiceField,
  Columns,
  DateField,
  Notice,
  Section,
  SwitchField,
  TextField,
  TimeField,
  useGo,
  useText,
} from '@/ui';
import { optionsOf } from '@/ui/options-of';
import { calendarText } from './text';

function ChildField(): ReactNode {
  const t = useText(calendarText).form;
  const go = useGo();
  const { type, childId } = useFormikContext<EventFormValues>().values;
  const options = activeChildren(useRecords('child'), childId).map(({ id, name }) => ({
    value: id,
    label: name,
  }));

  if (type === 'holiday') {
    return (
      <ChoiceField
        name="childId"
        label={t.whose}
        hint={t.holidayHint}
        options={[{ value: '', label: t.myself }, ...options]}
      />
    );
  }
  return options.length > 0 ? (
    <ChoiceField name="childId" label={t.child} options={options} />
  ) : (
    <Notice
      tone="warning"
      text={t.noChildren}
      action={{ label: t.addChild, onPress: () => go.to('ChildForm') }}
    />
  );
}

export function EventFields(): ReactNode {
  const { form: t, allDay } = useText(calendarText);
  const typeNames = useText(eventTypeNames);
  const { values, setFieldValue } = useFormikContext<EventFormValues>();
  const aboutChild = mayHaveChild(values.type);

  // While hidden, the last day follows the first, so that it never appears with an earlier date.
  const { severalDays, date, endDate } = values;
  useEffect(() => {
    if (!severalDays && endDate !== date) void setFieldValue('endDate', date);
  }, [severalDays, date, endDate, setFieldValue]);

  return (
    <>
      <ChoiceField name="type" label={t.type} look="segments" options={optionsOf(typeNames)} />
      {aboutChild ? <ChildField /> : <TextField name="title" label={t.title} />}
      <Columns minWidth={156}>
        <DateField name="date" label={severalDays ? t.firstDay : t.date} />
        {severalDays && <DateField name="endDate" label={t.lastDay} />}
      </Columns>
      {hasTimes(values) && (
        <Columns>
          <TimeField name="start" label={t.start} />
          <TimeField name="end" label={t.end} />
        </Columns>
      )}
      <Section>
        {mayBeAllDay(values.type) && <SwitchField name="allDay" label={allDay} />}
        <SwitchField name="severalDays" label={t.severalDays} />
      </Section>
      {aboutChild && <TextField name="title" label={t.optionalTitle} />}
    </>
  );
}
