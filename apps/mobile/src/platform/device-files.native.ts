import { Directory, File, Paths } from 'expo-file-system';
import type { DeviceFiles, FileAddress } from './device-files.types';

const PARTIAL_NAME = '.partial';

export function deviceFiles(userId: string): DeviceFiles {
  const folder = (): Directory => new Directory(Paths.document, 'files', userId);
  const existing = (name: string): File | undefined => {
    const file = new File(folder(), name);
    return file.exists ? file : undefined;
  };

  return {
    async put(name, bytes): Promise<void> {
      folder().create({ intermediates: true, idempotent: true });
      // These calls are synchronous, so no other write can use the partial file meanwhile.
      const partial = new File(folder(), PARTIAL_NAME);
      partial.create({ overwrite: true });
      partial.write(bytes);
      partial.moveSync(new File(folder(), name), { overwrite: true });
    },
    get: async (name) => existing(name)?.bytes(),
    async address(name): Promise<FileAddress | undefined> {
      const file = existing(name);
      return file && { uri: file.uri, release: () => undefined };
    },
    // React Native's Blob cannot be made from bytes; Expo's fetch reads a File instead.
    formPart: async (name) => existing(name),
    async names(): Promise<string[]> {
      const entries = folder().exists ? folder().list() : [];
      return entries.map(({ name }) => name).filter((name) => name !== PARTIAL_NAME);
    },
    remove: async (name) => existing(name)?.delete(),
    async clear(): Promise<void> {
      if (folder().exists) folder().delete();
    },
  };
}
