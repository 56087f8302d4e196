import { randomUUID } from 'node:crypto';
import type { ApiClient } from '@childminder/api';

interface Caller {
  readonly api: ApiClient;
}

type Answer<Data> = Promise<{ data?: Data; error?: { status: number; code: string; field?: string } }>;

export function ask(
  { api }: Caller,
  body: string,
  fields: { id?: string; attachmentKey?: string } = {},
): Answer<{ id: string; sequence: number }> {
  return api.POST('/chat/messages', { body: { id: randomUUID(), body, ...fields } });
}

export function reply({ api }: Caller, threadId: string, body: string): Answer<{ id: string }> {
  return api.POST('/support/threads/{threadId}/messages', {
    params: { path: { threadId } },
    body: { id: randomUUID(), body },
  });
}

export async function bodiesOf({ api }: Caller): Promise<string[] | undefined> {
  return (await api.GET('/chat/messages')).data?.messages.map(({ body }) => body);
}
