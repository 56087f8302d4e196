import type { DataExtension } from '@/data';
import { clearSharedFiles } from '@/platform/share';

/** The share sheet leaves its last file in the cache, and before a deletion that is her full download. */
export const sharedFilesExtension: DataExtension = { clear: async () => clearSharedFiles() };
