import { readFileSync } from 'node:fs';
import type BetterSqlite from 'better-sqlite3';
import { expect, test } from 'vitest';
import { pullAll } from '../../../../server/src/testing';
import { defineJob } from '../queue/job';
import { dumpOf, type SqliteInMemory, sqliteInMemory } from '../testing/node-sqlite';
import { anExpense, aProfile } from '../testing/records';
import { OFFLINE, ONLINE } from '../testing/test-device';
import { deviceForTest, householdForTest } from '../testing/test-scope';
import { type Migration, openDatabase } from './database';
import { rowOf } from './record-row';
import { sqliteStorage } from './sqlite-storage';

/** Written by release 0.1 with `dumpOf`. Never edit it: add one for each new format. */
const FORMAT_1 = readFileSync(new URL('fixtures/format-1.sql', import.meta.url), 'utf8');

async function install(sqlite: SqliteInMemory, userId: string, dump: string): Promise<BetterSqlite.Database> {
  const fileName = `books-${userId}.db`;
  await (await sqlite.openDatabaseAsync(fileName)).execAsync(dump);
  return sqlite.files.get(fileName) as BetterSqlite.Database;
}

test('a database that release 0.1 wrote opens with its records, conflicts and unsent work', async () => {
  const { server, user } = await householdForTest();
  const uploaded: string[] = [];
  const upload = defineJob<string>({
    type: 'upload',
    async run(id, { api }) {
      await api.GET('/health');
      uploaded.push(id);
      return 'done';
    },
  });
  const phone = deviceForTest(server.url, { extensions: [{ jobs: [upload] }] });
  await install(phone.sqlite, user.userId, FORMAT_1);
  phone.network = OFFLINE;
  await phone.signIn(user);

  expect([phone.session.state.status, phone.account.profile]).toEqual(['ready', aProfile()]);
  expect(new Set((await phone.account.store.books(2026)).expense)).toEqual(
    new Set([
      anExpense('synced'),
      anExpense('disputed', { amountCents: 200 }),
      anExpense('edited', { amountCents: 999 }),
    ]),
  );
  expect(phone.account.openRows.troubled).toMatchObject([{ rivals: [{ record: { amountCents: 300 } }] }]);
  expect(phone.account.unsentCount).toBe(3);

  phone.network = ONLINE;
  await phone.sync();
  expect([uploaded, (await pullAll(user)).length, phone.account.unsentCount]).toEqual([['receipt'], 7, 0]);
});

test('migrations run in order, each once, and go on where a stopped one left off', async () => {
  const sqlite = sqliteInMemory();
  await install(sqlite, 'anna', FORMAT_1);
  const append =
    (text: string): Migration =>
    ({ records }) =>
      records.update(['synced'], (stored) =>
        [...stored.values()].map((row) =>
          rowOf({ ...row, record: { ...row.record, description: row.record.description + text } }),
        ),
      );
  const stopped: Migration = () => Promise.reject(new Error('stopped'));

  await expect(openDatabase(sqliteStorage(sqlite), 'anna', [append(' 2'), stopped])).rejects.toThrow(
    'stopped',
  );
  const opened = await openDatabase(sqliteStorage(sqlite), 'anna', [append(' 2'), append(' 3')]);
  if (!opened.ok) throw new Error(opened.problem);
  expect((await opened.value.records.find(['synced'])).get('synced')?.record.description).toBe('Fruit 2 3');
  await opened.value.close();
});

test('a database from a later release is named as such and left untouched, also by signing out', async () => {
  const { server, user } = await householdForTest();
  const phone = deviceForTest(server.url);
  const file = await install(
    phone.sqlite,
    user.userId,
    FORMAT_1.replace('"id":"format","value":1', '"id":"format","value":99'),
  );
  const before = dumpOf(file);

  await phone.signIn(user);
  expect(phone.session.state.status).toBe('data-too-new');
  await phone.session.signOut();
  expect(dumpOf(file)).toBe(before);
});
