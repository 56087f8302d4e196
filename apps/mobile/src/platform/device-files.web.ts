import { createStore, del, delMany, get, keys, set } from 'idb-keyval';
import type { DeviceFiles, FileAddress } from './device-files.types';

const store = createStore('childminder-files', 'files');

export function deviceFiles(userId: string): DeviceFiles {
  const prefix = `${userId}/`;
  const ownKeys = async (): Promise<string[]> =>
    (await keys<string>(store)).filter((key) => key.startsWith(prefix));
  // Bytes, not Blobs: Safari refuses to store a Blob in a private window.
  const read = (name: string): Promise<Uint8Array<ArrayBuffer> | undefined> => get(prefix + name, store);

  async function blobOf(name: string, type?: string): Promise<Blob | undefined> {
    const bytes = await read(name);
    return bytes && new Blob([bytes], { type });
  }

  return {
    // A view would be stored with the whole buffer behind it.
    put: (name, bytes) => set(prefix + name, bytes.slice(), store),
    get: read,
    async address(name, mimeType): Promise<FileAddress | undefined> {
      const blob = await blobOf(name, mimeType);
      if (!blob) return undefined;
      const uri = URL.createObjectURL(blob);
      return { uri, release: () => URL.revokeObjectURL(uri) };
    },
    formPart: (name) => blobOf(name),
    names: async () => (await ownKeys()).map((key) => key.slice(prefix.length)),
    remove: (name) => del(prefix + name, store),
    clear: async () => delMany(await ownKeys(), store),
  };
}
