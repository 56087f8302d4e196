import { readFile, stat } from 'node:fs/promises';
import { resolve } from 'node:path';
import type { Settings } from '../settings/settings';

/** `npm run` moves to the package's folder, and notes in INIT_CWD where the command was typed. */
export function typedPath(path: string): string {
  const isNpmScript = process.env.npm_lifecycle_event === 'cli';
  return resolve((isNpmScript && process.env.INIT_CWD) || '.', path);
}

/** Reads a FILE argument. Throws a line fit for the terminal if it is missing, a folder or too large. */
export async function readInputFile(path: string, maxBytes: number): Promise<Buffer> {
  const stats = await stat(typedPath(path)).catch((error: NodeJS.ErrnoException) => {
    throw error.code === 'ENOENT' ? new Error(`${path} does not exist`) : error;
  });
  if (!stats.isFile()) throw new Error(`${path} is not a file`);
  if (stats.size > maxBytes) throw new Error(`${path} is larger than the limit of ${maxBytes} bytes`);
  return readFile(typedPath(path));
}

/** Said by a command that may make a new database, so that a forgotten setting shows. */
export function placeName({ databaseUrl, dataDir }: Pick<Settings, 'databaseUrl' | 'dataDir'>): string {
  return databaseUrl ? 'PostgreSQL' : dataDir;
}

export function printJson(value: unknown): void {
  console.log(JSON.stringify(value, null, 2));
}

/** What to do about the failures that come from the system, whose own words name no setting. */
const ADVICE: Record<string, string> = {
  EADDRINUSE: 'stop what is using that port, or set another PORT',
  EADDRNOTAVAIL: 'HOST must be an address of this machine',
  EEXIST: 'a folder is needed where that file is',
  ENOTDIR: 'a folder is needed where that file is',
  SQLITE_CANTOPEN: 'this user must be able to write in DATA_DIR',
  SQLITE_CORRUPT: 'move database.sqlite* out of DATA_DIR, and restore a backup',
  SQLITE_NOTADB: 'move database.sqlite* out of DATA_DIR, and restore a backup',
};

export function describeFailure(error: unknown): string {
  // A refused connection to a name with several addresses has its message only in its parts.
  const first: unknown = error instanceof AggregateError ? error.errors[0] : error;
  const message = (first instanceof Error ? first.message : String(first)).replace(/\s*\n\s*/g, ' ');
  const advice = ADVICE[Object(first).code];
  return advice ? `${message}; ${advice}` : message;
}
