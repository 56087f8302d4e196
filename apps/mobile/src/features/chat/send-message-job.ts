import type { NewMessage } from '@childminder/core/chat';
import { answerTo } from '@/data/connection';
import { defineJob, type JobContext, type JobOutcome, type JobType } from '@/data/queue/job';
import { refreshThread } from './held-thread';

/** Sending these again would change nothing, and would hold up the messages behind them. */
const FINAL_REFUSALS = ['invalid-request', 'attachment-invalid'];

export function makeSendMessageJob(
  sendUpload: (id: string, context: JobContext) => Promise<JobOutcome>,
): JobType<NewMessage> {
  const job: JobType<NewMessage> = defineJob<NewMessage>({
    type: 'chat-message',
    inOrder: true,
    async run(message, context) {
      const uploaded = message.attachmentKey ? await sendUpload(message.attachmentKey, context) : 'done';
      if (uploaded !== 'done') return uploaded;

      const sent = await answerTo(context.api.POST('/chat/messages', { body: message }));
      if (!sent.ok)
        return FINAL_REFUSALS.includes(sent.problem.code) ? { refused: sent.problem.code } : 'retry';
      // The message leaves the queue only once the thread holds it, so that it never drops out of sight.
      await refreshThread(context, job);
      return 'done';
    },
  });
  return job;
}
