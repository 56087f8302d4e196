import type { ReactNode } from 'react';
import { useSyncStatus } from '@/data';
import { IconButton, useGo, useText } from '@/ui';
import { STATUS_ICONS } from './status-icons';
import { attentionText } from './text';

/** For a screen's `actions`. */
export function SyncIndicator(): ReactNode {
  const t = useText(attentionText);
  const go = useGo();
  const status = useSyncStatus();
  return (
    <IconButton
      icon={STATUS_ICONS[status]}
      label={t.status[status]}
      color={status === 'attention' ? 'warning' : 'quiet'}
      onPress={() => go.to('Attention')}
    />
  );
}
