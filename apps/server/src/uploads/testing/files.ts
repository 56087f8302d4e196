import { randomUUID } from 'node:crypto';
import { PDFDocument } from '@cantoo/pdf-lib';
import sharp, { type Sharp } from 'sharp';

export function anImage(width = 60, height = 40, background = 'white'): Sharp {
  return sharp({ create: { width, height, channels: 3, background } });
}

/** Each string is a line of text, and each list a page. */
export async function aPdf(pages: string[][] = [['Factuur']], userPassword?: string): Promise<Uint8Array> {
  const pdf = await PDFDocument.create();
  for (const lines of pages) pdf.addPage().drawText(lines.join('\n'), { x: 50, y: 780, size: 12 });
  if (userPassword !== undefined) pdf.encrypt({ userPassword, ownerPassword: 'eigenaar' });
  return pdf.save();
}

/** `POST /uploads`, with a name and a type that say nothing true about the file. */
export function upload(
  { url }: { readonly url: string },
  { token }: { readonly token: string },
  bytes: Uint8Array,
  receiptId: string = randomUUID(),
): Promise<Response> {
  const body = new FormData();
  body.append('receiptId', receiptId);
  body.append('file', new Blob([bytes.slice()], { type: 'image/jpeg' }), 'bon.jpg');
  return fetch(`${url}/uploads`, { method: 'POST', headers: { authorization: `Bearer ${token}` }, body });
}

/** 400×200 with its left half red, EXIF orientation 6 and a location. Upright, the red is on top. */
export function sidewaysPhoto(): Promise<Buffer> {
  return anImage(200, 200, 'red')
    .extend({ right: 200, background: 'white' })
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '52/1 22/1 0/1' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
}

export async function colourAt(picture: Uint8Array, left: number, top: number): Promise<string> {
  const [red = 0, green = 0] = await sharp(picture)
    .extract({ left, top, width: 1, height: 1 })
    .raw()
    .toBuffer();
  if (red < 128) return 'dark';
  return green < 128 ? 'red' : 'white';
}
