import { hash, randomBytes, randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS } from '@childminder/core/dates';
import { accept, type Result, refuse } from '@childminder/core/result';
import type { Role } from '../accounts/tables';
import { compileOnce } from '../database/compile-once';
import type { Database } from '../database/database';
import type { Services } from '../services';

const IDLE_LIMIT_MS: Record<Role, number> = { childminder: 90 * DAY_MS, agent: 12 * HOUR_MS };
/** Noting every request would turn each read into a write. */
const LAST_SEEN_PRECISION_MS = HOUR_MS;
/** How long a device that has gone quiet can still be told that its account was deleted. */
const KEEP_ENDED_SESSION_MS = 730 * DAY_MS;

export interface Session {
  readonly id: string;
  readonly userId: string;
  readonly role: Role;
  /** How far her records had come when the token was checked, which is all that most syncs ask. */
  readonly head: { readonly epoch: string | null; readonly revision: number | null };
}

export interface Device {
  readonly id: string;
  readonly name: string;
  readonly signedInAt: string;
  readonly lastSeenAt: string;
  readonly isCurrent: boolean;
}

function hashToken(token: string): string {
  return hash('sha256', token, 'base64url');
}

/** Returns the token, of which only the hash is stored. */
export async function openSession(
  db: Database,
  { userId, deviceName }: { userId: string; deviceName: string },
  nowMs: number,
): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await db
    .insertInto('sessions')
    .values({
      token_hash: hashToken(token),
      id: randomUUID(),
      user_id: userId,
      device_name: deviceName,
      created_at_ms: nowMs,
      last_seen_at_ms: nowMs,
    })
    .execute();
  return token;
}

const selectSession = compileOnce((db, { tokenHash }: { tokenHash: string }) =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.user_id')
    .leftJoin('sync_heads', 'sync_heads.user_id', 'sessions.user_id')
    .select([
      'sessions.id',
      'sessions.user_id',
      'role',
      'last_seen_at_ms',
      'revoked_at_ms',
      'epoch',
      'revision',
    ])
    .where('token_hash', '=', tokenHash),
);

export async function resumeSession(
  { db, writer }: Pick<Services, 'db' | 'writer'>,
  token: string,
  nowMs: number,
): Promise<Result<Session, 'signed-out' | 'account-deleted'>> {
  const tokenHash = hashToken(token);
  const [row] = await selectSession(db, { tokenHash });
  if (!row) return refuse((await isOfDeletedAccount(db, tokenHash)) ? 'account-deleted' : 'signed-out');

  const idleMs = nowMs - row.last_seen_at_ms;
  if (row.revoked_at_ms !== null || idleMs > IDLE_LIMIT_MS[row.role]) return refuse('signed-out');
  if (idleMs > LAST_SEEN_PRECISION_MS) {
    // On a full disk she must still be able to read. The next request tries again.
    await writer.write('markSeen', { tokenHash, nowMs }).catch(() => undefined);
  }
  const { id, user_id: userId, role, epoch, revision } = row;
  return accept({ id, userId, role, head: { epoch, revision } });
}

export async function markSeen(
  db: Database,
  { tokenHash, nowMs }: { tokenHash: string; nowMs: number },
): Promise<void> {
  await db
    .updateTable('sessions')
    .set({ last_seen_at_ms: nowMs })
    .where('token_hash', '=', tokenHash)
    .execute();
}

async function isOfDeletedAccount(db: Database, tokenHash: string): Promise<boolean> {
  const row = await db
    .selectFrom('deleted_account_tokens')
    .select('token_hash')
    .where('token_hash', '=', tokenHash)
    .executeTakeFirst();
  return row !== undefined;
}

/** Says whether the user has such a session. */
export async function revokeSession(
  db: Database,
  { id, userId }: Pick<Session, 'id' | 'userId'>,
  nowMs: number,
): Promise<boolean> {
  const { numUpdatedRows } = await db
    .updateTable('sessions')
    .set({ revoked_at_ms: nowMs })
    .where('user_id', '=', userId)
    .where('id', '=', id)
    .executeTakeFirst();
  return numUpdatedRows > 0;
}

export async function listDevices(db: Database, current: Session, nowMs: number): Promise<Device[]> {
  const rows = await db
    .selectFrom('sessions')
    .select(['id', 'device_name', 'created_at_ms', 'last_seen_at_ms'])
    .where('user_id', '=', current.userId)
    .where('revoked_at_ms', 'is', null)
    .where('last_seen_at_ms', '>=', nowMs - IDLE_LIMIT_MS[current.role])
    .orderBy('last_seen_at_ms', 'desc')
    .execute();
  return rows.map((row) => ({
    id: row.id,
    name: row.device_name,
    signedInAt: new Date(row.created_at_ms).toISOString(),
    lastSeenAt: new Date(row.last_seen_at_ms).toISOString(),
    isCurrent: row.id === current.id,
  }));
}

export async function forgetOldSessions(db: Database, nowMs: number): Promise<void> {
  await db
    .deleteFrom('sessions')
    .where('last_seen_at_ms', '<', nowMs - KEEP_ENDED_SESSION_MS)
    .execute();
}
