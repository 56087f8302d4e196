import type { StorageProblem } from '@childminder/core/records';
import { type Result, refuse } from '@childminder/core/result';

// The words of SQLite, of the browser (which Dexie repeats), and of a file write on Android and on iOS.
const FULL = /database or disk is full|QuotaExceeded|ENOSPC|No space left|enough space/i;

export function storageProblemOf(error: unknown): StorageProblem {
  return FULL.test(String(error)) ? 'storage-full' : 'storage-failed';
}

export function refuseForStorage(error: unknown): Result<never, StorageProblem> {
  return refuse(storageProblemOf(error));
}
