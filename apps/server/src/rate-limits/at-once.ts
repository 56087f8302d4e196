import { finished } from 'node:stream';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { defineProblem, ProblemError } from '../http/problem';

/** An `onRequest` hook for a route that holds much memory: one user gets only so many of it at a time. */
export function limitAtOnce(max: number): (request: FastifyRequest, reply: FastifyReply) => Promise<void> {
  const runningByUser = new Map<string, number>();
  const problem = defineProblem(429, 'too-many-requests', {
    nl: `Er lopen al ${max} verzoeken van je. Probeer het zo opnieuw.`,
    en: `${max} of your requests are running already. Try again shortly.`,
  });

  function count(userId: string, change: number): void {
    const running = (runningByUser.get(userId) ?? 0) + change;
    if (running > 0) runningByUser.set(userId, running);
    else runningByUser.delete(userId);
  }

  return async ({ session: { userId } }, reply) => {
    if ((runningByUser.get(userId) ?? 0) >= max) throw new ProblemError(problem, { retryAfterMs: 5000 });
    count(userId, 1);
    // Unlike a 'close' listener, this also fires for a caller that hung up while the session was looked up.
    finished(reply.raw, () => count(userId, -1));
  };
}
