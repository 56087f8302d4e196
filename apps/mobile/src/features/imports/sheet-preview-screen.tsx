import { sumBy } from '@childminder/core/amounts';
import { categoriesOf } from '@childminder/core/categories';
import { describeFileProblem, type Table } from '@childminder/core/import-tables';
import type { Books } from '@childminder/core/records';
import {
  guessLayout,
  hasDateAndAmount,
  needsAmountsAre,
  planSheetImport,
  type SheetPlan,
} from '@childminder/core/spreadsheet';
import { type ReactNode, useMemo, useState } from 'react';
import { Button, ListScreen, Notice, Row, useFormat, useText } from '@/ui';
import { SheetColumns } from './sheet-columns';
import { importText, sheetText } from './text';

function Remarks({ plan }: { readonly plan: SheetPlan }): ReactNode {
  const t = useText(sheetText);
  const shared = useText(importText);
  const { presentCount, closedYearCount, withoutAmountCount, newCategories } = plan;
  const remarks = [
    presentCount > 0 && shared.present(presentCount),
    closedYearCount > 0 && shared.closedYear(closedYearCount),
    withoutAmountCount > 0 && t.withoutAmount(withoutAmountCount),
    newCategories.length > 0 && t.newCategories(newCategories.map(({ name }) => name).join(', ')),
  ].filter(Boolean);
  return remarks.length > 0 && <Notice text={remarks.join(' ')} />;
}

interface SheetPreviewScreenProps {
  readonly table: Table;
  readonly books: Books;
  readonly onAdd: (plan: SheetPlan) => Promise<void>;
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
  const categories = categoriesOf([...books.category, ...(plan?.newCategories ?? [])]);

  const sections = (['income', 'expense'] as const).map((side) => {
    const items = plan?.bookings.filter(({ kind }) => kind === side) ?? [];
    return {
      key: side,
      title: shared.added[side](items.length),
      aside: format.cents(sumBy(items, ({ amountCents }) => amountCents)),
      items,
    };
  });

  return (
    <ListScreen
      title={t.title}
      sections={sections}
      renderItem={(booking) => {
        const category = categories.of(booking).name[format.language];
        const title = [booking.counterparty, booking.description].filter(Boolean).join(', ');
        return (
          <Row
            title={title || category}
            subtitle={`${format.day(booking.date)} · ${category}`}
            value={format.cents(booking.amountCents)}
          />
        );
      }}
      footer={
        plan &&
        plan.bookings.length > 0 && <Button label={t.add(plan.bookings.length)} onPress={() => onAdd(plan)} />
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
      {plan && <Remarks plan={plan} />}
    </ListScreen>
  );
}
