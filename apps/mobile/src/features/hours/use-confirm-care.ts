import type { DayRange } from '@childminder/core/dates';
import { makePossibleEntries } from '@childminder/core/hours';
import { openCare } from '@childminder/core/schedules';
import { useStore } from '@/data';
import { reportWrite, useText } from '@/ui';
import { hoursText } from './text';
import { loadBooksFor } from './use-books-for';

/** Books the open care of some days, as planned or as her time off, in one write that she can undo as a whole. */
export function useConfirmCare(): (days: DayRange, absence?: 'own-holiday') => Promise<void> {
  const t = useText(hoursText);
  const store = useStore();
  return async (days, absence) => {
    const books = await loadBooksFor(store, days);
    const drafts = openCare(books, days).map((care) => (absence ? { ...care, absence } : care));
    const entries = makePossibleEntries(drafts, books);
    reportWrite(await store.write({ save: entries }), absence ? t.markedOff : t.confirmed(entries.length));
  };
}
