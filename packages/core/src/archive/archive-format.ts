import { strFromU8 } from 'fflate';
import * as z from 'zod';
import { type AnyRecord, isKnownKind, MAX_RECEIPT_BYTES, recordSchemas } from '../records';
import { accept, type Result, refuse } from '../result';
import { type LargeFile, readZip, type ZipEntry, type ZippedFile } from '../zip';

const FORMAT = 'childminder-admin-download';

/** Raise it when a record changes shape, upgrade older records in `openArchive`, and add a fixture. */
export const ARCHIVE_VERSION = 1;

const RECORDS_PATH = 'records.json';

/** About 200,000 records. */
const MAX_RECORDS_BYTES = 100 * 1024 * 1024;

/** A ZIP without the 64-bit extension ends at 4 GiB. This leaves room for the reports. */
export const MAX_ARCHIVE_RECEIPT_BYTES = 4_000_000_000;

const envelope = z.object({ format: z.literal(FORMAT), version: z.int().min(1) });

const contents = z.object({
  records: z.array(z.looseObject({ kind: z.string() })),
  /** Where each receipt's file is, by the receipt's id. */
  files: z.record(z.string(), z.string()),
});

/** The one file that the app reads back. All the others are receipts, or are there for people. */
export function recordsEntry(
  records: readonly AnyRecord[],
  files: Readonly<Record<string, string>>,
): ZipEntry {
  const content = JSON.stringify({ format: FORMAT, version: ARCHIVE_VERSION, files, records }, undefined, 1);
  return { path: RECORDS_PATH, content };
}

export type ArchiveProblem = 'not-a-download' | 'download-damaged' | 'download-too-new';

export interface Archive {
  readonly records: readonly AnyRecord[];
  /** Undefined when the download lacks the file, or it is damaged. */
  readReceipt(id: string): Promise<Uint8Array | undefined>;
}

async function readJson(entry: ZippedFile): Promise<unknown> {
  const bytes = await entry.read(MAX_RECORDS_BYTES);
  try {
    return bytes && JSON.parse(strFromU8(bytes));
  } catch {
    return undefined;
  }
}

/** Checks every record before giving any. Fields that this app does not know are kept. */
export async function openArchive(file: LargeFile): Promise<Result<Archive, ArchiveProblem>> {
  const entries = (await readZip(file)) ?? [];
  // A Mac unpacks a download by itself, and packing it again puts everything in a folder.
  const recordsFile = entries.find(({ path }) => `/${path}`.endsWith(`/${RECORDS_PATH}`));
  if (!recordsFile) return refuse('not-a-download');

  const json = await readJson(recordsFile);
  if (json === undefined) return refuse('download-damaged');
  const version = envelope.safeParse(json).data?.version;
  if (version === undefined) return refuse('not-a-download');
  if (version > ARCHIVE_VERSION) return refuse('download-too-new');

  const { data } = contents.safeParse(json);
  if (!data) return refuse('download-damaged');
  for (const record of data.records) {
    if (!isKnownKind(record.kind)) return refuse('download-too-new');
    if (!recordSchemas[record.kind].safeParse(record).success) return refuse('download-damaged');
  }

  const folder = recordsFile.path.slice(0, -RECORDS_PATH.length);
  const byPath = new Map(entries.map((entry) => [entry.path, entry]));
  return accept({
    records: data.records as AnyRecord[],
    readReceipt: async (id) => byPath.get(folder + data.files[id])?.read(MAX_RECEIPT_BYTES),
  });
}
