import { randomUUID } from 'node:crypto';
import { deleteUser } from '../accounts/users';
import type { Database } from '../database/database';
import { copyTables, inSnapshot, listTables } from './copy-tables';

/** Replaces all of `target` with an SQLite database of the same version, in one transaction. */
export async function replaceDatabase(sqlite: Database, target: Database): Promise<void> {
  const tables = await listTables(sqlite);
  await target.transaction().execute(async (transaction) => {
    const endAccessAgain = await rememberEndedAccess(transaction);
    await inSnapshot(sqlite, (snapshot) => copyTables(tables, snapshot, transaction));
    await endAccessAgain();
    // Revisions will be handed out a second time. A new epoch tells each device to send back what we lack.
    await transaction.updateTable('sync_heads').set({ epoch: randomUUID() }).execute();
  });
}

/** Going back in time must not bring back a deleted account, or the session of a stolen phone. */
async function rememberEndedAccess(db: Database): Promise<() => Promise<void>> {
  const deletedUsers = await db.selectFrom('deleted_users').selectAll().execute();
  const deletedTokens = await db.selectFrom('deleted_account_tokens').selectAll().execute();
  const revoked = await db
    .selectFrom('sessions')
    .select(['token_hash', 'revoked_at_ms'])
    .where('revoked_at_ms', 'is not', null)
    .execute();

  return async () => {
    for (const { id } of deletedUsers) await deleteUser(db, id);
    for (const token of deletedTokens) {
      await db
        .insertInto('deleted_account_tokens')
        .values(token)
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    }
    for (const { token_hash, revoked_at_ms } of revoked) {
      await db.updateTable('sessions').set({ revoked_at_ms }).where('token_hash', '=', token_hash).execute();
    }
  };
}
