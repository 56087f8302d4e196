import { sumBy } from '@childminder/core/amounts';
import { capitalize, dayOf, monthOf, yearOf } from '@childminder/core/dates';
import { stored } from '@childminder/core/fields';
import {
  careMinutes,
  incomeFromHours,
  possiblePayouts,
  type UnbookedMonth,
  unbookedMonths,
} from '@childminder/core/hours';
import { groupBy } from '@childminder/core/lists';
import type { Income } from '@childminder/core/records';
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

function PayoutWarning({ payouts }: { readonly payouts: readonly Income[] }): ReactNode {
  const t = useText(hoursText).income;
  const amount = useFormat().cents(sumBy(payouts, ({ amountCents }) => amountCents));
  return payouts.length > 0 && <Notice tone="warning" text={t.maybePaid(amount)} />;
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
  const isProposed = ({ month }: UnbookedMonth): boolean => isOver(month) || month === unbooked[0]?.month;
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
          <PayoutWarning payouts={possiblePayouts(month, books.income)} />
        </Stack>
      ))}
    </Screen>
  );
}
