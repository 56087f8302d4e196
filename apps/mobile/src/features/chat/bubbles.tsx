import { type ChatMessage, formatMoment, type NewMessage } from '@childminder/core/chat';
import { fileProblemText, isFileProblem } from '@childminder/core/receipts';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type Job, useStore } from '@/data';
import { deviceFiles } from '@/platform/device-files';
import { Button, type ColorName, confirm, RADIUS, space, Text, useColors, useLanguage, useText } from '@/ui';
import { ChatPhoto } from './chat-photo';
import { chatText } from './text';

const PHOTO_SIZE = 200;

interface BubbleProps {
  readonly message: NewMessage;
  readonly sender: ChatMessage['sender'];
  readonly status: string;
  readonly statusColor?: ColorName;
  readonly children?: ReactNode;
}

function Bubble({ message, sender, status, statusColor = 'quiet', children }: BubbleProps): ReactNode {
  const colors = useColors();
  const side =
    sender === 'user'
      ? [styles.hers, { backgroundColor: colors.accentSoft }]
      : { backgroundColor: colors.surface };
  return (
    <View style={[styles.bubble, side]}>
      {message.attachmentKey ? <ChatPhoto id={message.attachmentKey} size={PHOTO_SIZE} /> : null}
      {message.body ? <Text selectable>{message.body}</Text> : null}
      <Text variant="small" color={statusColor}>
        {status}
      </Text>
      {children}
    </View>
  );
}

export function SentBubble({ message }: { readonly message: ChatMessage }): ReactNode {
  const t = useText(chatText);
  const moment = formatMoment(message.sentAt, Date.now(), useLanguage());
  const status = `${moment} · ${message.sender === 'user' ? t.sent : t.agent}`;
  return <Bubble message={message} sender={message.sender} status={status} />;
}

export function QueuedBubble({
  job: { id, payload, state, problem = '' },
}: {
  readonly job: Job<NewMessage>;
}): ReactNode {
  const t = useText(chatText);
  const fileProblems = useText(fileProblemText);
  const { queue, userId } = useStore();
  if (state === 'waiting' || state === 'running')
    return <Bubble message={payload} sender="user" status={t.pending} />;

  const discard = async (): Promise<void> => {
    if (!(await confirm({ title: t.discardTitle, confirmLabel: t.discard, destructive: true }))) return;
    const removed = await queue.remove(id);
    if (removed.ok && payload.attachmentKey) await deviceFiles(userId).remove(payload.attachmentKey);
  };
  return (
    <Bubble message={payload} sender="user" status={t.failed} statusColor="danger">
      {isFileProblem(problem) && <Text variant="small">{fileProblems[problem]}</Text>}
      <View style={styles.actions}>
        <Button look="plain" label={t.retry} onPress={() => queue.retry(id)} />
        <Button look="plain" label={t.discard} onPress={discard} />
      </View>
    </Bubble>
  );
}

const styles = StyleSheet.create({
  bubble: {
    alignSelf: 'flex-start',
    maxWidth: '85%',
    gap: space.xs,
    padding: space.md,
    borderRadius: RADIUS,
  },
  hers: { alignSelf: 'flex-end' },
  actions: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -space.md, marginBottom: -space.sm },
});
