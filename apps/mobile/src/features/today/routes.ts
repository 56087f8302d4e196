import type { FeatureRoutes } from '@/ui';
import { ReminderScreen } from './reminder-screen';

declare module '@/ui/navigation' {
  interface Routes {
    Reminder: undefined;
  }
}

export const todayRoutes: FeatureRoutes = {
  Reminder: { path: 'hours/reminder', screen: () => ReminderScreen },
};
