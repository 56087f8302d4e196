import type { ApiClient } from '@childminder/api';
import type { AnyRecord } from '@childminder/core/records';
import { MAX_PUSH_RECORDS, SYNC_PROTOCOL_VERSION } from '@childminder/core/sync';

/** Sends new records the way a device does, and throws unless the server takes them all. */
export async function pushRecords(api: ApiClient, records: readonly AnyRecord[]): Promise<void> {
  for (let start = 0; start < records.length; start += MAX_PUSH_RECORDS) {
    const push = records
      .slice(start, start + MAX_PUSH_RECORDS)
      .map((record) => ({ record, deleted: false, baseRevision: 0 }));
    const { data, error } = await api.POST('/sync', {
      body: { protocol: SYNC_PROTOCOL_VERSION, push, limit: 0 },
    });
    if (data?.accepted.length !== push.length) {
      throw new Error(
        `The server did not take every record: ${JSON.stringify(error ?? data?.refused[0] ?? data?.conflicts[0])}`,
      );
    }
  }
}
