import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { createApiClient } from '@childminder/api';
import sharp from 'sharp';
import { answerTo, connect } from '@/data/connection';
import { deviceFiles } from '@/platform/device-files';
import { Account } from '../support/account';

const { server } = globalThis.testHost;
const connectWith = (token: string, onRefused = () => {}) =>
  connect({ baseUrl: server.url }, { getToken: () => token, onRefused });

test("the tests run Expo's fetch and TextDecoder, and React Native's Request", async () => {
  expect(String(await fetch(`${server.url}/health`))).toMatch(/^FetchResponse: \{ status: 200/);
  expect(new Request(server.url, { method: 'POST', body: 'hallo' }).body).toBeUndefined();
  expect(() => new TextDecoder('latin1')).toThrow();
});

test('a kept file is uploaded and comes back byte for byte', async () => {
  const { api, uploadApi } = connectWith((await Account.create(server, {})).token);
  const create = { width: 900, height: 900, channels: 3, background: '#888' } as const;
  const photo = new Uint8Array(await sharp({ create }).jpeg().toBuffer());
  const receiptId = randomUUID();
  const files = deviceFiles('anna');
  await files.put(receiptId, photo);

  const form = new FormData();
  form.append('receiptId', receiptId);
  form.append('file', await files.formPart(receiptId));
  const sent = await answerTo(uploadApi.POST('/uploads', { body: {}, bodySerializer: () => form }));
  const { data } = await api.GET('/uploads/{receiptId}', {
    params: { path: { receiptId } },
    parseAs: 'arrayBuffer',
  });

  expect(sent).toMatchObject({ ok: true });
  expect(new Uint8Array(data)).toEqual(photo);
});

test('both the session and the caller can read a refusal', async () => {
  const onRefused = jest.fn();
  const answer = await answerTo(connectWith('expired', onRefused).api.GET('/uploads'));

  expect(onRefused).toHaveBeenCalledWith('expired', 'signed-out');
  expect(answer).toMatchObject({ ok: false, problem: { detail: expect.any(String) } });
});

test('a call to a server that never answers is given up', async () => {
  const silent = createServer().listen(0, '127.0.0.1');
  await once(silent, 'listening');
  const api = createApiClient({ baseUrl: `http://127.0.0.1:${silent.address().port}`, timeoutMs: 50 });

  await expect(api.GET('/health')).rejects.toThrow(/abort/i);
  silent.close();
});
