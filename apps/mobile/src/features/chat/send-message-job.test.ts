import { randomUUID } from 'node:crypto';
import { expect, onTestFinished, test } from 'vitest';
import { backUpServer } from '@/data/testing/simulation/servers';
import { LOSING_REPLIES, OFFLINE, ONLINE, TestDevice } from '@/data/testing/test-device';
import { memoryFiles } from '@/features/receipts/testing/memory-files';
import { Uploads } from '@/features/receipts/uploads';
import { bodiesOf, reply } from '../../../../server/src/chat/testing/talk';
import { serverForTest } from '../../../../server/src/testing/test-scope';
import { anImage } from '../../../../server/src/uploads/testing/files';
import { heldThread, lastShownId, refreshThread } from './held-thread';
import { makeSendMessageJob } from './send-message-job';

async function phoneWithChat() {
  const server = await serverForTest();
  const user = await server.signIn();
  const uploads = new Uploads(memoryFiles());
  const job = makeSendMessageJob((id, context) => uploads.send(context, id));
  const phone = await new TestDevice(server.url, { extensions: [{ jobs: [job] }] }).signIn(user);
  onTestFinished(() => phone.session.close());

  async function send(body: string, photo?: Uint8Array) {
    const message = { id: randomUUID(), body, attachmentKey: photo && randomUUID() };
    if (photo && message.attachmentKey) await uploads.filesOf(user.userId).put(message.attachmentKey, photo);
    await phone.account.store.queue.add(job, message.id, message);
    await phone.sync();
  }
  return { server, user, phone, job, send, queued: () => phone.account.store.queue.jobs(job) };
}

test('messages arrive once each and in order, through being offline, lost answers and restarts', async () => {
  const { user, phone, send, queued } = await phoneWithChat();
  phone.network = OFFLINE;
  await send('Met foto', await anImage().jpeg().toBuffer());
  await send('Tweede');
  await phone.restart();
  phone.network = (request, deliver) =>
    (request.url.includes('/chat') ? LOSING_REPLIES : ONLINE)(request, deliver);
  await phone.sync();
  expect([await bodiesOf(user), queued().length]).toEqual([['Met foto'], 2]);

  await phone.restart();
  phone.network = ONLINE;
  await phone.sync();
  expect(await bodiesOf(user)).toEqual(['Met foto', 'Tweede']);
  expect(queued()).toEqual([]);
  expect(phone.account.store.device.get(heldThread).messages).toHaveLength(2);
});

test('a message whose photo is refused is kept, and does not hold up the next', async () => {
  const { user, send, queued } = await phoneWithChat();
  await send('Met kapotte foto', new TextEncoder().encode('geen foto'));
  await send('Tweede');

  expect(queued()).toMatchObject([{ state: 'refused', payload: { body: 'Met kapotte foto' } }]);
  expect(await bodiesOf(user)).toEqual(['Tweede']);
});

test('the server hears what she has read at the next refresh', async () => {
  const { server, user, phone, job, send } = await phoneWithChat();
  const { store, connection } = phone.account;
  await send('Vraag');
  const answer = await reply(await server.signInAgent(), user.userId, 'Antwoord');
  const readOnServer = async () => (await user.api.GET('/chat/messages')).data?.readSequence;
  await refreshThread({ ...connection, store }, job);
  expect(await readOnServer()).toBe(0);

  await store.device.set(lastShownId, answer.data?.id ?? '');
  await refreshThread({ ...connection, store }, job);
  expect(await readOnServer()).toBe(2);
});

test('after a restore from an older backup, her unanswered question goes again with its photo', async () => {
  const { server, user, phone, job, send, queued } = await phoneWithChat();
  await send('Oud');
  const goBack = await backUpServer(server);
  await send('Beantwoord');
  await reply(await server.signInAgent(), user.userId, 'Antwoord');
  await send('Nog open', await anImage().jpeg().toBuffer());

  await goBack();
  await refreshThread(phone.account.jobContext, job);
  await phone.sync();
  expect([await bodiesOf(user), queued()]).toEqual([['Oud', 'Nog open'], []]);
  expect((await user.api.GET('/uploads')).data?.storedIds).toHaveLength(1);
});
