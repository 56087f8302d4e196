import { planPuttingBack } from '@childminder/core/sync';
import { expect, test } from 'vitest';
import { newExpense, pullAll, sync } from '../../../../server/src/testing';
import { anExpense, aProfile } from '../testing/records';
import { type Network, ONLINE } from '../testing/test-device';
import { deviceForTest, householdForTest } from '../testing/test-scope';

/** The server takes only what this app knows, so the newer record is made on its way down. */
function rewriting(known: string, newer: string): Network {
  return async (_, deliver) => {
    const response = await deliver();
    return Response.json(JSON.parse((await response.text()).replaceAll(known, newer)));
  };
}

const WITH_RIVAL = {
  rivals: [{ record: anExpense('newer', { amountCents: 777 }), fields: ['amountCents'] }],
};
const NEWER_AMOUNT = rewriting(':777', ':{"cents":777,"currency":"CHF"}');

test.each([
  [
    'an unknown choice',
    { withoutVat: { amountCents: 1, vatPct: 21 } },
    rewriting('"vatPct":21', '"vatPct":6'),
  ],
  ['another shape', { amountCents: 777 }, NEWER_AMOUNT],
  ['a rival of another shape', WITH_RIVAL, NEWER_AMOUNT],
])('a record with %s stays out of her books until the app is updated', async (_what, fields, newerServer) => {
  const { user, addDevice } = await householdForTest();
  const phone = await addDevice();
  await sync(user, { push: [newExpense({ id: 'newer', ...fields })] });
  phone.network = newerServer;
  await phone.save(anExpense('mine'));
  await phone.sync();
  expect(phone.account.sync.failure).toEqual({ code: 'data-too-new' });
  expect((await phone.account.store.books(2026)).expense).toEqual([anExpense('mine')]);
  expect(phone.account.unsentCount).toBe(0);

  phone.network = ONLINE;
  await phone.sync();
  expect(phone.account.sync.failure).toBeUndefined();
  expect(await phone.find('newer')).toBeDefined();
});

test.each([false, true])(
  'her edit waits beside a newer version, deleted: %s, and leaves it alone',
  async (deleted) => {
    const { user, addDevice } = await householdForTest();
    const phone = await addDevice();
    await phone.save(anExpense('one'));
    await phone.sync();
    const newer = { ...newExpense({ id: 'one', amountCents: 777 }, 1), deleted };
    await sync(user, { push: [newer] });
    phone.network = NEWER_AMOUNT;
    await phone.save(anExpense('one', { description: 'Brood' }));
    await phone.sync();

    expect(await pullAll(user)).toEqual([{ record: newer.record, deleted, revision: 2 }]);
    expect(await phone.find('one')).toEqual(anExpense('one', { description: 'Brood' }));
    expect(phone.account.unsentCount).toBe(1);
  },
);

test('a new device that cannot read her profile asks for an update, and does not show Setup', async () => {
  const { server, user } = await householdForTest();
  await sync(user, {
    push: [{ record: aProfile({ defaultRateCents: 777 }), deleted: false, baseRevision: 0 }],
  });
  const phone = deviceForTest(server.url);
  phone.network = NEWER_AMOUNT;
  await phone.signIn(user);
  expect(phone.session.state).toMatchObject({ status: 'first-sync', failure: { code: 'data-too-new' } });
});

test('a deleted record and an unknown kind hold nothing up, whatever they say', async () => {
  const { user, addDevice } = await householdForTest();
  const gone = { ...newExpense({ id: 'gone', amountCents: 'all' }), deleted: true };
  const pension = {
    record: { id: 'new', kind: 'pension', date: { week: 3 } },
    deleted: false,
    baseRevision: 0,
  };
  await sync(user, { push: [gone, pension] });
  const { account } = await addDevice();
  expect(account.sync.failure).toBeUndefined();
  expect(await account.carryOut(planPuttingBack('gone'))).toEqual({ ok: false, problem: 'record-invalid' });
});
