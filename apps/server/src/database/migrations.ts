import { type Migration, Migrator } from 'kysely';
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

export async function migrate(db: Database): Promise<void> {
  const migrator = new Migrator({ db, provider: { getMigrations: async () => MIGRATIONS } });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error;
}
