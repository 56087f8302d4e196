import { activeChildren } from '@childminder/core/children';
import { addDays, formatTypedDay } from '@childminder/core/dates';
import { stored } from '@childminder/core/fields';
import {
  changeOfHourForm,
  type EntryDraft,
  type HourForm,
  hourForm,
  invoicedIncomeIds,
} from '@childminder/core/hours';
import { ABSENCES, type HourEntry } from '@childminder/core/records';
import { refuse } from '@childminder/core/result';
import { usualCare } from '@childminder/core/schedules';
import { type ReactNode, useState } from 'react';
import { useEditing, useStore } from '@/data';
import { newId } from '@/platform/ids';
import {
  EntryForm,
  Notice,
  reportWrite,
  type SaveOutcome,
  Screen,
  type ScreenProps,
  Section,
  useFormat,
  useGo,
  useText,
  useToday,
} from '@/ui';
import { GoneScreen } from '@/ui/gone-screen';
import { reportSave } from '@/ui/report-save';
import { EntryRow } from './care-rows';
import { HourFields, type HourValues } from './hour-fields';
import { NoChildrenScreen } from './no-children';
import type { HourFormParams } from './routes';
import { hoursText } from './text';
import type { HoursBooks } from './use-books-for';
import { loadBooksFor, useBooksFor } from './use-books-for';
import { useCareWords } from './use-care-words';
import { useShowWeek } from './week-in-view';

/** In January her usual times are still those of December. */
const DAYS_OF_HABIT = 28;

/** The planned care that the address names, or else her usual care. */
function proposedCare(
  params: HourFormParams,
  date: string,
  books: HoursBooks,
): Omit<EntryDraft, 'id'> | undefined {
  const named = books.child.filter(({ id }) => id === params.childId);
  const usual = usualCare(books, date, named.length > 0 ? named : activeChildren(books.child));
  const absence = ABSENCES.find((known) => known === params.absence);
  return usual && { ...usual, start: params.start ?? usual.start, end: params.end ?? usual.end, absence };
}

function valuesOf({ childId, date, start, end, absence, note = '' }: Omit<EntryDraft, 'id'>): HourValues {
  const attendance = absence ?? 'present';
  return {
    childId,
    alsoChildIds: [],
    date: formatTypedDay(date),
    start,
    end,
    endsNextDay: false,
    attendance,
    note,
  };
}

function LockedEntry({
  entry,
  incomeId,
}: {
  readonly entry: HourEntry;
  readonly incomeId: string;
}): ReactNode {
  const t = useText(hoursText);
  const go = useGo();
  return (
    <Screen title={t.title}>
      <Section title={useFormat().dayHeading(entry.date)}>
        <EntryRow entry={entry} locked />
      </Section>
      <Notice
        text={t.form.lockedText}
        action={{ label: t.form.openIncome, onPress: () => go.to('IncomeForm', { id: incomeId }) }}
      />
    </Screen>
  );
}

export function HourFormScreen({ route: { params = {} } }: ScreenProps<'HourForm'>): ReactNode {
  const t = useText(hoursText);
  const words = useCareWords();
  const store = useStore();
  const today = useToday();
  const showWeekOf = useShowWeek();
  const [refusal, setRefusal] = useState('');
  const { record: entry, write } = useEditing('hourEntry', params.id);
  const date = entry?.date ?? stored.day.safeParse(params.date).data ?? today;
  const books = useBooksFor({ from: addDays(date, -DAYS_OF_HABIT), to: date });

  const care = entry ?? proposedCare(params, date, books);
  const incomeId = entry && invoicedIncomeIds(books.income).get(entry.id);
  if (params.id && !entry) return <GoneScreen title={t.form.editTitle} />;
  if (!care) return <NoChildrenScreen title={t.add} />;
  if (entry && incomeId) return <LockedEntry entry={entry} incomeId={incomeId} />;

  const save = async (form: HourForm): Promise<SaveOutcome> => {
    const origin = entry ?? (params.plannedId ? { ...care, id: params.plannedId } : undefined);
    const around = await loadBooksFor(store, { from: form.date, to: addDays(form.date, 1) });
    const change = changeOfHourForm(form, { newId: newId(), origin }, around);
    if (!change.ok) {
      setRefusal(words.problem(change.problem));
      return refuse(change.problem.code === 'end-before-start' ? { end: change.problem.code } : 'refused');
    }
    const written = await write(change.value);
    if (written.ok) showWeekOf(form.date);
    return reportSave(written, t.form.saved);
  };

  return (
    <EntryForm
      title={entry ? t.form.editTitle : t.add}
      initialValues={valuesOf(care)}
      schema={hourForm}
      problems={{ refused: refusal }}
      onSave={save}
      onDelete={entry && (async () => reportWrite(await write({ remove: [entry.id] }), t.form.removed))}
    >
      <HourFields books={books} isNew={!entry} />
    </EntryForm>
  );
}
