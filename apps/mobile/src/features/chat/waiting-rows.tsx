import MessageCircle from 'lucide-react-native/icons/message-circle';
import MessageCircleWarning from 'lucide-react-native/icons/message-circle-warning';
import type { ReactNode } from 'react';
import { useJobs } from '@/data';
import { Row, useGo, useText } from '@/ui';
import { sendMessageJob } from './chat-extension';
import { chatText } from './text';
import { useUnreadReplies } from './use-thread';

export function ChatWaitingRows(): ReactNode {
  const t = useText(chatText);
  const go = useGo();
  const unread = useUnreadReplies();
  const isStuck = useJobs(sendMessageJob).some(({ state }) => state === 'refused');
  const open = (): void => go.to('Chat');

  return (
    <>
      {unread > 0 && <Row icon={MessageCircle} title={t.unread(unread)} onPress={open} />}
      {isStuck && <Row icon={MessageCircleWarning} iconColor="warning" title={t.notSent} onPress={open} />}
    </>
  );
}
