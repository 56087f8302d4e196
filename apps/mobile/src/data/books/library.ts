import { yearOf, yearRange } from '@childminder/core/dates';
import { type AnyRecord, type Books, isKnownKind, type Kind, type RecordOf } from '@childminder/core/records';
import { Signal } from '../signal';
import { DELETED, type RecordRow, STANDING } from '../storage/record-row';
import type { Table } from '../storage/table';
import { isOver, LOADED, type Loading, loading } from './loading';
import { Shelf } from './shelf';

/** No record is filed in this year, so its shelf holds the standing ones alone. */
const NO_YEAR = 0;

export const NOT_LOADED = Symbol('not loaded');

const LIVING = { $gte: STANDING };

const isFiled = (day: string): boolean => day !== DELETED && day !== STANDING;

function knownRecords(rows: Iterable<RecordRow>): AnyRecord[] {
  return [...rows]
    .filter((row) => !row.deleted && isKnownKind(row.kind))
    .map((row) => row.record as AnyRecord);
}

/** Reads records. A year is loaded when it is first asked for, and kept current from then on. */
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

  private constructor(private readonly table: Table<RecordRow>) {
    table.subscribe((rows) => this.apply(rows));
  }

  static async open(table: Table<RecordRow>): Promise<Library> {
    const library = new Library(table);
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
    const search = this.startLoading(this.search(id));
    this.searches.set(id, search);
    return search;
  }

  async find(id: string): Promise<AnyRecord | undefined> {
    return knownRecords((await this.table.find([id])).values())[0];
  }

  async allRecords(): Promise<AnyRecord[]> {
    return knownRecords(await this.table.select(['day'], { day: LIVING }));
  }

  async recordsOfKind<K extends Kind>(kind: K): Promise<RecordOf<K>[]> {
    const rows = await this.table.select(['kind', 'day'], { kind: { $eq: kind }, day: LIVING });
    return knownRecords(rows) as RecordOf<K>[];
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
    const { from, to } = yearRange(year);
    const shelf = new Shelf(year);
    const read = async (): Promise<RecordRow[]> => [
      ...(await this.table.select(['day'], { day: { $eq: STANDING } })),
      ...(await this.table.select(['day'], { day: { $gte: from, $lte: to } })),
    ];
    await this.table.load(read, (rows) => {
      shelf.apply(rows);
      this.shelves.set(year, shelf);
    });
    this.changed.emit();
  }

  private async search(id: string): Promise<void> {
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
