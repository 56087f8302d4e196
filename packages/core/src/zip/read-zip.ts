import { inflateSync, strFromU8, ZipPassThrough } from 'fflate';

// fflate needs a whole ZIP in memory, and its streaming reader can mistake the bytes of a photo for the
// next header. Years of receipts fit neither, so the table of contents is read here (APPNOTE 4.3).

/** A file that is read where it lies. */
export interface LargeFile {
  readonly sizeBytes: number;
  read(offset: number, length: number): Promise<Uint8Array>;
}

export interface ZippedFile {
  readonly path: string;
  /** Undefined when it is damaged, or larger than `maxBytes`. */
  read(maxBytes: number): Promise<Uint8Array | undefined>;
}

const END_SIGNATURE = 0x06054b50;
const END_BYTES = 22;
const MAX_COMMENT_BYTES = 0xffff;
const MAX_CONTENTS_BYTES = 16 * 1024 * 1024;
const CONTENTS_HEADER_BYTES = 46;
const LOCAL_HEADER_BYTES = 30;
const STORED = 0;

const viewOf = (bytes: Uint8Array): DataView => new DataView(bytes.buffer, bytes.byteOffset, bytes.length);

function checksumOf(bytes: Uint8Array): number {
  const entry = new ZipPassThrough('');
  entry.ondata = () => {};
  entry.push(bytes, true);
  return entry.crc >>> 0;
}

async function readEntry(
  file: LargeFile,
  header: DataView,
  maxBytes: number,
): Promise<Uint8Array | undefined> {
  const packedBytes = header.getUint32(20, true);
  const sizeBytes = header.getUint32(24, true);
  const offset = header.getUint32(42, true);
  if (Math.max(packedBytes, sizeBytes) > maxBytes) return undefined;

  const local = viewOf(await file.read(offset, LOCAL_HEADER_BYTES));
  const start = offset + LOCAL_HEADER_BYTES + local.getUint16(26, true) + local.getUint16(28, true);
  const packed = await file.read(start, packedBytes);
  const stored = header.getUint16(10, true) === STORED;
  const bytes = stored ? packed : inflateSync(packed, { out: new Uint8Array(sizeBytes) });
  return checksumOf(bytes) === header.getUint32(16, true) ? bytes : undefined;
}

async function readContents(file: LargeFile): Promise<Uint8Array | undefined> {
  const tailBytes = Math.min(file.sizeBytes, END_BYTES + MAX_COMMENT_BYTES);
  const tail = viewOf(await file.read(file.sizeBytes - tailBytes, tailBytes));
  for (let end = tailBytes - END_BYTES; end >= 0; end--) {
    if (tail.getUint32(end, true) !== END_SIGNATURE) continue;
    const length = tail.getUint32(end + 12, true);
    const offset = tail.getUint32(end + 16, true);
    return length <= MAX_CONTENTS_BYTES && offset + length <= file.sizeBytes
      ? file.read(offset, length)
      : undefined;
  }
  return undefined;
}

/** Undefined when the file is no ZIP, or is cut short. */
export async function readZip(file: LargeFile): Promise<ZippedFile[] | undefined> {
  const contents = await readContents(file);
  if (!contents) return undefined;

  const entries: ZippedFile[] = [];
  for (let at = 0; at + CONTENTS_HEADER_BYTES <= contents.length; ) {
    const header = viewOf(contents.subarray(at));
    const nameEnd = at + CONTENTS_HEADER_BYTES + header.getUint16(28, true);
    entries.push({
      path: strFromU8(contents.subarray(at + CONTENTS_HEADER_BYTES, nameEnd)),
      read: (maxBytes) => readEntry(file, header, maxBytes).catch(() => undefined),
    });
    at = nameEnd + header.getUint16(30, true) + header.getUint16(32, true);
  }
  return entries;
}
