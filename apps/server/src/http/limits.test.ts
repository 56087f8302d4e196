import { request } from 'node:http';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { REQUESTS_PER_USER_MINUTE } from '../rate-limits/request-rate';
import { MAX_SYNC_BODY_BYTES, MAX_SYNCS_AT_ONCE } from '../sync/routes';
import { call, newExpense, signIn, sync } from '../testing';
import { placeForTest, processForTest, serverForTest } from '../testing/test-scope';
import { findExcess, MAX_JSON_DEPTH, MAX_JSON_VALUES } from './bounded-json';

const withField = (json: string): string =>
  `{"protocol":1,"push":[{"record":{"id":"a","kind":"x","y":${json}},"deleted":false,"baseRevision":0}]}`;

test('past each limit comes a refusal that names it, from a server with a 128 MB heap', async () => {
  const { env } = await placeForTest();
  const server = await processForTest({ ...env, NODE_OPTIONS: '--max-old-space-size=128' });
  const anna = await signIn(server);
  const cases = [
    ['nesting-too-deep', MAX_JSON_DEPTH, withField('['.repeat(2_000_000) + ']'.repeat(2_000_000))],
    ['too-many-values', MAX_JSON_VALUES, withField(`[${'{},'.repeat(1_300_000)}{}]`)],
    ['too-many-records', 1000, `{"protocol":1,"push":[${'{},'.repeat(100_000)}{}]}`],
  ] as const;

  for (const [code, limit, body] of cases) {
    const answers = await Promise.all(
      [1, 2, 3, 4].map(() => call(`${server.url}/sync`, { token: anna.token, body })),
    );
    for (const { problem } of answers) {
      expect(problem).toMatchObject({ status: 413, code, detail: expect.stringContaining(String(limit)) });
    }
  }
  const tooLarge = await call(`${server.url}/sync`, {
    token: anna.token,
    body: ' '.repeat(MAX_SYNC_BODY_BYTES + 1),
  });
  expect(tooLarge.problem).toMatchObject({
    code: 'body-too-large',
    detail: expect.stringContaining('4194304'),
  });

  // Just within the limits, and wrong in as many places as can be.
  const entries = Array.from({ length: 20_000 }, () => ({}));
  const push = Array.from({ length: 6 }, () => newExpense({ kind: 'income', fromHours: { entries } }));
  expect((await sync(anna, { push })).refused).toHaveLength(6);
  const full = Array.from({ length: 1000 }, () => newExpense({ later: 'x'.repeat(3800) }));
  expect((await sync(anna, { push: full })).accepted).toHaveLength(1000);
});

test('brackets and quotes inside a text count for nothing', () => {
  const tricky = fc.string({
    unit: fc.constantFrom('[', '{', ']', '"', '\\', ','),
    maxLength: 200,
    size: 'max',
  });
  fc.assert(
    fc.property(tricky, fc.integer({ min: MAX_JSON_DEPTH - 2, max: MAX_JSON_DEPTH + 2 }), (text, depth) => {
      const json = `[${JSON.stringify(text)},`.repeat(depth) + 0 + ']'.repeat(depth);
      expect(findExcess(json)?.code).toBe(depth > MAX_JSON_DEPTH ? 'nesting-too-deep' : undefined);
    }),
  );
});

test('one user past her request rate is told to wait, and another is not', async () => {
  const server = await serverForTest({ RATE_LIMIT_FACTOR: '1' });
  const [anna, bea] = [await server.signIn(), await server.signIn()];
  const ask = ({ token }: { token: string }) => call(`${server.url}/tax-params/1999`, { token });

  // On a slow machine the minute may turn over before the limit is reached.
  let refused: Awaited<ReturnType<typeof ask>> | undefined;
  let asked = 0;
  for (; !refused && asked <= 3 * REQUESTS_PER_USER_MINUTE; asked += 20) {
    refused = (await Promise.all(Array.from({ length: 20 }, () => ask(anna)))).find(
      ({ status }) => status === 429,
    );
  }
  expect(asked).toBeGreaterThan(REQUESTS_PER_USER_MINUTE);
  expect(refused?.problem?.code).toBe('too-many-requests');
  expect(refused?.headers.has('retry-after')).toBe(true);
  expect((await ask(bea)).status).toBe(404);
});

test('one user gets only so many syncs at once, and broken-off ones no longer count', async () => {
  const server = await serverForTest();
  const [anna, bea] = [await server.signIn(), await server.signIn()];
  const headers = { authorization: `Bearer ${anna.token}`, 'content-type': 'application/json' };
  const statusFor = async ({ token }: { token: string }): Promise<number> =>
    (await call(`${server.url}/sync`, { token, body: { protocol: 1 } })).status;

  // One more than fits, since a probe may hold a place just as one of these arrives.
  const unfinished = Array.from({ length: MAX_SYNCS_AT_ONCE + 1 }, () =>
    request(`${server.url}/sync`, { method: 'POST', headers }).on('error', () => {}),
  );
  for (const each of unfinished) each.write('{');
  await expect.poll(() => statusFor(anna), { timeout: 20_000 }).toBe(429);
  expect(await statusFor(bea)).toBe(200);

  for (const each of unfinished) each.destroy();
  await expect.poll(() => statusFor(anna), { timeout: 20_000 }).toBe(200);
});
