import * as z from 'zod';
import { stored } from '../fields';
import { MAX_PULL_RECORDS, MAX_PUSH_RECORDS, NO_YEAR, SYNC_PROTOCOL_VERSION } from './limits';

/** Loose, so that kinds and fields from a newer app pass through untouched. */
export const wireRecord = z.looseObject({ id: stored.id, kind: z.string().min(1).max(50) });
export type WireRecord = z.infer<typeof wireRecord>;

/** A record as the server holds it. `revision` is the account's write counter at its last write. */
const serverRecord = z.object({ record: wireRecord, deleted: z.boolean(), revision: z.int().min(1) });
export type ServerRecord = z.infer<typeof serverRecord>;

const pushedRecord = z.object({
  record: wireRecord,
  deleted: z.boolean(),
  baseRevision: z
    .int()
    .min(0)
    .describe(
      'The revision that this edit started from; 0 for a record that the device never saw on the server.',
    ),
});
export type PushedRecord = z.infer<typeof pushedRecord>;

/** How far a device has read. The server's `epoch` changes when it is restored from a backup. */
const checkpoint = z.object({ epoch: z.string().max(100), revision: z.int().min(0) });
export type SyncCheckpoint = z.infer<typeof checkpoint>;

export const syncRequest = z.object({
  protocol: z
    .int()
    .min(1)
    .describe(`The version that the caller speaks. This release speaks ${SYNC_PROTOCOL_VERSION}.`),
  checkpoint: checkpoint.optional().describe('From the last reply; absent on a new device.'),
  push: z.array(pushedRecord).max(MAX_PUSH_RECORDS).default([]),
  limit: z
    .int()
    .min(0)
    .max(MAX_PULL_RECORDS)
    .default(MAX_PULL_RECORDS)
    .describe('How many changed records to send back; 0 only pushes.'),
  year: z
    .int()
    .min(NO_YEAR)
    .max(9999)
    .optional()
    .describe(
      'Leaves out the records that are filed in another year. The checkpoint of the reply then holds for this year only.',
    ),
});
export type SyncRequest = z.infer<typeof syncRequest>;

export const syncReply = z.object({
  accepted: z
    .array(z.object({ id: z.string(), revision: z.int() }))
    .describe('Stored now, or found stored already with the same content.'),
  conflicts: z
    .array(serverRecord)
    .describe(
      'Changed on the server since `baseRevision`: its present state, for the device to merge and push again.',
    ),
  refused: z
    .array(z.object({ id: z.string(), field: z.string(), problem: z.string() }))
    .describe('Failed the schema of its kind, or a limit. The rest of the push is stored all the same.'),
  changes: z.array(serverRecord).describe('Written after the checkpoint, oldest first, this push included.'),
  checkpoint,
  hasMore: z.boolean(),
});
export type SyncReply = z.infer<typeof syncReply>;
