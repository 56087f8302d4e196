import { booksOf } from '@childminder/core/records';
import {
  buildSearchIndex,
  type Findable,
  type FindableKind,
  type SearchIndex,
  search,
} from '@childminder/core/search';
import { useFocusEffect } from '@react-navigation/native';
import SearchIcon from 'lucide-react-native/icons/search';
import { type ReactNode, useCallback, useDeferredValue, useMemo, useState } from 'react';
import { useStore } from '@/data';
import {
  EmptyState,
  Input,
  ListScreen,
  type RouteName,
  Row,
  useFormat,
  useGo,
  useLanguage,
  useText,
} from '@/ui';
import { searchText } from './text';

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

/** Read again when she comes back, since she may have changed what she found. */
function useSearchIndex(): SearchIndex | undefined {
  const store = useStore();
  const language = useLanguage();
  const [index, setIndex] = useState<SearchIndex>();

  useFocusEffect(
    useCallback(() => {
      void store
        .allRecords()
        .then((records) =>
          setIndex(buildSearchIndex(booksOf(records), language, searchText[language].kinds)),
        );
    }, [store, language]),
  );
  return index;
}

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
  const index = useSearchIndex();
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed).trim();
  const sections = useMemo(() => {
    const items = search(index ?? [], query);
    return [{ key: 'found', title: t.found(items.length), items }];
  }, [index, query, t]);

  const empty =
    index && query ? (
      <EmptyState icon={SearchIcon} title={t.nothingTitle} text={t.nothingText} />
    ) : (
      <EmptyState icon={SearchIcon} title={t.startTitle} text={t.startText} />
    );
  return (
    <ListScreen
      title={t.title}
      sections={sections}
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
