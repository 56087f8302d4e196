import type { Kysely } from 'kysely';
import type { AccountTables } from '../accounts/tables';
import type { AuthTables } from '../auth/tables';
import type { ChatTables } from '../chat/tables';
import type { RateLimitTables } from '../rate-limits/tables';
import type { SyncTables } from '../sync/tables';
import type { UploadTables } from '../uploads/tables';

/**
 * Columns are `text`, `integer` or `bigint` and never count up by themselves, so that the same queries run on
 * SQLite and PostgreSQL and rows copy between them. What belongs to a user references `users.id` with
 * `on delete cascade`.
 */
export type Tables = AccountTables & AuthTables & RateLimitTables & SyncTables & UploadTables & ChatTables;

export type Database = Kysely<Tables>;
