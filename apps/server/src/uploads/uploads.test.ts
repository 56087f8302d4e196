import { randomBytes, randomUUID } from 'node:crypto';
import { request } from 'node:http';
import { Readable } from 'node:stream';
import { MAX_ACCOUNT_FILE_BYTES, MAX_PDF_PAGES } from '@childminder/core/receipts';
import { MAX_RECEIPT_BYTES } from '@childminder/core/records';
import sharp from 'sharp';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { uploadKey, userPrefix } from '../files';
import { startTestServer, type TestServer, type TestUser } from '../testing';
import { INCOMING_PREFIX } from './store-upload';
import { DELETED_FILE_KEPT_MS, sweepUploads } from './sweep';
import { anImage, aPdf, upload } from './testing/files';

let server: TestServer;
let anna: TestUser;
let id: string;
const jpeg = await anImage().jpeg().toBuffer();
const noise = sharp(randomBytes(300 * 300 * 3), { raw: { width: 300, height: 300, channels: 3 } });

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());
beforeEach(async () => {
  anna = await server.signIn();
  id = randomUUID();
});

const download = (user = anna): Promise<Response> =>
  fetch(`${server.url}/uploads/${id}`, { headers: { authorization: `Bearer ${user.token}` } });

async function keysBelow(...prefixes: string[]): Promise<string[]> {
  const keys = [];
  for (const prefix of prefixes)
    for await (const { key } of server.services.files.list(prefix)) keys.push(key);
  return keys;
}

async function pushReceipt(deleted: boolean, baseRevision: number): Promise<void> {
  const record = { id, kind: 'receipt', date: '2026-03-02', mimeType: 'image/jpeg', sizeBytes: jpeg.length };
  const push = [{ record, deleted, baseRevision }];
  const { data } = await anna.api.POST('/sync', { body: { protocol: 1, push, limit: 0 } });
  expect(data?.accepted).toHaveLength(1);
}

/** Bytes after the end of a JPEG do not harm it. */
const jpegOfSize = (sizeBytes: number): Buffer => Buffer.concat([jpeg], sizeBytes);

test.each([
  ['image/jpeg', async () => jpegOfSize(MAX_RECEIPT_BYTES)],
  ['image/png', () => anImage().png().toBuffer()],
  ['application/pdf', () => aPdf()],
  ['application/pdf', () => aPdf(undefined, '')],
])(
  '%s is known by its content and comes back unchanged, as a download that cannot run',
  async (mimeType, make) => {
    const bytes = await make();
    const stored = await upload(server, anna, bytes, id);
    expect(await stored.json()).toEqual({ receiptId: id, mimeType, sizeBytes: bytes.length });

    const reply = await download();
    expect(Buffer.from(await reply.arrayBuffer()).equals(bytes)).toBe(true);
    expect(Object.fromEntries(reply.headers)).toMatchObject({
      'content-type': mimeType,
      'content-disposition': expect.stringMatching(/^attachment;/),
      'content-security-policy': "default-src 'none'; sandbox",
      'x-content-type-options': 'nosniff',
    });
  },
);

test.each([
  ['one byte too many', 413, 'file-too-large', async () => jpegOfSize(MAX_RECEIPT_BYTES + 1)],
  ['three times the limit', 413, 'file-too-large', async () => jpegOfSize(MAX_RECEIPT_BYTES * 3)],
  ['a web page', 415, 'file-type-unsupported', async () => Buffer.from('<html><script>1</script>')],
  [
    'an SVG',
    415,
    'file-type-unsupported',
    async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>'),
  ],
  ['an empty file', 415, 'file-type-unsupported', async () => Buffer.alloc(0)],
  [
    'half a JPEG',
    422,
    'file-damaged',
    async () => (await noise.clone().jpeg().toBuffer()).subarray(0, 20_000),
  ],
  ['half a PNG', 422, 'file-damaged', async () => (await noise.clone().png().toBuffer()).subarray(0, 20_000)],
  ['half a PDF', 422, 'file-damaged', async () => (await aPdf()).subarray(0, 300)],
  ['a locked PDF', 422, 'file-password-locked', () => aPdf(undefined, 'geheim')],
  ['a book', 422, 'pdf-too-many-pages', () => aPdf(Array(MAX_PDF_PAGES + 1).fill(['x']))],
  ['a huge picture', 422, 'image-too-many-pixels', () => anImage(8100, 8000).png().toBuffer()],
])('%s is refused with %i %s, and nothing is kept', async (_name, status, code, make) => {
  const reply = await upload(server, anna, await make(), id);
  expect(await reply.json()).toMatchObject({ status, code });
  expect(await keysBelow(userPrefix(anna.userId), INCOMING_PREFIX)).toEqual([]);
});

