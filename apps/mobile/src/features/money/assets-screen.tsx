import type { AssetYear } from '@childminder/core/assets';
import Package from 'lucide-react-native/icons/package';
import type { ReactNode } from 'react';
import { useYear } from '@/data';
import { YearSwitch } from '@/features/settings/year-switch';
import { useTaxTable } from '@/features/tax/use-tax-table';
import { useYearReport } from '@/features/tax/use-year-report';
import { Answer, EmptyState, Row, Screen, Section, useFormat, useGo, useText } from '@/ui';
import { assetText } from './text';
import { useBookingTitle } from './use-booking-title';

function AssetRow({ held }: { readonly held: AssetYear }): ReactNode {
  const t = useText(assetText);
  const format = useFormat();
  const go = useGo();
  const titleOf = useBookingTitle();
  const { expense, disposal, closingCents, depreciationCents } = held;

  return (
    <Row
      title={expense.description || titleOf(expense)}
      subtitle={disposal ? t.disposedOn(format.day(disposal.date)) : t.worth(format.cents(closingCents))}
      value={format.cents(depreciationCents)}
      onPress={() => go.to('AssetForm', { id: expense.id })}
    />
  );
}

export function AssetsScreen(): ReactNode {
  const t = useText(assetText);
  const format = useFormat();
  const year = useYear();
  const { assets, totals } = useYearReport(year);
  const thresholdCents = useTaxTable(year).depreciation?.investmentThresholdCents ?? 0;

  return (
    <Screen title={t.title} actions={<YearSwitch />}>
      {assets.length === 0 ? (
        <EmptyState
          icon={Package}
          title={t.empty(year)}
          text={t.emptyHint(format.wholeEuros(thresholdCents))}
        />
      ) : (
        <>
          <Answer
            label={t.depreciationIn(year)}
            value={format.cents(totals.depreciationCents)}
            lines={[t.explanation]}
          />
          <Section>
            {assets.map((held) => (
              <AssetRow key={held.expense.id} held={held} />
            ))}
          </Section>
        </>
      )}
    </Screen>
  );
}
