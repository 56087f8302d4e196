import { PDFDocument, type PDFFont, rgb, StandardFonts } from '@cantoo/pdf-lib';
import { PAGE, pageLabel, type Report } from '@childminder/core/report-layout';
import { printReport } from './print-report';

const FOOTER = { y: PAGE.margin / 2, size: 8, color: rgb(0.34, 0.38, 0.39) };
/** A phone draws the screen between two ticks. Each costs a timer, and a receipt takes about five objects. */
const OBJECTS_PER_TICK = 250;

export async function openReport(report: Report): Promise<PDFDocument> {
  return PDFDocument.load(await printReport(report), { updateMetadata: false });
}

// Drawn afterwards, because iOS's web view cannot number its pages.
function drawFooters(pdf: PDFDocument, { title, language }: Report, font: PDFFont): void {
  const pages = pdf.getPages();
  for (const [index, page] of pages.entries()) {
    const label = pageLabel(index + 1, pages.length, language);
    const x = page.getWidth() - PAGE.margin - font.widthOfTextAtSize(label, FOOTER.size);
    page.drawText(title, { ...FOOTER, font, x: PAGE.margin });
    page.drawText(label, { ...FOOTER, font, x });
  }
}

/** Adds the title and the page numbers, and gives the file's bytes. */
export function finishPdf(pdf: PDFDocument, report: Report): Promise<Uint8Array> {
  drawFooters(pdf, report, pdf.embedStandardFont(StandardFonts.Helvetica));
  pdf.setTitle(report.title);
  pdf.setAuthor(report.subtitle);
  pdf.setLanguage(report.language);
  return pdf.save({ useObjectStreams: false, objectsPerTick: OBJECTS_PER_TICK });
}

export async function reportPdf(report: Report): Promise<Uint8Array> {
  return finishPdf(await openReport(report), report);
}
