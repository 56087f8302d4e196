import { sql } from 'kysely';
import { expect, test, vi } from 'vitest';
import { ask, bodiesOf, reply } from '../chat/testing/talk';
import { USERS_PREFIX } from '../files';
import type { TestServer, TestUser } from '../testing';
import { newExpense, pullAll, sync } from '../testing/records';
import { serverForTest } from '../testing/test-scope';
import { anImage, upload } from '../uploads/testing/files';

async function accountWithData(server: TestServer): Promise<TestUser> {
  const user = await server.signIn();
  await sync(user, { push: [newExpense()] });
  await upload(server, user, await anImage().jpeg().toBuffer());
  await ask(user, 'Vraag');
  await reply(await server.signInAgent(), user.userId, 'Antwoord');
  return user;
}

/** The tables and files that name her. It walks every table, so a new one cannot be forgotten. */
async function tracesOf(
  { services: { db, files } }: TestServer,
  { userId, email }: TestUser,
): Promise<string[]> {
  const traces: string[] = [];
  for (const { name } of await db.introspection.getTables()) {
    const content = JSON.stringify((await sql`select * from ${sql.table(name)}`.execute(db)).rows);
    if (content.includes(userId) || content.includes(email)) traces.push(name);
  }
  for await (const { key } of files.list(USERS_PREFIX)) if (key.includes(userId)) traces.push(key);
  return traces;
}

test('deleting leaves only her retired id, and everything of another account', async () => {
  const server = await serverForTest();
  const [anna, bea] = [await accountWithData(server), await accountWithData(server)];
  const beasTraces = await tracesOf(server, bea);
  expect(await tracesOf(server, anna)).toEqual(
    expect.arrayContaining([
      'users',
      'sessions',
      'records',
      'uploads',
      'chat_messages',
      expect.stringMatching(/^users\//),
    ]),
  );

  await anna.api.POST('/account/delete');
  expect(await tracesOf(server, anna)).toEqual(['deleted_users']);
  expect(await tracesOf(server, bea)).toEqual(beasTraces);
});

test('signing in again gives an empty account, which her old devices cannot write to', async () => {
  const server = await serverForTest();
  const phone = await accountWithData(server);
  const tablet = await server.signIn(phone.email);
  await phone.api.POST('/account/delete');
  const fresh = await server.signIn(phone.email);

  expect((await ask(tablet, 'Oud bericht')).error?.code).toBe('account-deleted');
  expect(await pullAll(fresh)).toHaveLength(0);
  expect(await bodiesOf(fresh)).toEqual([]);
});

test('when the files cannot be removed the account stays, so that she can try again', async () => {
  const server = await serverForTest({ LOG_LEVEL: 'silent' });
  const anna = await accountWithData(server);
  vi.spyOn(server.services.files, 'removeAll').mockRejectedValueOnce(new Error('The store is down'));

  expect((await anna.api.POST('/account/delete')).error?.status).toBe(500);
  expect((await anna.api.POST('/account/delete')).data).toEqual({ deleted: true });
  expect(await tracesOf(server, anna)).toEqual(['deleted_users']);
});
