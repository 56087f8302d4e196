import type { Receipt } from '@childminder/core/records';
import { useEffect, useState } from 'react';
import type { FileAddress } from '@/platform/device-files.types';
import { pdfDisplay } from '@/platform/pdf-display';

interface Pages {
  readonly uris: readonly string[];
  readonly hasFailed?: boolean;
}

/** A receipt as pictures, which grow in number while a PDF is drawn. None where the platform cannot draw one. */
export function usePages({ mimeType }: Receipt, uri: string, maxPages: number): Pages {
  const [pages, setPages] = useState<Pages>({ uris: [] });
  const isPdf = mimeType === 'application/pdf';

  useEffect(() => {
    if (!isPdf || pdfDisplay.way !== 'pictures') return;
    const drawn: FileAddress[] = [];
    let isShown = true;

    async function draw(source: AsyncIterable<FileAddress>): Promise<void> {
      for await (const page of source) {
        drawn.push(page);
        if (isShown) setPages({ uris: drawn.map((address) => address.uri) });
        if (!isShown || drawn.length >= maxPages) break;
      }
    }
    const drawing = draw(pdfDisplay.drawPages(uri)).catch(() =>
      setPages((before) => ({ ...before, hasFailed: true })),
    );

    return () => {
      isShown = false;
      void drawing.then(() => {
        for (const page of drawn) page.release();
      });
    };
  }, [isPdf, uri, maxPages]);

  return isPdf ? pages : { uris: [uri] };
}
