import { existsSync } from 'node:fs';
import { chmod, mkdir, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import type { Environment } from '../settings/settings';
import { runCommand } from '../testing';
import { folderForTest, serverForTest } from '../testing/test-scope';

async function expectOneLine(args: string[], env: Environment, advice: string): Promise<void> {
  const { exitCode, stderr } = await runCommand(args, env);
  expect([exitCode, stderr.trim().split('\n')]).toEqual([1, [expect.stringContaining(advice)]]);
}

test('a busy port names the setting', async () => {
  const { port } = new URL((await serverForTest()).url);
  await expectOneLine(['serve'], { DATA_DIR: await folderForTest(), PORT: port }, 'set another PORT');
});

test('a wrong setting is named', () =>
  expectOneLine(['serve'], { PORT: 'x' }, 'childminder-admin: PORT must be'));

test('a damaged database says how to go on', async () => {
  const DATA_DIR = await folderForTest();
  await writeFile(join(DATA_DIR, 'database.sqlite'), 'not a database at all');
  await expectOneLine(['agent', 'list'], { DATA_DIR }, 'restore a backup');
});

test('asking for the agents of a mistyped DATA_DIR makes no second database', async () => {
  const DATA_DIR = join(await folderForTest(), 'typo');
  await expectOneLine(['agent', 'list'], { DATA_DIR }, 'is DATA_DIR right?');
  expect(existsSync(DATA_DIR)).toBe(false);
});

test('others cannot read a backup in a folder that they may enter', async () => {
  const folder = join(await folderForTest(), 'open');
  await mkdir(folder);
  await chmod(folder, 0o755);
  await runCommand(['backup', folder], (await serverForTest()).env);
  expect((await stat(join(folder, 'database.sqlite'))).mode & 0o777).toBe(0o600);
});
