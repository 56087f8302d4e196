import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserX from 'lucide-react-native/icons/user-x';
import type { FeatureRoutes } from '@/ui';
import { DeleteAccountScreen } from './delete-account-screen';
import { SecurityScreen } from './security-screen';
import { accountText } from './text';

declare module '@/ui/navigation' {
  interface Routes {
    Security: undefined;
    DeleteAccount: undefined;
  }
}

const { nl, en } = accountText;

export const accountRoutes: FeatureRoutes = {
  Security: {
    path: 'security',
    screen: () => SecurityScreen,
    menu: { section: 'account', icon: ShieldCheck, label: { nl: nl.security, en: en.security } },
  },
  DeleteAccount: {
    path: 'delete-account',
    screen: () => DeleteAccountScreen,
    menu: { section: 'account', icon: UserX, label: { nl: nl.deletion.title, en: en.deletion.title } },
  },
};
