import type { Category } from '@childminder/core/categories';
import { groupBy } from '@childminder/core/lists';
import type { ReactNode } from 'react';
import { AddButton, ListScreen, Row, useGo, useLanguage, useText } from '@/ui';
import { categoriesText } from './text';
import { useCategories } from './use-categories';

export function CategoriesScreen(): ReactNode {
  const t = useText(categoriesText);
  const language = useLanguage();
  const go = useGo();

  const headingOf = ({ archived, side, deductibility }: Category): string => {
    if (archived) return t.hidden;
    return side === 'income' ? t.sides.income : t.deductibility[deductibility];
  };
  const groups = groupBy(useCategories().all, headingOf);
  const sections = [t.sides.income, ...Object.values(t.deductibility), t.hidden].map((title) => ({
    key: title,
    title,
    items: groups.get(title) ?? [],
  }));

  return (
    <ListScreen
      title={t.title}
      sections={sections}
      renderItem={({ id, name, hint }) => (
        <Row
          title={name[language]}
          subtitle={hint?.[language]}
          onPress={() => go.to('CategoryForm', { id })}
        />
      )}
      footer={<AddButton label={t.add} onPress={() => go.to('CategoryForm')} />}
    />
  );
}
