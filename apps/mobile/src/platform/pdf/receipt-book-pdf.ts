import { PDFDocument, type PDFPage, waitForTick } from '@cantoo/pdf-lib';
import type { Language } from '@childminder/core/language';
import {
  type BookCover,
  type Gap,
  type NumberedReceipt,
  type PlacedReceipt,
  receiptBookText,
  receiptCaption,
  receiptIndex,
} from '@childminder/core/receipt-book';
import type { Receipt } from '@childminder/core/records';
import { accept, type Result, refuse } from '@childminder/core/result';
import { ReceiptPages } from './receipt-pages';
import { finishPdf, openReport } from './report-pdf';

/** A phone has one thread, which draws the screen between two batches. */
const RECEIPTS_PER_BATCH = 10;

const INDEX_ROWS_PER_PAGE = 41;
const INDEX_OPENING_ROWS = 5;

export interface ReceiptWithFile extends NumberedReceipt {
  /** A PDF or an upright JPEG. */
  readonly file: Result<Uint8Array, Gap>;
}

interface ReceiptBookOrder {
  readonly cover: BookCover;
  readonly receipts: readonly ReceiptWithFile[];
}

export interface ReceiptBook {
  readonly fileName: string;
  readonly bytes: Uint8Array;
  readonly gaps: readonly NumberedReceipt[];
}

async function addFile(
  pages: ReceiptPages,
  receipt: Receipt,
  bytes: Uint8Array,
): Promise<Result<PDFPage[], Gap>> {
  try {
    return accept(
      await (receipt.mimeType === 'application/pdf' ? pages.addPdf(bytes) : pages.addPhoto(bytes)),
    );
  } catch {
    return refuse('unreadable');
  }
}

async function placeReceipt(
  pages: ReceiptPages,
  { file, ...numbered }: ReceiptWithFile,
  language: Language,
): Promise<PlacedReceipt> {
  const t = receiptBookText[language];
  const pageOffset = pages.book.getPageCount();
  const added = file.ok ? await addFile(pages, numbered.receipt, file.value) : file;
  const sheets = added.ok ? added.value : pages.addGap(t.gaps[added.problem]);
  for (const [index, page] of sheets.entries()) {
    const sheet = sheets.length > 1 ? [t.sheet(index + 1, sheets.length)] : [];
    pages.caption(page, numbered.number, [...receiptCaption(numbered, language), ...sheet]);
  }
  return { ...numbered, pageOffset, gap: added.ok ? undefined : added.problem };
}

/** The index, then every page of every receipt. A file that cannot be shown leaves a labelled gap. */
export async function receiptBookPdf({ cover, receipts }: ReceiptBookOrder): Promise<ReceiptBook> {
  const book = await PDFDocument.create({ updateMetadata: false });
  const pages = new ReceiptPages(book);
  const placed: PlacedReceipt[] = [];
  for (const receipt of receipts) {
    placed.push(await placeReceipt(pages, receipt, cover.language));
    if (placed.length % RECEIPTS_PER_BATCH === 0) await waitForTick();
  }

  // The index gives page numbers, which depend on its own length. A wrong guess prints it twice.
  const guessedPages = Math.ceil((placed.length + INDEX_OPENING_ROWS) / INDEX_ROWS_PER_PAGE);
  let report = receiptIndex(cover, placed, guessedPages);
  let index = await openReport(report);
  if (index.getPageCount() !== guessedPages) {
    report = receiptIndex(cover, placed, index.getPageCount());
    index = await openReport(report);
  }
  const indexPages = await book.copyPages(index, index.getPageIndices());
  for (const [position, page] of indexPages.entries()) book.insertPage(position, page);

  return {
    fileName: report.fileName,
    bytes: await finishPdf(book, report),
    gaps: placed.filter(({ gap }) => gap),
  };
}
