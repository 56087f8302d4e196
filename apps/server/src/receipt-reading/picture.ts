import { fitPixels, type PixelSize } from '@childminder/core/receipts';
import sharp, { type Sharp } from 'sharp';

/** One byte of grey per pixel. */
export interface Picture extends PixelSize {
  readonly pixels: Uint8Array;
}

const WHITE = 255;
const SOFT_STEP = 0.04;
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

/** The picture as if nothing were printed on it, and small. */
async function withoutPrint(picture: Picture): Promise<Picture & { readonly brightest: number }> {
  const small = await shrink(picture, 40_000);
  const plain = await toPicture(edit(small).median(Math.min(9, small.width, small.height)));
  return { ...plain, brightest: plain.pixels.reduce((most, grey) => Math.max(most, grey), 1) };
}

/** The paper is the brightest part and all that it shades into: a shadow's edge is soft and the paper's is not. */
export async function cropToPaper(picture: Picture): Promise<Picture> {
  const { pixels, width, height, brightest } = await withoutPrint(picture);
  const paper = new Set(pixels.keys());
  for (const index of paper) if ((pixels[index] ?? 0) < brightest * 0.9) paper.delete(index);

  const box = { left: width, top: height, right: 0, bottom: 0 };
  for (const index of paper) {
    const [x, y, grey] = [index % width, Math.floor(index / width), pixels[index] ?? 0];
    [box.left, box.right] = [Math.min(box.left, x), Math.max(box.right, x + 1)];
    [box.top, box.bottom] = [Math.min(box.top, y), Math.max(box.bottom, y + 1)];
    for (const next of [
      x > 0 ? index - 1 : -1,
      x + 1 < width ? index + 1 : -1,
      index - width,
      index + width,
    ]) {
      if (Math.abs((pixels[next] ?? Number.NaN) - grey) <= grey * SOFT_STEP) paper.add(next);
    }
  }

  const [scaleX, scaleY] = [picture.width / width, picture.height / height];
  const [left, top] = [Math.floor(box.left * scaleX), Math.floor(box.top * scaleY)];
  const size = {
    width: Math.floor(box.right * scaleX) - left,
    height: Math.floor(box.bottom * scaleY) - top,
  };
  return size.width > 0 && size.height > 0
    ? toPicture(edit(picture).extract({ left, top, ...size }))
    : picture;
}

/** Divides by the paper's own brightness, which removes shadows, the table and print from the back. */
export async function evenOut(picture: Picture): Promise<Picture> {
  const { width, height } = picture;
  const plain = await withoutPrint(picture);
  const paper = await toPicture(edit(plain).resize({ width, height, fit: 'fill' }));

  const pixels = new Uint8Array(width * height);
  for (let index = 0; index < pixels.length; index++) {
    const paperGrey = paper.pixels[index] ?? WHITE;
    const share = paperGrey < plain.brightest * 0.35 ? 1 : (picture.pixels[index] ?? WHITE) / paperGrey;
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

/** Closes the gaps that a worn till printer leaves in its letters. */
export async function thickenPrint(picture: Picture, letterHeight: number): Promise<Picture> {
  const blurred = await toPicture(edit(picture).blur(Math.max(0.3, letterHeight * 0.04)));
  return { ...blurred, pixels: blurred.pixels.map((grey) => (grey * grey) / WHITE) };
}
