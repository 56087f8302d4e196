import { totalCents } from '@childminder/core/amounts';
import { type Categories, categoriesOf } from '@childminder/core/categories';
import { describeFileProblem, type Table } from '@childminder/core/import-tables';
import type { Booking } from '@childminder/core/money';
import type { Books } from '@childminder/core/records';
import {
  type Doubt,
  guessLayout,
  hasDateAndAmount,
  needsAmountsAre,
  planSheetImport,
  type SheetPlan,
  type SheetRecords,
  sheetRecords,
} from '@childminder/core/spreadsheet';
import { type ReactNode, useMemo, useState } from 'react';
import { Button, CheckRow, ListScreen, Notice, Row, useFormat, useText } from '@/ui';
import { SheetColumns } from './sheet-columns';
import { importText, sheetText } from './text';

const titleOf = (booking: Booking): string =>
  [booking.counterparty, booking.description].filter(Boolean).join(', ');

interface SheetRowProps {
  readonly booking: Booking;
  readonly categories: Categories;
  readonly doubt: Doubt | undefined;
  readonly checked: boolean;
  readonly onChange: (checked: boolean) => void;
}

function SheetRow({ booking, categories, doubt, ...choice }: SheetRowProps): ReactNode {
  const t = useText(sheetText);
  const format = useFormat();
  const category = categories.of(booking).name[format.language];
  const row = { title: titleOf(booking) || category, value: format.cents(booking.amountCents) };
  const day = format.day(booking.date);
  if (!doubt) return <Row {...row} subtitle={`${day} · ${category}`} />;

  const describe = (original: Booking): string =>
    [titleOf(original), format.day(original.date), format.cents(original.amountCents)]
      .filter(Boolean)
      .join(', ');
  const reason = doubt.reason === 'total' ? t.looksLikeTotal : t.looksLike(describe(doubt.original));
  return <CheckRow {...row} {...choice} subtitle={`${day}. ${reason}`} />;
}

function Remarks({ plan, records }: { readonly plan: SheetPlan; readonly records: SheetRecords }): ReactNode {
  const t = useText(sheetText);
  const shared = useText(importText);
  const { presentCount, closedYearCount, withoutAmountCount, doubts } = plan;
  const { newCategories } = records;
  const remarks = [
    presentCount > 0 && shared.present(presentCount),
    closedYearCount > 0 && shared.closedYear(closedYearCount),
    withoutAmountCount > 0 && t.withoutAmount(withoutAmountCount),
    newCategories.length > 0 && t.newCategories(newCategories.map(({ name }) => name).join(', ')),
    doubts.length > 0 && t.tickDoubts,
  ].filter(Boolean);
  return remarks.length > 0 && <Notice text={remarks.join(' ')} />;
}

interface SheetPreviewScreenProps {
  readonly table: Table;
  readonly books: Books;
  readonly onAdd: (records: SheetRecords) => Promise<void>;
  readonly children: ReactNode;
}

export function SheetPreviewScreen({ table, books, onAdd, children }: SheetPreviewScreenProps): ReactNode {
  const t = useText(sheetText);
  const shared = useText(importText);
  const format = useFormat();
  const [layout, setLayout] = useState(() => guessLayout(table));
  const isAnswered = hasDateAndAmount(layout) && !(needsAmountsAre(layout) && !layout.amountsAre);
  const planned = useMemo(
    () => (isAnswered ? planSheetImport(table, layout, books) : undefined),
    [isAnswered, table, layout, books],
  );
  const plan = planned?.ok ? planned.value : undefined;
  const [tickedIds, setTickedIds] = useState<ReadonlySet<string>>(new Set());
  const records = plan && sheetRecords(plan, tickedIds);
  const categories = categoriesOf([...books.category, ...(plan?.categories ?? [])]);
  const doubts = new Map(plan?.doubts.map((doubt) => [doubt.booking.id, doubt]));
  const tick = (id: string, checked: boolean): void =>
    setTickedIds(new Set(checked ? [...tickedIds, id] : [...tickedIds].filter((other) => other !== id)));

  const sides = (['income', 'expense'] as const).map((side) => {
    const items = plan?.bookings.filter(({ kind }) => kind === side) ?? [];
    return {
      key: side,
      title: shared.added[side](items.length),
      aside: format.cents(totalCents(items)),
      items,
    };
  });
  const doubtful = {
    key: 'doubts',
    title: t.doubts,
    items: plan?.doubts.map(({ booking }) => booking) ?? [],
  };

  return (
    <ListScreen
      title={t.title}
      sections={[doubtful, ...sides]}
      renderItem={(booking) => (
        <SheetRow
          booking={booking}
          categories={categories}
          doubt={doubts.get(booking.id)}
          checked={tickedIds.has(booking.id)}
          onChange={(checked) => tick(booking.id, checked)}
        />
      )}
      footer={
        records &&
        records.bookings.length > 0 && (
          <Button label={t.add(records.bookings.length)} onPress={() => onAdd(records)} />
        )
      }
    >
      {children}
      <SheetColumns table={table} layout={layout} onChange={setLayout} />
      {!hasDateAndAmount(layout) && <Notice tone="warning" text={t.chooseColumns} />}
      {planned?.ok === false && (
        <Notice
          tone="danger"
          text={`${describeFileProblem(planned.problem, format.language)} ${shared.nothingImported}`}
        />
      )}
      {plan && records && <Remarks plan={plan} records={records} />}
    </ListScreen>
  );
}
