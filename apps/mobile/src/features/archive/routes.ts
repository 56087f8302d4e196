import Download from 'lucide-react-native/icons/download';
import type { FeatureRoutes } from '@/ui';
import { YourDataScreen } from './your-data-screen';

declare module '@/ui/navigation' {
  interface Routes {
    YourData: undefined;
  }
}

export const archiveRoutes: FeatureRoutes = {
  YourData: {
    path: 'your-data',
    screen: () => YourDataScreen,
    menu: { section: 'account', icon: Download, label: { nl: 'Je gegevens', en: 'Your data' } },
  },
};
