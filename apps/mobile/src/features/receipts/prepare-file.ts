import {
  type FileProblem,
  isCutShort,
  MAX_IMAGE_PIXELS,
  type ReceiptMimeType,
} from '@childminder/core/receipts';
import { MAX_RECEIPT_BYTES } from '@childminder/core/records';
import { accept, type Result, refuse } from '@childminder/core/result';
import { type ImageMeta, imageMeta } from 'image-meta';
import { storageProblemOf } from '@/data/storage/storage-problem';
import { preparePhoto } from '@/platform/photo';

/** Small print on an A4 page stays legible, at well under a megabyte. */
const RECEIPT_PHOTO = { maxPixels: 5_000_000, quality: 0.8 };
const PHOTO_TYPES = ['jpg', 'png', 'heic', 'webp'];

interface PreparedFile {
  readonly bytes: Uint8Array;
  readonly mimeType: ReceiptMimeType;
}

type Prepared = Result<PreparedFile, FileProblem>;

async function checkPdf(bytes: Uint8Array): Promise<Prepared> {
  const { pdfs } = await import('@/platform/file-tools');
  const checked = await pdfs.checkPdf(bytes);
  return checked.ok ? accept({ bytes, mimeType: 'application/pdf' }) : checked;
}

function readImageHeader(bytes: Uint8Array): Result<ImageMeta, FileProblem> {
  try {
    const header = imageMeta(bytes);
    return PHOTO_TYPES.includes(header.type ?? '') ? accept(header) : refuse('file-type-unsupported');
  } catch (error) {
    return refuse(
      /unsupported file type: undefined/i.test(String(error)) ? 'file-type-unsupported' : 'file-damaged',
    );
  }
}

async function redrawImage(bytes: Uint8Array): Promise<Prepared> {
  const header = readImageHeader(bytes);
  if (!header.ok) return header;
  if (header.value.width * header.value.height > MAX_IMAGE_PIXELS) return refuse('image-too-many-pixels');

  if (isCutShort(bytes, header.value.type)) return refuse('file-damaged');

  const photo = await preparePhoto(bytes, RECEIPT_PHOTO);
  if (photo.ok) return accept({ bytes: photo.value.bytes, mimeType: 'image/jpeg' });
  return header.value.type === 'heic' ? refuse('heic-unsupported') : photo;
}

/** Judges a file by its content. A PDF stays as it is; any photo becomes an upright JPEG. */
export async function prepareReceiptFile(bytes: Uint8Array): Promise<Prepared> {
  const isPdf = String.fromCharCode(...bytes.subarray(0, 5)) === '%PDF-';
  const prepared = await (isPdf ? checkPdf(bytes) : redrawImage(bytes)).catch((error: unknown) =>
    refuse(storageProblemOf(error) === 'storage-full' ? 'storage-full' : 'file-unreadable'),
  );
  return prepared.ok && prepared.value.bytes.length > MAX_RECEIPT_BYTES ? refuse('file-too-large') : prepared;
}
