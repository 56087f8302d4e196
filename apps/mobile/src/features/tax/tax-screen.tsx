import FileText from 'lucide-react-native/icons/file-text';
import Info from 'lucide-react-native/icons/info';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useYear } from '@/data';
import { HoursCriterionRow } from '@/features/hours-criterion/hours-criterion-row';
import { YearSwitch } from '@/features/settings/year-switch';
import { AddButton, Block, Disclosure, Row, Screen, Section, Text, useGo, useText } from '@/ui';
import { Calculation } from './calculation';
import { ForecastSection, TakeHomeSection } from './forecast-section';
import { ReserveAnswer } from './reserve-card';
import { ReserveSection } from './reserve-section';
import { TaxNotices } from './tax-notices';
import { taxText } from './text';
import { useYearReport } from './use-year-report';

export function TaxScreen(): ReactNode {
  const t = useText(taxText);
  const go = useGo();
  const report = useYearReport(useYear());

  return (
    <Screen
      title={t.title}
      actions={<YearSwitch />}
      footer={<AddButton label={t.reserve.record} onPress={() => go.to('ReserveForm')} />}
    >
      <ReserveAnswer report={report} />
      <TaxNotices report={report} />
      <ForecastSection report={report} />
      <ReserveSection report={report} />
      <Calculation report={report} />
      <TakeHomeSection report={report} />
      <Section>
        <Row
          icon={UserRound}
          title={t.more.situation}
          subtitle={t.more.status[report.situation.status]}
          onPress={() => go.to('TaxSettings')}
        />
        {report.situation.status === 'entrepreneur' && <HoursCriterionRow />}
        <Row
          icon={FileText}
          title={t.more.filing}
          subtitle={t.more.filingHint}
          onPress={() => go.to('FilingSheet')}
        />
        <Disclosure icon={Info} title={t.more.leftOut}>
          <Block>
            {t.more.leftOutList.map((line) => (
              <Text key={line} variant="small">
                {line}
              </Text>
            ))}
          </Block>
        </Disclosure>
      </Section>
    </Screen>
  );
}
