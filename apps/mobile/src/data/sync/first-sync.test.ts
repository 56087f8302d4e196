import { MAX_PULL_RECORDS } from '@childminder/core/sync';
import { expect, test } from 'vitest';
import { anExpense, aProfile, manyExpenses } from '../testing/records';
import { backUpServer } from '../testing/simulation/servers';
import { OFFLINE, ONLINE, onlySingleYears, type TestDevice } from '../testing/test-device';
import { deviceForTest, type Household, householdForTest, syncAll } from '../testing/test-scope';

const IN_VIEW = anExpense('in-view');
const ASSET = anExpense('bike', { date: '2022-05-01', asset: { yearsOfUse: 5, residualCents: 0 } });
const OLD = anExpense('old', { date: '2023-05-01' });

/** The phone is new, and has lost its connection after the year in view. */
async function cutOff(): Promise<Household & { laptop: TestDevice; phone: TestDevice }> {
  const household = await householdForTest();
  const laptop = await household.addDevice();
  await laptop.save(OLD, IN_VIEW, ASSET, aProfile());
  await laptop.sync();
  const phone = deviceForTest(household.server.url);
  phone.network = onlySingleYears(ONLINE);
  await phone.signIn(household.user);
  phone.network = OFFLINE;
  return { ...household, laptop, phone };
}

test('a new device is ready with the year in view, also after a restart without a connection', async () => {
  const { phone } = await cutOff();
  await phone.restart();
  await phone.account.library.loadRecord('yearClosing', 'closed-2025');
  await phone.sync();
  expect(phone.session.state.status).toBe('ready');
  expect((await phone.account.store.books(2026)).expense).toEqual([ASSET, IN_VIEW]);
  expect(await phone.find(IN_VIEW.id)).toEqual(IN_VIEW);
});

test.each<[string, (phone: TestDevice) => Promise<unknown>]>([
  ['all records', ({ account }) => account.store.allRecords()],
  ['a kind', ({ account }) => account.store.recordsOfKind('expense')],
  ['another year', async ({ account }) => (await account.store.books(2023)).expense],
  ['an id', async (phone) => [await phone.find(OLD.id)]],
  [
    'a screen’s record',
    async ({ account: { library } }) => {
      await library.loadRecord('expense', OLD.id);
      return [library.lookUp('expense', OLD.id)];
    },
  ],
])('a read of %s waits behind the first-sync screen until it has arrived', async (_what, read) => {
  const { phone } = await cutOff();
  const reading = read(phone);
  await phone.session.changed.next();
  expect(phone.session.state).toMatchObject({ status: 'first-sync', failure: { code: 'unreachable' } });

  phone.network = ONLINE;
  await phone.session.retry();
  expect(await reading).toContainEqual(OLD);
  expect(phone.session.state.status).toBe('ready');
});

test('a year that she asks for comes before the rest, in as many pages as it takes', async () => {
  const { laptop, phone } = await cutOff();
  await laptop.save(...manyExpenses(MAX_PULL_RECORDS).map((expense) => ({ ...expense, date: '2024-01-01' })));
  await laptop.sync();
  const reading = phone.account.store.books(2024);
  phone.network = onlySingleYears(ONLINE);
  await phone.sync();
  expect((await reading).expense).toHaveLength(MAX_PULL_RECORDS + 1);
  expect(phone.account.arrivals.has(2023)).toBe(false);
});

test('edits on both sides and a restore during a first sync lose nothing', async () => {
  const { server, laptop, phone } = await cutOff();
  const goBack = await backUpServer(server);
  await phone.save({ ...IN_VIEW, amountCents: 999 });
  await laptop.save({ ...OLD, date: '2026-01-01' });
  await laptop.sync();
  await goBack();

  phone.network = ONLINE;
  await syncAll(phone, laptop);
  const all = [ASSET, aProfile(), { ...OLD, date: '2026-01-01' }, { ...IN_VIEW, amountCents: 999 }];
  for (const { account } of [phone, laptop]) expect(await account.store.allRecords()).toEqual(all);
});
