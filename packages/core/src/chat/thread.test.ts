import fc from 'fast-check';
import { expect, test } from 'vitest';
import type { ChatMessage, ThreadPage } from './messages';
import { catchUp, EMPTY_THREAD, idleCheckIntervalMs, readUpTo, unreadCount } from './thread';

const SENT_AT = '2027-01-06T08:00:00.000Z';

function messagesOf(ids: readonly string[]): ChatMessage[] {
  return ids.map((id, index) => {
    const sender = index % 2 === 0 ? 'user' : 'agent';
    return { id, threadId: 't', sequence: index + 1, sender, body: id, attachmentKey: null, sentAt: SENT_AT };
  });
}

function serving(messages: ChatMessage[], pageSize = 3): (after: number) => Promise<ThreadPage> {
  return async (after) => ({
    ...EMPTY_THREAD,
    messages: messages.slice(after, after + pageSize),
    hasMore: messages.length > after + pageSize,
  });
}

test('catching up ends with the server’s thread, also when the server lost messages meanwhile', async () => {
  const ids = (prefix: string): fc.Arbitrary<string[]> =>
    fc.nat(9).map((length) => Array.from({ length }, (_, index) => prefix + index));
  await fc.assert(
    fc.asyncProperty(ids('shared'), ids('lost'), ids('new'), async (shared, lost, added) => {
      const held = { ...EMPTY_THREAD, messages: messagesOf([...shared, ...lost]) };
      const onServer = messagesOf([...shared, ...added]);
      expect((await catchUp(held, serving(onServer))).messages).toEqual(onServer);
    }),
  );
});

test('a thread without news stays the same object, so nothing is drawn or stored again', async () => {
  const held = { ...EMPTY_THREAD, messages: messagesOf(['a', 'b']) };
  expect(await catchUp(held, serving(held.messages))).toBe(held);
});

test('only replies that she has not seen are unread', () => {
  const thread = { ...EMPTY_THREAD, messages: messagesOf([...'abcdef']), readSequence: 2 };
  expect(['a', 'd', 'f', 'gone'].map((id) => unreadCount(readUpTo(thread, id)))).toEqual([2, 1, 0, 2]);
});

test('the app looks often during a conversation, and hourly when nothing is expected', () => {
  const asked = { ...EMPTY_THREAD, messages: messagesOf(['a']), awaitsReply: true };
  const minutesLater = (minutes: number): number => Date.parse(SENT_AT) + minutes * 60_000;
  expect(idleCheckIntervalMs(asked, minutesLater(5))).toBe(30_000);
  expect(idleCheckIntervalMs(asked, minutesLater(45))).toBe(300_000);
  expect(idleCheckIntervalMs({ ...asked, awaitsReply: false }, minutesLater(45))).toBe(3_600_000);
  expect(idleCheckIntervalMs(EMPTY_THREAD, 0)).toBe(3_600_000);
});
