import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import type { ReactNode } from 'react';
import { useYear } from '@/data';
import { AddButton, EmptyState, ListScreen, Row, Text, useFormat, useGo, useText } from '@/ui';
import { taxText } from './text';
import { useYearReport } from './use-year-report';

export function ReserveScreen(): ReactNode {
  const { ledger: t, reserve: reserveText } = useText(taxText);
  const format = useFormat();
  const go = useGo();
  const { year, reserve } = useYearReport(useYear());

  return (
    <ListScreen
      title={t.title(year)}
      sections={[
        {
          key: 'entries',
          title: reserveText.covered,
          aside: format.cents(reserve.coveredCents),
          items: reserve.entries,
        },
      ]}
      renderItem={({ id, type, movedOn, note, amountCents }) => (
        <Row
          title={t.types[type]}
          subtitle={[format.day(movedOn), note].filter(Boolean).join(' · ')}
          value={format.cents(type === 'taken-out' ? -amountCents : amountCents)}
          onPress={() => go.to('ReserveForm', { id })}
        />
      )}
      empty={<EmptyState icon={PiggyBank} title={t.empty} text={t.emptyText} />}
      footer={<AddButton label={reserveText.record} onPress={() => go.to('ReserveForm')} />}
    >
      {reserve.entries.length > 0 && (
        <Text variant="small" color="quiet">
          {t.note}
        </Text>
      )}
    </ListScreen>
  );
}
