import type { Result } from '@childminder/core/result';

export interface PickedFile {
  readonly name: string;
  readonly bytes: Uint8Array;
}

export interface PickOptions {
  /** Narrows what the picker offers; any file if absent. Judge the file by its content all the same. */
  readonly mimeTypes?: readonly string[];
  /** A larger file is refused without being read. */
  readonly maxBytes: number;
}

export type PickResult = Result<PickedFile, 'cancelled' | 'file-too-large' | 'file-unreadable'>;
