import type { ComponentType } from 'react';
import type { FileAddress } from './device-files.types';

/** How this platform can show a PDF, given its address on the device. */
export type PdfDisplay =
  | { readonly way: 'pictures'; drawPages(uri: string): AsyncIterable<FileAddress> }
  | { readonly way: 'own-view'; readonly View: ComponentType<{ readonly uri: string }> }
  | { readonly way: 'other-app'; open(uri: string): Promise<void> };
