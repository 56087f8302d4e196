import type { YearReport } from '@childminder/core/year-report';
import FileText from 'lucide-react-native/icons/file-text';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactNode } from 'react';
import { useRecords } from '@/data';
import { confirm, Row, Section, Stack, showToast, useLanguage, useText } from '@/ui';
import type { LongTask } from '@/ui/long-task';
import { shareText, useShareFile } from '@/ui/use-share-pdf';
import { gapsText } from './gaps-text';
import { MissingNumberNotice } from './missing-number-notice';
import { accountantText } from './text';
import { usePackageOrder } from './use-package-order';

/** The two PDFs of the package, each by itself. */
export function YearFileRows({
  report,
  task,
}: {
  readonly report: YearReport;
  readonly task: LongTask;
}): ReactNode {
  const t = useText(accountantText);
  const { failed } = useText(shareText);
  const language = useLanguage();
  const orderWith = usePackageOrder(report);
  const receipts = useRecords('receipt');
  const share = useShareFile();

  const make = async (builder: 'buildOverview' | 'buildReceiptBook'): Promise<void> => {
    if (task.isRunning) return;
    const built = await task.run(t.building, async (onProgress) =>
      (await import('@/platform/file-tools'))[builder](orderWith(onProgress)),
    );
    if (!built.ok) return built.problem === 'failed' ? showToast(failed) : undefined;

    const { file, gaps } = built.value;
    const question = { title: t.checkFirst, text: gapsText(gaps, language), confirmLabel: t.sendAnyway };
    if (gaps.length === 0 || (await confirm(question))) await share(() => file);
  };

  return (
    <Stack>
      <Section title={t.files} note={t.filesNote}>
        <Row icon={FileText} title={t.overview} onPress={() => make('buildOverview')} />
        <Row
          icon={ReceiptText}
          title={t.receiptBook}
          subtitle={t.receipts(receipts.length)}
          onPress={() => make('buildReceiptBook')}
        />
      </Section>
      <MissingNumberNotice />
    </Stack>
  );
}
