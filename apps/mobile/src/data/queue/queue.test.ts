import { expect, test, vi } from 'vitest';
import type { TestDevice } from '../testing/test-device';
import { householdForTest } from '../testing/test-scope';
import { defineJob, type JobOutcome } from './job';

async function setUp({ inOrder = false } = {}) {
  const attempts: string[] = [];
  const outcomes = new Map<string, JobOutcome>();
  const job = defineJob<string>({
    type: 'letter',
    inOrder,
    async run(text) {
      attempts.push(text);
      return outcomes.get(text) ?? 'done';
    },
  });
  const phone: TestDevice = await (await householdForTest()).addDevice({ extensions: [{ jobs: [job] }] });
  const add = (text: string) => phone.account.store.queue.add(job, text, text);
  const expectStates = (...states: string[]) =>
    vi.waitFor(() => expect(phone.account.store.queue.jobs(job).map(({ state }) => state)).toEqual(states));
  const expectAttempts = (...texts: string[]) => vi.waitFor(() => expect(attempts).toEqual(texts));
  return { phone, outcomes, add, expectStates, expectAttempts };
}

test('a job is tried again after 5 s, 30 s and 2 min, and then at the next start', async () => {
  const { phone, outcomes, add, expectStates, expectAttempts } = await setUp();
  phone.account.sync.stop();
  outcomes.set('a', 'retry');
  await add('a');
  for (const pauseMs of [5_000, 30_000, 120_000]) {
    await vi.waitFor(() => expect(phone.clock.nextDelayMs).toBe(pauseMs));
    await expectStates('waiting');
    phone.clock.advance(pauseMs);
  }
  await expectStates('failed');
  expect(phone.clock.nextDelayMs).toBeUndefined();

  outcomes.clear();
  await phone.restart();
  await expectStates();
  await expectAttempts('a', 'a', 'a', 'a', 'a');
});

test('reconnecting tries at once', async () => {
  const { phone, outcomes, add, expectStates, expectAttempts } = await setUp();
  outcomes.set('a', 'retry');
  await add('a');
  await expectAttempts('a');
  outcomes.clear();
  phone.session.noticePresence('reconnected');
  await expectStates();
});

test('a failing job holds up no other, unless their order matters', async () => {
  const [loose, ordered] = [await setUp(), await setUp({ inOrder: true })];
  for (const { outcomes, add } of [loose, ordered]) {
    outcomes.set('a', 'retry');
    await add('a');
    await add('b');
  }
  await loose.expectAttempts('a', 'b');
  await ordered.expectStates('waiting', 'waiting');

  ordered.outcomes.clear();
  await ordered.phone.sync();
  await ordered.expectAttempts('a', 'a', 'b');
});

test('a refused job is kept, also over a restart, and runs again only when she asks', async () => {
  const { phone, outcomes, add, expectStates, expectAttempts } = await setUp({ inOrder: true });
  outcomes.set('a', { refused: 'too-long' });
  await add('a');
  await add('b');
  await expectStates('refused');
  await phone.restart();
  expect(await phone.session.countUnsent()).toBe(1);

  outcomes.clear();
  await phone.account.store.queue.retry('a');
  await expectStates();
  await expectAttempts('a', 'b', 'a');
});
