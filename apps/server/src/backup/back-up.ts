import { existsSync } from 'node:fs';
import { readdir } from 'node:fs/promises';
import { migrate, storedVersion } from '../database/migrations';
import { requireDatabase } from '../database/open-database';
import { copyFiles, listUserIds } from './copy-files';
import { copyTables, inSnapshot, listTables } from './copy-tables';
import { type Place, withInstallation } from './installation';
import { type Manifest, writeManifest } from './manifest';

/**
 * Safe while the server runs, and changes nothing in the source. The database goes first: a file is stored
 * before anything refers to it, so every file that the snapshot needs is there to be copied after it.
 */
export async function backUp(source: Place, folder: string, now: Date): Promise<Manifest> {
  requireDatabase(source);
  if (existsSync(folder) && (await readdir(folder)).length > 0) {
    throw new Error(`${folder} is not empty; name a new folder`);
  }

  const manifest = await withInstallation(source, async (live) => {
    const version = await storedVersion(live.db);
    if (!version) throw new Error('The database is empty; is DATABASE_URL right?');

    return withInstallation({ dataDir: folder }, async (copy) => {
      await migrate(copy.db, version);
      const tables = await listTables(copy.db);
      await inSnapshot(live.db, (snapshot) =>
        copy.db.transaction().execute((target) => copyTables(tables, snapshot, target)),
      );
      const userIds = await listUserIds(copy.db);
      const totals = await copyFiles(live.files, copy.files, userIds);
      return { createdAt: now.toISOString(), users: userIds.size, ...totals };
    });
  });
  await writeManifest(folder, manifest);
  return manifest;
}
