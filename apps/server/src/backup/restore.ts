import { chmod, copyFile, mkdir, mkdtemp, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { sql } from 'kysely';
import type { Database } from '../database/database';
import { migrate, storedVersion } from '../database/migrations';
import { requireDatabase, sqlitePath } from '../database/open-database';
import { openFileStore } from '../files';
import { copyFiles, countFiles, listUserIds, removeFilesOfOthers } from './copy-files';
import { type Installation, type Place, withInstallation } from './installation';
import { type Manifest, readManifest } from './manifest';
import { replaceDatabase } from './replace-database';

interface Consent {
  /** Whether a target that has accounts may be overwritten. */
  readonly overwrite: boolean;
}

/** Checks the whole backup before it changes anything, and leaves the backup as it is. */
export async function restore(folder: string, target: Place, consent: Consent): Promise<Manifest> {
  const manifest = await readManifest(folder);
  const files = await openFileStore({ dataDir: folder });
  const found = await countFiles(files);
  if (found.files < manifest.files || found.fileBytes < manifest.fileBytes) {
    throw new Error(`${folder} is damaged: it lacks some of its ${manifest.files} files, or part of one`);
  }

  // An older backup is brought up to date in a copy. It is as large and as private as the data, so it goes there.
  await mkdir(target.dataDir, { recursive: true, mode: 0o700 });
  const scratchDir = await mkdtemp(join(target.dataDir, 'restoring-'));
  try {
    await copyFile(sqlitePath(folder), sqlitePath(scratchDir));
    // The copy of a read-only backup is read-only too, and could not be brought up to date.
    await chmod(sqlitePath(scratchDir), 0o600);
    await withInstallation({ dataDir: scratchDir }, async ({ db }) => {
      if (!(await isIntact(db))) throw new Error(`${folder} is damaged: its database cannot be read`);
      await load({ db, files }, target, consent);
    });
  } finally {
    await rm(scratchDir, { recursive: true, force: true });
  }
  return manifest;
}

/** Copies the SQLite database and files in the data folder to PostgreSQL and S3. Returns the number of users. */
export async function moveToPostgres(target: Place, consent: Consent): Promise<number> {
  const { dataDir } = target;
  if (!target.databaseUrl || !target.s3)
    throw new Error('Set DATABASE_URL and S3_* to where the data must go');
  requireDatabase({ dataDir });
  return withInstallation({ dataDir }, (source) => load(source, target, consent));
}

async function isIntact(sqlite: Database): Promise<boolean> {
  const check = await sql<{ quick_check: string }>`pragma quick_check`.execute(sqlite).catch(() => undefined);
  return check?.rows[0]?.quick_check === 'ok' && (await storedVersion(sqlite)) !== undefined;
}

async function load(source: Installation, target: Place, { overwrite }: Consent): Promise<number> {
  await migrate(source.db);
  return withInstallation(target, async ({ db, files }) => {
    await migrate(db);
    const present = await listUserIds(db);
    if (present.size > 0 && !overwrite) {
      throw new Error(`There is data here already (accounts: ${present.size}). Add --force to replace it`);
    }
    // Files first: if this stops halfway, the database still refers only to files that exist.
    await copyFiles(source.files, files, await listUserIds(source.db));
    await replaceDatabase(source.db, db);
    const userIds = await listUserIds(db);
    if (overwrite) await removeFilesOfOthers(files, userIds);
    return userIds.size;
  });
}