test('a form without its id or file, or with a path for an id, is refused', async () => {
  const headers = { authorization: `Bearer ${anna.token}` };
  const [onlyId, onlyFile] = [new FormData(), new FormData()];
  onlyId.append('receiptId', id);
  onlyFile.append('file', new Blob([jpeg]));
  const replies = [
    await upload(server, anna, jpeg, '../../elders'),
    ...(await Promise.all(
      [onlyId, onlyFile, 'tekst', undefined].map((body) =>
        fetch(`${server.url}/uploads`, { method: 'POST', headers, body }),
      ),
    )),
  ];
  expect(replies.map(({ status }) => status)).toEqual([400, 400, 400, 400, 400]);
});

test('repeats leave one file, and another file cannot take its id', async () => {
  const repeats = await Promise.all([1, 2, 3].map(() => upload(server, anna, jpeg, id)));
  expect(repeats.map(({ status }) => status)).toEqual([200, 200, 200]);
  expect((await upload(server, anna, await aPdf(), id)).status).toBe(409);
  expect(await keysBelow(userPrefix(anna.userId), INCOMING_PREFIX)).toEqual([uploadKey(anna.userId, id)]);
  expect(Buffer.from(await (await download()).arrayBuffer())).toEqual(jpeg);
});

test('a connection that breaks halfway leaves nothing, and the retry succeeds', async () => {
  const headers = {
    authorization: `Bearer ${anna.token}`,
    'content-type': 'multipart/form-data; boundary=b',
  };
  const broken = request(`${server.url}/uploads`, { method: 'POST', headers }).on('error', () => undefined);
  const part = (name: string): string => `--b\r\ncontent-disposition: form-data; name=${name}\r\n\r\n`;
  broken.write(`${part('receiptId')}${id}\r\n${part('file; filename=a')}`);
  await new Promise((sent) => broken.write(jpegOfSize(10_000_000), sent));
  broken.destroy();

  expect((await upload(server, anna, jpeg, id)).status).toBe(200);
  await server.restart();
  expect(await keysBelow(userPrefix(anna.userId), INCOMING_PREFIX)).toEqual([uploadKey(anna.userId, id)]);
  expect(Buffer.from(await (await download()).arrayBuffer())).toEqual(jpeg);
});

test("someone else's file is absent, and cannot be overwritten", async () => {
  const bea = await server.signIn();
  await upload(server, anna, jpeg, id);
  expect((await download(bea)).status).toBe(404);
  await upload(server, bea, await aPdf(), id);
  expect((await download()).headers.get('content-type')).toBe('image/jpeg');
});

test('a full account takes no new file, but still takes a repeat', async () => {
  await upload(server, anna, jpeg, id);
  await server.services.db
    .updateTable('uploads')
    .set({ size_bytes: MAX_ACCOUNT_FILE_BYTES })
    .where('id', '=', id)
    .execute();
  expect(await (await upload(server, anna, jpeg)).json()).toMatchObject({ code: 'account-storage-full' });
  expect((await upload(server, anna, jpeg, id)).status).toBe(200);
});

test('a file that the store lost is not listed, until it is sent again', async () => {
  await upload(server, anna, jpeg, id);
  await server.services.files.remove(uploadKey(anna.userId, id));
  expect((await anna.api.GET('/uploads')).data?.storedIds).toEqual([]);
  await upload(server, anna, jpeg, id);
  expect((await anna.api.GET('/uploads')).data?.storedIds).toEqual([id]);
});

test('a deleted receipt loses its file after thirty days, unless it came back; a chat image stays', async () => {
  const chatImageId = randomUUID();
  await Promise.all([upload(server, anna, jpeg, id), upload(server, anna, jpeg, chatImageId)]);
  await server.services.files.put(`${INCOMING_PREFIX}left-by-a-crash`, Readable.from([jpeg]));
  let sweptAtMs = Date.now();
  const sweepAfter = async (ms: number): Promise<number> => {
    sweptAtMs += ms;
    await sweepUploads({ ...server.services, nowMs: () => sweptAtMs });
    return (await download()).status;
  };

  await pushReceipt(true, 0);
  expect(await sweepAfter(0)).toBe(200);
  await pushReceipt(false, 1);
  expect(await sweepAfter(DELETED_FILE_KEPT_MS + 1)).toBe(200);
  await pushReceipt(true, 2);
  expect(await sweepAfter(0)).toBe(200);
  expect(await sweepAfter(DELETED_FILE_KEPT_MS)).toBe(200);
  expect(await sweepAfter(1)).toBe(404);
  expect((await anna.api.GET('/uploads')).data).toEqual({ storedIds: [chatImageId], deletedIds: [id] });
  expect(await keysBelow(userPrefix(anna.userId), INCOMING_PREFIX)).toEqual([
    uploadKey(anna.userId, chatImageId),
  ]);
});
