import { fitPixels, type PixelSize } from '@childminder/core/receipts';
import sharp, { type Sharp } from 'sharp';

/** One byte of grey per pixel. */
export interface Picture extends PixelSize {
  readonly pixels: Uint8Array;
}

const WHITE = 255;
const INK_BELOW = 150;
const MAX_SKEW_DEGREES = 15;
const SKEW_STEP_DEGREES = 0.25;

export async function toPicture(image: Sharp): Promise<Picture> {
  const grey = image.flatten({ background: 'white' }).toColourspace('b-w');
  const { data, info } = await grey.raw({ depth: 'uchar' }).toBuffer({ resolveWithObject: true });
  return { pixels: data, width: info.width, height: info.height };
}

export function edit({ pixels, width, height }: Picture): Sharp {
  return sharp(pixels, { raw: { width, height, channels: 1 } });
}

export function shrink(picture: Picture, maxPixels: number): Promise<Picture> {
  return toPicture(edit(picture).resize({ ...fitPixels(picture, maxPixels), fit: 'fill' }));
}

export function turn(picture: Picture, degrees: number): Promise<Picture> {
  return toPicture(edit(picture).rotate(degrees, { background: 'white' }));
}

/** Divides by the paper's own brightness, which removes shadows, the table and print from the back. */
export async function evenOut(picture: Picture): Promise<Picture> {
  const { width, height } = picture;
  const withoutPrint = await toPicture(edit(await shrink(picture, 40_000)).median(9));
  const paper = await toPicture(edit(withoutPrint).resize({ width, height, fit: 'fill' }));
  const brightest = withoutPrint.pixels.reduce((most, grey) => Math.max(most, grey), 1);

  const pixels = new Uint8Array(width * height);
  for (let index = 0; index < pixels.length; index++) {
    const paperGrey = paper.pixels[index] ?? WHITE;
    const share = paperGrey < brightest * 0.35 ? 1 : (picture.pixels[index] ?? WHITE) / paperGrey;
    pixels[index] = WHITE * Math.min(1, Math.max(0, (share - 0.2) / 0.7));
  }
  return { pixels, width, height };
}

/** Lines of print are level at the angle where the ink piles up in the fewest rows. */
export async function straighten(picture: Picture): Promise<Picture> {
  const { pixels, width, height } = await shrink(picture, 500_000);
  const ink: number[] = [];
  pixels.forEach((grey, index) => {
    if (grey < INK_BELOW) ink.push(index);
  });

  function pileUp(degrees: number): number {
    const slope = Math.tan((degrees * Math.PI) / 180);
    const rows = new Float64Array(height + 2 * width);
    for (const index of ink) {
      const row = Math.round(Math.floor(index / width) - (index % width) * slope) + width;
      rows[row] = (rows[row] ?? 0) + 1;
    }
    return rows.reduce((sum, count) => sum + count * count, 0);
  }

  let best = { degrees: 0, score: pileUp(0) };
  for (let degrees = -MAX_SKEW_DEGREES; degrees <= MAX_SKEW_DEGREES; degrees += SKEW_STEP_DEGREES) {
    const score = pileUp(degrees);
    if (score > best.score) best = { degrees, score };
  }
  return turn(picture, -best.degrees);
}
