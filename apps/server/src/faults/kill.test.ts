import { expect, test } from 'vitest';
import { killRepeatedly } from '../testing/kill-run';
import { placeForTest } from '../testing/test-scope';

/** `npm run test:kills` makes it a hundred. */
const KILLS = Number(process.env.KILLS ?? 3);

test(`after ${KILLS} kills, all that was acknowledged is there and nothing is half`, {
  timeout: 60_000 + KILLS * 20_000,
}, async () => {
  const report = await killRepeatedly((await placeForTest()).env, KILLS);
  if (process.env.KILLS) console.log(report);
  expect(report.faults).toEqual([]);
  expect(report.acknowledgedFiles).toBeGreaterThanOrEqual(3 * KILLS);
});
