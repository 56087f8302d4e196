import { type YearFiles, type YearFilesInput, yearFiles } from '@childminder/core/accountant-package';
import type { NumberedReceipt } from '@childminder/core/receipt-book';
import { writeZip } from '@childminder/core/zip';
import { pause } from '../pause';
import { pdfs } from '../pdf/pdfs';
import type { ReceiptWithFile } from '../pdf/receipt-book-pdf';
import type { OutgoingFile } from '../share.types';
import { gatherReceipts, type ReceiptSource } from './gather-receipts';

export type PackageOrder = YearFilesInput & ReceiptSource;

interface BuiltFile extends OutgoingFile {
  readonly content: Uint8Array;
}

export interface BuiltPdf {
  readonly file: BuiltFile;
  /** The receipts whose pages are not in it. */
  readonly gaps: readonly NumberedReceipt[];
}

export interface BuiltPackage extends Pick<BuiltPdf, 'gaps'> {
  readonly files: readonly BuiltFile[];
  readonly zipped: () => OutgoingFile;
}

/** The rest of the bar is for the overview and the book's pages. */
const RECEIPTS_SHARE = 0.9;

const pdfFile = (name: string, content: Uint8Array): BuiltFile => ({
  name,
  mimeType: 'application/pdf',
  content,
});

async function overviewOf({ overview }: YearFiles): Promise<BuiltFile> {
  return pdfFile(overview.fileName, await pdfs.reportPdf(overview));
}

function receiptsOf(
  { receipts }: YearFiles,
  { readFile, onProgress }: ReceiptSource,
): Promise<ReceiptWithFile[]> {
  return gatherReceipts(receipts, {
    readFile,
    onProgress: (fraction) => onProgress(fraction * RECEIPTS_SHARE),
  });
}

async function receiptBookOf(receipts: readonly ReceiptWithFile[], order: PackageOrder): Promise<BuiltPdf> {
  const cover = { year: order.report.year, name: order.profile.displayName, language: order.language };
  const { fileName, bytes, gaps } = await pdfs.receiptBookPdf({ cover, receipts });
  return { file: pdfFile(fileName, bytes), gaps };
}

async function textFilesOf({ textFiles }: YearFiles): Promise<BuiltFile[]> {
  const files: BuiltFile[] = [];
  for (const text of textFiles()) {
    await pause();
    files.push({ ...text, content: new TextEncoder().encode(text.content) });
  }
  return files;
}

export async function buildOverview(order: PackageOrder): Promise<BuiltPdf> {
  return { file: await overviewOf(yearFiles(order)), gaps: [] };
}

export async function buildReceiptBook(order: PackageOrder): Promise<BuiltPdf> {
  return receiptBookOf(await receiptsOf(yearFiles(order), order), order);
}

export async function buildPackage(order: PackageOrder): Promise<BuiltPackage> {
  const planned = yearFiles(order);
  // The photos go first and alone: they and the typesetter each take much memory.
  const receipts = await receiptsOf(planned, order);
  const [overview, textFiles] = await Promise.all([overviewOf(planned), textFilesOf(planned)]);
  const { file, gaps } = await receiptBookOf(receipts, order);
  const files = [overview, file, ...textFiles];
  const entries = files.map(({ name, content }) => ({ path: name, content }));
  return {
    files,
    gaps,
    zipped: () => ({ name: planned.zipName, mimeType: 'application/zip', content: writeZip(entries) }),
  };
}
