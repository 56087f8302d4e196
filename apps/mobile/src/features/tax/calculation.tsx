import { chooseDeduction } from '@childminder/core/tax';
import {
  deductionSteps,
  profitSteps,
  type Step,
  taxSteps,
  type YearReport,
} from '@childminder/core/year-report';
import { type ReactNode, useState } from 'react';
import { useStore } from '@/data';
import { Row, reportWrite, Section, Segmented, SwitchRow, useFormat, useText } from '@/ui';
import { taxText } from './text';

interface StepRowsProps {
  readonly steps: readonly Step[];
  readonly report: YearReport;
  readonly format: (cents: number) => string;
}

function StepRows({ steps, report, format }: StepRowsProps): ReactNode {
  const store = useStore();
  const choose = async (code: string, enabled: boolean): Promise<boolean> =>
    reportWrite(await store.write({ save: [chooseDeduction(report.year, code, enabled)] }));

  return steps.map(({ code, label, hint, cents, isTotal, enabled }) => {
    const row = { title: label, subtitle: hint, value: format(cents) };
    return enabled === undefined ? (
      <Row key={code} {...row} strong={isTotal} />
    ) : (
      <SwitchRow
        key={code}
        {...row}
        checked={enabled}
        disabled={report.isClosed}
        onChange={(on) => choose(code, on)}
      />
    );
  });
}

/** The working, from income to estimated tax: on what is booked, or on the forecast where that differs. */
export function Calculation({ report }: { readonly report: YearReport }): ReactNode {
  const t = useText(taxText).calculation;
  const { forecast } = useText(taxText);
  const { cents, wholeEuros, language } = useFormat();
  const [wantsWholeYear, setWantsWholeYear] = useState(false);
  const hasForecast = report.projectedTax.profitCents !== report.tax.profitCents;
  const isWholeYear = hasForecast && wantsWholeYear;
  const isPartOfYear = hasForecast && !wantsWholeYear;
  const tax = isWholeYear ? report.projectedTax : report.tax;
  const periods = [
    { value: false, label: t.soFar },
    { value: true, label: t.wholeYear },
  ];

  return (
    <>
      {hasForecast && (
        <Segmented label={t.period} options={periods} value={isWholeYear} onChange={setWantsWholeYear} />
      )}
      <Section title={t.profit}>
        {isWholeYear ? (
          <Row strong title={forecast.profit} value={cents(tax.profitCents)} />
        ) : (
          <StepRows steps={profitSteps(report, language)} report={report} format={cents} />
        )}
      </Section>
      <Section title={t.deductions}>
        <StepRows steps={deductionSteps(tax, language)} report={report} format={cents} />
      </Section>
      <Section
        title={isPartOfYear ? t.taxSoFar : t.tax}
        note={isPartOfYear ? `${t.rounded} ${t.soFarNote}` : t.rounded}
      >
        <StepRows steps={taxSteps(tax, language)} report={report} format={wholeEuros} />
      </Section>
    </>
  );
}
