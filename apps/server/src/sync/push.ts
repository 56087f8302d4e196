import { isDeepStrictEqual } from 'node:util';
import type { PushedRecord, SyncCheckpoint, SyncReply } from '@childminder/core/sync';
import type { Database } from '../database/database';
import { checkRecord, type Refusal } from './check-record';
import { filingYear } from './filing';
import { type Head, lockHead, renewIfRolledBack, writeHead } from './head';
import { RECORD_COLUMNS, type RecordRow } from './record-row';

export const MAX_ACCOUNT_RECORD_BYTES = 100 * 1024 * 1024;

export interface PushOutcome {
  readonly accepted: SyncReply['accepted'];
  readonly conflicts: RecordRow[];
  readonly refused: Refusal[];
  /** What was written, in the order of the revisions. */
  readonly stored: FiledRow[];
}

type FiledRow = RecordRow & { readonly filed_year: number | null };

interface Push {
  readonly userId: string;
  /** Its epoch is the one that the records' base revisions belong to. */
  readonly checkpoint?: SyncCheckpoint;
  readonly records: readonly PushedRecord[];
}

/** Stores what can be stored. Revisions of another epoch mean nothing, so then nothing is. */
export async function pushRecords(
  transaction: Database,
  { userId, checkpoint, records }: Push,
): Promise<{ outcome: PushOutcome; head: Head }> {
  const before = await renewIfRolledBack(transaction, userId, {
    head: await lockHead(transaction, userId),
    checkpoint,
  });
  if (checkpoint && checkpoint.epoch !== before.epoch) return { outcome: emptyOutcome(), head: before };

  const ids = records.map(({ record }) => record.id);
  const present = await transaction
    .selectFrom('records')
    .select([...RECORD_COLUMNS, 'filed_year'])
    .where('user_id', '=', userId)
    .where('id', 'in', ids)
    .execute();
  const { outcome, head } = judge(records, present, before);
  if (outcome.stored.length > 0) {
    await writeRows(transaction, userId, outcome.stored);
    await writeHead(transaction, userId, head);
  }
  return { outcome, head };
}

export function emptyOutcome(): PushOutcome {
  return { accepted: [], conflicts: [], refused: [], stored: [] };
}

function judge(
  records: readonly PushedRecord[],
  present: readonly FiledRow[],
  before: Head,
): { outcome: PushOutcome; head: Head } {
  const outcome = emptyOutcome();
  const latest = new Map(present.map((row) => [row.id, row]));
  const head = { ...before };

  for (const pushed of records) {
    const { id } = pushed.record;
    const held = latest.get(id);
    const body = JSON.stringify(pushed.record);
    const sizeBytes = Buffer.byteLength(body);
    const growthBytes = sizeBytes - Buffer.byteLength(held?.body ?? '');
    const refusal = checkRecord(pushed, sizeBytes);

    if (held && isSameContent(held, pushed, body)) outcome.accepted.push({ id, revision: held.revision });
    else if (refusal) outcome.refused.push(refusal);
    else if (held && held.revision !== pushed.baseRevision) outcome.conflicts.push(held);
    else if (growthBytes > 0 && head.storedBytes + growthBytes > MAX_ACCOUNT_RECORD_BYTES) {
      outcome.refused.push({ id, field: '', problem: 'account-full' });
    } else {
      head.revision += 1;
      head.storedBytes += growthBytes;
      // A deletion is not checked, so it stays where the record was.
      const year = pushed.deleted ? (held?.filed_year ?? null) : filingYear(pushed.record);
      latest.set(id, {
        id,
        revision: head.revision,
        deleted: pushed.deleted ? 1 : 0,
        body,
        filed_year: year,
      });
      outcome.accepted.push({ id, revision: head.revision });
    }
  }
  const stored = [...latest.values()].filter((row) => row.revision > before.revision);
  return { outcome: { ...outcome, stored: stored.sort((a, b) => a.revision - b.revision) }, head };
}

/** A push whose reply was lost comes again, perhaps with its fields in another order. */
function isSameContent(held: RecordRow, pushed: PushedRecord, body: string): boolean {
  if (Boolean(held.deleted) !== pushed.deleted || held.body.length !== body.length) return false;
  return isDeepStrictEqual(JSON.parse(held.body), JSON.parse(body));
}

async function writeRows(db: Database, userId: string, rows: readonly FiledRow[]): Promise<void> {
  await db
    .insertInto('records')
    .values(rows.map((row) => ({ user_id: userId, ...row })))
    .onConflict((conflict) =>
      conflict.columns(['user_id', 'id']).doUpdateSet((eb) => ({
        revision: eb.ref('excluded.revision'),
        deleted: eb.ref('excluded.deleted'),
        body: eb.ref('excluded.body'),
        filed_year: eb.ref('excluded.filed_year'),
      })),
    )
    .execute();
}
