import { sumBy } from '@childminder/core/amounts';
import { type DayRange, weekdayOf } from '@childminder/core/dates';
import { careMinutes, countedEntries, invoicedIncomeIds } from '@childminder/core/hours';
import type { CareDay } from '@childminder/core/schedules';
import Clock from 'lucide-react-native/icons/clock';
import { Fragment, type ReactNode, useMemo } from 'react';
import { Button, EmptyState, Row, Section, Stack, useFormat, useGo, useText, useToday } from '@/ui';
import { EntryRow, formParamsOf, PlannedRow } from './care-rows';
import { GroupWarning } from './group-warning';
import { hoursText } from './text';
import type { HoursBooks } from './use-books-for';
import { useCareWords } from './use-care-words';
import { useConfirmCare } from './use-confirm-care';

function DaySection({
  day,
  locks,
}: {
  readonly day: CareDay;
  readonly locks: ReadonlyMap<string, string>;
}): ReactNode {
  const go = useGo();
  const { inOrder } = useCareWords();
  return (
    <Stack gap="sm">
      <Section title={useFormat().dayHeading(day.date)}>
        {inOrder([...day.entries, ...day.open]).map((care, place) => (
          // biome-ignore lint/suspicious/noArrayIndexKey: rows keep no state, so paging can reuse them
          <Fragment key={place}>
            {'kind' in care ? (
              <EntryRow
                entry={care}
                locked={locks.has(care.id)}
                onPress={() => go.to('HourForm', { id: care.id })}
              />
            ) : (
              <PlannedRow care={care} onPress={() => go.to('HourForm', formParamsOf(care))} />
            )}
          </Fragment>
        ))}
      </Section>
      <GroupWarning excess={day.excess} />
    </Stack>
  );
}

function DueButtons({ from, to, count }: DayRange & { readonly count: number }): ReactNode {
  const t = useText(hoursText);
  const today = useToday();
  const confirmCare = useConfirmCare();
  return (
    <Stack gap="xs">
      <Button look="secondary" label={t.confirmPlanned(count)} onPress={() => confirmCare({ from, to })} />
      {to < today && (
        <Button look="plain" label={t.wasOff} onPress={() => confirmCare({ from, to }, 'own-holiday')} />
      )}
    </Stack>
  );
}

export function WeekDays({
  days,
  books,
}: {
  readonly days: readonly CareDay[];
  readonly books: HoursBooks;
}): ReactNode {
  const t = useText(hoursText);
  const format = useFormat();
  const today = useToday();
  const locks = useMemo(() => invoicedIncomeIds(books.income), [books.income]);
  const busyDays = days.filter(({ entries, open }) => entries.length + open.length > 0);
  const entries = countedEntries({ hourEntry: days.flatMap((day) => day.entries), income: books.income });
  const due = days.flatMap(({ date, open }) => (date <= today ? open : []));
  const [firstDue, lastDue] = [due[0], due.at(-1)];
  if (busyDays.length === 0) return <EmptyState icon={Clock} title={t.emptyWeek} text={t.emptyWeekText} />;

  return (
    <>
      {entries.length > 0 && (
        <Section>
          <Row
            strong
            title={t.weekTotal}
            subtitle={t.careGiven(format.duration(careMinutes(entries)))}
            value={format.cents(sumBy(entries, ({ amountCents }) => amountCents))}
          />
        </Section>
      )}
      {firstDue && lastDue && <DueButtons from={firstDue.date} to={lastDue.date} count={due.length} />}
      {busyDays.map((day) => (
        <DaySection key={weekdayOf(day.date)} day={day} locks={locks} />
      ))}
    </>
  );
}
