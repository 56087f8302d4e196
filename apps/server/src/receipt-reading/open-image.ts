import { type FileProblem, fitPixels, MAX_IMAGE_PIXELS } from '@childminder/core/receipts';
import { accept, type Result, refuse } from '@childminder/core/result';
import sharp, { type Sharp } from 'sharp';
import { type Picture, toPicture } from './picture';

sharp.cache(false);

/** Decodes the whole image, upright, which is also the proof that it is not damaged. */
async function decode(image: Sharp, maxPixels: number): Promise<Result<Picture, FileProblem>> {
  const size = (await image.metadata()).autoOrient;
  if (size.width * size.height > MAX_IMAGE_PIXELS) return refuse('image-too-many-pixels');
  return accept(await toPicture(image.autoOrient().resize({ ...fitPixels(size, maxPixels), fit: 'fill' })));
}

export function openImage(bytes: Uint8Array, maxPixels: number): Promise<Result<Picture, FileProblem>> {
  const image = sharp(bytes, { failOn: 'error', limitInputPixels: false });
  return decode(image, maxPixels).catch(() => refuse('file-damaged'));
}

/** sharp's own builds leave HEIC out. */
export async function openHeic(bytes: Uint8Array, maxPixels: number): Promise<Result<Picture, FileProblem>> {
  const { default: decodeHeic } = await import('heic-decode');
  const image = await decodeHeic({ buffer: bytes }).catch(() => undefined);
  if (!image) return refuse('file-damaged');
  return decode(
    sharp(image.data, { raw: { width: image.width, height: image.height, channels: 4 } }),
    maxPixels,
  );
}
