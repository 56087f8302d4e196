import { formatTypedDay } from '@childminder/core/dates';
import { RESERVE_ENTRY_TYPES } from '@childminder/core/records';
import { reserveEntryForm, roundToEuros } from '@childminder/core/tax';
import { type ReactNode, useState } from 'react';
import { useEditing, useYear } from '@/data';
import { newId } from '@/platform/ids';
import {
  AmountField,
  ChoiceField,
  DateField,
  EntryForm,
  MoreFields,
  reportWrite,
  type ScreenProps,
  TextField,
  useFormat,
  useText,
} from '@/ui';
import { GoneScreen } from '@/ui/gone-screen';
import { reportSave } from '@/ui/report-save';
import { taxText } from './text';
import { useYearReport } from './use-year-report';

export function ReserveFormScreen({ route }: ScreenProps<'ReserveForm'>): ReactNode {
  const t = useText(taxText).ledger;
  const format = useFormat();
  const { record, write } = useEditing('reserveEntry', route.params?.id);
  const [id] = useState(() => record?.id ?? newId());
  const yearInView = useYear();
  const { year, today, reserve } = useYearReport(record?.year ?? yearInView);
  const advisedCents = roundToEuros(reserve.recommendedCents) || undefined;
  if (route.params?.id && !record) return <GoneScreen title={t.title(year)} />;

  return (
    <EntryForm
      title={t.title(year)}
      schema={reserveEntryForm}
      initialValues={{
        amountCents: format.typedCents(record?.amountCents ?? advisedCents),
        type: record?.type ?? 'set-aside',
        movedOn: formatTypedDay(record?.movedOn ?? today),
        note: record?.note ?? '',
      }}
      onSave={async (entry) =>
        reportSave(await write({ save: [{ ...entry, id, kind: 'reserveEntry', year }] }), t.saved)
      }
      onDelete={record && (async () => reportWrite(await write({ remove: [id] }), t.removed))}
    >
      <AmountField name="amountCents" label={t.amount} />
      <ChoiceField
        name="type"
        label={t.type}
        look="list"
        options={RESERVE_ENTRY_TYPES.map((value) => ({
          value,
          label: t.types[value],
          hint: t.typeHints[value],
        }))}
      />
      <DateField name="movedOn" label={t.date} />
      <MoreFields names={['note']} startOpen={record?.note !== undefined}>
        <TextField name="note" label={t.remark} />
      </MoreFields>
    </EntryForm>
  );
}
