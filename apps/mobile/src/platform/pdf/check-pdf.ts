import { ParseSpeeds, PDFDocument } from '@cantoo/pdf-lib';
import { type FileProblem, isCutShort, MAX_PDF_PAGES } from '@childminder/core/receipts';
import { accept, type Result, refuse } from '@childminder/core/result';

/** The empty password opens a PDF that is only locked against editing. */
export function openReceiptPdf(bytes: Uint8Array): Promise<PDFDocument> {
  return PDFDocument.load(bytes, { password: '', updateMetadata: false, parseSpeed: ParseSpeeds.Fast });
}

/** Says whether the receipt book will be able to show it. */
export async function checkPdf(bytes: Uint8Array): Promise<Result<void, FileProblem>> {
  if (isCutShort(bytes, 'pdf')) return refuse('file-damaged');
  try {
    const pageCount = (await openReceiptPdf(bytes)).getPageCount();
    if (pageCount > MAX_PDF_PAGES) return refuse('pdf-too-many-pages');
    return pageCount > 0 ? accept(undefined) : refuse('file-damaged');
  } catch (error) {
    const isLocked = /needs password|password incorrect/i.test(String(error));
    return refuse(isLocked ? 'file-password-locked' : 'file-damaged');
  }
}
