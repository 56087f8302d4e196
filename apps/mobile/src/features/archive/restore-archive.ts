import { type ArchiveProblem, isEmptyAccount, openArchive, restoreChange } from '@childminder/core/archive';
import { accept, type Result, refuse } from '@childminder/core/result';
import type { LargeFile } from '@childminder/core/zip';
import type { Store } from '@/data';
import type { OnProgress } from '@/ui/long-task';

export type RestoreProblem = ArchiveProblem | 'not-empty' | 'storage-full' | 'failed';

interface RestoreOrder {
  readonly file: LargeFile;
  readonly store: Store;
  /** Keeps a receipt's file on the device, and queues its upload. */
  readonly addFile: (id: string, bytes: Uint8Array) => Promise<Result<unknown>>;
  readonly onProgress: OnProgress;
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
