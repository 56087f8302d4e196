import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, test } from 'vitest';
import {
  type Answer,
  call,
  newExpense,
  pullAll,
  readAnswer,
  startTestServer,
  sync,
  type TestServer,
  type TestUser,
} from '../testing';
import { download, newPhoto } from '../testing/receipt-files';

const ODD_TEXTS = ['', 'a\0b', '\ud83d', 'x'.repeat(3000)];
const ODD_VALUES = [undefined, null, true, -1, 0.5, 2 ** 31, 2 ** 53 - 1, 1e300, [], {}, ...ODD_TEXTS];
const ODD_ADDRESS_PARTS = [
  '%00',
  '%ED%A0%BD',
  '-1',
  '2147483648',
  '1e999',
  'x'.repeat(300),
  '..%2F',
  randomUUID().toUpperCase(),
];

let server: TestServer;
let anna: TestUser;
let agent: TestUser;

beforeAll(async () => {
  server = await startTestServer({ RATE_LIMIT_FACTOR: '1000' });
  [anna, agent] = [await server.signIn(), await server.signInAgent()];
  await anna.api.POST('/chat/messages', { body: { id: randomUUID(), body: 'Hallo' } });
});
afterAll(() => server.stop());

function ask(path: string, request: Parameters<typeof call>[1] = {}): Promise<Answer> {
  const { token } = path.startsWith('/support') ? agent : anna;
  return call(server.url + path.replace('THREAD', anna.userId), { token, ...request });
}

/** The value with each of its parts in turn replaced by each odd one. */
function spoiled(value: unknown): unknown[] {
  if (typeof value !== 'object' || value === null) return ODD_VALUES;
  const withSpoiledPart = Object.entries(value).flatMap(([key, part]) =>
    spoiled(part).map((odd) => Object.assign(structuredClone(value), { [key]: odd })),
  );
  return [...ODD_VALUES, ...withSpoiledPart];
}

function expectNoFault({ status, problem }: Answer, asked: string): void {
  expect(status, asked).toBeLessThan(500);
  if (status >= 400) expect(problem?.code, asked).toBeTruthy();
  if (status === 400) expect(problem?.field, asked).toBeTruthy();
}

const BODIES = {
  '/auth/start': { email: 'els@example.nl' },
  '/auth/verify': { email: 'els@example.nl', code: '123456', role: 'agent' },
  '/sync': {
    protocol: 1,
    limit: 1,
    push: [{ record: { id: 'a', kind: 'trip' }, deleted: true, baseRevision: 0 }],
  },
  '/chat/messages': { id: randomUUID(), body: 'Hallo', attachmentKey: null },
  '/chat/read': { sequence: 1 },
  '/support/threads/THREAD/messages': { id: randomUUID(), body: 'Dag' },
  '/support/threads/THREAD/settle': { sequence: 1 },
};

test.each(Object.entries(BODIES))('no body makes %s fail', async (path, right) => {
  for (const body of spoiled(right)) {
    expectNoFault(
      await ask(path, { method: 'POST', body: JSON.stringify(body) }),
      String(JSON.stringify(body)),
    );
  }
  for (const type of ['text/plain', 'application/x-www-form-urlencoded', 'multipart/form-data', 'nonsense']) {
    const { problem } = await ask(path, { body: 'a=b', headers: { 'content-type': type } });
    expect(problem?.field, type).toBe('body');
  }
});

test('no checkpoint makes /sync fail', async () => {
  const { checkpoint: right } = await sync(anna, {});
  for (const checkpoint of spoiled(right)) {
    expectNoFault(
      await ask('/sync', { body: { protocol: 1, checkpoint } }),
      String(JSON.stringify(checkpoint)),
    );
  }
});

test.each([
  'DELETE /auth/devices/ODD',
  'GET /tax-params/ODD',
  'GET /uploads/ODD',
  'GET /uploads/ODD/reading',
  'GET /chat/messages?after=ODD',
  'GET /support/threads?search=ODD',
  'GET /support/threads?offset=ODD',
  'GET /support/threads/ODD/messages',
  'GET /support/threads/THREAD/messages/ODD/image',
])('no address makes %s fail', async (operation) => {
  const [method, path = ''] = operation.split(' ');
  for (const odd of ODD_ADDRESS_PARTS) {
    const { status, problem } = await ask(path.replace('ODD', odd), { method });
    expect(status === 200 || (problem && status < 500), `${odd}: ${status}`).toBe(true);
  }
});

test('a NUL and half an emoji come back from a record as they went in, and a message with them is stored', async () => {
  const els = await server.signIn();
  const pushed = newExpense({ description: 'a\0b\ud83d' });
  await sync(els, { push: [pushed] });
  expect((await pullAll(els)).map(({ record }) => record)).toEqual([pushed.record]);

  await els.api.POST('/chat/messages', { body: { id: randomUUID(), body: 'a\0b\ud83d' } });
  expect((await els.api.GET('/chat/messages')).data?.messages[0]?.body).toMatch(/^ab\ufffd+$/);
});

async function postForm(...parts: [string, string | Blob][]): Promise<Answer> {
  const body = new FormData();
  for (const [name, value] of parts) body.append(name, value);
  const headers = { authorization: `Bearer ${anna.token}` };
  return readAnswer(await fetch(`${server.url}/uploads`, { method: 'POST', headers, body }));
}

test('an upload with its parts missing, doubled or in the other order names the part', async () => {
  const [id, file] = [randomUUID(), new Blob([new Uint8Array(await newPhoto(400))])];
  const raw = (type: string, body: string): Promise<Answer> =>
    ask('/uploads', { body, headers: { 'content-type': type } });
  const answers = [
    await postForm(['file', file], ['receiptId', id]),
    await postForm(['receiptId', id], ['receiptId', id], ['file', file]),
    await postForm(['receiptId', id], ['file', 'text']),
    await postForm(['receiptId', id], ['photo', file]),
    await postForm(),
    await raw('application/json', '{}'),
    await raw('multipart/form-data', 'no boundary'),
    await raw('multipart/form-data; boundary=b', '--b\r\nbroken'),
  ];
  expect(answers.map(({ status, problem }) => `${status} ${problem?.field}`)).toEqual([
    ...Array(2).fill('400 receiptId'),
    ...Array(6).fill('400 file'),
  ]);
});

test('a UUID means the same in capitals', async () => {
  const [id, photo] = [randomUUID(), await newPhoto()];
  await postForm(['receiptId', id.toUpperCase()], ['file', new Blob([new Uint8Array(photo)])]);
  expect(await download({ url: server.url, token: anna.token }, id)).toEqual(photo);

  const sent = await ask('/chat/messages', {
    body: { id: id.toUpperCase(), body: '', attachmentKey: id.toUpperCase() },
  });
  const again = await ask('/chat/messages', { body: { id, body: '', attachmentKey: id } });
  expect(again.text).toBe(sent.text);
  const image = `/support/threads/${anna.userId.toUpperCase()}/messages/${id.toUpperCase()}/image`;
  expect((await ask(image)).status).toBe(200);
});
