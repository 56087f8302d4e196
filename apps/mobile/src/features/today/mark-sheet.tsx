import { timeAt } from '@childminder/core/dates';
import { type EntryDraft, formatTimeSpan, makeEntries } from '@childminder/core/hours';
import { markCare, QUICK_MARKS, type QuickMark, siblingCare } from '@childminder/core/schedules';
import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import Pencil from 'lucide-react-native/icons/pencil';
import Thermometer from 'lucide-react-native/icons/thermometer';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';
import { useStore } from '@/data';
import { formParamsOf } from '@/features/hours/care-rows';
import type { HoursBooks } from '@/features/hours/use-books-for';
import { useCareWords } from '@/features/hours/use-care-words';
import { Row, reportWrite, Section, Sheet, showToast, useGo, useText } from '@/ui';
import { todayText } from './text';

const ICONS = { arrived: LogIn, 'picked-up': LogOut, sick: Thermometer, absent: UserX };

interface MarkSheetProps {
  readonly care: EntryDraft;
  readonly booked: boolean;
  readonly allCare: readonly EntryDraft[];
  readonly books: HoursBooks;
  readonly onClose: () => void;
}

function markedNow(group: readonly EntryDraft[], mark: QuickMark): EntryDraft[] {
  const now = timeAt(Date.now());
  return group.flatMap((care) => markCare(care, mark, now) ?? []);
}

export function MarkSheet({ care, booked, allCare, books, onClose }: MarkSheetProps): ReactNode {
  const t = useText(todayText);
  const words = useCareWords();
  const go = useGo();
  const store = useStore();
  const namesOf = (group: readonly EntryDraft[]): string =>
    group.map(({ childId }) => words.nameOf(childId)).join(', ');

  const save = async (group: readonly EntryDraft[], mark: QuickMark): Promise<void> => {
    onClose();
    const entries = makeEntries(markedNow(group, mark), books);
    if (!entries.ok) return showToast(words.problem(entries.problem));
    const [first] = entries.value;
    const what = first && !first.absence ? formatTimeSpan(first) : t.marks[mark];
    if (first)
      reportWrite(await store.write({ save: entries.value }), t.marked(namesOf(entries.value), what));
  };
  const openForm = (): void => {
    onClose();
    go.to('HourForm', booked ? { id: care.id } : formParamsOf(care));
  };

  const choices = QUICK_MARKS.filter((mark) => markedNow([care], mark).length > 0).flatMap((mark) => {
    const alone = { mark, group: [care], title: t.marks[mark] };
    const siblings =
      mark === 'sick' || mark === 'absent'
        ? []
        : siblingCare(care, allCare, books.child).filter((it) => markedNow([it], mark).length > 0);
    const together = {
      mark,
      group: [care, ...siblings],
      title: t.together(t.marks[mark], namesOf(siblings)),
    };
    return siblings.length > 0 ? [alone, together] : [alone];
  });

  return (
    <Sheet title={`${namesOf([care])}, ${formatTimeSpan(care)}`} onClose={onClose}>
      <Section>
        {choices.map(({ mark, group, title }) => (
          <Row
            key={title}
            icon={ICONS[mark]}
            title={title}
            trailing={null}
            onPress={() => save(group, mark)}
          />
        ))}
        <Row icon={Pencil} title={t.otherTimes} onPress={openForm} />
      </Section>
    </Sheet>
  );
}
