import type { Table } from '@childminder/core/import-tables';
import {
  bodyOf,
  CHOOSABLE_ROLES,
  columnCountOf,
  isDayOrderInDoubt,
  needsAmountsAre,
  type SheetLayout,
  withColumn,
} from '@childminder/core/spreadsheet';
import { type ReactNode, useMemo, useState } from 'react';
import {
  Chips,
  type ChoiceProps,
  Disclosure,
  RadioList,
  Row,
  Section,
  SectionHeading,
  Sheet,
  Stack,
  useText,
} from '@/ui';
import { optionsOf } from '@/ui/options-of';
import { sheetText } from './text';

const EXAMPLE_ROWS = 3;
const MAX_EXAMPLE_LENGTH = 30;
const NO_COLUMN = -1;

interface SheetColumnsProps {
  readonly table: Table;
  readonly layout: SheetLayout;
  readonly onChange: (layout: SheetLayout) => void;
}

function Question<Value>(props: ChoiceProps<Value>): ReactNode {
  return (
    <Stack gap="xs">
      <SectionHeading title={props.label} />
      <Chips {...props} />
    </Stack>
  );
}

/** The guess, for her to correct, and what the sheet itself leaves open. */
export function SheetColumns({ table, layout, onChange }: SheetColumnsProps): ReactNode {
  const t = useText(sheetText);
  const [role, setRole] = useState<(typeof CHOOSABLE_ROLES)[number]>();
  const isInDoubt = useMemo(() => isDayOrderInDoubt(table, layout), [table, layout]);
  const examples = bodyOf(table, layout.header).slice(0, EXAMPLE_ROWS);
  const columns = Array.from({ length: columnCountOf(table.rows) }, (_, value) => ({
    value,
    label: layout.header?.cells[value]?.slice(0, MAX_EXAMPLE_LENGTH) || t.column(value + 1),
    hint: examples
      .map(({ cells }) => cells[value]?.slice(0, MAX_EXAMPLE_LENGTH))
      .filter(Boolean)
      .join(' · '),
  }));
  const nameOf = (one: (typeof CHOOSABLE_ROLES)[number]): string | undefined =>
    columns[layout.columns[one] ?? NO_COLUMN]?.label;

  return (
    <>
      <Section>
        <Disclosure title={t.columns} subtitle={CHOOSABLE_ROLES.map(nameOf).filter(Boolean).join(', ')}>
          {CHOOSABLE_ROLES.map((one) => (
            <Row
              key={one}
              title={t.roles[one]}
              value={nameOf(one) ?? t.noColumn}
              onPress={() => setRole(one)}
            />
          ))}
        </Disclosure>
      </Section>
      {needsAmountsAre(layout) && (
        <Question
          label={t.amountsAre}
          options={optionsOf(t.amounts)}
          value={layout.amountsAre}
          onChange={(amountsAre) => onChange({ ...layout, amountsAre })}
        />
      )}
      {isInDoubt && (
        <Question
          label={t.dayOrder}
          options={optionsOf(t.dayOrders)}
          value={layout.dayOrder}
          onChange={(dayOrder) => onChange({ ...layout, dayOrder })}
        />
      )}
      {role && (
        <Sheet title={t.roles[role]} onClose={() => setRole(undefined)}>
          <RadioList
            label={t.roles[role]}
            options={[...columns, { value: NO_COLUMN, label: t.noColumn }]}
            value={layout.columns[role] ?? NO_COLUMN}
            onChange={(column) => {
              setRole(undefined);
              onChange(withColumn(layout, role, column === NO_COLUMN ? undefined : column));
            }}
          />
        </Sheet>
      )}
    </>
  );
}
