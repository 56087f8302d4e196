import { RESERVE_MARGIN_PCT } from '@childminder/core/tax';
import { reserveCourse, type YearReport } from '@childminder/core/year-report';
import type { ReactNode } from 'react';
import { Block, MonthChart, Row, Section, useFormat, useGo, useText } from '@/ui';
import { taxText } from './text';

export function ReserveSection({ report }: { readonly report: YearReport }): ReactNode {
  const t = useText(taxText).reserve;
  const { cents } = useFormat();
  const go = useGo();
  const { reserve } = report;
  const course = reserveCourse(report);

  return (
    <Section title={t.title}>
      <Row title={t.target} subtitle={t.targetHint(RESERVE_MARGIN_PCT)} value={cents(reserve.targetCents)} />
      <Row title={t.reserved} value={cents(reserve.reservedCents)} />
      {reserve.prepaidCents > 0 && <Row title={t.prepaid} value={cents(reserve.prepaidCents)} />}
      <Row strong title={t.recommended} value={cents(reserve.recommendedCents)} />
      {reserve.yearTargetCents > 0 && (
        <Block>
          <MonthChart
            title={t.chart}
            series={[
              { label: t.covered, cents: course.map(({ coveredCents }) => coveredCents ?? 0) },
              { label: t.needed, cents: course.map(({ neededCents }) => neededCents) },
            ]}
          />
        </Block>
      )}
      {reserve.entries.length > 0 && <Row title={t.history} onPress={() => go.to('Reserve')} />}
    </Section>
  );
}
