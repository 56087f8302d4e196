import { defineText } from '@childminder/core/language';
import type { Report } from '@childminder/core/report-layout';
import { useRef } from 'react';
import { shareFile } from '@/platform/share';
import type { OutgoingFile } from '@/platform/share.types';
import { showToast } from './toast';
import { useText } from './use-text';

export const shareText = defineText({
  nl: {
    downloaded: 'Het bestand staat bij je downloads.',
    failed: 'Het bestand kon niet worden gemaakt. Kijk of je apparaat ruimte heeft en probeer het opnieuw.',
  },
  en: {
    downloaded: 'The file is in your downloads.',
    failed: 'The file could not be made. Check that your device has space and try again.',
  },
});

/** Makes a file and hands it over, one at a time. Tells her when that fails or ends in her downloads. */
export function useShareFile(): (make: () => OutgoingFile | Promise<OutgoingFile>) => Promise<void> {
  const t = useText(shareText);
  const isBusy = useRef(false);
  return async (make) => {
    if (isBusy.current) return;
    isBusy.current = true;
    try {
      if ((await shareFile(await make())) === 'downloaded') showToast(t.downloaded);
    } catch (error) {
      console.error(error);
      showToast(t.failed);
    } finally {
      isBusy.current = false;
    }
  };
}

export function useSharePdf(): (report: Report) => Promise<void> {
  const share = useShareFile();
  return (report) =>
    share(async () => {
      const { pdfs } = await import('@/platform/file-tools');
      return { name: report.fileName, mimeType: 'application/pdf', content: await pdfs.reportPdf(report) };
    });
}
