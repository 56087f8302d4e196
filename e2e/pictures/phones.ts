import sharp from 'sharp';

export const PHONE = { width: 390, height: 790 };
const SCALE = 1.25;
const [WIDTH, HEIGHT] = [Math.round(PHONE.width * SCALE), Math.round(PHONE.height * SCALE)];
const BEZEL = 8;
const GAP = 32;
const RADIUS = 24;

const roundedBox = (width: number, height: number, radius: number) =>
  Buffer.from(
    `<svg width="${width}" height="${height}"><rect width="100%" height="100%" rx="${radius}" fill="#1B2426"/></svg>`,
  );

/** Writes the screenshots side by side, each in a phone's frame. */
export async function writePhones(screenshots: readonly Buffer[], file: string) {
  const [width, height] = [WIDTH + 2 * BEZEL, HEIGHT + 2 * BEZEL];
  const layers = await Promise.all(
    screenshots.map(async (screenshot, index) => {
      const left = index * (width + GAP);
      const screen = await sharp(screenshot)
        .resize(WIDTH, HEIGHT)
        .composite([{ input: roundedBox(WIDTH, HEIGHT, RADIUS), blend: 'dest-in' }])
        .toBuffer();
      return [
        { input: roundedBox(width, height, RADIUS + BEZEL), left, top: 0 },
        { input: screen, left: left + BEZEL, top: BEZEL },
      ];
    }),
  );
  const whole = { width: screenshots.length * (width + GAP) - GAP, height };
  await sharp({ create: { ...whole, channels: 4, background: 'transparent' } })
    .composite(layers.flat())
    .png({ palette: true, colours: 64, dither: 0 })
    .toFile(file);
}
