import { type FileProblem, isCutShort, type ReceiptMimeType } from '@childminder/core/receipts';
import { receipt } from '@childminder/core/records';
import { accept, type Result, refuse } from '@childminder/core/result';
import { fileTypeFromBuffer } from 'file-type';
import { openImage } from './open-image';

const THUMBNAIL_PIXELS = 10_000;

/** The file's type by its content, provided that it opens. */
export async function checkFile(bytes: Uint8Array): Promise<Result<ReceiptMimeType, FileProblem>> {
  const found = await fileTypeFromBuffer(bytes).catch(() => undefined);
  const mimeType = receipt.shape.mimeType.safeParse(found?.mime).data;
  if (!mimeType) return refuse('file-type-unsupported');
  if (isCutShort(bytes, found?.ext)) return refuse('file-damaged');

  const opened =
    mimeType === 'application/pdf'
      ? await (await import('./pdf-pages')).withPdf(bytes, async () => undefined)
      : await openImage(bytes, THUMBNAIL_PIXELS);
  return opened.ok ? accept(mimeType) : opened;
}
