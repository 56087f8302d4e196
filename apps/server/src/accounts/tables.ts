import { randomUUID } from 'node:crypto';
import type { Migration } from 'kysely';

export const ROLES = ['childminder', 'agent'] as const;
export type Role = (typeof ROLES)[number];

export interface AccountTables {
  /** One address may have both roles, as two users that share nothing. */
  users: { id: string; email: string; role: Role; created_at_ms: number };
  /** Ids that are never handed out again. */
  deleted_users: { id: string };
  /** One row: the secret from which user ids are derived. */
  user_id_key: { secret: string };
}

export const accountMigrations: Record<string, Migration> = {
  '0001-users': {
    async up(db): Promise<void> {
      await db.schema
        .createTable('users')
        .addColumn('id', 'text', (column) => column.primaryKey())
        .addColumn('email', 'text', (column) => column.notNull())
        .addColumn('role', 'text', (column) => column.notNull())
        .addColumn('created_at_ms', 'bigint', (column) => column.notNull())
        .addUniqueConstraint('users_email_role', ['email', 'role'])
        .execute();
      await db.schema
        .createTable('deleted_users')
        .addColumn('id', 'text', (column) => column.primaryKey())
        .execute();
      await db.schema
        .createTable('user_id_key')
        .addColumn('secret', 'text', (column) => column.primaryKey())
        .execute();
      await db.insertInto('user_id_key').values({ secret: randomUUID() }).execute();
    },
  },
};
