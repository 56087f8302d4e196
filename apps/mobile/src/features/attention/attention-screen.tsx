import { questionFor } from '@childminder/core/attention';
import type { Plan } from '@childminder/core/sync';
import type { ReactNode } from 'react';
import { type Failure, useAttention, useBooks, useSyncStatus, useYear } from '@/data';
import { Button, EmptyState, Notice, reportWrite, Screen, showToast, Text, useLanguage, useText } from '@/ui';
import { QuestionCard } from './question-card';
import { STATUS_ICONS } from './status-icons';
import { attentionText } from './text';

/** She answers them one by one, and the next moves up each time. */
const QUESTIONS_SHOWN = 10;

function BlockageNotice({ code, detail }: Failure): ReactNode {
  const t = useText(attentionText);
  const known: Record<string, string> = { 'storage-full': t.deviceFull, 'data-too-new': t.recordsTooNew };
  return <Notice tone="warning" text={detail ?? known[code] ?? t.deviceFailed} />;
}

export function AttentionScreen(): ReactNode {
  const t = useText(attentionText);
  const language = useLanguage();
  const books = useBooks(useYear());
  const status = useSyncStatus();
  const { items, blockage, hasRefusedJobs, settle, retry } = useAttention();

  const choose = async (plan: Plan): Promise<boolean> => reportWrite(await settle(plan), t.settled);
  const tryNow = async (): Promise<void> => {
    if (!(await retry())) showToast(t.stillUnsent);
  };
  const isStuck = status === 'waiting' || blockage !== undefined || items.some(({ refusal }) => refusal);

  return (
    <Screen
      title={status === 'attention' ? t.title : t.quietTitle}
      footer={isStuck && <Button label={t.retry} onPress={tryNow} />}
    >
      {status !== 'attention' && (
        <EmptyState icon={STATUS_ICONS[status]} title={t.status[status]} text={t.explanations[status]} />
      )}
      {blockage && <BlockageNotice {...blockage} />}
      {hasRefusedJobs && <Notice tone="warning" text={t.refusedJobs} />}
      {items.slice(0, QUESTIONS_SHOWN).map((item) => (
        <QuestionCard key={item.key} question={questionFor(item, books, language)} onChoose={choose} />
      ))}
      {items.length > QUESTIONS_SHOWN && (
        <Text color="quiet" align="center">
          {t.more(items.length - QUESTIONS_SHOWN)}
        </Text>
      )}
    </Screen>
  );
}
