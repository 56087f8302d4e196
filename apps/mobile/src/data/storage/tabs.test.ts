import { IDBFactory, IDBKeyRange } from 'fake-indexeddb';
import { getRxStorageDexie } from 'rxdb/plugins/storage-dexie';
import { expect, test, vi } from 'vitest';
import { pullAll } from '../../../../server/src/testing';
import { anExpense } from '../testing/records';
import { asOwnDevice, memoryVault } from '../testing/test-device';
import { deviceForTest, householdForTest } from '../testing/test-scope';

async function twoTabs() {
  const { server, user } = await householdForTest();
  const browser = {
    rxStorage: getRxStorageDexie({ indexedDB: new IDBFactory(), IDBKeyRange }),
    isShared: true,
  };
  const vault = memoryVault();
  const openTab = () => deviceForTest(server.url, { vault, storage: asOwnDevice(browser) }).signIn(user);
  return { user, one: await openTab(), other: await openTab() };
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
