import rateLimit from '@fastify/rate-limit';
import type { FastifyRequest } from 'fastify';
import type { App } from '../http/app';
import { defineProblem, ProblemError } from '../http/problem';
import type { Settings } from '../settings/settings';
import { clientOf } from './client';

export const REQUESTS_PER_USER_MINUTE = 3000;
/** Higher, since a mobile network puts many people behind one address. */
const REQUESTS_PER_CLIENT_MINUTE = 12_000;
const REMEMBERED_CALLERS = 25_000;

type Hook = (request: FastifyRequest) => Promise<void>;

/** Counted in each instance's memory: these limits protect the instance, and must not cost a write each. */
export async function limitRequests(
  app: App,
  { rateLimitFactor }: Settings,
): Promise<{ perClient: Hook; perUser: Hook }> {
  await app.register(rateLimit, { global: false });

  function limit(perMinute: number, keyGenerator: (request: FastifyRequest) => string): Hook {
    const max = perMinute * rateLimitFactor;
    const options = { max, timeWindow: 60_000, cache: REMEMBERED_CALLERS, keyGenerator };
    const count = app.createRateLimit(options);
    const problem = defineProblem(429, 'too-many-requests', {
      nl: `Er zijn meer dan ${max} verzoeken in een minuut gedaan. Probeer het zo opnieuw.`,
      en: `More than ${max} requests were made in a minute. Try again shortly.`,
    });
    return async (request) => {
      const usage = await count(request);
      if (!usage.isAllowed && usage.isExceeded) throw new ProblemError(problem, { retryAfterMs: usage.ttl });
    };
  }

  const limitUser = limit(REQUESTS_PER_USER_MINUTE, ({ session }) => session.userId);
  return {
    perClient: limit(REQUESTS_PER_CLIENT_MINUTE, clientOf),
    perUser: async (request) => request.session && limitUser(request),
  };
}
