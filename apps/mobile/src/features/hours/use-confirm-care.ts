import { makePossibleEntries } from '@childminder/core/hours';
import type { PlannedCare } from '@childminder/core/schedules';
import { useStore } from '@/data';
import { reportWrite, useText } from '@/ui';
import { hoursText } from './text';
import type { HoursBooks } from './use-books-for';

/** HoursBooks planned care as it was planned, in one write that she can undo as a whole. */
export function useConfirmCare(
  books: HoursBooks,
): (open: readonly PlannedCare[], doneText?: string) => Promise<void> {
  const t = useText(hoursText);
  const store = useStore();
  return async (open, doneText) => {
    const entries = makePossibleEntries(open, books);
    reportWrite(await store.write({ save: entries }), doneText ?? t.confirmed(entries.length));
  };
}
