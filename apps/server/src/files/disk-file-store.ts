import { randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { mkdir, open, readdir, rename, rm, stat } from 'node:fs/promises';
import { dirname, join, resolve } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { HOUR_MS } from '@childminder/core/dates';
import { checkedKey, checkedPrefix, type FileStore, type ListedFile, type StoredFile } from './file-store';

const PARTIAL_FOLDER = '.partial/';
const ABANDONED_AFTER_MS = HOUR_MS;

function unlessAbsent(error: NodeJS.ErrnoException): undefined {
  if (error.code !== 'ENOENT') throw error;
}

/** A new name survives a power cut only once its folder is flushed. */
async function flushFolder(folder: string): Promise<void> {
  if (process.platform === 'win32') return;
  const handle = await open(folder, 'r');
  await handle.sync().finally(() => handle.close());
}

async function renameDurably(root: string, from: string, to: string): Promise<void> {
  await mkdir(dirname(to), { recursive: true, mode: 0o700 });
  await rename(from, to);
  for (let path = to; path !== root; path = dirname(path)) await flushFolder(dirname(path));
}

async function* walk(root: string, prefix: string): AsyncIterable<ListedFile> {
  for (const name of (await readdir(join(root, prefix)).catch(unlessAbsent)) ?? []) {
    const key = prefix + name;
    const entry = await stat(join(root, key)).catch(unlessAbsent);
    if (entry?.isDirectory()) yield* walk(root, `${key}/`);
    else if (entry) yield { key, sizeBytes: entry.size, modifiedAtMs: entry.mtimeMs };
  }
}

export async function openDiskFileStore(folder: string): Promise<FileStore> {
  const root = resolve(folder);
  const pathOf = (key: string): string => join(root, checkedKey(key));

  // Young ones may belong to a server that runs beside this command.
  for await (const { key, modifiedAtMs } of walk(root, PARTIAL_FOLDER)) {
    if (Date.now() - modifiedAtMs > ABANDONED_AFTER_MS) await rm(join(root, key), { force: true });
  }

  return {
    async put(key, content): Promise<void> {
      const path = pathOf(key);
      const partial = join(root, PARTIAL_FOLDER, randomUUID());
      // Not on opening: a backup is opened the same way, and may be read-only.
      await mkdir(dirname(partial), { recursive: true, mode: 0o700 });
      const output = createWriteStream(partial, { flags: 'wx', mode: 0o600, flush: true });
      const closed = new Promise<void>((done) => output.once('close', done));
      try {
        await pipeline(content, output);
        await renameDurably(root, partial, path);
      } catch (error) {
        // A stream that fails at once may not have made its file yet.
        await closed;
        await rm(partial, { force: true });
        throw error;
      }
    },
    async get(key): Promise<StoredFile | undefined> {
      const handle = await open(pathOf(key), 'r').catch(unlessAbsent);
      return handle && { sizeBytes: (await handle.stat()).size, content: handle.createReadStream() };
    },
    move: async (fromKey, toKey) => renameDurably(root, pathOf(fromKey), pathOf(toKey)),
    list: (prefix) => walk(root, checkedPrefix(prefix)),
    remove: async (key) => rm(pathOf(key), { force: true }),
    removeAll: async (prefix) => rm(join(root, checkedPrefix(prefix)), { recursive: true, force: true }),
    close: () => undefined,
  };
}
