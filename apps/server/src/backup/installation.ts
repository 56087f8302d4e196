import type { Database } from '../database/database';
import { connectDatabase } from '../database/open-database';
import { openFileStore } from '../files';
import type { FileStore } from '../files/file-store';
import type { Settings } from '../settings/settings';

/** Where data lives. A backup is a folder with the layout of a data folder, so `{ dataDir }` names one too. */
export type Place = Pick<Settings, 'dataDir' | 'databaseUrl' | 's3'>;

export interface Installation {
  readonly db: Database;
  readonly files: FileStore;
}

/** Opens a place as it is, without migrating it, for the length of `work`. */
export async function withInstallation<Value>(
  place: Place,
  work: (installation: Installation) => Promise<Value>,
): Promise<Value> {
  const files = await openFileStore(place);
  const db = await connectDatabase(place);
  try {
    return await work({ db, files });
  } finally {
    files.close();
    await db.destroy();
  }
}
