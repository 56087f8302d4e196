import { createRequire } from 'node:module';
import { dirname } from 'node:path';
import { type FileProblem, fitPixels, MAX_IMAGE_PIXELS, MAX_PDF_PAGES } from '@childminder/core/receipts';
import { accept, type Result, refuse } from '@childminder/core/result';
import { createCanvas } from '@napi-rs/canvas';
import { getDocument, OPS, type PDFDocumentProxy, type PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import sharp from 'sharp';
import { type Picture, toPicture } from './picture';

const PDFJS_FOLDER = dirname(createRequire(import.meta.url).resolve('pdfjs-dist/package.json'));
const RENDER_PIXELS = 6_000_000;
const INVISIBLE_TEXT_MODE = 3;

export async function withPdf<Value>(
  bytes: Uint8Array,
  use: (pdf: PDFDocumentProxy) => Promise<Value>,
): Promise<Result<Value, FileProblem>> {
  const loading = getDocument({
    data: new Uint8Array(bytes),
    verbosity: 0,
    isEvalSupported: false,
    maxImageSize: MAX_IMAGE_PIXELS,
    standardFontDataUrl: `${PDFJS_FOLDER}/standard_fonts/`,
    cMapUrl: `${PDFJS_FOLDER}/cmaps/`,
    wasmUrl: `${PDFJS_FOLDER}/wasm/`,
  });
  try {
    const pdf = await loading.promise;
    if (pdf.numPages > MAX_PDF_PAGES) return refuse('pdf-too-many-pages');
    await pdf.getPage(1);
    return accept(await use(pdf));
  } catch (error) {
    const locked = error instanceof Error && error.name === 'PasswordException';
    return refuse(locked ? 'file-password-locked' : 'file-damaged');
  } finally {
    await loading.destroy();
  }
}

/** A scanner lays its own guess at the text invisibly over the picture. */
export async function hasInvisibleText(page: PDFPageProxy): Promise<boolean> {
  const { fnArray, argsArray } = await page.getOperatorList();
  return fnArray.some(
    (operator, index) => operator === OPS.setTextRenderingMode && argsArray[index][0] === INVISIBLE_TEXT_MODE,
  );
}

interface PlacedText {
  readonly text: string;
  readonly left: number;
  readonly right: number;
  readonly baseline: number;
  readonly height: number;
}

function joinLine(pieces: PlacedText[]): string {
  pieces.sort((a, b) => a.left - b.left);
  return pieces
    .map(({ text, left, height }, index) => {
      const gapEms = (left - (pieces[index - 1]?.right ?? left)) / height;
      if (gapEms > 1.5) return `\t${text}`;
      return gapEms > 0.15 ? ` ${text}` : text;
    })
    .join('');
}

/** Lines as they stand on the page, with tabs between columns: a PDF may draw its text in any order. */
export async function pageText(page: PDFPageProxy): Promise<string> {
  const viewport = page.getViewport({ scale: 1 });
  const pieces = (await page.getTextContent()).items.flatMap((item): PlacedText[] => {
    if (!('str' in item) || !item.str.trim()) return [];
    const [left, baseline] = viewport.convertToViewportPoint(item.transform[4], item.transform[5]);
    return [{ text: item.str, left, right: left + item.width, baseline, height: item.height }];
  });

  const lines: PlacedText[][] = [];
  for (const piece of pieces.sort((a, b) => a.baseline - b.baseline)) {
    const line = lines.at(-1);
    if (line?.[0] && piece.baseline - line[0].baseline < piece.height / 2) line.push(piece);
    else lines.push([piece]);
  }
  return lines.map(joinLine).join('\n');
}

export async function pagePicture(page: PDFPageProxy): Promise<Picture> {
  const natural = page.getViewport({ scale: 1 });
  const { width, height } = fitPixels(page.getViewport({ scale: 8 }), RENDER_PIXELS);
  const canvas = createCanvas(width, height);
  await page.render({ canvas, viewport: page.getViewport({ scale: width / natural.width }) }).promise;
  const { data } = canvas.getContext('2d').getImageData(0, 0, width, height);
  return toPicture(sharp(data, { raw: { width, height, channels: 4 } }));
}
