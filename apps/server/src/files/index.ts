import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { openDiskFileStore } from './disk-file-store';
import type { FileStore } from './file-store';
import type { S3Settings } from './s3-file-store';

export * from './file-store';

export async function openFileStore(settings: {
  readonly dataDir: string;
  readonly s3?: S3Settings | undefined;
}): Promise<FileStore> {
  if (!settings.s3) return openDiskFileStore(join(settings.dataDir, 'files'));
  const { openS3FileStore } = await import('./s3-file-store');
  return openS3FileStore(settings.s3);
}

export async function readWhole(files: FileStore, key: string): Promise<Buffer> {
  const file = await files.get(key);
  if (!file) throw new Error(`${key} is gone from the file store`);
  return buffer(file.content);
}
