import { randomBytes, randomInt, scrypt } from 'node:crypto';
import { MINUTE_MS } from '@childminder/core/dates';
import type { Database } from '../database/database';

export const CODE_LIFETIME_MINUTES = 10;
const CODE_DIGITS = 6;
const MAX_TRIES = 5;

/** There are only a million codes, so a fast hash would give one away to whoever reads the table. */
function hashCode(code: string, salt: string): Promise<string> {
  return new Promise((resolve, reject) => {
    scrypt(code, salt, 32, { cost: 4096 }, (error, hash) =>
      error ? reject(error) : resolve(hash.toString('base64url')),
    );
  });
}

/** Replaces the address's earlier code. */
export async function issueCode(db: Database, email: string, nowMs: number): Promise<string> {
  const code = String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0');
  const salt = randomBytes(16).toString('base64url');
  const fresh = {
    salt,
    code_hash: await hashCode(code, salt),
    tries: 0,
    expires_at_ms: nowMs + CODE_LIFETIME_MINUTES * MINUTE_MS,
  };
  await db
    .insertInto('sign_in_codes')
    .values({ email, ...fresh })
    .onConflict((conflict) => conflict.column('email').doUpdateSet(fresh))
    .execute();
  return code;
}

/** The try is counted before it is judged, so guesses sent at the same moment get no more than five. */
export async function redeemCode(
  db: Database,
  { email, code }: { email: string; code: string },
  nowMs: number,
): Promise<boolean> {
  const open = await db
    .updateTable('sign_in_codes')
    .set((eb) => ({ tries: eb('tries', '+', 1) }))
    .where('email', '=', email)
    .where('tries', '<', MAX_TRIES)
    .where('expires_at_ms', '>', nowMs)
    .returning('salt')
    .executeTakeFirst();
  if (!open) return false;

  const { numDeletedRows } = await db
    .deleteFrom('sign_in_codes')
    .where('email', '=', email)
    .where('code_hash', '=', await hashCode(code, open.salt))
    .executeTakeFirst();
  return numDeletedRows > 0;
}

export async function forgetExpiredCodes(db: Database, nowMs: number): Promise<void> {
  await db.deleteFrom('sign_in_codes').where('expires_at_ms', '<=', nowMs).execute();
}
