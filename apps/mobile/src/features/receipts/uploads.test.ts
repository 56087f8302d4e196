import { randomUUID } from 'node:crypto';
import type { Receipt } from '@childminder/core/records';
import { afterAll, beforeAll, beforeEach, expect, onTestFinished, test } from 'vitest';
import { backUpServer } from '@/data/testing/simulation/servers';
import { LOSING_REPLIES, OFFLINE, ONLINE, TestDevice } from '@/data/testing/test-device';
import { userPrefix } from '../../../../server/src/files';
import { startTestServer, type TestServer, type TestUser } from '../../../../server/src/testing';
import { anImage } from '../../../../server/src/uploads/testing/files';
import { memoryFiles } from './testing/memory-files';
import { Uploads } from './uploads';

const jpeg = new Uint8Array(await anImage().jpeg().toBuffer());
let server: TestServer;
let anna: TestUser;
let receipt: Receipt;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());
beforeEach(async () => {
  anna = await server.signIn();
  receipt = {
    id: randomUUID(),
    kind: 'receipt',
    date: '2026-03-02',
    mimeType: 'image/jpeg',
    sizeBytes: jpeg.length,
  };
});

async function openDevice() {
  const uploads = new Uploads(memoryFiles());
  const device = await new TestDevice(server.url, { extensions: [uploads.extension] }).signIn(anna);
  onTestFinished(() => device.session.close());
  return Object.assign(device, {
    add: (bytes = jpeg) => uploads.addReceipt(device.account.jobContext, receipt, bytes),
    read: () => uploads.read(device.account.jobContext, receipt.id),
    jobs: () => device.account.store.queue.jobs(uploads.job),
    fileNames: () => uploads.filesOf(anna.userId).names(),
  });
}

const storedIds = async (): Promise<string[] | undefined> => (await anna.api.GET('/uploads')).data?.storedIds;

test('an upload whose reply was lost goes again after a restart, and is stored once', async () => {
  const phone = await openDevice();
  phone.network = LOSING_REPLIES;
  await phone.add();
  await phone.sync();
  expect(phone.jobs()).toHaveLength(1);

  phone.network = ONLINE;
  await phone.restart();
  await phone.sync();
  expect([phone.jobs(), await storedIds()]).toEqual([[], [receipt.id]]);
});

test('a file that the server refuses stays on the device, with the reason', async () => {
  const phone = await openDevice();
  await phone.add(new TextEncoder().encode('no picture'));
  await phone.sync();
  expect(phone.jobs()).toMatchObject([{ state: 'refused', problem: 'file-type-unsupported' }]);
  expect(await phone.fileNames()).toEqual([receipt.id]);
});

test('a receipt that cannot be saved leaves no file and no upload', async () => {
  const phone = await openDevice();
  await phone.save({
    id: 'closed-2026',
    kind: 'yearClosing',
    year: 2026,
    closedOn: '2027-01-05',
    deductibility: {},
  });
  expect(await phone.add()).toEqual({ ok: false, problem: 'year-closed' });
  await phone.sync();
  expect([await phone.fileNames(), await storedIds()]).toEqual([[], []]);
});

test('a second device tells missing from unreachable, and keeps what it fetched', async () => {
  const [phone, laptop] = [await openDevice(), await openDevice()];
  expect(await laptop.read()).toEqual({ ok: false, problem: 'missing' });
  await phone.add();
  await phone.sync();
  laptop.network = OFFLINE;
  expect(await laptop.read()).toEqual({ ok: false, problem: 'unreachable' });
  laptop.network = ONLINE;
  await laptop.read();
  laptop.network = OFFLINE;
  expect(await laptop.read()).toEqual({ ok: true, value: jpeg });
});

test('a file that the server lost is sent again', async () => {
  const phone = await openDevice();
  await phone.add();
  await phone.sync();
  await server.services.files.removeAll(userPrefix(anna.userId));

  await phone.restart();
  await phone.sync();
  await expect.poll(storedIds, { timeout: 20_000 }).toEqual([receipt.id]);
});

test.each(['older', 'younger'])(
  'after a restore, an account that is %s than the backup gets its receipts and their files back',
  async (age) => {
    const goBack = await backUpServer(server);
    if (age === 'younger') anna = await server.signIn();
    const phone = await openDevice();
    await phone.add();
    await phone.sync();

    await goBack();
    await phone.sync();
    anna = await server.signIn(anna.email);
    await phone.signIn(anna);
    await phone.sync();

    const laptop = await openDevice();
    expect(await laptop.account.store.find(receipt.id)).toEqual(receipt);
    expect(await laptop.read()).toEqual({ ok: true, value: jpeg });
  },
);

test("a deleted receipt's file outlasts the undo, and leaves the device at the next start", async () => {
  const phone = await openDevice();
  await phone.add();
  await phone.write({ remove: [receipt.id] });
  await phone.sync();
  expect(await phone.fileNames()).toEqual([receipt.id]);

  await phone.restart();
  await phone.sync();
  await expect.poll(phone.fileNames, { timeout: 20_000 }).toEqual([]);
});
