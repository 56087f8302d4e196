import { pause } from './pause';
import type { Handover, OutgoingFile, Sharing } from './share.types';

const DOWNLOAD_GRACE_MS = 60_000;

async function toBrowserFile({ name, mimeType, content }: OutgoingFile): Promise<File> {
  const parts: BlobPart[] = [];
  if (typeof content === 'string' || content instanceof Uint8Array) parts.push(content as BlobPart);
  // The browser can move a blob to disk, which it cannot do with the bytes themselves.
  else for await (const piece of content) parts.push(new Blob([piece as BlobPart]));
  return new File(parts, name, { type: mimeType });
}

function download(file: File): Handover {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(file);
  link.download = file.name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_GRACE_MS);
  return 'downloaded';
}

/** Undefined where the browser has no share sheet for these files, or her tap is too long ago. */
async function openSheet(data: ShareData): Promise<Handover | undefined> {
  if (!navigator.canShare?.(data)) return undefined;
  try {
    await navigator.share(data);
    return 'sheet-opened';
  } catch (error) {
    return error instanceof DOMException && error.name === 'AbortError' ? 'cancelled' : undefined;
  }
}

export const shareFile: Sharing['shareFile'] = async (outgoing) => {
  const file = await toBrowserFile(outgoing);
  return (await openSheet({ files: [file] })) ?? download(file);
};

export const sendParcel: Sharing['sendParcel'] = async ({ files, zipped, mail }) => {
  // Copying a full package takes a while, so the screen draws first.
  await pause();
  const shared =
    'share' in navigator
      ? await openSheet({
          files: await Promise.all(files.map(toBrowserFile)),
          title: mail?.subject,
          text: mail?.body,
        })
      : undefined;
  return shared ?? download(await toBrowserFile(zipped()));
};

/** A browser keeps no copies. */
export const clearSharedFiles: Sharing['clearSharedFiles'] = () => {};
