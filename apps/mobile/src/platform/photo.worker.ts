import { fitPixels } from '@childminder/core/receipts';
import { accept, refuse } from '@childminder/core/result';
import type { PhotoOptions, PhotoResult } from './photo.types';
import { answerWith } from './web-worker';

async function redraw([bytes, options]: [Uint8Array<ArrayBuffer>, PhotoOptions]): Promise<PhotoResult> {
  // The browser applies the EXIF orientation while decoding.
  const original = await createImageBitmap(new Blob([bytes])).catch(() => undefined);
  if (!original) return refuse('file-damaged');

  const { width, height } = fitPixels(original, options.maxPixels);
  // Twice as fast as letting the canvas scale it at that quality.
  const bitmap = await createImageBitmap(original, {
    resizeWidth: width,
    resizeHeight: height,
    resizeQuality: 'medium',
  });
  original.close();
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  if (!context) return refuse('file-damaged');

  // JPEG has no transparency, and would turn it black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: options.quality });
  return accept({ bytes: new Uint8Array(await jpeg.arrayBuffer()), width, height });
}

answerWith(redraw);
