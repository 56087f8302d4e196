import type { PixelSize } from '@childminder/core/receipts';
import type { Result } from '@childminder/core/result';

interface Photo extends PixelSize {
  readonly bytes: Uint8Array;
}

export interface PhotoOptions {
  /** Width times height. A smaller photo keeps its size. */
  readonly maxPixels: number;
  /** From 0 to 1. */
  readonly quality: number;
}

export type PhotoResult = Result<Photo, 'file-damaged'>;

/**
 * Draws an image afresh as an upright JPEG, which leaves its location and other metadata behind. It takes `bytes`
 * over, so do not read them afterwards.
 */
export type PreparePhoto = (bytes: Uint8Array, options: PhotoOptions) => Promise<PhotoResult>;
