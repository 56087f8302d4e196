import type { Side } from '@childminder/core/categories';
import { parseDay } from '@childminder/core/dates';
import { type Habit, habitsOf, partyKey, suggestedHabits } from '@childminder/core/money';
import { useFormikContext } from 'formik';
import { type ReactNode, useMemo, useRef } from 'react';
import { CategoryField } from '@/features/categories/category-field';
import { Notice, NumberField, Stack, Suggestions, TextField, useFormField, useText, useToday } from '@/ui';
import { bookingText } from './text';
import { useRecentRecords } from './use-recent-records';

export function useHabits(side: Side): Map<string, Habit> {
  const bookings = useRecentRecords(side);
  return useMemo(() => habitsOf(bookings), [bookings]);
}

export function FutureDateNotice(): ReactNode {
  const t = useText(bookingText);
  const today = useToday();
  const date = parseDay(useFormField<string>('date').value);
  return date.ok && date.value > today && <Notice tone="warning" text={t.futureDate} />;
}

export function BusinessShareField(): ReactNode {
  const t = useText(bookingText);
  return (
    <NumberField
      name="businessSharePct"
      label={t.businessShare}
      hint={t.businessShareHint}
      inputMode="numeric"
      suffix="%"
    />
  );
}

interface PartyFieldsProps {
  readonly side: Side;
  /** On a new booking, the category follows the counterparty until she chooses one herself. */
  readonly isNew: boolean;
}

export function PartyFields({ side, isNew }: PartyFieldsProps): ReactNode {
  const t = useText(bookingText);
  const habits = useHabits(side);
  const { values, initialValues, setValues } = useFormikContext<{
    counterparty: string;
    categoryId: string;
    businessSharePct?: string;
  }>();
  const follows = useRef(isNew);
  const appliedShare = useRef(initialValues.businessSharePct);
  const suggestions = isNew ? suggestedHabits(habits, values.counterparty) : [];

  const name = (counterparty: string): void => {
    const habit = habits.get(partyKey(counterparty));
    const next = { ...values, counterparty };
    if (follows.current) next.categoryId = habit?.categoryId ?? initialValues.categoryId;
    if (isNew && side === 'expense' && values.businessSharePct === appliedShare.current) {
      appliedShare.current = habit ? String(habit.businessSharePct) : initialValues.businessSharePct;
      next.businessSharePct = appliedShare.current;
    }
    setValues(next);
  };

  return (
    <>
      <Stack gap="xs">
        <TextField
          name="counterparty"
          label={t.counterparty[side]}
          autoCapitalize="words"
          onChangeText={name}
        />
        {suggestions.length > 0 && (
          <Suggestions
            label={t.usedBefore}
            options={suggestions.map(({ counterparty }) => ({ value: counterparty, label: counterparty }))}
            value={values.counterparty}
            onChange={name}
          />
        )}
      </Stack>
      <CategoryField
        side={side}
        onChange={() => {
          follows.current = false;
        }}
      />
    </>
  );
}
