import { HOUR_MS, MINUTE_MS } from '@childminder/core/dates';
import { describe, expect, test } from 'vitest';
import { deleteUser } from '../accounts/users';
import { type Answer, call, newEmail, readLatestMail, readMailedCode, type TestServer } from '../testing';
import { serverForTest } from '../testing/test-scope';

const REAL_LIMITS = { RATE_LIMIT_FACTOR: '1' };

function start(server: TestServer, email: string, headers = {}): Promise<Answer> {
  return call(`${server.url}/auth/start`, { body: { email }, headers });
}

function verify(server: TestServer, email: string, code: string, headers = {}): Promise<Answer> {
  return call(`${server.url}/auth/verify`, { body: { email, code }, headers });
}

async function askCode(server: TestServer, email: string): Promise<{ code: string; wrong: string }> {
  await start(server, email);
  const code = await readMailedCode(server.dataDir, email);
  return { code, wrong: code === '000000' ? '111111' : '000000' };
}

describe('a code', () => {
  test('has six digits, is in no reply, and works once even when sent twice at the same moment', async () => {
    const server = await serverForTest();
    const started = await start(server, 'anna@example.nl');
    const code = await readMailedCode(server.dataDir, 'anna@example.nl');
    expect(started.text).toBe('{"validForMinutes":10}');

    const answers = await Promise.all([1, 2].map(() => verify(server, 'anna@example.nl', code)));
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 401]);
  });

  test.each([
    [9.9, 200],
    [10, 401],
  ])('after %d minutes is answered with %d', async (minutes, status) => {
    const server = await serverForTest();
    const { code } = await askCode(server, 'anna@example.nl');
    server.advanceClock(minutes * MINUTE_MS);
    expect((await verify(server, 'anna@example.nl', code)).status).toBe(status);
  });

  test.each([
    [4, 200],
    [5, 401],
  ])('after %d wrong tries is answered with %d', async (tries, status) => {
    const server = await serverForTest();
    const { code, wrong } = await askCode(server, 'anna@example.nl');
    await Promise.all(Array.from({ length: tries }, () => verify(server, 'anna@example.nl', wrong)));
    expect((await verify(server, 'anna@example.nl', code)).status).toBe(status);
  });

  test('may be pasted with spaces, and works for its own address only', async () => {
    const server = await serverForTest();
    const { code } = await askCode(server, 'anna@example.nl');
    expect((await verify(server, 'bea@example.nl', code)).status).toBe(401);
    expect((await verify(server, 'anna@example.nl', ` ${code.slice(0, 3)} ${code.slice(3)}\n`)).status).toBe(
      200,
    );
  });

  test('is stored only as a hash, like a token', async () => {
    const server = await serverForTest();
    const { token, email } = await server.signIn();
    const { code } = await askCode(server, email);
    const { db } = server.services;
    const rows = [
      ...(await db.selectFrom('sign_in_codes').selectAll().execute()),
      ...(await db.selectFrom('sessions').selectAll().execute()),
    ];
    const texts = rows.flatMap(Object.values).filter((value) => typeof value === 'string');
    expect(rows).toHaveLength(2);
    expect(texts.filter((text) => text.includes(code) || text.includes(token))).toEqual([]);
  });

  test('is mailed and refused in her language', async () => {
    const server = await serverForTest();
    const english = { 'accept-language': 'en-GB,en;q=0.9,nl;q=0.8' };
    await start(server, 'ann@example.nl', english);
    await start(server, 'anna@example.nl');
    expect(await readLatestMail(server.dataDir, 'ann@example.nl')).toContain('Your sign-in code is');
    expect(await readLatestMail(server.dataDir, 'anna@example.nl')).toContain('Je inlogcode is');
    expect((await verify(server, 'ann@example.nl', 'x', english)).problem?.detail).toBe(
      'Code invalid or expired.',
    );
  });
});

