import {
  getHeightOfRevision,
  type MangoQuerySelector,
  normalizeMangoQuery,
  prepareQuery,
  type RxCollection,
  type RxDocumentData,
} from 'rxdb/plugins/core';
import { type InTurn, takeTurns } from '../turns';

export interface Identified {
  readonly id: string;
}

/** Decides what to write, given the rows as they are stored now. It may be asked again. */
export type Revise<Row> = (stored: ReadonlyMap<string, Row>) => readonly Row[];

/**
 * An RxDB collection, read and written as plain rows. An RxDocument around each of a year's records would
 * cost more than loading them does.
 */
export class Table<Row extends Identified> {
  private readonly inTurn: InTurn = takeTurns();
  private readonly listeners = new Set<(rows: readonly Row[]) => void>();
  private readonly heights = new Map<string, number>();

  constructor(private readonly collection: RxCollection<Row>) {
    collection.storageInstance.changeStream().subscribe(({ events }) => {
      const rows = events.map((event) => event.documentData).filter((row) => this.isNews(row));
      for (const listener of this.listeners) listener(rows);
    });
  }

  /** Hears of every written row, also from other tabs. A write resolves after its listeners have run. */
  subscribe(listener: (rows: readonly Row[]) => void): void {
    this.listeners.add(listener);
  }

  async find(ids: readonly string[]): Promise<Map<string, RxDocumentData<Row>>> {
    const rows = await this.collection.storageInstance.findDocumentsById([...ids], true);
    return new Map(rows.map((row) => [row.id, row]));
  }

  /** The selector must name a stretch of the index on `fields`. */
  async select(fields: readonly string[], selector: MangoQuerySelector<Row>): Promise<Row[]> {
    const { storageInstance } = this.collection;
    const query = normalizeMangoQuery(storageInstance.schema, {
      selector: { ...selector, _deleted: { $eq: false } } as MangoQuerySelector<Row>,
      index: ['_deleted', ...fields],
    });
    return (await storageInstance.query(prepareQuery<Row>(storageInstance.schema, query))).documents;
  }

  /** Hands `apply` what `read` found and then whatever was written meanwhile, so that it misses nothing. */
  load(read: () => Promise<readonly Row[]>, apply: (rows: readonly Row[]) => void): Promise<void> {
    return this.inTurn(async () => {
      const meanwhile: (readonly Row[])[] = [];
      const collect = (rows: readonly Row[]): unknown => meanwhile.push(rows);
      this.listeners.add(collect);
      const found = await read().finally(() => this.listeners.delete(collect));
      apply(found.concat(...meanwhile));
    });
  }

  /** One transaction. Only rows that another tab changed in between are revised and written again. */
  update(ids: readonly string[], revise: Revise<Row>): Promise<void> {
    return this.inTurn(async () => {
      let pending = new Set(ids);
      while (pending.size > 0) {
        const stored = await this.find(ids);
        const rows = revise(stored).filter((row) => pending.has(row.id));
        pending = await this.write(rows, stored);
      }
    });
  }

  private async write(
    rows: readonly Row[],
    stored: ReadonlyMap<string, RxDocumentData<Row>>,
  ): Promise<Set<string>> {
    if (rows.length === 0) return new Set();
    const writes = rows.map((row) => ({
      previous: stored.get(row.id),
      // RxDB fills in the revision and the time.
      document: { _deleted: false, ...row, _attachments: {}, _rev: '', _meta: { lwt: 0 } },
    }));
    const { error: errors } = await this.collection.storageInstance.bulkWrite(writes, 'app');
    const failure = errors.find(({ status }) => status !== 409);
    if (failure) throw new Error(`Writing a row failed with status ${failure.status}.`);
    return new Set(errors.map(({ documentId }) => documentId));
  }

  /** Another tab's event can arrive after a later write to the same row. */
  private isNews(row: RxDocumentData<Row>): boolean {
    if (!this.collection.database.multiInstance) return true;
    const height = getHeightOfRevision(row._rev);
    if (height <= (this.heights.get(row.id) ?? 0)) return false;
    this.heights.set(row.id, height);
    return true;
  }
}
