import { mapValues } from '@childminder/core/lists';
import { type AnyRecord, type Books, booksOf, isKnownKind, type Kind } from '@childminder/core/records';
import { dequal } from 'dequal';
import { type RecordRow, STANDING } from '../storage/record-row';

/** One year's books in memory. A kind's array is replaced only when a record of that kind changes. */
export class Shelf {
  books: Books;
  private readonly byKind: Map<Kind, Map<string, AnyRecord>>;
  private readonly dayPrefix: string;

  /** Starts with the records that belong to every year. */
  constructor(year: number, standing?: Shelf) {
    this.books = standing?.books ?? booksOf([]);
    this.byKind = mapValues(standing?.byKind ?? new Map(), (records) => new Map(records));
    this.dayPrefix = `${year}-`;
  }

  find(kind: Kind, id: string): AnyRecord | undefined {
    return this.byKind.get(kind)?.get(id);
  }

  apply(rows: readonly RecordRow[]): void {
    const changed = new Map<Kind, Map<string, AnyRecord>>();
    for (const { id, kind, day, record } of rows) {
      if (!isKnownKind(kind)) continue;
      const records = this.recordsOf(kind);
      if (day === STANDING || day.startsWith(this.dayPrefix)) {
        // Syncing rewrites a row without changing its record, which must not redraw anything.
        const known = records.get(id);
        if (known && dequal(known, record)) continue;
        records.set(id, record as AnyRecord);
      } else if (!records.delete(id)) continue;
      changed.set(kind, records);
    }
    if (changed.size === 0) return;
    const arrays = [...changed].map(([kind, records]) => [kind, [...records.values()]]);
    this.books = { ...this.books, ...Object.fromEntries(arrays) };
  }

  private recordsOf(kind: Kind): Map<string, AnyRecord> {
    const records = this.byKind.get(kind) ?? new Map<string, AnyRecord>();
    this.byKind.set(kind, records);
    return records;
  }
}
