import { degrees, PDFDocument } from '@cantoo/pdf-lib';
import type { Report } from '@childminder/core/report-layout';
import { accept } from '@childminder/core/result';
import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { expect, test, vi } from 'vitest';
import { reportBody } from '../../../../../packages/core/src/report-layout/report';
import { type ReceiptBook, receiptBookPdf } from './receipt-book-pdf';

const INDEX_PAGES = 2;
const printed: Report[] = [];

vi.mock('./print-report', () => ({
  async printReport(report: Report) {
    printed.push(report);
    const pdf = await PDFDocument.create();
    for (let page = 0; page < INDEX_PAGES; page++) pdf.addPage();
    return pdf.save();
  },
}));

async function aPdf(change: (pdf: PDFDocument) => void = () => {}): Promise<Uint8Array> {
  const pdf = await PDFDocument.create();
  pdf.addPage([300, 500]).drawText('Totaal', { x: 20, y: 20, size: 10 });
  change(pdf);
  return pdf.save();
}

function bookOf(files: readonly Uint8Array[]): Promise<ReceiptBook> {
  const receipt = { kind: 'receipt', date: '2026-03-04', mimeType: 'application/pdf', sizeBytes: 1 } as const;
  return receiptBookPdf({
    cover: { year: 2026, name: 'Anna', language: 'en' },
    receipts: files.map((file, index) => ({
      number: `B${index}`,
      receipt: { ...receipt, id: String(index) },
      booking: undefined,
      file: accept(file),
    })),
  });
}

/** A reader leaves out text that falls off the page. */
async function receiptPagesOf({ bytes }: ReceiptBook): Promise<string[]> {
  const pdf = await getDocument({ data: bytes, verbosity: 0 }).promise;
  const numbers = Array.from({ length: pdf.numPages - INDEX_PAGES }, (_, index) => INDEX_PAGES + index + 1);
  const contents = await Promise.all(
    numbers.map(async (number) => (await pdf.getPage(number)).getTextContent()),
  );
  return contents.map(({ items }) => items.map((item) => ('str' in item ? item.str : '')).join(''));
}

test('a locked or damaged PDF leaves a labelled gap, and the book still builds', async () => {
  const book = await bookOf([
    await aPdf((pdf) => pdf.encrypt({ userPassword: 'geheim', ownerPassword: 'eigenaar' })),
    (await aPdf()).subarray(0, 40),
    await aPdf((pdf) => pdf.encrypt({ userPassword: '', ownerPassword: 'eigenaar' })),
  ]);
  expect(book.gaps.map(({ number }) => number)).toEqual(['B0', 'B1']);
  expect(await receiptPagesOf(book)).toEqual([
    expect.stringContaining('could not be opened'),
    expect.stringContaining('could not be opened'),
    expect.stringContaining('Totaal'),
  ]);
});

test('a turned page stays on the page, and what was filled in on a form shows', async () => {
  const turned = [90, 180, 270, -90].map((angle) =>
    aPdf((pdf) => pdf.getPage(0).setRotation(degrees(angle))),
  );
  const form = aPdf((pdf) => {
    const field = pdf.getForm().createTextField('amount');
    field.setText('41,25');
    field.addToPage(pdf.getPage(0), { x: 20, y: 100 });
  });
  const pages = await receiptPagesOf(await bookOf(await Promise.all([...turned, form])));
  expect(pages).toEqual(Array(5).fill(expect.stringContaining('Totaal')));
  expect(pages[4]).toContain('41,25');
});

test('a signed invoice, whose signature has no appearance, shows', async () => {
  // pdf-lib logs the field that it skips.
  vi.spyOn(console, 'error').mockImplementationOnce(() => {});
  const signed = await aPdf((pdf) => {
    const page = pdf.getPage(0);
    const widget = { FT: 'Sig', Subtype: 'Widget', Rect: [0, 0, 0, 0], P: page.ref };
    const signature = pdf.context.register(pdf.context.obj(widget));
    pdf.catalog.getOrCreateAcroForm().addField(signature);
    page.node.addAnnot(signature);
  });
  expect(await receiptPagesOf(await bookOf([signed]))).toEqual([expect.stringContaining('Totaal')]);
});

test('the index counts its own pages, and those of earlier receipts, blank ones too', async () => {
  await bookOf([await aPdf((pdf) => pdf.addPage()), await aPdf()]);
  const index = reportBody(printed.at(-1) as Report);
  expect(index.match(/\d+(?=<\/td><\/tr>)/g)).toEqual(['3', '5']);
});
