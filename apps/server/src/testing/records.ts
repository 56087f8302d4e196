import { randomUUID } from 'node:crypto';
import {
  type PushedRecord,
  type ServerRecord,
  SYNC_PROTOCOL_VERSION,
  type SyncCheckpoint,
  type SyncReply,
  type SyncRequest,
  syncReply,
} from '@childminder/core/sync';
import type { TestUser } from './sign-in';

type Caller = Pick<TestUser, 'api'>;

export function newExpense(fields: Record<string, unknown> = {}, baseRevision = 0): PushedRecord {
  const record = {
    id: randomUUID(),
    kind: 'expense',
    date: '2026-03-02',
    categoryId: 'food',
    description: 'Fruit en brood',
    counterparty: 'De Buurtwinkel',
    amountCents: 1250,
    businessSharePct: 100,
    ...fields,
  };
  return { record, deleted: false, baseRevision };
}

/** One round. The server writes its reply by hand, so each is checked against the protocol here. */
export async function sync({ api }: Caller, request: Partial<SyncRequest> = {}): Promise<SyncReply> {
  const { data, error } = await api.POST('/sync', { body: { protocol: SYNC_PROTOCOL_VERSION, ...request } });
  if (error) throw new Error(`/sync answered ${error.status} ${error.code}`);
  return syncReply.parse(data);
}

export async function pullAll(caller: Caller): Promise<ServerRecord[]> {
  const records = new Map<string, ServerRecord>();
  let checkpoint: SyncCheckpoint | undefined;
  for (;;) {
    const reply = await sync(caller, { checkpoint });
    for (const change of reply.changes) records.set(change.record.id, change);
    if (!reply.hasMore) return [...records.values()];
    checkpoint = reply.checkpoint;
  }
}
