import Landmark from 'lucide-react-native/icons/landmark';
import type { FeatureRoutes } from '@/ui';
import { ExpectedProfitScreen } from './expected-profit-screen';
import { ReserveFormScreen } from './reserve-form-screen';
import { ReserveScreen } from './reserve-screen';
import { TaxScreen } from './tax-screen';

declare module '@/ui/navigation' {
  interface Routes {
    Tax: undefined;
    Reserve: undefined;
    ReserveForm: { id?: string } | undefined;
    ExpectedProfit: undefined;
  }
}

export const taxRoutes: FeatureRoutes = {
  Tax: {
    path: 'tax',
    screen: () => TaxScreen,
    menu: { section: 'year', icon: Landmark, label: { nl: 'Belasting', en: 'Tax' } },
  },
  Reserve: { path: 'tax/reserve', screen: () => ReserveScreen },
  ReserveForm: { path: 'tax/reserve/entry', screen: () => ReserveFormScreen },
  ExpectedProfit: { path: 'tax/expected-profit', screen: () => ExpectedProfitScreen },
};
