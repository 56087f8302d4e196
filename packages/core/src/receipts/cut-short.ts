const [MARKER, START_OF_SCAN, END_OF_IMAGE] = [0xff, 0xda, 0xd9];

function jpegIsCutShort(view: DataView): boolean {
  // The segments before the picture may hold a thumbnail, with an end marker of its own.
  let offset = 2;
  while (offset + 4 <= view.byteLength && view.getUint8(offset + 1) !== START_OF_SCAN) {
    offset += view.getUint8(offset + 1) === MARKER ? 1 : 2 + view.getUint16(offset + 2);
  }
  const bytes = new Uint8Array(view.buffer, view.byteOffset, view.byteLength);
  for (let at = bytes.indexOf(MARKER, offset); at !== -1; at = bytes.indexOf(MARKER, at + 1)) {
    if (bytes[at + 1] === END_OF_IMAGE) return false;
  }
  return true;
}

const PNG_SIGNATURE_BYTES = 8;
const PNG_CHUNK_FRAME_BYTES = 12;
const IEND = 0x49454e44;

function pngIsCutShort(view: DataView): boolean {
  let offset = PNG_SIGNATURE_BYTES;
  for (; offset + 8 <= view.byteLength; offset += PNG_CHUNK_FRAME_BYTES + view.getUint32(offset)) {
    if (view.getUint32(offset + 4) === IEND) return false;
  }
  return true;
}

/** Browsers and phones draw half a photo without complaint, and the total is in the other half. */
export function isCutShort(bytes: Uint8Array, type: string | undefined): boolean {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  return (type === 'jpg' && jpegIsCutShort(view)) || (type === 'png' && pngIsCutShort(view));
}
