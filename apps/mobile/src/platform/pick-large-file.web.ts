import { getDocumentAsync } from 'expo-document-picker';
import type { PickLargeFile } from './pick-large-file.types';

/** Browsers open the picker only in answer to a tap, so await nothing before calling this. */
export const pickLargeFile: PickLargeFile = async () => {
  const asset = (await getDocumentAsync({ base64: false })).assets?.[0];
  if (!asset?.file) return undefined;

  const { file, uri } = asset;
  return {
    sizeBytes: file.size,
    read: async (offset, length) => new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
    close: () => URL.revokeObjectURL(uri),
  };
};
