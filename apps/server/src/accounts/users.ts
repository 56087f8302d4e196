import { stored } from '@childminder/core/fields';
import { derivedId } from '@childminder/core/records';
import * as z from 'zod';
import type { Database } from '../database/database';
import type { Role } from './tables';

/** `Anna@Example.nl ` and `anna@example.nl` are one address. */
export const emailAddress = z.string('email-invalid').trim().toLowerCase().pipe(stored.email);

interface Identity {
  readonly email: string;
  readonly role: Role;
}

export async function findUserId(db: Database, { email, role }: Identity): Promise<string | undefined> {
  const user = await db
    .selectFrom('users')
    .select('id')
    .where('email', '=', email)
    .where('role', '=', role)
    .executeTakeFirst();
  return user?.id;
}

export async function findOrCreateUser(db: Database, identity: Identity, nowMs: number): Promise<string> {
  const existingId = await findUserId(db, identity);
  if (existingId) return existingId;

  const id = await deriveUserId(db, identity);
  await db
    .insertInto('users')
    .values({ id, email: identity.email, role: identity.role, created_at_ms: nowMs })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return id;
}

/**
 * Not random, because a device files its books under the id. After a restore from a backup that is older
 * than her account, she gets the same id again, and her device sends everything back.
 */
async function deriveUserId(db: Database, { email, role }: Identity): Promise<string> {
  const { secret } = await db.selectFrom('user_id_key').select('secret').executeTakeFirstOrThrow();
  for (let generation = 0; ; generation++) {
    const id = derivedId(secret, email, role, generation);
    const deleted = await db.selectFrom('deleted_users').select('id').where('id', '=', id).executeTakeFirst();
    if (!deleted) return id;
  }
}

/**
 * Removes the user and every row that belongs to her. Only her id and the hashes of her tokens stay,
 * so that her other devices learn that they must clear themselves.
 */
export async function deleteUser(db: Database, userId: string): Promise<void> {
  if (!db.isTransaction) return db.transaction().execute((transaction) => deleteUser(transaction, userId));
  await db
    .insertInto('deleted_account_tokens')
    .columns(['token_hash'])
    .expression(db.selectFrom('sessions').select('token_hash').where('user_id', '=', userId))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await db
    .insertInto('deleted_users')
    .values({ id: userId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await db.deleteFrom('users').where('id', '=', userId).execute();
}
