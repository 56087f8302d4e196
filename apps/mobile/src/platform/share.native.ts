import { File } from 'expo-file-system';
import * as MailComposer from 'expo-mail-composer';
import { shareAsync } from 'expo-sharing';
import { outgoingFolder } from './outgoing-folder';
import { presentAlone } from './presenting';
import type { OutgoingFile, Sharing } from './share.types';

export const clearSharedFiles: Sharing['clearSharedFiles'] = () => {
  const folder = outgoingFolder();
  if (folder.exists) folder.delete();
};

async function writeToCache({ name, content }: OutgoingFile): Promise<string> {
  const file = new File(outgoingFolder(), name);
  file.create({ intermediates: true, overwrite: true });
  if (typeof content === 'string' || content instanceof Uint8Array) file.write(content);
  else for await (const piece of content) file.write(piece, { append: true });
  return file.uri;
}

/** The other app may read a file long after the sheet has closed, so it stays until the next time. */
function stage(files: readonly OutgoingFile[]): Promise<string[]> {
  clearSharedFiles();
  return Promise.all(files.map(writeToCache));
}

export const shareFile: Sharing['shareFile'] = async (file) => {
  const [uri = ''] = await stage([file]);
  await presentAlone(() => shareAsync(uri, { mimeType: file.mimeType }));
  return 'sheet-opened';
};

export const sendParcel: Sharing['sendParcel'] = async ({ files, zipped, mail }) => {
  if (!mail || !(await MailComposer.isAvailableAsync())) return shareFile(zipped());
  const attachments = await stage(files);
  const { status } = await presentAlone(() =>
    MailComposer.composeAsync({ recipients: [mail.to], subject: mail.subject, body: mail.body, attachments }),
  );
  return status === MailComposer.MailComposerStatus.CANCELLED ? 'cancelled' : 'mail-opened';
};
