import { sumBy } from '@childminder/core/amounts';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { Row, useFormat, useGo, useText } from '@/ui';
import { recurringText } from './text';
import { useDueCosts } from './use-due-costs';

export function MoneyWaitingRows(): ReactNode {
  const t = useText(recurringText);
  const format = useFormat();
  const go = useGo();
  const due = useDueCosts();
  if (due.length === 0) return null;

  const total = format.cents(sumBy(due, ({ cost }) => cost.amountCents));
  return (
    <Row
      icon={Repeat}
      title={t.waiting(due.length)}
      subtitle={total}
      onPress={() => go.to('RecurringCosts')}
    />
  );
}
