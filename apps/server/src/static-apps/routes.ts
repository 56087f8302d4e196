import { existsSync } from 'node:fs';
import { join } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyReply } from 'fastify';
import type { App } from '../http/app';
import { NOT_FOUND } from '../http/classify-error';
import { ProblemError } from '../http/problem';

/** Metro ends a name in an MD5 hash; Vite puts its hashed files directly in `assets`. */
const HASHED_FILE = /[.-][0-9a-f]{32}[.@]|[\\/]console[\\/]assets[\\/]/;

function setCacheHeader(reply: FastifyReply, path: string): void {
  reply.header('cache-control', HASHED_FILE.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache');
}

/** Serves the web app at `/` and the console at `/console`. Either may be missing. */
export async function staticAppRoutes(app: App, appsDir: string): Promise<void> {
  await app.register(singlePageApp, { root: join(appsDir, 'console'), prefix: '/console' });
  await app.register(singlePageApp, { root: join(appsDir, 'web') });
}

async function singlePageApp(app: App, { root }: { root: string }): Promise<void> {
  const isBuilt = existsSync(join(root, 'index.html'));
  if (isBuilt) {
    await app.register(fastifyStatic, {
      root,
      preCompressed: true,
      cacheControl: false,
      setHeaders: setCacheHeader,
    });
  }
  const sendPage = (reply: FastifyReply): FastifyReply => {
    if (!isBuilt) throw new ProblemError(NOT_FOUND);
    return reply.sendFile('index.html');
  };
  app.get('/', (_request, reply) => sendPage(reply));
  app.setNotFoundHandler(({ method, headers }, reply) => {
    const isPage = ['GET', 'HEAD'].includes(method) && headers.accept?.includes('text/html');
    if (!isPage) throw new ProblemError(NOT_FOUND);
    return sendPage(reply);
  });
}
