import type { Role } from '../accounts/tables';
import { resumeSession, type Session } from '../auth/sessions';
import type { Services } from '../services';
import type { App } from './app';
import { defineProblem, ProblemError } from './problem';

export type Access = Role | 'signed-in' | 'public';

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Access;
  }
  interface FastifyRequest {
    /** Set on every route that is not public. */
    session: Session;
  }
}

const SESSION_PROBLEMS = {
  'signed-out': defineProblem(401, 'signed-out', {
    nl: 'Je bent niet ingelogd. Log opnieuw in.',
    en: 'You are not signed in. Sign in again.',
  }),
  'account-deleted': defineProblem(401, 'account-deleted', {
    nl: 'Dit account is verwijderd.',
    en: 'This account has been deleted.',
  }),
};

const WRONG_ROLE = defineProblem(403, 'wrong-role', {
  nl: 'Je hebt hier geen toegang toe.',
  en: 'You have no access to this.',
});

/**
 * The one place that decides who is calling. It runs before a body is read. A route takes the owner from
 * `request.session` and looks things up by owner, so what is someone else's is simply absent.
 */
export function guardAccess(app: App, services: Services): void {
  app.decorateRequest('session');

  app.addHook('onRoute', ({ config, method, schema, url }) => {
    if (!config?.access) throw new Error(`${method} ${url} must say who may call it, in config.access`);
    // The access test walks the OpenAPI document.
    if (schema?.hide) throw new Error(`${method} ${url} may not be left out of the OpenAPI document`);
  });

  app.addHook('onRequest', async (request) => {
    const { access } = request.routeOptions.config;
    if (access === 'public') return;

    const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    if (!token) throw new ProblemError(SESSION_PROBLEMS['signed-out']);
    const session = await resumeSession(services, token, services.nowMs());
    if (!session.ok) throw new ProblemError(SESSION_PROBLEMS[session.problem]);
    if (access !== 'signed-in' && access !== session.value.role) throw new ProblemError(WRONG_ROLE);
    request.session = session.value;
  });
}
