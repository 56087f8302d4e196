import type { FeatureRoutes } from '@/ui';

export const todayRoutes: FeatureRoutes = {};
