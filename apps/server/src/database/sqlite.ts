import Sqlite from 'better-sqlite3';
import {
  CompiledQuery,
  type DatabaseConnection,
  type Dialect,
  SqliteAdapter,
  SqliteDriver,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type TransactionSettings,
} from 'kysely';

const MAX_KEPT_STATEMENTS = 200;
/** Longer ones are bulk writes: large to keep, and seldom the same twice. */
const MAX_KEPT_SQL_LENGTH = 1000;

class WriteLockingDriver extends SqliteDriver {
  /** A transaction that takes the lock only at its first write fails if a command wrote in between. */
  override async beginTransaction(
    connection: DatabaseConnection,
    settings?: TransactionSettings,
  ): Promise<void> {
    const statement = settings?.accessMode === 'read only' ? 'begin' : 'begin immediate';
    await connection.executeQuery(CompiledQuery.raw(statement));
  }
}

class AtomicMigrationAdapter extends SqliteAdapter {
  /** SQLite does have it. Without it, a crash during an upgrade leaves half a schema. */
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

/** Kysely prepares every query anew, which costs more than running most of ours. */
function reuseStatements(connection: Sqlite.Database): Sqlite.Database {
  const prepare = connection.prepare.bind(connection);
  const kept = new Map<string, Sqlite.Statement>();
  return Object.assign(connection, {
    prepare(sql: string): Sqlite.Statement {
      const statement = kept.get(sql) ?? prepare(sql);
      if (kept.size > MAX_KEPT_STATEMENTS) kept.clear();
      if (sql.length <= MAX_KEPT_SQL_LENGTH) kept.set(sql, statement);
      return statement;
    },
  });
}

function connect(path: string): Sqlite.Database {
  const connection = new Sqlite(path);
  connection.pragma('journal_mode = WAL');
  // With WAL's usual NORMAL, a power cut may undo a commit that we acknowledged.
  connection.pragma('synchronous = FULL');
  // All writes wait while the log is copied into the database, which at SQLite's usual 1,000 pages takes 30 ms.
  connection.pragma('wal_autocheckpoint = 200');
  connection.pragma('foreign_keys = ON');
  connection.pragma('secure_delete = ON');
  return reuseStatements(connection);
}

export function sqliteDialect(path: string): Dialect {
  return {
    createDriver: () => new WriteLockingDriver({ database: async () => connect(path) }),
    createAdapter: () => new AtomicMigrationAdapter(),
    createQueryCompiler: () => new SqliteQueryCompiler(),
    createIntrospector: (db) => new SqliteIntrospector(db),
  };
}
