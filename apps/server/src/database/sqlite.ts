import Sqlite from 'better-sqlite3';
import { type Dialect, SqliteDialect } from 'kysely';

export function sqliteDialect(path: string): Dialect {
  const connection = new Sqlite(path);
  connection.pragma('journal_mode = WAL');
  // With WAL's usual NORMAL, a power cut may undo a commit that we acknowledged.
  connection.pragma('synchronous = FULL');
  connection.pragma('foreign_keys = ON');
  connection.pragma('secure_delete = ON');
  return new SqliteDialect({ database: connection });
}
