import { normalizeIP } from '@fastify/rate-limit';
import type { FastifyRequest } from 'fastify';

/** The caller's address; for IPv6 its whole /64, since one connection gets all of that. */
export function clientOf(request: FastifyRequest): string {
  // A caller that has hung up already has no address.
  return normalizeIP(request.ip ?? '');
}
