import type { Migration } from 'kysely';

export type UploadTables = Record<never, never>;

export const uploadMigrations: Record<string, Migration> = {};
