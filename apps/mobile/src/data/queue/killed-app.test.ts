import { randomUUID } from 'node:crypto';
import { expect, test, vi } from 'vitest';
import { makeSendMessageJob } from '@/features/chat/send-message-job';
import { memoryFiles } from '@/features/receipts/testing/memory-files';
import { Uploads } from '@/features/receipts/uploads';
import { bodiesOf } from '../../../../server/src/chat/testing/talk';
import { pullAll } from '../../../../server/src/testing';
import { anImage } from '../../../../server/src/uploads/testing/files';
import { anExpense } from '../testing/records';
import { OFFLINE, ONLINE } from '../testing/test-device';
import { householdForTest } from '../testing/test-scope';

test('an expense, a receipt and a message arrive once each when the app is killed during the upload', async () => {
  const { user, addDevice } = await householdForTest();
  const uploads = new Uploads(memoryFiles());
  const sendMessage = makeSendMessageJob((id, context) => uploads.send(context, id));
  const phone = await addDevice({ extensions: [uploads.extension, { jobs: [sendMessage] }] });
  const photo = await anImage().jpeg().toBuffer();
  const receipt = {
    id: randomUUID(),
    kind: 'receipt',
    date: '2026-03-02',
    mimeType: 'image/jpeg',
    sizeBytes: photo.length,
  } as const;
  const message = { id: randomUUID(), body: 'Mag ik luiers aftrekken?' };

  phone.network = OFFLINE;
  await phone.save(anExpense('one'));
  await uploads.addReceipt(phone.account.jobContext, receipt, photo);
  await phone.account.store.queue.add(sendMessage, message.id, message);
  await phone.sync();

  // All three reach the server, and the app never hears of it.
  let arrivals = 0;
  phone.network = async (_, deliver) => {
    await (await deliver()).arrayBuffer();
    arrivals += 1;
    return new Promise(() => {});
  };
  phone.session.noticePresence('reconnected');
  await vi.waitFor(() => expect(arrivals).toBe(3), 30_000);

  phone.network = ONLINE;
  await phone.restart();
  await phone.sync();
  expect(phone.account.unsentCount).toBe(0);
  expect((await pullAll(user)).map(({ record }) => record.kind)).toEqual(['expense', 'receipt']);
  expect((await user.api.GET('/uploads')).data?.storedIds).toEqual([receipt.id]);
  expect(await bodiesOf(user)).toEqual([message.body]);
});
