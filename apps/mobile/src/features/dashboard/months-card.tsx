import type { ReactNode } from 'react';
import { useYear } from '@/data';
import { useYearReport } from '@/features/tax/use-year-report';
import { Block, MonthChart, Row, Section, useGo, useText } from '@/ui';
import { dashboardText } from './text';

export function MonthsCard(): ReactNode {
  const t = useText(dashboardText);
  const go = useGo();
  const { months } = useYearReport(useYear());

  return (
    <Section title={t.perMonth}>
      <Block>
        <MonthChart
          title={t.perMonth}
          series={[
            { label: t.income, cents: months.map((month) => month.incomeCents) },
            { label: t.expenses, cents: months.map((month) => month.spentCents) },
          ]}
        />
      </Block>
      <Row title={t.annualOverview} onPress={() => go.to('AnnualOverview')} />
    </Section>
  );
}
