import { type Migration, sql } from 'kysely';
import { fileStoredRecords } from './filing';

export interface SyncTables {
  /** One row per account. Every push locks it, so an account's revisions commit in order. */
  sync_heads: { user_id: string; epoch: string; revision: number; stored_bytes: number };
  /** `body` is the record as JSON. A deleted record stays, so that every device hears of it. */
  records: {
    user_id: string;
    id: string;
    revision: number;
    deleted: 0 | 1;
    body: string;
    /** Null for a record that the pull of any year includes. */
    filed_year: number | null;
  };
}

export const syncMigrations: Record<string, Migration> = {
  '0004-records': {
    async up(db): Promise<void> {
      await db.schema
        .createTable('sync_heads')
        .addColumn('user_id', 'text', (column) =>
          column.primaryKey().references('users.id').onDelete('cascade'),
        )
        .addColumn('epoch', 'text', (column) => column.notNull())
        .addColumn('revision', 'bigint', (column) => column.notNull())
        .addColumn('stored_bytes', 'bigint', (column) => column.notNull())
        .execute();
      await db.schema
        .createTable('records')
        .addColumn('user_id', 'text', (column) => column.notNull().references('users.id').onDelete('cascade'))
        .addColumn('id', 'text', (column) => column.notNull())
        .addColumn('revision', 'bigint', (column) => column.notNull())
        .addColumn('deleted', 'integer', (column) => column.notNull())
        .addColumn('body', 'text', (column) => column.notNull())
        .addPrimaryKeyConstraint('records_key', ['user_id', 'id'])
        .execute();
      await db.schema.createIndex('records_changes').on('records').columns(['user_id', 'revision']).execute();
      // For the sweep of deleted receipts' files, which would otherwise read every record.
      await sql`create index records_deleted on records (user_id, id) where deleted = 1`.execute(db);
    },
  },
  '0007-filing-years': {
    async up(db): Promise<void> {
      await db.schema.alterTable('records').addColumn('filed_year', 'integer').execute();
      await fileStoredRecords(db);
      // The pull of one year passes over the others in the index, and a push has no further index to write.
      await db.schema.dropIndex('records_changes').execute();
      await db.schema
        .createIndex('records_changes')
        .on('records')
        .columns(['user_id', 'revision', 'filed_year'])
        .execute();
    },
  },
};
