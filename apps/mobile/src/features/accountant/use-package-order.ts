import type { YearReport } from '@childminder/core/year-report';
import { useBooks, useProfile } from '@/data';
import { APP_VERSION } from '@/platform/app-version';
import type { PackageOrder } from '@/platform/exports/build-package';
import { useLanguage } from '@/ui';
import type { OnProgress } from '@/ui/long-task';
import { useReceiptReader } from './use-receipt-reader';

/** Everything that the year's files are made from, as it is on screen. */
export function usePackageOrder(report: YearReport): (onProgress: OnProgress) => PackageOrder {
  const books = useBooks(report.year);
  const profile = useProfile();
  const language = useLanguage();
  const newReader = useReceiptReader();
  return (onProgress) => ({
    report,
    books,
    profile,
    language,
    appVersion: APP_VERSION,
    readFile: newReader(),
    onProgress,
  });
}
