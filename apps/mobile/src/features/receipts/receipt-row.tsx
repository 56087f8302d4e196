import type { Receipt } from '@childminder/core/records';
import FileText from 'lucide-react-native/icons/file-text';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactNode } from 'react';
import { Row, useFormat, useText } from '@/ui';
import { receiptsText } from './text';
import { useUploadJob } from './use-uploads';

interface ReceiptRowProps {
  readonly receipt: Receipt;
  readonly onPress: () => void;
}

export function ReceiptRow({ receipt, onPress }: ReceiptRowProps): ReactNode {
  const t = useText(receiptsText);
  const format = useFormat();
  const job = useUploadJob(receipt.id);
  const day = format.day(receipt.date);

  return (
    <Row
      icon={receipt.mimeType === 'application/pdf' ? FileText : ReceiptText}
      iconColor={job?.problem ? 'danger' : undefined}
      title={receipt.shop || t.receipt}
      subtitle={job ? `${day} · ${t.upload[job.state]}` : day}
      value={receipt.amountCents === undefined ? undefined : format.cents(receipt.amountCents)}
      onPress={onPress}
    />
  );
}
