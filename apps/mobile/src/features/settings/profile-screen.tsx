import { businessProblemText, formatIban } from '@childminder/core/business-details';
import { profileForm } from '@childminder/core/profile';
import { PROFILE_ID } from '@childminder/core/records';
import type { ReactNode } from 'react';
import { useEditing, useProfile } from '@/data';
import { EntryForm, Heading, TextField, useFormat, useText } from '@/ui';
import { BasicFields } from './basic-fields';
import { settingsText } from './text';

export function ProfileScreen(): ReactNode {
  const t = useText(settingsText);
  const format = useFormat();
  const current = useProfile();
  const { record: profile = current, write } = useEditing('profile', PROFILE_ID);
  const initialValues = {
    displayName: profile.displayName,
    defaultRateCents: format.typedCents(profile.defaultRateCents),
    taxYear: profile.taxYear,
    accountantEmail: profile.accountantEmail ?? '',
    address: profile.address ?? '',
    iban: formatIban(profile.iban ?? ''),
    taxNumber: profile.taxNumber ?? '',
    chamberOfCommerceNumber: profile.chamberOfCommerceNumber ?? '',
  };

  return (
    <EntryForm
      title={t.profile}
      initialValues={initialValues}
      schema={profileForm}
      problems={useText(businessProblemText)}
      onSave={(details) => write({ save: [{ ...profile, ...details }] })}
    >
      <BasicFields year={profile.taxYear} />
      <Heading>{t.businessDetails}</Heading>
      <TextField name="address" label={t.address} autoComplete="street-address" multiline />
      <TextField name="iban" label={t.iban} autoCapitalize="characters" autoCorrect={false} />
      <TextField name="taxNumber" label={t.taxNumber} autoCapitalize="characters" autoCorrect={false} />
      <TextField name="chamberOfCommerceNumber" label={t.chamberNumber} inputMode="numeric" />
    </EntryForm>
  );
}
