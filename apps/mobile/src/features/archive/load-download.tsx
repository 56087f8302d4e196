import type { RestoreProblem } from '@childminder/core/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { type ComponentProps, type ReactNode, useState } from 'react';
import { useStore } from '@/data';
import { useUploads } from '@/features/receipts';
import { pickLargeFile } from '@/platform/pick-large-file';
import { Block, Button, Notice, Section, Text, useText } from '@/ui';
import { TaskProgress, useLongTask } from '@/ui/long-task';
import { archiveText } from './text';

type Message = ComponentProps<typeof Notice>;

export function LoadDownload(): ReactNode {
  const t = useText(archiveText);
  const store = useStore();
  const uploads = useUploads();
  const task = useLongTask();
  const [message, setMessage] = useState<Message>();

  const refusal = (problem: RestoreProblem): Message => ({ tone: 'danger', text: t.problems[problem] });

  const load = async (): Promise<Message | undefined> => {
    const file = await pickLargeFile();
    if (!file) return undefined;
    const outcome = await task.run(t.restoring, async (onProgress) => {
      const { restoreArchive } = await import('@/platform/file-tools');
      return restoreArchive({ file, store, addFile: (id, bytes) => uploads.add(id, bytes), onProgress });
    });
    file.close();
    if (!outcome.ok) return outcome.problem === 'failed' ? refusal('failed') : undefined;
    if (!outcome.value.ok) return refusal(outcome.value.problem);

    const { missingCount } = outcome.value.value;
    return missingCount > 0
      ? { tone: 'warning', text: t.restoredWithout(missingCount) }
      : { text: t.restored };
  };

  return (
    <Section>
      <Block>
        <Text>{t.restoreText}</Text>
        <Button
          look="secondary"
          icon={ArchiveRestore}
          label={t.restore}
          onPress={() => load().then(setMessage, () => setMessage(refusal('failed')))}
        />
        <TaskProgress task={task} />
        {message && <Notice {...message} />}
      </Block>
    </Section>
  );
}
