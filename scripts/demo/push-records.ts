import { inGroupsOf } from '@childminder/core/lists';
import type { AnyRecord } from '@childminder/core/records';
import { MAX_PUSH_RECORDS, SYNC_PROTOCOL_VERSION, type SyncRequest } from '@childminder/core/sync';

/** Posts to `/sync`, and throws if the request fails. */
type Sync = (request: SyncRequest) => Promise<{ refused: readonly unknown[]; conflicts: readonly unknown[] }>;

/** Sends new records the way a device does, and throws unless the server takes them all. */
export async function pushRecords(records: readonly AnyRecord[], sync: Sync): Promise<void> {
  for (const batch of inGroupsOf(records, MAX_PUSH_RECORDS)) {
    const push = batch.map((record) => ({ record, deleted: false, baseRevision: 0 }));
    const { refused, conflicts } = await sync({ protocol: SYNC_PROTOCOL_VERSION, push, limit: 0 });
    const [failure] = [...refused, ...conflicts];
    if (failure) throw new Error(`The server did not take every record: ${JSON.stringify(failure)}`);
  }
}
