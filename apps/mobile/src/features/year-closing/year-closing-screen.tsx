import { filingText } from '@childminder/core/filing-sheet';
import { yearClosingId } from '@childminder/core/records';
import { CHECKS, type Checklist, closeYear, reopenYear } from '@childminder/core/year-closing';
import type { YearReport } from '@childminder/core/year-report';
import FileText from 'lucide-react-native/icons/file-text';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { useRecord, useStore, useYear } from '@/data';
import { useViewYear, YearSwitch } from '@/features/settings/year-switch';
import { useYearReport } from '@/features/tax/use-year-report';
import {
  Answer,
  Button,
  confirm,
  Notice,
  Row,
  reportWrite,
  Screen,
  Section,
  useFormat,
  useGo,
  useText,
} from '@/ui';
import { ChangedSinceClosingNotice } from './changed-notice';
import { StatementsSection } from './statements-section';
import { StatusRow } from './status-row';
import { closingText } from './text';
import { useChecklist } from './use-checklist';

interface ReportProps {
  readonly report: YearReport;
}

function CloseButton({ report }: ReportProps): ReactNode {
  const { year, isClosed, elapsedMonths } = report;
  const t = useText(closingText);
  const store = useStore();
  const isOver = elapsedMonths === 12;

  const close = async (): Promise<void> => {
    const text = isOver ? t.closeText : `${t.underWay(year)} ${t.closeText}`;
    if (!(await confirm({ title: t.closeQuestion(year), text, confirmLabel: t.confirmClose }))) return;
    reportWrite(await store.write(closeYear(await store.books(year), report)));
  };
  const reopen = async (): Promise<void> => {
    if (
      !(await confirm({ title: t.reopenQuestion(year), text: t.reopenText, confirmLabel: t.confirmReopen }))
    )
      return;
    reportWrite(await store.write(reopenYear(year)));
  };

  return isClosed ? (
    <Button look="secondary" label={t.reopen(year)} onPress={reopen} />
  ) : (
    <Button look={isOver ? 'primary' : 'secondary'} label={t.close(year)} onPress={close} />
  );
}

function Standing({
  report: { year, elapsedMonths },
  openCount,
}: ReportProps & { readonly openCount: number }): ReactNode {
  const t = useText(closingText);
  const format = useFormat();
  const closing = useRecord('yearClosing', yearClosingId(year));
  if (closing)
    return (
      <Answer label={String(year)} value={t.closed} lines={[t.closedHint(format.day(closing.closedOn))]} />
    );
  const [value, hint] = openCount > 0 ? [t.open(openCount), t.openHint] : [t.ready, t.readyHint];
  return <Answer label={t.openLabel(year)} value={value} lines={elapsedMonths === 12 ? [hint] : []} />;
}

function ChecklistSection({
  checklist,
  year,
}: {
  readonly checklist: Checklist;
  readonly year: number;
}): ReactNode {
  const t = useText(closingText);
  const go = useGo();
  const store = useStore();
  const { isSituationOpen, accepted } = checklist;
  const showAgain = async (): Promise<boolean> =>
    reportWrite(await store.write({ remove: accepted.map(({ id }) => id) }), t.shownAgain);

  return (
    <Section title={t.checklist}>
      {isSituationOpen && (
        <StatusRow
          isFine={false}
          title={t.situation(year)}
          subtitle={t.situationHint}
          onPress={() => go.to('TaxSettings')}
        />
      )}
      {CHECKS.map((check) => {
        const count = checklist[check].length;
        return (
          <StatusRow
            key={check}
            isFine={count === 0}
            title={t.checks[check].title}
            value={count === 0 ? t.none : String(count)}
            onPress={count === 0 ? undefined : () => go.to('ClosingFindings', { check })}
          />
        );
      })}
      {accepted.length > 0 && (
        <Row title={t.showAgain} value={String(accepted.length)} trailing={null} onPress={showAgain} />
      )}
    </Section>
  );
}

export function YearClosingScreen(): ReactNode {
  const t = useText(closingText);
  const filingTitle = useText(filingText).title;
  const go = useGo();
  const viewYear = useViewYear();
  const report = useYearReport(useYear());
  const { year, isClosed, elapsedMonths } = report;
  const checklist = useChecklist(year);

  return (
    <Screen title={t.title} actions={<YearSwitch />} footer={<CloseButton report={report} />}>
      <Standing report={report} openCount={checklist.openCount} />
      <ChangedSinceClosingNotice report={report} />
      {elapsedMonths < 12 && (
        <Notice
          text={t.underWay(year)}
          action={{ label: t.viewYear(year - 1), onPress: () => viewYear(year - 1) }}
        />
      )}
      {!isClosed && <ChecklistSection checklist={checklist} year={year} />}
      <StatementsSection {...checklist.statements} isClosed={isClosed} />
      <Section title={t.next}>
        <Row
          icon={FileText}
          title={filingTitle}
          subtitle={t.filingHint}
          onPress={() => go.to('FilingSheet')}
        />
        <Row
          icon={Send}
          title={t.overview}
          subtitle={t.overviewHint}
          onPress={() => go.to('AnnualOverview')}
        />
      </Section>
    </Screen>
  );
}
