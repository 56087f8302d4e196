import { setTimeout as sleep } from 'node:timers/promises';
import { DAY_MS } from '@childminder/core/dates';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import type { Database } from '../database/database';
import { connectDatabase } from '../database/open-database';
import { readSettings } from '../settings/settings';
import { lockHead } from '../sync/head';
import { MAX_SYNCS_AT_ONCE } from '../sync/routes';
import { call, newExpense, pullAll, type ServerProcess, signIn, sync } from '../testing';
import { placeForTest, processForTest } from '../testing/test-scope';

/** `serve`, and a connection of the test's own to its database. */
async function serve(sqliteOnly: boolean): Promise<{ server: ServerProcess; db: Database }> {
  const { env } = await placeForTest({ sqliteOnly });
  const server = await processForTest(env);
  const db = await connectDatabase(readSettings(env));
  onTestFinished(() => db.destroy());
  return { server, db };
}

test('reading goes on while writes wait for the database', async () => {
  const { server, db } = await serve(false);
  const [anna, reader, returning] = [await signIn(server), await signIn(server), await signIn(server)];
  await sync(reader, { push: [newExpense()] });
  // Her next request notes that she was seen, which is a write too.
  await db
    .updateTable('sessions')
    .set({ last_seen_at_ms: Date.now() - DAY_MS })
    .where('user_id', '=', returning.userId)
    .execute();

  const waiting = await db.transaction().execute(async (transaction) => {
    await lockHead(transaction, anna.userId);
    const pushes = Array.from({ length: MAX_SYNCS_AT_ONCE }, () => sync(anna, { push: [newExpense()] }));
    const requests = [...pushes, sync(returning)];
    await sleep(200);
    expect(await pullAll(reader)).toHaveLength(1);
    return requests;
  });

  await Promise.all(waiting);
  expect(await pullAll(anna)).toHaveLength(MAX_SYNCS_AT_ONCE);
});

test("a write that fails on SQLite's thread is undone and logged with its code, and the next one works", async () => {
  const { server, db } = await serve(true);
  const anna = await signIn(server);
  await sql`
    create trigger fail after update of stored_bytes on sync_heads
    begin select raise(abort, 'halfway'); end`.execute(db);
  const body = { protocol: 1, push: [newExpense()] };
  expect((await call(`${server.url}/sync`, { token: anna.token, body })).problem?.code).toBe('server-fault');
  expect(await pullAll(anna)).toEqual([]);

  await sql`drop trigger fail`.execute(db);
  expect((await sync(anna, body)).accepted).toHaveLength(1);
  expect(await server.kill('SIGTERM')).toBe(0);
  expect(server.output.stderr).toContain('"code":"SQLITE_CONSTRAINT_TRIGGER","message":"halfway"');
});
