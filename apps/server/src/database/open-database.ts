import { existsSync } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { Kysely } from 'kysely';
import type { Settings } from '../settings/settings';
import type { Database, Tables } from './database';
import { migrate } from './migrations';

type DatabaseSettings = Pick<Settings, 'databaseUrl' | 'dataDir'>;

export function sqlitePath(dataDir: string): string {
  return join(dataDir, 'database.sqlite');
}

/** A command that ran without the server's settings would otherwise make a second, empty database. */
export function requireDatabase({ databaseUrl, dataDir }: DatabaseSettings): void {
  if (!databaseUrl && !existsSync(sqlitePath(dataDir))) {
    throw new Error(`There is no database in ${dataDir}; is DATA_DIR right?`);
  }
}

/** Opens the database and brings it up to date. Close it with `destroy()`. */
export async function openDatabase(settings: DatabaseSettings): Promise<Database> {
  const db = await connectDatabase(settings);
  try {
    await migrate(db);
    return db;
  } catch (error) {
    await db.destroy();
    throw error;
  }
}

/** Opens the database as it is, at whatever version. */
export async function connectDatabase({ databaseUrl, dataDir }: DatabaseSettings): Promise<Database> {
  if (databaseUrl) {
    const { postgresDialect } = await import('./postgres');
    return new Kysely<Tables>({ dialect: postgresDialect(databaseUrl) });
  }
  const { sqliteDialect } = await import('./sqlite');
  await mkdir(dataDir, { recursive: true, mode: 0o700 });
  return new Kysely<Tables>({ dialect: sqliteDialect(sqlitePath(dataDir)) });
}
