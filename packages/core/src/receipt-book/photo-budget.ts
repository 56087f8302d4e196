import { sumBy } from '../amounts';
import type { Receipt } from '../records';

/** What most mail servers still take. */
export const MAX_MAIL_BYTES = 20_000_000;

/** Leaves room for the other files, and for the last photos turning out larger than the others. */
const RECEIPTS_BYTES = 0.92 * MAX_MAIL_BYTES;

/** A till receipt stays legible at about 670 by 900, so a large year passes the mail limit instead. */
const MIN_PIXELS = 600_000;
/** About 150 dots an inch on a full page. */
const MAX_PIXELS = 2_000_000;
/** Photos of one size are drawn in the same memory, which saves a sixth of the time. */
const PIXEL_STEP = 200_000;
const QUALITY = 0.5;

/** Stands in for the photos until some have been measured. */
const FIRST_GUESS = { bytes: 200_000, pixels: 2_000_000 };

export interface PhotoBudget {
  /** How to shrink the next photo. */
  next(): { maxPixels: number; quality: number };
  spend(photo: { readonly bytes: Uint8Array; readonly width: number; readonly height: number }): void;
}

/** Shares the mail's room among the photos, learning as it goes how well hers compress. */
export function photoBudget(receipts: readonly Receipt[]): PhotoBudget {
  const pdfs = receipts.filter(({ mimeType }) => mimeType === 'application/pdf');
  const roomBytes = RECEIPTS_BYTES - sumBy(pdfs, ({ sizeBytes }) => sizeBytes);
  const spent = { bytes: 0, pixels: 0, photos: 0 };
  return {
    next(): { maxPixels: number; quality: number } {
      const bytesPerPixel = (spent.bytes + FIRST_GUESS.bytes) / (spent.pixels + FIRST_GUESS.pixels);
      const shareBytes = (roomBytes - spent.bytes) / (receipts.length - pdfs.length - spent.photos);
      const pixels = PIXEL_STEP * Math.floor(shareBytes / bytesPerPixel / PIXEL_STEP);
      return { maxPixels: Math.min(MAX_PIXELS, Math.max(MIN_PIXELS, pixels)), quality: QUALITY };
    },
    spend({ bytes, width, height }): void {
      spent.bytes += bytes.length;
      spent.pixels += width * height;
      spent.photos += 1;
    },
  };
}
