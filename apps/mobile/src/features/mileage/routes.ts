import Car from 'lucide-react-native/icons/car';
import type { FeatureRoutes } from '@/ui';
import { MileageScreen } from './mileage-screen';
import { TripFormScreen } from './trip-form-screen';

declare module '@/ui/navigation' {
  interface Routes {
    Mileage: undefined;
    TripForm: { id?: string } | undefined;
  }
}

export const mileageRoutes: FeatureRoutes = {
  Mileage: {
    path: 'mileage',
    screen: () => MileageScreen,
    menu: { section: 'records', icon: Car, label: { nl: 'Kilometers', en: 'Mileage' } },
  },
  TripForm: { path: 'mileage/trip', screen: () => TripFormScreen },
};
