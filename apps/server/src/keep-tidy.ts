import { HOUR_MS } from '@childminder/core/dates';
import { forgetExpiredCodes } from './auth/codes';
import { forgetOldSessions } from './auth/sessions';
import { forgetLapsedCounters } from './rate-limits/counters';
import type { Services } from './services';
import { sweepUploads } from './uploads/sweep';

async function tidy(services: Services): Promise<void> {
  const { db, nowMs } = services;
  await forgetExpiredCodes(db, nowMs());
  await forgetLapsedCounters(db, nowMs());
  await forgetOldSessions(db, nowMs());
  await sweepUploads(services);
}

/** Clears away what has lapsed, now and every hour. Returns a way to stop, which waits for a running round. */
export function keepTidy(services: Services, report: (error: unknown) => void): () => Promise<void> {
  let round = tidy(services).catch(report);
  const timer = setInterval(() => {
    round = round.then(() => tidy(services)).catch(report);
  }, HOUR_MS);
  return () => {
    clearInterval(timer);
    return round;
  };
}
