import { sumBy } from '../amounts';
import { findChild } from '../children';
import { addDays, minutesBetween, yearOf } from '../dates';
import { groupBy } from '../lists';
import {
  type Absence,
  type Books,
  type Child,
  derivedId,
  type HourEntry,
  isYearClosed,
  MAX_ENTRY_MINUTES,
} from '../records';
import { accept, type Result, refuse } from '../result';
import { invoicedIncomeIds } from './locks';
import { priceCare } from './price';
import {
  type CareSpan,
  childDayKey,
  END_OF_DAY,
  START_OF_DAY,
  timesOverlap,
  wallClockMinutes,
} from './time-span';

export type CareBooks = Pick<Books, 'child' | 'hourEntry' | 'income'>;

export interface EntryDraft extends CareSpan {
  /** That of an existing entry to change it. */
  readonly id: string;
  readonly endsNextDay?: boolean | undefined;
  readonly absence?: Absence | undefined;
  readonly note?: string | undefined;
}

export type EntryProblem =
  | { readonly code: 'child-unknown' | 'end-before-start' | 'entry-too-long' | 'entry-locked' }
  | { readonly code: 'overlap'; readonly with: HourEntry };

function splitAtMidnight(draft: EntryDraft): EntryDraft[] {
  if (!draft.endsNextDay && draft.end !== START_OF_DAY) return [draft];
  const evening = { ...draft, end: END_OF_DAY };
  const morning = { ...draft, date: addDays(draft.date, 1), start: START_OF_DAY };
  return draft.end === START_OF_DAY
    ? [evening]
    : [evening, { ...morning, id: derivedId('after-midnight', draft.id, morning.date) }];
}

/** The entry that a draft within one day amounts to, whatever else is booked. */
function entryOf(child: Child, draft: EntryDraft): Result<HourEntry, EntryProblem> {
  const { id, date, start, end, absence, note } = draft;
  const minutes = minutesBetween(date, start, end);
  if (end <= start || minutes <= 0) return refuse({ code: 'end-before-start' });
  if (minutes > MAX_ENTRY_MINUTES) return refuse({ code: 'entry-too-long' });

  const care = { date, start, end, minutes, ...(absence && { absence }), ...(note && { note }) };
  return accept({ id, kind: 'hourEntry', childId: child.id, ...care, ...priceCare(child, care) });
}

/**
 * The entries to save for these drafts, all or none: one each, or two for care past midnight.
 * The books must hold the entries of the drafts' days, and of the day after an overnight one.
 */
export function makeEntries(
  drafts: readonly EntryDraft[],
  books: CareBooks,
  removedIds: readonly string[] = [],
): Result<HourEntry[], EntryProblem> {
  const locks = invoicedIncomeIds(books.income);
  const replacedIds = new Set([...removedIds, ...drafts.map(({ id }) => id)]);
  if ([...replacedIds].some((id) => locks.has(id))) return refuse({ code: 'entry-locked' });
  const pieces = drafts.flatMap(splitAtMidnight);
  const days = new Set(pieces.map(({ date }) => date));
  const kept = books.hourEntry.filter(({ id, date }) => days.has(date) && !replacedIds.has(id));
  const booked = groupBy(kept, childDayKey);
  const made: HourEntry[] = [];

  for (const draft of pieces) {
    const child = findChild(books.child, draft.childId);
    if (!child) return refuse({ code: 'child-unknown' });
    const entry = entryOf(child, draft);
    if (!entry.ok) return entry;
    const sameDay = booked.get(childDayKey(draft)) ?? [];
    const other = sameDay.find((one) => timesOverlap(one, draft));
    if (other) return refuse({ code: 'overlap', with: other });
    booked.set(childDayKey(draft), [...sameDay, entry.value]);
    made.push(entry.value);
  }
  return accept(made);
}

/** The entries for those drafts that can be booked, for bulk actions that one bad draft must not stop. */
export function makePossibleEntries(drafts: readonly EntryDraft[], books: CareBooks): HourEntry[] {
  const booked = groupBy(books.hourEntry, childDayKey);
  const takenIds = new Set(books.hourEntry.map(({ id }) => id));
  return drafts.flatMap((draft) => {
    const child = findChild(books.child, draft.childId);
    const sameDay = booked.get(childDayKey(draft)) ?? [];
    if (!child || takenIds.has(draft.id) || sameDay.some((one) => timesOverlap(one, draft))) return [];
    const entry = entryOf(child, draft);
    if (!entry.ok) return [];
    booked.set(childDayKey(draft), [...sameDay, entry.value]);
    return [entry.value];
  });
}

export function isWorked(entry: Pick<EntryDraft, 'absence'>): boolean {
  return entry.absence === undefined;
}

/** Child-hours of care given. Two children for an hour make two; see the hours criterion for her own. */
export function careMinutes(entries: readonly HourEntry[]): number {
  return sumBy(entries, (entry) => (isWorked(entry) ? entry.minutes : 0));
}

/** What a change of the clocks adds to the entries' length on the wall clock: −60, 0 or 60 minutes. */
export function clockChangeMinutes(entries: readonly HourEntry[]): number {
  return sumBy(entries, (entry) => entry.minutes - wallClockMinutes(entry));
}

/** The child's entries whose price differs under its present terms. Booked hours and closed years stay. */
export function repricedEntries(
  child: Child,
  books: Pick<Books, 'hourEntry' | 'income' | 'yearClosing'>,
): HourEntry[] {
  const locks = invoicedIncomeIds(books.income);
  return books.hourEntry.flatMap((entry) => {
    if (
      entry.childId !== child.id ||
      locks.has(entry.id) ||
      isYearClosed(books.yearClosing, yearOf(entry.date))
    )
      return [];
    const { surchargeCents, ...withoutSurcharge } = entry;
    const price = priceCare(child, entry);
    const unchanged =
      price.rateCents === entry.rateCents &&
      price.amountCents === entry.amountCents &&
      price.surchargeCents === surchargeCents;
    return unchanged ? [] : [{ ...withoutSurcharge, ...price }];
  });
}
