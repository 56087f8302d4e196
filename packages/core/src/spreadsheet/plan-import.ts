import {
  CARE_CATEGORY_ID,
  type Categories,
  categoriesOf,
  categoryNamed,
  type Deductibility,
  OTHER_CATEGORY_ID,
  type Side,
} from '../categories';
import { yearOf } from '../dates';
import { type FileProblem, refuseFile, type Table, unlessRefused } from '../import-tables';
import { groupBy } from '../lists';
import { type Booking, partiesResemble, partyKey } from '../money';
import { type Books, type CategoryRecord, derivedId, isYearClosed, recordSchemas } from '../records';
import type { Result } from '../result';
import { readSheet, type SheetEntry } from './read-sheet';
import type { SheetLayout } from './sheet-layout';

/** More than this, and the column holds descriptions rather than categories. */
const MAX_NEW_CATEGORIES = 50;

const UNNAMED_CATEGORY_ID = { ...OTHER_CATEGORY_ID, income: CARE_CATEGORY_ID };
const DEDUCTIBILITY: Readonly<Record<string, Deductibility>> = { '80': 'limited', '0': 'none' };

export interface SheetPlan {
  readonly bookings: Booking[];
  readonly newCategories: CategoryRecord[];
  readonly presentCount: number;
  readonly closedYearCount: number;
  readonly withoutAmountCount: number;
}

/** Her "Huur" is our "Huur en energie", which knows that it is not deductible. */
function knownCategoryId(categories: Categories, side: Side, name: string): string | undefined {
  const opensWithName = (ours: string): boolean =>
    ours
      .toLowerCase()
      .split(/,| en | and /)
      .some((part) => part === name.toLowerCase());
  const similar = categories.all.find(
    (one) => one.system && one.side === side && Object.values(one.name).some(opensWithName),
  );
  return (categoryNamed(categories, side, name) ?? similar)?.id;
}

function categoryFinder(books: Books): { idOf: (entry: SheetEntry) => string; made: CategoryRecord[] } {
  const categories = categoriesOf(books.category);
  const ids = new Map<string, string>();
  const made: CategoryRecord[] = [];

  const find = ({ categoryName: name, deductiblePct, fields: { kind: side } }: SheetEntry): string => {
    const known = name ? knownCategoryId(categories, side, name) : UNNAMED_CATEGORY_ID[side];
    if (known || made.length >= MAX_NEW_CATEGORIES) return known ?? OTHER_CATEGORY_ID[side];
    const id = derivedId('category', side, name.toLowerCase());
    const deductibility = (side === 'expense' && DEDUCTIBILITY[deductiblePct]) || 'full';
    // She may have renamed the one that an earlier import made.
    if (!categories.all.some((one) => one.id === id))
      made.push({ id, kind: 'category', name, side, deductibility, archived: false });
    return id;
  };
  const idOf = (entry: SheetEntry): string => {
    if (entry.isRefund) return OTHER_CATEGORY_ID[entry.fields.kind];
    const key = `${entry.fields.kind} ${entry.categoryName.toLowerCase()}`;
    const id = ids.get(key) ?? find(entry);
    ids.set(key, id);
    return id;
  };
  return { idOf, made };
}

function isSameBooking(one: Booking, other: Booking): boolean {
  const [party, otherParty] = [partyKey(one.counterparty), partyKey(other.counterparty)];
  return !party || !otherParty || partiesResemble(party, otherParty);
}

/** Each booking that she has accounts for one row, so two real identical payments both stay. */
function absentFrom(books: Books, bookings: readonly Booking[]): Booking[] {
  const present = new Map([...books.income, ...books.expense].map((booking) => [booking.id, booking]));
  const unseen = bookings.filter(({ id }) => !present.delete(id));
  const keyOf = ({ kind, date, amountCents }: Booking): string => `${kind} ${date} ${amountCents}`;
  const unclaimed = groupBy(present.values(), keyOf);
  return unseen.filter((booking) => {
    const alike = unclaimed.get(keyOf(booking)) ?? [];
    const position = alike.findIndex((other) => isSameBooking(booking, other));
    if (position >= 0) alike.splice(position, 1);
    return position < 0;
  });
}

function plan(table: Table, layout: SheetLayout, books: Books): SheetPlan {
  const { entries, withoutAmountCount } = readSheet(table, layout);
  if (entries.length === 0) refuseFile('no-bookings');

  const { idOf, made } = categoryFinder(books);
  const occurrences = new Map<string, number>();
  const all = entries.map((entry) => {
    const { kind, date, amountCents, counterparty, description } = entry.fields;
    const content = JSON.stringify([kind, date, amountCents, counterparty, description]);
    const occurrence = occurrences.get(content) ?? 0;
    occurrences.set(content, occurrence + 1);
    const booking = {
      ...entry.fields,
      id: derivedId('sheetRow', content, occurrence),
      categoryId: idOf(entry),
    };
    return (
      recordSchemas[kind].safeParse(booking).data ??
      refuseFile('row-misshapen', entry.row.number, entry.row.cells.join(' '))
    );
  });

  const absent = absentFrom(books, all);
  const bookings = absent.filter(({ date }) => !isYearClosed(books.yearClosing, yearOf(date)));
  const usedIds = new Set(bookings.map(({ categoryId }) => categoryId));
  return {
    bookings,
    newCategories: made.filter(({ id }) => usedIds.has(id)),
    presentCount: all.length - absent.length,
    closedYearCount: absent.length - bookings.length,
    withoutAmountCount,
  };
}

/** What importing a sheet would add to her books of all years. */
export function planSheetImport(
  table: Table,
  layout: SheetLayout,
  books: Books,
): Result<SheetPlan, FileProblem> {
  return unlessRefused(() => plan(table, layout, books));
}
