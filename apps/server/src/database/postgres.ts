import { hash } from 'node:crypto';
import { type Dialect, PostgresDialect } from 'kysely';
import pg from 'pg';

const CONNECT_TIMEOUT_MS = 5000;
/** With pg's ten seconds, each burst would first wait for new connections and their sign-in. */
const IDLE_TIMEOUT_MS = 180_000;
/** Statements with more values are bulk writes, seldom the same twice. So a connection keeps only a few hundred. */
const MAX_PREPARED_VALUES = 12;

/** PostgreSQL parses and plans a statement without a name anew, which costs more than running most of ours. */
function reuseStatements(client: pg.PoolClient): void {
  const query = client.query.bind(client);
  Object.assign(client, {
    query(text: string, values: unknown[]): Promise<pg.QueryResult> {
      const isKept = values.length > 0 && values.length <= MAX_PREPARED_VALUES;
      return query({ text, values, name: isKept ? hash('sha256', text, 'base64url') : undefined });
    },
  });
}

export function postgresDialect(connectionString: string): Dialect {
  const types = new pg.TypeOverrides();
  // Our bigints are times and counters, far below 2^53.
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({
    connectionString,
    types,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    idleTimeoutMillis: IDLE_TIMEOUT_MS,
  });
  // A dropped connection is replaced, and the query that used it fails; unheard, its event ends the process.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));
  pool.on('connect', reuseStatements);
  return new PostgresDialect({ pool });
}
