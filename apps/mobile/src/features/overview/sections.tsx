import { capitalize, monthName } from '@childminder/core/dates';
import { sortedBy } from '@childminder/core/lists';
import { overviewText, taxHeading } from '@childminder/core/overview-report';
import {
  type CategoryRow,
  deductionSteps,
  estimateCaveat,
  type MonthRow,
  profitSteps,
  taxSteps,
  type YearReport,
} from '@childminder/core/year-report';
import type { ReactNode } from 'react';
import { Block, MonthChart, Row, Section, useFormat, useGo, useText } from '@/ui';
import { ShareRow } from './share-row';
import { overviewScreenText } from './text';

interface Props {
  readonly report: YearReport;
}

const outCents = ({ costsCents, mileageCents }: MonthRow): number => costsCents + mileageCents;

/** The profit itself is the screen's answer, so it is not repeated. */
export function ResultSection({ report }: Props): ReactNode {
  const t = useText(overviewText);
  const { costsAndMileage } = useText(overviewScreenText);
  const format = useFormat();
  const series = [
    { label: t.income, cents: report.months.map(({ incomeCents }) => incomeCents) },
    { label: costsAndMileage, cents: report.months.map(outCents) },
  ] as const;
  return (
    <Section>
      {profitSteps(report, format.language)
        .filter(({ isTotal, enabled }) => !isTotal && enabled !== false)
        .map(({ code, label, cents }) => (
          <Row key={code} title={label} value={format.cents(cents)} />
        ))}
      <Block>
        <MonthChart title={t.perMonth} series={series} />
      </Block>
    </Section>
  );
}

export function MonthSection({ report }: Props): ReactNode {
  const t = useText(overviewText);
  const { inAndOut } = useText(overviewScreenText);
  const format = useFormat();
  const months = report.months.filter((row) => row.incomeCents + outCents(row) > 0);
  if (months.length === 0) return null;
  return (
    <Section title={t.perMonth} aside={t.balance}>
      {months.map((row) => (
        <Row
          key={row.month}
          title={capitalize(monthName(row.month, format.language))}
          subtitle={inAndOut(format.cents(row.incomeCents), format.cents(outCents(row)))}
          value={format.cents(row.profitCents)}
        />
      ))}
    </Section>
  );
}

function CategoryRows({ rows }: { readonly rows: readonly CategoryRow[] }): ReactNode {
  const { paid } = useText(overviewScreenText);
  const format = useFormat();
  const largestCents = Math.max(1, ...rows.map(({ countedCents }) => countedCents));
  return sortedBy(rows, ({ countedCents }) => -countedCents).map(
    ({ category, amountCents, countedCents }) => (
      <ShareRow
        key={category.id}
        title={category.name[format.language]}
        subtitle={amountCents === countedCents ? undefined : paid(format.cents(amountCents))}
        value={format.cents(countedCents)}
        share={countedCents / largestCents}
      />
    ),
  );
}

export function CategorySections({ report: { incomeCategories, expenseCategories } }: Props): ReactNode {
  const t = useText(overviewText);
  return (
    <>
      {incomeCategories.length > 0 && (
        <Section title={t.incomeByCategory}>
          <CategoryRows rows={incomeCategories} />
        </Section>
      )}
      {expenseCategories.length > 0 && (
        <Section title={t.costsByCategory} aside={t.deductible} note={t.costsNote}>
          <CategoryRows rows={expenseCategories} />
        </Section>
      )}
    </>
  );
}

export function ChildSection({ report: { children, totals } }: Props): ReactNode {
  const t = useText(overviewText);
  const format = useFormat();
  if (children.length === 0) return null;
  const mostMinutes = Math.max(1, ...children.map(({ careMinutes }) => careMinutes));
  return (
    <Section title={t.hoursPerChild} aside={format.duration(totals.careMinutes)}>
      {children.map(({ childId, child, careMinutes }) => (
        <ShareRow
          key={childId}
          title={child?.name ?? t.unknownChild}
          value={format.duration(careMinutes)}
          share={careMinutes / mostMinutes}
        />
      ))}
    </Section>
  );
}

export function MileageSection({ report: { trips, totals } }: Props): ReactNode {
  const t = useText(overviewText);
  const screenText = useText(overviewScreenText);
  const format = useFormat();
  if (trips.length === 0) return null;
  return (
    <Section title={t.mileage} aside={t.deductible}>
      <Row
        title={format.km(totals.km)}
        subtitle={screenText.trips(trips.length)}
        value={format.cents(totals.mileageCents)}
      />
    </Section>
  );
}

export function TaxSection({ report }: Props): ReactNode {
  const { workings } = useText(overviewScreenText);
  const { language, cents, wholeEuros } = useFormat();
  const go = useGo();
  const deductions = deductionSteps(report.tax, language).filter(({ enabled }) => enabled !== false);
  return (
    <Section title={taxHeading(report, language)} note={estimateCaveat(report, language)}>
      {deductions.map((step) => (
        <Row key={step.code} title={step.label} value={cents(step.cents)} />
      ))}
      {taxSteps(report.tax, language)
        .slice(-1)
        .map((step) => (
          <Row key={step.code} strong title={step.label} value={wholeEuros(step.cents)} />
        ))}
      <Row title={workings} onPress={() => go.to('Tax')} />
    </Section>
  );
}
