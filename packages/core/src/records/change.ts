import type { Result } from '../result';
import type { AnyRecord } from './record-kinds';

/** One action of hers, written and undone as a whole. */
export interface Change {
  readonly save?: readonly AnyRecord[];
  /** Ids. */
  readonly remove?: readonly string[];
  /** Saved records as they were when she began to edit. What changed in them since then is kept. */
  readonly basedOn?: readonly AnyRecord[];
}

export type StorageProblem = 'storage-full' | 'storage-failed';

export type WriteProblem = 'year-closed' | 'record-invalid' | StorageProblem;

export type WriteResult = Result<{ readonly undo: () => Promise<WriteResult> }, WriteProblem>;
