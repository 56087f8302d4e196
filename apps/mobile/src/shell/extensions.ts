import type { DataExtension } from '@/data';

/** The features that queue work or keep files of their own on the device. */
export const extensions: readonly DataExtension[] = [];
