import type { Day } from '@childminder/core/dates';
import { Ballot, readReceiptText } from '@childminder/core/receipt-text';
import type { FileProblem, Proposal } from '@childminder/core/receipts';
import { accept, type Result, refuse } from '@childminder/core/result';
import { fileTypeFromBuffer } from 'file-type';
import type { PDFDocumentProxy } from 'pdfjs-dist';
import { readingsOf } from './ocr';
import { openHeic, openImage } from './open-image';
import type { Picture } from './picture';

const PICTURE_PIXELS = 8_000_000;
const MAX_TEXT_PAGES = 10;
const MAX_SCANNED_PAGES = 2;
/** After this it goes by the readings that it has, well before the sandbox would stop it. */
const READING_TIME_MS = 30_000;

const IMAGE_OPENERS: Partial<Record<string, typeof openImage>> = {
  'image/jpeg': openImage,
  'image/png': openImage,
  'image/webp': openImage,
  'image/heic': openHeic,
  'image/heif': openHeic,
};

interface Job {
  readonly today: Day;
  readonly deadlineMs: number;
}

async function readPicture(picture: Picture, job: Job, scannerText = ''): Promise<Proposal> {
  const ballot = new Ballot(job.today);
  // A scanner's own text counts as a fairly sure reading.
  if (scannerText) ballot.add([scannerText, scannerText]);
  for await (const texts of readingsOf(picture)) {
    ballot.add(texts);
    if (ballot.isSettled || Date.now() > job.deadlineMs) break;
  }
  return ballot.outcome;
}

async function readPdf(pdf: PDFDocumentProxy, job: Job): Promise<Proposal> {
  // Loading pdf.js takes half a second, which a photo can do without.
  const { hasInvisibleText, pagePicture, pageText } = await import('./pdf-pages');
  const pageNumbers = Array.from({ length: Math.min(pdf.numPages, MAX_TEXT_PAGES) }, (_, index) => index + 1);
  const pages = await Promise.all(pageNumbers.map((pageNumber) => pdf.getPage(pageNumber)));
  const texts = await Promise.all(pages.map(pageText));

  const written = readReceiptText(texts.join('\n'), job.today);
  const isScan = pages[0] && (await hasInvisibleText(pages[0]));
  if (!isScan && written.totalCents !== null) return written;

  let found: Proposal = { date: null, totalCents: null, shop: null };
  for (const [index, page] of pages.slice(0, MAX_SCANNED_PAGES).entries()) {
    const read = await readPicture(await pagePicture(page), job, texts[index]);
    found = { date: found.date ?? read.date, totalCents: read.totalCents, shop: found.shop ?? read.shop };
    if (found.totalCents !== null || Date.now() > job.deadlineMs) break;
  }
  return found;
}

export async function readFile(bytes: Uint8Array, today: Day): Promise<Result<Proposal, FileProblem>> {
  const job = { today, deadlineMs: Date.now() + READING_TIME_MS };
  const mimeType = (await fileTypeFromBuffer(bytes).catch(() => undefined))?.mime ?? '';
  if (mimeType === 'application/pdf')
    return (await import('./pdf-pages')).withPdf(bytes, (pdf) => readPdf(pdf, job));

  const picture = await IMAGE_OPENERS[mimeType]?.(bytes, PICTURE_PIXELS);
  if (!picture) return refuse('file-type-unsupported');
  return picture.ok ? accept(await readPicture(picture.value, job)) : picture;
}
