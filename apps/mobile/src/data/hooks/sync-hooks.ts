import { type AttentionItem, attentionItems } from '@childminder/core/attention';
import type { WriteResult } from '@childminder/core/records';
import type { Plan } from '@childminder/core/sync';
import { useSyncExternalStore } from 'react';
import { weakMapMemoize } from 'reselect';
import type { Failure } from '../connection';
import { useKinds, useYear } from './record-hooks';
import { useAccount } from './session-provider';

/** Waiting does not mend these; any other failure passes by itself. */
const LASTING_FAILURES = [
  'storage-full',
  'storage-failed',
  'server-storage-full',
  'server-outdated',
  'app-outdated',
  'data-too-new',
  'invalid-request',
];

const ATTENTION_KINDS = ['child', 'hourEntry', 'movedEntry', 'income'] as const;
const sharedItems = weakMapMemoize(attentionItems);

export type SyncStatus = 'saved' | 'waiting' | 'attention';

export interface Attention {
  readonly items: readonly AttentionItem[];
  /** Why syncing has stopped, if that is for her to know. */
  readonly blockage: Failure | undefined;
  /** The server would not take an upload or a message. */
  readonly hasRefusedJobs: boolean;
  readonly count: number;
  settle(plan: Plan): Promise<WriteResult>;
  /** Tries at once to send everything, refused records included. True if all went through. */
  retry(): Promise<boolean>;
}

export function useAttention(): Attention {
  const account = useAccount();
  const { openRows, sync, store } = account;
  const troubled = useSyncExternalStore(openRows.changed.subscribe, () => openRows.troubled);
  const blockage = useSyncExternalStore(sync.changed.subscribe, () =>
    LASTING_FAILURES.includes(sync.failure?.code ?? '') ? sync.failure : undefined,
  );
  const hasRefusedJobs = useSyncExternalStore(store.queue.changed.subscribe, () => store.queue.hasRefused);
  const items = sharedItems(troubled, useKinds(ATTENTION_KINDS, useYear()));

  return {
    items,
    blockage,
    hasRefusedJobs,
    count: items.length + Number(blockage !== undefined) + Number(hasRefusedJobs),
    settle: (plan) => account.carryOut(plan),
    retry: () => account.retryAll(),
  };
}

export function useSyncStatus(): SyncStatus {
  const { openRows, store } = useAccount();
  const hasUnsent = useSyncExternalStore(openRows.changed.subscribe, () => openRows.unsent.size > 0);
  const hasJobs = useSyncExternalStore(store.queue.changed.subscribe, () => store.queue.size > 0);
  if (useAttention().count > 0) return 'attention';
  return hasUnsent || hasJobs ? 'waiting' : 'saved';
}
