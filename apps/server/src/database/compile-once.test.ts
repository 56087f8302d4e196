import { expect, test, vi } from 'vitest';
import { serverForTest } from '../testing/test-scope';
import { compileOnce } from './compile-once';
import type { Database } from './database';

test('a query is built once, and runs with the values and in the transaction of each call', async () => {
  const { db } = (await serverForTest()).services;
  const build = vi.fn((on: Database, { id }: { id: string }) =>
    on
      .insertInto('deleted_users')
      .values([{ id }, { id: 'fixed' }])
      .onConflict((conflict) => conflict.doNothing())
      .returning('id'),
  );
  const insert = compileOnce(build);

  const undone = db.transaction().execute(async (transaction) => {
    await insert(transaction, { id: 'a' });
    throw new Error('halfway');
  });
  await expect(undone).rejects.toThrow('halfway');
  expect(await insert(db, { id: "b'" })).toEqual([{ id: "b'" }, { id: 'fixed' }]);
  expect(await insert(db, { id: 'a' })).toEqual([{ id: 'a' }]);
  expect(build).toHaveBeenCalledOnce();
});
