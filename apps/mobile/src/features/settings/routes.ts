import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import User from 'lucide-react-native/icons/user';
import type { FeatureRoutes } from '@/ui';
import { ProfileScreen } from './profile-screen';
import { TaxSettingsScreen } from './tax-settings-screen';
import { settingsText } from './text';

declare module '@/ui/navigation' {
  interface Routes {
    Profile: undefined;
    TaxSettings: undefined;
  }
}

const { nl, en } = settingsText;

export const settingsRoutes: FeatureRoutes = {
  Profile: {
    path: 'profile',
    screen: () => ProfileScreen,
    menu: { section: 'settings', icon: User, label: { nl: nl.profile, en: en.profile } },
  },
  TaxSettings: {
    path: 'tax/settings',
    screen: () => TaxSettingsScreen,
    menu: { section: 'settings', icon: SlidersHorizontal, label: { nl: nl.taxSettings, en: en.taxSettings } },
  },
};
