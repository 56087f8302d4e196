import { buffer } from 'node:stream/consumers';
import { dayAt } from '@childminder/core/dates';
import { stored } from '@childminder/core/fields';
import { proposal } from '@childminder/core/receipts';
import * as z from 'zod';
import type { App } from '../http/app';
import { defineProblem, ProblemError } from '../http/problem';
import type { Services } from '../services';
import { openUpload } from '../uploads/find-upload';
import { fileRefusal } from '../uploads/problems';
import { openSandbox, SANDBOX_LIMITS } from './sandbox';

/** So that one account cannot keep everybody else waiting. */
const MAX_READINGS_AT_ONCE = 3;

const TOO_MANY = defineProblem(429, 'too-many-readings', {
  nl: `Er worden al ${MAX_READINGS_AT_ONCE} bonnen van je gelezen. Probeer het zo opnieuw.`,
  en: `${MAX_READINGS_AT_ONCE} of your receipts are being read already. Try again in a moment.`,
});

const schema = {
  summary: 'Propose the date, total and shop of an uploaded receipt. Stores nothing.',
  params: z.object({ receiptId: stored.uuid }),
  response: { 200: proposal },
};

export function receiptReadingRoutes(app: App, services: Services): void {
  // Reading takes all the processor time that it gets, so everybody's other requests go first.
  const reader = openSandbox({ ...SANDBOX_LIMITS, extraNiceness: 10 });
  const running = new Set<{ readonly userId: string }>();
  app.addHook('onClose', reader.close);

  app.get('/uploads/:receiptId/reading', { config: { access: 'childminder' }, schema }, async (request) => {
    const ref = { userId: request.session.userId, id: request.params.receiptId };
    if ([...running].filter(({ userId }) => userId === ref.userId).length >= MAX_READINGS_AT_ONCE) {
      throw new ProblemError(TOO_MANY, { retryAfterMs: 5000 });
    }

    running.add(ref);
    const read = await reader
      .inTurn(async (run) => {
        const { content } = await openUpload(services, ref);
        return run('read', { bytes: await buffer(content), today: dayAt(services.nowMs()) });
      })
      .finally(() => running.delete(ref));
    if (!read.ok) throw fileRefusal(read.problem);
    return read.value;
  });
}
