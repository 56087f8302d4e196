import { sumBy } from '@childminder/core/amounts';
import { businessRows, type Choice, type ReviewItem } from '@childminder/core/bank-review';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleQuestion from 'lucide-react-native/icons/circle-question-mark';
import Link from 'lucide-react-native/icons/link';
import type { ReactNode } from 'react';
import { useCategories } from '@/features/categories/use-categories';
import { MAX_TITLE_LENGTH, useBookingTitle } from '@/features/money/use-booking-title';
import { Row, type RowProps, useFormat, useText } from '@/ui';
import { bankText } from './text';

export function useItemTitle({ rows: [row] }: ReviewItem): string {
  const { unnamed } = useText(bankText);
  return (row.counterparty || row.description).slice(0, MAX_TITLE_LENGTH) || unnamed;
}

function useVerdict(
  item: ReviewItem,
  choice: Choice,
  businessCount: number,
): Pick<RowProps, 'icon' | 'iconColor'> & { words: string } {
  const t = useText(bankText);
  const { language } = useFormat();
  const titleOf = useBookingTitle();
  const category = useCategories().of({ kind: item.side, categoryId: choice.categoryId ?? '' });
  if (choice.matched.length > 0)
    return { icon: Link, words: t.matchedTo(choice.matched.map(titleOf).join('; ')) };
  if (businessCount > 0) return { icon: CircleCheck, words: category.name[language] };
  return item.standing === 'check'
    ? { icon: CircleQuestion, iconColor: 'warning', words: t.notBooked }
    : { icon: Circle, iconColor: 'outline', words: t.private };
}

interface ReviewRowProps {
  readonly item: ReviewItem;
  readonly choice: Choice;
  readonly onPress: () => void;
}

export function ReviewRow({ item, choice, onPress }: ReviewRowProps): ReactNode {
  const t = useText(bankText);
  const format = useFormat();
  const { rows } = item;
  const business = businessRows(item, choice);
  const { words, ...icon } = useVerdict(item, choice, business.length);
  const isPart = business.length > 0 && business.length < rows.length;
  const several = isPart ? t.someOf(business.length, rows.length) : t.payments(rows.length);
  const cents = sumBy(isPart ? business : rows, ({ amountCents }) => amountCents);

  return (
    <Row
      {...icon}
      title={useItemTitle(item)}
      subtitle={`${words} · ${rows.length === 1 ? format.shortDay(rows[0].date) : several}`}
      value={(cents > 0 ? '+' : '') + format.cents(cents)}
      trailing={null}
      onPress={onPress}
    />
  );
}
