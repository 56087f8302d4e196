import type { FeatureRoutes } from '@/ui';

export const childrenRoutes: FeatureRoutes = {};
