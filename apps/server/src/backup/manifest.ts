import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import * as z from 'zod';

const FILE_NAME = 'backup.json';

const manifest = z.object({ createdAt: z.string(), users: z.int(), files: z.int(), fileBytes: z.int() });
export type Manifest = z.infer<typeof manifest>;

/** Written last: a folder without it holds a backup that never finished. */
export function writeManifest(folder: string, content: Manifest): Promise<void> {
  return writeFile(join(folder, FILE_NAME), `${JSON.stringify(content, null, 2)}\n`, { flush: true });
}

export async function readManifest(folder: string): Promise<Manifest> {
  try {
    return manifest.parse(JSON.parse(await readFile(join(folder, FILE_NAME), 'utf8')));
  } catch (cause) {
    throw new Error(`${folder} is not a finished backup: it has no readable ${FILE_NAME}`, { cause });
  }
}
