import type { Result } from '../result';
import type { AnyRecord } from './record-kinds';

/** One action of hers, written and undone as a whole. */
export interface Change {
  readonly save?: readonly AnyRecord[];
  /** Ids. */
  readonly remove?: readonly string[];
}

export type WriteProblem = 'year-closed' | 'record-invalid' | 'storage-full' | 'storage-failed';

export type WriteResult = Result<{ readonly undo: () => Promise<WriteResult> }, WriteProblem>;
