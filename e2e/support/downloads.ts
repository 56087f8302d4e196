import { readFile } from 'node:fs/promises';
import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';
import type { BrowserDriver } from './browser-driver';
import { plain } from './driver';

export interface Downloaded {
  readonly name: string;
  readonly bytes: Uint8Array;
}

export async function downloadBy(app: BrowserDriver, action: () => Promise<unknown>): Promise<Downloaded> {
  const [download] = await Promise.all([app.page.waitForEvent('download', { timeout: 90_000 }), action()]);
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

/** The text of each page, as a PDF reader finds it. */
export async function pagesOf(bytes: Uint8Array | undefined): Promise<string[]> {
  const pdf = await getDocument({ data: new Uint8Array(bytes ?? []), verbosity: 0 }).promise;
  const pages: string[] = [];
  for (let number = 1; number <= pdf.numPages; number++) {
    const { items } = await (await pdf.getPage(number)).getTextContent();
    pages.push(
      plain(items.map((item) => ('str' in item ? item.str + (item.hasEOL ? ' ' : '') : '')).join('')),
    );
  }
  await pdf.destroy();
  return pages;
}
