import { SYNC_PROTOCOL_VERSION, syncReply, syncRequest } from '@childminder/core/sync';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { App } from '../http/app';
import { defineProblem, ProblemError } from '../http/problem';
import type { Services } from '../services';
import { runSyncRound } from './sync-round';

const MAX_SYNC_BODY_BYTES = 4 * 1024 * 1024;

const SERVER_OUTDATED = defineProblem(409, 'server-outdated', {
  nl: 'De app is nieuwer dan de server. Je gegevens blijven op je apparaat tot de server is bijgewerkt.',
  en: 'The app is newer than the server. Your data stays on your device until the server is updated.',
});

const schema = {
  summary: "Store a device's changes and fetch those made since its checkpoint.",
  body: syncRequest,
  response: { 200: syncReply },
};

/** Before validation, since a later protocol may have another shape. */
async function refuseLaterProtocol({ body }: FastifyRequest): Promise<void> {
  const protocol = syncRequest.shape.protocol.safeParse(Object(body).protocol).data ?? 0;
  if (protocol > SYNC_PROTOCOL_VERSION) throw new ProblemError(SERVER_OUTDATED, { field: 'protocol' });
}

export function syncRoutes(app: App, { db }: Services): void {
  app.post(
    '/sync',
    {
      config: { access: 'childminder' },
      schema,
      bodyLimit: MAX_SYNC_BODY_BYTES,
      preValidation: refuseLaterProtocol,
    },
    async ({ session, body }, reply) => sendJsonText(reply, await runSyncRound(db, session.userId, body)),
  );
}

function sendJsonText(reply: FastifyReply, json: string): FastifyReply {
  return reply.type('application/json; charset=utf-8').send(json);
}
