import { DEFAULT_MIGRATION_LOCK_TABLE, DEFAULT_MIGRATION_TABLE, type Kysely, sql } from 'kysely';
import type { Database } from '../database/database';

const ROWS_PER_STEP = 500;

type Row = Record<string, unknown>;
type AnyDatabase = Kysely<Record<string, Row>>;

export interface TableShape {
  readonly name: string;
  readonly primaryKey: readonly string[];
}

/** Our tables as an SQLite database lists them: in order of creation, so each after those that it refers to. */
export async function listTables(sqlite: Database): Promise<TableShape[]> {
  const { rows } = await sql<{ name: string; keys: string }>`
    select master.name, (
      select json_group_array(name order by pk) from pragma_table_info(master.name) where pk > 0
    ) as keys
    from sqlite_master as master
    where type = 'table' and name not like 'sqlite_%'
      and name not in (${DEFAULT_MIGRATION_TABLE}, ${DEFAULT_MIGRATION_LOCK_TABLE})
    order by rowid`.execute(sqlite);
  return rows.map(({ name, keys }) => ({ name, primaryKey: JSON.parse(keys) }));
}

/** Runs `read` on the database as it is at one moment, while others go on writing. */
export function inSnapshot<Value>(
  db: Database,
  read: (snapshot: Database) => Promise<Value>,
): Promise<Value> {
  return db.transaction().setIsolationLevel('repeatable read').setAccessMode('read only').execute(read);
}

/** Replaces all rows of `to` with those of `from`, a few at a time. Either may be SQLite or PostgreSQL. */
export async function copyTables(tables: readonly TableShape[], from: Database, to: Database): Promise<void> {
  const target = to as unknown as AnyDatabase;
  for (const { name } of tables.toReversed()) await target.deleteFrom(name).execute();
  for (const table of tables) {
    let rows = await readStep(from, table, undefined);
    while (rows.length > 0) {
      await target.insertInto(table.name).values(rows).execute();
      rows = await readStep(from, table, rows.at(-1));
    }
  }
}

async function readStep(
  db: Database,
  { name, primaryKey }: TableShape,
  after: Row | undefined,
): Promise<Row[]> {
  const key = sql.join(primaryKey.map((column) => sql.id(column)));
  const where = after
    ? sql`where (${key}) > (${sql.join(primaryKey.map((column) => after[column]))})`
    : sql``;
  const query = sql<Row>`select * from ${sql.id(name)} ${where} order by ${key} limit ${ROWS_PER_STEP}`;
  return (await query.execute(db)).rows;
}
