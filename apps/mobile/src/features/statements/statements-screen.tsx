import { addMonths, capitalize, yearOf } from '@childminder/core/dates';
import { statementsOf } from '@childminder/core/parent-statements';
import FileText from 'lucide-react-native/icons/file-text';
import { type ReactNode, startTransition, useState } from 'react';
import { useBooks } from '@/data';
import { EmptyState, Pager, Screen, type ScreenProps, useFormat, useGo, useText } from '@/ui';
import { StatementSection } from './statement-section';
import { statementsText } from './text';
import { useMonth } from './use-month';

export function StatementsScreen({ route }: ScreenProps<'Statements'>): ReactNode {
  const t = useText(statementsText);
  const format = useFormat();
  const go = useGo();
  const [month, setMonth] = useState(useMonth(route.params?.month));
  const books = useBooks(yearOf(month));
  const statements = statementsOf(books, month);

  return (
    <Screen title={t.title}>
      <Pager
        title={capitalize(format.month(month))}
        previousLabel={t.previousMonth}
        nextLabel={t.nextMonth}
        onStep={(step) => startTransition(() => setMonth((shown) => addMonths(shown, step)))}
      />
      {statements.map((statement) => (
        <StatementSection key={statement.child.id} statement={statement} books={books} />
      ))}
      {statements.length === 0 && (
        <EmptyState
          icon={FileText}
          title={t.emptyTitle}
          text={t.emptyText}
          action={{ label: t.toHours, onPress: () => go.to('Hours') }}
        />
      )}
    </Screen>
  );
}
