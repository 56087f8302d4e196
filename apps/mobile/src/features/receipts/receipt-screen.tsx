import type { Booking } from '@childminder/core/money';
import { unlinkReceipt } from '@childminder/core/receipts';
import type { Receipt } from '@childminder/core/records';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useRecord, useStore } from '@/data';
import {
  Button,
  EmptyState,
  IconButton,
  Row,
  reportWrite,
  Screen,
  type ScreenProps,
  Section,
  useFormat,
  useGo,
  useText,
} from '@/ui';
import { ReceiptCard } from './receipt-card';
import { ReceiptForm } from './receipt-form';
import { receiptsText } from './text';
import { useBooking } from './use-booking';
import { useUploadJob } from './use-uploads';

function useRemoveReceipt(id: string): () => Promise<boolean> {
  const t = useText(receiptsText);
  const store = useStore();
  const job = useUploadJob(id);
  return async () => {
    const isRemoved = reportWrite(await store.write({ remove: [id] }), t.removed);
    // Any other upload goes on, so that undo brings back a whole receipt.
    if (isRemoved && job?.state === 'refused') await store.queue.remove(id);
    return isRemoved;
  };
}

function LinkedReceipt({
  receipt,
  booking,
}: {
  readonly receipt: Receipt;
  readonly booking: Booking;
}): ReactNode {
  const t = useText(receiptsText);
  const format = useFormat();
  const go = useGo();
  const store = useStore();
  const remove = useRemoveReceipt(receipt.id);
  const unlink = async (): Promise<boolean> =>
    reportWrite(await store.write({ save: [unlinkReceipt(receipt)] }));

  return (
    <Screen
      title={t.receipt}
      actions={
        <IconButton
          icon={Trash}
          color="danger"
          label={t.remove}
          onPress={async () => (await remove()) && go.back()}
        />
      }
    >
      <ReceiptCard receipt={receipt} />
      <Section title={t.form.target}>
        <Row
          title={booking.counterparty || booking.description || t[booking.kind]}
          subtitle={`${t[booking.kind]} · ${format.day(booking.date)}`}
          value={format.cents(booking.amountCents)}
          onPress={() => go.to(booking.kind === 'expense' ? 'ExpenseForm' : 'IncomeForm', { id: booking.id })}
        />
      </Section>
      <Button look="secondary" label={t.unlink} onPress={unlink} />
    </Screen>
  );
}

export function ReceiptScreen({ route }: ScreenProps<'Receipt'>): ReactNode {
  const t = useText(receiptsText);
  const id = route.params?.id ?? '';
  const receipt = useRecord('receipt', id);
  const booking = useBooking(receipt?.linkedId);
  const remove = useRemoveReceipt(id);

  // When the form itself links or deletes the receipt, it has to stay until it has left the screen.
  const [leaving, setLeaving] = useState<Receipt>();
  const inForm = leaving?.id === id ? leaving : !booking && receipt;

  if (inForm)
    return <ReceiptForm key={id} receipt={inForm} onDelete={remove} onWrite={() => setLeaving(inForm)} />;
  if (receipt && booking) return <LinkedReceipt receipt={receipt} booking={booking} />;
  return (
    <Screen title={t.receipt}>
      <EmptyState icon={ReceiptText} title={t.gone} />
    </Screen>
  );
}
