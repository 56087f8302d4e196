import { isKnownKind, recordSchemas } from '@childminder/core/records';
import type { PushedRecord, SyncReply } from '@childminder/core/sync';

const MAX_RECORD_BYTES = 64 * 1024;

export type Refusal = SyncReply['refused'][number];

/** A kind from a newer app passes, and so does a deletion: she must be able to get rid of a bad record. */
export function checkRecord({ record, deleted }: PushedRecord, sizeBytes: number): Refusal | undefined {
  if (sizeBytes > MAX_RECORD_BYTES) return { id: record.id, field: '', problem: 'record-too-large' };
  if (deleted || !isKnownKind(record.kind)) return undefined;
  const issue = recordSchemas[record.kind].safeParse(record).error?.issues[0];
  return issue && { id: record.id, field: issue.path.join('.'), problem: issue.message };
}
