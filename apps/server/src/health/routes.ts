import * as z from 'zod';
import type { App } from '../http/app';
import type { Services } from '../services';

const schema = {
  summary: 'Answers 200 while the server can read its database.',
  response: { 200: z.object({ status: z.literal('ok') }) },
};

export function healthRoutes(app: App, { db }: Services): void {
  app.get('/health', { config: { access: 'public' }, schema }, async () => {
    await db.selectFrom('users').select('id').limit(1).execute();
    return { status: 'ok' } as const;
  });
}
