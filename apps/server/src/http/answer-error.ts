import { STATUS_CODES } from 'node:http';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { classifyError } from './classify-error';
import { languageOf } from './language';
import { PROBLEM_MEDIA_TYPE, type ProblemBody } from './problem';

export function answerError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { problem, circumstances } = classifyError(error, request.routeOptions.bodyLimit);
  const { status, code } = problem;
  const { field, retryAfterMs, cause } = circumstances;
  if (status >= 500) request.log.error({ req: request, err: cause }, code);
  if (status === 401) reply.header('www-authenticate', 'Bearer');
  if (retryAfterMs !== undefined) reply.header('retry-after', Math.ceil(retryAfterMs / 1000));

  const body: ProblemBody = {
    type: 'about:blank',
    title: STATUS_CODES[status] ?? 'Error',
    status,
    detail: problem.detail[languageOf(request)],
    code,
    field,
  };
  reply.code(status).header('cache-control', 'no-store').type(PROBLEM_MEDIA_TYPE).send(JSON.stringify(body));
}
