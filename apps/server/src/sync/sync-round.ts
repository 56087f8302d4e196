import type { SyncRequest } from '@childminder/core/sync';
import type { Database } from '../database/database';
import type { Transact } from '../database/group-commit';
import { readHead, renewIfRolledBack } from './head';
import { pullChanges } from './pull';
import { emptyOutcome, pushRecords } from './push';
import { rowsAsJson } from './record-row';

/** Pushes, then pulls. Returns the protocol's reply as JSON. */
export async function runSyncRound(
  { db, transact }: { db: Database; transact: Transact },
  userId: string,
  request: SyncRequest,
): Promise<string> {
  const { checkpoint, push, limit, year } = request;
  const { outcome, head } =
    push.length > 0
      ? await transact((transaction) => pushRecords(transaction, { userId, checkpoint, records: push }))
      : {
          outcome: emptyOutcome(),
          head: await renewIfRolledBack(db, userId, { head: await readHead(db, userId), checkpoint }),
        };

  const afterRevision = checkpoint?.epoch === head.epoch ? checkpoint.revision : 0;
  const pulled = await pullChanges(db, { userId, afterRevision, headRevision: head.revision, limit, year });

  const rest = JSON.stringify({
    accepted: outcome.accepted,
    refused: outcome.refused,
    checkpoint: { epoch: head.epoch, revision: pulled.reachedRevision },
    hasMore: pulled.reachedRevision < head.revision,
  });
  return `{"conflicts":${rowsAsJson(outcome.conflicts)},"changes":${rowsAsJson(pulled.rows)},${rest.slice(1)}`;
}
