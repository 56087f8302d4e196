import { sumBy } from '@childminder/core/amounts';
import { capitalize, dayOf, monthOf, yearOf } from '@childminder/core/dates';
import { stored } from '@childminder/core/fields';
import {
  careMinutes,
  incomeFromHours,
  looksPaid,
  possiblePayouts,
  type UnbookedMonth,
  unbookedKey,
  unbookedMonths,
} from '@childminder/core/hours';
import { groupBy } from '@childminder/core/lists';
import { acceptFinding } from '@childminder/core/records';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactNode, useMemo, useState } from 'react';
import { useStore, useYear } from '@/data';
import {
  Button,
  CheckRow,
  EmptyState,
  Notice,
  reportWrite,
  Screen,
  type ScreenProps,
  Section,
  Stack,
  Text,
  useFormat,
  useGo,
  useText,
  useToday,
} from '@/ui';
import { hoursText } from './text';
import type { HoursBooks } from './use-books-for';
import { useBooksFor } from './use-books-for';

const keyOf = ({ month, child }: UnbookedMonth): string => `${month} ${child.id}`;

interface MonthRowProps {
  readonly unbooked: UnbookedMonth;
  readonly checked: boolean;
  readonly onChange: (checked: boolean) => void;
}

function MonthRow({
  unbooked: { child, entries, fixedHours, amountCents },
  ...choice
}: MonthRowProps): ReactNode {
  const t = useText(hoursText);
  const format = useFormat();
  const subtitle = fixedHours
    ? t.income.fixed(format.duration(fixedHours.minutes))
    : t.careGiven(format.duration(careMinutes(entries)));
  return <CheckRow title={child.name} subtitle={subtitle} value={format.cents(amountCents)} {...choice} />;
}

interface PayoutWarningProps {
  readonly unbooked: readonly UnbookedMonth[];
  readonly books: HoursBooks;
}

function PayoutWarning({ unbooked, books }: PayoutWarningProps): ReactNode {
  const t = useText(hoursText).income;
  const format = useFormat();
  const store = useStore();
  const payouts = possiblePayouts(unbooked, books);
  if (payouts.length === 0) return null;

  const save = unbooked
    .filter((item) => looksPaid(item, books))
    .map((item) => acceptFinding(yearOf(item.month), unbookedKey(item)));
  const markPaid = async (): Promise<boolean> => reportWrite(await store.write({ save }), t.markedPaid);
  return (
    <Notice
      tone="warning"
      text={t.maybePaid(format.cents(sumBy(payouts, ({ amountCents }) => amountCents)))}
      action={save.length > 0 ? { label: t.markPaid, onPress: markPaid } : undefined}
    />
  );
}

export function IncomeFromHoursScreen({ route }: ScreenProps<'IncomeFromHours'>): ReactNode {
  const t = useText(hoursText).income;
  const format = useFormat();
  const go = useGo();
  const store = useStore();
  const today = useToday();
  const yearInView = useYear();
  const year = stored.year.safeParse(Number(route.params?.year)).data ?? yearInView;
  // December is paid out in the next year.
  const books = useBooksFor({
    from: dayOf(year, 1, 1),
    to: dayOf(year < yearOf(today) ? year + 1 : year, 1, 31),
  });
  const unbooked = useMemo(() => unbookedMonths(books, year, today), [books, year, today]);
  const [choices, setChoices] = useState<Readonly<Record<string, boolean>>>({});

  // A month that is not over is left for later, unless it is all that there is.
  const isOver = (month: string): boolean => month < monthOf(today);
  const isProposed = (item: UnbookedMonth): boolean =>
    (isOver(item.month) || item.month === unbooked[0]?.month) && !looksPaid(item, books);
  const chosen = unbooked.filter((item) => choices[keyOf(item)] ?? isProposed(item));
  const total = format.cents(sumBy(chosen, ({ amountCents }) => amountCents));
  const create = async (): Promise<void> => {
    const save = chosen.map((item) => incomeFromHours(item, format.language));
    if (reportWrite(await store.write({ save }), t.created(total))) go.back();
  };

  if (unbooked.length === 0) {
    return (
      <Screen title={t.title}>
        <EmptyState icon={CircleCheck} title={t.allBooked(year)} text={t.allBookedText} />
      </Screen>
    );
  }
  return (
    <Screen
      title={t.title}
      footer={
        <Button
          label={chosen.length > 0 ? t.create(total) : t.chooseFirst}
          disabled={chosen.length === 0}
          onPress={create}
        />
      }
    >
      <Text color="quiet">{t.explanation}</Text>
      {[...groupBy(unbooked, ({ month }) => month)].map(([month, items]) => (
        <Stack key={month} gap="sm">
          <Section title={capitalize(format.month(month))} aside={isOver(month) ? undefined : t.running}>
            {items.map((item) => (
              <MonthRow
                key={item.child.id}
                unbooked={item}
                checked={chosen.includes(item)}
                onChange={(checked) => setChoices({ ...choices, [keyOf(item)]: checked })}
              />
            ))}
          </Section>
          <PayoutWarning unbooked={items} books={books} />
        </Stack>
      ))}
    </Screen>
  );
}
