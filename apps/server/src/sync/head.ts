import { randomUUID } from 'node:crypto';
import type { SyncCheckpoint } from '@childminder/core/sync';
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

/**
 * A device that has read further than we have written proves that the database was put back by other means than
 * `restore`, such as a disk snapshot. A new epoch makes her devices send back what is missing.
 */
export async function renewIfRolledBack(
  db: Database,
  userId: string,
  { head, checkpoint }: { head: Head; checkpoint: SyncCheckpoint | undefined },
): Promise<Head> {
  if (checkpoint?.epoch !== head.epoch || checkpoint.revision <= head.revision) return head;
  await db
    .updateTable('sync_heads')
    .set({ epoch: randomUUID() })
    .where('user_id', '=', userId)
    .where('epoch', '=', head.epoch)
    .execute();
  return readHead(db, userId);
}
