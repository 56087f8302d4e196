import { expect, test } from 'vitest';
import { aChild } from '../../../../../packages/core/src/hours/testing/care-records';
import { newExpense, pullAll, sync } from '../../../../server/src/testing';
import { anExpense, manyExpenses } from '../testing/records';
import { householdForTest, syncAll } from '../testing/test-scope';

const CLOSED_2026 = { id: 'closed-2026', kind: 'yearClosing', year: 2026, closedOn: '2027-02-01' } as const;

test('a year’s books hold that year and the standing records, and follow a record that moves', async () => {
  const device = await (await householdForTest()).addDevice();
  const idsIn = async (year: number) =>
    (await device.account.store.books(year)).expense.map(({ id }) => id).sort();
  const asset = { yearsOfUse: 5, residualCents: 0 };
  await device.save(
    anExpense('eve', { date: '2026-12-31' }),
    anExpense('new', { date: '2027-01-01' }),
    anExpense('bike', { date: '2024-05-01', asset }),
  );
  await device.restart();
  expect(device.account.library.loadedBooks(2026)).toBeUndefined();
  expect([await idsIn(2026), await idsIn(2027)]).toEqual([
    ['bike', 'eve'],
    ['bike', 'new'],
  ]);

  await device.save(anExpense('eve', { date: '2027-01-02' }));
  expect([await idsIn(2026), await idsIn(2027)]).toEqual([['bike'], ['bike', 'eve', 'new']]);
  expect(await device.account.store.recordsOfKind('expense')).toHaveLength(3);
});

test('reading in parts gives every living record once: the standing ones, and then back in time', async () => {
  const device = await (await householdForTest()).addDevice();
  const days = [
    '2099-12-31',
    '2026-10-01',
    '2026-09-30',
    '2026-01-01',
    '2025-12-31',
    '2019-01-01',
    '2018-12-31',
  ];
  await device.save(
    aChild({ id: 'child' }),
    anExpense('gone'),
    ...days.map((date) => anExpense(date, { date })),
  );
  await device.write({ remove: ['gone'] });

  const parts = [];
  for await (const part of device.account.store.recordsInParts(2026)) parts.push(part.map(({ id }) => id));
  expect(parts.filter((part) => part.length > 0)).toEqual([
    ['child'],
    ['2026-10-01', '2099-12-31'],
    ...days.slice(2).map((day) => [day]),
  ]);
});

test('only the array of the kind that changed is replaced, and syncing replaces none', async () => {
  const device = await (await householdForTest()).addDevice();
  await device.save(aChild());
  const before = await device.account.store.books(2026);
  await device.save(anExpense('one'));
  const after = await device.account.store.books(2026);
  expect(after.child).toBe(before.child);
  expect(after.expense).not.toBe(before.expense);

  await device.save(anExpense('elsewhere', { date: '2025-01-01' }));
  await device.sync();
  expect(await device.account.store.books(2026)).toBe(after);
});

test('one invalid record refuses the whole change', async () => {
  const { store } = (await (await householdForTest()).addDevice()).account;
  const written = await store.write({ save: [anExpense('good'), anExpense('bad', { amountCents: 0 })] });
  expect(written).toEqual({ ok: false, problem: 'record-invalid' });
  expect(await store.allRecords()).toEqual([]);
});

test('a closed year refuses a change and its undo', async () => {
  const device = await (await householdForTest()).addDevice();
  const undo = await device.save(anExpense('one'));
  await device.save(CLOSED_2026);
  expect(await device.account.store.write({ remove: ['one'] })).toEqual({
    ok: false,
    problem: 'year-closed',
  });
  expect(await undo()).toEqual({ ok: false, problem: 'year-closed' });
});

test('undo takes back her own change and leaves what another device did since', async () => {
  const household = await householdForTest();
  const [phone, laptop] = [await household.addDevice(), await household.addDevice()];
  await phone.save(anExpense('edited'), anExpense('removed'));
  const undo = await phone.write({
    save: [anExpense('edited', { amountCents: 999 }), anExpense('added')],
    remove: ['removed'],
  });
  await syncAll(phone, laptop);
  await laptop.save(anExpense('edited', { amountCents: 999, description: 'Brood' }));
  await syncAll(laptop, phone);

  await undo();
  expect(await phone.account.store.allRecords()).toEqual([
    anExpense('edited', { description: 'Brood' }),
    anExpense('removed'),
  ]);
});

test('a form that was opened before another device’s edit arrived does not wipe that edit', async () => {
  const household = await householdForTest();
  const [phone, laptop] = [await household.addDevice(), await household.addDevice()];
  const opened = anExpense('one');
  await phone.save(opened);
  await syncAll(phone, laptop);
  await laptop.save({ ...opened, description: 'Brood' });
  await syncAll(laptop, phone);

  await phone.write({ save: [{ ...opened, amountCents: 999 }], basedOn: [opened] });
  expect(await phone.find('one')).toEqual({ ...opened, description: 'Brood', amountCents: 999 });
});

test('fields and kinds from a newer app survive, while a cleared field goes', async () => {
  const { user, addDevice } = await householdForTest();
  const asset = { yearsOfUse: 5, residualCents: 0 };
  const newKind = { record: { id: 'new', kind: 'pension', fund: 'PFZW' }, deleted: false, baseRevision: 0 };
  await sync(user, {
    push: [newExpense({ id: 'one', colour: 'red', asset: { ...asset, method: 'fast' } }), newKind],
  });
  const device = await addDevice();

  await device.save(anExpense('one', { asset, counterparty: undefined }));
  await device.sync();
  expect((await pullAll(user)).map(({ record: { edits: _, ...record } }) => record)).toStrictEqual([
    newKind.record,
    { ...anExpense('one'), colour: 'red', asset: { ...asset, method: 'fast' } },
  ]);
});

test('a full disk gives a clear refusal and harms nothing', async () => {
  const device = await (await householdForTest()).addDevice();
  await device.save(anExpense('before'));
  const [file] = device.sqlite.files.values();
  file?.pragma(`max_page_count = ${file.pragma('page_count', { simple: true })}`);

  expect(await device.account.store.write({ save: manyExpenses(300) })).toEqual({
    ok: false,
    problem: 'storage-full',
  });
  expect((await device.account.store.books(2026)).expense).toEqual([anExpense('before')]);

  file?.pragma('max_page_count = 100000');
  await device.save(...manyExpenses(300));
  expect(await device.account.store.allRecords()).toHaveLength(301);
});
