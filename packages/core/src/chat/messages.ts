import * as z from 'zod';
import { stored } from '../fields';

export const MAX_MESSAGE_LENGTH = stored.MAX_NOTE_LENGTH;

/** PostgreSQL cannot store a NUL, and nobody means to send one. */
const body = stored.note.transform((text) => text.replaceAll('\0', '').trim());

/** The sender makes the id, so that sending twice stores one message. */
export const newMessage = z
  .object({ id: z.uuid(), body, attachmentKey: z.uuid().nullish() })
  .refine((message) => message.body !== '' || Boolean(message.attachmentKey), {
    path: ['body'],
    error: 'required',
  });
export type NewMessage = z.infer<typeof newMessage>;

export const agentReply = z.object({ id: z.uuid(), body: body.pipe(z.string().min(1, 'required')) });

export const chatMessage = z.object({
  id: z.string(),
  threadId: z.string(),
  /** The place in its thread, from 1 and without gaps. */
  sequence: z.int(),
  sender: z.enum(['user', 'agent']),
  body: z.string(),
  /** The id of an upload. */
  attachmentKey: z.string().nullable(),
  sentAt: stored.instant,
});
export type ChatMessage = z.infer<typeof chatMessage>;
