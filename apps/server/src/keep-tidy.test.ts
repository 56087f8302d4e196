import { DAY_MS } from '@childminder/core/dates';
import { expect, test } from 'vitest';
import { keepTidy } from './keep-tidy';
import { serverForTest } from './testing/test-scope';

test('codes, counters and sessions go once they have lapsed, and not before', async () => {
  const server = await serverForTest();
  const { api, email } = await server.signIn();
  await api.POST('/auth/start', { body: { email } });

  async function tablesInUseAfter(ms: number): Promise<string[]> {
    server.advanceClock(ms);
    await keepTidy(server.services, (error) => expect.unreachable(String(error)))();
    const inUse = [];
    for (const table of ['sign_in_codes', 'rate_counters', 'sessions'] as const) {
      if (await server.services.db.selectFrom(table).selectAll().executeTakeFirst()) inUse.push(table);
    }
    return inUse;
  }

  expect(await tablesInUseAfter(0)).toEqual(['sign_in_codes', 'rate_counters', 'sessions']);
  expect(await tablesInUseAfter(2 * DAY_MS)).toEqual(['sessions']);
  expect(await tablesInUseAfter(730 * DAY_MS)).toEqual([]);
});
