import { chatMessage } from '@childminder/core/chat';
import * as z from 'zod';
import type { Database } from '../database/database';
import { messageOf } from './messages';

export const INBOX_PAGE_SIZE = 50;

/** All that an agent learns of her besides the messages. */
export const inboxThread = z.object({
  id: z.string(),
  email: z.string(),
  waitingSince: z.iso.datetime().nullable().describe('Null once it is answered.'),
  lastMessage: chatMessage,
});
export type InboxThread = z.infer<typeof inboxThread>;

interface InboxFilter {
  readonly threadId?: string;
  /** Part of her address, in lower case. */
  readonly search?: string | undefined;
  readonly offset?: number;
}

/** Unanswered threads first, the longest wait on top; then the others, newest first. One more than a page. */
export async function listThreads(
  db: Database,
  { threadId, search, offset = 0 }: InboxFilter,
): Promise<InboxThread[]> {
  let query = db
    .selectFrom('chat_threads as thread')
    .innerJoin('users', 'users.id', 'thread.user_id')
    .innerJoin('chat_messages as message', (join) =>
      join
        .onRef('message.user_id', '=', 'thread.user_id')
        .onRef('message.sequence', '=', 'thread.last_sequence'),
    )
    .selectAll('message')
    .select(['users.email', 'thread.waiting_since_ms']);
  if (threadId) query = query.where('thread.user_id', '=', threadId);
  // Unlike `like`, this gives no meaning to the underscores that addresses hold.
  if (search)
    query = query.where((eb) =>
      eb(eb.fn('replace', ['users.email', eb.val(search), eb.val('')]), '<>', eb.ref('users.email')),
    );

  const rows = await query
    .orderBy('thread.waiting_since_ms', (order) => order.asc().nullsLast())
    .orderBy('message.sent_at_ms', 'desc')
    .orderBy('thread.user_id')
    .limit(INBOX_PAGE_SIZE + 1)
    .offset(offset)
    .execute();
  return rows.map((row) => ({
    id: row.user_id,
    email: row.email,
    waitingSince: row.waiting_since_ms === null ? null : new Date(row.waiting_since_ms).toISOString(),
    lastMessage: messageOf(row),
  }));
}

/** For a last message that needs no reply. Does nothing if she has written again since `sequence`. */
export async function settleThread(db: Database, threadId: string, sequence: number): Promise<void> {
  await db
    .updateTable('chat_threads')
    .set({ waiting_since_ms: null })
    .where('user_id', '=', threadId)
    .where('last_sequence', '=', sequence)
    .execute();
}
