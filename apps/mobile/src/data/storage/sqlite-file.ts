import type { SqliteConnection, SqliteDriver } from '@/platform/sqlite.types';
import { takeTurns } from '../turns';

/** One connection, shared by the collections of a database. */
export interface SqliteFile {
  /** Has the connection to itself, so that nothing reads from or writes into another's transaction. */
  use<Value>(work: (connection: SqliteConnection) => Promise<Value>): Promise<Value>;
  release(): Promise<void>;
}

const SETTINGS = [
  // Twice the usual size, which speeds up a large commit. A file keeps the size that it was made with.
  'PRAGMA page_size = 8192',
  'PRAGMA journal_mode = WAL',
  // A saved record must outlive a battery that runs out.
  'PRAGMA synchronous = FULL',
  // Mapped, rows that lie all over the file are read in half the time.
  `PRAGMA mmap_size = ${256 * 1024 * 1024}`,
].join(';');

export async function inTransaction<Value>(
  connection: SqliteConnection,
  work: () => Promise<Value>,
): Promise<Value> {
  await connection.execAsync('BEGIN IMMEDIATE');
  try {
    const value = await work();
    await connection.execAsync('COMMIT');
    return value;
  } catch (error) {
    // On a full disk SQLite has rolled back by itself, and this second error would hide the first.
    await connection.execAsync('ROLLBACK').catch(() => {});
    throw error;
  }
}

/** Gives a way to open files. A file closes with its last user, and is deleted if no table is left in it. */
export function sqliteFiles(driver: SqliteDriver): (fileName: string) => SqliteFile {
  const inTurn = takeTurns();
  const connections = new Map<string, SqliteConnection>();
  const userCounts = new Map<string, number>();

  async function connect(fileName: string): Promise<SqliteConnection> {
    const connection = await driver.openDatabaseAsync(fileName);
    connections.set(fileName, connection);
    await connection.execAsync(SETTINGS);
    return connection;
  }

  async function closeIfUnused(fileName: string): Promise<void> {
    const connection = connections.get(fileName);
    if (!connection || userCounts.get(fileName)) return;
    connections.delete(fileName);
    const tables = await connection
      .getAllAsync('SELECT 1 FROM sqlite_master LIMIT 1', [])
      .finally(() => connection.closeAsync());
    if (tables.length === 0) await driver.deleteDatabaseAsync(fileName);
  }

  return (fileName) => {
    const countUsers = (step: number): unknown =>
      userCounts.set(fileName, (userCounts.get(fileName) ?? 0) + step);
    countUsers(1);
    return {
      use: (work) => inTurn(async () => work(connections.get(fileName) ?? (await connect(fileName)))),
      release(): Promise<void> {
        countUsers(-1);
        return inTurn(() => closeIfUnused(fileName));
      },
    };
  };
}
