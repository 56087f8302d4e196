import { formatTypedNumber } from '@childminder/core/amounts';
import {
  changesBookedBasis,
  contractForm,
  contractOn,
  proposedStart,
  withPeriod,
} from '@childminder/core/children';
import { addMonths, capitalize, type Month, monthOf } from '@childminder/core/dates';
import type { Child, Contract } from '@childminder/core/records';
import { refuse } from '@childminder/core/result';
import { useFormikContext } from 'formik';
import type { ReactNode } from 'react';
import { useRecords, useStore } from '@/data';
import {
  AmountField,
  ChoiceField,
  Columns,
  EntryForm,
  NumberField,
  type SaveOutcome,
  type ScreenProps,
  Section,
  SwitchField,
  TimeField,
  useFormat,
  useText,
  useToday,
} from '@/ui';
import { GoneScreen } from '@/ui/gone-screen';
import { reportSave } from '@/ui/report-save';
import { childrenText } from './text';
import { useChildEditing } from './use-child-editing';

const USUAL_OPENING_HOURS = {
  centsPerHour: undefined,
  opensAt: '07:30',
  closesAt: '18:00',
  allWeekend: true,
};
const MONTHS_BACK = 13;
const MONTHS_AHEAD = 6;

interface ContractValues extends Pick<Contract, 'paysSickDays' | 'paysDaysOff' | 'paysOwnHolidays'> {
  readonly fromMonth: Month;
  readonly basis: 'actual' | 'fixed';
  readonly fixedHours: string;
  readonly hasSurcharge: boolean;
  readonly surcharge: Omit<NonNullable<Contract['surcharge']>, 'centsPerHour'> & { centsPerHour: string };
}

/** The latest contract. A first surcharge starts from that of another child, since her opening hours are hers. */
function useContractValues(child: Child): ContractValues {
  const format = useFormat();
  const today = useToday();
  const from = proposedStart(child.contracts, today);
  const { fixedMonthlyMinutes, surcharge, ...paid } = contractOn(child, from);
  const elsewhere = useRecords('child')
    .map((other) => contractOn(other, from).surcharge)
    .find(Boolean);
  const proposed = surcharge ?? elsewhere ?? USUAL_OPENING_HOURS;
  return {
    ...paid,
    fromMonth: monthOf(from),
    basis: fixedMonthlyMinutes ? 'fixed' : 'actual',
    fixedHours: fixedMonthlyMinutes
      ? formatTypedNumber(fixedMonthlyMinutes / 60, fixedMonthlyMinutes % 60 ? 2 : 0, format.language)
      : '',
    hasSurcharge: surcharge !== undefined,
    surcharge: { ...proposed, centsPerHour: format.typedCents(proposed.centsPerHour) },
  };
}

function SurchargeFields(): ReactNode {
  const t = useText(childrenText).contract;
  return (
    <>
      <AmountField name="surcharge.centsPerHour" label={t.surcharge} />
      <Columns>
        <TimeField name="surcharge.opensAt" label={t.opensAt} />
        <TimeField name="surcharge.closesAt" label={t.closesAt} />
      </Columns>
      <Section>
        <SwitchField name="surcharge.allWeekend" label={t.allWeekend} />
      </Section>
    </>
  );
}

function ContractFields(): ReactNode {
  const t = useText(childrenText).contract;
  const format = useFormat();
  const { values, initialValues } = useFormikContext<ContractValues>();
  const months = Array.from({ length: MONTHS_AHEAD + MONTHS_BACK }, (_, index) =>
    addMonths(initialValues.fromMonth, MONTHS_AHEAD - index),
  );
  const bases = [
    { value: 'actual', label: t.actual },
    { value: 'fixed', label: t.fixed, hint: t.fixedHint },
  ];

  return (
    <>
      <ChoiceField name="basis" label={t.basis} look="list" options={bases} />
      {values.basis === 'fixed' ? (
        <NumberField name="fixedHours" label={t.fixedHours} hint={t.fixedHoursHint} />
      ) : (
        <Section title={t.paid}>
          <SwitchField name="paysSickDays" label={t.paysSickDays} />
          <SwitchField name="paysDaysOff" label={t.paysDaysOff} />
          <SwitchField name="paysOwnHolidays" label={t.paysOwnHolidays} />
        </Section>
      )}
      <Section>
        <SwitchField name="hasSurcharge" label={t.hasSurcharge} />
      </Section>
      {values.hasSurcharge && <SurchargeFields />}
      <ChoiceField
        name="fromMonth"
        label={t.from}
        hint={t.fromHint}
        look="select"
        options={months.map((value) => ({ value, label: capitalize(format.month(value)) }))}
      />
    </>
  );
}

function ContractForm({
  child,
  onSave,
}: {
  readonly child: Child;
  readonly onSave: (contract: Contract) => Promise<SaveOutcome>;
}): ReactNode {
  const t = useText(childrenText).contract;
  return (
    <EntryForm
      title={t.titleFor(child.name)}
      initialValues={useContractValues(child)}
      schema={contractForm}
      problems={t.problems}
      onSave={onSave}
    >
      <ContractFields />
    </EntryForm>
  );
}

export function ContractScreen({ route }: ScreenProps<'ChildContract'>): ReactNode {
  const t = useText(childrenText).contract;
  const store = useStore();
  const { child, saveTerms } = useChildEditing(route.params?.id);
  if (!child) return <GoneScreen title={t.title} />;

  const save = async (contract: Contract): Promise<SaveOutcome> => {
    if (changesBookedBasis(child, contract, await store.recordsOfKind('income')))
      return refuse('month-booked');
    return reportSave(
      await saveTerms({ ...child, contracts: withPeriod(child.contracts, contract) }),
      t.saved,
    );
  };
  return <ContractForm child={child} onSave={save} />;
}
