import { stored } from '@childminder/core/fields';
import * as z from 'zod';
import type { App } from '../http/app';
import { ProblemError } from '../http/problem';
import type { Services } from '../services';
import { DEVICE_NOT_FOUND } from './problems';
import { listDevices, revokeSession } from './sessions';

const signedOut = z.object({ signedOut: z.literal(true) });

const logoutSchema = { summary: 'End this session.', response: { 200: signedOut } };

const devicesSchema = {
  summary: 'The devices on which she is signed in, last seen first.',
  response: {
    200: z.object({
      devices: z.array(
        z.object({
          id: z.string(),
          name: z.string().describe('Such as "Chrome · Windows"; empty if unknown.'),
          signedInAt: z.iso.datetime(),
          lastSeenAt: z.iso.datetime().describe('Up to an hour behind.'),
          isCurrent: z.boolean(),
        }),
      ),
    }),
  },
};

const revokeSchema = {
  summary: 'Sign one of her devices out.',
  params: z.object({ deviceId: stored.uuid }),
  response: { 200: signedOut },
};

export function sessionRoutes(app: App, { db, nowMs }: Services): void {
  app.post('/auth/logout', { config: { access: 'signed-in' }, schema: logoutSchema }, async ({ session }) => {
    await revokeSession(db, session, nowMs());
    return { signedOut: true } as const;
  });

  app.get('/auth/devices', { config: { access: 'childminder' }, schema: devicesSchema }, async (request) => ({
    devices: await listDevices(db, request.session, nowMs()),
  }));

  app.delete(
    '/auth/devices/:deviceId',
    { config: { access: 'childminder' }, schema: revokeSchema },
    async ({ session, params }) => {
      const isHers = await revokeSession(db, { id: params.deviceId, userId: session.userId }, nowMs());
      if (!isHers) throw new ProblemError(DEVICE_NOT_FOUND);
      return { signedOut: true } as const;
    },
  );
}
