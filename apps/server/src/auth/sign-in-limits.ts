import { DAY_MS, HOUR_MS } from '@childminder/core/dates';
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
  const [client, { email }] = [clientOf(request), request.body];
  return [
    { key: `guesses-by:${client}`, max: 100 * rateLimitFactor, windowMs: HOUR_MS },
    // So that one stranger cannot take all of her guesses, and lock her out for a day.
    { key: `guesses-by:${client} at:${email}`, max: 15 * rateLimitFactor, windowMs: DAY_MS },
    { key: `guesses-at:${email}`, max: 20, windowMs: DAY_MS },
  ];
}
