import type { AssetYear } from '@childminder/core/assets';
import { filingSheet, filingText } from '@childminder/core/filing-sheet';
import type { ReactNode } from 'react';
import { useYear } from '@/data';
import { YearSwitch } from '@/features/settings/year-switch';
import { useYearReport } from '@/features/tax/use-year-report';
import { Answer, Notice, Row, Screen, Section, Text, useFormat, useText } from '@/ui';

function AssetSection({ asset }: { readonly asset: AssetYear }): ReactNode {
  const t = useText(filingText).assets;
  const { wholeEuros, day } = useFormat();
  const { expense, disposal } = asset;
  return (
    <Section title={expense.description || expense.counterparty || t.title} aside={day(expense.date)}>
      <Row title={t.cost} value={wholeEuros(asset.costCents)} />
      <Row title={t.residual} value={wholeEuros(asset.residualCents)} />
      <Row title={t.opening} value={wholeEuros(asset.openingCents)} />
      <Row title={t.depreciation} value={wholeEuros(asset.depreciationCents)} />
      {disposal && (
        <Row title={t.proceeds} subtitle={day(disposal.date)} value={wholeEuros(disposal.proceedsCents)} />
      )}
      <Row strong title={t.closing} value={wholeEuros(asset.closingCents)} />
    </Section>
  );
}

export function FilingSheetScreen(): ReactNode {
  const t = useText(filingText);
  const { wholeEuros, language } = useFormat();
  const report = useYearReport(useYear());
  const sheet = filingSheet(report, language);

  return (
    <Screen title={t.title} actions={<YearSwitch />}>
      <Answer label={`${sheet.part} ${report.year}`} value={wholeEuros(sheet.profitCents)} />
      {sheet.warnings.length > 0 && <Notice tone="warning" text={sheet.warnings.join(' ')} />}
      {sheet.sections.map(({ title, lines }) => (
        <Section key={title} title={title}>
          {lines.map(({ code, label, cents, isTotal }) => (
            <Row key={code} title={label} value={wholeEuros(cents)} strong={isTotal} />
          ))}
        </Section>
      ))}
      {sheet.assets.map((asset) => (
        <AssetSection key={asset.expense.id} asset={asset} />
      ))}
      <Text variant="small" color="quiet">
        {sheet.notes.join(' ')}
      </Text>
    </Screen>
  );
}
