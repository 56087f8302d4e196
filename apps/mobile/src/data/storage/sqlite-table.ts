import { inGroupsOf, sortedBy } from '@childminder/core/lists';
import {
  getPrimaryFieldOfPrimaryKey,
  INDEX_MAX,
  INDEX_MIN,
  objectPathMonad,
  type RxDocumentData,
  type RxJsonSchema,
  type RxQueryPlan,
  toArray,
} from 'rxdb/plugins/core';
import type { SqlValue } from '@/platform/sqlite.types';

export interface Statement {
  readonly sql: string;
  readonly params: SqlValue[];
}

/** Keeps a statement far below SQLite's limit of 32,766 parameters, with few trips to the native side. */
const ROWS_PER_STATEMENT = 200;

const quoted = (name: string): string => `"${name.replaceAll('"', '""')}"`;
const columnList = (fields: readonly string[]): string => fields.map(quoted).join(', ');

function toSqlValue(value: unknown): SqlValue {
  return typeof value === 'boolean' ? Number(value) : ((value ?? null) as SqlValue);
}

/** The SQL for one collection: each document as JSON, beside a real column for each indexed field. */
export class SqliteTable<Doc> {
  private readonly table: string;
  private readonly primaryKey: string;
  private readonly indexes: (readonly string[])[];
  private readonly fields: string[];
  private readonly leadingField: string;

  constructor(
    private readonly name: string,
    schema: RxJsonSchema<RxDocumentData<Doc>>,
  ) {
    this.table = quoted(name);
    this.primaryKey = getPrimaryFieldOfPrimaryKey(schema.primaryKey);
    this.indexes = (schema.indexes ?? []).map((index) => toArray(index));
    this.fields = [...new Set([this.primaryKey, '_deleted', '_meta.lwt', ...this.indexes.flat()])];
    this.leadingField = this.indexes[0]?.find((field) => field !== '_deleted') ?? this.primaryKey;
  }

  create(): string {
    const columns = `${columnList(this.fields)}, _json TEXT NOT NULL, PRIMARY KEY (${quoted(this.primaryKey)})`;
    const indexes = this.indexes.map(
      (fields) =>
        `CREATE INDEX IF NOT EXISTS ${this.indexName(fields)} ON ${this.table} (${columnList(this.keyOf(fields))})`,
    );
    return [`CREATE TABLE IF NOT EXISTS ${this.table} (${columns})`, ...indexes].join(';');
  }

  drop(): string {
    return `DROP TABLE IF EXISTS ${this.table}`;
  }

  /**
   * New rows go in sorted by the first index, and a changed row keeps its place. A stretch of that index, such as a year,
   * then lies on few pages of the file.
   */
  *put(documents: readonly RxDocumentData<Doc>[]): Generator<Statement> {
    const readers = this.fields.map((field) => objectPathMonad<RxDocumentData<Doc>, unknown>(field));
    const placeholders = `(${'?, '.repeat(readers.length)}?)`;
    const columns = [...this.fields, '_json'];
    const changes = columns
      .filter((column) => column !== this.primaryKey)
      .map((column) => `${quoted(column)} = excluded.${quoted(column)}`);
    const sorted = sortedBy(documents, objectPathMonad<RxDocumentData<Doc>, string>(this.leadingField));
    for (const batch of inGroupsOf(sorted, ROWS_PER_STATEMENT)) {
      const params: SqlValue[] = [];
      for (const document of batch) {
        for (const read of readers) params.push(toSqlValue(read(document)));
        params.push(JSON.stringify(document));
      }
      const rows = batch.map(() => placeholders).join(', ');
      const insert = `INSERT INTO ${this.table} (${columnList(columns)}) VALUES ${rows}`;
      yield { sql: `${insert} ON CONFLICT DO UPDATE SET ${changes.join(', ')}`, params };
    }
  }

  selectByIds(ids: readonly string[]): Statement {
    const where = `${quoted(this.primaryKey)} IN (SELECT value FROM json_each(?))`;
    return { sql: `SELECT _json FROM ${this.table} WHERE ${where}`, params: [JSON.stringify(ids)] };
  }

  /** The stretch of the index that RxDB's plan names, in the order of that index. */
  selectRange(plan: RxQueryPlan, limit = -1): Statement {
    const { sql, params } = this.rangeOf(plan);
    const order = columnList(plan.index);
    return { sql: `SELECT _json ${sql} ORDER BY ${order} LIMIT ?`, params: [...params, limit] };
  }

  countRange(plan: RxQueryPlan): Statement {
    const { sql, params } = this.rangeOf(plan);
    return { sql: `SELECT count(*) AS count ${sql}`, params };
  }

  deleteTombstones(writtenBefore: number): Statement {
    return {
      sql: `DELETE FROM ${this.table} WHERE _deleted = 1 AND "_meta.lwt" < ?`,
      params: [writtenBefore],
    };
  }

  /**
   * RxDB ends each index with the primary key, to settle ties. Random ids would double an index and scatter
   * its writes, so the few ties are sorted when they are read.
   */
  private keyOf(fields: readonly string[]): readonly string[] {
    const hasOwnField = fields.some((field) => field !== '_deleted' && field !== this.primaryKey);
    return hasOwnField && fields.at(-1) === this.primaryKey ? fields.slice(0, -1) : fields;
  }

  private indexName(fields: readonly string[]): string {
    return quoted(`${this.name}:${fields.join('+')}`);
  }

  private rangeOf({ index, startKeys, endKeys }: RxQueryPlan): Statement {
    const conditions = ['1'];
    const params: SqlValue[] = [];
    const bound = (field: string, operator: string, key: unknown): void => {
      if (key === INDEX_MIN || key === INDEX_MAX) return;
      conditions.push(`${quoted(field)} ${operator} ?`);
      params.push(toSqlValue(key));
    };
    for (const [position, field] of index.entries()) {
      const [start, end] = [startKeys[position], endKeys[position]];
      if (start === end && start !== INDEX_MIN && start !== INDEX_MAX) {
        bound(field, '=', start);
        continue;
      }
      bound(field, '>=', start);
      bound(field, '<=', end);
    }
    // Without statistics SQLite may prefer another index that happens to give the same order.
    const source = `${this.table} INDEXED BY ${this.indexName(index)}`;
    return { sql: `FROM ${source} WHERE ${conditions.join(' AND ')}`, params };
  }
}

/** The bounds in SQL include both ends, so a range with an open end still needs the selector. */
export function rangeSatisfiesSelector(plan: RxQueryPlan): boolean {
  return plan.selectorSatisfiedByIndex && plan.inclusiveStart && plan.inclusiveEnd;
}
