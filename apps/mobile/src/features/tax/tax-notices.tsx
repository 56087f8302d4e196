import { repricedTrips } from '@childminder/core/mileage';
import { mileageRateFor } from '@childminder/core/tax';
import { wantsLastYear, type YearReport } from '@childminder/core/year-report';
import type { ReactNode } from 'react';
import { ChangedSinceClosingNotice } from '@/features/year-closing/changed-notice';
import { Notice, useFormat, useGo, useText } from '@/ui';
import { taxText } from './text';

/** What makes the estimate less sure than it could be, each with its remedy. */
export function TaxNotices({ report }: { readonly report: YearReport }): ReactNode {
  const t = useText(taxText).notices;
  const go = useGo();
  const { cents } = useFormat();
  const rateCents = mileageRateFor(report.situation, report.table);
  if (report.changedSinceClosing) return <ChangedSinceClosingNotice report={report} />;
  if (report.isClosed) return <Notice text={t.closed(report.year)} />;
  return (
    <>
      {report.situationSource === 'guessed' && (
        <Notice
          tone="warning"
          text={t.unstated(report.year)}
          action={{ label: t.state, onPress: () => go.to('TaxSettings') }}
        />
      )}
      {report.unbookedCents > 0 && (
        <Notice
          tone="warning"
          text={t.unbooked(cents(report.unbookedCents))}
          action={{ label: t.book, onPress: () => go.to('IncomeFromHours', { year: String(report.year) }) }}
        />
      )}
      {wantsLastYear(report) && report.totals.incomeCents > 0 && (
        <Notice text={t.noForecast} action={{ label: t.forecast, onPress: () => go.to('ExpectedProfit') }} />
      )}
      {repricedTrips(report.trips, rateCents).length > 0 && (
        <Notice
          text={t.staleTrips(cents(rateCents))}
          action={{ label: t.mileage, onPress: () => go.to('Mileage') }}
        />
      )}
    </>
  );
}
