import { DEFAULT_MIGRATION_TABLE, type Migration, Migrator, sql } from 'kysely';
import { accountMigrations } from '../accounts/tables';
import { authMigrations } from '../auth/tables';
import { chatMigrations } from '../chat/tables';
import { rateLimitMigrations } from '../rate-limits/tables';
import { syncMigrations } from '../sync/tables';
import { uploadMigrations } from '../uploads/tables';
import type { Database } from './database';

/** They run in the order of their names. A released one never changes. */
const MIGRATIONS: Record<string, Migration> = {
  ...accountMigrations,
  ...authMigrations,
  ...rateLimitMigrations,
  ...syncMigrations,
  ...uploadMigrations,
  ...chatMigrations,
};

/** The name of the last migration that has run; undefined for an empty database. Changes nothing. */
export async function storedVersion(db: Database): Promise<string | undefined> {
  const tables = await db.introspection.getTables({ withInternalKyselyTables: true });
  if (!tables.some(({ name }) => name === DEFAULT_MIGRATION_TABLE)) return undefined;

  const { rows } = await sql<{ name: string }>`select name from ${sql.id(DEFAULT_MIGRATION_TABLE)}`.execute(
    db,
  );
  const names = rows.map(({ name }) => name).sort();
  const unknown = names.find((name) => !Object.hasOwn(MIGRATIONS, name));
  if (unknown) {
    throw new Error(
      `This data was written by a newer version of Childminder Admin (${unknown}) and is left untouched. Install that version.`,
    );
  }
  return names.at(-1);
}

/** Up to `version`, or else the latest. All or nothing. */
export async function migrate(db: Database, version?: string): Promise<void> {
  await storedVersion(db);
  const migrator = new Migrator({ db, provider: { getMigrations: async () => MIGRATIONS } });
  const { error } = await (version ? migrator.migrateTo(version) : migrator.migrateToLatest());
  if (error) throw error;
}
