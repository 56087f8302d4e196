import type { Migration } from 'kysely';

export interface AuthTables {
  sign_in_codes: { email: string; salt: string; code_hash: string; tries: number; expires_at_ms: number };
  sessions: {
    token_hash: string;
    id: string;
    user_id: string;
    device_name: string;
    created_at_ms: number;
    last_seen_at_ms: number;
    /** Set when it is signed out from elsewhere. The row stays, so the device can hear of a later deletion. */
    revoked_at_ms: number | null;
  };
  deleted_account_tokens: { token_hash: string };
}

export const authMigrations: Record<string, Migration> = {
  '0002-auth': {
    async up(db): Promise<void> {
      await db.schema
        .createTable('sign_in_codes')
        .addColumn('email', 'text', (column) => column.primaryKey())
        .addColumn('salt', 'text', (column) => column.notNull())
        .addColumn('code_hash', 'text', (column) => column.notNull())
        .addColumn('tries', 'integer', (column) => column.notNull())
        .addColumn('expires_at_ms', 'bigint', (column) => column.notNull())
        .execute();
      await db.schema
        .createTable('sessions')
        .addColumn('token_hash', 'text', (column) => column.primaryKey())
        .addColumn('id', 'text', (column) => column.notNull())
        .addColumn('user_id', 'text', (column) => column.notNull().references('users.id').onDelete('cascade'))
        .addColumn('device_name', 'text', (column) => column.notNull())
        .addColumn('created_at_ms', 'bigint', (column) => column.notNull())
        .addColumn('last_seen_at_ms', 'bigint', (column) => column.notNull())
        .addColumn('revoked_at_ms', 'bigint')
        .execute();
      await db.schema.createIndex('sessions_user').on('sessions').column('user_id').execute();
      await db.schema
        .createTable('deleted_account_tokens')
        .addColumn('token_hash', 'text', (column) => column.primaryKey())
        .execute();
    },
  },
};
