import type { FeatureRoutes } from '@/ui';

export const taxRoutes: FeatureRoutes = {};
