import { NO_YEAR, type SyncCheckpoint } from '@childminder/core/sync';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import {
  call,
  newExpense,
  pullAll,
  signIn,
  startTestServer,
  sync,
  type TestServer,
  type TestUser,
} from '../testing';
import { processForTest, serverForTest } from '../testing/test-scope';
import { fileStoredRecords } from './filing';
import { MAX_ACCOUNT_RECORD_BYTES } from './push';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

test('a record comes back as it was sent, with fields and kinds that the server does not know', async () => {
  const anna = await server.signIn();
  const push = [
    newExpense({ description: `Crèche "ğ" \u0000 \ud83d '; drop table records`, later: { a: [1, null] } }),
    { record: { id: 'x', kind: 'from-a-later-app', n: 1.5 }, deleted: false, baseRevision: 0 },
  ];
  await sync(anna, { push });
  await server.restart();
  expect((await pullAll(anna)).map(({ record }) => record)).toEqual(push.map(({ record }) => record));
});

test('a bad record is refused alone, with its field', async () => {
  const anna = await server.signIn();
  const push = [newExpense(), newExpense({ id: 'bad', amountCents: -1 }), newExpense()];
  const reply = await sync(anna, { push });
  expect(reply.refused).toMatchObject([{ id: 'bad', field: 'amountCents' }]);
  expect(reply.changes.map(({ revision }) => revision)).toEqual([1, 2]);
});

test('a repeated push changes nothing, in whatever order its fields come', async () => {
  const anna = await server.signIn();
  const pushed = newExpense();
  const first = await sync(anna, { push: [pushed] });
  const reordered = { ...Object.fromEntries(Object.entries(pushed.record).reverse()), ...pushed.record };
  expect(await sync(anna, { push: [{ ...pushed, record: reordered }] })).toEqual(first);
});

test('an edit of an older revision gets the present record back, also after a deletion', async () => {
  const anna = await server.signIn();
  await sync(anna, { push: [newExpense({ id: 'a' })] });
  await sync(anna, { push: [{ ...newExpense({ id: 'a' }, 1), deleted: true }] });
  const reply = await sync(anna, { push: [newExpense({ id: 'a', amountCents: 999 }, 1)] });
  expect(reply.accepted).toEqual([]);
  expect(reply.conflicts).toMatchObject([{ deleted: true, revision: 2, record: { amountCents: 1250 } }]);
});

test('of two edits of one revision, at the same moment or in one push, one is a conflict', async () => {
  const anna = await server.signIn();
  const edit = (id: string, amountCents: number) => newExpense({ id, amountCents });
  const together = await Promise.all([1, 2].map((cents) => sync(anna, { push: [edit('a', cents)] })));
  expect(together.map(({ accepted }) => accepted.length).sort()).toEqual([0, 1]);
  const inOne = await sync(anna, { push: [edit('b', 1), edit('b', 2)] });
  expect([inOne.accepted.length, inOne.conflicts.length]).toEqual([1, 1]);
});

test('two accounts share nothing, even with the same ids and checkpoint', async () => {
  const [anna, bea] = [await server.signIn(), await server.signIn()];
  const { checkpoint } = await sync(anna, { push: [newExpense({ id: 'a', amountCents: 1 })] });
  await sync(bea, { push: [newExpense({ id: 'a', amountCents: 2 }, 1)] });
  const stolen = await sync(bea, { checkpoint: { ...checkpoint, revision: 0 } });
  expect(stolen.changes).toMatchObject([{ record: { amountCents: 2 } }]);
  expect(await pullAll(anna)).toMatchObject([{ record: { amountCents: 1 } }]);
});

test('pages follow on without gaps, and a limit of 0 only pushes', async () => {
  const anna = await server.signIn();
  const pushed = await sync(anna, { push: Array.from({ length: 700 }, () => newExpense()), limit: 0 });
  expect(pushed).toMatchObject({ changes: [], hasMore: true, checkpoint: { revision: 0 } });

  const first = await sync(anna, { checkpoint: pushed.checkpoint, limit: 600 });
  const second = await sync(anna, { checkpoint: first.checkpoint, limit: 100 });
  expect([first.hasMore, second.hasMore]).toEqual([true, false]);
  expect([...first.changes, ...second.changes].map(({ revision }) => revision)).toEqual(
    Array.from({ length: 700 }, (_, index) => index + 1),
  );
});

