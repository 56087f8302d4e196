import { type Dialect, PostgresDialect } from 'kysely';
import pg from 'pg';

const CONNECT_TIMEOUT_MS = 5000;
/** With pg's ten seconds, each burst would first wait for new connections and their sign-in. */
const IDLE_TIMEOUT_MS = 180_000;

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
  return new PostgresDialect({ pool });
}
