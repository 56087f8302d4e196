import { chatMessage, newMessage, threadPage } from '@childminder/core/chat';
import { HOUR_MS } from '@childminder/core/dates';
import * as z from 'zod';
import type { App } from '../http/app';
import { ProblemError } from '../http/problem';
import { spend } from '../rate-limits/counters';
import type { Services } from '../services';
import { findUploadRow } from '../uploads/find-upload';
import { agentRoutes } from './agent-routes';
import { appendMessage, markRead, readThread } from './messages';
import { ATTACHMENT_INVALID, MAX_MESSAGES_PER_HOUR, TOO_MANY_MESSAGES } from './problems';
import { afterQuery, sequenceBody } from './schemas';

const config = { access: 'childminder' } as const;

const listSchema = { summary: 'Her chat thread.', querystring: afterQuery, response: { 200: threadPage } };

const sendSchema = {
  summary: 'Send a message, with at most one uploaded image. Sending an id again returns the stored message.',
  body: newMessage,
  response: { 200: chatMessage },
};

const readSchema = {
  summary: 'Note that she has seen the messages up to this one.',
  body: sequenceBody,
  response: { 200: z.object({ read: z.literal(true) }) },
};

export function chatRoutes(app: App, services: Services): void {
  const { db, settings, nowMs } = services;

  app.get('/chat/messages', { config, schema: listSchema }, ({ session, query }) =>
    readThread(db, session.userId, query.after),
  );

  app.post('/chat/messages', { config, schema: sendSchema }, async ({ session: { userId }, body }) => {
    const max = MAX_MESSAGES_PER_HOUR * settings.rateLimitFactor;
    const spent = await spend(db, [{ key: `chat:${userId}`, max, windowMs: HOUR_MS }], nowMs());
    if (!spent.ok) throw new ProblemError(TOO_MANY_MESSAGES, spent.problem);

    if (body.attachmentKey) {
      const upload = await findUploadRow(services, { userId, id: body.attachmentKey });
      if (!upload?.mimeType.startsWith('image/'))
        throw new ProblemError(ATTACHMENT_INVALID, { field: 'attachmentKey' });
    }
    return appendMessage(db, { ...body, threadId: userId, sender: 'user' }, nowMs());
  });

  app.post('/chat/read', { config, schema: readSchema }, async ({ session, body }) => {
    await markRead(db, session.userId, body.sequence);
    return { read: true } as const;
  });

  agentRoutes(app, services);
}
