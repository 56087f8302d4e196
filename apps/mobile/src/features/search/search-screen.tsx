import { type Findable, type FindableKind, searchFor } from '@childminder/core/search';
import SearchIcon from 'lucide-react-native/icons/search';
import { type ReactNode, useDeferredValue, useMemo, useState } from 'react';
import { EmptyState, Input, ListScreen, type RouteName, Row, useFormat, useGo, useText } from '@/ui';
import { searchText } from './text';
import { useSearchIndex } from './use-search-index';

const MAX_QUERY_LENGTH = 100;

const SCREENS = {
  expense: 'ExpenseForm',
  income: 'IncomeForm',
  receipt: 'Receipt',
  trip: 'TripForm',
  hourEntry: 'HourForm',
  otherWork: 'OtherWorkForm',
  child: 'ChildForm',
  calendarEvent: 'EventForm',
  recurringCost: 'RecurringCostForm',
  reserveEntry: 'ReserveForm',
  annualStatement: 'AnnualStatement',
} as const satisfies Record<Exclude<FindableKind, 'invoice'>, RouteName>;

function FoundRow({
  found: { id, kind, shown, date, month, amountCents },
}: {
  readonly found: Findable;
}): ReactNode {
  const kindName = useText(searchText).kinds[kind];
  const format = useFormat();
  const go = useGo();
  const [title, ...details] = shown.filter(Boolean);

  return (
    <Row
      title={title ?? kindName}
      subtitle={[title && kindName, date && format.day(date), ...details].filter(Boolean).join(' · ')}
      value={amountCents === undefined ? undefined : format.cents(amountCents)}
      onPress={() => (kind === 'invoice' ? go.to('Statements', { month }) : go.to(SCREENS[kind], { id }))}
    />
  );
}

export function SearchScreen(): ReactNode {
  const t = useText(searchText);
  const { parts, isComplete } = useSearchIndex();
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed).trim();
  const search = useMemo(() => searchFor(query), [query]);
  const items = useMemo(() => search(parts), [search, parts]);
  const title = isComplete ? t.found(items.length) : t.searching;

  const empty = !query ? (
    <EmptyState icon={SearchIcon} title={t.startTitle} text={t.startText} />
  ) : isComplete ? (
    <EmptyState icon={SearchIcon} title={t.nothingTitle} text={t.nothingText} />
  ) : (
    <EmptyState icon={SearchIcon} title={t.searching} />
  );
  return (
    <ListScreen
      title={t.title}
      sections={[{ key: 'found', title, items }]}
      renderItem={(found) => <FoundRow found={found} />}
      empty={empty}
    >
      <Input
        autoFocus
        label={t.label}
        placeholder={t.label}
        value={typed}
        onChangeText={setTyped}
        maxLength={MAX_QUERY_LENGTH}
        autoCorrect={false}
        enterKeyHint="search"
      />
    </ListScreen>
  );
}
