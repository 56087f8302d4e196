import { IDBFactory, IDBKeyRange } from 'fake-indexeddb';
import { expect, test, vi } from 'vitest';
import { pullAll } from '../../../../server/src/testing';
import { anExpense, aProfile } from '../testing/records';
import { asOwnDevice, memoryVault, OFFLINE } from '../testing/test-device';
import { deviceForTest, householdForTest } from '../testing/test-scope';
import { dexieStorage } from './dexie-storage';

async function twoTabs() {
  const { server, user } = await householdForTest();
  const browser = dexieStorage({ indexedDB: new IDBFactory(), IDBKeyRange });
  const vault = memoryVault();
  const openTab = () => deviceForTest(server.url, { vault, storage: asOwnDevice(browser) }).signIn(user);
  return { server, user, one: await openTab(), other: await openTab() };
}

test('two tabs on Dexie see each other’s saves, and lose neither when they save at once', async () => {
  const { user, one, other } = await twoTabs();
  const opened = anExpense('one');
  await Promise.all([one, other].map(({ account }) => account.store.books(2026)));
  await one.save(opened);
  await Promise.all([
    one.write({ save: [{ ...opened, amountCents: 999 }], basedOn: [opened] }),
    other.write({ save: [{ ...opened, description: 'Brood' }], basedOn: [opened] }),
  ]);
  const both = { ...opened, amountCents: 999, description: 'Brood' };
  for (const { account } of [one, other]) {
    await vi.waitFor(() => expect(account.library.loadedBooks(2026)?.expense).toEqual([both]), 10_000);
  }

  await Promise.all([one.sync(), other.sync()]);
  expect(await pullAll(user)).toMatchObject([{ record: both }]);
  await vi.waitFor(() => expect(one.account.unsentCount + other.account.unsentCount).toBe(0), 10_000);
});

test('Dexie reads a year, a kind and the unsent records as SQLite does', async () => {
  const { server, user, one } = await twoTabs();
  const phone = await deviceForTest(server.url).signIn(user);
  const days = ['2025-12-31', '2026-01-01', '2026-12-31', '2027-01-01'];
  const [inBrowser, onPhone] = await Promise.all(
    [one, phone].map(async (device) => {
      device.network = OFFLINE;
      await device.save(aProfile(), ...days.map((date) => anExpense(date, { date })), anExpense('gone'));
      await device.write({ remove: ['gone'] });
      await device.restart();
      const { store, unsentCount } = device.account;
      return { year: await store.books(2026), expenses: await store.recordsOfKind('expense'), unsentCount };
    }),
  );
  expect(inBrowser).toEqual(onPhone);
  expect(inBrowser?.year.expense.map(({ date }) => date)).toEqual(['2026-01-01', '2026-12-31']);
});
