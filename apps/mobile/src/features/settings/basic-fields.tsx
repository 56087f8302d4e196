import type { ReactNode } from 'react';
import { AmountField, ChoiceField, EmailField, TextField, useText } from '@/ui';
import { settingsText } from './text';
import { useYearOptions } from './use-year-options';

export function BasicFields({ year }: { readonly year: number }): ReactNode {
  const t = useText(settingsText);
  return (
    <>
      <TextField
        name="displayName"
        label={t.name}
        hint={t.nameHint}
        autoComplete="name"
        autoCapitalize="words"
      />
      <AmountField name="defaultRateCents" label={t.rate} hint={t.rateHint} />
      <ChoiceField name="taxYear" label={t.year} look="select" options={useYearOptions(year)} />
      <EmailField name="accountantEmail" label={t.accountant} autoComplete="off" />
    </>
  );
}
