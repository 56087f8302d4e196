import { type Categories, categoriesOf, type Side } from '@childminder/core/categories';
import { useMemo } from 'react';
import { useRecords } from '@/data';
import { type Option, useLanguage, useText } from '@/ui';
import { categoriesText } from './text';

export function useCategories(): Categories {
  const records = useRecords('category');
  return useMemo(() => categoriesOf(records), [records]);
}

/** A hint starts with what does not count in full, so that she sees it before she chooses. */
export function useCategoryOptions(side: Side, chosenId: string | undefined): Option<string>[] {
  const t = useText(categoriesText);
  const language = useLanguage();
  return useCategories()
    .offered(side, chosenId)
    .map(({ id, name, hint, deductibility }) => ({
      value: id,
      label: name[language],
      hint: [deductibility !== 'full' && `${t.deductibility[deductibility]}.`, hint?.[language]]
        .filter(Boolean)
        .join(' '),
    }));
}
