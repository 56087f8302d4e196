import type { Side } from '@childminder/core/categories';
import { yearOf } from '@childminder/core/dates';
import { stored } from '@childminder/core/fields';
import type { Booking } from '@childminder/core/money';
import type { AnyRecord, RecordOf, WriteResult } from '@childminder/core/records';
import { useState } from 'react';
import { useEditing, useYear } from '@/data';
import { type ReceiptFieldState, useReceiptField } from '@/features/receipts';
import { newId } from '@/platform/ids';
import { confirm, reportWrite, useText, useToday } from '@/ui';
import { reportSave } from '@/ui/report-save';
import { bookingText } from './text';

/** `id` opens a booking. The others fill in a new one. */
export interface BookingParams {
  id?: string;
  receiptId?: string;
  date?: string;
  amountCents?: string;
  counterparty?: string;
  description?: string;
  categoryId?: string;
}

interface BookingForm<Kind extends Side> {
  /** Undefined for a new one. */
  readonly record: RecordOf<Kind> | undefined;
  readonly id: string;
  readonly prefill: Partial<Omit<Booking, 'kind'>>;
  readonly receipts: ReceiptFieldState;
  readonly save: (booking: Booking, ...alongside: AnyRecord[]) => Promise<WriteResult>;
  readonly remove: (() => Promise<boolean>) | undefined;
}

/** What the income and the expense form do alike. */
export function useBookingForm<Kind extends Side>(kind: Kind, params: BookingParams = {}): BookingForm<Kind> {
  const t = useText(bookingText);
  const year = useYear();
  const today = useToday();
  const { record, write } = useEditing(kind, params.id);
  const [id] = useState(() => params.id ?? newId());
  const receipts = useReceiptField(params.id, params.receiptId);

  const save = async (booking: Booking, ...alongside: AnyRecord[]): Promise<WriteResult> => {
    const result = await write({ save: [booking, ...alongside, ...receipts.recordsFor(booking)] });
    // It will not be in the list that she returns to, so say where it went.
    const savedYear = yearOf(booking.date);
    return reportSave(result, savedYear === year ? t.saved[kind] : t.savedIn(savedYear));
  };

  const remove = async (): Promise<boolean> => {
    const unlocksHours = record && 'fromHours' in record && record.fromHours;
    const consequences = [receipts.chosen.length > 0 && t.keepsReceipt, unlocksHours && t.unlocksHours];
    const text = consequences.filter(Boolean).join(' ') || undefined;
    const sure = await confirm({
      title: t.deleteTitle[kind],
      text,
      confirmLabel: t.remove,
      destructive: true,
    });
    return sure && reportWrite(await write({ remove: [id] }), t.deleted[kind]);
  };

  const prefill = {
    date: stored.day.safeParse(params.date).data ?? today,
    amountCents: stored.positiveCents.safeParse(Number(params.amountCents)).data,
    counterparty: params.counterparty,
    description: params.description,
    categoryId: params.categoryId,
  };
  return { record, id, prefill, receipts, save, remove: record && remove };
}
