import { yearOf } from '@childminder/core/dates';
import { type Habit, habitsOf, partyKey } from '@childminder/core/money';
import {
  bookReceipt,
  findSamePurchase,
  linkCandidates,
  linkReceipt,
  type Purchase,
  type ReceiptBooks,
  type ReceiptDetails,
  type ReceiptFormValues,
  type ReceiptTarget,
  receiptForm,
  receiptFormValues,
  withDetails,
} from '@childminder/core/receipts';
import type { AnyRecord, Receipt, WriteResult } from '@childminder/core/records';
import { refuse } from '@childminder/core/result';
import { useFormikContext } from 'formik';
import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { useStore } from '@/data';
import { CategoryField } from '@/features/categories/category-field';
import {
  AmountField,
  Columns,
  DateField,
  EntryForm,
  Notice,
  type SaveOutcome,
  Select,
  Stack,
  Text,
  TextField,
  useFormat,
  useText,
  useToday,
} from '@/ui';
import { reportSave } from '@/ui/report-save';
import { ProposalNotice } from './proposal-notice';
import { ReceiptCard } from './receipt-card';
import { receiptsText } from './text';
import { useBooksAround } from './use-books-around';

const MAX_CANDIDATES = 30;

/** Tells the form's frame what she has typed so far, and follows the shop's usual category until she picks one. */
function FollowTyping({
  habit,
  onPurchase,
}: {
  readonly habit?: Habit;
  readonly onPurchase: (purchase: Purchase) => void;
}): null {
  const { values, initialValues, touched, setFieldValue } = useFormikContext<ReceiptFormValues>();
  const { date, amount, shop } = values;
  const usualCategoryId = touched.categoryId ? undefined : (habit?.categoryId ?? initialValues.categoryId);

  useEffect(() => {
    const day = receiptForm.shape.date.safeParse(date).data;
    if (day) onPurchase({ date: day, amountCents: receiptForm.shape.amount.safeParse(amount).data, shop });
  }, [date, amount, shop, onPurchase]);

  useEffect(() => {
    if (usualCategoryId) void setFieldValue('categoryId', usualCategoryId);
  }, [usualCategoryId, setFieldValue]);
  return null;
}

function DetailFields({
  purchase,
  isNewExpense,
}: {
  readonly purchase: Purchase;
  readonly isNewExpense: boolean;
}): ReactNode {
  const t = useText(receiptsText).form;
  const today = useToday();
  const { setFieldTouched } = useFormikContext();
  const year = yearOf(purchase.date);
  const warning = purchase.date > today ? t.future : year !== yearOf(today) && t.otherYear(year);

  return (
    <>
      <Columns>
        <AmountField name="amount" label={t.amount} onFocus={() => setFieldTouched('amount')} />
        <DateField name="date" label={t.date} />
      </Columns>
      {warning && <Notice tone="warning" text={warning} />}
      <TextField name="shop" label={t.shop} onFocus={() => setFieldTouched('shop')} />
      {isNewExpense && <CategoryField side="expense" onChange={() => setFieldTouched('categoryId')} />}
    </>
  );
}

interface TargetChoiceProps {
  readonly books: ReceiptBooks;
  readonly purchase: Purchase;
  readonly target: ReceiptTarget;
  readonly onChange: (target: ReceiptTarget) => void;
}

function TargetChoice({ books, purchase, target, onChange }: TargetChoiceProps): ReactNode {
  const t = useText(receiptsText);
  const format = useFormat();
  const { date, amountCents } = purchase;
  const nearby = useMemo(
    () => linkCandidates(books, { date, amountCents }).slice(0, MAX_CANDIDATES),
    [books, date, amountCents],
  );
  const bookings = typeof target === 'string' || nearby.includes(target) ? nearby : [target, ...nearby];

  const options = [
    { value: 'new-expense' as const, label: t.form.newExpense },
    { value: 'nothing' as const, label: t.form.nothing },
    ...bookings.map((booking) => ({
      value: booking,
      label: `${booking.counterparty || booking.description || t[booking.kind]}, ${format.cents(booking.amountCents)}`,
      hint: `${t[booking.kind]} · ${format.day(booking.date)}`,
    })),
  ];
  return (
    <Stack gap="xs">
      <Text variant="strong">{t.form.target}</Text>
      <Select<ReceiptTarget> label={t.form.target} options={options} value={target} onChange={onChange} />
    </Stack>
  );
}

function useSave(
  opened: Receipt,
  target: ReceiptTarget,
  habit: Habit | undefined,
): (details: ReceiptDetails) => Promise<SaveOutcome> {
  const t = useText(receiptsText).form;
  const format = useFormat();
  const store = useStore();

  const write = async (save: AnyRecord[], doneText: string): Promise<WriteResult> =>
    reportSave(await store.write({ save, basedOn: [opened] }), doneText);

  return async (details) => {
    const receipt = withDetails(opened, details);
    if (target === 'nothing') return write([receipt], t.saved);
    if (target !== 'new-expense') return write([linkReceipt(receipt, target)], t.linked);
    if (details.amount === undefined) return refuse({ amount: 'required' });

    const cost = {
      amountCents: details.amount,
      categoryId: details.categoryId,
      businessSharePct: habit?.businessSharePct ?? 100,
    };
    const records = await bookReceipt(receipt, cost, async (id) => (await store.find(id)) !== undefined);
    return write(records, t.booked(format.cents(details.amount)));
  };
}

interface ReceiptFormProps {
  readonly receipt: Receipt;
  readonly onDelete: () => Promise<boolean>;
  /** Just before it saves or deletes. */
  readonly onWrite: () => void;
}

/** An unlinked receipt: one confirmation books it as a cost, or links it to the cost that is there already. */
export function ReceiptForm({ receipt: live, onDelete, onWrite }: ReceiptFormProps): ReactNode {
  const [receipt] = useState(live);
  const t = useText(receiptsText);
  const { language } = useFormat();
  const [purchase, setPurchase] = useState<Purchase>(receipt);
  const [choice, setChoice] = useState<ReceiptTarget>();
  const books = useBooksAround(purchase.date);
  const habit = useMemo(() => habitsOf(books.expense), [books]).get(partyKey(purchase.shop));
  const samePurchase = useMemo(() => findSamePurchase(books, purchase), [books, purchase]);
  const target = choice ?? samePurchase ?? 'new-expense';
  const save = useSave(receipt, target, habit);
  const isNewExpense = target === 'new-expense';
  const linkOrKeep = target === 'nothing' ? t.form.save : t.form.link;

  return (
    <EntryForm
      title={t.receipt}
      submitLabel={isNewExpense ? t.form.book : linkOrKeep}
      initialValues={receiptFormValues(receipt, language)}
      schema={receiptForm}
      onSave={(details) => {
        onWrite();
        return save(details);
      }}
      onDelete={() => {
        onWrite();
        return onDelete();
      }}
    >
      <FollowTyping habit={habit} onPurchase={setPurchase} />
      <ReceiptCard receipt={receipt} />
      {receipt.amountCents === undefined && <ProposalNotice receipt={receipt} />}
      <DetailFields purchase={purchase} isNewExpense={isNewExpense} />
      {target === samePurchase && <Notice text={t.form.alreadyBooked} />}
      <TargetChoice books={books} purchase={purchase} target={target} onChange={setChoice} />
      {isNewExpense && habit && habit.businessSharePct < 100 && (
        <Notice text={t.form.share(habit.businessSharePct)} />
      )}
    </EntryForm>
  );
}
