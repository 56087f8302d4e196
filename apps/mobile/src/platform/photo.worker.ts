import { fitPixels } from '@childminder/core/receipts';
import { accept, refuse } from '@childminder/core/result';
import type { PhotoOptions, PhotoResult } from './photo.types';
import { answerWith } from './web-worker';

/** Shrinking further than this, the quick filter skips so many pixels that thin strokes break up. */
const MAX_QUICK_SHRINK = 2.5;

// One for all photos: a canvas that is dropped keeps its pixels until the garbage collector comes.
const canvas = new OffscreenCanvas(1, 1);

async function redraw([bytes, options]: [Uint8Array<ArrayBuffer>, PhotoOptions]): Promise<PhotoResult> {
  const context = canvas.getContext('2d', { willReadFrequently: true });
  // The browser applies the EXIF orientation while decoding.
  const original = await createImageBitmap(new Blob([bytes])).catch(() => undefined);
  if (!original || !context) return refuse('file-damaged');

  const { width, height } = fitPixels(original, options.maxPixels);
  if (width !== canvas.width || height !== canvas.height) Object.assign(canvas, { width, height });
  // JPEG has no transparency, and would turn it black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = original.width / width > MAX_QUICK_SHRINK ? 'medium' : 'low';
  context.drawImage(original, 0, 0, width, height);
  original.close();
  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: options.quality });
  return accept({ bytes: new Uint8Array(await jpeg.arrayBuffer()), width, height });
}

answerWith(redraw);
