import type { Day } from '@childminder/core/dates';
import { type ImportTrace, takeBack, traceOf } from '@childminder/core/import-undo';
import { type Books, booksOf, type WriteResult } from '@childminder/core/records';
import { accept } from '@childminder/core/result';
import { deviceValue, type Store } from '@/data';
import { newId } from '@/platform/ids';

const MAX_REMEMBERED = 6;

export interface PastImport {
  readonly id: string;
  /** Of the file or the sheet. */
  readonly name: string;
  readonly day: Day;
  readonly bookingCount: number;
  readonly trace: ImportTrace;
}

/** Newest first. */
export const pastImports = deviceValue<readonly PastImport[]>('past-imports', []);

/** Lists the import or not, as the write has it. Undoing the write reverses that too. */
async function listedAs(
  isListed: boolean,
  past: PastImport,
  written: WriteResult,
  store: Store,
): Promise<WriteResult> {
  if (!written.ok) return written;
  const others = store.device.get(pastImports).filter(({ id }) => id !== past.id);
  await store.device.set(pastImports, isListed ? [past, ...others].slice(0, MAX_REMEMBERED) : others);
  return accept({ undo: async () => listedAs(!isListed, past, await written.value.undo(), store) });
}

interface NewImport extends Pick<PastImport, 'name' | 'day'> {
  readonly save: Parameters<typeof traceOf>[0];
  /** Of all years, as they were when she chose the file. */
  readonly books: Books;
}

export async function writeImport({ name, day, save, books }: NewImport, store: Store): Promise<WriteResult> {
  const written = await store.write({ save, basedOn: [...books.income, ...books.expense] });
  if (save.length === 0) return written;
  const bookingCount = save.filter(({ kind }) => kind !== 'category').length;
  return listedAs(
    true,
    { id: newId(), name, day, bookingCount, trace: traceOf(save, books) },
    written,
    store,
  );
}

export async function takeBackImport(past: PastImport, store: Store): Promise<WriteResult> {
  const written = await store.write(takeBack(past.trace, booksOf(await store.allRecords())));
  return listedAs(false, past, written, store);
}
