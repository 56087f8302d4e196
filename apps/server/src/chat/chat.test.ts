import { randomUUID } from 'node:crypto';
import { catchUp, EMPTY_THREAD, type Thread } from '@childminder/core/chat';
import { MAX_NOTE_LENGTH } from '@childminder/core/fields';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestServer, type TestServer, type TestUser } from '../testing';
import { serverForTest } from '../testing/test-scope';
import { anImage, aPdf, upload } from '../uploads/testing/files';
import { MAX_MESSAGES_PER_HOUR } from './problems';
import { ask, bodiesOf, reply } from './testing/talk';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

function threadOf({ api }: TestUser, held = EMPTY_THREAD): Promise<Thread> {
  return catchUp(held, async (after) => {
    const { data, error } = await api.GET('/chat/messages', { params: { query: { after } } });
    if (error) throw new Error(error.code);
    return data;
  });
}

test('her question and the reply make one thread, which nobody else gets', async () => {
  const [anna, bea, agent] = [await server.signIn(), await server.signIn(), await server.signInAgent()];
  await ask(anna, ' Is een box aftrekbaar?\0 ');
  expect((await threadOf(anna)).awaitsReply).toBe(true);
  await reply(agent, anna.userId, 'Meestal niet.');

  expect(await threadOf(anna)).toMatchObject({
    awaitsReply: false,
    messages: [
      { sender: 'user', body: 'Is een box aftrekbaar?', threadId: anna.userId, attachmentKey: null },
      { sender: 'agent', body: 'Meestal niet.' },
    ],
  });
  expect(await threadOf(bea)).toEqual(EMPTY_THREAD);
});

test('a message that is sent several times at once is stored once, and another account may use its id', async () => {
  const [anna, bea] = [await server.signIn(), await server.signIn()];
  const id = randomUUID();
  const answers = await Promise.all([1, 2, 3, 4].map(() => ask(anna, 'Hallo', { id })));
  await ask(bea, 'Van Bea', { id });

  expect(answers.map(({ data }) => data?.sequence)).toEqual([1, 1, 1, 1]);
  expect([await bodiesOf(anna), await bodiesOf(bea)]).toEqual([['Hallo'], ['Van Bea']]);
});

test('a reader skips nothing while two instances write more than a page into one thread', async () => {
  const anna = await server.signIn();
  await ask(anna, 'first');
  const agent = await (await serverForTest(server.env)).signInAgent();
  const sayMany = async (say: () => Promise<unknown>): Promise<void> => {
    for (let count = 0; count < 55; count++) await Promise.all([say(), say()]);
  };

  let writing = true;
  const written = Promise.all([sayMany(() => ask(anna, 'q')), sayMany(() => reply(agent, anna.userId, 'a'))]);
  void written.finally(() => {
    writing = false;
  });
  let followed = EMPTY_THREAD;
  while (writing) followed = await threadOf(anna, followed);
  followed = await threadOf(anna, followed);

  expect(followed.messages.map(({ sequence }) => sequence)).toEqual(
    Array.from({ length: 221 }, (_, index) => index + 1),
  );
  expect(await threadOf(anna)).toEqual(followed);
});

test('what she has read holds on her other devices, and never moves back or past the end', async () => {
  const phone = await server.signIn();
  await ask(phone, 'Vraag');
  await reply(await server.signInAgent(), phone.userId, 'Antwoord');
  for (const sequence of [2, 1, 3]) await phone.api.POST('/chat/read', { body: { sequence } });

  expect((await threadOf(await server.signIn(phone.email))).readSequence).toBe(2);
});

test('an empty or overlong message is refused', async () => {
  const anna = await server.signIn();
  for (const body of [' \n', 'x'.repeat(MAX_NOTE_LENGTH + 1)]) {
    expect((await ask(anna, body)).error).toMatchObject({ status: 400, field: 'body' });
  }
  expect(await bodiesOf(anna)).toEqual([]);
});

test('an attachment must be an image that she uploaded herself', async () => {
  const [anna, bea] = [await server.signIn(), await server.signIn()];
  const [photoId, pdfId] = [randomUUID(), randomUUID()];
  await upload(server, anna, await anImage().jpeg().toBuffer(), photoId);
  await upload(server, anna, await aPdf(), pdfId);

  expect((await ask(bea, '', { attachmentKey: photoId })).error?.code).toBe('attachment-invalid');
  expect((await ask(anna, '', { attachmentKey: pdfId })).error?.code).toBe('attachment-invalid');
  expect((await ask(anna, '', { attachmentKey: photoId })).data).toMatchObject({ attachmentKey: photoId });
});

test('past the hourly limit she has to wait', async () => {
  const limited = await serverForTest({ RATE_LIMIT_FACTOR: '1' });
  const anna = await limited.signIn();
  for (let count = 0; count < MAX_MESSAGES_PER_HOUR; count++) await ask(anna, 'Hallo');

  expect((await ask(anna, 'Te veel')).error).toMatchObject({ status: 429, code: 'too-many-messages' });
  limited.advanceClock(3_600_000);
  expect((await ask(anna, 'Weer')).data?.sequence).toBe(MAX_MESSAGES_PER_HOUR + 1);
});
