import type { Migration } from 'kysely';

export type ChatTables = Record<never, never>;

export const chatMigrations: Record<string, Migration> = {};
