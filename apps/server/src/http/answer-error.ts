import { STATUS_CODES } from 'node:http';
import type { Socket } from 'node:net';
import type { Language } from '@childminder/core/language';
import type { ConnectionError, FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { classifyError, unreadable } from './classify-error';
import { languageOf } from './language';
import { PROBLEM_MEDIA_TYPE, type Problem, type ProblemBody } from './problem';

/**
 * Fastify hangs up on a body that it refuses, and a client that is still sending then sees a broken connection
 * instead of the reason. Up to this size we let it finish, and throw the bytes away.
 */
const MAX_DISCARDED_BYTES = 64 * 1024 * 1024;

const CLIENT_ERROR_STATUS: Record<string, number> = {
  HPE_HEADER_OVERFLOW: 431,
  ERR_HTTP_REQUEST_TIMEOUT: 408,
};

function problemJson({ status, code, detail }: Problem, language: Language, field?: string): string {
  const title = STATUS_CODES[status] ?? 'Error';
  const body: ProblemBody = { type: 'about:blank', title, status, detail: detail[language], code, field };
  return JSON.stringify(body);
}

export function answerError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { problem, circumstances } = classifyError(error, request.routeOptions.bodyLimit);
  const { field, retryAfterMs, cause } = circumstances;
  if (problem.status >= 500) request.log.error({ req: request, err: cause }, problem.code);
  if (problem.status === 401) reply.header('www-authenticate', 'Bearer');
  if (retryAfterMs !== undefined) reply.header('retry-after', Math.ceil(retryAfterMs / 1000));
  if (Number(request.headers['content-length']) <= MAX_DISCARDED_BYTES) reply.removeHeader('connection');
  reply.code(problem.status).header('cache-control', 'no-store').type(PROBLEM_MEDIA_TYPE);
  reply.send(problemJson(problem, languageOf(request), field));
}

/** For what never became a request, such as broken HTTP or too many headers. */
export function answerClientError(error: ConnectionError, socket: Socket): void {
  if (socket.writable) {
    const status = CLIENT_ERROR_STATUS[error.code] ?? 400;
    const body = problemJson(unreadable(status, error.message), 'en');
    const head = [
      `HTTP/1.1 ${status} ${STATUS_CODES[status]}`,
      `Content-Type: ${PROBLEM_MEDIA_TYPE}`,
      `Content-Length: ${Buffer.byteLength(body)}`,
      'Connection: close',
    ];
    socket.write(`${head.join('\r\n')}\r\n\r\n${body}`);
  }
  socket.destroy();
}
