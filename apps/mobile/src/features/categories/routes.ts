import type { FeatureRoutes } from '@/ui';

export const categoriesRoutes: FeatureRoutes = {};
