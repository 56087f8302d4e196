import type { AnyRecord, Change, Kind, WriteResult } from '../records';
import { accept, type Result, refuse } from '../result';
import type { LargeFile } from '../zip';
import { type ArchiveProblem, openArchive } from './archive-format';

/** What setting up and looking around leave behind. */
const SETTINGS: ReadonlySet<Kind> = new Set(['profile', 'situation', 'deductionChoice', 'exportJob']);

/** A download is loaded only into an empty account, so that nothing is overwritten or counted twice. */
function isEmptyAccount(records: readonly AnyRecord[]): boolean {
  return records.every(({ kind }) => SETTINGS.has(kind));
}

/** The download takes the place of what Setup made, whose tax situation would overrule her real one. */
function restoreChange(
  archived: readonly AnyRecord[],
  present: readonly AnyRecord[],
  userId: string,
): Change {
  const archivedIds = new Set(archived.map(({ id }) => id));
  return {
    save: archived.map((record) => (record.kind === 'profile' ? { ...record, userId } : record)),
    remove: present.filter(({ id, kind }) => kind !== 'profile' && !archivedIds.has(id)).map(({ id }) => id),
  };
}

export type RestoreProblem = ArchiveProblem | 'not-empty' | 'storage-full' | 'failed';

interface RestoreOrder {
  readonly file: LargeFile;
  readonly store: {
    readonly userId: string;
    allRecords(): Promise<AnyRecord[]>;
    write(change: Change): Promise<WriteResult>;
  };
  /** Keeps a receipt's file on the device, and queues its upload. */
  readonly addFile: (id: string, bytes: Uint8Array) => Promise<Result<unknown>>;
  /** Throw from it to stop. */
  readonly onProgress: (fraction: number) => void;
}

function storageProblem(problem: string): Result<never, RestoreProblem> {
  return refuse(problem === 'storage-full' ? problem : 'failed');
}

/** The records go in last, in one write. Until then the account is still empty, so she can try again. */
export async function restoreArchive(
  order: RestoreOrder,
): Promise<Result<{ missingCount: number }, RestoreProblem>> {
  const { file, store, addFile, onProgress } = order;
  const archive = await openArchive(file);
  if (!archive.ok) return archive;
  if (!isEmptyAccount(await store.allRecords())) return refuse('not-empty');

  const { records, readReceipt } = archive.value;
  const receipts = records.filter(({ kind }) => kind === 'receipt');
  let missingCount = 0;
  for (const [index, { id }] of receipts.entries()) {
    const bytes = await readReceipt(id);
    const added = bytes && (await addFile(id, bytes));
    if (!added) missingCount += 1;
    else if (!added.ok) return storageProblem(added.problem);
    onProgress((index + 1) / (receipts.length + 1));
  }

  // Another device may have synced something meanwhile.
  const present = await store.allRecords();
  if (!isEmptyAccount(present)) return refuse('not-empty');
  onProgress(1);
  const written = await store.write(restoreChange(records, present, store.userId));
  return written.ok ? accept({ missingCount }) : storageProblem(written.problem);
}
