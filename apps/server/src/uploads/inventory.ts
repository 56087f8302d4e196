import * as z from 'zod';
import { uploadKey, uploadsPrefix } from '../files';
import type { Services } from '../services';

export const inventory = z.object({
  storedIds: z.array(z.string()).describe('A device sends again what it has and this lacks.'),
  deletedIds: z.array(z.string()).describe('Deleted receipts, whose files a device may drop.'),
});

/** Asks the file store too, which may have been restored apart from the database. */
export async function takeInventory(
  { db, files }: Services,
  userId: string,
): Promise<z.infer<typeof inventory>> {
  const rows = await db.selectFrom('uploads').select('id').where('user_id', '=', userId).execute();
  const keys = new Set<string>();
  for await (const { key } of files.list(uploadsPrefix(userId))) keys.add(key);
  const deleted = await db
    .selectFrom('records')
    .select('id')
    .where('user_id', '=', userId)
    .where('deleted', '=', 1)
    .where('body', 'like', '%"kind":"receipt"%')
    .execute();
  return {
    storedIds: rows.map(({ id }) => id).filter((id) => keys.has(uploadKey(userId, id))),
    deletedIds: deleted.map(({ id }) => id),
  };
}
