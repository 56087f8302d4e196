import { sumBy } from '@childminder/core/amounts';
import {
  businessRows,
  type Choice,
  type Choices,
  choiceFor,
  choose,
  type Review,
  type ReviewItem,
  STANDINGS,
} from '@childminder/core/bank-review';
import { groupBy } from '@childminder/core/lists';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactNode, useMemo, useState } from 'react';
import {
  Button,
  confirm,
  EmptyState,
  ListScreen,
  Notice,
  Row,
  Section,
  Text,
  useFormat,
  useText,
} from '@/ui';
import { ReviewRow } from './review-row';
import { ReviewSheet } from './review-sheet';
import { bankText, importText } from './text';

interface BankReviewScreenProps {
  readonly review: Review;
  readonly warnings: readonly string[];
  readonly choices: Choices;
  readonly onChoose: (choices: Choices) => void;
  readonly onBook: () => Promise<void>;
}

function paymentCount(item: ReviewItem, choice: Choice): number {
  return choice.matched.length > 0 ? 1 : businessRows(item, choice).length;
}

function useLeaveGuard(hasWork: boolean): void {
  const t = useText(importText);
  const navigation = useNavigation();
  usePreventRemove(hasWork, async ({ data }) => {
    const question = { title: t.leaveTitle, text: t.leaveText, confirmLabel: t.leave, cancelLabel: t.stay };
    if (await confirm({ ...question, destructive: true })) navigation.dispatch(data.action);
  });
}

export function BankReviewScreen({
  review,
  warnings,
  choices,
  onChoose,
  onBook,
}: BankReviewScreenProps): ReactNode {
  const t = useText(bankText);
  const shared = useText(importText);
  const format = useFormat();
  const [opened, setOpened] = useState<ReviewItem>();
  const { file, items, importedBeforeCount, closedYearCount } = review;
  const count = sumBy(items, (item) => paymentCount(item, choiceFor(item, choices)));
  useLeaveGuard(choices.size > 0 && count > 0);

  const sections = useMemo(() => {
    const groups = groupBy(items, ({ standing }) => standing);
    return STANDINGS.map((key) => ({ key, title: t.standings[key], items: groups.get(key) ?? [] }));
  }, [items, t]);
  const remarks = [...warnings, closedYearCount > 0 && shared.closedYear(closedYearCount)].filter(Boolean);

  return (
    <>
      <ListScreen
        title={t.title}
        sections={sections}
        renderItem={(item) => (
          <ReviewRow item={item} choice={choiceFor(item, choices)} onPress={() => setOpened(item)} />
        )}
        empty={<EmptyState icon={CircleCheck} title={t.nothingNew} />}
        footer={<Button label={t.book(count)} onPress={onBook} />}
      >
        <Section>
          <Row
            title={t.payments(file.count)}
            subtitle={file.period && t.period(format.day(file.period.from), format.day(file.period.to))}
            value={format.cents(file.sumCents)}
          />
        </Section>
        {items.length > 0 && <Text color="quiet">{t.instruction}</Text>}
        {importedBeforeCount > 0 && <Notice text={shared.present(importedBeforeCount)} />}
        {remarks.length > 0 && <Notice tone="warning" text={remarks.join(' ')} />}
      </ListScreen>
      {opened && (
        <ReviewSheet
          item={opened}
          choice={choiceFor(opened, choices)}
          onChange={(choice) => onChoose(choose(items, choices, opened.id, choice))}
          onClose={() => setOpened(undefined)}
        />
      )}
    </>
  );
}
