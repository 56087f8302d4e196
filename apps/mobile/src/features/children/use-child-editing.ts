import { repricedEntries } from '@childminder/core/hours';
import type { Books, Change, Child, WriteResult } from '@childminder/core/records';
import { type Store, useEditing, useRecord, useStore } from '@/data';

type History = Pick<Books, 'hourEntry' | 'income' | 'yearClosing'>;

/** Of all years. */
export async function loadHistory(store: Store): Promise<History> {
  const [hourEntry, income, yearClosing] = await Promise.all([
    store.recordsOfKind('hourEntry'),
    store.recordsOfKind('income'),
    store.recordsOfKind('yearClosing'),
  ]);
  return { hourEntry, income, yearClosing };
}

interface ChildEditing {
  /** As it was when the screen opened. */
  readonly child: Child | undefined;
  /** With what she has changed since, one screen further. */
  readonly latest: Child | undefined;
  write(change: Change): Promise<WriteResult>;
  /** Saves new rates or contracts together with the hours whose price they change. */
  saveTerms(edited: Child): Promise<WriteResult>;
}

export function useChildEditing(id: string | undefined): ChildEditing {
  const store = useStore();
  const { record: child, write } = useEditing('child', id);
  const latest = useRecord('child', id);

  const saveTerms = async (edited: Child): Promise<WriteResult> => {
    const contracts = edited.contracts === child?.contracts ? latest?.contracts : edited.contracts;
    const repriced = repricedEntries({ ...edited, contracts }, await loadHistory(store));
    return write({ save: [edited, ...repriced] });
  };
  return { child, latest, write, saveTerms };
}
