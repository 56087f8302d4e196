import { useUploads } from '@/features/receipts';
import type { ReceiptSource } from '@/platform/exports/gather-receipts';

/** On a dead connection each fetch waits for its time-out, which hundreds of receipts must not all do. */
const MAX_FAILURES_IN_A_ROW = 3;

/** Makes the reader for one export: from the device, else from the server for as long as that answers. */
export function useReceiptReader(): () => ReceiptSource['readFile'] {
  const uploads = useUploads();
  return () => {
    let failures = 0;
    return async ({ id }) => {
      const kept = await uploads.readKept(id);
      if (kept || failures >= MAX_FAILURES_IN_A_ROW) return kept;
      const fetched = await uploads.read(id);
      failures = !fetched.ok && fetched.problem === 'unreachable' ? failures + 1 : 0;
      return fetched.ok ? fetched.value : undefined;
    };
  };
}
