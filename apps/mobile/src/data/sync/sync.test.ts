import { HOUR_MS } from '@childminder/core/dates';
import { incomeFromHours, unbookedMonths } from '@childminder/core/hours';
import { makeTrip } from '@childminder/core/mileage';
import { afterEach, expect, test, vi } from 'vitest';
import { aChild, anEntry } from '../../../../../packages/core/src/hours/testing/care-records';
import { newExpense, pullAll, sync } from '../../../../server/src/testing';
import { anExpense, manyExpenses } from '../testing/records';
import { backUpServer } from '../testing/simulation/servers';
import { LOSING_REPLIES, OFFLINE, ONLINE, type TestDevice } from '../testing/test-device';
import { householdForTest, syncAll } from '../testing/test-scope';

afterEach(() => vi.useRealTimers());

function countRequests(device: TestDevice): { count: number } {
  const requests = { count: 0 };
  const { network } = device;
  device.network = (request, deliver) => {
    requests.count += 1;
    return network(request, deliver);
  };
  return requests;
}

/** Lets the next timer go off and its run end. Gives the pause. */
async function waitForNextRun({ clock, account }: TestDevice): Promise<number> {
  const delayMs = clock.nextDelayMs ?? Number.NaN;
  clock.advance(delayMs);
  await account.sync.changed.next();
  return delayMs;
}

test('a phone whose clock is a day ahead does not win over a later edit', async () => {
  const household = await householdForTest();
  const [a, b] = [await household.addDevice(), await household.addDevice()];
  vi.setSystemTime(Date.now() + 24 * HOUR_MS);
  await a.save(anExpense('one', { amountCents: 100 }));
  vi.useRealTimers();
  await syncAll(a, b);
  await b.save(anExpense('one', { amountCents: 200 }));
  await syncAll(b, a);
  expect([await a.find('one'), await b.find('one')]).toMatchObject([
    { amountCents: 200 },
    { amountCents: 200 },
  ]);

  await a.save(anExpense('two'));
  await syncAll(a, b);
  expect(await b.find('two')).toBeDefined();
});

test('a lost reply followed by a 401 still leaves exactly three trips', async () => {
  const { server, user, addDevice } = await householdForTest();
  const phone = await addDevice();
  const journey = { date: '2026-03-02', from: 'Huis', to: 'Bos', purpose: '', km: 5, returnTrip: false };
  await phone.signIn(user);
  await phone.save(makeTrip('one', journey, 23));
  phone.network = LOSING_REPLIES;
  await phone.sync();
  await phone.save(makeTrip('two', journey, 23), makeTrip('three', journey, 23));
  await user.api.POST('/auth/logout');
  phone.network = ONLINE;
  await phone.sync();
  expect(phone.session.state).toEqual({ status: 'must-sign-in', email: user.email });

  await phone.restart();
  const again = await server.signIn(user.email);
  await phone.signIn(again);
  expect(await phone.account.store.allRecords()).toHaveLength(3);
  expect(await pullAll(again)).toHaveLength(3);
  expect(phone.account.openRows.troubled).toEqual([]);
});

test('one device’s amount and another’s description both survive', async () => {
  const household = await householdForTest();
  const [a, b] = [await household.addDevice(), await household.addDevice()];
  await a.save(anExpense('one'));
  await syncAll(a, b);
  await a.save(anExpense('one', { amountCents: 999 }));
  await b.save(anExpense('one', { description: 'Brood' }));
  await syncAll(a, b);
  const both = anExpense('one', { amountCents: 999, description: 'Brood' });
  expect([await a.find('one'), await b.find('one')]).toEqual([both, both]);
});

test('two offline phones that each create March’s income make one income of €165.00', async () => {
  const household = await householdForTest();
  const phones = [await household.addDevice(), await household.addDevice()];
  await phones[0]?.save(aChild(), ...[2, 3, 4, 5].map((day) => anEntry(`2026-03-0${day} 08:00-13:30`)));
  await syncAll(...phones);
  for (const phone of phones) {
    const months = unbookedMonths(await phone.account.store.books(2026), 2026, '2026-04-01');
    await phone.save(...months.map((month) => incomeFromHours(month, 'nl')));
  }
  await syncAll(...phones);
  for (const { account } of phones) {
    expect((await account.store.books(2026)).income).toMatchObject([{ amountCents: 16_500 }]);
    expect(account.openRows.troubled).toEqual([]);
  }
});

test('an entry saved while a pull of 1,000 records fails survives, and the pull resumes without gaps', async () => {
  const { user, addDevice } = await householdForTest();
  const phone = await addDevice();
  await sync(user, { push: Array.from({ length: 1000 }, () => newExpense()) });
  const entry = anEntry('2026-03-02 08:00-13:30');
  const [file] = phone.sqlite.files.values();
  let saving: Promise<unknown> | undefined;
  let rowsWritten = 0;
  file?.function('on_row', () => {
    saving ??= phone.save(entry);
    if (++rowsWritten === 700) throw new Error('disk I/O error');
    return null;
  });
  file?.exec('CREATE TEMP TRIGGER fault AFTER INSERT ON "records-0" BEGIN SELECT on_row(); END');

  await phone.sync();
  await saving;
  expect(phone.account.sync.failure).toEqual({ code: 'storage-failed' });
  expect(await phone.account.store.allRecords()).toEqual([entry]);

  await phone.sync();
  expect(await phone.account.store.allRecords()).toHaveLength(1001);
  expect(await pullAll(user)).toHaveLength(1001);
});

