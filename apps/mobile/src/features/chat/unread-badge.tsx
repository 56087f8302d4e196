import type { ReactNode } from 'react';
import { Badge, useText } from '@/ui';
import { chatText } from './text';
import { useUnreadReplies } from './use-thread';

export function UnreadBadge(): ReactNode {
  const t = useText(chatText);
  const count = useUnreadReplies();
  return count > 0 && <Badge text={t.unreadBadge(count)} />;
}
