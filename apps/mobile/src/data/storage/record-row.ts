import { type AnyRecord, filingDay } from '@childminder/core/records';
import type { Replica } from '@childminder/core/sync';
import type { RxJsonSchema } from 'rxdb/plugins/core';

/** Both sort before every day, so one stretch of the index holds all living records. */
export const DELETED = '-';
export const STANDING = '0';

export interface RecordRow extends Replica {
  readonly id: string;
  readonly kind: string;
  /** The filing day, `STANDING` or `DELETED`. */
  readonly day: string;
  /** Open while it is unsent or has a rival. */
  readonly state: 'open' | 'settled';
}

export const recordRowSchema: RxJsonSchema<RecordRow> = {
  version: 0,
  type: 'object',
  primaryKey: 'id',
  properties: {
    id: { type: 'string', maxLength: 100 },
    kind: { type: 'string', maxLength: 50 },
    day: { type: 'string', maxLength: 10 },
    state: { type: 'string', maxLength: 7 },
    record: { type: 'object' },
    deleted: { type: 'boolean' },
    rivals: { type: 'array' },
    edits: { type: 'object' },
    revision: { type: 'integer' },
    unsent: { type: 'object' },
  },
  required: ['id', 'kind', 'day', 'state', 'record', 'deleted', 'edits', 'revision'],
  indexes: [['day'], ['kind', 'day'], ['state']],
};

export function rowOf(replica: Replica): RecordRow {
  const { record, deleted, unsent, rivals } = replica;
  // A kind from a newer app may have a `date` of another type.
  const day: unknown = deleted ? DELETED : filingDay(record as AnyRecord);
  return {
    ...replica,
    id: record.id,
    kind: record.kind,
    day: typeof day === 'string' ? day : STANDING,
    state: unsent || rivals ? 'open' : 'settled',
  };
}