test('more than one request can hold goes up and comes down whole', async () => {
  const household = await householdForTest();
  const phone = await household.addDevice();
  await phone.save(...manyExpenses(5200));
  await phone.sync();
  expect(await (await household.addDevice()).account.store.allRecords()).toHaveLength(5200);
});

test('a record that the server refuses is shown, holds up nothing, and is not sent over and over', async () => {
  const { user, addDevice } = await householdForTest();
  const phone = await addDevice();
  const pushedIds: string[] = [];
  // A later server may be stricter than this app.
  phone.network = async (request) => {
    const body = await request.text();
    pushedIds.push(...JSON.parse(body).push.map(({ record }: { record: { id: string } }) => record.id));
    return fetch(request.url, {
      method: 'POST',
      headers: request.headers,
      body: body.replace(':666', ':-1'),
    });
  };
  await phone.save(anExpense('bad', { amountCents: 666 }), anExpense('good'));
  await syncAll(phone);
  expect(pushedIds).toEqual(['bad', 'good']);
  expect(await pullAll(user)).toMatchObject([{ record: { id: 'good' } }]);
  expect(phone.account.openRows.troubled).toMatchObject([{ unsent: { refusal: { field: 'amountCents' } } }]);

  phone.network = ONLINE;
  expect(await phone.account.retryAll()).toBe(true);
  expect(phone.account.openRows.troubled).toEqual([]);
});

test.each([
  ['older', 99, 'server-outdated'],
  ['newer', 0, 'app-outdated'],
])('a server that is %s than the app stops the sync and costs nothing', async (_age, protocol, code) => {
  const phone = await (await householdForTest()).addDevice();
  phone.network = async (request) => {
    const body = JSON.stringify({ ...(await request.json()), protocol });
    return fetch(request.url, { method: 'POST', headers: request.headers, body });
  };
  await phone.save(anExpense('one'));
  await phone.sync();
  expect(phone.account.sync.failure).toMatchObject({ code, detail: expect.any(String) });
  expect(phone.account.unsentCount).toBe(1);
});

test('after a restore from an older backup, devices send back what the server lacks', async () => {
  const { server, user, addDevice } = await householdForTest();
  const afterCatchingUp = vi.fn(async () => {});
  const [phone, laptop] = [await addDevice({ extensions: [{ afterCatchingUp }] }), await addDevice()];
  await phone.save(anExpense('edited'), anExpense('removed'));
  await syncAll(phone, laptop);
  const goBack = await backUpServer(server);
  const later = [anExpense('added'), anExpense('edited', { amountCents: 999 })];
  await phone.write({ save: later, remove: ['removed'] });
  await phone.sync();

  await goBack();
  await syncAll(laptop, phone);
  expect(await laptop.account.store.allRecords()).toEqual(later);
  expect((await pullAll(user)).filter(({ deleted }) => !deleted)).toHaveLength(2);
  expect(laptop.account.openRows.troubled).toEqual([]);
  expect(afterCatchingUp).toHaveBeenCalledTimes(2);
});

test('a save leaves at once, and a device that was just used hears of it within seconds', async () => {
  const household = await householdForTest();
  const [phone, laptop] = [await household.addDevice(), await household.addDevice()];
  await phone.save(anExpense('one'));
  expect(await waitForNextRun(phone)).toBe(300);
  expect(await waitForNextRun(laptop)).toBeLessThanOrEqual(10_000);
  expect(await laptop.find('one')).toBeDefined();
});

test('an idle app comes down to four requests an hour, and to none in the background', async () => {
  const phone = await (await householdForTest()).addDevice();
  while (phone.clock.nowMs < HOUR_MS) await waitForNextRun(phone);
  const requests = countRequests(phone);
  const startMs = phone.clock.nowMs;
  while (phone.clock.nowMs < startMs + HOUR_MS) await waitForNextRun(phone);
  expect(requests.count).toBe(4);

  phone.session.noticePresence('background');
  expect(phone.clock.nextDelayMs).toBeUndefined();
});

test('a failed sync is tried again after 5 s, 30 s and 2 min, and at once on reconnecting', async () => {
  const phone = await (await householdForTest()).addDevice();
  phone.network = OFFLINE;
  await phone.save(anExpense('one'));
  const pauses: number[] = [];
  while (pauses.length < 4) pauses.push(await waitForNextRun(phone));
  expect(pauses).toEqual([300, 5_000, 30_000, 120_000]);

  phone.network = ONLINE;
  phone.session.noticePresence('reconnected');
  await vi.waitFor(() => expect(phone.account.unsentCount).toBe(0), 10_000);
});
