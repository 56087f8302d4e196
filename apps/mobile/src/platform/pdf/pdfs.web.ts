import { workerPool } from '../web-worker';
import type { pdfTools } from './pdf-tools';

const ask = workerPool(() => new Worker(new URL('./pdfs.worker', window.location.href)));

export const pdfs: typeof pdfTools = {
  checkPdf: (bytes) => ask(['checkPdf', bytes]),
  reportPdf: (report) => ask(['reportPdf', report]),
  receiptBookPdf: (book) =>
    ask(
      ['receiptBookPdf', book],
      book.receipts.flatMap(({ file }) => (file.ok ? [file.value.buffer] : [])),
    ),
};
