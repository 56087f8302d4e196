import { activeChildren, areSiblings, findChild } from '@childminder/core/children';
import { parseDay } from '@childminder/core/dates';
import type { hourForm } from '@childminder/core/hours';
import { sortedBy } from '@childminder/core/lists';
import type { Child } from '@childminder/core/records';
import { usualCare } from '@childminder/core/schedules';
import { useFormikContext } from 'formik';
import { type ReactNode, useRef } from 'react';
import type * as z from 'zod';
import {
  CheckRow,
  ChoiceField,
  Columns,
  DateField,
  Disclosure,
  MoreFields,
  Section,
  SwitchField,
  TextField,
  TimeField,
  useFormField,
  useText,
} from '@/ui';
import { optionsOf } from '@/ui/options-of';
import { HourPreview } from './hour-preview';
import { hoursText } from './text';
import type { HoursBooks } from './use-books-for';

export type HourValues = z.input<typeof hourForm>;

function TogetherWith({ others }: { readonly others: readonly Child[] }): ReactNode {
  const label = useText(hoursText).form.togetherWith;
  const { value: ids, setValue } = useFormField<string[]>('alsoChildIds');
  const toggle = (id: string): void =>
    setValue(ids.includes(id) ? ids.filter((it) => it !== id) : [...ids, id]);
  const names = others.filter(({ id }) => ids.includes(id)).map(({ name }) => name);
  return (
    others.length > 0 && (
      <Disclosure title={label} subtitle={names.join(', ')}>
        {others.map(({ id, name }) => (
          <CheckRow key={id} title={name} checked={ids.includes(id)} onChange={() => toggle(id)} />
        ))}
      </Disclosure>
    )
  );
}

/** Another child brings its own usual times, for as long as she has not typed any. */
function useUsualTimes(books: HoursBooks): (childId: string) => void {
  const { values, initialValues, setValues } = useFormikContext<HourValues>();
  const proposed = useRef<Pick<HourValues, 'start' | 'end'>>(initialValues);
  return (childId) => {
    const date = parseDay(values.date);
    const untouched = values.start === proposed.current.start && values.end === proposed.current.end;
    const usual =
      date.ok &&
      untouched &&
      usualCare(
        books,
        date.value,
        books.child.filter(({ id }) => id === childId),
      );
    if (!usual) return;
    proposed.current = usual;
    setValues({ ...values, childId, start: usual.start, end: usual.end });
  };
}

export function HourFields({
  books,
  isNew,
}: {
  readonly books: HoursBooks;
  readonly isNew: boolean;
}): ReactNode {
  const { form: t, attendance } = useText(hoursText);
  const { values, initialValues } = useFormikContext<HourValues>();
  const proposeTimes = useUsualTimes(books);
  const children = activeChildren(books.child, initialValues.childId);
  const chosen = findChild(children, values.childId);
  const siblingsFirst = sortedBy(children, (child) => (chosen && areSiblings(child, chosen) ? 0 : 1));

  return (
    <>
      <ChoiceField
        name="childId"
        label={t.child}
        options={children.map(({ id, name }) => ({ value: id, label: name }))}
        onChange={isNew ? proposeTimes : undefined}
      />
      <DateField name="date" label={t.date} />
      <Columns>
        <TimeField name="start" label={t.start} />
        <TimeField name="end" label={t.end} />
      </Columns>
      <HourPreview books={books} />
      <Section>
        {isNew && <TogetherWith others={siblingsFirst.filter((child) => child !== chosen)} />}
        <SwitchField name="endsNextDay" label={t.endsNextDay} />
      </Section>
      <MoreFields
        names={['note']}
        title={t.more}
        startOpen={initialValues.attendance !== 'present' || initialValues.note !== ''}
      >
        <ChoiceField name="attendance" label={t.attendance} look="segments" options={optionsOf(attendance)} />
        <TextField name="note" label={t.note} multiline />
      </MoreFields>
    </>
  );
}