test.each([{ behind: 0 }, { behind: 1 }, { behind: 0, limit: 2 }, { behind: 0, year: 2025 }])(
  'the reply to a push holds the changes that a pull would give, %j',
  async ({ behind, ...range }) => {
    const anna = await server.signIn();
    const { checkpoint } = await sync(anna, { push: [newExpense({ id: 'a' }), newExpense()] });
    const request = { ...range, checkpoint: { ...checkpoint, revision: checkpoint.revision - behind } };
    const push = [
      newExpense({ date: '2025-01-01' }),
      newExpense(),
      { ...newExpense({ id: 'a' }, 1), deleted: true },
    ];
    const pushed = await sync(anna, { ...request, push });
    expect(pushed.accepted).toHaveLength(3);
    expect({ ...pushed, accepted: [] }).toEqual(await sync(anna, request));
  },
);

test('a device that is up to date is answered with one query, and hears of the next change', async () => {
  const anna = await server.signIn();
  const { checkpoint } = await sync(anna, { push: [newExpense()] });
  const queries = vi.spyOn(server.services.db.getExecutor(), 'executeQuery');
  expect(await sync(anna, { checkpoint })).toMatchObject({ changes: [], checkpoint, hasMore: false });
  expect(queries).toHaveBeenCalledOnce();
  queries.mockRestore();

  await sync(anna, { push: [newExpense({ id: 'next' })] });
  expect((await sync(anna, { checkpoint })).changes).toMatchObject([{ record: { id: 'next' } }]);
});

/** Beside two years: an asset, a kind that the server does not know, a record that moved and one that is deleted. */
async function fillYears(anna: TestUser): Promise<void> {
  const asset = { yearsOfUse: 5, residualCents: 0 };
  const first = [
    newExpense({ id: 'moved', date: '2025-12-31' }),
    newExpense({ id: 'deleted' }),
    newExpense({ id: '2025', date: '2025-12-31' }),
    newExpense({ id: '2026', date: '2026-01-01' }),
    newExpense({ id: 'asset', date: '2024-01-01', asset }),
    newExpense({ id: 'unknown', kind: 'from-a-later-app', date: 3 }),
  ];
  await sync(anna, { push: first });
  await sync(anna, {
    push: [
      newExpense({ id: 'moved' }, 1),
      { ...newExpense({ id: 'deleted', date: null }, 2), deleted: true },
    ],
  });
}

async function idsOfYear(anna: TestUser, year: number): Promise<string[]> {
  return (await sync(anna, { year })).changes.map(({ record }) => record.id);
}

test('the pull of a year leaves out what is filed in another, page by page', async () => {
  const anna = await server.signIn();
  await fillYears(anna);
  expect(await idsOfYear(anna, NO_YEAR)).toEqual(['asset', 'unknown']);
  expect(await idsOfYear(anna, 2026)).toEqual(['2026', 'asset', 'unknown', 'moved', 'deleted']);

  const { checkpoint, hasMore } = await sync(anna, { year: 2025, limit: 2 });
  expect(hasMore).toBe(true);
  expect(await sync(anna, { year: 2025, checkpoint })).toMatchObject({
    changes: [{ record: { id: 'unknown' } }],
    hasMore: false,
  });
});

test('records from before the server kept years are filed by the upgrade', async () => {
  const { services, signIn } = await serverForTest();
  const [anna, bea] = [await signIn(), await signIn()];
  await fillYears(anna);
  await sync(bea, { push: Array.from({ length: 1000 }, () => newExpense()) });
  await services.db.updateTable('records').set({ filed_year: null }).execute();

  await fileStoredRecords(services.db);
  expect(await idsOfYear(anna, 2025)).toEqual(['2025', 'asset', 'unknown', 'deleted']);
  expect(await idsOfYear(bea, 2025)).toEqual([]);
});

