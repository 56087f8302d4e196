import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { detect } from 'chardet';
import { type Unzipped, unzipSync } from 'fflate';
import { FileRefusal, MAX_IMPORT_BYTES, refuseFile, type Table, withinPart } from '../import-tables';
import { readWorkbook } from './workbook';

/** A file, a file from a ZIP or a sheet of a workbook. Text has `\n` for every line end. */
export type FilePart = { readonly name?: string | undefined } & (
  | { readonly text: string }
  | { readonly table: Table }
);

const ENCODING_SAMPLE_BYTES = 32_768;
const MAX_ZIP_ENTRIES = 5000;
const SYSTEM_FILE = /(?:^|\/)(?:__MACOSX\/|\.[^./])|\/$/;

function startsWith(bytes: Uint8Array, signature: string): boolean {
  return [...signature].every((character, index) => bytes[index] === character.charCodeAt(0));
}

const isPdf = (bytes: Uint8Array): boolean => startsWith(bytes, '%PDF');

/** What a library throws on a file that it cannot read becomes a refusal. */
function orUnreadable<Value>(read: () => Value): Value {
  try {
    return read();
  } catch (error) {
    if (error instanceof FileRefusal) throw error;
    return refuseFile('file-unreadable');
  }
}

function textOf(bytes: Uint8Array): string {
  // chardet takes a second for four megabytes, so it gets the stretch around the first accent.
  const start = Math.max(0, bytes.findIndex((byte) => byte > 127) - ENCODING_SAMPLE_BYTES / 2);
  const sample = bytes.subarray(start, start + ENCODING_SAMPLE_BYTES);
  return orUnreadable(() => new TextDecoder(detect(sample) ?? undefined).decode(bytes)).replace(
    /\r\n?/g,
    '\n',
  );
}

function unzip(bytes: Uint8Array): Unzipped {
  let entries = 0;
  let totalBytes = 0;
  return orUnreadable(() =>
    unzipSync(bytes, {
      filter({ size, originalSize }) {
        entries += 1;
        totalBytes += Math.max(size, originalSize);
        return (totalBytes <= MAX_IMPORT_BYTES && entries <= MAX_ZIP_ENTRIES) || refuseFile('file-too-large');
      },
    }),
  );
}

/** Goes by the content, never by the file's name. */
export async function openFile(bytes: Uint8Array): Promise<FilePart[]> {
  if (bytes.length > MAX_IMPORT_BYTES) refuseFile('file-too-large');
  if (isPdf(bytes)) refuseFile('file-is-pdf');
  if (startsWith(bytes, '\xd0\xcf\x11\xe0')) refuseFile('file-is-old-excel');
  if (!startsWith(bytes, 'PK\x03\x04')) {
    const text = textOf(bytes);
    return /\S/.test(text) ? [{ text }] : refuseFile('file-empty');
  }

  const entries = unzip(bytes);
  if ('xl/workbook.xml' in entries) {
    return (await readWorkbook(entries)).map((table) => ({ name: table.name, table }));
  }
  const files = Object.entries(entries).filter(
    ([name, content]) => !SYSTEM_FILE.test(name) && !isPdf(content),
  );
  if (files.length === 0 && Object.values(entries).some(isPdf)) refuseFile('file-is-pdf');
  return files.map(([name, content]) => ({ name, text: withinPart(name, () => textOf(content)) }));
}
