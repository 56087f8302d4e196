import { readdirSync } from 'node:fs';
import { cp, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { sql } from 'kysely';
import { describe, expect, onTestFinished, test } from 'vitest';
import { backUp } from '../backup/back-up';
import { restore } from '../backup/restore';
import { type Environment, readSettings } from '../settings/settings';
import { call, runCommand, sync } from '../testing';
import { download } from '../testing/receipt-files';
import { placeForTest, serverForTest } from '../testing/test-scope';
import type { Database } from './database';
import { migrate, storedVersion } from './migrations';
import { connectDatabase, sqlitePath } from './open-database';

const FIXTURES = join(import.meta.dirname, 'fixtures');

async function connect(env: Environment): Promise<Database> {
  const db = await connectDatabase(readSettings(env));
  onTestFinished(() => db.destroy());
  return db;
}

async function schemaOf(db: Database): Promise<unknown[]> {
  return (await sql`select name, sql from sqlite_master order by name`.execute(db)).rows;
}

describe.each(readdirSync(FIXTURES))('what version %s wrote', (version) => {
  const folder = join(FIXTURES, version);

  test('is restored and served, and its app can still sync', async () => {
    const expected = JSON.parse(await readFile(join(folder, 'expected.json'), 'utf8'));
    const { env } = await placeForTest();
    await restore(folder, readSettings(env), { overwrite: false });
    const server = await serverForTest(env);
    const anna = { url: server.url, ...(await server.signIn(expected.email)) };

    expect(anna.userId).toBe(expected.userId);
    expect(await download(anna, expected.receiptId)).toEqual(
      await readFile(join(folder, 'files/users', anna.userId, 'receipts', expected.receiptId)),
    );
    expect((await anna.api.GET('/chat/messages')).data?.messages).toHaveLength(1);

    const { epoch } = (await sync(anna)).checkpoint;
    const inThisEpoch = (value: unknown): string =>
      JSON.stringify(value).replaceAll(expected.request.checkpoint.epoch, epoch);
    const { text } = await call(`${server.url}/sync`, {
      token: anna.token,
      body: inThisEpoch(expected.request),
    });
    expect(JSON.parse(text)).toMatchObject(JSON.parse(inThisEpoch(expected.reply)));
  });

  test('upgrades in place to the very schema of a new installation', async () => {
    const [old, fresh] = [await placeForTest({ sqliteOnly: true }), await placeForTest({ sqliteOnly: true })];
    await cp(folder, old.dataDir, { recursive: true });
    const [upgraded, created] = [await serverForTest(old.env), await serverForTest(fresh.env)];
    expect(await schemaOf(upgraded.services.db)).toEqual(await schemaOf(created.services.db));
  });
});

test('an older database is backed up as it is, and brought up to date by a restore', async () => {
  const [old, backup, next] = [
    await placeForTest(),
    await placeForTest({ sqliteOnly: true }),
    await placeForTest(),
  ];
  const db = await connect(old.env);
  await migrate(db, '0001-users');
  await db
    .insertInto('users')
    .values({ id: 'a', email: 'a@example.nl', role: 'childminder', created_at_ms: 1 })
    .execute();

  await backUp(readSettings(old.env), backup.dataDir, new Date());
  expect(await storedVersion(db)).toBe('0001-users');
  await restore(backup.dataDir, readSettings(next.env), { overwrite: false });
  expect((await (await serverForTest(next.env)).signIn('a@example.nl')).userId).toBe('a');
});

test('an upgrade that fails halfway leaves the database as it was', async () => {
  const db = await connect((await placeForTest()).env);
  await migrate(db, '0001-users');
  await sql`create table records (in_the_way text)`.execute(db);

  await expect(migrate(db)).rejects.toThrow('already exists');
  expect(await storedVersion(db)).toBe('0001-users');
  expect((await db.introspection.getTables()).map(({ name }) => name)).not.toContain('sessions');
});

test('data from a newer version gets a clear message and is left untouched', async () => {
  const { env, dataDir } = await placeForTest({ sqliteOnly: true });
  const db = await connectDatabase({ dataDir });
  await migrate(db);
  await sql`insert into kysely_migration values ('9999-later', '2099-01-01T00:00:00.000Z')`.execute(db);
  await db.destroy();
  const before = await readFile(sqlitePath(dataDir));

  const { exitCode, stderr } = await runCommand(['serve'], { ...env, PORT: '0' });
  expect([exitCode, stderr]).toEqual([1, expect.stringMatching(/^.*newer version.*left untouched.*\n$/)]);
  expect(before.equals(await readFile(sqlitePath(dataDir)))).toBe(true);
});
