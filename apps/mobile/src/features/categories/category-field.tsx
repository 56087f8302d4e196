import type { Side } from '@childminder/core/categories';
import type { ReactNode } from 'react';
import { ChoiceField, useFormField, useText } from '@/ui';
import { categoriesText } from './text';
import { useCategoryOptions } from './use-categories';

interface CategoryFieldProps {
  readonly side: Side;
  readonly onChange?: (categoryId: string) => void;
}

/** The form's `categoryId`, with the chosen category's hint under it. */
export function CategoryField({ side, onChange }: CategoryFieldProps): ReactNode {
  const t = useText(categoriesText);
  const { value } = useFormField<string>('categoryId');
  const options = useCategoryOptions(side, value);
  const hint = options.find((option) => option.value === value)?.hint;

  return (
    <ChoiceField
      name="categoryId"
      label={t.category}
      look="select"
      options={options}
      hint={hint}
      onChange={onChange}
    />
  );
}
