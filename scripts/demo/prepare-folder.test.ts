import { join } from 'node:path';
import { yearOf } from '@childminder/core/dates';
import { receiptLinks } from '@childminder/core/receipts';
import { type AnyRecord, booksOf } from '@childminder/core/records';
import { expect, test } from 'vitest';
import { bodiesOf } from '../../apps/server/src/chat/testing/talk';
import { pullAll } from '../../apps/server/src/testing';
import { folderForTest, serverForTest } from '../../apps/server/src/testing/test-scope';
import { DEMO_EMAIL, prepareDemoFolder } from './prepare-folder';

test('the demo account holds years of books, receipts and a chat, and a new account nothing', async () => {
  const folder = join(await folderForTest(), 'data');
  await prepareDemoFolder(folder);
  const server = await serverForTest({ DATA_DIR: folder });
  const demo = await server.signIn(DEMO_EMAIL);
  const books = booksOf((await pullAll(demo)).map(({ record }) => record as AnyRecord));

  expect(new Set(books.income.map(({ date }) => yearOf(date))).size).toBeGreaterThanOrEqual(3);
  expect(receiptLinks(books).unlinked).toEqual([]);
  const params = { path: { receiptId: books.receipt[0]?.id ?? '' } };
  const file = await demo.api.GET('/uploads/{receiptId}', { params, parseAs: 'blob' });
  expect([file.data?.type, file.data?.size]).toEqual([
    books.receipt[0]?.mimeType,
    books.receipt[0]?.sizeBytes,
  ]);
  expect(await bodiesOf(demo)).toHaveLength(4);
  expect(await pullAll(await server.signIn())).toEqual([]);
});
