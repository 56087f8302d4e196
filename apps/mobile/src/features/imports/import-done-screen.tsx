import { sumBy } from '@childminder/core/amounts';
import { yearOf } from '@childminder/core/dates';
import { type Booking, looksLikeAsset } from '@childminder/core/money';
import type { WriteResult } from '@childminder/core/records';
import type { ReactNode } from 'react';
import { useYear } from '@/data';
import { useCategories } from '@/features/categories/use-categories';
import { useBookingTitle } from '@/features/money/use-booking-title';
import { useTaxTable } from '@/features/tax/use-tax-table';
import { Button, Row, reportWrite, Screen, Section, showToast, useFormat, useGo, useText } from '@/ui';
import { importText } from './text';

const MAX_LARGE_PURCHASES = 10;

export interface Imported {
  readonly added: readonly Booking[];
  readonly matchedCount: number;
  readonly undo: () => Promise<WriteResult>;
}

function LargePurchases({ added }: Pick<Imported, 'added'>): ReactNode {
  const t = useText(importText);
  const format = useFormat();
  const go = useGo();
  const titleOf = useBookingTitle();
  const categories = useCategories();
  const table = useTaxTable(useYear());
  const large = added.filter(
    (booking) =>
      booking.kind === 'expense' &&
      !booking.asset &&
      looksLikeAsset(booking.amountCents, categories.of(booking), table),
  );
  if (large.length === 0) return null;

  return (
    <Section title={t.large} note={t.largeNote}>
      {large.slice(0, MAX_LARGE_PURCHASES).map((booking) => (
        <Row
          key={booking.id}
          title={titleOf(booking)}
          value={format.cents(booking.amountCents)}
          onPress={() => go.to('ExpenseForm', { id: booking.id })}
        />
      ))}
    </Section>
  );
}

interface ImportDoneScreenProps {
  readonly imported: Imported;
  readonly onUndone: () => void;
  readonly children?: ReactNode;
}

/** Stays until she leaves, so that undoing is not a race against a toast. */
export function ImportDoneScreen({ imported, onUndone, children }: ImportDoneScreenProps): ReactNode {
  const t = useText(importText);
  const format = useFormat();
  const go = useGo();
  const yearInView = useYear();
  const { added, matchedCount } = imported;
  const years = [...new Set(added.map(({ date }) => yearOf(date)))].sort();

  const undo = async (): Promise<void> => {
    if (!reportWrite(await imported.undo())) return;
    showToast(t.undone);
    onUndone();
  };

  return (
    <Screen title={t.doneTitle} footer={<Button label={t.done} onPress={go.back} />}>
      <Section note={years.some((year) => year !== yearInView) ? t.years(years.join(', ')) : undefined}>
        {(['income', 'expense'] as const).map((side) => {
          const bookings = added.filter(({ kind }) => kind === side);
          const total = format.cents(sumBy(bookings, ({ amountCents }) => amountCents));
          return (
            bookings.length > 0 && <Row key={side} title={t.added[side](bookings.length)} value={total} />
          );
        })}
        {matchedCount > 0 && <Row title={t.matched(matchedCount)} />}
      </Section>
      <LargePurchases added={added} />
      {children}
      <Button look="plain" label={t.undo} onPress={undo} />
    </Screen>
  );
}
