import { type CareBooks, findMovedBookings, makePossibleEntries } from '../hours';
import type { Books, HourEntry, Income, MovedEntry } from '../records';
import { type Plan, planPuttingBack, planTogether } from '../sync';

/** Incomes that list an entry which one device deleted while another booked it, each with what it would be without. */
export function findDeletedBookings(
  books: CareBooks & Pick<Books, 'movedEntry'>,
): ReturnType<typeof findMovedBookings> {
  const presentIds = new Set(books.hourEntry.map(({ id }) => id));
  const movedOut = new Set(findMovedBookings(books).map(({ booked }) => booked));
  const income = books.income.filter((one) => !movedOut.has(one));
  // Taking hours out of an income is the same sum, whether they were deleted or moved. Fixed hours have no span.
  const asIfMoved: MovedEntry[] = [];
  for (const { fromHours } of income) {
    for (const { id, span } of fromHours?.entries ?? []) {
      if (span && !presentIds.has(id))
        asIfMoved.push({ id, kind: 'movedEntry', entryId: id, date: span.date });
    }
  }
  return findMovedBookings({ hourEntry: [], income, movedEntry: asIfMoved });
}

/** A loaded download holds no deleted records, so there the entry is made anew from the times that the income lists. */
export function planHoursBack(
  { fromHours }: Income,
  gone: readonly MovedEntry[],
  { child }: CareBooks,
): Plan {
  const remake = (id: string): HourEntry | undefined => {
    const span = fromHours?.entries.find((line) => line.id === id)?.span;
    const drafts = fromHours && span ? [{ id, childId: fromHours.childId, ...span }] : [];
    return makePossibleEntries(drafts, { child, hourEntry: [], income: [] })[0];
  };
  return planTogether(gone.map(({ entryId }) => planPuttingBack(entryId, () => remake(entryId))));
}
