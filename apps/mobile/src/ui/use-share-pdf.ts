import { defineText } from '@childminder/core/language';
import type { Report } from '@childminder/core/reports';
import { shareFile } from '@/platform/share';
import { showToast } from './toast';
import { useText } from './use-text';

export const shareText = defineText({
  nl: {
    downloaded: 'Het bestand staat bij je downloads.',
    failed: 'Het bestand kon niet worden gemaakt. Kijk of je toestel ruimte heeft en probeer het opnieuw.',
  },
  en: {
    downloaded: 'The file is in your downloads.',
    failed: 'The file could not be made. Check that your device has space and try again.',
  },
});

/** Prints a report and hands it over. Return the promise to a `Button`, which ignores taps meanwhile. */
export function useSharePdf(): (report: Report) => Promise<void> {
  const t = useText(shareText);
  return async (report) => {
    try {
      const { reportPdf } = await import('@/platform/pdf/report-pdf');
      const content = await reportPdf(report);
      const handover = await shareFile({ name: report.fileName, mimeType: 'application/pdf', content });
      if (handover === 'downloaded') showToast(t.downloaded);
    } catch (error) {
      console.error(error);
      showToast(t.failed);
    }
  };
}
