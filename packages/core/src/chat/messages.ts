import * as z from 'zod';
import { stored } from '../fields';

/** PostgreSQL cannot store a NUL, and nobody means to send one. */
const body = stored.note.overwrite((text) => text.replaceAll('\0', '').trim());

/** The sender makes the id, so that sending twice stores one message. */
export const newMessage = z
  .object({ id: stored.uuid, body, attachmentKey: stored.uuid.nullish() })
  .refine((message) => message.body !== '' || Boolean(message.attachmentKey), {
    path: ['body'],
    error: 'required',
  });
export type NewMessage = z.infer<typeof newMessage>;

export const agentReply = z.object({ id: stored.uuid, body: body.min(1, 'required') });

export const chatMessage = z.object({
  id: z.string(),
  threadId: z.string(),
  sequence: z.int().describe('Its place in the thread, from 1 and without gaps.'),
  sender: z.enum(['user', 'agent']),
  body: z.string(),
  attachmentKey: z.string().nullable().describe('The id of an uploaded image.'),
  sentAt: stored.instant,
});
export type ChatMessage = z.infer<typeof chatMessage>;

export const threadPage = z.object({
  messages: z.array(chatMessage).describe('Oldest first.'),
  hasMore: z.boolean(),
  readSequence: z.int().describe('The last message that she has seen, on any device.'),
  awaitsReply: z.boolean(),
});
export type ThreadPage = z.infer<typeof threadPage>;
