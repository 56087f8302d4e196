import { randomUUID } from 'node:crypto';
import type { Database } from '../database/database';

/** How far an account's records have come. */
export interface Head {
  readonly epoch: string;
  readonly revision: number;
  readonly storedBytes: number;
}

const COLUMNS = ['epoch', 'revision', 'stored_bytes as storedBytes'] as const;

export async function readHead(db: Database, userId: string): Promise<Head> {
  const head = await db
    .selectFrom('sync_heads')
    .select(COLUMNS)
    .where('user_id', '=', userId)
    .executeTakeFirst();
  return head ?? lockHead(db, userId);
}

/**
 * Holds the account's other pushes back until the transaction ends, on any instance. That is why a pull
 * cannot skip a write that commits late: revision n + 1 is not handed out before n has committed.
 */
export function lockHead(db: Database, userId: string): Promise<Head> {
  return db
    .insertInto('sync_heads')
    .values({ user_id: userId, epoch: randomUUID(), revision: 0, stored_bytes: 0 })
    .onConflict((conflict) =>
      conflict.column('user_id').doUpdateSet((eb) => ({ revision: eb.ref('sync_heads.revision') })),
    )
    .returning(COLUMNS)
    .executeTakeFirstOrThrow();
}

export async function writeHead(db: Database, userId: string, head: Head): Promise<void> {
  await db
    .updateTable('sync_heads')
    .set({ revision: head.revision, stored_bytes: head.storedBytes })
    .where('user_id', '=', userId)
    .execute();
}
