import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import type { TestUser } from '../testing';
import { call } from '../testing/http';
import { serverForTest } from '../testing/test-scope';
import { anImage, upload } from '../uploads/testing/files';
import { INBOX_PAGE_SIZE } from './inbox';
import { ask, bodiesOf, reply } from './testing/talk';

async function inboxOf(
  { api }: TestUser,
  query: { search?: string; offset?: number } = {},
): Promise<string[]> {
  const { data } = await api.GET('/support/threads', { params: { query } });
  const lines = data?.threads.map(
    ({ email, waitingSince }) => `${email.split('@')[0]}${waitingSince ? ' waits' : ''}`,
  );
  return [...(lines ?? []), ...(data?.hasMore ? ['more'] : [])];
}

test('the inbox starts with the longest wait, and asking again does not cost her her place', async () => {
  const server = await serverForTest();
  const agent = await server.signInAgent();
  const users = await Promise.all(
    ['anna', 'b_a', 'bea', 'dina'].map((name) => server.signIn(`${name}@example.nl`)),
  );
  const [anna, ba, , dina] = users as [TestUser, TestUser, TestUser, TestUser];
  for (const user of [...users, ba]) {
    server.advanceClock(1000);
    await ask(user, 'Vraag');
  }
  for (const user of [anna, dina]) {
    server.advanceClock(1000);
    await reply(agent, user.userId, 'Antwoord');
  }

  expect(await inboxOf(agent)).toEqual(['b_a waits', 'bea waits', 'dina', 'anna']);
  expect(await inboxOf(agent, { search: ' B_A' })).toEqual(['b_a waits']);
  expect(await inboxOf(agent, { search: '%' })).toEqual([]);
});

test('a long inbox comes in pages', async () => {
  const server = await serverForTest();
  const agent = await server.signInAgent();
  for (let count = 0; count <= INBOX_PAGE_SIZE; count++) {
    server.advanceClock(1000);
    await ask(await server.signIn(`nr${count}@example.nl`), 'Vraag');
  }
  expect((await inboxOf(agent)).slice(-2)).toEqual([`nr${INBOX_PAGE_SIZE - 1} waits`, 'more']);
  expect(await inboxOf(agent, { offset: INBOX_PAGE_SIZE })).toEqual([`nr${INBOX_PAGE_SIZE} waits`]);
});

test('a thread can be settled without a reply, but not past a message that the agent has not seen', async () => {
  const server = await serverForTest();
  const [anna, agent] = [await server.signIn('anna@example.nl'), await server.signInAgent()];
  const settle = (sequence: number): Promise<unknown> =>
    agent.api.POST('/support/threads/{threadId}/settle', {
      params: { path: { threadId: anna.userId } },
      body: { sequence },
    });
  await ask(anna, 'Dank je!');
  await ask(anna, 'O, nog iets');

  await settle(1);
  expect(await inboxOf(agent)).toEqual(['anna waits']);
  await settle(2);
  expect(await inboxOf(agent)).toEqual(['anna']);
});

test('an agent cannot start a thread', async () => {
  const server = await serverForTest();
  const anna = await server.signIn();
  expect((await reply(await server.signInAgent(), anna.userId, 'Hallo')).error?.code).toBe(
    'thread-not-found',
  );
  expect(await bodiesOf(anna)).toEqual([]);
});

test('an agent gets the photo that she sent, and no receipt by any road', async () => {
  const server = await serverForTest();
  const [anna, agent] = [await server.signIn(), await server.signInAgent()];
  const [photoId, receiptId, replyId] = [randomUUID(), randomUUID(), randomUUID()];
  await upload(server, anna, await anImage().jpeg().toBuffer(), photoId);
  await upload(server, anna, await anImage().png().toBuffer(), receiptId);
  const message = (await ask(anna, '', { attachmentKey: photoId })).data;
  const messages = `${server.url}/support/threads/${anna.userId}/messages`;
  const { token } = agent;
  await call(messages, { token, body: { id: replyId, body: 'Kijk', attachmentKey: receiptId } });

  expect((await call(`${messages}/${message?.id}/image`, { token })).headers.get('content-type')).toBe(
    'image/jpeg',
  );
  expect((await call(`${messages}/${receiptId}/image`, { token })).status).toBe(404);
  expect((await call(`${messages}/${replyId}/image`, { token })).status).toBe(404);
  expect((await call(`${server.url}/uploads/${receiptId}`, { token })).status).toBe(403);
});
