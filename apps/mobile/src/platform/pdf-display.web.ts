import { fitPixels } from '@childminder/core/receipts';
import type { FileAddress } from './device-files.types';
import type { PdfDisplay } from './pdf-display.types';

const PAGE_PIXELS = 3_000_000;

/** Browsers on phones have no PDF viewer to embed. */
async function* drawPages(uri: string): AsyncIterable<FileAddress> {
  const { getDocument } = await import('./pdfjs');
  const data = await (await fetch(uri)).arrayBuffer();
  const loading = getDocument({ data, verbosity: 0, isEvalSupported: false, useWasm: false });
  try {
    const pdf = await loading.promise;
    for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
      const page = await pdf.getPage(pageNumber);
      const size = fitPixels(page.getViewport({ scale: 6 }), PAGE_PIXELS);
      const canvas = Object.assign(document.createElement('canvas'), size);
      const viewport = page.getViewport({ scale: size.width / page.getViewport({ scale: 1 }).width });
      await page.render({ canvas, viewport }).promise;
      const picture = await new Promise<Blob | null>((done) => canvas.toBlob(done, 'image/jpeg'));
      if (!picture) throw new Error('The page could not be drawn.');
      const pictureUri = URL.createObjectURL(picture);
      yield { uri: pictureUri, release: () => URL.revokeObjectURL(pictureUri) };
    }
  } finally {
    await loading.destroy();
  }
}

export const pdfDisplay: PdfDisplay = { way: 'pictures', drawPages };
