import { existsSync, readFileSync } from 'node:fs';
import { MAX_RECEIPT_BYTES } from '@childminder/core/records';
import sharp from 'sharp';
import { anImage, aPdf, colourAt, sidewaysPhoto } from '../../apps/server/src/uploads/testing/files';
import { expect, test } from '../support/browser';
import type { BrowserDriver } from '../support/browser-driver';
import { chooseFile, shownPicture } from '../support/receipts';

const SAMPLES = '../shared/samples/receipts';

/** Adds the file, and gives what the server then holds. */
async function uploaded(app: BrowserDriver, bytes: Uint8Array) {
  await app.goto('/receipts/new');
  await chooseFile(app, bytes);
  await app.see('Geüpload');
  const { server, token } = app.account;
  const id = new URL(app.page.url()).searchParams.get('id');
  const reply = await fetch(`${server.url}/uploads/${id}`, { headers: { authorization: `Bearer ${token}` } });
  return Buffer.from(await reply.arrayBuffer());
}

test('a photo stored sideways is upright in preview and upload, and has lost its location', async ({
  open,
}) => {
  const app = await open();
  const stored = await uploaded(app, await sidewaysPhoto());
  await app.tap('Bon bekijken');

  for (const picture of [stored, await shownPicture(app)]) {
    const { format, width, height, exif } = await sharp(picture).metadata();
    expect({ format, width, height, exif }).toEqual({ format: 'jpeg', width: 200, height: 400 });
    expect([await colourAt(picture, 100, 50), await colourAt(picture, 100, 350)]).toEqual(['red', 'white']);
  }
});

test('a transparent PNG becomes a JPEG on white', async ({ open }) => {
  const stored = await uploaded(await open(), await anImage(60, 40, 'black').ensureAlpha(0).png().toBuffer());
  expect(await colourAt(stored, 5, 5)).toBe('white');
});

test('a file that cannot be a receipt gets its reason, and nothing is stored', async ({ open }) => {
  const [photo, pdf] = [await anImage(2000, 2000).jpeg().toBuffer(), await aPdf()];
  const app = await open();
  await app.visit('/receipts/new');
  for (const [bytes, reason] of [
    [Buffer.concat([photo], MAX_RECEIPT_BYTES + 1), 'groter dan 15 MB'],
    [photo.subarray(0, photo.length / 2), 'beschadigd'],
    [Buffer.from('Datum;Bedrag\n'), 'Dit soort bestand is niet te gebruiken'],
    [pdf.subarray(0, pdf.length / 2), 'beschadigd'],
    [await aPdf(undefined, 'geheim'), 'heeft een wachtwoord'],
    [Buffer.alloc(0), 'Dit soort bestand is niet te gebruiken'],
    [await anImage(8100, 8000).png().toBuffer(), 'meer dan 64 megapixels'],
  ] as const) {
    await chooseFile(app, bytes);
    await app.see(reason);
  }
  await app.goto('/receipts');
  await app.see('Nog geen bonnen');
});

test('every sample is stored, upright if it is a photo, or refused with its reason', async ({ open }) => {
  test.skip(!existsSync(SAMPLES), `needs the sample files in ${SAMPLES}`);
  const app = await open();
  // Reading them is tested on the server, and would only keep it busy here.
  await app.page.context().route('**/reading', (route) => route.abort());
  const thumbnail = (picture: Buffer) =>
    sharp(picture).autoOrient().resize(8, 8, { fit: 'fill' }).greyscale().raw().toBuffer();

  for (const { file, kind } of JSON.parse(readFileSync(`${SAMPLES}/manifest.json`, 'utf8'))) {
    const bytes = readFileSync(`${SAMPLES}/${file}`);
    await test.step(file, async () => {
      if (kind === 'password-pdf' || kind === 'heic') {
        await app.goto('/receipts/new');
        await chooseFile(app, bytes);
        return app.see(kind === 'heic' ? 'Dit is een HEIC-foto' : 'heeft een wachtwoord');
      }
      const stored = await uploaded(app, bytes);
      if (file.endsWith('.pdf')) {
        expect(stored.equals(bytes)).toBe(true);
        await app.tap('Bon bekijken');
        const { channels } = await sharp(await shownPicture(app)).stats();
        return expect(channels[0].stdev, 'the page is not blank').toBeGreaterThan(5);
      }
      const [got, wanted] = [await thumbnail(stored), await thumbnail(bytes)];
      expect(Math.max(...got.map((grey, index) => Math.abs(grey - wanted[index])))).toBeLessThan(12);
    });
  }
});
