import type { LargeFile } from '@childminder/core/zip';

interface PickedLargeFile extends LargeFile {
  close(): void;
}

/** For a file that may not fit in memory. Undefined when she picks none. */
export type PickLargeFile = () => Promise<PickedLargeFile | undefined>;
