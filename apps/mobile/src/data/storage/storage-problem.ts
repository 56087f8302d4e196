import type { StorageProblem } from '@childminder/core/records';
import { type Result, refuse } from '@childminder/core/result';

// SQLite's words for SQLITE_FULL, and the browser's error, which Dexie names in its own message.
const FULL = /database or disk is full|QuotaExceeded/i;

export function storageProblemOf(error: unknown): StorageProblem {
  return FULL.test(String(error)) ? 'storage-full' : 'storage-failed';
}

export function refuseForStorage(error: unknown): Result<never, StorageProblem> {
  return refuse(storageProblemOf(error));
}
