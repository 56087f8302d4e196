import { HOUR_MS } from '@childminder/core/dates';
import type { FastifyRequest } from 'fastify';
import { clientOf } from '../rate-limits/client';
import type { Allowance } from '../rate-limits/counters';
import type { Settings } from '../settings/settings';

type SignInRequest = FastifyRequest<{ Body: { email: string } }>;

// The client comes first: one that is past its own limit can no longer use up her allowance.

export function mailAllowances(request: SignInRequest, { rateLimitFactor }: Settings): Allowance[] {
  return [
    { key: `mails-for:${clientOf(request)}`, max: 100 * rateLimitFactor, windowMs: HOUR_MS },
    { key: `mails-to:${request.body.email}`, max: 10 * rateLimitFactor, windowMs: HOUR_MS },
  ];
}

/** Neither a new code nor a setting gives more guesses at one address. */
export function guessAllowances(request: SignInRequest, { rateLimitFactor }: Settings): Allowance[] {
  return [
    { key: `guesses-by:${clientOf(request)}`, max: 100 * rateLimitFactor, windowMs: HOUR_MS },
    { key: `guesses-at:${request.body.email}`, max: 20, windowMs: 24 * HOUR_MS },
  ];
}
