import { situationForm, typedSituation } from '@childminder/core/profile';
import { situationId } from '@childminder/core/records';
import { situationFor } from '@childminder/core/tax';
import type { ReactNode } from 'react';
import { useBooks, useEditing, useYear } from '@/data';
import { EntryForm, Text, useLanguage, useText } from '@/ui';
import { SituationFields } from './situation-fields';
import { settingsText } from './text';

export function TaxSettingsScreen(): ReactNode {
  const t = useText(settingsText);
  const year = useYear();
  const books = useBooks(year);
  const { record, write } = useEditing('situation', situationId(year));
  const situation = record ?? situationFor(books, year);

  return (
    <EntryForm
      title={t.situationIn(year)}
      initialValues={typedSituation(situation, useLanguage())}
      schema={situationForm}
      onSave={(answers) => write({ save: [{ ...situation, ...answers }] })}
    >
      <Text color="quiet">{t.onlyThisYear(year)}</Text>
      <SituationFields year={year} />
    </EntryForm>
  );
}
