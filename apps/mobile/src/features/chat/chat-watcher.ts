import { idleCheckIntervalMs, type Thread } from '@childminder/core/chat';
import { useThreadPolling } from './use-thread';

const idlePauseMs = (thread: Thread): number => idleCheckIntervalMs(thread, Date.now());

/** Keeps the unread count fresh while the chat is closed. Mount it once. */
export function ChatWatcher(): null {
  useThreadPolling(idlePauseMs);
  return null;
}
