import { randomUUID } from 'node:crypto';
import type { SyncCheckpoint } from '@childminder/core/sync';
import { compileOnce } from '../database/compile-once';
import type { Database } from '../database/database';

/** How far an account's records have come. */
export interface Head {
  readonly epoch: string;
  readonly revision: number;
  readonly storedBytes: number;
}

const COLUMNS = ['epoch', 'revision', 'stored_bytes as storedBytes'] as const;

const selectHead = compileOnce((db, { userId }: { userId: string }) =>
  db.selectFrom('sync_heads').select(COLUMNS).where('user_id', '=', userId),
);

const upsertHead = compileOnce((db, { userId, epoch }: { userId: string; epoch: string }) =>
  db
    .insertInto('sync_heads')
    .values({ user_id: userId, epoch, revision: 0, stored_bytes: 0 })
    .onConflict((conflict) =>
      conflict.column('user_id').doUpdateSet((eb) => ({ revision: eb.ref('sync_heads.revision') })),
    )
    .returning(COLUMNS),
);

const updateHead = compileOnce(
  (db, { userId, revision, storedBytes }: { userId: string; revision: number; storedBytes: number }) =>
    db.updateTable('sync_heads').set({ revision, stored_bytes: storedBytes }).where('user_id', '=', userId),
);

export async function readHead(db: Database, userId: string): Promise<Head> {
  const [head] = await selectHead(db, { userId });
  return head ?? lockHead(db, userId);
}

/**
 * Holds the account's other pushes back until the transaction ends, on any instance. That is why a pull
 * cannot skip a write that commits late: revision n + 1 is not handed out before n has committed.
 */
export async function lockHead(db: Database, userId: string): Promise<Head> {
  const [head] = await upsertHead(db, { userId, epoch: randomUUID() });
  if (!head) throw new Error('The database returned no head');
  return head;
}

export async function writeHead(
  db: Database,
  userId: string,
  { revision, storedBytes }: Head,
): Promise<void> {
  await updateHead(db, { userId, revision, storedBytes });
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
