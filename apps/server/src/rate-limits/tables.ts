import type { Migration } from 'kysely';

export interface RateLimitTables {
  rate_counters: { key_hash: string; used: number; resets_at_ms: number };
}

export const rateLimitMigrations: Record<string, Migration> = {
  '0003-rate-counters': {
    async up(db): Promise<void> {
      await db.schema
        .createTable('rate_counters')
        .addColumn('key_hash', 'text', (column) => column.primaryKey())
        .addColumn('used', 'integer', (column) => column.notNull())
        .addColumn('resets_at_ms', 'bigint', (column) => column.notNull())
        .execute();
    },
  },
};
