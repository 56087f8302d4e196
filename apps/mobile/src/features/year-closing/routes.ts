import type { FeatureRoutes } from '@/ui';

export const yearClosingRoutes: FeatureRoutes = {};
