import {
  CARE_CATEGORY_ID,
  type Categories,
  categoriesOf,
  categoryNamed,
  type Deductibility,
  OTHER_CATEGORY_ID,
  type Side,
  SYSTEM_CATEGORIES,
} from '../categories';
import { yearOf } from '../dates';
import { type FileProblem, keyword, refuseFile, type Table, unlessRefused } from '../import-tables';
import { groupByEach } from '../lists';
import type { Booking } from '../money';
import { type Books, type CategoryRecord, derivedId, isYearClosed, recordSchemas } from '../records';
import type { Result } from '../result';
import { overlapOf } from './overlap';
import { readSheet, type SheetEntry } from './read-sheet';
import type { SheetLayout } from './sheet-layout';

/** More than this, and the column holds descriptions rather than categories. */
const MAX_NEW_CATEGORIES = 50;

const UNNAMED_CATEGORY_ID = { ...OTHER_CATEGORY_ID, income: CARE_CATEGORY_ID };
const DEDUCTIBILITY: Readonly<Record<string, Deductibility>> = { '80': 'limited', '0': 'none' };

/** A row that probably repeats other money. It is left out unless she ticks it. */
export type Doubt = { readonly booking: Booking } & (
  | { readonly reason: 'total' }
  | { readonly reason: 'booked-already'; readonly original: Booking }
);

export interface SheetPlan {
  readonly bookings: readonly Booking[];
  readonly doubts: readonly Doubt[];
  /** Those that any row names and that she does not have yet. */
  readonly categories: readonly CategoryRecord[];
  readonly presentCount: number;
  readonly closedYearCount: number;
  readonly withoutAmountCount: number;
}

export interface SheetRecords {
  readonly bookings: Booking[];
  readonly newCategories: CategoryRecord[];
}

/** Her "Huur" is our "Huur en energie", which knows that it is not deductible. */
function knownCategoryFinder(categories: Categories): (side: Side, name: string) => string | undefined {
  const byPart = groupByEach(SYSTEM_CATEGORIES, ({ side, name }) =>
    Object.values(name)
      .flatMap((ours) => [ours, ...ours.split(/,| en | and /)])
      .map((part) => `${side} ${keyword(part)}`),
  );
  return (side, name) =>
    (categoryNamed(categories, side, name) ?? byPart.get(`${side} ${keyword(name)}`)?.[0])?.id;
}

function categoryFinder(books: Books): { idOf: (entry: SheetEntry) => string; made: CategoryRecord[] } {
  const categories = categoriesOf(books.category);
  const knownCategoryId = knownCategoryFinder(categories);
  const takenIds = new Set(categories.all.map(({ id }) => id));
  const ids = new Map<string, string>();
  const made: CategoryRecord[] = [];

  const find = ({ categoryName: name, deductiblePct, fields: { kind: side } }: SheetEntry): string => {
    const known = name ? knownCategoryId(side, name) : UNNAMED_CATEGORY_ID[side];
    if (known || made.length >= MAX_NEW_CATEGORIES) return known ?? OTHER_CATEGORY_ID[side];
    const id = derivedId('category', side, name.toLowerCase());
    const deductibility = (side === 'expense' && DEDUCTIBILITY[deductiblePct]) || 'full';
    // She may have renamed the one that an earlier import made.
    if (!takenIds.has(id)) made.push({ id, kind: 'category', name, side, deductibility, archived: false });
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

function bookingsOf(entries: readonly SheetEntry[], categoryIdOf: (entry: SheetEntry) => string): Booking[] {
  const occurrences = new Map<string, number>();
  return entries.map((entry) => {
    const { kind, date, amountCents, counterparty, description } = entry.fields;
    const content = JSON.stringify([kind, date, amountCents, counterparty, description]);
    const occurrence = occurrences.get(content) ?? 0;
    occurrences.set(content, occurrence + 1);
    const id = derivedId('sheetRow', content, occurrence);
    return (
      recordSchemas[kind].safeParse({ ...entry.fields, id, categoryId: categoryIdOf(entry) }).data ??
      refuseFile('row-misshapen', entry.row.number, entry.row.cells.join(' '))
    );
  });
}

function plan(table: Table, layout: SheetLayout, books: Books): SheetPlan {
  const { entries, withoutAmountCount } = readSheet(table, layout);
  if (entries.length === 0) refuseFile('no-bookings');

  const { idOf, made } = categoryFinder(books);
  const all = bookingsOf(entries, idOf);
  const totals = new Set(all.filter((_, index) => entries[index]?.looksLikeTotal));
  const { present, originals } = overlapOf(all, [...books.income, ...books.expense], books.child);
  const absent = all.filter((booking) => !present.has(booking));
  const open = absent.filter(({ date }) => !isYearClosed(books.yearClosing, yearOf(date)));
  return {
    bookings: open.filter((booking) => !totals.has(booking) && !originals.has(booking)),
    doubts: open.flatMap((booking): Doubt[] => {
      if (totals.has(booking)) return [{ booking, reason: 'total' }];
      const original = originals.get(booking);
      return original ? [{ booking, reason: 'booked-already', original }] : [];
    }),
    categories: made,
    presentCount: present.size,
    closedYearCount: absent.length - open.length,
    withoutAmountCount,
  };
}

/** What there is to save, with the doubtful rows that she ticked. */
export function sheetRecords(plan: SheetPlan, tickedIds: ReadonlySet<string>): SheetRecords {
  const ticked = plan.doubts.map(({ booking }) => booking).filter(({ id }) => tickedIds.has(id));
  const bookings = [...plan.bookings, ...ticked];
  const usedIds = new Set(bookings.map(({ categoryId }) => categoryId));
  return { bookings, newCategories: plan.categories.filter(({ id }) => usedIds.has(id)) };
}

/** What importing a sheet would add to her books of all years. */
export function planSheetImport(
  table: Table,
  layout: SheetLayout,
  books: Books,
): Result<SheetPlan, FileProblem> {
  return unlessRefused(() => plan(table, layout, books));
}
