import { activeChildren } from '@childminder/core/children';
import { type EntryDraft, formatTimeSpan } from '@childminder/core/hours';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import { type ReactNode, useState } from 'react';
import { GroupWarning } from '@/features/hours/group-warning';
import { hoursText } from '@/features/hours/text';
import type { HoursBooks } from '@/features/hours/use-books-for';
import { useCareWords } from '@/features/hours/use-care-words';
import { Row, Section, Stack, useFormat, useGo, useText } from '@/ui';
import { MarkSheet } from './mark-sheet';
import { todayText } from './text';
import { useCareToday } from './use-care-today';

function ScheduleInvitation({ books }: { readonly books: HoursBooks }): ReactNode {
  const t = useText(todayText);
  const go = useGo();
  const [first] = activeChildren(books.child);
  if (!first || books.child.some(({ schedules }) => schedules)) return null;
  return (
    <Section>
      <Row
        icon={CalendarClock}
        title={t.makeSchedule}
        subtitle={t.makeScheduleWhy}
        onPress={() => go.to('ChildSchedule', { id: first.id })}
      />
    </Section>
  );
}

/** Who comes today. `useConfirmToday` gives the button that books them all. */
export function TodayCard(): ReactNode {
  const t = useText(todayText);
  const { attendance } = useText(hoursText);
  const format = useFormat();
  const { nameOf, inOrder } = useCareWords();
  const { books, day } = useCareToday();
  const [chosenId, setChosenId] = useState<string>();
  if (!day || day.entries.length + day.open.length === 0) return <ScheduleInvitation books={books} />;

  const allCare = inOrder<EntryDraft>([...day.entries, ...day.open]);
  const chosen = allCare.find(({ id }) => id === chosenId);
  const isBooked = (care: EntryDraft): boolean => day.entries.some(({ id }) => id === care.id);

  return (
    <Stack gap="sm">
      <Section title={t.title} aside={format.dayHeading(day.date)}>
        {allCare.map((care) => {
          const name = nameOf(care.childId);
          const value = care.absence ? attendance[care.absence] : formatTimeSpan(care);
          return (
            <Row
              key={care.id}
              icon={isBooked(care) ? CircleCheck : CircleDashed}
              iconColor={isBooked(care) ? 'accent' : 'outline'}
              title={name}
              value={value}
              control={{ 'aria-label': `${name}, ${value}, ${isBooked(care) ? t.booked : t.expected}` }}
              onPress={() => setChosenId(care.id)}
            />
          );
        })}
      </Section>
      <GroupWarning excess={day.excess} />
      {chosen && (
        <MarkSheet
          care={chosen}
          booked={isBooked(chosen)}
          allCare={allCare}
          books={books}
          onClose={() => setChosenId(undefined)}
        />
      )}
    </Stack>
  );
}
