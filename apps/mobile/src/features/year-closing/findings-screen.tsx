import { CHECKS, type Check, type Checklist } from '@childminder/core/closing';
import { capitalize, monthRange } from '@childminder/core/dates';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useYear } from '@/data';
import { EmptyState, ListScreen, Row, type ScreenProps, Text, useFormat, useGo, useText } from '@/ui';
import { SuspectBookingRow } from './suspect-booking-row';
import { closingText } from './text';
import { useChecklist } from './use-checklist';

interface Finding {
  readonly id: string;
  readonly row: ReactNode;
}

/** Each row leads to the screen that puts it right. */
function useFindings(checklist: Checklist, check: Check, year: number): Finding[] {
  const t = useText(closingText);
  const format = useFormat();
  const go = useGo();
  switch (check) {
    case 'unbookedHours':
      return checklist.unbookedHours.map(({ child, month, amountCents }) => ({
        id: `${month} ${child.id}`,
        row: (
          <Row
            title={child.name}
            subtitle={capitalize(format.month(month))}
            value={format.cents(amountCents)}
            onPress={() => go.to('IncomeFromHours', { year: String(year) })}
          />
        ),
      }));
    case 'costsWithoutReceipt':
      return checklist.costsWithoutReceipt.map((expense) => ({
        id: expense.id,
        row: <SuspectBookingRow booking={expense} />,
      }));
    case 'unlinkedReceipts':
      return checklist.unlinkedReceipts.map(({ id, date, amountCents }) => ({
        id,
        row: (
          <Row
            title={t.receipt}
            subtitle={format.shortDay(date)}
            value={amountCents ? format.cents(amountCents) : undefined}
            onPress={() => go.to('Receipt', { id })}
          />
        ),
      }));
    case 'duplicates':
      return checklist.duplicates.map(({ booking, original, reason }) => ({
        id: booking.id,
        row: (
          <SuspectBookingRow booking={booking} remark={t.duplicate[reason](format.shortDay(original.date))} />
        ),
      }));
    case 'emptyMonths':
      return checklist.emptyMonths.map((month) => ({
        id: month,
        row: (
          <Row
            title={capitalize(format.month(month))}
            onPress={() => go.to('IncomeForm', { date: monthRange(month).to })}
          />
        ),
      }));
  }
}

export function FindingsScreen({ route }: ScreenProps<'ClosingFindings'>): ReactNode {
  const t = useText(closingText);
  const year = useYear();
  const check = CHECKS.find((known) => known === route.params?.check) ?? CHECKS[0];
  const findings = useFindings(useChecklist(year), check, year);

  return (
    <ListScreen
      title={t.checks[check].title}
      sections={[{ key: check, items: findings }]}
      renderItem={({ row }) => row}
      empty={<EmptyState icon={CircleCheck} title={t.fine} />}
    >
      {findings.length > 0 && <Text color="quiet">{t.checks[check].hint}</Text>}
    </ListScreen>
  );
}
