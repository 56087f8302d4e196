import { MAX_RECEIPT_BYTES } from '@childminder/core/records';
import { accept, type Result, refuse } from '@childminder/core/result';
import { fileProblemText, prepareReceiptFile, useUploads } from '@/features/receipts';
import { newId } from '@/platform/ids';
import { pickFile } from '@/platform/pick-file';
import { useProblemText, useText } from '@/ui';
import { chatText } from './text';

/** Gives the id under which the device now keeps her photo, or why not, in her words; nothing if she cancelled. */
export function usePickPhoto(): () => Promise<Result<string, string | undefined>> {
  const t = useText(chatText);
  const fileProblems = {
    ...useText(fileProblemText),
    'file-type-unsupported': t.onlyPhotos,
    cancelled: undefined,
  };
  const describe = useProblemText();
  const uploads = useUploads();

  return async () => {
    const picked = await pickFile({ mimeTypes: ['image/*'], maxBytes: MAX_RECEIPT_BYTES });
    const file = picked.ok ? await prepareReceiptFile(picked.value.bytes) : picked;
    if (!file.ok) return refuse(fileProblems[file.problem]);
    if (file.value.mimeType === 'application/pdf') return refuse(t.onlyPhotos);

    const id = newId();
    const kept = await uploads.keep(id, file.value.bytes);
    return kept.ok ? accept(id) : refuse(describe(kept.problem));
  };
}
