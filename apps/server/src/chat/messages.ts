import { type ChatMessage, EMPTY_THREAD, type NewMessage, type ThreadPage } from '@childminder/core/chat';
import type { Database } from '../database/database';
import type { ChatTables } from './tables';

const PAGE_SIZE = 200;

export function messageOf(row: ChatTables['chat_messages']): ChatMessage {
  return {
    id: row.id,
    threadId: row.user_id,
    sequence: row.sequence,
    sender: row.sender,
    body: row.body,
    attachmentKey: row.attachment_key,
    sentAt: new Date(row.sent_at_ms).toISOString(),
  };
}

export async function findMessage(
  db: Database,
  threadId: string,
  id: string,
): Promise<ChatMessage | undefined> {
  const row = await db
    .selectFrom('chat_messages')
    .selectAll()
    .where('user_id', '=', threadId)
    .where('id', '=', id)
    .executeTakeFirst();
  return row && messageOf(row);
}

/** Stores a message once, however often it is sent, and returns it as stored. */
export function appendMessage(
  db: Database,
  { threadId, id, sender, body, attachmentKey }: NewMessage & Pick<ChatMessage, 'threadId' | 'sender'>,
  nowMs: number,
): Promise<ChatMessage> {
  return db.transaction().execute(async (transaction) => {
    // This write locks the thread, so messages commit in the order of their numbers and no reader skips one.
    const thread = await transaction
      .insertInto('chat_threads')
      .values({ user_id: threadId, last_sequence: 0, read_sequence: 0 })
      .onConflict((conflict) => conflict.column('user_id').doUpdateSet({ user_id: threadId }))
      .returningAll()
      .executeTakeFirstOrThrow();
    const stored = await findMessage(transaction, threadId, id);
    if (stored) return stored;

    const sequence = thread.last_sequence + 1;
    const row = {
      user_id: threadId,
      sequence,
      id,
      sender,
      body,
      attachment_key: attachmentKey ?? null,
      sent_at_ms: nowMs,
    };
    await transaction.insertInto('chat_messages').values(row).execute();
    await transaction
      .updateTable('chat_threads')
      .set({
        last_sequence: sequence,
        waiting_since_ms: sender === 'user' ? (thread.waiting_since_ms ?? nowMs) : null,
      })
      .where('user_id', '=', threadId)
      .execute();
    return messageOf(row);
  });
}

export async function readThread(db: Database, threadId: string, afterSequence: number): Promise<ThreadPage> {
  const thread = await db
    .selectFrom('chat_threads')
    .selectAll()
    .where('user_id', '=', threadId)
    .executeTakeFirst();
  if (!thread) return { ...EMPTY_THREAD, hasMore: false };

  const lastOfPage = Math.min(thread.last_sequence, afterSequence + PAGE_SIZE);
  const rows = await db
    .selectFrom('chat_messages')
    .selectAll()
    .where('user_id', '=', threadId)
    .where('sequence', '>', afterSequence)
    .where('sequence', '<=', lastOfPage)
    .orderBy('sequence')
    .execute();
  return {
    messages: rows.map(messageOf),
    hasMore: lastOfPage < thread.last_sequence,
    readSequence: thread.read_sequence,
    awaitsReply: thread.waiting_since_ms !== null,
  };
}

/** Only ever moves forward, and never past the last message. */
export async function markRead(db: Database, threadId: string, sequence: number): Promise<void> {
  await db
    .updateTable('chat_threads')
    .set({ read_sequence: sequence })
    .where('user_id', '=', threadId)
    .where('read_sequence', '<', sequence)
    .where('last_sequence', '>=', sequence)
    .execute();
}
