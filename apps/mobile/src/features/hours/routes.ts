import type { FeatureRoutes } from '@/ui';

export const hoursRoutes: FeatureRoutes = {};
