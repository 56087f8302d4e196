import type { SyncCheckpoint, SyncRequest } from '@childminder/core/sync';
import type { Session } from '../auth/sessions';
import type { Database } from '../database/database';
import type { Services } from '../services';
import { readHead, renewIfRolledBack } from './head';
import { pullChanges } from './pull';
import { emptyOutcome } from './push';
import { rowsAsJson } from './record-row';

/** Pushes, then pulls. Returns the protocol's reply as JSON. */
export async function runSyncRound(
  { db, writer }: Services,
  session: Session,
  request: SyncRequest,
): Promise<string> {
  const { userId } = session;
  const { checkpoint, push, limit, year } = request;
  const { outcome, head } =
    push.length > 0
      ? await writer.write('pushRecords', { userId, checkpoint, records: push })
      : { outcome: emptyOutcome(), head: await headWithoutPush(db, session, checkpoint) };

  const afterRevision = checkpoint?.epoch === head.epoch ? checkpoint.revision : 0;
  const { stored } = outcome;
  // A device that was up to date lacks only what it has just pushed, which need not be read back.
  const lacksOnlyStored = stored.length === head.revision - afterRevision;
  const pulled =
    lacksOnlyStored && stored.length <= limit && year === undefined
      ? { rows: stored, reachedRevision: head.revision }
      : await pullChanges(db, { userId, afterRevision, headRevision: head.revision, limit, year });

  const rest = JSON.stringify({
    accepted: outcome.accepted,
    refused: outcome.refused,
    checkpoint: { epoch: head.epoch, revision: pulled.reachedRevision },
    hasMore: pulled.reachedRevision < head.revision,
  });
  return `{"conflicts":${rowsAsJson(outcome.conflicts)},"changes":${rowsAsJson(pulled.rows)},${rest.slice(1)}`;
}

async function headWithoutPush(
  db: Database,
  { userId, head }: Session,
  checkpoint: SyncCheckpoint | undefined,
): Promise<SyncCheckpoint> {
  if (checkpoint?.epoch === head.epoch && checkpoint.revision === head.revision) return checkpoint;
  return renewIfRolledBack(db, userId, { head: await readHead(db, userId), checkpoint });
}
