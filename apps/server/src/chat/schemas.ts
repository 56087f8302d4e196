import * as z from 'zod';

/** Far above any real thread, and within PostgreSQL's `integer`. */
const MAX_COUNT = 1_000_000_000;

export const countInQuery = z.coerce.number().int().min(0).max(MAX_COUNT).default(0);

export const afterQuery = z.object({ after: countInQuery.describe('Only messages with a higher sequence.') });

export const sequenceBody = z.object({ sequence: z.int().min(0).max(MAX_COUNT) });
