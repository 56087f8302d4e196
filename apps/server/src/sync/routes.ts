import { MAX_PUSH_RECORDS, SYNC_PROTOCOL_VERSION, syncReply, syncRequest } from '@childminder/core/sync';
import compress from '@fastify/compress';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { App } from '../http/app';
import { defineProblem, ProblemError } from '../http/problem';
import { limitAtOnce } from '../rate-limits/at-once';
import type { Services } from '../services';
import { runSyncRound } from './sync-round';

export const MAX_SYNC_BODY_BYTES = 4 * 1024 * 1024;
export const MAX_SYNCS_AT_ONCE = 10;
/** Raise it when a change of the protocol or of a record would mislead the apps that are installed. */
const OLDEST_PROTOCOL_VERSION = 1;

const SERVER_OUTDATED = defineProblem(409, 'server-outdated', {
  nl: 'De app is nieuwer dan de server. Je gegevens blijven op je apparaat tot de server is bijgewerkt.',
  en: 'The app is newer than the server. Your data stays on your device until the server is updated.',
});

const APP_OUTDATED = defineProblem(409, 'app-outdated', {
  nl: 'De server is nieuwer dan deze app. Werk de app bij; je gegevens blijven zolang op je apparaat.',
  en: 'The server is newer than this app. Update the app; your data stays on your device meanwhile.',
});

const schema = {
  summary: "Store a device's changes and fetch those made since its checkpoint.",
  body: syncRequest,
  response: { 200: syncReply },
};

const PUSH_TOO_LONG = defineProblem(413, 'too-many-records', {
  nl: `Stuur hoogstens ${MAX_PUSH_RECORDS} records tegelijk.`,
  en: `Send at most ${MAX_PUSH_RECORDS} records at a time.`,
});

/** Before validation: another protocol may have another shape, and zod checks a list's items before its length. */
async function refuseEarly({ body }: FastifyRequest): Promise<void> {
  const { protocol, push }: Record<string, unknown> = Object(body);
  if (typeof protocol === 'number' && protocol > SYNC_PROTOCOL_VERSION) {
    throw new ProblemError(SERVER_OUTDATED, { field: 'protocol' });
  }
  if (typeof protocol === 'number' && protocol < OLDEST_PROTOCOL_VERSION) {
    throw new ProblemError(APP_OUTDATED, { field: 'protocol' });
  }
  if (Array.isArray(push) && push.length > MAX_PUSH_RECORDS) {
    throw new ProblemError(PUSH_TOO_LONG, { field: 'push' });
  }
}

export async function syncRoutes(app: App, services: Services): Promise<void> {
  // The fastest level already makes a first sync several times smaller.
  await app.register(compress, {
    encodings: ['gzip'],
    threshold: 4096,
    zlibOptions: { level: 1 },
    globalDecompression: false,
  });
  app.post(
    '/sync',
    {
      config: { access: 'childminder' },
      schema,
      bodyLimit: MAX_SYNC_BODY_BYTES,
      onRequest: limitAtOnce(MAX_SYNCS_AT_ONCE),
      preValidation: refuseEarly,
    },
    async ({ session, body }, reply) => sendJsonText(reply, await runSyncRound(services, session, body)),
  );
}

function sendJsonText(reply: FastifyReply, json: string): FastifyReply {
  return reply.type('application/json; charset=utf-8').send(json);
}
