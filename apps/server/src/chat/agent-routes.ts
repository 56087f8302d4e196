import { agentReply, chatMessage, threadPage } from '@childminder/core/chat';
import { stored } from '@childminder/core/fields';
import * as z from 'zod';
import type { App } from '../http/app';
import { ProblemError } from '../http/problem';
import type { Services } from '../services';
import { sendUpload } from '../uploads/find-upload';
import { INBOX_PAGE_SIZE, type InboxThread, inboxThread, listThreads, settleThread } from './inbox';
import { appendMessage, findMessage, readThread } from './messages';
import { IMAGE_NOT_FOUND, THREAD_NOT_FOUND } from './problems';
import { afterQuery, countInQuery, sequenceBody } from './schemas';

const THREAD = '/support/threads/:threadId';
const config = { access: 'agent' } as const;
const params = z.object({ threadId: stored.uuid });

const inboxSchema = {
  summary: 'The inbox: unanswered threads first, the longest wait on top.',
  querystring: z.object({
    search: z
      .string()
      .trim()
      .toLowerCase()
      .max(254)
      .regex(/^\P{Cc}*$/u)
      .optional()
      .describe('Part of an address.'),
    offset: countInQuery,
  }),
  response: { 200: z.object({ threads: z.array(inboxThread), hasMore: z.boolean() }) },
};

const threadSchema = {
  summary: 'The messages of a thread.',
  params,
  querystring: afterQuery,
  response: { 200: threadPage.extend({ email: z.string() }) },
};

const replySchema = {
  summary: 'Reply. Safe to repeat.',
  params,
  body: agentReply,
  response: { 200: chatMessage },
};

const settleSchema = {
  summary: 'Count a thread as answered without replying, unless she has written since this message.',
  params,
  body: sequenceBody,
  response: { 200: inboxThread },
};

const imageSchema = {
  summary: 'The image that she sent with a message.',
  params: params.extend({ messageId: stored.uuid }),
};

export function agentRoutes(app: App, services: Services): void {
  const { db, nowMs } = services;

  async function requireThread(threadId: string): Promise<InboxThread> {
    const [thread] = await listThreads(db, { threadId });
    if (!thread) throw new ProblemError(THREAD_NOT_FOUND);
    return thread;
  }

  app.get('/support/threads', { config, schema: inboxSchema }, async ({ query }) => {
    const threads = await listThreads(db, query);
    return { threads: threads.slice(0, INBOX_PAGE_SIZE), hasMore: threads.length > INBOX_PAGE_SIZE };
  });

  app.get(`${THREAD}/messages`, { config, schema: threadSchema }, async ({ params, query }) => {
    const { id, email } = await requireThread(params.threadId);
    return { ...(await readThread(db, id, query.after)), email };
  });

  app.post(`${THREAD}/messages`, { config, schema: replySchema }, async ({ params, body }) => {
    const { id: threadId } = await requireThread(params.threadId);
    return appendMessage(db, { ...body, threadId, sender: 'agent' }, nowMs());
  });

  app.post(`${THREAD}/settle`, { config, schema: settleSchema }, async ({ params, body }) => {
    await settleThread(db, params.threadId, body.sequence);
    return requireThread(params.threadId);
  });

  // An agent names a message and never a file, so only what she chose to send is within reach.
  app.get(
    `${THREAD}/messages/:messageId/image`,
    { config, schema: imageSchema },
    async ({ params }, reply) => {
      const message = await findMessage(db, params.threadId, params.messageId);
      if (!message?.attachmentKey) throw new ProblemError(IMAGE_NOT_FOUND);
      return sendUpload(reply, services, { userId: params.threadId, id: message.attachmentKey });
    },
  );
}
