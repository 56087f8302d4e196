import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { openDatabase } from '../database/open-database';
import { readSettings } from '../settings/settings';
import { call, newExpense, signIn, sync } from '../testing';
import { placeForTest, processForTest, serverForTest } from '../testing/test-scope';

test('a malformed request gets a problem that names the field', async () => {
  const server = await serverForTest();
  const { token } = await server.signIn();
  const cases: [string, unknown, string][] = [
    ['/auth/start', {}, 'email'],
    ['/auth/start', { email: ['a@example.nl'] }, 'email'],
    ['/auth/start', { email: 'a@example.nl\r\nBcc: b@example.nl' }, 'email'],
    ['/auth/start', '{"email":', 'body'],
    ['/auth/start', '', 'body'],
    ['/auth/start', 'null', 'body'],
    ['/auth/start', '{"__proto__":{"email":"a@example.nl"}}', 'body'],
    ['/auth/verify', { email: 'a@example.nl', code: 123456 }, 'code'],
    ['/sync', { protocol: 1, push: [{ ...newExpense(), baseRevision: -1 }] }, 'push.0.baseRevision'],
    ['/sync', { protocol: 1, checkpoint: { epoch: 'x', revision: 1e30 } }, 'checkpoint.revision'],
  ];
  for (const [path, body, field] of cases) {
    const { problem } = await call(server.url + path, { token, body });
    expect(problem, JSON.stringify(body)).toMatchObject({ status: 400, code: 'invalid-request', field });
  }
});

test('what is refused before any route has the same shape', async () => {
  const { url } = await serverForTest();
  const answers = [
    await call(`${url}/auth/start`, { body: 'email=a', headers: { 'content-type': 'application/xml' } }),
    await call(`${url}/%zz`),
    await call(`${url}/health`, { headers: { 'x-long': 'x'.repeat(20_000) } }),
    await call(`${url}/health`, { method: 'PUT' }),
  ];
  expect(answers.map(({ problem }) => problem?.status)).toEqual([415, 400, 431, 404]);
});

test('the log holds no token, address or record text, also after a fault', async () => {
  const { env } = await placeForTest();
  const server = await processForTest({ ...env, LOG_LEVEL: 'info' });
  const anna = await signIn(server);
  const push = [newExpense({ description: 'SECRET' })];
  await sync(anna, { push });
  await call(`${server.url}/sync?q=SECRET`, { token: anna.token, body: '{"SECRET' });
  await call(`${server.url}/SECRET`);

  const db = await openDatabase(readSettings(env));
  await sql`alter table records rename to gone`.execute(db).finally(() => db.destroy());
  const fault = await call(`${server.url}/sync`, { token: anna.token, body: { protocol: 1, push } });
  await server.kill('SIGTERM');

  expect(fault.problem?.code).toBe('server-fault');
  expect(fault.text).not.toContain('records');
  expect(server.output.stderr).toMatch(/"route":"\/sync".*records.*server-fault/);
  for (const secret of ['SECRET', anna.token, anna.email]) expect(server.output.stderr).not.toContain(secret);
});
