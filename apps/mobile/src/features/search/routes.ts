import SearchIcon from 'lucide-react-native/icons/search';
import type { FeatureRoutes } from '@/ui';
import { SearchScreen } from './search-screen';

declare module '@/ui/navigation' {
  interface Routes {
    Search: undefined;
  }
}

export const searchRoutes: FeatureRoutes = {
  Search: {
    path: 'search',
    screen: () => SearchScreen,
    menu: { section: 'records', icon: SearchIcon, label: { nl: 'Zoeken', en: 'Search' } },
  },
};
