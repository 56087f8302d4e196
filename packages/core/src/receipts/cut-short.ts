const [MARKER, START_OF_SCAN, END_OF_IMAGE] = [0xff, 0xda, 0xd9];

const ascii = (text: string): number[] => Array.from(text, (letter) => letter.charCodeAt(0));

function lastIndexOf(bytes: Uint8Array, wanted: readonly number[]): number {
  let at = bytes.length - wanted.length;
  while (at >= 0 && !wanted.every((byte, offset) => bytes[at + offset] === byte)) at--;
  return Math.max(at, -1);
}

/** The segments before the picture may hold a thumbnail, with an end marker of its own. */
function startOfJpegPicture(bytes: Uint8Array): number {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  let offset = 2;
  while (offset + 4 <= bytes.length && bytes[offset + 1] !== START_OF_SCAN) {
    offset += bytes[offset + 1] === MARKER ? 1 : 2 + view.getUint16(offset + 2);
  }
  return offset;
}

/** Viewers draw half a file without complaint, and the total is in the other half. Bytes after the end are fine. */
export function isCutShort(bytes: Uint8Array, extension: string | undefined): boolean {
  if (extension === 'jpg') return lastIndexOf(bytes, [MARKER, END_OF_IMAGE]) < startOfJpegPicture(bytes);
  if (extension === 'png') return lastIndexOf(bytes, ascii('IEND')) === -1;
  if (extension !== 'pdf') return false;
  // A PDF may have several parts, each with an end of its own.
  const end = lastIndexOf(bytes, ascii('%%EOF'));
  return end === -1 || lastIndexOf(bytes.subarray(end), ascii(' 0 obj')) !== -1;
}
