import MessageCircle from 'lucide-react-native/icons/message-circle';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useJobs, useStore } from '@/data';
import { Button, EmptyState, layoutStyles, Notice, ScreenFrame, space, useText } from '@/ui';
import { QueuedBubble, SentBubble } from './bubbles';
import { sendMessageJob } from './chat-extension';
import { Composer } from './composer';
import { lastShownId } from './held-thread';
import { chatText } from './text';
import { useThread, useThreadPolling } from './use-thread';

const PAGE_LENGTH = 40;
const pauseWhileOpenMs = (): number => 3000;

export function ChatScreen(): ReactNode {
  const t = useText(chatText);
  const { device } = useStore();
  const isReachable = useThreadPolling(pauseWhileOpenMs);
  const { messages } = useThread();
  // A message whose answer got lost is in the thread while it is still queued.
  const queued = useJobs(sendMessageJob).filter((job) => !messages.some(({ id }) => id === job.id));
  const [shownCount, setShownCount] = useState(PAGE_LENGTH);

  const lastId = messages.at(-1)?.id;
  useEffect(() => {
    if (lastId) void device.set(lastShownId, lastId);
  }, [device, lastId]);

  const scroller = useRef<ScrollView>(null);
  const scrolledForCount = useRef(shownCount);
  const showNewest = (): void => {
    // After asking for earlier messages she wants to read those instead.
    if (scrolledForCount.current === shownCount) scroller.current?.scrollToEnd({ animated: false });
    scrolledForCount.current = shownCount;
  };

  return (
    <ScreenFrame title={t.title} footer={<Composer />}>
      <ScrollView
        ref={scroller}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        onLayout={showNewest}
        onContentSizeChange={showNewest}
        contentContainerStyle={[layoutStyles.readable, styles.content]}
      >
        {messages.length + queued.length === 0 && (
          <EmptyState icon={MessageCircle} title={t.emptyTitle} text={t.emptyText} />
        )}
        {messages.length > shownCount && (
          <Button look="plain" label={t.earlier} onPress={() => setShownCount(shownCount + PAGE_LENGTH)} />
        )}
        <View role="log" aria-live="polite" aria-label={t.messages} style={styles.messages}>
          {messages.slice(-shownCount).map((message) => (
            <SentBubble key={message.id} message={message} />
          ))}
          {queued.map((job) => (
            <QueuedBubble key={job.id} job={job} />
          ))}
        </View>
        {!isReachable && <Notice tone="warning" text={t.offline} />}
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.md, paddingBottom: space.lg },
  messages: { gap: space.sm },
});
