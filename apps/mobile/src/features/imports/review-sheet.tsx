import {
  type BankRow,
  businessRows,
  type Choice,
  type ReviewItem,
  surplusCents,
  withCategory,
} from '@childminder/core/bank-review';
import { type ReactNode, useState } from 'react';
import { useCategoryOptions } from '@/features/categories/use-categories';
import { bookingText } from '@/features/money/text';
import { useBookingTitle } from '@/features/money/use-booking-title';
import {
  Button,
  CheckRow,
  DisclosureRow,
  Notice,
  RadioList,
  Row,
  Section,
  SectionHeading,
  Segmented,
  Sheet,
  Stack,
  useFormat,
  useText,
} from '@/ui';
import { useItemTitle } from './review-row';
import { bankText, importText } from './text';

const PAYMENTS_PER_PAGE = 40;
const MAX_SUBTITLE_LENGTH = 90;
const USUAL_SHARES = [100, 75, 50, 25];

interface PartProps {
  readonly item: ReviewItem;
  readonly choice: Choice;
  readonly onChange: (choice: Choice) => void;
}

function Payments({ item, choice, onChange }: PartProps): ReactNode {
  const t = useText(bankText);
  const format = useFormat();
  const [open, setOpen] = useState(choice.privateRows.size > 0);
  const [shown, setShown] = useState(PAYMENTS_PER_PAGE);
  const { rows } = item;
  const words = ({
    date,
    description,
    amountCents,
  }: BankRow): { title: string; subtitle: string; value: string } => ({
    title: format.day(date),
    subtitle: description.slice(0, MAX_SUBTITLE_LENGTH),
    value: format.cents(amountCents),
  });
  const tick = (row: BankRow, isBusiness: boolean): void => {
    const privateRows = new Set(choice.privateRows);
    if (isBusiness) privateRows.delete(row);
    else privateRows.add(row);
    onChange({ ...choice, privateRows });
  };

  if (rows.length === 1)
    return (
      <Section>
        <Row {...words(rows[0])} />
      </Section>
    );
  return (
    <Section>
      <DisclosureRow
        title={t.payments(rows.length)}
        subtitle={t.whichPayments}
        open={open}
        onToggle={() => setOpen(!open)}
      />
      {open &&
        rows
          .slice(0, shown)
          .map((row) => (
            <CheckRow
              key={row.index}
              {...words(row)}
              checked={!choice.privateRows.has(row)}
              onChange={(checked) => tick(row, checked)}
            />
          ))}
      {open && rows.length > shown && (
        <Row title={t.showMore} onPress={() => setShown(shown + PAYMENTS_PER_PAGE)} />
      )}
    </Section>
  );
}

function Candidates({ item, choice, onChange }: PartProps): ReactNode {
  const t = useText(bankText);
  const format = useFormat();
  const titleOf = useBookingTitle();
  const surplus = surplusCents(item, choice);

  return (
    <>
      <Section title={t.belongsTo}>
        {item.candidates().map((booking) => (
          <CheckRow
            key={booking.id}
            title={titleOf(booking)}
            subtitle={format.day(booking.date)}
            value={format.cents(booking.amountCents)}
            checked={choice.matched.includes(booking)}
            onChange={(checked) =>
              onChange({
                ...choice,
                categoryId: undefined,
                matched: checked
                  ? [...choice.matched, booking]
                  : choice.matched.filter((one) => one !== booking),
              })
            }
          />
        ))}
      </Section>
      {item.side === 'expense' && surplus !== 0 && <Notice text={t.otherAmount} />}
      {item.side === 'income' && surplus > 0 && <Notice text={t.surplus(format.cents(surplus))} />}
      {item.side === 'income' && surplus < 0 && (
        <Notice tone="warning" text={t.shortfall(format.cents(-surplus))} />
      )}
    </>
  );
}

function Share({ choice, onChange }: Omit<PartProps, 'item'>): ReactNode {
  const { businessShare } = useText(bookingText);
  const options = [...new Set([...USUAL_SHARES, choice.businessSharePct])].map((value) => ({
    value,
    label: `${value}%`,
  }));
  return (
    <Stack gap="xs">
      <SectionHeading title={businessShare} />
      <Segmented
        label={businessShare}
        options={options}
        value={choice.businessSharePct}
        onChange={(businessSharePct) => onChange({ ...choice, businessSharePct })}
      />
    </Stack>
  );
}

/** Choosing a category closes it, so a new name takes two taps. */
export function ReviewSheet({ onClose, ...part }: PartProps & { readonly onClose: () => void }): ReactNode {
  const t = useText(bankText);
  const { done } = useText(importText);
  const { item, choice, onChange } = part;
  const categories = useCategoryOptions(item.side, choice.categoryId);
  const hasCandidates = item.candidates().length > 0;
  const isMatched = choice.matched.length > 0;
  const isPrivate = item.rows.length === 1 && businessRows(item, choice).length === 0;
  const label = hasCandidates ? t.orBookAs : t.bookAs;

  return (
    <Sheet title={useItemTitle(item)} onClose={onClose}>
      <Payments {...part} />
      {hasCandidates && <Candidates {...part} />}
      {(isMatched || (choice.categoryId !== undefined && !isPrivate)) && (
        <Button label={done} onPress={onClose} />
      )}
      {!isMatched && item.side === 'expense' && <Share {...part} />}
      {!isMatched && (
        <Stack gap="xs">
          <SectionHeading title={label} />
          <RadioList
            label={label}
            options={[{ value: '', label: t.private }, ...categories]}
            value={isPrivate ? '' : (choice.categoryId ?? '')}
            onChange={(categoryId) => {
              onChange(withCategory(item, choice, categoryId || undefined));
              onClose();
            }}
          />
        </Stack>
      )}
    </Sheet>
  );
}
