import { degrees, type PDFDocument, type PDFFont, type PDFPage, StandardFonts } from '@cantoo/pdf-lib';
import type { PixelSize } from '@childminder/core/receipts';
import { PAGE } from '@childminder/core/report-layout';
import { openReceiptPdf } from './check-pdf';

const PAGE_SIZE: [number, number] = [PAGE.width, PAGE.height];
const CAPTION_Y = PAGE.height - PAGE.margin;

/** Between the caption and the footer. */
const FRAME = {
  width: PAGE.width - 2 * PAGE.margin,
  top: CAPTION_Y - 14,
  height: CAPTION_Y - 14 - PAGE.margin,
};

/** A small receipt is enlarged, but not into a blur. */
const MAX_ENLARGEMENT = 1.5;

interface Placement extends PixelSize {
  readonly x: number;
  readonly y: number;
  readonly scale: number;
}

/** As large as fits, centred at the top of the frame. */
function placeInFrame(size: PixelSize): Placement {
  const scale = Math.min(MAX_ENLARGEMENT, FRAME.width / size.width, FRAME.height / size.height);
  const width = size.width * scale;
  const height = size.height * scale;
  return { x: (PAGE.width - width) / 2, y: FRAME.top - height, width, height, scale };
}

/** Draws one of a PDF's pages on a new page of that same PDF, turned and cropped as a viewer shows it. */
async function framedCopy(source: PDFDocument, original: PDFPage): Promise<void> {
  const page = source.addPage(PAGE_SIZE);
  if (!original.node.Contents()) return;

  const crop = original.getCropBox();
  const box = { left: crop.x, bottom: crop.y, right: crop.x + crop.width, top: crop.y + crop.height };
  const quarterTurns = ((Math.round(original.getRotation().angle / 90) % 4) + 4) % 4;
  const shown = quarterTurns % 2 === 0 ? crop : { width: crop.height, height: crop.width };
  const { x, y, width, height, scale } = placeInFrame(shown);
  // A page turns clockwise about its lower left corner, which then lies in another corner of its place.
  page.drawPage(await source.embedPage(original, box), {
    x: quarterTurns >= 2 ? x + width : x,
    y: quarterTurns === 1 || quarterTurns === 2 ? y + height : y,
    xScale: scale,
    yScale: scale,
    rotate: degrees(-90 * quarterTurns),
  });
}

/** The pages of a receipt book after its index. */
export class ReceiptPages {
  private readonly regular: PDFFont;
  private readonly bold: PDFFont;

  constructor(readonly book: PDFDocument) {
    this.regular = book.embedStandardFont(StandardFonts.Helvetica);
    this.bold = book.embedStandardFont(StandardFonts.HelveticaBold);
  }

  async addPhoto(jpeg: Uint8Array): Promise<PDFPage[]> {
    const image = await this.book.embedJpg(jpeg);
    const page = this.book.addPage(PAGE_SIZE);
    page.drawImage(image, placeInFrame(image));
    return [page];
  }

  /** Throws on a damaged or locked PDF, and then leaves the book as it was. */
  async addPdf(bytes: Uint8Array): Promise<PDFPage[]> {
    const source = await openReceiptPdf(bytes);
    const originals = [...source.getPages()];
    if (originals.length === 0) throw new Error('The PDF has no pages');
    // What was filled in on a form lies on top of its page, and would not be drawn with it.
    if (source.catalog.getAcroForm()) source.getForm().flatten({ updateFieldAppearances: false });
    for (const original of originals) await framedCopy(source, original);
    const pages = await this.book.copyPages(source, source.getPageIndices().slice(originals.length));
    return pages.map((page) => this.book.addPage(page));
  }

  addGap(reason: string): PDFPage[] {
    const page = this.book.addPage(PAGE_SIZE);
    page.drawText(reason, { x: PAGE.margin, y: FRAME.top - 24, size: 12, font: this.regular });
    return [page];
  }

  caption(page: PDFPage, number: string, details: readonly string[]): void {
    const line = details.join('  ·  ');
    const x = PAGE.width - PAGE.margin - this.regular.widthOfTextAtSize(line, 10);
    page.drawText(number, { x: PAGE.margin, y: CAPTION_Y, size: 14, font: this.bold });
    page.drawText(line, { x, y: CAPTION_Y, size: 10, font: this.regular });
  }
}
