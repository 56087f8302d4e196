import { readFile, stat } from 'node:fs/promises';
import { resolve } from 'node:path';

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

export function printJson(value: unknown): void {
  console.log(JSON.stringify(value, null, 2));
}

export function describeFailure(error: unknown): string {
  // A refused connection to a name with several addresses has its message only in its parts.
  const first: unknown = error instanceof AggregateError ? error.errors[0] : error;
  return (first instanceof Error ? first.message : String(first)).replace(/\s*\n\s*/g, ' ');
}
