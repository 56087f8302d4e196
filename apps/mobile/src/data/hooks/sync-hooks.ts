import { useSyncExternalStore } from 'react';
import { useAccount } from './session-provider';

export type SyncStatus = 'saved' | 'waiting' | 'attention';

export function useSyncStatus(): SyncStatus {
  const { openRows, store } = useAccount();
  const isTroubled = useSyncExternalStore(openRows.changed.subscribe, () => openRows.troubled.length > 0);
  const hasUnsent = useSyncExternalStore(openRows.changed.subscribe, () => openRows.unsent.size > 0);
  const hasJobs = useSyncExternalStore(store.queue.changed.subscribe, () => store.queue.size > 0);
  if (isTroubled) return 'attention';
  return hasUnsent || hasJobs ? 'waiting' : 'saved';
}
