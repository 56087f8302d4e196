import type { Migration } from 'kysely';

export interface ChatTables {
  /** A childminder has one thread, whose id is her own. */
  chat_threads: {
    user_id: string;
    last_sequence: number;
    read_sequence: number;
    /** The time of her first message that is still unanswered. */
    waiting_since_ms: number | null;
  };
  chat_messages: {
    user_id: string;
    sequence: number;
    id: string;
    sender: 'user' | 'agent';
    body: string;
    attachment_key: string | null;
    sent_at_ms: number;
  };
}

export const chatMigrations: Record<string, Migration> = {
  '0006-chat': {
    async up(db): Promise<void> {
      await db.schema
        .createTable('chat_threads')
        .addColumn('user_id', 'text', (column) =>
          column.primaryKey().references('users.id').onDelete('cascade'),
        )
        .addColumn('last_sequence', 'integer', (column) => column.notNull())
        .addColumn('read_sequence', 'integer', (column) => column.notNull())
        .addColumn('waiting_since_ms', 'bigint')
        .execute();
      await db.schema
        .createTable('chat_messages')
        .addColumn('user_id', 'text', (column) => column.notNull().references('users.id').onDelete('cascade'))
        .addColumn('sequence', 'integer', (column) => column.notNull())
        .addColumn('id', 'text', (column) => column.notNull())
        .addColumn('sender', 'text', (column) => column.notNull())
        .addColumn('body', 'text', (column) => column.notNull())
        .addColumn('attachment_key', 'text')
        .addColumn('sent_at_ms', 'bigint', (column) => column.notNull())
        .addPrimaryKeyConstraint('chat_messages_place', ['user_id', 'sequence'])
        .addUniqueConstraint('chat_messages_id', ['user_id', 'id'])
        .execute();
    },
  },
};
