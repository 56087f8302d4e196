import { yearOf, yearRange } from '@childminder/core/dates';
import type { Booking } from '@childminder/core/money';
import { relinkReceipts } from '@childminder/core/receipts';
import type { Receipt } from '@childminder/core/records';
import Paperclip from 'lucide-react-native/icons/paperclip';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { useRecord, useRecords, useYear, WhenLoaded } from '@/data';
import { Button, IconButton, Section, Sheet, Stack, useText } from '@/ui';
import { ReceiptCard } from './receipt-card';
import { ReceiptRow } from './receipt-row';
import { receiptsText } from './text';
import { useBooking } from './use-booking';
import { useCapture } from './use-capture';
import { useUnlinkedReceipts } from './use-unlinked-receipts';

const MAX_OFFERED = 30;

export interface ReceiptFieldState {
  readonly chosen: readonly Receipt[];
  readonly changed: boolean;
  choose(receipts: readonly Receipt[]): void;
  /** Save these in the same change as the booking. */
  recordsFor(booking: Booking): Receipt[];
}

/** The receipts in an expense's or income's form. Nothing is linked or unlinked until that form is saved. */
export function useReceiptField(bookingId: string | undefined, offeredReceiptId?: string): ReceiptFieldState {
  const yearInView = useYear();
  const booking = useBooking(bookingId);
  const receipts = useRecords('receipt', yearRange(booking ? yearOf(booking.date) : yearInView));
  const offered = useRecord('receipt', offeredReceiptId);
  const [choice, choose] = useState<readonly Receipt[] | undefined>(offered && [offered]);

  const linked = booking ? receipts.filter(({ linkedId }) => linkedId === booking.id) : [];
  const chosen = choice ?? linked;
  return {
    chosen,
    changed: choice !== undefined,
    choose,
    recordsFor: (saved) => relinkReceipts(saved, linked, chosen),
  };
}

interface UnlinkedChoicesProps {
  readonly except: readonly Receipt[];
  readonly onChoose: (receipt: Receipt) => void;
}

function UnlinkedChoices({ except, onChoose }: UnlinkedChoicesProps): ReactNode {
  const t = useText(receiptsText);
  const offered = useUnlinkedReceipts().filter(({ id }) => !except.some((chosen) => chosen.id === id));
  return (
    offered.length > 0 && (
      <Section title={t.unlinked}>
        {offered.slice(0, MAX_OFFERED).map((receipt) => (
          <ReceiptRow key={receipt.id} receipt={receipt} onPress={() => onChoose(receipt)} />
        ))}
      </Section>
    )
  );
}

function AddSheet({
  onClose,
  ...choices
}: UnlinkedChoicesProps & { readonly onClose: () => void }): ReactNode {
  const { status, buttons } = useCapture(choices.onChoose);
  return (
    <Sheet title={useText(receiptsText).add} onClose={onClose}>
      {status}
      {buttons}
      <WhenLoaded>
        <UnlinkedChoices {...choices} />
      </WhenLoaded>
    </Sheet>
  );
}

export function ReceiptField({
  field: { chosen, choose },
}: {
  readonly field: ReceiptFieldState;
}): ReactNode {
  const t = useText(receiptsText);
  const [isAdding, setAdding] = useState(false);

  function add(receipt: Receipt): void {
    setAdding(false);
    choose([...chosen, receipt]);
  }

  return (
    <Stack gap="sm">
      {chosen.map((receipt) => (
        <ReceiptCard
          key={receipt.id}
          receipt={receipt}
          action={
            <IconButton
              icon={X}
              label={t.unlink}
              onPress={() => choose(chosen.filter(({ id }) => id !== receipt.id))}
            />
          }
        />
      ))}
      <Button
        look={chosen.length > 0 ? 'plain' : 'secondary'}
        icon={Paperclip}
        label={chosen.length > 0 ? t.addAnother : t.add}
        onPress={() => setAdding(true)}
      />
      {isAdding && <AddSheet except={chosen} onChoose={add} onClose={() => setAdding(false)} />}
    </Stack>
  );
}
