import { capitalize, monthName, monthsOf } from '@childminder/core/dates';
import { refuse } from '@childminder/core/result';
import { annualStatementForm, repeatsBureau } from '@childminder/core/year-closing';
import { type ReactNode, useState } from 'react';
import { useEditing, useRecords, useYear } from '@/data';
import { newId } from '@/platform/ids';
import {
  AmountField,
  Columns,
  EntryForm,
  MoreFields,
  reportWrite,
  type ScreenProps,
  TextField,
  useFormat,
  useText,
} from '@/ui';
import { GoneScreen } from '@/ui/gone-screen';
import { closingText } from './text';

export function StatementFormScreen({ route }: ScreenProps<'AnnualStatementForm'>): ReactNode {
  const t = useText(closingText).statements;
  const { typedCents, language } = useFormat();
  const { record, write } = useEditing('annualStatement', route.params?.id);
  const [id] = useState(() => record?.id ?? newId());
  const statements = useRecords('annualStatement');
  const yearInView = useYear();
  const year = record?.year ?? yearInView;
  const months = monthsOf(year);
  if (route.params?.id && !record) return <GoneScreen title={t.one} />;

  return (
    <EntryForm
      title={`${t.one} ${year}`}
      schema={annualStatementForm}
      problems={t.problems}
      initialValues={{
        bureau: record?.bureau ?? route.params?.bureau ?? '',
        amountCents: typedCents(record?.amountCents),
        months: months.map((_, index) => typedCents(record?.monthsCents?.[index])),
      }}
      onSave={async (stated) => {
        const statement = { ...stated, id, kind: 'annualStatement', year } as const;
        return repeatsBureau(statement, statements)
          ? refuse({ bureau: 'statement-exists' })
          : write({ save: [statement] });
      }}
      onDelete={record && (async () => reportWrite(await write({ remove: [id] }), t.removed))}
    >
      <TextField name="bureau" label={t.bureau} />
      <AmountField name="amountCents" label={t.amount(year)} hint={t.amountHint} />
      <MoreFields names={['months']} title={t.months} startOpen={record?.monthsCents !== undefined}>
        <Columns>
          {months.map((month, index) => (
            <AmountField
              key={month}
              name={`months.${index}`}
              label={capitalize(monthName(month, language))}
            />
          ))}
        </Columns>
      </MoreFields>
    </EntryForm>
  );
}
