import { expect, test } from 'vitest';
import { serverForTest } from '../testing/test-scope';
import { groupCommits } from './group-commit';

test('of writes that arrive together, one that fails is undone alone', async () => {
  const { db } = (await serverForTest()).services;
  const transact = groupCommits(db);
  const outcomes = await Promise.allSettled(
    ['a', 'fails', 'c'].map((id) =>
      transact(async (transaction) => {
        await transaction.insertInto('deleted_users').values({ id }).execute();
        if (id === 'fails') throw new Error('halfway');
        return id;
      }),
    ),
  );
  expect(outcomes).toMatchObject([{ value: 'a' }, { reason: { message: 'halfway' } }, { value: 'c' }]);
  expect(await db.selectFrom('deleted_users').select('id').orderBy('id').execute()).toEqual([
    { id: 'a' },
    { id: 'c' },
  ]);
});
