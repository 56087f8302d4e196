import type { FeatureRoutes } from '@/ui';

export const accountRoutes: FeatureRoutes = {};
