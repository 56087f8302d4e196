import { rmSync } from 'node:fs';
import { join } from 'node:path';
import BetterSqlite from 'better-sqlite3';
import type { SqliteConnection, SqliteDriver } from '@/platform/sqlite.types';

function connectionTo(database: BetterSqlite.Database, close: () => void): SqliteConnection {
  return {
    execAsync: async (sql) => void database.exec(sql),
    runAsync: async (sql, params) => database.prepare(sql).run(params),
    getAllAsync: async <Row>(sql: string, params: unknown[]) => database.prepare(sql).all(params) as Row[],
    closeAsync: async () => close(),
  };
}

/** Real SQLite in the place of expo-sqlite, with its files in `folder`. */
export function sqliteOnDisk(folder: string): SqliteDriver {
  return {
    async openDatabaseAsync(fileName) {
      const database = new BetterSqlite(join(folder, fileName));
      return connectionTo(database, () => database.close());
    },
    deleteDatabaseAsync: async (fileName) => rmSync(join(folder, fileName)),
  };
}

export interface SqliteInMemory extends SqliteDriver {
  /** The files that the device holds. Clear it for a fresh device. */
  readonly files: Map<string, BetterSqlite.Database>;
  /** Once this many more transactions have been committed, nothing reaches the disk, as in a killed app. */
  commitsLeft: number;
}

/** The same in memory. A file outlives its connection, as on a phone. */
export function sqliteInMemory(): SqliteInMemory {
  const files = new Map<string, BetterSqlite.Database>();
  const driver: SqliteInMemory = {
    files,
    commitsLeft: Infinity,
    async openDatabaseAsync(fileName) {
      const database = files.get(fileName) ?? new BetterSqlite(':memory:');
      files.set(fileName, database);
      const connection = connectionTo(database, () => {});
      const execAsync = async (sql: string): Promise<void> => {
        if (sql === 'COMMIT' && driver.commitsLeft-- <= 0) throw new Error('disk I/O error');
        await connection.execAsync(sql);
      };
      return { ...connection, execAsync };
    },
    async deleteDatabaseAsync(fileName) {
      files.get(fileName)?.close();
      files.delete(fileName);
    },
  };
  return driver;
}

/** The statements that make this database again. */
export function dumpOf(database: BetterSqlite.Database): string {
  const parts = database
    .prepare<[], { type: string; name: string; sql: string }>(
      'SELECT * FROM sqlite_master WHERE sql NOT NULL',
    )
    .all();
  const inserts = parts
    .filter(({ type }) => type === 'table')
    .flatMap(({ name }) => {
      const columns = database.prepare(`SELECT * FROM "${name}"`).columns();
      const values = columns.map((column) => `quote("${column.name}")`).join(` || ', ' || `);
      const rows = database.prepare(`SELECT ${values} FROM "${name}"`).pluck().all();
      return rows.map((row) => `INSERT INTO "${name}" VALUES (${row})`);
    });
  return `${[...parts.map(({ sql }) => sql), ...inserts].join(';\n')};\n`;
}
