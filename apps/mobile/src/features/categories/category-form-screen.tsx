import {
  type CategoryFormValues,
  categoryForm,
  categoryNamed,
  isUsedInClosedYear,
} from '@childminder/core/categories';
import type { CategoryRecord } from '@childminder/core/records';
import { refuse } from '@childminder/core/result';
import type { ReactNode } from 'react';
import { useEditing, useRecords, useStore } from '@/data';
import { newId } from '@/platform/ids';
import {
  ChoiceField,
  EntryForm,
  type SaveOutcome,
  type ScreenProps,
  Section,
  SwitchField,
  Text,
  TextField,
  useFormField,
  useLanguage,
  useText,
} from '@/ui';
import { GoneScreen } from '@/ui/gone-screen';
import { optionsOf } from '@/ui/options-of';
import { reportSave } from '@/ui/report-save';
import { categoriesText } from './text';
import { useCategories } from './use-categories';

function DeductibilityField(): ReactNode {
  const t = useText(categoriesText);
  if (useFormField('side').value === 'income') return null;
  return (
    <ChoiceField
      name="deductibility"
      label={t.countsAs}
      hint={t.appliesToAllYears}
      look="list"
      options={optionsOf(t.deductibility)}
    />
  );
}

export function CategoryFormScreen({ route }: ScreenProps<'CategoryForm'>): ReactNode {
  const t = useText(categoriesText);
  const language = useLanguage();
  const categories = useCategories();
  const category = categories.all.find(({ id }) => id === route.params?.id);
  const { record, write } = useEditing('category', category?.id);
  const closings = useRecords('yearClosing');
  const store = useStore();
  if (route.params?.id && !category) return <GoneScreen title={t.category} />;

  const save = async ({ name, offered, ...fields }: CategoryFormValues): Promise<SaveOutcome> => {
    const namesake = categoryNamed(categories, fields.side, name);
    if (namesake && namesake.id !== category?.id) return refuse({ name: 'name-taken' });
    if (category && category.deductibility !== fields.deductibility) {
      const isLocked = isUsedInClosedYear(category.id, await store.recordsOfKind('expense'), closings);
      if (isLocked) return refuse({ deductibility: 'used-in-closed-year' });
    }
    const saved: CategoryRecord = {
      ...record,
      ...fields,
      id: category?.id ?? newId(),
      kind: 'category',
      name: category?.system ? undefined : name,
      deductibility: fields.side === 'income' ? 'full' : fields.deductibility,
      archived: !offered,
    };
    return reportSave(await write({ save: [saved] }), t.saved);
  };
  const initialValues: CategoryFormValues = {
    name: category?.name[language] ?? '',
    side: category?.side ?? 'expense',
    deductibility: category?.deductibility ?? 'full',
    offered: !category?.archived,
  };

  return (
    <EntryForm
      title={category?.name[language] ?? t.add}
      initialValues={initialValues}
      schema={categoryForm}
      problems={t.problems}
      onSave={save}
    >
      {category?.system ? <Text>{category.hint?.[language]}</Text> : <TextField name="name" label={t.name} />}
      {!category && <ChoiceField name="side" label={t.side} look="segments" options={optionsOf(t.sides)} />}
      <DeductibilityField />
      {category && (
        <Section>
          <SwitchField name="offered" label={t.offered} hint={t.offeredHint} />
        </Section>
      )}
    </EntryForm>
  );
}
