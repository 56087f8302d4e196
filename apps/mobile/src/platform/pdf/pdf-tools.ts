import { checkPdf } from './check-pdf';
import { receiptBookPdf } from './receipt-book-pdf';
import { reportPdf } from './report-pdf';

/** The work that takes a PDF library. The app reaches it through `pdfs`, which on the web runs it in a worker. */
export const pdfTools = { checkPdf, receiptBookPdf, reportPdf };