describe('an account', () => {
  test('is the same however the address is typed', async () => {
    const server = await serverForTest();
    const first = await server.signIn('Anna@Example.nl ');
    expect((await server.signIn('anna@example.nl')).userId).toBe(first.userId);
  });

  test('cannot be told from an unknown address', async () => {
    const server = await serverForTest();
    const { email } = await server.signIn();
    const answersFor = async (address: string): Promise<string[]> =>
      [await start(server, address), await verify(server, address, 'wrong')].map(({ text }) => text);
    expect(await answersFor(email)).toEqual(await answersFor(newEmail()));
  });

  test('is never made for an agent by signing in', async () => {
    const server = await serverForTest();
    const { email } = await server.signIn();
    const { code } = await askCode(server, email);
    const answer = await call(`${server.url}/auth/verify`, { body: { email, code, role: 'agent' } });
    expect(answer.problem).toMatchObject({ status: 403, code: 'not-an-agent' });
  });

  test('once deleted says so to each of its tokens, and the next one has a new id', async () => {
    const server = await serverForTest();
    const phone = await server.signIn();
    const signedOut = await server.signIn(phone.email);
    await signedOut.api.POST('/auth/logout');
    await deleteUser(server.services.db, phone.userId);

    expect((await server.signIn(phone.email)).userId).not.toBe(phone.userId);
    for (const { api } of [phone, signedOut]) {
      expect((await api.GET('/auth/devices')).error).toMatchObject({ status: 401, code: 'account-deleted' });
    }
  });
});

describe('limits', () => {
  test('an address gets ten mails an hour, over all instances', async () => {
    const one = await serverForTest(REAL_LIMITS);
    const two = await serverForTest(one.env);
    for (let mail = 0; mail < 10; mail++) {
      expect((await start(mail % 2 ? one : two, 'anna@example.nl')).status).toBe(200);
    }
    const refused = await start(one, 'ANNA@example.nl');
    expect(refused.problem?.code).toBe('too-many-codes');
    expect(Number(refused.headers.get('retry-after'))).toBeGreaterThan(3000);

    one.advanceClock(HOUR_MS);
    expect((await start(one, 'anna@example.nl')).status).toBe(200);
  });

  test('new codes give no more than twenty wrong guesses a day, whatever the setting', async () => {
    const server = await serverForTest();
    for (let round = 0; round < 4; round++) {
      const { wrong } = await askCode(server, 'anna@example.nl');
      for (let guess = 0; guess < 5; guess++) {
        expect((await verify(server, 'anna@example.nl', wrong)).status).toBe(401);
      }
    }
    const { code } = await askCode(server, 'anna@example.nl');
    expect((await verify(server, 'anna@example.nl', code)).problem?.code).toBe('too-many-guesses');

    server.advanceClock(24 * HOUR_MS);
    await expect(server.signIn('anna@example.nl')).resolves.toHaveProperty('token');
  });

  test('a stranger who keeps guessing does not lock her out', async () => {
    const server = await serverForTest({ ...REAL_LIMITS, TRUST_PROXY: 'loopback' });
    const statuses = [];
    for (let guess = 0; guess < 25; guess++) {
      statuses.push(
        (await verify(server, 'anna@example.nl', '0', { 'x-forwarded-for': '192.0.2.1' })).status,
      );
    }
    expect(statuses.indexOf(429)).toBe(15);
    await expect(server.signIn('anna@example.nl')).resolves.toHaveProperty('token');
  });

  test('right codes use up no guesses', async () => {
    const server = await serverForTest();
    const tokens = new Set<string>();
    for (let round = 0; round < 22; round++) tokens.add((await server.signIn('anna@example.nl')).token);
    expect(tokens.size).toBe(22);
  });

  test('a client gets a hundred mails an hour, whatever address it claims to have', async () => {
    const server = await serverForTest(REAL_LIMITS);
    const answers = await Promise.all(
      Array.from({ length: 101 }, (_, n) => start(server, newEmail(), { 'x-forwarded-for': `192.0.2.${n}` })),
    );
    expect(answers.filter(({ status }) => status === 429)).toHaveLength(1);
  });

  test('behind a trusted proxy each client has its own hundred guesses, an IPv6 network being one', async () => {
    const server = await serverForTest({ ...REAL_LIMITS, TRUST_PROXY: 'loopback' });
    const guessFrom = async (chain: string): Promise<number> =>
      (await verify(server, newEmail(), '123456', { 'x-forwarded-for': chain })).status;
    for (let n = 0; n < 100; n++) expect(await guessFrom(`2001:db8::${n + 1}`)).toBe(401);

    expect(await guessFrom('2001:db8::ffff')).toBe(429);
    expect(await guessFrom('192.0.2.1, 2001:db8::1')).toBe(429);
    expect(await guessFrom('192.0.2.1')).toBe(401);
  });
});
