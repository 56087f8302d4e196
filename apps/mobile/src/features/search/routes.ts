import type { FeatureRoutes } from '@/ui';

export const searchRoutes: FeatureRoutes = {};
