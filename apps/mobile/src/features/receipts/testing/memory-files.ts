import type { DeviceFiles } from '@/platform/device-files.types';

/** The files of one test device. */
export function memoryFiles(): (userId: string) => DeviceFiles {
  const folders = new Map<string, Map<string, Uint8Array>>();
  return (userId) => {
    const files = folders.get(userId) ?? new Map<string, Uint8Array>();
    folders.set(userId, files);
    return {
      put: async (name, bytes) => void files.set(name, bytes),
      get: async (name) => files.get(name),
      address: async (name) => (files.has(name) ? { uri: `memory:${name}`, release: () => {} } : undefined),
      async formPart(name) {
        const bytes = files.get(name);
        return bytes && new Blob([new Uint8Array(bytes)]);
      },
      names: async () => [...files.keys()],
      remove: async (name) => void files.delete(name),
      clear: async () => files.clear(),
    };
  };
}
