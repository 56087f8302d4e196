import { randomUUID } from 'node:crypto';
import { readdir, rm, truncate } from 'node:fs/promises';
import { join } from 'node:path';
import { describe, expect, test } from 'vitest';
import { deleteUser } from '../accounts/users';
import { uploadKey } from '../files/file-store';
import { readSettings } from '../settings/settings';
import { isOnPostgres, newExpense, pullAll, runCommand, sync, type TestServer } from '../testing';
import { download, newPhoto, upload } from '../testing/receipt-files';
import { folderForTest, placeForTest, serverForTest } from '../testing/test-scope';
import { backUp } from './back-up';
import { restore } from './restore';

async function backUpNow({ services }: TestServer): Promise<string> {
  const folder = await folderForTest();
  await backUp(services.settings, folder, new Date());
  return folder;
}

function restoreOver(server: TestServer, folder: string): Promise<void> {
  return server.restart(
    async () => void (await restore(folder, readSettings(server.env), { overwrite: true })),
  );
}

async function fillAccount(server: TestServer) {
  const anna = { url: server.url, ...(await server.signIn()) };
  const [receiptId, photo] = [randomUUID(), await newPhoto()];
  await upload(anna, receiptId, photo);
  const { checkpoint } = await sync(anna, { push: Array.from({ length: 600 }, () => newExpense()) });
  return { anna, receiptId, photo, checkpoint };
}

test('a backup taken during writes is one moment, and comes back whole on an empty machine', async () => {
  const server = await serverForTest();
  const { anna, receiptId, photo } = await fillAccount(server);
  const folder = await folderForTest();
  let isDone = false;
  const backingUp = runCommand(['backup', folder], server.env).finally(() => {
    isDone = true;
  });
  while (!isDone) await sync(anna, { push: [newExpense(), newExpense(), newExpense()], limit: 0 });
  expect(await backingUp).toMatchObject({
    exitCode: 0,
    stdout: expect.stringContaining('accounts: 1, files: 1'),
  });

  const { env } = await placeForTest();
  expect(await runCommand(['restore', folder], env)).toMatchObject({ exitCode: 0, stderr: '' });
  const restored = await serverForTest(env);
  const records = await pullAll(await restored.signIn(anna.email));
  // A pull stops at the account's head, so rows from after that moment show only in the table.
  const rows = await restored.services.db.selectFrom('records').select('id').execute();
  expect(records.length).toBeGreaterThan(600);
  expect(rows).toHaveLength(records.length);
  expect(records).toEqual((await pullAll(anna)).slice(0, records.length));
  expect(await download({ ...anna, url: restored.url }, receiptId)).toEqual(photo);
});

test('data is overwritten only with --force, and devices then see another epoch', async () => {
  const server = await serverForTest();
  const { anna, checkpoint } = await fillAccount(server);
  const folder = await backUpNow(server);
  await sync(anna, { push: [newExpense()] });

  const unasked = await runCommand(['restore', folder], server.env);
  expect(unasked).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('--force') });
  expect(await pullAll(anna)).toHaveLength(601);

  await server.restart(async () => void (await runCommand(['restore', '--force', folder], server.env)));
  const reply = await sync(anna, { checkpoint });
  expect(reply.changes).toHaveLength(600);
  expect(reply.checkpoint.epoch).not.toBe(checkpoint.epoch);
});

test('an account that is younger than the backup gets its id back', async () => {
  const server = await serverForTest();
  const folder = await backUpNow(server);
  const anna = await server.signIn();

  const { env } = await placeForTest();
  await restore(folder, readSettings(env), { overwrite: false });
  expect((await (await serverForTest(env)).signIn(anna.email)).userId).toBe(anna.userId);
});

test('restoring over newer data revives neither a deleted account nor an ended session', async () => {
  const server = await serverForTest();
  const { anna, receiptId } = await fillAccount(server);
  const bea = await server.signIn();
  const folder = await backUpNow(server);
  await deleteUser(server.services.db, anna.userId);
  await bea.api.POST('/auth/logout');

  await restoreOver(server, folder);
  expect((await anna.api.GET('/auth/devices')).error?.code).toBe('account-deleted');
  expect((await bea.api.GET('/auth/devices')).error?.code).toBe('signed-out');
  expect(await server.services.files.get(uploadKey(anna.userId, receiptId))).toBeUndefined();
});

describe('a damaged backup is refused before anything changes', () => {
  test.each<[string, (folder: string, fileKey: string) => Promise<void>]>([
    ['not a finished backup', (folder) => rm(join(folder, 'backup.json'))],
    ['lacks some of its 1 files', (folder, fileKey) => truncate(join(folder, 'files', fileKey), 10)],
    ['database cannot be read', (folder) => truncate(join(folder, 'database.sqlite'), 100_000)],
    ['database cannot be read', (folder) => truncate(join(folder, 'database.sqlite'), 0)],
  ])('%s', async (message, damage) => {
    const server = await serverForTest();
    const { anna, receiptId, checkpoint } = await fillAccount(server);
    const folder = await backUpNow(server);
    await damage(folder, uploadKey(anna.userId, receiptId));

    await expect(restore(folder, server.services.settings, { overwrite: true })).rejects.toThrow(message);
    expect(await sync(anna, { checkpoint })).toMatchObject({ changes: [], checkpoint });
  });
});

test('a restore writes nothing in the backup, which may be read-only and have lost its empty folders', async () => {
  const server = await serverForTest();
  const { anna, receiptId, photo } = await fillAccount(server);
  const folder = await backUpNow(server);
  await rm(join(folder, 'files', '.partial'), { recursive: true });
  const before = await readdir(folder, { recursive: true });

  await restoreOver(server, folder);
  expect(await download(anna, receiptId)).toEqual(photo);
  expect(await readdir(folder, { recursive: true })).toEqual(before);
});

test('a backup goes only into an empty folder, and only from a place that has data', async () => {
  const server = await serverForTest();
  await expect(backUp(server.services.settings, await backUpNow(server), new Date())).rejects.toThrow(
    'not empty',
  );
  await expect(backUp({ dataDir: await folderForTest() }, await folderForTest(), new Date())).rejects.toThrow(
    'DATA_DIR',
  );
});

test.runIf(isOnPostgres)('move brings an SQLite installation to PostgreSQL and S3', async () => {
  const local = await placeForTest({ sqliteOnly: true });
  const before = await serverForTest(local.env);
  const { anna, receiptId, photo } = await fillAccount(before);
  const { env } = await placeForTest();

  expect(await runCommand(['move'], { ...env, ...local.env })).toMatchObject({ exitCode: 0, stderr: '' });
  const after = await serverForTest(env);
  expect(await pullAll(await after.signIn(anna.email))).toEqual(await pullAll(anna));
  expect(await download({ ...anna, url: after.url }, receiptId)).toEqual(photo);
  expect((await runCommand(['move'], { ...env, ...local.env })).stderr).toContain('--force');
});