test('with a checkpoint of another epoch, nothing is stored and all comes again', async () => {
  const anna = await server.signIn();
  const { checkpoint } = await sync(anna, { push: [newExpense({ id: 'a' })] });
  const reply = await sync(anna, { checkpoint: { epoch: 'earlier', revision: 9 }, push: [newExpense()] });
  expect(reply).toMatchObject({ accepted: [], changes: [{ record: { id: 'a' } }], checkpoint });
});

test.each([0, 3])(
  'a device that is ahead of the server starts a new epoch, also with a push of %d',
  async (length) => {
    const anna = await server.signIn();
    const { checkpoint } = await sync(anna, { push: [newExpense({ id: 'a' })] });
    const push = Array.from({ length }, () => newExpense());
    const reply = await sync(anna, { checkpoint: { ...checkpoint, revision: 2 }, push });
    expect(reply).toMatchObject({ accepted: [], changes: [{ record: { id: 'a' } }] });
    expect(reply.checkpoint.epoch).not.toBe(checkpoint.epoch);
    expect((await sync(anna, { checkpoint })).checkpoint).toEqual(reply.checkpoint);
  },
);

test('a pull beside pushes on two instances never skips a write', async () => {
  const first = await serverForTest();
  const second = await processForTest(first.env);
  const reader = await signIn(second);
  const devices = [];
  for (const instance of [first, second, first, second]) devices.push(await signIn(instance, reader.email));

  let isWriting = true;
  const writing = Promise.all(
    devices.map(async (device, index) => {
      // A long push that started first is the one that would commit late.
      const push = () => Array.from({ length: index === 0 ? 200 : 1 }, () => newExpense());
      for (let round = 0; round < (index === 0 ? 10 : 40); round++)
        await sync(device, { push: push(), limit: 0 });
    }),
  ).finally(() => {
    isWriting = false;
  });

  const seen = new Set<string>();
  let checkpoint: SyncCheckpoint | undefined;
  for (let isLast = false; !isLast; ) {
    isLast = !isWriting;
    const reply = await sync(reader, { checkpoint });
    for (const { record } of reply.changes) seen.add(record.id);
    checkpoint = reply.checkpoint;
  }
  await writing;
  expect(seen.size).toBe(10 * 200 + 3 * 40);
});

test('an app that is newer than the server is told so, and nothing is stored', async () => {
  const anna = await server.signIn();
  const body = { protocol: 2, push: [newExpense()], checkpoint: 'another shape' };
  const { problem } = await call(`${server.url}/sync`, { token: anna.token, body });
  expect(problem).toMatchObject({ status: 409, code: 'server-outdated', field: 'protocol' });
  expect(await pullAll(anna)).toEqual([]);
});

test('a record that is too large is refused alone', async () => {
  const anna = await server.signIn();
  const reply = await sync(anna, {
    push: [newExpense({ id: 'a', later: 'x'.repeat(70_000) }), newExpense()],
  });
  expect(reply.refused).toEqual([{ id: 'a', field: '', problem: 'record-too-large' }]);
  expect(reply.accepted).toHaveLength(1);
});

test('a full account takes nothing new, but still takes what does not grow', async () => {
  const anna = await server.signIn();
  await sync(anna, { push: [newExpense({ id: 'a' })] });
  await server.services.db
    .updateTable('sync_heads')
    .set({ stored_bytes: MAX_ACCOUNT_RECORD_BYTES })
    .where('user_id', '=', anna.userId)
    .execute();
  const reply = await sync(anna, {
    push: [newExpense({ id: 'b' }), { ...newExpense({ id: 'a' }, 1), deleted: true }],
  });
  expect(reply).toMatchObject({ refused: [{ id: 'b', problem: 'account-full' }], accepted: [{ id: 'a' }] });
});

test('a page of large records ends early, and a long reply is compressed', async () => {
  const anna = await server.signIn();
  for (let round = 0; round < 2; round++) {
    const push = Array.from({ length: 150 }, () => newExpense({ later: 'x'.repeat(20_000) }));
    await sync(anna, { push, limit: 0 });
  }
  const { data, response } = await anna.api.POST('/sync', { body: { protocol: 1 } });
  expect([data?.changes.length, data?.hasMore]).toEqual([250, true]);
  expect(response.headers.get('content-encoding')).toBe('gzip');
});
