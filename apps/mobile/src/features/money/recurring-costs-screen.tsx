import { sortedBy } from '@childminder/core/lists';
import { type DueCost, nextDateOf, settleDueCosts } from '@childminder/core/money';
import type { RecurringCost } from '@childminder/core/records';
import Repeat from 'lucide-react-native/icons/repeat';
import { type ReactNode, useState } from 'react';
import { useRecords, useStore } from '@/data';
import {
  Button,
  CheckRow,
  EmptyState,
  Row,
  reportWrite,
  Screen,
  Section,
  useFormat,
  useGo,
  useText,
  useToday,
} from '@/ui';
import { moneyText, recurringText } from './text';
import { useBookingTitle } from './use-booking-title';
import { useDueCosts } from './use-due-costs';

const keyOf = ({ cost, date }: DueCost): string => `${cost.id} ${date}`;

export function RecurringCostsScreen(): ReactNode {
  const t = useText(recurringText);
  const { add } = useText(moneyText);
  const format = useFormat();
  const go = useGo();
  const today = useToday();
  const store = useStore();
  const bookingTitle = useBookingTitle();
  const titleOf = (cost: RecurringCost): string => bookingTitle({ ...cost, kind: 'expense' });
  const costs = sortedBy(useRecords('recurringCost'), titleOf);
  const due = useDueCosts();
  const [skipped, setSkipped] = useState<Readonly<Record<string, boolean>>>({});
  const chosen = due.filter((one) => !skipped[keyOf(one)]);
  const book = async (): Promise<boolean> =>
    reportWrite(await store.write(settleDueCosts(due, chosen)), t.booked);

  return (
    <Screen
      title={t.title}
      footer={due.length > 0 && <Button label={t.book(chosen.length)} onPress={book} />}
    >
      {due.length > 0 && (
        <Section title={t.due} note={t.dueNote}>
          {due.map((one) => (
            <CheckRow
              key={keyOf(one)}
              title={titleOf(one.cost)}
              subtitle={format.day(one.date)}
              value={format.cents(one.cost.amountCents)}
              checked={!skipped[keyOf(one)]}
              onChange={(checked) => setSkipped({ ...skipped, [keyOf(one)]: !checked })}
            />
          ))}
        </Section>
      )}
      {costs.length === 0 ? (
        <EmptyState
          icon={Repeat}
          title={t.empty}
          text={t.emptyHint}
          action={{ label: add.expense, onPress: () => go.to('ExpenseForm') }}
        />
      ) : (
        <Section title={due.length > 0 ? t.title : undefined}>
          {costs.map((cost) => (
            <Row
              key={cost.id}
              title={titleOf(cost)}
              subtitle={`${t.every[cost.everyMonths]}, ${t.next(format.shortDay(nextDateOf(cost, today)))}`}
              value={format.cents(cost.amountCents)}
              onPress={() => go.to('RecurringCostForm', { id: cost.id })}
            />
          ))}
        </Section>
      )}
    </Screen>
  );
}
