import type { Receipt } from '../records';

export type ReceiptMimeType = Receipt['mimeType'];

/** Above a 50-megapixel phone photo. A decoded pixel takes four bytes. */
export const MAX_IMAGE_PIXELS = 64_000_000;
export const MAX_PDF_PAGES = 100;
export const MAX_ACCOUNT_FILE_BYTES = 5 * 1024 ** 3;

/** Why a file cannot be a receipt. The app and the server use the same codes. */
export type FileProblem =
  | 'file-too-large'
  | 'file-type-unsupported'
  | 'file-damaged'
  | 'file-password-locked'
  | 'file-too-complex'
  | 'file-unreadable'
  | 'heic-unsupported'
  | 'image-too-many-pixels'
  | 'pdf-too-many-pages'
  | 'account-storage-full'
  | 'storage-full';

export interface PixelSize {
  readonly width: number;
  readonly height: number;
}

/** Limits the area, not the longest side, so that a long till receipt stays legible. Never enlarges. */
export function fitPixels({ width, height }: PixelSize, maxPixels: number): PixelSize {
  const factor = Math.min(1, Math.sqrt(maxPixels / (width * height)));
  return { width: Math.max(1, Math.floor(width * factor)), height: Math.max(1, Math.floor(height * factor)) };
}
