import type { Translated } from '@childminder/core/language';
import * as z from 'zod';

export interface Problem {
  readonly status: number;
  readonly code: string;
  readonly detail: Translated;
}

export function defineProblem(status: number, code: string, detail: Translated): Problem {
  return { status, code, detail };
}

interface Circumstances {
  /** Where the fault is, such as `push.0.baseRevision`. */
  readonly field?: string;
  readonly retryAfterMs?: number;
  /** Logged, never sent. */
  readonly cause?: unknown;
}

/** Thrown by a route to answer with a problem. */
export class ProblemError extends Error {
  constructor(
    readonly problem: Problem,
    readonly circumstances: Circumstances = {},
  ) {
    super(problem.code, { cause: circumstances.cause });
  }
}

export const PROBLEM_MEDIA_TYPE = 'application/problem+json';

/** RFC 9457. */
export const problemBody = z
  .object({
    type: z.string(),
    title: z.string(),
    status: z.int(),
    detail: z.string().describe('A sentence in the language of Accept-Language, Dutch or English.'),
    code: z.string().describe('Stable, for programs.'),
    field: z.string().optional().describe('The part of the request that is at fault.'),
  })
  .meta({ id: 'Problem' });
export type ProblemBody = z.infer<typeof problemBody>;
