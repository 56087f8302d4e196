import { mkdir, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { brotliCompressSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { call } from '../testing';
import { folderForTest, serverForTest } from '../testing/test-scope';

const SCRIPT = '_expo/static/js/web/index-0123456789abcdef0123456789abcdef.js';
const AS_PAGE = { headers: { accept: 'text/html' } };

async function serveFiles(files: Record<string, string | Buffer>): Promise<string> {
  const appsDir = await folderForTest();
  for (const [name, content] of Object.entries(files)) {
    await mkdir(dirname(join(appsDir, name)), { recursive: true });
    await writeFile(join(appsDir, name), content);
  }
  return (await serverForTest({ APPS_DIR: appsDir })).url;
}

const BUILT = {
  'web/index.html': 'app',
  'web/sw.js': 'worker',
  [`web/${SCRIPT}`]: 'script',
  [`web/${SCRIPT}.br`]: brotliCompressSync('script'),
  'console/index.html': 'console',
  'console/assets/index-Bq3x.js': 'console script',
  'server/main.js': 'private',
};

test('each page address gets its own app, and a missing file a 404', async () => {
  const url = await serveFiles(BUILT);
  const pages = {
    '/': 'app',
    '/money/expense?id=1': 'app',
    '/console': 'console',
    '/console/threads/1': 'console',
  };
  for (const [path, page] of Object.entries(pages))
    expect((await call(url + path, AS_PAGE)).text, path).toBe(page);
  for (const path of ['/console', '/console/', '/console?x=1'])
    expect((await call(url + path)).text, path).toBe('console');
  expect((await call(`${url}/gone.js`)).problem?.code).toBe('not-found');
  expect((await call(`${url}/..%2Fserver%2Fmain.js`)).text).not.toContain('private');
});

test('hashed files are kept for good and sent compressed; the rest is checked each time', async () => {
  const url = await serveFiles(BUILT);
  const script = await call(`${url}/${SCRIPT}`, { headers: { 'accept-encoding': 'br' } });
  expect([script.text, script.headers.get('content-encoding')]).toEqual(['script', 'br']);
  expect(script.headers.get('vary')).toMatch(/accept-encoding/i);

  const cacheOf = async (path: string) => (await call(url + path, AS_PAGE)).headers.get('cache-control');
  for (const path of [`/${SCRIPT}`, '/console/assets/index-Bq3x.js'])
    expect(await cacheOf(path)).toContain('immutable');
  for (const path of ['/', '/sw.js', '/hours', '/console']) expect(await cacheOf(path)).toBe('no-cache');
});

test('a page may run only our own scripts, and cannot be framed', async () => {
  const { headers } = await call(await serveFiles(BUILT));
  expect(headers.get('content-security-policy')).toMatch(/^default-src 'self';.*frame-ancestors 'none'/);
  expect(headers.get('content-security-policy')).not.toMatch(/script-src|https?:|\*/);
  expect(headers.get('x-content-type-options')).toBe('nosniff');
  expect(headers.get('referrer-policy')).toBe('no-referrer');
});

test('the API works without built apps', async () => {
  const url = await serveFiles({});
  expect((await call(`${url}/health`)).text).toBe('{"status":"ok"}');
  expect((await call(url, AS_PAGE)).status).toBe(404);
});
