import { capitalize } from '@childminder/core/dates';
import { groupByMonth } from '@childminder/core/money';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { type ReactNode, useMemo } from 'react';
import { useRecords } from '@/data';
import { YearSwitch } from '@/features/settings/year-switch';
import { AddButton, EmptyState, ListScreen, useFormat, useGo, useText } from '@/ui';
import { ReceiptRow } from './receipt-row';
import { receiptsText } from './text';
import { useUnlinkedReceipts } from './use-unlinked-receipts';

export function ReceiptsScreen(): ReactNode {
  const t = useText(receiptsText);
  const format = useFormat();
  const go = useGo();
  const receipts = useRecords('receipt');
  const unlinked = useUnlinkedReceipts();

  const sections = useMemo(() => {
    const unlinkedIds = new Set(unlinked.map(({ id }) => id));
    const months = groupByMonth(receipts.filter(({ id }) => !unlinkedIds.has(id)));
    return [
      { key: 'unlinked', title: t.unlinked, items: unlinked },
      ...months.map(({ month, items }) => ({ key: month, title: capitalize(format.month(month)), items })),
    ];
  }, [receipts, unlinked, t, format]);

  return (
    <ListScreen
      title={t.receipts}
      actions={<YearSwitch />}
      sections={sections}
      renderItem={(receipt) => (
        <ReceiptRow receipt={receipt} onPress={() => go.to('Receipt', { id: receipt.id })} />
      )}
      empty={<EmptyState icon={ReceiptText} title={t.emptyTitle} text={t.emptyText} />}
      footer={<AddButton label={t.add} onPress={() => go.to('ReceiptCapture')} />}
    />
  );
}
