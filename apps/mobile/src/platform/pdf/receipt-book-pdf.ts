import { PDFDocument, type PDFPage } from '@cantoo/pdf-lib';
import type { Language } from '@childminder/core/language';
import {
  type BookCover,
  type Gap,
  type NumberedReceipt,
  type PhotoBudget,
  type PlacedReceipt,
  photoBudget,
  receiptBookText,
  receiptCaption,
  receiptIndex,
} from '@childminder/core/receipt-book';
import type { Receipt } from '@childminder/core/records';
import { accept, type Result, refuse } from '@childminder/core/result';
import { preparePhoto } from '../photo';
import { ReceiptPages } from './receipt-pages';
import { finishPdf, openReport } from './report-pdf';

/** Decoding runs outside the screen's thread, so a few at once is faster. Each takes some 20 MB. */
const RECEIPTS_AT_ONCE = 4;

const INDEX_ROWS_PER_PAGE = 41;
const INDEX_OPENING_ROWS = 5;

export interface ReceiptBookOrder {
  readonly cover: BookCover;
  readonly receipts: readonly NumberedReceipt[];
  /** Undefined when the file is neither on this device nor within reach. */
  readonly readFile: (receipt: Receipt) => Promise<Uint8Array | undefined>;
  /** Throw from it to stop. */
  readonly onProgress: (fraction: number) => void;
}

export interface ReceiptBook {
  readonly fileName: string;
  readonly bytes: Uint8Array;
  readonly gaps: readonly NumberedReceipt[];
}

async function prepareFile(
  receipt: Receipt,
  order: ReceiptBookOrder,
  budget: PhotoBudget,
): Promise<Result<Uint8Array, Gap>> {
  const bytes = await order.readFile(receipt);
  if (!bytes) return refuse('missing');
  if (receipt.mimeType === 'application/pdf') return accept(bytes);

  // Always redrawn: pdf-lib ignores a JPEG's orientation, and takes seconds for one PNG.
  const photo = await preparePhoto(bytes, budget.next());
  if (!photo.ok) return refuse('unreadable');
  budget.spend(photo.value);
  return accept(photo.value.bytes);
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
  numbered: NumberedReceipt,
  file: Result<Uint8Array, Gap>,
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

async function placeReceipts(book: PDFDocument, order: ReceiptBookOrder): Promise<PlacedReceipt[]> {
  const { receipts, cover, onProgress } = order;
  const pages = new ReceiptPages(book);
  const budget = photoBudget(receipts.map(({ receipt }) => receipt));
  const placed: PlacedReceipt[] = [];
  const preparing: Promise<Result<Uint8Array, Gap>>[] = [];
  for (const [index, numbered] of receipts.entries()) {
    for (const { receipt } of receipts.slice(index + preparing.length, index + RECEIPTS_AT_ONCE)) {
      preparing.push(prepareFile(receipt, order, budget).catch(() => refuse('unreadable')));
    }
    const file = await (preparing.shift() as (typeof preparing)[number]);
    placed.push(await placeReceipt(pages, numbered, file, cover.language));
    onProgress(placed.length / receipts.length);
  }
  return placed;
}

/** The index, then every page of every receipt. A file that cannot be shown leaves a labelled gap. */
export async function receiptBookPdf(order: ReceiptBookOrder): Promise<ReceiptBook> {
  const book = await PDFDocument.create({ updateMetadata: false });
  const placed = await placeReceipts(book, order);

  // The index gives page numbers, which depend on its own length. A wrong guess prints it twice.
  const guessedPages = Math.ceil((placed.length + INDEX_OPENING_ROWS) / INDEX_ROWS_PER_PAGE);
  let report = receiptIndex(order.cover, placed, guessedPages);
  let index = await openReport(report);
  if (index.getPageCount() !== guessedPages) {
    report = receiptIndex(order.cover, placed, index.getPageCount());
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
