import * as z from 'zod';
import { deleteUser } from '../accounts/users';
import { userPrefix } from '../files';
import type { App } from '../http/app';
import type { Services } from '../services';

const schema = {
  summary: 'Delete her records, files, chat and sessions. From then on her tokens answer account-deleted.',
  response: { 200: z.object({ deleted: z.literal(true) }) },
};

export function accountDeletionRoutes(app: App, { db, files }: Services): void {
  app.post('/account/delete', { config: { access: 'childminder' }, schema }, async ({ session }) => {
    // Files go first: if that fails she still has an account to try again with, and none is left ownerless.
    await files.removeAll(userPrefix(session.userId));
    await deleteUser(db, session.userId);
    // Another device of hers may have finished an upload in between.
    await files.removeAll(userPrefix(session.userId));
    return { deleted: true } as const;
  });
}
