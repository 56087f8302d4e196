import type { Migration } from 'kysely';

export const ROLES = ['childminder', 'agent'] as const;
export type Role = (typeof ROLES)[number];

export interface AccountTables {
  /** One address may have both roles, as two users that share nothing. */
  users: { id: string; email: string; role: Role; created_at_ms: number };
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
    },
  },
};
