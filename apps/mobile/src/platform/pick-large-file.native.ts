import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode } from 'expo-file-system';
import type { PickLargeFile } from './pick-large-file.types';
import { presentAlone } from './presenting';

export const pickLargeFile: PickLargeFile = async () => {
  const asset = (await presentAlone(() => getDocumentAsync({ copyToCacheDirectory: true }))).assets?.[0];
  if (!asset) return undefined;

  const copy = new File(asset.uri);
  const handle = copy.open(FileMode.ReadOnly);
  return {
    sizeBytes: copy.size,
    async read(offset, length): Promise<Uint8Array> {
      handle.offset = offset;
      return handle.readBytes(length);
    },
    close(): void {
      handle.close();
      copy.delete();
    },
  };
};
