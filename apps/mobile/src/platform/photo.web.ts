import { fitPixels } from '@childminder/core/receipts';
import { accept, refuse } from '@childminder/core/result';
import type { PhotoOptions, PhotoResult } from './photo.types';

/** Draws an image afresh as an upright JPEG, which leaves its location and other metadata behind. */
export async function preparePhoto(bytes: Uint8Array, options: PhotoOptions): Promise<PhotoResult> {
  // The browser applies the EXIF orientation while decoding.
  const bitmap = await createImageBitmap(new Blob([bytes.slice()])).catch(() => undefined);
  if (!bitmap) return refuse('file-damaged');

  const { width, height } = fitPixels(bitmap, options.maxPixels);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  if (!context) return refuse('file-damaged');

  // JPEG has no transparency, and would turn it black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: options.quality });
  return accept({ bytes: new Uint8Array(await jpeg.arrayBuffer()), width, height });
}
