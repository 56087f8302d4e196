import { PDFDocument } from '@cantoo/pdf-lib';
import { formatCents } from '@childminder/core/amounts';
import { formatTypedDay } from '@childminder/core/dates';
import type { Expense, Receipt } from '@childminder/core/records';
import sharp from 'sharp';

export interface ReceiptFile {
  readonly bytes: Uint8Array;
  readonly mimeType: Receipt['mimeType'];
}

const LINE_HEIGHT = 48;

function linesOf({ counterparty = '', date, description, amountCents }: Expense): string[] {
  const amount = formatCents(amountCents, 'nl');
  return [
    counterparty,
    'Voorbeeldstraat 1, Voorbeeldstad',
    '',
    `Datum ${formatTypedDay(date)}`,
    '',
    description,
    '',
    `TOTAAL ${amount}`,
    '',
    'Voorbeeld uit de demo',
  ];
}

/** The demo's own words hold nothing that XML needs escaped. */
export async function drawTillReceipt(expense: Expense): Promise<ReceiptFile> {
  const lines = linesOf(expense).map(
    (line, index) => `<text x="60" y="${100 + index * LINE_HEIGHT}">${line}</text>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="720" height="660" font-family="monospace" font-size="30">
    <rect width="100%" height="100%" fill="#fbfaf5"/>${lines.join('')}</svg>`;
  return { bytes: await sharp(Buffer.from(svg)).jpeg().toBuffer(), mimeType: 'image/jpeg' };
}

export async function drawInvoice(expense: Expense): Promise<ReceiptFile> {
  const pdf = await PDFDocument.create();
  pdf.addPage().drawText(linesOf(expense).join('\n'), { x: 60, y: 760, size: 14 });
  return { bytes: await pdf.save(), mimeType: 'application/pdf' };
}
