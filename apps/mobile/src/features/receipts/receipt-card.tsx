import { fileProblemText, isFileProblem } from '@childminder/core/receipts';
import type { Receipt } from '@childminder/core/records';
import FileText from 'lucide-react-native/icons/file-text';
import { type ReactNode, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { type Job, useStore } from '@/data';
import { pdfDisplay } from '@/platform/pdf-display';
import {
  Icon,
  layoutStyles,
  Notice,
  RADIUS,
  Stack,
  showToast,
  space,
  Tappable,
  Text,
  useColors,
  useText,
} from '@/ui';
import { ReceiptViewer } from './receipt-viewer';
import { receiptsText } from './text';
import { usePages } from './use-pages';
import { useUploadAddress, useUploadJob } from './use-uploads';

interface ReceiptCardProps {
  readonly receipt: Receipt;
  /** A control of its own beside the preview. */
  readonly action?: ReactNode;
}

function Preview({
  receipt,
  uri,
  status,
}: {
  readonly receipt: Receipt;
  readonly uri: string;
  readonly status: string;
}): ReactNode {
  const t = useText(receiptsText).view;
  const colors = useColors();
  const [firstPage] = usePages(receipt, uri, 1).uris;
  const [isOpen, setOpen] = useState(false);

  function open(): void {
    if (receipt.mimeType === 'application/pdf' && pdfDisplay.way === 'other-app') {
      pdfDisplay.open(uri).catch(() => showToast(t.noViewer));
    } else setOpen(true);
  }

  return (
    <>
      <Tappable onPress={open} style={styles.preview}>
        <View aria-hidden style={[styles.thumbnail, { backgroundColor: colors.ground }]}>
          {firstPage ? (
            <Image alt="" source={{ uri: firstPage }} resizeMode="contain" style={StyleSheet.absoluteFill} />
          ) : (
            <Icon shape={FileText} size={32} />
          )}
        </View>
        <View style={layoutStyles.fill}>
          <Text variant="strong" color="accent">
            {t.open}
          </Text>
          <Text variant="small" color="quiet">
            {status}
          </Text>
        </View>
      </Tappable>
      {isOpen && <ReceiptViewer receipt={receipt} uri={uri} onClose={() => setOpen(false)} />}
    </>
  );
}

function UploadNotice({ job }: { readonly job: Job<string> }): ReactNode {
  const t = useText(receiptsText).upload;
  const fileProblems = useText(fileProblemText);
  const { queue } = useStore();
  const retry = { label: t.retry, onPress: () => queue.retry(job.id) };

  if (job.problem && isFileProblem(job.problem))
    return <Notice tone="danger" text={fileProblems[job.problem]} action={retry} />;
  return job.failures > 0 && <Notice text={t.safeHere} action={job.state === 'failed' ? retry : undefined} />;
}

/** The receipt's picture, which opens large, and how its upload stands. */
export function ReceiptCard({ receipt, action }: ReceiptCardProps): ReactNode {
  const t = useText(receiptsText);
  const { uri, problem, retry } = useUploadAddress(receipt.id, receipt.mimeType);
  const job = useUploadJob(receipt.id);

  return (
    <Stack gap="sm">
      <View style={[styles.card, { backgroundColor: useColors().surface }]}>
        {uri ? (
          <Preview receipt={receipt} uri={uri} status={t.upload[job?.state ?? 'uploaded']} />
        ) : (
          <Text color="quiet" style={styles.absent}>
            {problem ? t.receipt : t.view.loading}
          </Text>
        )}
        {action}
      </View>
      {problem && (
        <Notice tone="warning" text={t.view[problem]} action={{ label: t.upload.retry, onPress: retry }} />
      )}
      {job && <UploadNotice job={job} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 112,
    padding: space.sm,
    borderRadius: RADIUS,
  },
  preview: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.lg },
  thumbnail: {
    width: 80,
    height: 96,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: space.sm,
    overflow: 'hidden',
  },
  absent: { flex: 1, padding: space.sm },
});
