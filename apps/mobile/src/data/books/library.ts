import { type DayRange, yearOf, yearRange } from '@childminder/core/dates';
import {
  type AnyRecord,
  type Books,
  isKnownKind,
  type Kind,
  type RecordOf,
  recordSchemas,
} from '@childminder/core/records';
import { NO_YEAR } from '@childminder/core/sync';
import { Signal } from '../signal';
import { DELETED, type RecordRow, STANDING } from '../storage/record-row';
import type { Table } from '../storage/table';
import type { Arrivals } from '../sync/arrivals';
import { isOver, LOADED, type Loading, loading } from './loading';
import { Shelf } from './shelf';
import { stretchesBackFrom } from './stretches';

export const NOT_LOADED = Symbol('not loaded');

const LIVING = { $gte: STANDING };

const isFiled = (day: string): boolean => day !== DELETED && day !== STANDING;

function knownRecords(rows: Iterable<RecordRow>): AnyRecord[] {
  return [...rows]
    .filter((row) => !row.deleted && isKnownKind(row.kind))
    .map((row) => row.record as AnyRecord);
}

/**
 * Reads records. A year is loaded when it is first asked for, and kept current from then on. On a new device,
 * a read waits for the records that it needs.
 */
export class Library {
  readonly changed = new Signal();
  readonly loadEnded = new Signal();
  endedLoadCount = 0;
  private readonly standing = new Shelf(NO_YEAR);
  private readonly shelves = new Map<number, Shelf>();
  private readonly loads = new Map<number, Loading>();
  private readonly searches = new Map<string, Loading>();
  /** Where the records that a screen asked for by id are filed. */
  private readonly days = new Map<string, string>();

  private constructor(
    private readonly table: Table<RecordRow>,
    private readonly arrivals: Arrivals,
  ) {
    table.subscribe((rows) => this.apply(rows));
  }

  static async open(table: Table<RecordRow>, arrivals: Arrivals): Promise<Library> {
    const library = new Library(table, arrivals);
    await table.load(
      () => table.select(['day'], { day: { $eq: STANDING } }),
      (rows) => library.standing.apply(rows),
    );
    return library;
  }

  standingBooks(): Books {
    return this.standing.books;
  }

  loadedBooks(year: number): Books | undefined {
    return this.shelves.get(year)?.books;
  }

  /** The same promise each time, as React needs in order to suspend on it. */
  loadYear(year: number): Loading {
    const load = this.loads.get(year) ?? this.startLoading(this.readYear(year));
    this.loads.set(year, load);
    return load;
  }

  async books(year: number): Promise<Books> {
    await this.loadYear(year).catch((error: unknown) => {
      this.loads.delete(year);
      throw error;
    });
    return this.loadedBooks(year) as Books;
  }

  /** Undefined means that there is no such record in any year. */
  lookUp(kind: Kind, id: string): AnyRecord | undefined | typeof NOT_LOADED {
    for (const shelf of [this.standing, ...this.shelves.values()]) {
      const record = shelf.find(kind, id);
      if (!record) continue;
      // From now on its moves are followed, so that deleting it does not make its screen wait.
      this.days.set(id, STANDING);
      return record;
    }
    const day = this.days.get(id);
    return day === undefined || (isFiled(day) && !this.shelves.has(yearOf(day))) ? NOT_LOADED : undefined;
  }

  /** Once this is over, `lookUp` has an answer. It stays the same promise for as long as that holds. */
  loadRecord(kind: Kind, id: string): Loading {
    const last = this.searches.get(id) ?? LOADED;
    if (!isOver(last) || this.lookUp(kind, id) !== NOT_LOADED) return last;
    const search = this.startLoading(this.search(kind, id));
    this.searches.set(id, search);
    return search;
  }

  async find(id: string): Promise<AnyRecord | undefined> {
    await this.waitForRecord(id);
    return knownRecords((await this.table.find([id])).values())[0];
  }

  async allRecords(): Promise<AnyRecord[]> {
    await this.arrivals.waitFor();
    return knownRecords(await this.table.select(['day'], { day: LIVING }));
  }

  async *recordsInParts(year: number): AsyncGenerator<AnyRecord[]> {
    await this.arrivals.waitFor();
    for (const stretch of stretchesBackFrom(year)) yield knownRecords(await this.rowsWithin(stretch));
  }

  async recordsOfKind<K extends Kind>(kind: K): Promise<RecordOf<K>[]> {
    await this.arrivals.waitFor();
    const rows = await this.table.select(['kind', 'day'], { kind: { $eq: kind }, day: LIVING });
    return knownRecords(rows) as RecordOf<K>[];
  }

  private rowsWithin({ from, to }: DayRange): Promise<RecordRow[]> {
    return this.table.select(['day'], { day: { $gte: from, $lte: to } });
  }

  private startLoading(work: Promise<void>): Loading {
    const load = loading(work);
    const announce = (): void => {
      this.endedLoadCount++;
      this.loadEnded.emit();
    };
    load.then(announce, announce);
    return load;
  }

  private async readYear(year: number): Promise<void> {
    const arrived = this.arrivals.waitFor(year);
    await this.table.load(
      () => this.rowsWithin(yearRange(year)),
      (rows) => {
        const shelf = new Shelf(year, this.standing);
        shelf.apply(rows);
        this.shelves.set(year, shelf);
      },
    );
    await arrived;
    this.changed.emit();
  }

  /** One that this device does not have may be of any year. */
  private async waitForRecord(id: string): Promise<void> {
    if (!this.arrivals.has() && (await this.table.find([id])).size === 0) await this.arrivals.waitFor();
  }

  private async search(kind: Kind, id: string): Promise<void> {
    // A kind without a date is standing, and has come before anything else.
    if (!this.arrivals.has() && 'date' in recordSchemas[kind].shape) await this.waitForRecord(id);
    await this.table.load(
      async () => [...(await this.table.find([id])).values()],
      (rows) => this.days.set(id, rows.filter((row) => row.id === id).pop()?.day ?? DELETED),
    );
    const day = this.days.get(id) ?? DELETED;
    if (isFiled(day)) await this.loadYear(yearOf(day));
  }

  private apply(rows: readonly RecordRow[]): void {
    this.standing.apply(rows);
    for (const shelf of this.shelves.values()) shelf.apply(rows);
    for (const { id, day } of rows) if (this.days.has(id)) this.days.set(id, day);
    this.changed.emit();
  }
}
