import { type Day, type DayRange, yearOf } from '../dates';
import { uniqueById } from '../lists';
import { KINDS } from './kind-names';
import type { AnyRecord, Kind, RecordOf } from './record-kinds';

/**
 * Records by kind, in no particular order. A year's books hold the records filed in that year plus the
 * standing ones, so a rule still checks dates: an asset bought in another year is among the expenses.
 */
export type Books = { readonly [K in Kind]: readonly RecordOf<K>[] };

/** The day under which a record is filed, or undefined for a standing one, which every year needs. */
export function filingDay(record: AnyRecord): Day | undefined {
  if (record.kind === 'expense' && record.asset) return undefined;
  if (record.kind === 'calendarEvent' && yearOf(record.date) !== yearOf(record.endDate)) return undefined;
  return 'date' in record ? record.date : undefined;
}

export function booksOf(records: Iterable<AnyRecord>): Books {
  const books = Object.fromEntries(KINDS.map((kind) => [kind, [] as AnyRecord[]]));
  for (const record of records) books[record.kind]?.push(record);
  return books as unknown as Books;
}

/** The dated records that touch the range, each once. */
export function recordsWithin<Dated extends AnyRecord>(
  records: readonly Dated[],
  { from, to }: DayRange,
): Dated[] {
  const touches = (record: AnyRecord): boolean =>
    'date' in record &&
    record.date <= to &&
    (record.kind === 'calendarEvent' ? record.endDate : record.date) >= from;
  return uniqueById(records.filter(touches));
}
