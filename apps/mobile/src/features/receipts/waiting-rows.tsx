import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactNode } from 'react';
import { useJobs } from '@/data';
import { Row, useGo, useText } from '@/ui';
import { receiptsText } from './text';
import { useUnlinkedReceipts } from './use-unlinked-receipts';
import { uploads } from './use-uploads';

export function ReceiptsWaitingRows(): ReactNode {
  const t = useText(receiptsText);
  const go = useGo();
  const [first, ...others] = useUnlinkedReceipts();
  const refused = useJobs(uploads.job).find(({ state }) => state === 'refused');

  return (
    <>
      {refused && (
        <Row
          icon={CircleAlert}
          iconColor="danger"
          title={t.notUploaded}
          onPress={() => go.to('Receipt', { id: refused.id })}
        />
      )}
      {first && (
        <Row
          icon={ReceiptText}
          title={t.toBook(others.length + 1)}
          onPress={() => (others.length > 0 ? go.to('Receipts') : go.to('Receipt', { id: first.id }))}
        />
      )}
    </>
  );
}
