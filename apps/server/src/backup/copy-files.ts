import type { Database } from '../database/database';
import { type FileStore, USERS_PREFIX } from '../files/file-store';

export interface FileTotals {
  readonly files: number;
  readonly fileBytes: number;
}

export async function listUserIds(db: Database): Promise<Set<string>> {
  return new Set((await db.selectFrom('users').select('id').execute()).map(({ id }) => id));
}

function ownerOf(key: string): string {
  return key.slice(USERS_PREFIX.length, key.indexOf('/', USERS_PREFIX.length));
}

/** Copies the files of these users. One that is deleted meanwhile is passed over. */
export async function copyFiles(from: FileStore, to: FileStore, userIds: Set<string>): Promise<FileTotals> {
  const totals = { files: 0, fileBytes: 0 };
  for await (const { key } of from.list(USERS_PREFIX)) {
    const file = userIds.has(ownerOf(key)) && (await from.get(key));
    if (!file) continue;
    await to.put(key, file.content);
    totals.files += 1;
    totals.fileBytes += file.sizeBytes;
  }
  return totals;
}

export async function countFiles(store: FileStore): Promise<FileTotals> {
  const totals = { files: 0, fileBytes: 0 };
  for await (const { sizeBytes } of store.list(USERS_PREFIX)) {
    totals.files += 1;
    totals.fileBytes += sizeBytes;
  }
  return totals;
}

export async function removeFilesOfOthers(store: FileStore, userIds: Set<string>): Promise<void> {
  for await (const { key } of store.list(USERS_PREFIX)) {
    if (!userIds.has(ownerOf(key))) await store.remove(key);
  }
}
