import Fastify from 'fastify';
import { serializerCompiler, validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import { accountDeletionRoutes } from './account-deletion/routes';
import { sessionRoutes } from './auth/session-routes';
import { signInRoutes } from './auth/sign-in-routes';
import { chatRoutes } from './chat/routes';
import { healthRoutes } from './health/routes';
import { guardAccess } from './http/access';
import { answerClientError, answerError } from './http/answer-error';
import type { App } from './http/app';
import { parseBoundedJson } from './http/bounded-json';
import { loggerOptions } from './http/logging';
import { describeRoutes, openApiRoute } from './http/openapi';
import { addSecurityHeaders } from './http/security-headers';
import { limitRequests } from './rate-limits/request-rate';
import { receiptReadingRoutes } from './receipt-reading/routes';
import type { Services } from './services';
import { staticAppRoutes } from './static-apps/routes';
import { syncRoutes } from './sync/routes';
import { taxParamsRoutes } from './tax-params/routes';
import { uploadRoutes } from './uploads/routes';

const MAX_BODY_BYTES = 64 * 1024;
/** For receiving a whole request: 15 MB over a poor mobile connection. */
const REQUEST_TIMEOUT_MS = 300_000;

const FEATURES: readonly ((app: App, services: Services) => void | Promise<void>)[] = [
  healthRoutes,
  openApiRoute,
  signInRoutes,
  sessionRoutes,
  syncRoutes,
  taxParamsRoutes,
  uploadRoutes,
  receiptReadingRoutes,
  chatRoutes,
  accountDeletionRoutes,
];

export async function buildApp(services: Services): Promise<App> {
  const { settings } = services;
  const app = Fastify({
    logger: loggerOptions(settings.logLevel),
    trustProxy: settings.trustedProxies.length > 0 && [...settings.trustedProxies],
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: answerError,
    clientErrorHandler: answerClientError,
    return503OnClosing: false,
  }).withTypeProvider<ZodTypeProvider>();
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(answerError);
  parseBoundedJson(app);

  addSecurityHeaders(app);
  await describeRoutes(app);
  await app.register(async (api: App) => {
    api.addHook('onRequest', async (_request, reply) => {
      reply.header('cache-control', 'no-store');
    });
    const limits = await limitRequests(api, settings);
    api.addHook('onRequest', limits.perClient);
    guardAccess(api, services);
    api.addHook('onRequest', limits.perUser);
    // Each has a scope of its own, so that one feature's plugins and hooks do not reach another's routes.
    for (const addRoutes of FEATURES) await api.register(async (scope: App) => addRoutes(scope, services));
  });
  await staticAppRoutes(app, settings.appsDir);
  return app;
}
