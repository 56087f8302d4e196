import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { type Answer, call, newExpense, startTestServer, sync, type TestServer } from '../testing';
import { download, upload } from '../testing/receipt-files';
import { anImage, aPdf } from '../uploads/testing/files';
import type { Access } from './access';

const SECRET = 'Geheim van Anna';

/** Anna's account, with something in every table. */
async function makeAccount(server: TestServer) {
  const anna = { url: server.url, ...(await server.signIn()) };
  const [receiptId, imageId, messageId] = [randomUUID(), randomUUID(), randomUUID()];
  const receipt = await aPdf([[SECRET, 'Totaal 12,50']]);
  await upload(anna, receiptId, receipt);
  await upload(anna, imageId, await anImage().png().toBuffer());
  const { checkpoint } = await sync(anna, { push: [newExpense({ id: 'hers', description: SECRET })] });
  await anna.api.POST('/chat/messages', { body: { id: messageId, body: SECRET, attachmentKey: imageId } });
  const deviceId = (await anna.api.GET('/auth/devices')).data?.devices[0]?.id;
  const ids: Record<string, unknown> = { receiptId, messageId, deviceId, threadId: anna.userId, year: 2026 };
  return { ...anna, ids, receiptId, imageId, messageId, receipt, epoch: checkpoint.epoch };
}
type Account = Awaited<ReturnType<typeof makeAccount>>;

interface Probe {
  readonly access: Access;
  /** Aimed at Anna's things, like the path's parameters. */
  readonly body?: (anna: Account) => unknown;
  /** What another childminder gets, where it is not 200 for her own things or 403. */
  readonly strangerStatus?: number;
}

/** Every operation in the OpenAPI document must be listed here. */
const PROBES: Record<string, Probe> = {
  'GET /health': { access: 'public' },
  'GET /openapi.json': { access: 'public' },
  'POST /auth/start': { access: 'public', body: () => ({ email: 'nobody@example.nl' }) },
  'POST /auth/verify': { access: 'public', body: () => ({ email: 'nobody@example.nl', code: '' }) },
  'POST /auth/logout': { access: 'signed-in' },
  'GET /auth/devices': { access: 'childminder' },
  'DELETE /auth/devices/{deviceId}': { access: 'childminder', strangerStatus: 404 },
  'POST /sync': {
    access: 'childminder',
    body: ({ userId }) => ({ protocol: 1, userId, push: [newExpense({ id: 'hers' }, 1)] }),
  },
  'GET /tax-params/{year}': { access: 'childminder' },
  'GET /uploads': { access: 'childminder' },
  'POST /uploads': { access: 'childminder' },
  'GET /uploads/{receiptId}': { access: 'childminder', strangerStatus: 404 },
  'GET /uploads/{receiptId}/reading': { access: 'childminder', strangerStatus: 404 },
  'GET /chat/messages': { access: 'childminder' },
  'POST /chat/messages': {
    access: 'childminder',
    body: ({ messageId }) => ({ id: messageId, body: 'Hallo' }),
  },
  'POST /chat/read': { access: 'childminder', body: () => ({ sequence: 1 }) },
  'POST /account/delete': { access: 'childminder' },
  'GET /support/threads': { access: 'agent' },
  'GET /support/threads/{threadId}/messages': { access: 'agent' },
  'POST /support/threads/{threadId}/messages': {
    access: 'agent',
    body: () => ({ id: randomUUID(), body: 'Dag' }),
  },
  'POST /support/threads/{threadId}/settle': { access: 'agent', body: () => ({ sequence: 1 }) },
  'GET /support/threads/{threadId}/messages/{messageId}/image': { access: 'agent' },
};

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

function ask(operation: string, anna: Account, token = ''): Promise<Answer> {
  if (operation === 'POST /uploads') return upload({ url: server.url, token }, anna.receiptId, anna.receipt);
  const [method, template = ''] = operation.split(' ');
  const path = template.replace(/\{(\w+)\}/g, (_, name: string) => String(anna.ids[name]));
  return call(server.url + path, { method, token, body: PROBES[operation]?.body?.(anna) });
}

/** Every row, in any table, that holds her id. */
async function rowsOf({ userId }: Account): Promise<string[]> {
  const { db } = server.services;
  const found: string[] = [];
  for (const { name } of await db.introspection.getTables()) {
    const { rows } = await sql`select * from ${sql.id(name)}`.execute(db);
    found.push(...rows.map((row) => JSON.stringify(row)).filter((row) => row.includes(userId)));
  }
  return found.sort();
}

test('the probes are exactly the operations of the OpenAPI document', async () => {
  type Paths = Record<string, Record<string, { 'x-access': Access }>>;
  const { paths }: { paths: Paths } = JSON.parse((await call(`${server.url}/openapi.json`)).text);
  const documented = Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(
      ([method, operation]) => `${method.toUpperCase()} ${path}: ${operation['x-access']}`,
    ),
  );
  const probed = Object.entries(PROBES).map(([operation, { access }]) => `${operation}: ${access}`);
  expect(documented.sort()).toEqual(probed.sort());
});

describe.each(Object.entries(PROBES))('%s', (operation, { access, strangerStatus = 200 }) => {
  test('gives nothing of hers to anyone else, and changes nothing of hers', async () => {
    const anna = await makeAccount(server);
    const [stranger, agent] = [await server.signIn(), await server.signInAgent()];
    const revoked = await (access === 'agent' ? server.signInAgent() : server.signIn(anna.email));
    await revoked.api.POST('/auth/logout');
    const before = await rowsOf(anna);

    const callers: [who: string, token: string | undefined, status: number][] = [
      ['nobody', undefined, 401],
      ['a made-up token', 'x'.repeat(43), 401],
      ['a revoked token', revoked.token, 401],
      ['another childminder', stranger.token, access === 'agent' ? 403 : strangerStatus],
    ];
    if (access !== 'agent') callers.push(['an agent', agent.token, access === 'childminder' ? 403 : 200]);

    for (const [who, token, status] of callers) {
      const answer = await ask(operation, anna, token);
      if (access !== 'public') expect(answer.status, who).toBe(status);
      const hers = [SECRET, anna.email, anna.userId, anna.imageId, anna.epoch, String(anna.ids.deviceId)];
      expect(
        hers.filter((text) => answer.text.includes(text)),
        who,
      ).toEqual([]);
    }
    expect(await rowsOf(anna)).toEqual(before);
    expect(await download(anna, anna.receiptId)).toEqual(Buffer.from(anna.receipt));

    // The same request succeeds for whom it is meant, so the refusals were not about its form.
    if (access === 'public') return;
    const rightful = await ask(operation, anna, access === 'agent' ? agent.token : anna.token);
    expect([rightful.status, rightful.headers.get('cache-control')]).toEqual([
      200,
      expect.stringContaining('no-store'),
    ]);
  });
});
