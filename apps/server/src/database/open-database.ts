import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { type Dialect, Kysely } from 'kysely';
import type { Settings } from '../settings/settings';
import type { Database, Tables } from './database';
import { migrate } from './migrations';

type DatabaseSettings = Pick<Settings, 'databaseUrl' | 'dataDir'>;

export const SQLITE_FILE = 'database.sqlite';

/** Opens the database and brings it up to date. Close it with `destroy()`. */
export async function openDatabase(settings: DatabaseSettings): Promise<Database> {
  const db = new Kysely<Tables>({ dialect: await chooseDialect(settings) });
  try {
    await migrate(db);
    return db;
  } catch (error) {
    await db.destroy();
    throw error;
  }
}

async function chooseDialect({ databaseUrl, dataDir }: DatabaseSettings): Promise<Dialect> {
  if (databaseUrl) return (await import('./postgres')).postgresDialect(databaseUrl);
  await mkdir(dataDir, { recursive: true, mode: 0o700 });
  return (await import('./sqlite')).sqliteDialect(join(dataDir, SQLITE_FILE));
}
