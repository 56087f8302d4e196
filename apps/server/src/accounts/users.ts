import { randomUUID } from 'node:crypto';
import { stored } from '@childminder/core/fields';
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
  const { id } = await db
    .insertInto('users')
    .values({ id: randomUUID(), email: identity.email, role: identity.role, created_at_ms: nowMs })
    .onConflict((conflict) => conflict.columns(['email', 'role']).doUpdateSet({ role: identity.role }))
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

/**
 * Removes the user and every row that belongs to her. Only the hashes of her tokens stay, linked to nobody,
 * so that her other devices learn that they must clear themselves.
 */
export async function deleteUser(db: Database, userId: string): Promise<void> {
  await db.transaction().execute(async (transaction) => {
    await transaction
      .insertInto('deleted_account_tokens')
      .columns(['token_hash'])
      .expression(transaction.selectFrom('sessions').select('token_hash').where('user_id', '=', userId))
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    await transaction.deleteFrom('users').where('id', '=', userId).execute();
  });
}
