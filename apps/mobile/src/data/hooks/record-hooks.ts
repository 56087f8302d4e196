import { type DayRange, yearOf } from '@childminder/core/dates';
import {
  type Books,
  type Change,
  type Kind,
  type Profile,
  type RecordOf,
  recordsWithin,
  type WriteResult,
} from '@childminder/core/records';
import { use, useMemo, useRef, useSyncExternalStore } from 'react';
import { weakMapMemoize } from 'reselect';
import { type Library, NOT_LOADED } from '../books/library';
import { LOADED } from '../books/loading';
import { useRecordChanges } from './in-sight';
import { useAccount } from './session-provider';

/** Redraws only when what `select` gives is another object or value than before. */
function useLibrary<Value>(select: (library: Library) => Value): Value {
  const { library } = useAccount();
  return useSyncExternalStore(useRecordChanges().subscribe, () => select(library));
}

/** Suspends while the year loads. */
function useFromBooks<Value>(year: number, select: (books: Books) => Value): Value {
  const { library } = useAccount();
  use(library.loadYear(year));
  return useLibrary(() => select(library.loadedBooks(year) as Books));
}

function requireProfile(library: Library): Profile {
  const [profile] = library.standingBooks().profile;
  if (!profile) throw new Error('There is no profile before Setup is done.');
  return profile;
}

export function useOptionalProfile(): Profile | undefined {
  return useLibrary((library) => library.standingBooks().profile[0]);
}

export function useProfile(): Profile {
  return useLibrary(requireProfile);
}

/** The year in view. */
export function useYear(): number {
  return useLibrary((library) => requireProfile(library).taxYear);
}

export function useBooks(year: number): Books {
  return useFromBooks(year, (books) => books);
}

const pickKinds = weakMapMemoize((kinds: readonly Kind[], ...lists: unknown[]): unknown =>
  Object.fromEntries(kinds.map((kind, index) => [kind, lists[index]])),
);

/** Part of a year's books, which keeps its identity while other kinds change. `kinds` must be a constant. */
export function useKinds<K extends Kind>(kinds: readonly K[], year: number): Pick<Books, K> {
  return useFromBooks(
    year,
    (books) => pickKinds(kinds, ...kinds.map((kind) => books[kind])) as Pick<Books, K>,
  );
}

/** Without a range: those in the books of the year in view. A range may touch two years at most. */
export function useRecords<K extends Kind>(kind: K, range?: DayRange): Books[K] {
  const yearInView = useYear();
  const { from, to } = range ?? {};
  const [firstYear, lastYear] = [from ? yearOf(from) : yearInView, to ? yearOf(to) : yearInView];
  if (lastYear > firstYear + 1) throw new RangeError('Use recordsOfKind for more than two years.');
  const first = useFromBooks(firstYear, (books) => books[kind]);
  const last = useFromBooks(lastYear, (books) => books[kind]);

  return useMemo(() => {
    if (!from || !to) return first;
    const candidates = first === last ? first : [...first, ...last];
    return recordsWithin(candidates, { from, to }) as unknown as Books[K];
  }, [first, last, from, to]);
}

/** From whichever year it is filed in. */
export function useRecord<K extends Kind>(kind: K, id: string | undefined): RecordOf<K> | undefined {
  const { library } = useAccount();
  use(id === undefined ? LOADED : library.loadRecord(kind, id));
  const found = useLibrary(() => (id === undefined ? undefined : library.lookUp(kind, id)));
  return found === NOT_LOADED ? undefined : (found as RecordOf<K> | undefined);
}

export interface Editing<K extends Kind> {
  /** As it was when the form opened, or when she last saved it. */
  readonly record: RecordOf<K> | undefined;
  /** Saves what she changed, and keeps what another device changed meanwhile. */
  write(change: Change): Promise<WriteResult>;
}

export function useEditing<K extends Kind>(kind: K, id: string | undefined): Editing<K> {
  const { store } = useAccount();
  const live = useRecord(kind, id);
  const opened = useRef(live);
  if (opened.current?.id !== id) opened.current = live;

  return {
    record: opened.current,
    async write(change): Promise<WriteResult> {
      const basedOn = [...(change.basedOn ?? []), ...(opened.current ? [opened.current] : [])];
      const written = await store.write({ ...change, basedOn });
      const saved = change.save?.find((record) => record.id === id);
      if (written.ok && saved) opened.current = saved as RecordOf<K>;
      return written;
    },
  };
}
