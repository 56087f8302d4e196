import type { FastifyError } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';
import { defineProblem, type Problem, ProblemError } from './problem';

export const NOT_FOUND = defineProblem(404, 'not-found', {
  nl: 'Dit adres bestaat niet.',
  en: 'There is nothing at this address.',
});

const STORAGE_FULL = defineProblem(507, 'server-storage-full', {
  nl: 'De opslag van de server is vol. Je gegevens blijven op je apparaat staan en gaan later mee.',
  en: "The server's storage is full. Your data stays on your device and is sent later.",
});

const SERVER_FAULT = defineProblem(500, 'server-fault', {
  nl: 'Er ging bij ons iets mis. Probeer het straks opnieuw.',
  en: 'Something went wrong on our side. Try again in a while.',
});

/** From the file system, SQLite and PostgreSQL. */
const FULL_DISK_CODES = new Set(['ENOSPC', 'EDQUOT', 'EFBIG', 'SQLITE_FULL', '53100']);

function invalidField(field: string, reason: string): Problem {
  return defineProblem(400, 'invalid-request', {
    nl: `Het veld ${field} klopt niet (${reason}).`,
    en: `The field ${field} is not valid (${reason}).`,
  });
}

export function unreadable(status: number, reason: string): Problem {
  return defineProblem(status, 'invalid-request', {
    nl: `Het verzoek is niet te lezen (${reason}).`,
    en: `The request cannot be read (${reason}).`,
  });
}

function bodyTooLarge(limitBytes: number): Problem {
  return defineProblem(413, 'body-too-large', {
    nl: `Het verzoek is groter dan de limiet van ${limitBytes} bytes.`,
    en: `The request is larger than the limit of ${limitBytes} bytes.`,
  });
}

/** Whatever was thrown, as the problem that the caller gets to see. */
export function classifyError(error: FastifyError, bodyLimitBytes: number): ProblemError {
  if (error instanceof ProblemError) return error;
  if (FULL_DISK_CODES.has(error.code)) return new ProblemError(STORAGE_FULL, { cause: error });
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    return new ProblemError(bodyTooLarge(bodyLimitBytes), { field: 'body' });
  }

  const { statusCode = 500, validationContext = 'body' } = error;
  const issue = hasZodFastifySchemaValidationErrors(error) ? error.validation[0] : undefined;
  if (issue) {
    const field = issue.instancePath.slice(1).replaceAll('/', '.') || validationContext;
    return new ProblemError(invalidField(field, issue.message ?? issue.keyword), { field });
  }
  if (statusCode >= 400 && statusCode < 500) {
    const field = error.code?.startsWith('FST_ERR_CTP_') ? 'body' : undefined;
    return new ProblemError(unreadable(statusCode, error.message), { field });
  }
  return new ProblemError(SERVER_FAULT, { cause: error });
}
