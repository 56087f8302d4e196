import { HOUR_MS, MINUTE_MS } from '../dates';
import type { ChatMessage, NewMessage, ThreadPage } from './messages';

/** As much of a thread as a device or the console holds. */
export type Thread = Omit<ThreadPage, 'hasMore'>;

export const EMPTY_THREAD: Thread = { messages: [], readSequence: 0, awaitsReply: false };

/** Brings a thread up to date. It is the same object when nothing has changed. */
export async function catchUp(
  held: Thread,
  fetchAfter: (sequence: number) => Promise<ThreadPage>,
): Promise<Thread> {
  // Asking for the last message again shows whether the server was put back to an older backup.
  const last = held.messages.at(-1);
  let page = await fetchAfter(last ? last.sequence - 1 : 0);
  if (last && page.messages[0]?.id !== last.id) return catchUp(EMPTY_THREAD, fetchAfter);

  const messages: ChatMessage[] = [...held.messages.slice(0, -1), ...page.messages];
  while (page.hasMore) {
    page = await fetchAfter(messages.length);
    messages.push(...page.messages);
  }
  const { readSequence, awaitsReply } = page;
  const unchanged =
    messages.length === held.messages.length &&
    readSequence === held.readSequence &&
    awaitsReply === held.awaitsReply;
  return unchanged ? held : { messages, readSequence, awaitsReply };
}

/** What she wrote and got no answer to, that a server which went back to a backup no longer has. */
export function lostQuestions(held: Thread, fetched: Thread): NewMessage[] {
  const fetchedIds = new Set(fetched.messages.map(({ id }) => id));
  return held.messages
    .slice(held.messages.findLastIndex(({ sender }) => sender === 'agent') + 1)
    .filter(({ id }) => !fetchedIds.has(id))
    .map(({ id, body, attachmentKey }) => ({ id, body, attachmentKey }));
}

/** The thread as read up to the message with this id, which a device may have shown her while offline. */
export function readUpTo(thread: Thread, messageId: string): Thread {
  const sequence = thread.messages.find(({ id }) => id === messageId)?.sequence ?? 0;
  return sequence > thread.readSequence ? { ...thread, readSequence: sequence } : thread;
}

export function unreadCount({ messages, readSequence }: Thread): number {
  return messages.filter(({ sender, sequence }) => sender === 'agent' && sequence > readSequence).length;
}

/** How often an app in the foreground looks for replies while the chat is closed. */
export function idleCheckIntervalMs({ messages, awaitsReply }: Thread, nowMs: number): number {
  const last = messages.at(-1);
  const isLive = last !== undefined && nowMs - Date.parse(last.sentAt) < HOUR_MS / 2;
  if (isLive) return MINUTE_MS / 2;
  return awaitsReply ? 5 * MINUTE_MS : HOUR_MS;
}
