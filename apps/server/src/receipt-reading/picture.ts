import { fitPixels, type PixelSize } from '@childminder/core/receipts';
import sharp, { type Sharp } from 'sharp';

/** One byte of grey per pixel. */
export interface Picture extends PixelSize {
  readonly pixels: Uint8Array;
}

/** From `top` up to `bottom`, in pixels. */
export interface Rows {
  readonly top: number;
  readonly bottom: number;
}

const WHITE = 255;
const SOFT_STEP = 0.04;
const LIGHT_CELL = 4;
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

export async function turn(picture: Picture, degrees: number): Promise<Picture> {
  return degrees === 0 ? picture : toPicture(edit(picture).rotate(degrees, { background: 'white' }));
}

/** Whitens the `erased` rows, except where they overlap the `kept` ones. */
export function eraseRows(picture: Picture, erased: readonly Rows[], kept: readonly Rows[]): Picture {
  const { width } = picture;
  const pixels = new Uint8Array(picture.pixels);
  for (const { top, bottom } of erased) pixels.fill(WHITE, top * width, bottom * width);
  for (const { top, bottom } of kept)
    pixels.set(picture.pixels.subarray(top * width, bottom * width), top * width);
  return { ...picture, pixels };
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
  const paper = [...pixels.keys()].filter((index) => (pixels[index] ?? 0) >= brightest * 0.9);
  const isPaper = new Uint8Array(pixels.length);
  for (const index of paper) isPaper[index] = 1;

  function spreadTo(index: number, fromGrey: number): void {
    if (isPaper[index] !== 0 || Math.abs((pixels[index] ?? 0) - fromGrey) > fromGrey * SOFT_STEP) return;
    isPaper[index] = 1;
    paper.push(index);
  }

  const box = { left: width, top: height, right: 0, bottom: 0 };
  for (const index of paper) {
    const x = index % width;
    const y = (index - x) / width;
    const grey = pixels[index] ?? 0;
    box.left = Math.min(box.left, x);
    box.right = Math.max(box.right, x + 1);
    box.top = Math.min(box.top, y);
    box.bottom = Math.max(box.bottom, y + 1);
    if (x > 0) spreadTo(index - 1, grey);
    if (x + 1 < width) spreadTo(index + 1, grey);
    spreadTo(index - width, grey);
    spreadTo(index + width, grey);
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
  // Enlarging is slow, and light changes little from one pixel to the next.
  const coarse = { width: Math.ceil(width / LIGHT_CELL), height: Math.ceil(height / LIGHT_CELL) };
  const light = (await toPicture(edit(plain).resize({ ...coarse, fit: 'fill' }))).pixels;
  const darkest = plain.brightest * 0.35;

  const pixels = new Uint8ClampedArray(picture.pixels);
  for (let y = 0; y < height; y++) {
    const lightRow = Math.floor(y / LIGHT_CELL) * coarse.width;
    for (let x = 0; x < width; x++) {
      const paperGrey = light[lightRow + Math.floor(x / LIGHT_CELL)] ?? WHITE;
      const share = paperGrey < darkest ? 1 : (pixels[y * width + x] ?? WHITE) / paperGrey;
      pixels[y * width + x] = (share - 0.2) * (WHITE / 0.7);
    }
  }
  return { pixels: new Uint8Array(pixels.buffer), width, height };
}

/** Lines of print are level at the angle where the ink piles up in the fewest rows. */
export async function straighten(picture: Picture): Promise<Picture> {
  const { pixels, width, height } = await shrink(picture, 500_000);
  const ink: { x: number; y: number }[] = [];
  for (let index = 0; index < pixels.length; index++) {
    if ((pixels[index] ?? WHITE) < INK_BELOW) ink.push({ x: index % width, y: Math.floor(index / width) });
  }

  function pileUp(degrees: number): number {
    const slope = Math.tan((degrees * Math.PI) / 180);
    const rows = new Float64Array(height + 2 * width);
    for (const { x, y } of ink) {
      const row = Math.floor(y - x * slope + 0.5) + width;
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
  const { pixels } = blurred;
  for (let index = 0; index < pixels.length; index++) pixels[index] = (pixels[index] ?? WHITE) ** 2 / WHITE;
  return blurred;
}
