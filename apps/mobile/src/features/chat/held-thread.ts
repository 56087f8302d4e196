import { catchUp, EMPTY_THREAD, lostQuestions, type NewMessage, readUpTo } from '@childminder/core/chat';
import { deviceValue } from '@/data/device-values';
import type { JobContext, JobType } from '@/data/queue/job';

/** The server's thread as last fetched, so that she can read it offline. */
export const heldThread = deviceValue('chat-thread', EMPTY_THREAD);

/** The id of the last message that this device showed her. */
export const lastShownId = deviceValue('chat-last-shown', '');

/** Fetches what is new, queues again what the server lost, and tells the server what she has read. Throws when that fails. */
export async function refreshThread(
  context: Pick<JobContext, 'api' | 'store'>,
  sendJob: JobType<NewMessage>,
): Promise<void> {
  const { api, store } = context;
  const held = store.device.get(heldThread);
  const fetched = await catchUp(held, async (after) => {
    const { data } = await api.GET('/chat/messages', { params: { query: { after } } });
    if (!data) throw new Error('The thread could not be fetched.');
    return data;
  });
  // Another refresh ended first, and there is no telling whose answer is the newer one.
  if (store.device.get(heldThread) !== held) return refreshThread(context, sendJob);
  for (const lost of lostQuestions(held, fetched)) {
    const queued = await store.queue.add(sendJob, lost.id, lost);
    if (!queued.ok) throw new Error('A lost message could not be queued.');
  }
  if (fetched !== held) await store.device.update(heldThread, () => fetched);

  const { readSequence } = readUpTo(fetched, store.device.get(lastShownId));
  if (readSequence > fetched.readSequence) await api.POST('/chat/read', { body: { sequence: readSequence } });
}
