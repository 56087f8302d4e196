import { DAY_MS } from '@childminder/core/dates';
import { uploadKey } from '../files';
import type { Services } from '../services';
import { INCOMING_PREFIX } from './store-upload';

/** Long enough for an undo, or for an edit on another device that brings the receipt back. */
export const DELETED_FILE_KEPT_MS = 30 * DAY_MS;

/** Removes the files of deleted receipts, and what a crash left waiting. A chat image has no record, and stays. */
export async function sweepUploads({ db, files, nowMs }: Services): Promise<void> {
  const tombstone = db.selectFrom('records').select(['user_id', 'id']).where('deleted', '=', 1);
  await db
    .updateTable('uploads')
    .set({ unwanted_since_ms: null })
    .where('unwanted_since_ms', 'is not', null)
    .where((eb) => eb(eb.refTuple('user_id', 'id'), 'not in', tombstone.$asTuple('user_id', 'id')))
    .execute();
  await db
    .updateTable('uploads')
    .set({ unwanted_since_ms: nowMs() })
    .where('unwanted_since_ms', 'is', null)
    .where((eb) => eb(eb.refTuple('user_id', 'id'), 'in', tombstone.$asTuple('user_id', 'id')))
    .execute();

  const expired = await db
    .selectFrom('uploads')
    .select(['user_id', 'id'])
    .where('unwanted_since_ms', '<', nowMs() - DELETED_FILE_KEPT_MS)
    .execute();
  for (const { user_id, id } of expired) {
    await files.remove(uploadKey(user_id, id));
    await db.deleteFrom('uploads').where('user_id', '=', user_id).where('id', '=', id).execute();
  }

  for await (const { key, modifiedAtMs } of files.list(INCOMING_PREFIX)) {
    if (nowMs() - modifiedAtMs > DAY_MS) await files.remove(key);
  }
}
