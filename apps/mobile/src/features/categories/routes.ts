import Tags from 'lucide-react-native/icons/tags';
import type { FeatureRoutes } from '@/ui';
import { CategoriesScreen } from './categories-screen';
import { CategoryFormScreen } from './category-form-screen';

declare module '@/ui/navigation' {
  interface Routes {
    Categories: undefined;
    CategoryForm: { id?: string } | undefined;
  }
}

export const categoriesRoutes: FeatureRoutes = {
  Categories: {
    path: 'categories',
    screen: () => CategoriesScreen,
    menu: { section: 'settings', icon: Tags, label: { nl: 'Categorieën', en: 'Categories' } },
  },
  CategoryForm: { path: 'categories/category', screen: () => CategoryFormScreen },
};
