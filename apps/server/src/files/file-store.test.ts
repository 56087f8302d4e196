import { randomBytes, randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { startTestServer, type TestServer } from '../testing';
import { type FileStore, readWhole, userPrefix } from '.';

// The test server decides which store this is, so the disk and S3 are held to the same tests.
let server: TestServer;
let files: FileStore;
let prefix: string;

beforeAll(async () => {
  server = await startTestServer();
  files = server.services.files;
});
afterAll(() => server.stop());
beforeEach(() => {
  prefix = userPrefix(randomUUID());
});

const put = (key: string, content: string | Buffer): Promise<void> =>
  files.put(key, Readable.from([Buffer.from(content)]));

async function sizesBelow(folder: string): Promise<Record<string, number>> {
  const sizes: Record<string, number> = {};
  for await (const { key, sizeBytes } of files.list(folder)) sizes[key.slice(folder.length)] = sizeBytes;
  return sizes;
}

test('a large file comes back whole', async () => {
  const content = randomBytes(11_000_000);
  await put(`${prefix}a`, content);
  expect((await readWhole(files, `${prefix}a`)).equals(content)).toBe(true);
});

test('a stream that fails halfway leaves the old file', async () => {
  async function* failing(): AsyncIterable<Buffer> {
    yield randomBytes(6_000_000);
    throw new Error('connection lost');
  }
  await put(`${prefix}a`, 'old');
  await expect(files.put(`${prefix}a`, Readable.from(failing()))).rejects.toThrow('connection lost');
  expect(await sizesBelow(prefix)).toEqual({ a: 3 });
});

test('moving replaces the target and leaves no source', async () => {
  await put(`${prefix}from`, 'newer');
  await put(`${prefix}in/to`, 'old');
  await files.move(`${prefix}from`, `${prefix}in/to`);
  expect(await sizesBelow(prefix)).toEqual({ 'in/to': 5 });
});

test('removing a prefix spares a neighbour whose name starts the same', async () => {
  await Promise.all(['ab/1', 'ab/deep/2', 'abc/3'].map((key) => put(prefix + key, 'x')));
  await files.removeAll(`${prefix}ab/`);
  expect(await sizesBelow(prefix)).toEqual({ 'abc/3': 1 });
});

test('what is absent is no error', async () => {
  await files.remove(`${prefix}a`);
  await files.removeAll(prefix);
  expect(await files.get(`${prefix}a`)).toBeUndefined();
  expect(await sizesBelow(prefix)).toEqual({});
});

test.each(['../a', '/a', 'a//b', 'a/../b', '.partial/a', ''])('%j is no key or prefix', async (key) => {
  await expect(put(key, 'x')).rejects.toThrow('Not a file key');
  await expect(files.removeAll(`${key}/`)).rejects.toThrow('Not a file prefix');
});
