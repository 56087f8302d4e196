import { accept, refuse } from '@childminder/core/result';
import { getDocumentAsync } from 'expo-document-picker';
import type { PickOptions, PickResult } from './pick-file.types';

/** Browsers open the picker only in answer to a tap, so await nothing before calling this. */
export async function pickFile({ mimeTypes = ['*/*'], maxBytes }: PickOptions): Promise<PickResult> {
  try {
    const asset = (await getDocumentAsync({ type: [...mimeTypes], base64: false })).assets?.[0];
    if (!asset?.file) return refuse('cancelled');

    URL.revokeObjectURL(asset.uri);
    if (asset.file.size > maxBytes) return refuse('file-too-large');
    return accept({ name: asset.name, bytes: new Uint8Array(await asset.file.arrayBuffer()) });
  } catch {
    return refuse('file-unreadable');
  }
}
