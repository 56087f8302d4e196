import { once } from 'node:events';
import { Agent, request } from 'node:http';
import { json } from 'node:stream/consumers';
import { expect, test } from 'vitest';
import { call, newExpense, pullAll, signIn } from '../testing';
import { placeForTest, processForTest, serverForTest } from '../testing/test-scope';

test('SIGTERM lets a running request finish, takes no new one, and ends cleanly', async () => {
  const { env } = await placeForTest();
  const server = await processForTest(env);
  const anna = await signIn(server);
  const running = request(`${server.url}/sync`, {
    method: 'POST',
    agent: new Agent({ keepAlive: true }),
    headers: {
      authorization: `Bearer ${anna.token}`,
      'content-type': 'application/json',
      expect: '100-continue',
    },
  });
  await once(running, 'continue');

  const exitCode = server.kill('SIGTERM');
  await expect
    .poll(() => call(`${server.url}/health`).catch(() => 'refused'), { timeout: 20_000 })
    .toBe('refused');
  running.end(JSON.stringify({ protocol: 1, push: [newExpense({ id: 'last' })] }));
  const [response] = await once(running, 'response');

  expect(await json(response)).toMatchObject({ accepted: [{ id: 'last' }] });
  expect(await exitCode).toBe(0);
  const next = await serverForTest(env);
  expect(await pullAll(await next.signIn(anna.email))).toHaveLength(1);
});
