import { createRequire } from 'node:module';
import { createCanvas, GlobalFonts, type SKRSContext2D } from '@napi-rs/canvas';
import fc from 'fast-check';
import sharp from 'sharp';

// The fonts that come with pdf.js, so that a picture is the same on every machine.
const FONTS = ['FoxitFixed.pfb', 'FoxitFixedBold.pfb', 'LiberationSans-Regular.ttf'];
for (const [index, file] of FONTS.entries()) {
  GlobalFonts.registerFromPath(
    createRequire(import.meta.url).resolve(`pdfjs-dist/standard_fonts/${file}`),
    `till${index}`,
  );
}

const [WIDTH, HEIGHT] = [1920, 2560];
const [PAPER_WIDTH, LINE_HEIGHT] = [840, 50];

export const circumstances = fc.record({
  font: fc.nat(FONTS.length - 1),
  table: fc.constantFrom('#3b2a1c', '#a67c52', '#d8d4cc', '#60707a'),
  inkGrey: fc.integer({ min: 20, max: 130 }),
  tiltDegrees: fc.integer({ min: -12, max: 12 }),
  quarterTurns: fc.constantFrom(0, 0, 0, 0, 1, 2, 3),
  zoomPct: fc.integer({ min: 65, max: 125 }),
  shadowPct: fc.integer({ min: 0, max: 55 }),
  blurTenths: fc.integer({ min: 5, max: 18 }),
});
type Circumstances = typeof circumstances extends fc.Arbitrary<infer Value> ? Value : never;

function drawReceipt(
  context: SKRSContext2D,
  lines: readonly string[],
  { font, inkGrey }: Circumstances,
): void {
  const paperHeight = (lines.length + 4) * LINE_HEIGHT;
  context.translate(-PAPER_WIDTH / 2, -paperHeight / 2);
  context.fillStyle = '#f1eee6';
  context.fillRect(0, 0, PAPER_WIDTH, paperHeight);
  context.fillStyle = `rgb(${inkGrey}, ${inkGrey}, ${inkGrey})`;
  context.font = `38px till${font}`;
  for (const [index, line] of lines.entries()) {
    const [left = '', right = ''] = line.split('\t');
    const baseline = (index + 2.5) * LINE_HEIGHT;
    context.fillText(left, 40, baseline);
    context.fillText(right, PAPER_WIDTH - 40 - context.measureText(right).width, baseline);
  }
}

/** Imitates a phone photo of a receipt on a grained table: tilted, shaded, faded and out of focus. */
export async function photograph(lines: readonly string[], scene: Circumstances): Promise<Buffer> {
  const context = createCanvas(WIDTH, HEIGHT).getContext('2d');
  context.fillStyle = scene.table;
  context.fillRect(0, 0, WIDTH, HEIGHT);
  context.fillStyle = 'rgba(0, 0, 0, 0.2)';
  for (let grain = 0; grain < 400; grain++)
    context.fillRect((grain * 733) % WIDTH, (grain * grain * 97) % HEIGHT, 2 + (grain % 4), 400);

  context.translate(WIDTH / 2, HEIGHT / 2);
  context.rotate((scene.tiltDegrees * Math.PI) / 180);
  context.scale(scene.zoomPct / 100, scene.zoomPct / 100);
  drawReceipt(context, lines, scene);
  context.resetTransform();

  const shadow = context.createLinearGradient(WIDTH * 0.4, HEIGHT * 0.45, WIDTH * 0.5, HEIGHT * 0.55);
  shadow.addColorStop(0, 'transparent');
  shadow.addColorStop(1, `rgba(0, 0, 0, ${scene.shadowPct / 100})`);
  context.fillStyle = shadow;
  context.fillRect(0, 0, WIDTH, HEIGHT);

  return sharp(context.getImageData(0, 0, WIDTH, HEIGHT).data, {
    raw: { width: WIDTH, height: HEIGHT, channels: 4 },
  })
    .rotate(scene.quarterTurns * 90)
    .blur(scene.blurTenths / 10)
    .jpeg({ quality: 70 })
    .toBuffer();
}
