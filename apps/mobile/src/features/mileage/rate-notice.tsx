import { repricedTrips } from '@childminder/core/mileage';
import { type AnyRecord, isYearClosed } from '@childminder/core/records';
import { situationFor } from '@childminder/core/tax';
import type { ReactNode } from 'react';
import { useBooks, useStore } from '@/data';
import { useTaxTable } from '@/features/tax/use-tax-table';
import { Notice, reportWrite, useFormat, useText } from '@/ui';
import { mileageText } from './text';
import { useMileageRate } from './use-mileage-rate';

/** Says when her rate is not the official one, and when saved trips are not at her rate. */
export function RateNotice({ year }: { readonly year: number }): ReactNode {
  const t = useText(mileageText);
  const format = useFormat();
  const store = useStore();
  const books = useBooks(year);
  const rateCents = useMileageRate()(year);
  const officialCents = useTaxTable(year).mileageRateCents;
  if (isYearClosed(books.yearClosing, year)) return null;

  const stale = repricedTrips(books.trip, rateCents);
  const save = async (records: AnyRecord[]): Promise<boolean> =>
    reportWrite(await store.write({ save: records }), t.recalculated);
  const followTable = (): Promise<boolean> =>
    save([
      { ...situationFor(books, year), mileageRateCents: undefined },
      ...repricedTrips(books.trip, officialCents),
    ]);

  return (
    <>
      {rateCents !== officialCents && (
        <Notice
          tone="warning"
          text={t.ownRate(format.cents(rateCents), format.cents(officialCents))}
          action={{ label: t.followTable(format.cents(officialCents)), onPress: followTable }}
        />
      )}
      {stale.length > 0 && (
        <Notice
          text={t.otherRate(stale.length, format.cents(rateCents))}
          action={{ label: t.recalculate, onPress: () => save(stale) }}
        />
      )}
    </>
  );
}
