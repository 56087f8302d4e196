import type { FastifyError, FastifyRequest, FastifyServerOptions } from 'fastify';

/** Lists what may be logged. A database error's other fields, a query string or a header may hold her data. */
export function loggerOptions(level: string): FastifyServerOptions['logger'] {
  return {
    level,
    stream: process.stderr,
    serializers: {
      req: (request: FastifyRequest) => ({ method: request.method, route: request.routeOptions?.url }),
      err: (error: FastifyError) => ({
        type: error?.name,
        code: error?.code,
        message: error?.message,
        stack: error?.stack ?? '',
      }),
    },
  };
}
