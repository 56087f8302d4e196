import { fitPixels } from '@childminder/core/receipts';
import { accept, refuse } from '@childminder/core/result';
import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { PhotoOptions, PhotoResult, PreparePhoto } from './photo.types';

export const preparePhoto: PreparePhoto = async (bytes, options) => {
  const source = new File(Paths.cache, `photo-${randomUUID()}`);
  source.create();
  try {
    source.write(bytes);
    return await redraw(source, options);
  } finally {
    source.delete();
  }
};

async function redraw(source: File, { maxPixels, quality }: PhotoOptions): Promise<PhotoResult> {
  // Both platforms apply the EXIF or HEIC orientation while loading.
  const context = ImageManipulator.manipulate(source.uri);
  // Bitmaps are large and the garbage collector cannot see it, so they are released by hand.
  const held: { release(): void }[] = [context];
  try {
    const upright = await context.renderAsync().catch(() => undefined);
    if (!upright) return refuse('file-damaged');
    held.push(upright);

    const resized = await context.resize(fitPixels(upright, maxPixels)).renderAsync();
    held.push(resized);
    const { uri, width, height } = await resized.saveAsync({ format: SaveFormat.JPEG, compress: quality });
    const jpeg = new File(uri);
    return accept({ bytes: await jpeg.bytes().finally(() => jpeg.delete()), width, height });
  } finally {
    for (const object of held) object.release();
  }
}
