import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { bundledTable } from '@childminder/core/tax';
import { expect, test } from 'vitest';
import { call, runCommand } from '../testing';
import { folderForTest, serverForTest } from '../testing/test-scope';

test('a year gets its whole table, or a problem that names the year', async () => {
  const server = await serverForTest();
  const { token } = await server.signIn();
  const get = (year: string) => call(`${server.url}/tax-params/${year}`, { token });
  expect(JSON.parse((await get('2026')).text)).toEqual(bundledTable(2026));
  expect((await get('1999')).problem).toMatchObject({ status: 404, code: 'no-tax-table', field: 'year' });
  expect((await get('soon')).problem).toMatchObject({ status: 400, field: 'year' });
});

test('inspect tax reads a file from where npm was started, also with a byte order mark', async () => {
  const dataDir = await folderForTest();
  await writeFile(join(dataDir, 'cases.json'), '\uFEFF{"cases": []}');
  const npmRun = { npm_lifecycle_event: 'cli', INIT_CWD: dataDir };
  expect(await runCommand(['inspect', 'tax', 'cases.json'], npmRun)).toEqual({
    exitCode: 0,
    stdout: '[]\n',
    stderr: '',
  });
});

test.each([
  ['missing.json', /missing\.json does not exist/],
  ['biome.json', /cases/],
  ['LOOK.md', /LOOK\.md is not JSON/],
])('inspect tax %s fails with one line', async (file, reason) => {
  const { exitCode, stdout, stderr } = await runCommand(['inspect', 'tax', file]);
  expect([exitCode, stdout]).toEqual([1, '']);
  expect(stderr.trimEnd().split('\n')).toEqual([expect.stringMatching(reason)]);
});
