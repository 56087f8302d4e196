import { accept, refuse } from '@childminder/core/result';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import type { PickOptions, PickResult } from './pick-file.types';
import { presentAlone } from './presenting';

export async function pickFile({ mimeTypes = ['*/*'], maxBytes }: PickOptions): Promise<PickResult> {
  try {
    const asset = (
      await presentAlone(() => getDocumentAsync({ type: [...mimeTypes], copyToCacheDirectory: true }))
    ).assets?.[0];
    if (!asset) return refuse('cancelled');

    const copy = new File(asset.uri);
    try {
      if (copy.size > maxBytes) return refuse('file-too-large');
      return accept({ name: asset.name, bytes: await copy.bytes() });
    } finally {
      if (copy.exists) copy.delete();
    }
  } catch {
    return refuse('file-unreadable');
  }
}
