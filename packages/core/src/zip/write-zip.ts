import { strToU8, Zip, ZipDeflate, ZipPassThrough } from 'fflate';

export interface ZipEntry {
  readonly path: string;
  /** Text is compressed. Bytes are photos and PDFs, which are compressed already. */
  readonly content: string | Uint8Array;
}

/** A larger entry is worked through in slices, with a pause after each in which the screen can draw. */
const SLICE_BYTES = 1024 * 1024;

/** The ZIP file in pieces, so that only one entry is in memory at a time. */
export async function* writeZip(
  entries: Iterable<ZipEntry> | AsyncIterable<ZipEntry>,
): AsyncGenerator<Uint8Array> {
  const pieces: Uint8Array[] = [];
  const zip = new Zip((error, piece) => {
    if (error) throw error;
    pieces.push(piece);
  });
  for await (const { path, content } of entries) {
    const isText = typeof content === 'string';
    const entry = isText ? new ZipDeflate(path) : new ZipPassThrough(path);
    zip.add(entry);
    let rest = isText ? strToU8(content) : content;
    for (; rest.length > SLICE_BYTES; rest = rest.subarray(SLICE_BYTES)) {
      entry.push(rest.subarray(0, SLICE_BYTES));
      yield* pieces.splice(0);
      await new Promise((resume) => setTimeout(resume));
    }
    entry.push(rest, true);
    yield* pieces.splice(0);
  }
  zip.end();
  yield* pieces;
}
