import { roundToEuros } from '@childminder/core/tax';
import { estimateCaveat, type YearReport } from '@childminder/core/year-report';
import type { ReactNode } from 'react';
import { useYear } from '@/data';
import { Answer, type Format, useFormat, useGo, useText } from '@/ui';
import { taxText } from './text';
import { useYearReport } from './use-year-report';

type AnswerText = (typeof taxText)['nl']['answer'];

function advice({ reserve, totals }: YearReport, t: AnswerText, { wholeEuros }: Format): string | undefined {
  const nowCents = roundToEuros(reserve.recommendedCents);
  const monthlyCents = roundToEuros(reserve.monthlyCents);
  if (nowCents > 0) return monthlyCents > 0 ? t.monthly(wholeEuros(monthlyCents)) : undefined;
  if (monthlyCents > 0) return t.coveredThen(wholeEuros(monthlyCents));
  if (totals.incomeCents === 0) return t.nothingBooked;
  return reserve.coveredCents > 0 ? t.covered : t.nothingDue;
}

function estimate(
  { projectedTax, projection, isEmpty }: YearReport,
  t: AnswerText,
  { wholeEuros }: Format,
): string {
  const { extraCents, profitCents } = projectedTax;
  if (roundToEuros(extraCents) < 0 && !isEmpty) return t.refund(wholeEuros(-extraCents));
  if (roundToEuros(profitCents) < 0) return t.loss(wholeEuros(-profitCents));
  const isForecast = projection.source.type !== 'actual' && projection.source.type !== 'booked';
  return (isForecast ? t.yearEstimate : t.estimate)(wholeEuros(Math.max(0, extraCents)));
}

interface ReserveAnswerProps {
  readonly report: YearReport;
  readonly onPress?: () => void;
}

export function ReserveAnswer({ report, onPress }: ReserveAnswerProps): ReactNode {
  const t = useText(taxText).answer;
  const format = useFormat();
  return (
    <Answer
      label={t.label(report.year)}
      value={format.wholeEuros(report.reserve.recommendedCents)}
      lines={[
        advice(report, t, format),
        estimate(report, t, format),
        estimateCaveat(report, format.language),
        // The Tax screen has a notice that says more.
        onPress && report.situationSource === 'guessed' && !report.isEmpty ? t.guessed : undefined,
      ].filter((line) => line !== undefined)}
      onPress={onPress}
    />
  );
}

/** The dashboard's first answer, which leads to the Tax screen. */
export function ReserveCard(): ReactNode {
  const go = useGo();
  return <ReserveAnswer report={useYearReport(useYear())} onPress={() => go.to('Tax')} />;
}
