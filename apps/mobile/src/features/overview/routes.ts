import ChartColumn from 'lucide-react-native/icons/chart-column';
import type { FeatureRoutes } from '@/ui';
import { AnnualOverviewScreen } from './annual-overview-screen';

declare module '@/ui/navigation' {
  interface Routes {
    AnnualOverview: undefined;
  }
}

export const overviewRoutes: FeatureRoutes = {
  AnnualOverview: {
    path: 'overview',
    screen: () => AnnualOverviewScreen,
    menu: { section: 'year', icon: ChartColumn, label: { nl: 'Jaaroverzicht', en: 'Annual overview' } },
  },
};
