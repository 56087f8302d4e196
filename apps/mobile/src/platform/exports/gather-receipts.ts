import { type NumberedReceipt, type PhotoBudget, photoBudget } from '@childminder/core/receipt-book';
import type { Receipt } from '@childminder/core/records';
import { accept, refuse } from '@childminder/core/result';
import type { ReceiptWithFile } from '../pdf/receipt-book-pdf';
import { preparePhoto } from '../photo';

/** Decoding runs outside the screen's thread, so a few at once is faster. Each takes some 30 MB. */
const RECEIPTS_AT_ONCE = 4;

export interface ReceiptSource {
  /** Undefined when the file is neither on this device nor within reach. */
  readonly readFile: (receipt: Receipt) => Promise<Uint8Array | undefined>;
  /** Throw from it to stop. */
  readonly onProgress: (fraction: number) => void;
}

async function fileForBook(
  receipt: Receipt,
  { readFile }: ReceiptSource,
  budget: PhotoBudget,
): Promise<ReceiptWithFile['file']> {
  const bytes = await readFile(receipt);
  if (!bytes) return refuse('missing');
  if (receipt.mimeType === 'application/pdf') return accept(bytes);

  // Always redrawn: pdf-lib ignores a JPEG's orientation, and takes seconds for one PNG.
  const photo = await preparePhoto(bytes, budget.next());
  if (!photo.ok) return refuse('unreadable');
  budget.spend(photo.value);
  return accept(photo.value.bytes);
}

/** Reads each receipt's file, and shrinks the photos so that together they fit in a mail. */
export async function gatherReceipts(
  receipts: readonly NumberedReceipt[],
  source: ReceiptSource,
): Promise<ReceiptWithFile[]> {
  const budget = photoBudget(receipts.map(({ receipt }) => receipt));
  const gathered: ReceiptWithFile[] = [];
  let done = 0;
  // All loops draw from one iterator, so each takes the next receipt that no other has.
  const waiting = receipts.entries();
  async function gather(): Promise<void> {
    for (const [index, numbered] of waiting) {
      const file = await fileForBook(numbered.receipt, source, budget).catch(() => refuse('unreadable'));
      gathered[index] = { ...numbered, file };
      source.onProgress(++done / receipts.length);
    }
  }
  await Promise.all(Array.from({ length: RECEIPTS_AT_ONCE }, gather));
  return gathered;
}
