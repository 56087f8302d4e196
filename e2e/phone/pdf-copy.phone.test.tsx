import { renderAsync } from '@testing-library/react-native/pure';
import { sharedFilesExtension } from '@/features/account/shared-files-extension';
import { deviceFiles } from '@/platform/device-files';
import { pdfDisplay } from '@/platform/pdf-display';
import { phoneFiles } from '../support/phone/files';

test('signing out leaves no copy of a PDF that she has viewed', async () => {
  const files = deviceFiles('anna');
  await files.put('receipt', Uint8Array.of(1));
  const { uri } = await files.address('receipt', 'application/pdf');
  if (pdfDisplay.way === 'other-app') await pdfDisplay.open(uri);
  else await renderAsync(<pdfDisplay.View uri={uri} />);
  expect(phoneFiles.paths()).toHaveLength(2);

  await files.clear();
  await sharedFilesExtension.clear('anna');
  expect(phoneFiles.paths()).toEqual([]);
});
