import type { ReactNode } from 'react';
import { useAttention } from '@/data';
import { Row, useGo, useText } from '@/ui';
import { STATUS_ICONS } from './status-icons';
import { attentionText } from './text';

export function AttentionWaitingRows(): ReactNode {
  const t = useText(attentionText);
  const go = useGo();
  const { count } = useAttention();
  if (count === 0) return null;
  return (
    <Row
      icon={STATUS_ICONS.attention}
      iconColor="warning"
      title={t.title}
      subtitle={t.waitingRow(count)}
      onPress={() => go.to('Attention')}
    />
  );
}
