import { capitalize, monthRange } from '@childminder/core/dates';
import { acceptFinding } from '@childminder/core/records';
import { CHECKS, type Check, type Checklist, findingKey } from '@childminder/core/year-closing';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useStore, useYear } from '@/data';
import {
  Button,
  EmptyState,
  ListScreen,
  Row,
  reportWrite,
  type ScreenProps,
  Text,
  useFormat,
  useGo,
  useText,
} from '@/ui';
import { SuspectBookingRow } from './suspect-booking-row';
import { closingText } from './text';
import { useChecklist } from './use-checklist';

interface Finding {
  readonly id: string;
  readonly row: ReactNode;
}

function useAccept(check: Check, year: number): (subjects: readonly string[]) => Promise<boolean> {
  const t = useText(closingText);
  const store = useStore();
  return async (subjects) => {
    const save = subjects.map((subject) => acceptFinding(year, findingKey(check, subject)));
    return reportWrite(await store.write({ save }), t.accepted(save.length));
  };
}

/** Each row leads to the screen that puts it right. */
function useFindings(checklist: Checklist, check: Check, year: number): Finding[] {
  const t = useText(closingText);
  const format = useFormat();
  const go = useGo();
  const tickOff = useAccept(check, year);
  const accept = (subject: string): ReactNode => (
    <Button look="plain" label={t.accept} onPress={() => tickOff([subject])} />
  );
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
    case 'possibleAssets':
      return checklist[check].map((expense) => ({
        id: expense.id,
        row: <SuspectBookingRow booking={expense} action={accept(expense.id)} />,
      }));
    case 'unlinkedReceipts':
      return checklist.unlinkedReceipts.map(({ id, date, amountCents }) => ({
        id,
        row: (
          <Row
            title={t.receipt}
            subtitle={format.shortDay(date)}
            value={amountCents ? format.cents(amountCents) : undefined}
            action={accept(id)}
            onPress={() => go.to('Receipt', { id })}
          />
        ),
      }));
    case 'duplicates':
      return checklist.duplicates.map(({ booking, original, reason }) => ({
        id: booking.id,
        row: (
          <SuspectBookingRow
            booking={booking}
            action={accept(booking.id)}
            remark={t.duplicate[reason](format.shortDay(original.date))}
          />
        ),
      }));
    case 'emptyMonths':
      return checklist.emptyMonths.map((month) => ({
        id: month,
        row: (
          <Row
            title={capitalize(format.month(month))}
            action={accept(month)}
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
  const tickOff = useAccept(check, year);
  // A year of bank rows has hundreds of these. The other checks change her profit, so each gets its own look.
  const acceptsAll = check === 'costsWithoutReceipt' && findings.length > 1;

  return (
    <ListScreen
      title={t.checks[check].title}
      sections={[{ key: check, items: findings }]}
      renderItem={({ row }) => row}
      empty={<EmptyState icon={CircleCheck} title={t.fine} />}
      footer={
        acceptsAll && (
          <Button
            look="secondary"
            label={t.acceptAll}
            onPress={() => tickOff(findings.map(({ id }) => id))}
          />
        )
      }
    >
      {findings.length > 0 && <Text color="quiet">{t.checks[check].hint}</Text>}
    </ListScreen>
  );
}
