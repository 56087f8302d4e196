import {
  type BulkWriteRow,
  categorizeBulkWriteRows,
  type EventBulk,
  ensureRxStorageInstanceParamsAreCorrect,
  getPrimaryFieldOfPrimaryKey,
  getQueryMatcher,
  getSortComparator,
  now,
  type PreparedQuery,
  RXDB_VERSION,
  type RxDocumentData,
  type RxJsonSchema,
  type RxStorageBulkWriteResponse,
  type RxStorageChangeEvent,
  type RxStorageCountResult,
  type RxStorageDefaultCheckpoint,
  type RxStorageInstance,
  type RxStorageInstanceCreationParams,
  type RxStorageQueryResult,
  type StringKeys,
} from 'rxdb/plugins/core';
import { type Observable, Subject } from 'rxjs';
import type { SqliteConnection, SqliteDriver } from '@/platform/sqlite.types';
import type { DeviceStorage } from './device-storage.types';
import { inTransaction, type SqliteFile, sqliteFiles } from './sqlite-file';
import { rangeSatisfiesSelector, SqliteTable, type Statement } from './sqlite-table';

type Changes<Doc> = EventBulk<RxStorageChangeEvent<RxDocumentData<Doc>>, RxStorageDefaultCheckpoint>;

async function readDocuments<Doc>(
  connection: SqliteConnection,
  { sql, params }: Statement,
): Promise<RxDocumentData<Doc>[]> {
  const rows = await connection.getAllAsync<{ _json: string }>(sql, params);
  return rows.map((row) => JSON.parse(row._json));
}

class SqliteCollection<Doc> implements RxStorageInstance<Doc, unknown, unknown, RxStorageDefaultCheckpoint> {
  readonly databaseName: string;
  readonly collectionName: string;
  readonly schema: RxJsonSchema<RxDocumentData<Doc>>;
  readonly internals = {};
  readonly options = {};
  private readonly table: SqliteTable<Doc>;
  private readonly primaryKey: StringKeys<RxDocumentData<Doc>>;
  private readonly changes = new Subject<Changes<Doc>>();
  private closing?: Promise<void>;

  constructor(
    private readonly file: SqliteFile,
    { databaseName, collectionName, schema }: RxStorageInstanceCreationParams<Doc, unknown>,
  ) {
    this.databaseName = databaseName;
    this.collectionName = collectionName;
    this.schema = schema;
    this.table = new SqliteTable(`${collectionName}-${schema.version}`, schema);
    this.primaryKey = getPrimaryFieldOfPrimaryKey(schema.primaryKey);
  }

  create(): Promise<void> {
    return this.use((connection) =>
      inTransaction(connection, () => connection.execAsync(this.table.create())),
    );
  }

  async bulkWrite(rows: BulkWriteRow<Doc>[], context: string): Promise<RxStorageBulkWriteResponse<Doc>> {
    const idOf = (document: RxDocumentData<Doc>): string => document[this.primaryKey] as string;
    const { errors, eventBulk, newestRow } = await this.use((connection) =>
      inTransaction(connection, async () => {
        const ids = rows.map(({ document }) => idOf(document as RxDocumentData<Doc>));
        const stored = await readDocuments<Doc>(connection, this.table.selectByIds(ids));
        const storedById = new Map(stored.map((document) => [idOf(document), document]));
        const outcome = categorizeBulkWriteRows<Doc>(
          this,
          this.primaryKey as StringKeys<Doc>,
          storedById,
          rows,
          context,
        );
        const written = [...outcome.bulkInsertDocs, ...outcome.bulkUpdateDocs].map((row) => row.document);
        for (const { sql, params } of this.table.put(written)) await connection.runAsync(sql, params);
        return outcome;
      }),
    );
    if (newestRow && eventBulk.events.length > 0) {
      const { document } = newestRow;
      this.changes.next({ ...eventBulk, checkpoint: { id: idOf(document), lwt: document._meta.lwt } });
    }
    return { error: errors };
  }

  async findDocumentsById(ids: string[], withDeleted: boolean): Promise<RxDocumentData<Doc>[]> {
    const documents = await this.read(this.table.selectByIds(ids));
    return withDeleted ? documents : documents.filter((document) => !document._deleted);
  }

  async query({ query, queryPlan }: PreparedQuery<Doc>): Promise<RxStorageQueryResult<Doc>> {
    const end = query.limit === undefined ? undefined : query.skip + query.limit;
    const isExact = rangeSatisfiesSelector(queryPlan);
    const limit = isExact && queryPlan.sortSatisfiedByIndex ? end : undefined;
    const inRange = await this.read(this.table.selectRange(queryPlan, limit));
    const matches = isExact ? inRange : inRange.filter(getQueryMatcher(this.schema, query));
    if (!queryPlan.sortSatisfiedByIndex) matches.sort(getSortComparator(this.schema, query));
    return { documents: matches.slice(query.skip, end) };
  }

  async count(prepared: PreparedQuery<Doc>): Promise<RxStorageCountResult> {
    if (!rangeSatisfiesSelector(prepared.queryPlan)) {
      return { count: (await this.query(prepared)).documents.length, mode: 'slow' };
    }
    const { sql, params } = this.table.countRange(prepared.queryPlan);
    const [row] = await this.use((connection) => connection.getAllAsync<{ count: number }>(sql, params));
    return { count: row?.count ?? 0, mode: 'fast' };
  }

  getAttachmentData(): Promise<Blob> {
    return Promise.reject(
      new Error('This storage holds no attachments: files are kept outside the database.'),
    );
  }

  changeStream(): Observable<Changes<Doc>> {
    return this.changes.asObservable();
  }

  async cleanup(minimumDeletedMs: number): Promise<boolean> {
    const { sql, params } = this.table.deleteTombstones(now() - minimumDeletedMs);
    await this.use((connection) => connection.runAsync(sql, params));
    return true;
  }

  async remove(): Promise<void> {
    await this.use((connection) => connection.execAsync(this.table.drop()));
    await this.close();
  }

  close(): Promise<void> {
    this.changes.complete();
    this.closing ??= this.file.release();
    return this.closing;
  }

  private read(statement: Statement): Promise<RxDocumentData<Doc>[]> {
    return this.use((connection) => readDocuments<Doc>(connection, statement));
  }

  private use<Value>(work: (connection: SqliteConnection) => Promise<Value>): Promise<Value> {
    return this.closing
      ? Promise.reject(new Error(`${this.collectionName} is closed.`))
      : this.file.use(work);
  }
}

/** An RxStorage on expo-sqlite: a file for each database and a table for each collection. */
export function sqliteStorage(driver: SqliteDriver): DeviceStorage {
  const openFile = sqliteFiles(driver);
  return {
    isShared: false,
    rxStorage: {
      name: 'expo-sqlite',
      rxdbVersion: RXDB_VERSION,
      createStorageInstance: async (params) => {
        ensureRxStorageInstanceParamsAreCorrect(params);
        const collection = new SqliteCollection(openFile(`${params.databaseName}.db`), params);
        await collection.create().catch(async (error: unknown) => {
          await collection.close();
          throw error;
        });
        return collection;
      },
    },
  };
}
