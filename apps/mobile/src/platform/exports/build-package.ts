import { type YearFiles, type YearFilesInput, yearFiles } from '@childminder/core/accountant-package';
import type { NumberedReceipt } from '@childminder/core/receipt-book';
import { writeZip } from '@childminder/core/zip';
import { type ReceiptBookOrder, receiptBookPdf } from '../pdf/receipt-book-pdf';
import { reportPdf } from '../pdf/report-pdf';
import type { OutgoingFile } from '../share.types';

export type PackageOrder = YearFilesInput & Pick<ReceiptBookOrder, 'readFile' | 'onProgress'>;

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

/** The rest of the bar is for the index and for saving. */
const RECEIPTS_SHARE = 0.9;

const pdfFile = (name: string, content: Uint8Array): BuiltFile => ({
  name,
  mimeType: 'application/pdf',
  content,
});

async function overviewOf({ overview }: YearFiles): Promise<BuiltFile> {
  return pdfFile(overview.fileName, await reportPdf(overview));
}

async function receiptBookOf({ receipts }: YearFiles, order: PackageOrder): Promise<BuiltPdf> {
  const { report, profile, language, readFile, onProgress } = order;
  const { fileName, bytes, gaps } = await receiptBookPdf({
    cover: { year: report.year, name: profile.displayName, language },
    receipts,
    readFile,
    onProgress: (fraction) => onProgress(fraction * RECEIPTS_SHARE),
  });
  return { file: pdfFile(fileName, bytes), gaps };
}

export async function buildOverview(order: PackageOrder): Promise<BuiltPdf> {
  return { file: await overviewOf(yearFiles(order)), gaps: [] };
}

export function buildReceiptBook(order: PackageOrder): Promise<BuiltPdf> {
  return receiptBookOf(yearFiles(order), order);
}

export async function buildPackage(order: PackageOrder): Promise<BuiltPackage> {
  const planned = yearFiles(order);
  // One after the other, since the typesetter and the photos each take much memory.
  const overview = await overviewOf(planned);
  const { file, gaps } = await receiptBookOf(planned, order);
  const textFiles = planned.textFiles.map((text) => ({
    ...text,
    content: new TextEncoder().encode(text.content),
  }));
  const files = [overview, file, ...textFiles];
  const entries = files.map(({ name, content }) => ({ path: name, content }));
  return {
    files,
    gaps,
    zipped: () => ({ name: planned.zipName, mimeType: 'application/zip', content: writeZip(entries) }),
  };
}
