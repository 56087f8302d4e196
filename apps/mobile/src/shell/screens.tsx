import type { ComponentType, ReactNode } from 'react';
import { DashboardScreen } from '@/features/dashboard/dashboard-screen';
import { MoreScreen } from '@/features/more/more-screen';
import type { FeatureRoutes, RouteName, ScreenDefinition } from '@/ui';
import { allRoutes } from './all-routes';

function More(): ReactNode {
  return <MoreScreen routes={allRoutes} />;
}

const routes: FeatureRoutes = {
  Dashboard: { path: '', screen: () => DashboardScreen },
  ...allRoutes,
  More: { path: 'more', screen: () => More },
};

interface NamedScreen extends Pick<ScreenDefinition<RouteName>, 'path'> {
  readonly name: string;
  readonly screen: () => ComponentType;
}

/** Each feature's `routes.ts` has checked its screens against their parameters; the navigator needs neither. */
export const screens = Object.entries(routes).map(([name, route]) => ({ name, ...route })) as NamedScreen[];
