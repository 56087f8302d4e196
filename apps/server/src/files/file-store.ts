import type { Readable } from 'node:stream';

export interface StoredFile {
  readonly content: Readable;
  readonly sizeBytes: number;
}

export interface ListedFile {
  readonly key: string;
  readonly sizeBytes: number;
  readonly modifiedAtMs: number;
}

/** Keys are paths such as `users/{userId}/receipts/{receiptId}`. A prefix is a folder, and ends in `/`. */
export interface FileStore {
  /** All or nothing, and durable once it resolves. Replaces what the key held. */
  put(key: string, content: Readable): Promise<void>;
  get(key: string): Promise<StoredFile | undefined>;
  /** `toKey` holds the whole file or what it held before, never a part. */
  move(fromKey: string, toKey: string): Promise<void>;
  /** Everything below the prefix, in no particular order. */
  list(prefix: string): AsyncIterable<ListedFile>;
  /** What is absent already counts as removed. */
  remove(key: string): Promise<void>;
  removeAll(prefix: string): Promise<void>;
  close(): void;
}

/** Holds every account's files, and nothing that is still on its way in. */
export const USERS_PREFIX = 'users/';

export const userPrefix = (userId: string): string => `${USERS_PREFIX}${userId}/`;
export const uploadsPrefix = (userId: string): string => `${userPrefix(userId)}receipts/`;
export const uploadKey = (userId: string, uploadId: string): string => uploadsPrefix(userId) + uploadId;

// No segment starts with a dot, so a key can neither leave the store nor name its hidden folders.
const SEGMENT = String.raw`[\w-][\w.-]*`;
const KEY = new RegExp(`^${SEGMENT}(/${SEGMENT})*$`);
const PREFIX = new RegExp(`^(${SEGMENT}/)+$`);

export function checkedKey(key: string): string {
  if (!KEY.test(key)) throw new Error(`Not a file key: ${JSON.stringify(key)}`);
  return key;
}

export function checkedPrefix(prefix: string): string {
  if (!PREFIX.test(prefix)) throw new Error(`Not a file prefix: ${JSON.stringify(prefix)}`);
  return prefix;
}
