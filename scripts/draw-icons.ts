import { readFile } from 'node:fs/promises';
import sharp from 'sharp';

const icon = await readFile('apps/mobile/assets/icon.svg', 'utf8');
const withoutGround = icon.replace(/<rect[^>]+>/, '');

const PICTURES: readonly [file: string, svg: string, pixels: number][] = [
  ['assets/icon.png', icon, 1024],
  ['assets/icon-foreground.png', withoutGround, 1024],
  ['public/icon-512.png', icon, 512],
  ['public/icon-192.png', icon, 192],
];

for (const [file, svg, pixels] of PICTURES) {
  await sharp(Buffer.from(svg)).resize(pixels).png({ palette: true }).toFile(`apps/mobile/${file}`);
}
