import type { BrowserDriver } from './browser-driver';

/** Whatever it holds, the file claims to be a JPEG. */
export async function chooseFile(app: BrowserDriver, bytes: Uint8Array): Promise<void> {
  await app.chooseFile('Bestand kiezen', bytes, { name: 'bon.jpg', mimeType: 'image/jpeg' });
}

/** The picture that the open viewer shows for a page. */
export async function shownPicture(app: BrowserDriver, page = 1): Promise<Buffer> {
  const image = app.page.getByLabel(`Bon, pagina ${page}`).locator('img');
  const bytes = await image.evaluate(async ({ src }: HTMLImageElement) => [
    ...new Uint8Array(await (await fetch(src)).arrayBuffer()),
  ]);
  return Buffer.from(bytes);
}
