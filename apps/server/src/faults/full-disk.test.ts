import { spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { call, newExpense, pullAll, signIn, sync } from '../testing';
import { download, newPhoto, upload } from '../testing/receipt-files';
import { placeForTest, processForTest, serverForTest } from '../testing/test-scope';

const FULL = { status: 507, code: 'server-storage-full' };
const bigPush = () => ({ protocol: 1, push: Array.from({ length: 500 }, () => newExpense()) });

/** Runs a command with a 4 MB disk over a folder, which only that command sees. */
function onSmallDisk(folder: string): string[] {
  const script = 'mount -t tmpfs -o size=4m none "$0" && exec "$@"';
  return ['unshare', '--map-root-user', '--mount', 'sh', '-c', script, folder];
}

const [program = '', ...probe] = onSmallDisk(tmpdir());
const canMountDisk = spawnSync(program, [...probe, 'true']).status === 0;

test('a database that cannot grow refuses a push whole, and takes it once there is room', async () => {
  const { env } = await placeForTest({ sqliteOnly: true });
  const server = await serverForTest({ ...env, LOG_LEVEL: 'silent' });
  const anna = await server.signIn();
  await sync(anna, { push: [newExpense()] });
  const body = bigPush();

  await sql`pragma max_page_count = 1`.execute(server.services.db);
  expect((await call(`${server.url}/sync`, { token: anna.token, body })).problem).toMatchObject(FULL);
  expect(await pullAll(anna)).toHaveLength(1);

  await sql`pragma max_page_count = 1000000`.execute(server.services.db);
  expect((await sync(anna, body)).accepted).toHaveLength(500);
});

test.runIf(canMountDisk)('a really full disk harms nothing (needs Linux user namespaces)', async () => {
  const { env, dataDir } = await placeForTest({ sqliteOnly: true });
  const server = await processForTest(env, { wrapper: onSmallDisk(dataDir) });
  const disk = `/proc/${server.pid}/root${dataDir}`;
  const anna = { url: server.url, ...(await signIn({ url: server.url, dataDir: disk })) };
  const [earlierId, laterId, photo, body] = [randomUUID(), randomUUID(), await newPhoto(300), bigPush()];
  await sync(anna, { push: [newExpense()] });
  await upload(anna, earlierId, photo);

  await expect(writeFile(`${disk}/filler`, Buffer.alloc(5_000_000))).rejects.toThrow('ENOSPC');
  expect((await call(`${server.url}/sync`, { token: anna.token, body })).problem).toMatchObject(FULL);
  expect((await upload(anna, laterId, photo)).problem).toMatchObject(FULL);
  expect(await download(anna, laterId)).toBeUndefined();
  expect(await download(anna, earlierId)).toEqual(photo);
  expect(await pullAll(anna)).toHaveLength(1);

  await rm(`${disk}/filler`);
  expect((await sync(anna, body)).accepted).toHaveLength(500);
  await upload(anna, laterId, photo);
  expect(await download(anna, laterId)).toEqual(photo);
});
