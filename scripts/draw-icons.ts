import { readFile } from 'node:fs/promises';
import sharp from 'sharp';

const icon = await readFile('apps/mobile/assets/icon.svg', 'utf8');
const rounded = icon.replace('<rect ', '<rect rx="228" ');
const withoutGround = icon.replace(/<rect[^>]+>/, '');
/** Android keeps only the alpha channel of these, so the tick is cut out of the house. */
const silhouette = withoutGround
  .replace('<g ', '<mask id="shape"><g ')
  .replace('</g>', '</g></mask><rect width="1024" height="1024" fill="#FFF" mask="url(#shape)"/>')
  .replaceAll('#F4F1EC', '#FFF')
  .replace('#B97A2B', '#000');

function withMargin(svg: string, margin: number): string {
  const side = 1024 + 2 * margin;
  return svg.replace(/viewBox="[^"]+"/, `viewBox="${-margin} ${-margin} ${side} ${side}"`);
}

/** A launcher shows the middle two thirds of an adaptive icon. */
const ADAPTIVE_MARGIN = 256;

const PICTURES: readonly [file: string, svg: string, pixels: number][] = [
  ['assets/icon.png', icon, 1024],
  ['assets/icon-foreground.png', withMargin(withoutGround, ADAPTIVE_MARGIN), 1024],
  ['assets/icon-monochrome.png', withMargin(silhouette, ADAPTIVE_MARGIN), 1024],
  ['assets/icon-notification.png', withMargin(silhouette, -220), 96],
  ['assets/splash.png', rounded, 1024],
  ['public/icon-512.png', icon, 512],
  ['public/icon-192.png', icon, 192],
];

for (const [file, svg, pixels] of PICTURES) {
  await sharp(Buffer.from(svg)).resize(pixels).png({ palette: true }).toFile(`apps/mobile/${file}`);
}
