import type { FeatureRoutes } from '@/ui';

export const overviewRoutes: FeatureRoutes = {};
