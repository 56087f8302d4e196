import { expect, test, vi } from 'vitest';
import { newEmail, pullAll, readMailedCode } from '../../../../server/src/testing';
import { serverForTest } from '../../../../server/src/testing/test-scope';
import { systemClock } from '../clock';
import { defineJob } from '../queue/job';
import { anExpense, aProfile } from '../testing/records';
import { OFFLINE, ONLINE } from '../testing/test-device';
import { deviceForTest, householdForTest } from '../testing/test-scope';

test('she signs in with the mailed code, after being told why another did not work', async () => {
  const server = await serverForTest();
  const { session } = deviceForTest(server.url, {
    server: { baseUrl: server.url, getLanguage: () => 'en' },
    clock: systemClock,
  });
  const email = newEmail();
  await session.start();
  expect(session.state.status).toBe('signed-out');

  await session.requestCode(email);
  expect(await session.verify(email, 'wrong')).toMatchObject({
    problem: { code: 'code-invalid', detail: expect.stringMatching(/expired/) },
  });
  await session.verify(email, await readMailedCode(server.dataDir, email));
  await vi.waitFor(() => expect(session.state).toMatchObject({ status: 'ready', email }), 10_000);
});

test('a new device is not ready before its first sync, so that it never shows Setup by mistake', async () => {
  const { server, user, addDevice } = await householdForTest();
  const laptop = await addDevice();
  await laptop.save(aProfile());
  await laptop.sync();

  const phone = deviceForTest(server.url);
  phone.network = OFFLINE;
  await phone.signIn(user);
  expect(phone.session.state).toMatchObject({ status: 'first-sync', failure: { code: 'unreachable' } });
  await phone.restart();
  expect(phone.session.state.status).toBe('first-sync');

  phone.network = ONLINE;
  await phone.session.retry();
  expect(phone.session.state.status).toBe('ready');
  expect(phone.account.library.loadedBooks(2026)?.profile).toEqual([aProfile()]);
});

test('the cached session opens without waiting for a server that does not answer', async () => {
  const phone = await (await householdForTest()).addDevice();
  await phone.save(anExpense('one'));
  phone.network = () => new Promise(() => {});
  await phone.restart();
  expect(phone.session.state.status).toBe('ready');
  expect(await phone.find('one')).toBeDefined();
});

test('signing out with everything sent clears the device and ends the session', async () => {
  const { server, user } = await householdForTest();
  const clear = vi.fn(async () => {});
  const phone = await deviceForTest(server.url, {
    extensions: [{ clear: () => Promise.reject(new Error('No permission')) }, { clear }],
  }).signIn(user);
  await phone.save(anExpense('one'));
  expect(await phone.session.countUnsent()).toBe(0);
  await phone.session.signOut();
  await phone.restart();

  expect([phone.session.state.status, phone.sqlite.files.size]).toEqual(['signed-out', 0]);
  expect(clear).toHaveBeenCalledWith(user.userId);
  await vi.waitFor(() => expect(pullAll(user)).rejects.toThrow('401'), 10_000);
  await phone.signIn(await server.signIn(user.email));
  expect(await phone.find('one')).toBeDefined();
});

test('unsent work is kept for its owner alone when someone else signs in', async () => {
  const { server, user: anna, addDevice } = await householdForTest();
  const sentBy: string[] = [];
  const message = defineJob<string>({
    type: 'message',
    async run(_, { api, userId }) {
      await api.GET('/health');
      sentBy.push(userId);
      return 'done';
    },
  });
  const phone = await addDevice({ extensions: [{ jobs: [message] }] });
  phone.network = OFFLINE;
  await phone.save(anExpense('of-anna'));
  await phone.account.store.queue.add(message, 'hello', 'Hallo');
  expect(await phone.session.countUnsent()).toBe(2);
  await phone.session.signOut();

  phone.network = ONLINE;
  const berta = await server.signIn();
  await phone.signIn(berta);
  await phone.sync();
  expect([await phone.account.store.allRecords(), await pullAll(berta), sentBy]).toEqual([[], [], []]);

  await phone.session.signOut();
  await phone.signIn(await server.signIn(anna.email));
  await phone.sync();
  expect(await pullAll(anna)).toMatchObject([{ record: { id: 'of-anna' } }]);
  expect(sentBy).toEqual([anna.userId]);
});

test('a deleted account clears her other device, which pushes nothing into her new account', async () => {
  const { server, user, addDevice } = await householdForTest();
  const phone = await addDevice();
  await phone.save(anExpense('unsent'));
  await user.api.POST('/account/delete');
  const anew = await server.signIn(user.email);

  await phone.sync();
  expect(phone.session.state).toEqual({ status: 'signed-out', isAccountDeleted: true });
  expect(phone.sqlite.files.size).toBe(0);
  await phone.signIn(anew);
  expect([await phone.account.store.allRecords(), await pullAll(anew)]).toEqual([[], []]);
});

test('a database that will not open is reported, and opens on a retry', async () => {
  const { server, user } = await householdForTest();
  const phone = deviceForTest(server.url);
  phone.sqlite.commitsLeft = 3;
  await phone.signIn(user);
  expect(phone.session.state).toEqual({ status: 'storage-unusable', problem: 'storage-failed' });
  phone.sqlite.commitsLeft = Infinity;
  await phone.session.retry();
  expect(phone.session.state.status).toBe('ready');
});

test('unsent work that was kept at sign-out does not go into an account made after a deletion', async () => {
  const { server, user, addDevice } = await householdForTest();
  const phone = await addDevice();
  await phone.save(anExpense('unsent'));
  phone.network = OFFLINE;
  await phone.session.signOut();
  await user.api.POST('/account/delete');

  phone.network = ONLINE;
  const anew = await server.signIn(user.email);
  await phone.signIn(anew);
  expect([await phone.account.store.allRecords(), await pullAll(anew)]).toEqual([[], []]);
});
