import { dayOf, monthName } from '@childminder/core/dates';
import { hoursCriterion } from '@childminder/core/hours-criterion';
import { keptOfNextHundredCents, keptPerHourCents, type YearReport } from '@childminder/core/year-report';
import { type ReactNode, useMemo } from 'react';
import { useBooks } from '@/data';
import { Row, Section, useFormat, useGo, useText } from '@/ui';
import { taxText } from './text';

interface ReportProps {
  readonly report: YearReport;
}

export function ForecastSection({ report }: ReportProps): ReactNode {
  const t = useText(taxText).forecast;
  const { wholeEuros, language } = useFormat();
  const go = useGo();
  const { profitCents, source } = report.projection;
  if (source.type === 'actual') return null;

  const nameOf = (monthNumber: number): string => monthName(dayOf(report.year, monthNumber, 1), language);
  const restsOn =
    source.type === 'months'
      ? t.fromMonths(nameOf(source.firstMonthNumber), nameOf(source.firstMonthNumber + source.monthCount - 1))
      : t.source[source.type];

  return (
    <Section title={t.title(report.year)}>
      <Row
        title={t.profit}
        subtitle={restsOn}
        value={wholeEuros(profitCents)}
        onPress={() => go.to('ExpectedProfit')}
      />
    </Section>
  );
}

export function TakeHomeSection({ report }: ReportProps): ReactNode {
  const t = useText(taxText).forecast;
  const format = useFormat();
  const { year, today } = report;
  const books = useBooks(year);
  const workedMinutes = useMemo(() => hoursCriterion(books, year, today).totalMinutes, [books, year, today]);
  const perHourCents = keptPerHourCents(report, workedMinutes);
  if (report.projection.profitCents <= 0) return null;

  return (
    <Section title={t.keepTitle}>
      <Row title={t.ofNextHundred} value={format.wholeEuros(keptOfNextHundredCents(report))} />
      {perHourCents !== undefined && <Row title={t.perHour} value={format.cents(perHourCents)} />}
    </Section>
  );
}
