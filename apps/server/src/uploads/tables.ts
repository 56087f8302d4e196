import type { ReceiptMimeType } from '@childminder/core/receipts';
import type { Migration } from 'kysely';

export interface UploadTables {
  /** A receipt's file or a chat image. The row is written after the file, so it never points at half of one. */
  uploads: {
    user_id: string;
    id: string;
    mime_type: ReceiptMimeType;
    size_bytes: number;
    sha256: string;
    /** When the sweep first saw that its receipt is deleted. */
    unwanted_since_ms: number | null;
  };
}

export const uploadMigrations: Record<string, Migration> = {
  '0005-uploads': {
    async up(db): Promise<void> {
      await db.schema
        .createTable('uploads')
        .addColumn('user_id', 'text', (column) => column.notNull().references('users.id').onDelete('cascade'))
        .addColumn('id', 'text', (column) => column.notNull())
        .addColumn('mime_type', 'text', (column) => column.notNull())
        .addColumn('size_bytes', 'bigint', (column) => column.notNull())
        .addColumn('sha256', 'text', (column) => column.notNull())
        .addColumn('unwanted_since_ms', 'bigint')
        .addPrimaryKeyConstraint('uploads_key', ['user_id', 'id'])
        .execute();
    },
  },
};
