import ChartColumn from 'lucide-react-native/icons/chart-column';
import type { ReactNode } from 'react';
import { useYear } from '@/data';
import { ExportHistory } from '@/features/accountant/export-history';
import { SendToAccountant } from '@/features/accountant/send-to-accountant';
import { YearFileRows } from '@/features/accountant/year-file-rows';
import { YearSwitch } from '@/features/settings/year-switch';
import { useYearReport } from '@/features/tax/use-year-report';
import { Answer, EmptyState, Screen, useFormat, useText } from '@/ui';
import { useLongTask } from '@/ui/long-task';
import {
  CategorySections,
  ChildSection,
  MileageSection,
  MonthSection,
  ResultSection,
  TaxSection,
} from './sections';
import { overviewScreenText } from './text';
import { UnbookedNotice } from './unbooked-notice';

export function AnnualOverviewScreen(): ReactNode {
  const t = useText(overviewScreenText);
  const format = useFormat();
  const year = useYear();
  const report = useYearReport(year);
  const task = useLongTask();

  return (
    <Screen
      title={t.title}
      actions={<YearSwitch />}
      footer={<SendToAccountant report={report} task={task} />}
    >
      {report.isEmpty ? (
        <EmptyState icon={ChartColumn} title={t.emptyTitle(year)} text={t.emptyText} />
      ) : (
        <>
          <Answer label={t.profit(year)} value={format.cents(report.totals.profitCents)} />
          <UnbookedNotice report={report} />
          <ResultSection report={report} />
        </>
      )}
      <YearFileRows report={report} task={task} />
      {!report.isEmpty && (
        <>
          <MonthSection report={report} />
          <CategorySections report={report} />
          <ChildSection report={report} />
          <MileageSection report={report} />
          <TaxSection report={report} />
        </>
      )}
      <ExportHistory year={year} />
    </Screen>
  );
}
