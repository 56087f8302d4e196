import Download from 'lucide-react-native/icons/download';
import { type ComponentProps, type ReactNode, useState } from 'react';
import { useProfile, useStore } from '@/data';
import { useReceiptReader } from '@/features/accountant/use-receipt-reader';
import { fetchedTables } from '@/features/tax/fetched-tables';
import { Block, Button, Notice, Section, Text, useLanguage, useText, useToday } from '@/ui';
import { TaskProgress, useLongTask } from '@/ui/long-task';
import { shareText } from '@/ui/use-share-pdf';
import { archiveText } from './text';

type Message = ComponentProps<typeof Notice>;

/** Everything that she has, as one ZIP. Also offered before she deletes her account. */
export function FullDownload(): ReactNode {
  const t = useText(archiveText);
  const { failed } = useText(shareText);
  const language = useLanguage();
  const today = useToday();
  const store = useStore();
  const profile = useProfile();
  const newReader = useReceiptReader();
  const task = useLongTask();
  const [message, setMessage] = useState<Message>();

  const download = async (): Promise<Message | undefined> => {
    const outcome = await task.run(t.downloading, async (onProgress) => {
      const [{ shareArchive }, records] = await Promise.all([
        import('@/platform/file-tools'),
        store.allRecords(),
      ]);
      const tables = store.device.get(fetchedTables);
      return shareArchive({
        records,
        profile,
        fetchedTables: tables,
        today,
        language,
        readFile: newReader(),
        onProgress,
      });
    });
    if (!outcome.ok) return outcome.problem === 'failed' ? { tone: 'danger', text: failed } : undefined;
    if (!outcome.value.ok) return { tone: 'danger', text: t.tooLarge };

    const { handover, missingCount } = outcome.value.value;
    if (missingCount > 0) return { tone: 'warning', text: t.incomplete(missingCount) };
    if (handover === 'cancelled') return undefined;
    return { text: handover === 'downloaded' ? t.downloaded : t.offered };
  };

  return (
    <Section>
      <Block>
        <Text>{t.downloadText}</Text>
        <Button
          look="secondary"
          icon={Download}
          label={t.download}
          onPress={() => download().then(setMessage)}
        />
        <TaskProgress task={task} />
        {message && <Notice {...message} />}
      </Block>
    </Section>
  );
}
